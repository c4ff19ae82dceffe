import {countOf, daysOffCount, daysOffInWords, type HrRequest} from '@vanside/contract';
import {useFleetClock} from '@/shared/lib';

export const formatDayCount = (startDate: string, endDate: string) =>
  countOf(daysOffCount(startDate, endDate), 'day');

/** Returns "Jan 12 – Jan 15 · 4 days" or "Tomorrow". A concern has no dates and uses `createdAt`. */
export function useRequestDates({startDate, endDate, createdAt}: HrRequest): string {
  const {day, dayOf} = useFleetClock();
  if (!startDate) return dayOf(createdAt);
  const dateRange = daysOffInWords(startDate, endDate, day);
  return endDate ? `${dateRange} · ${formatDayCount(startDate, endDate)}` : dateRange;
}
