import {randomUUID} from 'node:crypto';
import {DAY_MS, type Severity} from '@vanside/contract';
import {dateIn, instantIn} from '../../platform/fleet-time';
import {hasAllowedScheme} from '../../platform/outbound';
import {RowProblem, needed, type DriverFieldsOf, type ImportContext} from '../imports';
import type {columns} from './import-columns';
import type {EventChange, EventRecord} from './save';

export type EventRow = DriverFieldsOf<typeof columns>;
export type StoredEvent = EventRecord & {hasClip: boolean; clipUrl: string | null};

export const DEFAULT_SEVERITY: Severity = 'Medium';

// A spreadsheet rewrites a long numeric ID as "4.12E+11", which many distinct IDs share.
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E\+\d+$/i;
const POSITIVE_EVENT_TYPE_PATTERN = /^driver[\s_-]?star$/i;

function getExternalId({externalId}: EventRow): string {
  const id = needed(externalId, 'This row has no event ID.');
  if (SCIENTIFIC_NOTATION.test(id)) {
    throw new RowProblem(`A spreadsheet rounded the event ID to ${id}. Use the file as exported.`);
  }
  return id;
}

/** Reads the `occurredAt` column, or else combines the `date` and `time` columns. */
function getRowInstant({occurredAt, date, time}: EventRow, timezone: string): string | undefined {
  if (occurredAt || !date) return occurredAt;
  const isTimestamp = date.includes('T');
  if (!time) return isTimestamp ? date : undefined;
  const calendarDate = isTimestamp ? dateIn(timezone, new Date(date)) : date;
  return instantIn(timezone, {date: calendarDate, time}).toISOString();
}

/** Providers re-sign a clip's URL on each delivery, so a stored clip is never downloaded again. */
function getNewClipUrl(
  {clipUrl}: EventRow,
  stored: StoredEvent | undefined,
  context: ImportContext,
) {
  if (!clipUrl || stored?.hasClip || clipUrl === stored?.clipUrl) return undefined;
  if (!hasAllowedScheme(clipUrl, context.settings)) {
    throw new RowProblem('The clip address must be a full https address.');
  }
  return clipUrl;
}

/** Merges `row` into `stored`; a field that the row lacks keeps its value. Throws a RowProblem. */
export function buildEventChange(
  row: EventRow,
  stored: StoredEvent | undefined,
  context: ImportContext,
): EventChange {
  const {timezone} = context.caller;
  const externalId = getExternalId(row);
  const type = needed(row.type || stored?.type, 'This row has no event type.');
  if (POSITIVE_EVENT_TYPE_PATTERN.test(type))
    throw new RowProblem(`${type} is praise, not a safety event.`);

  const instant = getRowInstant(row, timezone) ?? stored?.occurredAt;
  const occurredAt = new Date(needed(instant, 'This row needs a date with a time of day.'));
  // A day's tolerance admits a source whose clock or time zone is wrong.
  if (occurredAt.getTime() > context.now.getTime() + DAY_MS) {
    throw new RowProblem('This event is dated in the future.');
  }

  const after: EventRecord = {
    id: stored?.id ?? randomUUID(),
    driverId: row.driver.id,
    externalId,
    type,
    description: row.description || stored?.description || null,
    occurredAt: occurredAt.toISOString(),
    date: dateIn(timezone, occurredAt),
    severity: row.severity ?? stored?.severity ?? context.options.severity ?? DEFAULT_SEVERITY,
    affectsScore: row.affectsScore ?? stored?.affectsScore ?? true,
    clipOffsetSeconds: row.clipOffsetSeconds ?? stored?.clipOffsetSeconds ?? null,
  };
  return {before: stored, after, clipUrl: getNewClipUrl(row, stored, context)};
}
