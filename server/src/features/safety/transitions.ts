import {
  canDisputeSafetyEvent,
  type SafetyDecision,
  type SafetyEventDetail,
} from '@vanside/contract';
import {inScope, type Caller} from '../../platform/caller';
import {sql, type Db} from '../../platform/db';
import {conflict, forbidden, found} from '../../platform/errors';
import {announceChange, only, staffAnd} from '../../platform/live';
import {recountScores} from '../scores';
import {markEventNotificationsRead, notifyDecision, notifyDispute} from './notifications';

type LockedEvent = Pick<
  SafetyEventDetail,
  | 'id'
  | 'driverId'
  | 'date'
  | 'state'
  | 'reviewedAt'
  | 'disputedAt'
  | 'dismissedAt'
  | 'disputeReason'
  | 'decisionComment'
>;

async function lockEvent(tx: Db, caller: Caller, eventId: string) {
  const event = await tx.first<LockedEvent>(sql`
    select id, driver_id, date, state, reviewed_at, disputed_at, dismissed_at, dispute_reason,
      decision_comment
    from safety_events event where id = ${eventId} and ${inScope(caller, 'event')} for update`);
  return found(event, 'safety event');
}

export async function reviewEvent(tx: Db, driver: Caller, eventId: string, now: Date) {
  const event = await lockEvent(tx, driver, eventId);
  if (event.reviewedAt) return;
  await tx.run(sql`update safety_events set reviewed_at = ${now} where id = ${eventId}`);
  await markEventNotificationsRead(tx, only(event.driverId), eventId, now);
  announceChange(tx, staffAnd(driver.fleetId, [event.driverId]), 'safety-events');
}

export async function disputeEvent(
  tx: Db,
  driver: Caller,
  eventId: string,
  reason: string,
  now: Date,
) {
  const event = await lockEvent(tx, driver, eventId);
  const isReplay = event.disputeReason === reason;
  if (isReplay) return;
  if (!canDisputeSafetyEvent(event)) {
    throw event.dismissedAt
      ? conflict('dismissed', 'This event was dismissed, so there is nothing to dispute.')
      : conflict('already_disputed', 'You have already disputed this event.');
  }

  // A decision made before the driver's side was heard is cleared, so the dispute gets its own.
  await tx.run(sql`
    update safety_events set disputed_at = ${now}, dispute_reason = ${reason},
      reviewed_at = coalesce(reviewed_at, ${now}),
      upheld_at = null, decider_id = null, decision_comment = null
    where id = ${eventId}`);
  await markEventNotificationsRead(tx, only(event.driverId), eventId, now);
  await notifyDispute(tx, driver, event, now);
  announceChange(tx, staffAnd(driver.fleetId, [event.driverId]), 'safety-events');
}

export async function decideEvent(
  tx: Db,
  staff: Caller,
  eventId: string,
  {outcome, comment}: SafetyDecision,
  now: Date,
) {
  const event = await lockEvent(tx, staff, eventId);
  // The caller can be `driverId` after a role change from Driver to staff.
  if (event.driverId === staff.personId) throw forbidden("You can't decide your own safety event.");
  const isReplay = event.state === outcome && event.decisionComment === comment;
  if (isReplay) return;

  await tx.run(sql`
    update safety_events set decider_id = ${staff.personId}, decision_comment = ${comment},
      upheld_at = ${outcome === 'Upheld' ? now : null},
      dismissed_at = ${outcome === 'Dismissed' ? now : null}
    where id = ${eventId}`);
  await markEventNotificationsRead(tx, staffAnd(staff.fleetId), eventId, now);
  await notifyDecision(tx, event, now);
  await recountScores(tx, [event.date], {
    fleetId: staff.fleetId,
    now,
    notifiedDriverIds: [event.driverId],
  });
  announceChange(tx, staffAnd(staff.fleetId, [event.driverId]), 'safety-events');
}
