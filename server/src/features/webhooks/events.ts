import {WEBHOOK_TEST_EVENT_TYPE, type WebhookEvent} from '@vanside/contract';
import {sql, type Db} from '../../platform/db';
import {notFound} from '../../platform/errors';
import {enqueueDeliveryJob} from './delivery-job';

/** Queues a delivery per event and subscribed webhook. `tx` is the transaction that caused `events`. */
export async function emitWebhooks(tx: Db, fleetId: string, events: WebhookEvent[], now: Date) {
  // The row lock stops a concurrent webhook deletion from failing `tx` on the foreign key.
  const rowCount = await tx.run(sql`
    insert into webhook_deliveries (webhook_id, person_id, type, data, created_at)
    select webhook.id, event.*, ${now}
    from webhooks webhook,
      json_to_recordset(${JSON.stringify(events)}) as event("personId" uuid, type text, data jsonb)
    where webhook.fleet_id = ${fleetId} and event.type = any(webhook.events)
    for key share of webhook`);
  if (rowCount > 0) await enqueueDeliveryJob(tx, fleetId);
}

export async function emitTestEvent(tx: Db, fleetId: string, webhookId: string, now: Date) {
  const rowCount = await tx.run(sql`
    insert into webhook_deliveries (webhook_id, type, data, created_at)
    select id, ${WEBHOOK_TEST_EVENT_TYPE}, '{}', ${now} from webhooks
    where id = ${webhookId} and fleet_id = ${fleetId}
    for key share`);
  if (rowCount === 0) throw notFound('webhook');
  await enqueueDeliveryJob(tx, fleetId);
}
