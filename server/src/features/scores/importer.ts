import {
  METRICS,
  dateInWords,
  formatKnownMetrics,
  formatMissingMetrics,
  metricsInWords,
  weekInWords,
  type OfferedOptions,
  type SafetySource,
} from '@vanside/contract';
import {memoize} from 'es-toolkit';
import {
  RowProblem,
  defineDriverImporter,
  needed,
  type DriverFieldsOf,
  type ImportContext,
  type Verdict,
} from '../imports';
import {changesAnything, changesMetrics, type Figures, type ScoreChange} from './figures';
import {columns} from './import-columns';
import {createWeekResolver} from './import-weeks';
import {confirmNoEvents} from './recount';
import {saveScores} from './save';
import {keyOf, loadWeeks} from './weeks';

type Row = DriverFieldsOf<typeof columns>;

/** completionDpmo is defects per million opportunities. */
function getCompletionPct({completionPct, completionDpmo}: Row) {
  if (completionPct !== undefined || completionDpmo === undefined) return completionPct;
  return Number((100 - completionDpmo / 10_000).toFixed(6));
}

/** A blank safetyEvents cell is unknown. Without the column, safetyEvents is counted from events. */
function getSafetySource(
  row: Row,
  storedScore: Figures | undefined,
  context: ImportContext,
): SafetySource | undefined {
  if (row.safetyEvents !== undefined) return 'imported';
  return context.hasColumn('safetyEvents') || storedScore?.safetySource ? undefined : 'counted';
}

function describeChange(
  change: ScoreChange,
): Pick<Verdict<never>, 'status' | 'summary' | 'detail'> {
  const {before, after} = change;
  if (after.overall === null) {
    return {
      status: 'incomplete',
      summary: formatKnownMetrics(after),
      detail: formatMissingMetrics(after),
    };
  }
  const summary = metricsInWords(after);
  if (before?.overall == null) return {status: 'new', summary};
  if (!changesMetrics(change)) return {status: 'unchanged', summary};
  return {status: 'changed', summary, detail: `Was ${before.overall}: ${metricsInWords(before)}`};
}

export const scoreImporter = defineDriverImporter({
  kind: 'scores',
  columns,
  async prepare(rows, context) {
    const {db, now, today, fileName} = context;
    const {fleetId} = context.caller;
    const {noEvents = false} = context.options;

    const {latestWeek, weekCount, resolveWeek, isSunday} = createWeekResolver(rows, context);
    const weekStarts = [...new Set(rows.flatMap(row => resolveWeek(row) ?? []))];
    const weeks = await loadWeeks(
      db,
      fleetId,
      weekStarts.filter(week => week <= today),
    );
    const weeksWithoutEvents = new Set<string>();
    const lacksMetricColumns =
      fileName !== undefined && ![...METRICS, 'completionDpmo'].some(context.hasColumn);
    const formatWeek = memoize((weekStart: string) => weekInWords(weekStart, today));
    // `rows` holds only matched rows. When it is empty, the file may still have a week column.
    const options: OfferedOptions = rows.length > 0 ? {weekStart: latestWeek} : {};

    function getWarnings({driver, weekStart}: Row) {
      const warnings = [];
      if (!driver.active) warnings.push("Inactive, so they won't see it.");
      if (weekStart && !isSunday(weekStart)) {
        warnings.push(
          `${dateInWords(weekStart)} isn't a Sunday, so this is the week that holds it.`,
        );
      }
      return warnings;
    }

    return {
      options,
      notes:
        weekCount > 1
          ? [`This file holds ${weekCount} weeks. Changing the latest moves them all.`]
          : [],

      judge(row): Verdict<ScoreChange> {
        if (lacksMetricColumns) throw new RowProblem('No column holds any of the four metrics.');
        const weekStart = needed(resolveWeek(row), 'This row names no week.');
        if (weekStart > today) {
          throw new RowProblem(
            `The week of ${dateInWords(weekStart, 'MMM D, YYYY')} hasn't begun.`,
          );
        }

        const scoreKey = {driverId: row.driver.id, weekStart};
        const safetySource = getSafetySource(row, weeks.storedFor(scoreKey), context);
        const change = weeks.changeBy(
          {...row, ...scoreKey, completionPct: getCompletionPct(row), safetySource},
          {noEvents},
        );
        if (change.after.safetySource === 'counted' && !weeks.isCountable(weekStart)) {
          weeksWithoutEvents.add(weekStart);
          options.noEvents = noEvents;
        }

        return {
          ...describeChange(change),
          key: keyOf(scoreKey),
          values: change.after,
          group: formatWeek(weekStart),
          warnings: getWarnings(row),
          write: changesAnything(change) ? change : undefined,
        };
      },

      async write(changes: ScoreChange[]) {
        const notifiedDriverIds = await saveScores(db, changes, {fleetId, now});
        if (!noEvents) return;
        await confirmNoEvents(db, [...weeksWithoutEvents], {
          fleetId,
          now,
          notifiedDriverIds,
        });
      },
    };
  },
});
