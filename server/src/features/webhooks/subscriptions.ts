import {
  MAX_WEBHOOKS,
  WEBHOOK_EVENT_TYPES,
  type Webhook,
  type WebhookInput,
} from '@vanside/contract';
import {sql, type Db} from '../../platform/db';
import {conflict, found, notFound} from '../../platform/errors';
import {announceChange, staffAnd} from '../../platform/live';
import {recordChanges, type Actor} from '../change-log';

const selectWebhooks = (fleetId: string) => sql`
  select id, url, events, created_at, last_attempt_at, error is not null as last_attempt_failed,
    (select count(*) from webhook_deliveries where webhook_id = webhook.id and status = 'failed')
      as failed_count
  from webhooks webhook left join lateral (
    select last_attempt_at, error from webhook_deliveries
    where webhook_id = webhook.id and last_attempt_at is not null
    order by last_attempt_at desc limit 1
  ) last_attempt on true
  where fleet_id = ${fleetId}`;

export const listWebhooks = (db: Db, fleetId: string) =>
  db.all<Webhook>(sql`${selectWebhooks(fleetId)} order by created_at desc, id`);

export async function getWebhook(db: Db, fleetId: string, id: string) {
  return found(await db.first<Webhook>(sql`${selectWebhooks(fleetId)} and id = ${id}`), 'webhook');
}

const getUniqueEvents = ({events}: WebhookInput) =>
  WEBHOOK_EVENT_TYPES.filter(type => events.includes(type));

async function recordWebhookChange(tx: Db, actor: Actor, now: Date) {
  await recordChanges(tx, actor, [{action: 'fleet.changed', fields: ['webhooks']}], now);
  announceChange(tx, staffAnd(actor.fleetId), 'connections');
}

export async function createWebhook(tx: Db, actor: Actor, input: WebhookInput, now: Date) {
  const inserted = await tx.first<{id: string}>(sql`
    insert into webhooks (fleet_id, url, events, created_at)
    select ${actor.fleetId}, ${input.url}, ${getUniqueEvents(input)}, ${now}
    where (select count(*) from webhooks where fleet_id = ${actor.fleetId}) < ${MAX_WEBHOOKS}
    returning id`);
  if (!inserted) {
    const message = `A fleet can have at most ${MAX_WEBHOOKS} webhooks. Delete one first.`;
    throw conflict('too_many_webhooks', message);
  }
  await recordWebhookChange(tx, actor, now);
  return getWebhook(tx, actor.fleetId, inserted.id);
}

export async function updateWebhook(
  tx: Db,
  actor: Actor,
  id: string,
  input: WebhookInput,
  now: Date,
) {
  const rowCount = await tx.run(sql`
    update webhooks set url = ${input.url}, events = ${getUniqueEvents(input)}
    where id = ${id} and fleet_id = ${actor.fleetId}`);
  if (rowCount === 0) throw notFound('webhook');
  await recordWebhookChange(tx, actor, now);
  return getWebhook(tx, actor.fleetId, id);
}

export async function deleteWebhook(tx: Db, actor: Actor, id: string, now: Date) {
  const rowCount = await tx.run(
    sql`delete from webhooks where id = ${id} and fleet_id = ${actor.fleetId}`,
  );
  if (rowCount === 0) throw notFound('webhook');
  await recordWebhookChange(tx, actor, now);
}
