import {
  DAY_MS,
  WEBHOOK_LOG_RETENTION_DAYS,
  type RouteQuery,
  type WebhookDelivery,
  type routes,
} from '@vanside/contract';
import {selectPage, sql, type Db, type Sql} from '../../platform/db';
import {notFound} from '../../platform/errors';
import type {Job} from '../../platform/jobs';
import {enqueueDeliveryJob} from './delivery-job';
import {getWebhook} from './subscriptions';

export async function listDeliveries(
  db: Db,
  fleetId: string,
  webhookId: string,
  query: RouteQuery<typeof routes.listWebhookDeliveries>,
) {
  const webhook = await getWebhook(db, fleetId, webhookId);
  const select = sql`
    select id, type, status, attempt_count, response_status, error,
      created_at, last_attempt_at, next_attempt_at,
      (select name from people where id = person_id) as person_name
    from webhook_deliveries where webhook_id = ${webhook.id}`;
  return selectPage<WebhookDelivery>(db, select, query, {by: ['createdAt', 'id']});
}

/** Requeues the fleet's deliveries that match `condition`, and returns their count. */
async function requeueDeliveries(tx: Db, fleetId: string, condition: Sql) {
  const rowCount = await tx.run(sql`
    update webhook_deliveries set status = 'pending', next_attempt_at = null, retry_index = 0
    where ${condition} and webhook_id in (select id from webhooks where fleet_id = ${fleetId})`);
  if (rowCount > 0) await enqueueDeliveryJob(tx, fleetId);
  return rowCount;
}

export async function resendDelivery(tx: Db, fleetId: string, deliveryId: string) {
  const requeuedCount = await requeueDeliveries(tx, fleetId, sql`id = ${deliveryId}`);
  if (requeuedCount === 0) throw notFound('delivery');
}

export async function resendFailedDeliveries(tx: Db, fleetId: string, webhookId: string) {
  const webhook = await getWebhook(tx, fleetId, webhookId);
  await requeueDeliveries(tx, fleetId, sql`webhook_id = ${webhook.id} and status = 'failed'`);
}

export const deleteExpiredDeliveriesJob: Job<unknown> = {
  name: 'delete-expired-webhook-deliveries',
  schedule: '20 9 * * *',
  async run(_payload, {db, clock}) {
    const cutoff = new Date(clock().getTime() - WEBHOOK_LOG_RETENTION_DAYS * DAY_MS);
    await db.run(
      sql`delete from webhook_deliveries where created_at < ${cutoff} and status <> 'pending'`,
    );
  },
};
