import {HOUR_MS, MINUTE_MS, SECOND_MS} from '@vanside/contract';
import {sql, type Db} from '../../platform/db';
import {enqueue, type Job, type JobOrder} from '../../platform/jobs';
import {announceChange, staffAnd} from '../../platform/live';
import {sendDelivery, type AttemptResult, type OutgoingDelivery} from './sender';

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

interface DeliveryPayload {
  deliveryId: string;
  /** Zero-based. A manual resend restarts it. */
  attemptIndex: number;
}

function buildJobOrder(fleetId: string, payload: DeliveryPayload): JobOrder<DeliveryPayload> {
  // One serial queue per fleet, so that a slow receiver occupies at most one worker.
  return {payload, key: `webhook:${payload.deliveryId}`, queueName: `webhooks:${fleetId}`};
}

// The person's external ids are read per attempt, so that the delivery log holds no copy of them.
function findPendingDelivery(db: Db, deliveryId: string) {
  return db.first<OutgoingDelivery & {fleetId: string}>(sql`
    select delivery.id, webhook_id, fleet_id, url, type, delivery.created_at,
      data || jsonb_build_object('fleetId', fleet_id) || coalesce((
        select jsonb_build_object('personId', id, 'externalId', external_id, 'payrollId', payroll_id)
        from people where id = delivery.person_id), '{}') as data
    from webhook_deliveries delivery join webhooks webhook on webhook.id = webhook_id
    where delivery.id = ${deliveryId} and status = 'pending'`);
}

function getRetryTime({error}: AttemptResult, attemptIndex: number, now: Date): Date | null {
  const delayMs = RETRY_DELAYS_MS[attemptIndex];
  if (!error || error === 'forbidden_address' || delayMs === undefined) return null;
  return new Date(now.getTime() + delayMs);
}

function getDeliveryStatus({error}: AttemptResult, retryAt: Date | null) {
  if (!error) return 'delivered';
  return retryAt ? 'pending' : 'failed';
}

export const deliverWebhook: Job<DeliveryPayload> = {
  name: 'deliver-webhook',
  async run({deliveryId, attemptIndex}, {db, settings, clock}) {
    const delivery = await findPendingDelivery(db, deliveryId);
    if (!delivery) return;

    const result = await sendDelivery(delivery, settings, clock());
    const finishedAt = clock();
    const retryAt = getRetryTime(result, attemptIndex, finishedAt);
    await db.transaction(async tx => {
      await tx.run(sql`
        update webhook_deliveries set
          status = ${getDeliveryStatus(result, retryAt)}, attempt_count = attempt_count + 1,
          response_status = ${result.responseStatus}, error = ${result.error},
          last_attempt_at = ${finishedAt}, next_attempt_at = ${retryAt}
        where id = ${deliveryId}`);
      if (retryAt) {
        const order = buildJobOrder(delivery.fleetId, {deliveryId, attemptIndex: attemptIndex + 1});
        await enqueue(tx, deliverWebhook, [{...order, runAt: retryAt}]);
      }
      announceChange(tx, staffAnd(delivery.fleetId), 'connections');
    });
  },
};

/** Queues an immediate attempt of each delivery, replacing any retry that is scheduled for it. */
export async function enqueueDeliveries(tx: Db, fleetId: string, deliveries: {id: string}[]) {
  if (deliveries.length === 0) return;
  const orders = deliveries.map(({id}) =>
    buildJobOrder(fleetId, {deliveryId: id, attemptIndex: 0}),
  );
  await enqueue(tx, deliverWebhook, orders);
  announceChange(tx, staffAnd(fleetId), 'connections');
}
