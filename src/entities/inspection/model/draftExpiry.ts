import {HOUR_MS} from '@vanside/contract';
import type {FleetClock} from '@/shared/lib/fleetClock';

const MIDNIGHT_GRACE_PERIOD_MS = 2 * HOUR_MS;

/**
 * A draft expires with its fleet day, so that no Pass carries over to the next shift. The grace
 * period protects an inspection that is in progress at midnight.
 */
export function isDraftExpired(savedAt: number, now: number, clock: FleetClock): boolean {
  const isFromEarlierDay = clock.wallTime(savedAt).date < clock.wallTime(now).date;
  return isFromEarlierDay && now - savedAt > MIDNIGHT_GRACE_PERIOD_MS;
}
