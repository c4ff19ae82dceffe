import {DAY_MS, type PushMessage} from '@vanside/contract';
import {chunk} from 'es-toolkit';
import {sql, type Db} from '../../platform/db';
import {enqueue, type Job} from '../../platform/jobs';
import {isDeliverable, messageColumns} from './queries';

/** Notifications per job, which are sent concurrently. */
const BATCH_SIZE = 25;
const RETENTION_MS = 30 * DAY_MS;

/** Rechecks each recipient at send time: the toggle, token or session may have changed. */
function selectPendingPushes(db: Db, notificationIds: string[], now: Date) {
  return db.all<PushMessage & {token: string}>(sql`
    select ${messageColumns}, person.push_token as token
    from notifications notification join people person on person.id = notification.person_id
    where notification.id = any(${notificationIds})
      and notification.pushed_at is null and notification.read_at is null and ${isDeliverable}
      and exists (
        select from sessions
        where person_id = person.id and push_token = person.push_token and expires_at > ${now})`);
}

export const sendPushesJob: Job<{notificationIds: string[]}> = {
  name: 'send-pushes',
  // The last attempt is about 16 hours after the first, which is within ALERT_TTL_MS.
  maxAttempts: 12,
  async run({notificationIds}, {db, push, clock}) {
    if (!push) return;
    const pending = await selectPendingPushes(db, notificationIds, clock());
    const sentIds: string[] = [];
    const deadTokens: string[] = [];
    const results = await Promise.allSettled(
      pending.map(async ({token, ...message}) => {
        if ((await push.send(token, message)) === 'sent') sentIds.push(message.id);
        else deadTokens.push(token);
      }),
    );
    await db.run(sql`update notifications set pushed_at = ${clock()} where id = any(${sentIds})`);
    if (deadTokens.length > 0) {
      await db.run(sql`update people set push_token = null where push_token = any(${deadTokens})`);
    }

    const failures = results.filter(result => result.status === 'rejected');
    if (failures.length > 0) {
      throw new Error(`push.send failed for ${failures.length} of ${pending.length} messages`, {
        cause: failures[0]?.reason,
      });
    }
  },
};

export function enqueuePushes(tx: Db, notificationIds: string[]) {
  const orders = chunk(notificationIds, BATCH_SIZE).map(ids => ({payload: {notificationIds: ids}}));
  return enqueue(tx, sendPushesJob, orders);
}

export const deleteExpiredNotificationsJob: Job<unknown> = {
  name: 'delete-expired-notifications',
  schedule: '23 9 * * *',
  async run(_payload, {db, clock}) {
    const cutoff = new Date(clock().getTime() - RETENTION_MS);
    await db.run(sql`delete from notifications where created_at < ${cutoff}`);
  },
};
