import {addDays, routes, weekStartOf} from '@vanside/contract';
import {expect, test} from 'vitest';
import {startTestServer} from '../../../test/harness';
import {createLinkClient} from '../../../test/link-keys';
import {PAY_PERIOD} from '../../../test/payroll';
import {startWebhookReceiver} from '../../../test/webhooks';

const server = await startTestServer({allowedHosts: ['127.0.0.1']});

test('routing reports the latest batch, its sender and its problem count', async () => {
  const {dispatcher, today} = await server.createFleet();
  const link = await createLinkClient(server, dispatcher, ['routing'], 'Route planner');
  const assignment = {date: today(), routeCode: 'CX16', station: 'DWA7', shiftStart: '09:50'};
  const items = ['D-001', 'D-404'].map(driverExternalId => ({...assignment, driverExternalId}));
  await link.call(routes.linkAssignments, {body: {items}});

  expect((await dispatcher.call(routes.getConnections)).routing).toMatchObject({
    lastImport: {appliedBy: 'Route planner', counts: {new: 1, problem: 1}},
    todayRouteCount: 1,
    tomorrowRouteCount: 0,
  });
});

test('payroll reports the latest export', async () => {
  const {hr} = await server.createFleet();
  await hr.attempt(routes.exportPayroll, {query: {from: '2031-01-01', to: '2031-01-07'}});
  const link = await createLinkClient(server, hr, ['payroll'], 'Payroll system');
  await link.call(routes.getLinkPayroll, {query: PAY_PERIOD});

  const {payroll} = await hr.call(routes.getConnections);
  expect(payroll.lastExport).toMatchObject({...PAY_PERIOD, exportedBy: 'Payroll system'});
});

test('a payroll preview does not count as an export', async () => {
  const {hr} = await server.createFleet();
  await hr.call(routes.getPayroll, {query: PAY_PERIOD});

  expect((await hr.call(routes.getConnections)).payroll.lastExport).toBeNull();
});

test("the scorecard counts the latest week's published and incomplete scores", async () => {
  const {hr, today} = await server.createFleet();
  const link = await createLinkClient(server, hr, ['scores']);
  const weekStart = addDays(weekStartOf(today()), -7);
  const metrics = {completionPct: 98, onTimePct: 96, packagesPerStop: 2, safetyEvents: 0};
  const items = [
    {driverExternalId: 'D-001', weekStart: addDays(weekStart, -7), ...metrics},
    {driverExternalId: 'D-001', weekStart, ...metrics},
    {driverExternalId: 'D-002', weekStart, completionPct: 99},
  ];
  await link.call(routes.linkScores, {body: {items}});

  const {scorecard} = await hr.call(routes.getConnections);
  expect(scorecard.latestWeek).toEqual({weekStart, publishedCount: 1, incompleteCount: 1});
});

test('the counts of missing ids cover only drivers', async () => {
  const {hr, add} = await server.createFleet();
  await add({name: 'Ana Ruiz', role: 'Driver', payrollId: 'P-9'});

  expect(await hr.call(routes.getConnections)).toMatchObject({
    driverCount: 3,
    routing: {missingExternalIdCount: 1},
    payroll: {missingPayrollIdCount: 2},
  });
});

test('a webhook whose latest attempt failed counts as failing', async () => {
  const {hr} = await server.createFleet();
  const healthyReceiver = await startWebhookReceiver(hr);
  const failingReceiver = await startWebhookReceiver(hr);
  failingReceiver.setResponseStatus(503);
  await Promise.all([healthyReceiver.sendTest(), failingReceiver.sendTest()]);
  await server.runJobs();

  expect(await hr.call(routes.getConnections)).toMatchObject({
    webhookCount: 2,
    failingWebhookCount: 1,
  });
});
