import type {Severity} from '@vanside/contract';
import type {FleetScope} from '../../platform/caller';
import {sql, type Db} from '../../platform/db';
import {announceChange, staffAnd} from '../../platform/live';
import {recountScores} from '../scores';
import {enqueueClipDownloads} from './clip-download';
import {notifyNewEvents} from './notifications';

/** The fields of an event that its source (a file, a link batch or the form) controls. */
export interface EventRecord {
  id: string;
  driverId: string;
  externalId: string;
  type: string;
  description: string | null;
  occurredAt: string;
  date: string;
  severity: Severity;
  affectsScore: boolean;
  clipOffsetSeconds: number | null;
}

export interface EventChange {
  /** Undefined for a new event. */
  before?: EventRecord;
  after: EventRecord;
  /** A clip to download. */
  clipUrl?: string;
}

function upsertEvents(tx: Db, fleetId: string, changes: EventChange[], now: Date) {
  const rows = changes.map(({after, clipUrl}) => ({...after, clipUrl}));
  return tx.run(sql`
    insert into safety_events as stored (id, driver_id, external_id, type, description, occurred_at,
      date, severity, affects_score, clip_offset_seconds, clip_url, fleet_id, created_at)
    select *, ${fleetId}, ${now} from json_to_recordset(${JSON.stringify(rows)}) as input(
      id uuid, "driverId" uuid, "externalId" text, type text, description text,
      "occurredAt" timestamptz, date date, severity text, "affectsScore" boolean,
      "clipOffsetSeconds" numeric, "clipUrl" text)
    on conflict (fleet_id, external_id) do update set
      driver_id = excluded.driver_id, type = excluded.type, description = excluded.description,
      occurred_at = excluded.occurred_at, date = excluded.date, severity = excluded.severity,
      affects_score = excluded.affects_score, clip_offset_seconds = excluded.clip_offset_seconds,
      clip_url = coalesce(excluded.clip_url, stored.clip_url),
      clip_error = case when excluded.clip_url is null then stored.clip_error end`);
}

/** The new driver must not see the previous driver's dispute, nor the previous driver the clip. */
async function resetReassignedEvents(tx: Db, eventIds: string[]) {
  if (eventIds.length === 0) return;
  await tx.run(sql`
    with event as (
      update safety_events set reviewed_at = null, disputed_at = null, dispute_reason = null,
        upheld_at = null, dismissed_at = null, decider_id = null, decision_comment = null
      where id = any(${eventIds}) returning clip_key, driver_id)
    update media set driver_id = event.driver_id from event where key = event.clip_key`);
}

/** Call it in a transaction that holds the fleet's `safety-events` import lock. */
export async function saveEvents(tx: Db, {fleetId}: FleetScope, changes: EventChange[], now: Date) {
  if (changes.length === 0) return;
  const getEventId = ({after}: EventChange) => after.id;
  const newToDriver = changes.filter(({before, after}) => before?.driverId !== after.driverId);
  const reassigned = newToDriver.filter(({before}) => before);
  const withClipUrl = changes.filter(({clipUrl}) => clipUrl);

  await upsertEvents(tx, fleetId, changes, now);
  await resetReassignedEvents(tx, reassigned.map(getEventId));
  await enqueueClipDownloads(tx, fleetId, withClipUrl.map(getEventId));

  const newEvents = newToDriver.map(({after}) => after);
  const notifiedDriverIds = await notifyNewEvents(tx, newEvents, now);

  const versions = changes.flatMap(({before, after}) => (before ? [before, after] : [after]));
  const dates = versions.map(({date}) => date);
  const driverIds = new Set(versions.map(({driverId}) => driverId));
  await recountScores(tx, dates, {fleetId, now, notifiedDriverIds});
  announceChange(tx, staffAnd(fleetId, [...driverIds]), 'safety-events');
}
