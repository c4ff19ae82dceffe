import {HOUR_MS, MINUTE_MS, SECOND_MS} from '@vanside/contract';
import {sql, type Db} from '../../platform/db';
import {enqueue, type Job} from '../../platform/jobs';
import {announceChange, staffAnd} from '../../platform/live';
import type {Services} from '../../platform/services';
import {sendDelivery, type AttemptResult, type OutgoingDelivery} from './sender';

const MAX_CONCURRENT_DELIVERIES = 20;
// No batch starts after this long, so that a slow receiver cannot delay a shutdown.
const JOB_TIME_BUDGET_MS = 5 * SECOND_MS;

// The delay after each failed attempt. The sum is just over 24 hours.
const RETRY_DELAYS_MS = [
  5 * SECOND_MS,
  MINUTE_MS,
  5 * MINUTE_MS,
  30 * MINUTE_MS,
  HOUR_MS,
  2 * HOUR_MS,
  5 * HOUR_MS,
  8 * HOUR_MS,
  8 * HOUR_MS,
];

type DueDelivery = OutgoingDelivery & {retryIndex: number};

// The person's external ids are read per attempt, so that the delivery log holds no copy of them.
function listDueDeliveries(db: Db, fleetId: string, now: Date) {
  return db.all<DueDelivery>(sql`
    select delivery.id, webhook_id, url, type, retry_index, delivery.created_at,
      data || jsonb_build_object('fleetId', fleet_id) || coalesce((
        select jsonb_build_object('personId', id, 'externalId', external_id, 'payrollId', payroll_id)
        from people where id = delivery.person_id), '{}') as data
    from webhook_deliveries delivery join webhooks webhook on webhook.id = webhook_id
    where fleet_id = ${fleetId} and status = 'pending'
      and (next_attempt_at is null or next_attempt_at <= ${now})
    order by next_attempt_at nulls first, delivery.created_at
    limit ${MAX_CONCURRENT_DELIVERIES}`);
}

/** Null when the fleet has no pending delivery. */
async function findNextDueTime(db: Db, fleetId: string, now: Date) {
  const {dueAt} = await db.one<{dueAt: string | null}>(sql`
    select min(coalesce(next_attempt_at, ${now})) as due_at
    from webhook_deliveries join webhooks webhook on webhook.id = webhook_id
    where fleet_id = ${fleetId} and status = 'pending'`);
  return dueAt ? new Date(dueAt) : null;
}

function getRetryTime({error}: AttemptResult, retryIndex: number, now: Date): Date | null {
  const delayMs = RETRY_DELAYS_MS[retryIndex];
  if (!error || error === 'forbidden_address' || delayMs === undefined) return null;
  return new Date(now.getTime() + delayMs);
}

function getDeliveryStatus({error}: AttemptResult, retryAt: Date | null) {
  if (!error) return 'delivered';
  return retryAt ? 'pending' : 'failed';
}

async function attemptDelivery(delivery: DueDelivery, {db, settings, clock}: Services) {
  const result = await sendDelivery(delivery, settings, clock());
  const finishedAt = clock();
  const retryAt = getRetryTime(result, delivery.retryIndex, finishedAt);
  await db.run(sql`
    update webhook_deliveries set
      status = ${getDeliveryStatus(result, retryAt)},
      attempt_count = attempt_count + 1, retry_index = retry_index + 1,
      response_status = ${result.responseStatus}, error = ${result.error},
      last_attempt_at = ${finishedAt}, next_attempt_at = ${retryAt}
    where id = ${delivery.id}`);
}

// One serial queue per fleet: no delivery is attempted by two workers at once, and a slow receiver
// occupies at most one worker.
const buildJobOrder = (fleetId: string) => ({payload: {fleetId}, queueName: `webhooks:${fleetId}`});

/** Attempts a fleet's due deliveries in batches, then schedules itself for the next due time. */
export const deliverWebhooksJob: Job<{fleetId: string}> = {
  name: 'deliver-webhooks',
  async run({fleetId}, services) {
    const {db, clock} = services;
    const deadline = clock().getTime() + JOB_TIME_BUDGET_MS;
    while (clock().getTime() < deadline) {
      const deliveries = await listDueDeliveries(db, fleetId, clock());
      if (deliveries.length === 0) break;
      await Promise.all(deliveries.map(delivery => attemptDelivery(delivery, services)));
      announceChange(db, staffAnd(fleetId), 'connections');
    }

    const runAt = await findNextDueTime(db, fleetId, clock());
    if (!runAt) return;
    const key = `next-webhook-batch:${fleetId}`;
    await enqueue(db, deliverWebhooksJob, [{...buildJobOrder(fleetId), runAt, key}]);
  },
};

/** Call it in the transaction that inserts or requeues the fleet's deliveries. */
export async function enqueueDeliveryJob(tx: Db, fleetId: string) {
  await enqueue(tx, deliverWebhooksJob, [buildJobOrder(fleetId)]);
  announceChange(tx, staffAnd(fleetId), 'connections');
}
