import {addDays, weekStartOf, type PayPeriod} from '@vanside/contract';
import dayjs from 'dayjs';

const DAYS_PER_WEEK = 7;
const DATE_FORMAT = 'YYYY-MM-DD';

function getMonthPeriod(date: string, monthOffset = 0): PayPeriod {
  const month = dayjs(date).add(monthOffset, 'month');
  return {
    from: month.startOf('month').format(DATE_FORMAT),
    to: month.endOf('month').format(DATE_FORMAT),
  };
}

/** The preset periods relative to `today`, keyed by their labels. */
export function getPresetPeriods(today: string) {
  const weekStart = weekStartOf(today);
  return {
    'This week': {from: weekStart, to: addDays(weekStart, 6)},
    'Last week': {from: addDays(weekStart, -7), to: addDays(weekStart, -1)},
    'Last 2 weeks': {from: addDays(weekStart, -14), to: addDays(weekStart, -1)},
    'This month': getMonthPeriod(today),
    'Last month': getMonthPeriod(today, -1),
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
  for (let from = period.from; from <= period.to; from = getMonthPeriod(from, 1).from) {
    const monthEnd = getMonthPeriod(from).to;
    const to = monthEnd < period.to ? monthEnd : period.to;
    months.push({firstDate: from, weeks: buildWeeks({from, to})});
  }
  return months;
}
