import {randomUUID} from 'node:crypto';
import {MINUTE_MS, type NewSafetyEvent} from '@vanside/contract';
import type {Caller} from '../../platform/caller';
import type {Db} from '../../platform/db';
import {invalid} from '../../platform/errors';
import {dateIn} from '../../platform/fleet-time';
import {lockImports} from '../imports';
import {requireDriver} from '../people';
import {findEventByExternalId} from './queries';
import {saveEvents, type EventRecord} from './save';

const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

/** Idempotent on `body.clientId`, from which the event's `externalId` is derived. */
export async function createManualEvent(tx: Db, staff: Caller, body: NewSafetyEvent, now: Date) {
  const externalId = `manual:${body.clientId}`;
  await lockImports(tx, staff.fleetId, 'safety-events');
  const existing = await findEventByExternalId(tx, staff, externalId);
  if (existing) return {eventId: existing.id, isReplay: true};

  await requireDriver(tx, staff, body.driverId);
  const occurredAt = new Date(body.occurredAt);
  if (occurredAt.getTime() > now.getTime() + CLOCK_TOLERANCE_MS) {
    throw invalid("That time hasn't come yet.", 'occurredAt');
  }

  const event: EventRecord = {
    id: randomUUID(),
    driverId: body.driverId,
    externalId,
    type: body.type,
    description: body.description || null,
    occurredAt: occurredAt.toISOString(),
    date: dateIn(staff.timezone, occurredAt),
    severity: body.severity,
    affectsScore: body.affectsScore ?? true,
    clipOffsetSeconds: null,
  };
  await saveEvents(tx, staff, [{after: event}], now);
  return {eventId: event.id, isReplay: false};
}
