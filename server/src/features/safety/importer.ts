import {
  dateInWords,
  getSafetyEventType,
  timeInWords,
  weekInWords,
  weekStartOf,
} from '@vanside/contract';
import {memoize} from 'es-toolkit';
import {sql} from '../../platform/db';
import {wallTimeIn} from '../../platform/fleet-time';
import {defineDriverImporter, type ImportContext, type Verdict} from '../imports';
import {columns} from './import-columns';
import {DEFAULT_SEVERITY, buildEventChange, type EventRow, type StoredEvent} from './import-rows';
import {saveEvents, type EventChange, type EventRecord} from './save';

const COMPARED_FIELDS: [field: keyof EventRecord, label: string][] = [
  ['driverId', 'driver'],
  ['type', 'type'],
  ['description', 'description'],
  ['occurredAt', 'time'],
  ['severity', 'severity'],
  ['affectsScore', 'score impact'],
  ['clipOffsetSeconds', 'moment in the clip'],
];

async function loadStoredEvents(rows: EventRow[], {db, caller}: ImportContext) {
  const externalIds = rows.flatMap(({externalId}) => externalId ?? []);
  const events = await db.all<StoredEvent>(sql`
    select id, driver_id, external_id, type, description, occurred_at, date, severity,
      affects_score, clip_offset_seconds, clip_url, clip_key is not null as has_clip
    from safety_events where fleet_id = ${caller.fleetId} and external_id = any(${externalIds})`);
  return new Map<string | undefined, StoredEvent>(events.map(event => [event.externalId, event]));
}

function getRowStatus({
  before,
  after,
  clipUrl,
}: EventChange): Pick<Verdict<never>, 'status' | 'detail'> {
  if (!before) return {status: 'new'};
  const changedFields = COMPARED_FIELDS.filter(([field]) => before[field] !== after[field]);
  const labels = changedFields.map(([, label]) => label);
  if (clipUrl) labels.push('clip');
  if (labels.length === 0) return {status: 'unchanged'};
  return {status: 'changed', detail: `Changes the ${labels.join(', ')}`};
}

/** Memoizes date formatting, since a large file repeats few dates and times. */
function createRowFormatter({caller, today}: ImportContext) {
  const formatDate = memoize(dateInWords);
  const formatTime = memoize(timeInWords);
  const formatWeek = memoize((date: string) => weekInWords(weekStartOf(date), today));

  return (event: EventRecord) => {
    const {time} = wallTimeIn(caller.timezone, new Date(event.occurredAt));
    const parts = [
      getSafetyEventType(event.type).label,
      `${formatDate(event.date)}, ${formatTime(time)}`,
      event.severity,
    ];
    if (!event.affectsScore) parts.push('Not scored');
    return {summary: parts.join(' · '), group: formatWeek(event.date)};
  };
}

export const safetyEventImporter = defineDriverImporter({
  kind: 'safety-events',
  columns,
  async prepare(rows, context) {
    const storedEvents = await loadStoredEvents(rows, context);
    const formatRow = createRowFormatter(context);
    const severity = context.options.severity ?? DEFAULT_SEVERITY;
    const usesDefaultSeverity = rows.some(
      row => !row.severity && !storedEvents.has(row.externalId),
    );

    return {
      options: usesDefaultSeverity ? {severity} : {},
      notes: usesDefaultSeverity
        ? [`New events with no severity in the file are saved as ${severity}.`]
        : [],

      judge(row): Verdict<EventChange> {
        const change = buildEventChange(row, storedEvents.get(row.externalId), context);
        const {id, ...values} = change.after;
        const {status, detail} = getRowStatus(change);
        return {
          ...formatRow(change.after),
          status,
          detail,
          key: values.externalId,
          values,
          warnings: row.driver.active ? [] : ["Inactive, so they won't see it."],
          write: status === 'unchanged' ? undefined : change,
        };
      },

      write: (changes: EventChange[]) =>
        saveEvents(context.db, context.caller, changes, context.now),
    };
  },
});
