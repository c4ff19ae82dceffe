import {daysOffInWords, newRequestOn, type NewRequest} from '@vanside/contract';
import type {Caller} from '../../platform/caller';
import {acquireLock, type Db} from '../../platform/db';
import {conflict} from '../../platform/errors';
import {dateIn} from '../../platform/fleet-time';
import {validate} from '../../platform/validate';
import {notifyRequestCreated} from './notifications';
import {findByClientId, findOverlap, insertRequest} from './queries';

async function assertNoOverlap(tx: Db, driver: Caller, input: NewRequest) {
  const existing = await findOverlap(tx, driver, input);
  if (!existing) return;
  const days = daysOffInWords(existing.startDate, existing.endDate);
  throw conflict(
    'overlapping_request',
    input.type === 'CallOut'
      ? `You already called out for ${days}.`
      : `This overlaps your ${existing.status.toLowerCase()} time off for ${days}.`,
  );
}

export async function createRequest(tx: Db, driver: Caller, input: NewRequest, now: Date) {
  // Concurrent requests would each pass the overlap check.
  await acquireLock(tx, 'requests', driver.personId);
  // Precedes the date validation, because a retry may arrive after midnight.
  const existing = input.clientId && (await findByClientId(tx, driver, input.clientId));
  if (existing) return {request: existing, isReplay: true};

  validate(newRequestOn(dateIn(driver.timezone, now)), input);
  await assertNoOverlap(tx, driver, input);
  const request = await insertRequest(tx, driver, input, now);
  await notifyRequestCreated(tx, driver.fleetId, request, now);
  return {request, isReplay: false};
}
