import type {HrRequest, RequestDecision} from '@vanside/contract';
import type {Caller} from '../../platform/caller';
import type {Db} from '../../platform/db';
import {conflict, forbidden, found} from '../../platform/errors';
import {notifyRequestCancelled, notifyRequestDecided} from './notifications';
import {lockRequest, saveCancellation, saveDecision} from './queries';

function assertUndecided({status, reviewerId, reviewerName}: HrRequest, caller: Caller) {
  if (status === 'Pending') return;
  const reviewer = reviewerId === caller.personId ? 'You' : reviewerName;
  throw conflict('already_decided', `${reviewer} already ${status.toLowerCase()} this request.`);
}

export async function decideRequest(
  tx: Db,
  reviewer: Caller,
  id: string,
  decision: RequestDecision,
  now: Date,
) {
  const request = found(await lockRequest(tx, reviewer, id), 'request');
  // The reviewer can be `driverId` after a role change from Driver to HR.
  if (request.driverId === reviewer.personId) throw forbidden("You can't decide your own request.");
  if (request.cancelledAt)
    throw conflict('cancelled', `${request.driverName} cancelled this request.`);
  assertUndecided(request, reviewer);

  const decided = await saveDecision(tx, reviewer, id, decision, now);
  await notifyRequestDecided(tx, reviewer.fleetId, decided, now);
  return decided;
}

export async function cancelRequest(
  tx: Db,
  driver: Caller,
  id: string,
  now: Date,
): Promise<HrRequest> {
  const request = found(await lockRequest(tx, driver, id), 'request');
  if (request.cancelledAt) return request;
  assertUndecided(request, driver);

  const cancelled = await saveCancellation(tx, id, now);
  await notifyRequestCancelled(tx, driver.fleetId, cancelled, now);
  return cancelled;
}
