import {MAX_WEBHOOKS, routes} from '@vanside/contract';
import {expect, test} from 'vitest';
import {startTestServer} from '../../../test/harness';
import {startWebhookReceiver} from '../../../test/webhooks';

const server = await startTestServer({allowedHosts: ['127.0.0.1']});

test('the list omits the signing secret', async () => {
  const {dispatcher, hr} = await server.createFleet();
  const {secret, ...webhook} = (await startWebhookReceiver(dispatcher)).webhook;

  expect((await hr.call(routes.listWebhooks)).items).toEqual([webhook]);
});

test('each webhook has its own signing secret', async () => {
  const {dispatcher} = await server.createFleet();
  const first = await startWebhookReceiver(dispatcher);
  const second = await startWebhookReceiver(dispatcher);

  expect(first.webhook.secret).not.toBe(second.webhook.secret);
});

test('the change log records who created, updated and deleted a webhook', async () => {
  const {dispatcher, hr} = await server.createFleet();
  const {id, url} = (await startWebhookReceiver(dispatcher)).webhook;
  await hr.call(routes.updateWebhook, {params: {id}, body: {url, events: ['document.signed']}});
  await hr.call(routes.deleteWebhook, {params: {id}});

  expect((await hr.call(routes.listChanges)).items).toMatchObject(
    [hr, hr, dispatcher].map(({name}) => ({actorName: name, fields: ['webhooks']})),
  );
});

test.each(['http://localhost', 'ftp://127.0.0.1', '127.0.0.1'])(
  'rejects a URL that starts with %s',
  async origin => {
    const {dispatcher} = await server.createFleet();
    const {port} = await startWebhookReceiver(dispatcher);
    const body = {url: `${origin}:${port}`, events: ['call_out.made']};

    expect(await dispatcher.attempt(routes.createWebhook, {body})).toMatchObject({
      status: 400,
      body: {error: {fields: {url: expect.stringContaining('https://')}}},
    });
  },
);

test('a webhook beyond MAX_WEBHOOKS is rejected', async () => {
  const {dispatcher} = await server.createFleet();
  const {url, events} = (await startWebhookReceiver(dispatcher)).webhook;
  const createWebhook = () => dispatcher.attempt(routes.createWebhook, {body: {url, events}});
  await Promise.all(Array.from({length: MAX_WEBHOOKS - 1}, createWebhook));

  expect(await createWebhook()).toMatchObject({
    status: 409,
    body: {error: {code: 'too_many_webhooks'}},
  });
});

test.each([
  routes.updateWebhook,
  routes.deleteWebhook,
  routes.testWebhook,
  routes.resendFailedWebhookDeliveries,
  routes.listWebhookDeliveries,
])("$method $path responds 404 for another fleet's webhook", async route => {
  const [fleet, otherFleet] = await Promise.all([server.createFleet(), server.createFleet()]);
  const {id, url, events} = (await startWebhookReceiver(fleet.dispatcher)).webhook;
  const body = 'body' in route ? {url, events} : undefined;

  expect((await otherFleet.hr.attempt(route, {params: {id}, body})).status).toBe(404);
});

test("resending another fleet's delivery responds 404", async () => {
  const [fleet, otherFleet] = await Promise.all([server.createFleet(), server.createFleet()]);
  const receiver = await startWebhookReceiver(fleet.dispatcher);
  await receiver.sendTest();
  const [delivery] = await receiver.listDeliveries();
  const params = {id: delivery?.id ?? ''};

  expect(await otherFleet.hr.attempt(routes.resendWebhookDelivery, {params})).toMatchObject({
    status: 404,
    body: {error: {message: "We couldn't find that delivery."}},
  });
});
