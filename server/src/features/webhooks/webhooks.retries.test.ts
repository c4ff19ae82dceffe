import {DAY_MS, MINUTE_MS, WEBHOOK_LOG_RETENTION_DAYS, routes} from '@vanside/contract';
import {beforeEach, expect, test} from 'vitest';
import {startTestServer} from '../../../test/harness';
import {createCallOut} from '../../../test/requests';
import {startWebhookReceiver} from '../../../test/webhooks';
import {deleteExpiredDeliveriesJob} from './delivery-log';
import {emitWebhooks} from './events';

const server = await startTestServer({allowedHosts: ['127.0.0.1']});

let fleet: Awaited<ReturnType<typeof server.createFleet>>;
let receiver: Awaited<ReturnType<typeof startWebhookReceiver>>;

// Each test starts with one queued delivery and a receiver that responds 500.
beforeEach(async () => {
  fleet = await server.createFleet();
  receiver = await startWebhookReceiver(fleet.dispatcher);
  receiver.setResponseStatus(500);
  await createCallOut(fleet.driver, fleet.today());
});

async function getDelivery() {
  const [delivery] = await receiver.listDeliveries();
  if (!delivery) throw new Error(`Webhook ${receiver.webhook.id} has no deliveries.`);
  return delivery;
}

/** Restores the clock afterwards, so that access tokens stay valid. */
async function runJobsAt(instant: string | Date) {
  server.clock.set(instant);
  await server.runJobs();
  server.clock.reset();
}

async function exhaustRetries() {
  await server.runJobs();
  let delivery = await getDelivery();
  while (delivery.nextAttemptAt) {
    await runJobsAt(delivery.nextAttemptAt);
    delivery = await getDelivery();
  }
  return delivery;
}

const setWebhookUrl = (url: string) =>
  fleet.hr.call(routes.updateWebhook, {
    params: {id: receiver.webhook.id},
    body: {url, events: ['call_out.made']},
  });

test('a 500 is retried with the same webhook-id and a valid signature', async () => {
  await server.runJobs();
  receiver.setResponseStatus(200);
  await runJobsAt(new Date(Date.now() + MINUTE_MS));

  const delivery = await getDelivery();
  expect(delivery).toMatchObject({status: 'delivered', attemptCount: 2, responseStatus: 200});
  expect(receiver.requests.map(({headers}) => headers['webhook-id'])).toEqual([
    delivery.id,
    delivery.id,
  ]);
  expect(receiver.getVerifiedPayloads()).toHaveLength(2);
});

test('a retry does not run before nextAttemptAt', async () => {
  await runJobsAt(new Date(Date.now() + DAY_MS));
  await server.runJobs();

  expect(await getDelivery()).toMatchObject({
    status: 'pending',
    attemptCount: 1,
    responseStatus: 500,
  });
});

test('a delivery fails after ten attempts that span a day', async () => {
  const {status, attemptCount, createdAt, lastAttemptAt} = await exhaustRetries();

  expect([status, attemptCount]).toEqual(['failed', 10]);
  expect((Date.parse(lastAttemptAt ?? '') - Date.parse(createdAt)) / DAY_MS).toBeCloseTo(1, 1);
});

test('a resend replaces the scheduled retry', async () => {
  await server.runJobs();
  receiver.setResponseStatus(200);
  await fleet.hr.call(routes.resendWebhookDelivery, {params: {id: (await getDelivery()).id}});
  await server.runJobs();
  await runJobsAt(new Date(Date.now() + DAY_MS));

  expect(await getDelivery()).toMatchObject({status: 'delivered', attemptCount: 2});
});

test('resending failed deliveries skips the delivered ones', async () => {
  await exhaustRetries();
  receiver.setResponseStatus(200);
  await receiver.sendTest();
  await server.runJobs();
  await fleet.hr.call(routes.resendFailedWebhookDeliveries, {params: {id: receiver.webhook.id}});
  await server.runJobs();

  expect(await receiver.listDeliveries()).toMatchObject([
    {type: 'webhook.test', status: 'delivered', attemptCount: 1},
    {type: 'call_out.made', status: 'delivered', attemptCount: 11},
  ]);
});

test('a backlog larger than one batch is delivered completely', async () => {
  receiver.setResponseStatus(200);
  const event = {type: 'person.deactivated', personId: fleet.driver.id, data: {}} as const;
  await emitWebhooks(server.db, fleet.id, Array(59).fill(event), server.clock.now());
  await server.runJobs();

  const webhookIds = receiver.requests.map(({headers}) => headers['webhook-id']);
  expect([webhookIds.length, new Set(webhookIds).size]).toEqual([60, 60]);
});

test('a private address fails without a connection or a retry', async () => {
  await setWebhookUrl(`https://localhost:${receiver.port}`);
  await server.runJobs();

  expect(await getDelivery()).toMatchObject({status: 'failed', error: 'forbidden_address'});
  expect(receiver.connections()).toBe(0);
});

test('a failed TLS handshake is logged as a connection error and retried', async () => {
  await setWebhookUrl(`https://127.0.0.1:${receiver.port}`);
  await server.runJobs();

  expect(await getDelivery()).toMatchObject({status: 'pending', error: 'connection'});
});

test('deleting a webhook cancels its pending deliveries', async () => {
  await fleet.hr.call(routes.deleteWebhook, {params: {id: receiver.webhook.id}});
  await server.runJobs();

  expect(receiver.requests).toEqual([]);
});

test.each([
  [WEBHOOK_LOG_RETENTION_DAYS - 1, 1],
  [WEBHOOK_LOG_RETENTION_DAYS + 1, 0],
])('after %i days the cleanup job leaves %i deliveries', async (ageDays, expectedCount) => {
  receiver.setResponseStatus(200);
  await server.runJobs();
  const clock = () => new Date(Date.now() + ageDays * DAY_MS);
  await deleteExpiredDeliveriesJob.run({}, {...server.services, clock}, {number: 1, isLast: false});

  expect(await receiver.listDeliveries()).toHaveLength(expectedCount);
});
