import {daysOffInWords, newRequestOn, type NewRequest} from '@vanside/contract';
import type {Caller} from '../../platform/caller';
import type {Db} from '../../platform/db';
import {conflict} from '../../platform/errors';
import {dateIn} from '../../platform/fleet-time';
import {validate} from '../../platform/validate';
import {announceSent} from './announcements';
import {findByClientId, findOverlap, insertRequest, lockRequestsOf} from './queries';

async function refuseOverlap(tx: Db, driver: Caller, input: NewRequest) {
  const earlier = await findOverlap(tx, driver, input);
  if (!earlier) return;
  const days = daysOffInWords(earlier.startDate, earlier.endDate);
  throw conflict(
    'overlapping_request',
    input.type === 'CallOut'
      ? `You already called out for ${days}.`
      : `This overlaps your ${earlier.status.toLowerCase()} time off for ${days}.`,
  );
}

export async function sendRequest(tx: Db, driver: Caller, input: NewRequest, now: Date) {
  await lockRequestsOf(tx, driver.personId);
  // Before the rules for dates, since a retry may come after midnight.
  const earlier = input.clientId && (await findByClientId(tx, driver, input.clientId));
  if (earlier) return {request: earlier, isRepeat: true};

  validate(newRequestOn(dateIn(driver.timezone, now)), input);
  await refuseOverlap(tx, driver, input);
  const request = await insertRequest(tx, driver, input, now);
  await announceSent(tx, driver.fleetId, request, now);
  return {request, isRepeat: false};
}
