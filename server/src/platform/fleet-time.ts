import {tzOffset, tzScan} from '@date-fns/tz';
import {
  DAY_MS,
  HOUR_MS,
  instantOf,
  wallTimeAt,
  type WallTime,
  type ZoneOffset,
} from '@vanside/contract';

const offsetAt = (timezone: string, instant: Date): ZoneOffset => ({
  from: instant.toISOString(),
  minutes: tzOffset(timezone, instant),
});

// Asking Intl is slow beside the rest of a request, and a zone's year never changes.
const offsetsByZoneAndYear = new Map<string, ZoneOffset[]>();

/** The zone's offsets from two years before the instant's year to the end of the next. */
export function offsetsAround(timezone: string, instant: Date): ZoneOffset[] {
  const year = instant.getUTCFullYear();
  const key = `${timezone} ${year}`;
  let offsets = offsetsByZoneAndYear.get(key);
  if (!offsets) {
    const span = {
      start: new Date(Date.UTC(year - 2, 0)),
      end: new Date(Date.UTC(year + 2, 0) - DAY_MS),
    };
    // The scan goes by the hour, and Newfoundland and Adelaide change on the half hour.
    const changes = tzScan(timezone, span).map(({date, offset}) => {
      const halfHourBefore = new Date(date.getTime() - HOUR_MS / 2);
      return tzOffset(timezone, halfHourBefore) === offset ? halfHourBefore : date;
    });
    offsets = [span.start, ...changes].map(from => offsetAt(timezone, from));
    offsetsByZoneAndYear.set(key, offsets);
  }
  return offsets;
}

export const wallTimeIn = (timezone: string, instant: Date) =>
  wallTimeAt(instant.getTime(), offsetsAround(timezone, instant));

/** The fleet's calendar date at an instant. */
export const dateIn = (timezone: string, instant: Date) => wallTimeIn(timezone, instant).date;

export const instantIn = (timezone: string, wallTime: WallTime) =>
  new Date(instantOf(wallTime, offsetsAround(timezone, new Date(wallTime.date))));
