import {
  METRICS,
  addDays,
  dateInWords,
  daysBetween,
  metricsInWords,
  missingInWords,
  weekInWords,
  weekStartOf,
  type OfferedOptions,
  type SafetySource,
} from '@vanside/contract';
import {
  RowProblem,
  defineDriverImporter,
  needed,
  onceEach,
  weekInName,
  type DriverFieldsOf,
  type ImportContext,
  type Verdict,
} from '../imports';
import {columns} from './columns';
import {changesAnything, changesMetrics, type Figures, type ScoreChange} from './figures';
import {saveScores} from './publishing';
import {confirmNoEvents} from './recount';
import {keyOf, loadWeeks} from './weeks';

type Row = DriverFieldsOf<typeof columns>;

/** Defects per million opportunities, which is how the retailer now gives completion. */
const completionOf = ({completionPct, completionDpmo: dpmo}: Row) =>
  completionPct ?? (dpmo === undefined ? undefined : Number((100 - dpmo / 10_000).toFixed(6)));

/** When staff change the week, the file's latest week moves there and any others move with it. */
function planWeeks(rows: Row[], {options, fileName = '', today}: ImportContext) {
  const sundayOf = onceEach(weekStartOf);
  const inFile = [
    ...new Set(rows.flatMap(({weekStart}) => (weekStart ? sundayOf(weekStart) : []))),
  ];
  const latest = inFile.sort().at(-1);
  const chosen = options.weekStart && weekStartOf(options.weekStart);
  const shiftDays = latest && chosen ? daysBetween(latest, chosen) : 0;
  const moved = onceEach(date => addDays(sundayOf(date), shiftDays));
  const fallback = chosen ?? (latest ? undefined : weekInName(fileName, today));
  return {
    shown: chosen ?? latest ?? fallback ?? null,
    notes:
      inFile.length > 1
        ? [`This file holds ${inFile.length} weeks. Changing the latest moves them all.`]
        : [],
    weekOf: ({weekStart}: Row) => (weekStart ? moved(weekStart) : fallback),
    isSunday: (date: string) => sundayOf(date) === date,
  };
}

/** A blank cell in a safety column is unknown. With no such column, events are counted instead. */
function safetySourceOf(
  row: Row,
  stored: Figures | undefined,
  context: ImportContext,
): SafetySource | undefined {
  if (row.safetyEvents !== undefined) return 'imported';
  return context.hasColumn('safetyEvents') || stored?.safetySource ? undefined : 'counted';
}

function outcomeOf(change: ScoreChange): Pick<Verdict<never>, 'status' | 'detail'> {
  const {before, after} = change;
  if (after.overall === null) return {status: 'incomplete', detail: missingInWords(after)};
  if (before?.overall == null) return {status: 'new'};
  if (!changesMetrics(change)) return {status: 'unchanged'};
  return {status: 'changed', detail: `Was ${before.overall}: ${metricsInWords(before)}`};
}

export const scoreImporter = defineDriverImporter({
  kind: 'scores',
  columns,
  async prepare(rows, context) {
    const {
      db,
      caller: {fleetId},
      now,
      today,
      fileName,
      options: {noEvents = false},
    } = context;
    const {shown, notes, weekOf, isSunday} = planWeeks(rows, context);
    const weekStarts = [...new Set(rows.flatMap(row => weekOf(row) ?? []))].filter(
      week => week <= today,
    );
    const weeks = await loadWeeks(db, fleetId, weekStarts);
    const uncountable = new Set<string>();
    const lacksMetrics =
      fileName !== undefined && ![...METRICS, 'completionDpmo'].some(context.hasColumn);
    const groupOf = onceEach(weekStart => weekInWords(weekStart, today));
    // With no row matched yet, the file's week is unknown but not missing.
    const options: OfferedOptions = rows.length > 0 ? {weekStart: shown} : {};

    return {
      options,
      notes,

      judge(row): Verdict<ScoreChange> {
        if (lacksMetrics) throw new RowProblem('No column holds any of the four metrics.');
        const weekStart = needed(weekOf(row), 'This row names no week.');
        if (weekStart > today)
          throw new RowProblem(
            `The week of ${dateInWords(weekStart, 'MMM D, YYYY')} hasn't begun.`,
          );

        const week = {driverId: row.driver.id, weekStart};
        const safetySource = safetySourceOf(row, weeks.storedFor(week), context);
        const change = weeks.changeBy(
          {...row, ...week, completionPct: completionOf(row), safetySource},
          {noEvents},
        );
        if (change.after.safetySource === 'counted' && !weeks.isCountable(weekStart)) {
          uncountable.add(weekStart);
          options.noEvents = noEvents;
        }

        const warnings = [];
        if (!row.driver.active) warnings.push("Inactive, so they won't see it.");
        if (row.weekStart && !isSunday(row.weekStart)) {
          warnings.push(
            `${dateInWords(row.weekStart)} isn't a Sunday, so this is the week that holds it.`,
          );
        }
        return {
          ...outcomeOf(change),
          key: keyOf(week),
          values: change.after,
          summary: metricsInWords(change.after),
          group: groupOf(weekStart),
          warnings,
          write: changesAnything(change) ? change : undefined,
        };
      },

      async write(changes: ScoreChange[]) {
        const alreadyTold = await saveScores(db, changes, {fleetId, now});
        if (noEvents) await confirmNoEvents(db, [...uncountable], {fleetId, now, alreadyTold});
      },
    };
  },
});
