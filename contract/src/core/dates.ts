import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

// A calendar date is a YYYY-MM-DD string. Its arithmetic runs in UTC, where every day is 24 hours.
const DATE_FORMAT = 'YYYY-MM-DD';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function isCalendarDate(text: string): boolean {
  return /^2\d{3}-\d\d-\d\d$/.test(text) && dayjs.utc(text).format(DATE_FORMAT) === text;
}

export function addDays(date: string, days: number): string {
  return dayjs.utc(date).add(days, 'day').format(DATE_FORMAT);
}

export function daysBetween(from: string, to: string): number {
  return dayjs.utc(to).diff(dayjs.utc(from), 'day');
}

/** Weeks start on Sunday, as the retailer's do. */
export function weekStartOf(date: string): string {
  return addDays(date, -dayjs.utc(date).day());
}

/** From the instant `from` on, the fleet's clocks are `minutes` ahead of UTC. */
export interface ZoneOffset {
  from: string;
  minutes: number;
}

export interface WallTime {
  date: string;
  time: string;
}

function offsetMsAt(instantMs: number, offsets: readonly ZoneOffset[]): number {
  const inForce = offsets.findLast(({from}) => Date.parse(from) <= instantMs) ?? offsets[0];
  return (inForce?.minutes ?? 0) * MINUTE_MS;
}

/** What the fleet's clocks show at an instant. `offsets` are oldest first. */
export function wallTimeAt(instantMs: number, offsets: readonly ZoneOffset[]): WallTime {
  const shifted = new Date(instantMs + offsetMsAt(instantMs, offsets)).toISOString();
  return {date: shifted.slice(0, 10), time: shifted.slice(11, 16)};
}

/** When the fleet's clocks show this: the first of a repeated hour, or just past a skipped one. */
export function instantOf({date, time}: WallTime, offsets: readonly ZoneOffset[]): number {
  const asUtc = Date.parse(`${date}T${time}Z`);
  const byEarlierOffset = asUtc - offsetMsAt(asUtc - DAY_MS, offsets);
  const byLaterOffset = asUtc - offsetMsAt(asUtc + DAY_MS, offsets);
  const showsIt = (instantMs: number) => instantMs + offsetMsAt(instantMs, offsets) === asUtc;
  return [byEarlierOffset, byLaterOffset].find(showsIt) ?? byEarlierOffset;
}
