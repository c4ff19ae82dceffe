import {
  buildWebhookPayloadSchema,
  routes,
  WEBHOOK_EVENT_TYPES,
  type WebhookEventType,
} from '@vanside/contract';
import {expect, test} from 'vitest';
import {issueWriteUp, signAs} from '../../../test/documents';
import {startTestServer} from '../../../test/harness';
import {reportCrackedMirror} from '../../../test/inspections';
import {approveTimeOff, createCallOut} from '../../../test/requests';
import {startWebhookReceiver} from '../../../test/webhooks';

const server = await startTestServer({allowedHosts: ['127.0.0.1']});

type TestFleet = Awaited<ReturnType<typeof server.createFleet>>;

const triggerEvent: Record<WebhookEventType, (fleet: TestFleet) => Promise<unknown>> = {
  'time_off.decided': ({hr, driver, today}) => approveTimeOff(hr, driver, today(), today()),
  'call_out.made': ({driver, today}) => createCallOut(driver, today()),
  'inspection.failed': ({driver}) => reportCrackedMirror(driver, 'V-218'),
  'document.signed': async ({hr, driver}) => signAs(driver, await issueWriteUp(hr, driver)),
  'person.deactivated': ({hr, driver}) =>
    hr.call(routes.updatePerson, {params: {id: driver.id}, body: {active: false}}),
};

test.each(WEBHOOK_EVENT_TYPES)('%s is signed and has exactly the documented fields', async type => {
  const fleet = await server.createFleet();
  const receiver = await startWebhookReceiver(fleet.dispatcher);
  await triggerEvent[type](fleet);
  await server.runJobs();

  const payloads = receiver.getVerifiedPayloads();
  const documentedFields = buildWebhookPayloadSchema(type).validateSync(payloads[0], {
    stripUnknown: true,
  });
  expect(payloads).toEqual([documentedFields]);
});

test("a payload identifies the person by the employer's own ids", async () => {
  const fleet = await server.createFleet();
  const driver = await fleet.add({
    name: 'Ana Ruiz',
    role: 'Driver',
    externalId: 'D-9',
    payrollId: 'P-9',
  });
  const receiver = await startWebhookReceiver(fleet.dispatcher);
  await triggerEvent['person.deactivated']({...fleet, driver});
  await server.runJobs();

  expect(receiver.getVerifiedPayloads()).toMatchObject([
    {data: {fleetId: fleet.id, personId: driver.id, externalId: 'D-9', payrollId: 'P-9'}},
  ]);
});

test('a webhook receives only the events that it subscribes to', async () => {
  const fleet = await server.createFleet();
  const receiver = await startWebhookReceiver(fleet.dispatcher, ['person.deactivated']);
  await triggerEvent['call_out.made'](fleet);
  await triggerEvent['person.deactivated'](fleet);
  await server.runJobs();

  expect(receiver.getVerifiedPayloads()).toMatchObject([{type: 'person.deactivated'}]);
});

test("a webhook receives none of another fleet's events", async () => {
  const [fleet, otherFleet] = await Promise.all([server.createFleet(), server.createFleet()]);
  const receiver = await startWebhookReceiver(fleet.dispatcher);
  await triggerEvent['call_out.made'](otherFleet);
  await server.runJobs();

  expect(receiver.requests).toEqual([]);
});

test('a test event carries only the fleet id', async () => {
  const fleet = await server.createFleet();
  const receiver = await startWebhookReceiver(fleet.dispatcher);
  await receiver.sendTest();
  await server.runJobs();

  expect(receiver.getVerifiedPayloads()).toEqual([
    {type: 'webhook.test', timestamp: expect.any(String), data: {fleetId: fleet.id}},
  ]);
});
