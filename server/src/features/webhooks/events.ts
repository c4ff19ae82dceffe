import {WEBHOOK_TEST_EVENT_TYPE, type WebhookEvent} from '@vanside/contract';
import {sql, type Db} from '../../platform/db';
import {found} from '../../platform/errors';
import {enqueueDeliveries} from './delivery-job';

/** Queues a delivery per event and subscribed webhook. `tx` is the transaction that caused `events`. */
export async function emitWebhooks(tx: Db, fleetId: string, events: WebhookEvent[], now: Date) {
  // The row lock stops a concurrent webhook deletion from failing `tx` on the foreign key.
  const deliveries = await tx.all<{id: string}>(sql`
    insert into webhook_deliveries (webhook_id, person_id, type, data, created_at)
    select webhook.id, event.*, ${now}
    from webhooks webhook,
      json_to_recordset(${JSON.stringify(events)}) as event("personId" uuid, type text, data jsonb)
    where webhook.fleet_id = ${fleetId} and event.type = any(webhook.events)
    for key share of webhook
    returning id`);
  await enqueueDeliveries(tx, fleetId, deliveries);
}

export async function emitTestEvent(tx: Db, fleetId: string, webhookId: string, now: Date) {
  const delivery = await tx.first<{id: string}>(sql`
    insert into webhook_deliveries (webhook_id, type, data, created_at)
    select id, ${WEBHOOK_TEST_EVENT_TYPE}, '{}', ${now} from webhooks
    where id = ${webhookId} and fleet_id = ${fleetId}
    for key share
    returning id`);
  await enqueueDeliveries(tx, fleetId, [found(delivery, 'webhook')]);
}
