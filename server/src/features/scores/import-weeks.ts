import {addDays, daysBetween, weekStartOf} from '@vanside/contract';
import {memoize} from 'es-toolkit';
import {weekInName, type ImportContext} from '../imports';

interface DatedRow {
  weekStart?: string;
}

/**
 * Resolves each row's week from its cell, or else from the file name. `options.weekStart` replaces
 * the file's latest week, and shifts its other weeks by the same number of days.
 */
export function createWeekResolver(
  rows: DatedRow[],
  {options, fileName = '', today}: ImportContext,
) {
  const getSunday = memoize(weekStartOf);
  const fileWeeks = new Set(rows.flatMap(({weekStart}) => (weekStart ? getSunday(weekStart) : [])));
  const latestFileWeek = [...fileWeeks].sort().at(-1);
  const selectedWeek = options.weekStart && weekStartOf(options.weekStart);
  const defaultWeek = selectedWeek ?? (latestFileWeek ? undefined : weekInName(fileName, today));

  const offsetDays = latestFileWeek && selectedWeek ? daysBetween(latestFileWeek, selectedWeek) : 0;
  const shiftWeek = memoize((date: string) => addDays(getSunday(date), offsetDays));

  return {
    latestWeek: selectedWeek ?? latestFileWeek ?? defaultWeek ?? null,
    weekCount: fileWeeks.size,
    resolveWeek: ({weekStart}: DatedRow) => (weekStart ? shiftWeek(weekStart) : defaultWeek),
    isSunday: (date: string) => getSunday(date) === date,
  };
}
