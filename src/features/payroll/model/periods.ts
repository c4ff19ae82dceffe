import {addDays, weekStartOf, type PayPeriod} from '@vanside/contract';

const DAYS_PER_WEEK = 7;
const MAX_DAYS_PER_MONTH = 31;

const getMonthStart = (date: string) => `${date.slice(0, 'YYYY-MM'.length)}-01`;
const getNextMonthStart = (date: string) =>
  getMonthStart(addDays(getMonthStart(date), MAX_DAYS_PER_MONTH));

const getMonthPeriod = (date: string): PayPeriod => ({
  from: getMonthStart(date),
  to: addDays(getNextMonthStart(date), -1),
});

/** The preset periods relative to `today`, keyed by their labels. */
export function getPresetPeriods(today: string) {
  const weekStart = weekStartOf(today);
  return {
    'This week': {from: weekStart, to: addDays(weekStart, 6)},
    'Last week': {from: addDays(weekStart, -7), to: addDays(weekStart, -1)},
    'Last 2 weeks': {from: addDays(weekStart, -14), to: addDays(weekStart, -1)},
    'This month': getMonthPeriod(today),
    'Last month': getMonthPeriod(addDays(getMonthStart(today), -1)),
  };
}

export type PresetLabel = keyof ReturnType<typeof getPresetPeriods>;

/** Rows of seven cells from Sunday to Saturday. A cell outside the period is null. */
function buildWeeks({from, to}: PayPeriod): (string | null)[][] {
  const weeks = [];
  for (let start = weekStartOf(from); start <= to; start = addDays(start, DAYS_PER_WEEK)) {
    const dates = Array.from({length: DAYS_PER_WEEK}, (_, index) => addDays(start, index));
    weeks.push(dates.map(date => (date >= from && date <= to ? date : null)));
  }
  return weeks;
}

/** Splits `period` at month boundaries, and each part into calendar rows. */
export function buildCalendarMonths(period: PayPeriod) {
  const months = [];
  for (let from = period.from; from <= period.to; from = getNextMonthStart(from)) {
    const monthEnd = getMonthPeriod(from).to;
    const to = monthEnd < period.to ? monthEnd : period.to;
    months.push({firstDate: from, weeks: buildWeeks({from, to})});
  }
  return months;
}
