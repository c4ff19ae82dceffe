import {
  dateInWords,
  daysBetween,
  instantOf,
  timeInWords,
  wallTimeAt,
  type WallTime,
  type ZoneOffset,
} from '@vanside/contract';

/** ISO 8601, or milliseconds since 1970. */
type Instant = string | number;

export const DAY_LABELS_BY_OFFSET: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};
const HALF_YEAR_DAYS = 182;

export type FleetClock = ReturnType<typeof fleetClock>;

/** Tells the fleet's time. `skewMs` is how far the server's clock is ahead of the phone's. */
export function fleetClock(offsets: readonly ZoneOffset[], skewMs: number) {
  const now = () => Date.now() + skewMs;
  const wallTime = (instant: Instant) => wallTimeAt(new Date(instant).getTime(), offsets);
  const today = wallTime(now()).date;

  function day(date: string, pattern = 'MMM D'): string {
    const daysAway = daysBetween(today, date);
    const needsYear = Math.abs(daysAway) > HALF_YEAR_DAYS;
    return (
      DAY_LABELS_BY_OFFSET[daysAway] ?? dateInWords(date, needsYear ? `${pattern}, YYYY` : pattern)
    );
  }
  const dayOf = (instant: Instant, pattern?: string) => day(wallTime(instant).date, pattern);
  const timeOf = (instant: Instant) => timeInWords(wallTime(instant).time);

  return {
    today,
    now,
    wallTime,
    instantOf: (shown: WallTime) => instantOf(shown, offsets),
    /** A calendar date as "Today", "Tomorrow", "Yesterday", "Jan 5" or, when far off, "Feb 3, 2026". */
    day,
    dayOf,
    /** "9:50 AM". */
    timeOf,
    /** "Yesterday, 9:50 AM". */
    dayAndTimeOf: (instant: Instant) => `${dayOf(instant)}, ${timeOf(instant)}`,
    /** For a list row: the time when it was today, and otherwise the day. */
    timeOrDayOf: (instant: Instant) =>
      wallTime(instant).date === today ? timeOf(instant) : dayOf(instant),
  };
}
