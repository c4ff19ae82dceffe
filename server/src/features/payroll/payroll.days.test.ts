import {routes} from '@vanside/contract';
import {beforeEach, expect, test} from 'vitest';
import {assignRoute} from '../../../test/assignments';
import {startTestServer} from '../../../test/harness';
import {createLinkClient} from '../../../test/link-keys';
import {PAYROLL_TEST_TIME, PAY_PERIOD} from '../../../test/payroll';
import {approveTimeOff, createCallOut, decideRequest, sendRequest} from '../../../test/requests';

const server = await startTestServer();
server.clock.set(PAYROLL_TEST_TIME);

let fleet: Awaited<ReturnType<typeof server.createFleet>>;
beforeEach(async () => {
  fleet = await server.createFleet();
});

async function getDriverEntry() {
  const {items} = await fleet.dispatcher.call(routes.getPayroll, {query: PAY_PERIOD});
  return items.find(({driverId}) => driverId === fleet.driver.id);
}

const deactivateDriver = () =>
  fleet.hr.call(routes.updatePerson, {params: {id: fleet.driver.id}, body: {active: false}});

test('counts routes on both bounds of the period and none outside it', async () => {
  for (const date of ['2031-05-10', '2031-05-11', '2031-05-17', '2031-05-18']) {
    await assignRoute(fleet.dispatcher, fleet.driver, date);
  }
  expect(await getDriverEntry()).toMatchObject({
    daysRouted: 2,
    routedDates: ['2031-05-11', '2031-05-17'],
  });
});

test('clips time off to the period', async () => {
  await approveTimeOff(fleet.hr, fleet.driver, '2031-05-10', '2031-05-11');
  await approveTimeOff(fleet.hr, fleet.driver, '2031-05-17', '2031-06-30');
  expect(await getDriverEntry()).toMatchObject({
    daysOff: 2,
    timeOffDates: ['2031-05-11', '2031-05-17'],
  });
});

test('ignores pending and denied time off', async () => {
  const requestDay = (date: string) =>
    sendRequest(fleet.driver, {type: 'TimeOff', startDate: date, endDate: date});
  await requestDay('2031-05-12');
  const denied = await requestDay('2031-05-13');
  await decideRequest(fleet.hr, denied.body.id, 'Denied', 'Peak week.');
  expect(await getDriverEntry()).toMatchObject({daysOff: 0, leaveHours: 0});
});

test('a call-out takes precedence over a route on the same date', async () => {
  await assignRoute(fleet.dispatcher, fleet.driver, '2031-05-11');
  await createCallOut(fleet.driver, '2031-05-11');
  expect(await getDriverEntry()).toMatchObject({daysRouted: 0, callOuts: 1});
});

test('approved time off takes precedence over a call-out on the same date', async () => {
  await createCallOut(fleet.driver, '2031-05-11');
  await approveTimeOff(fleet.hr, fleet.driver, '2031-05-11', '2031-05-11');
  expect(await getDriverEntry()).toMatchObject({daysOff: 1, callOuts: 0});
});

test('a route during approved time off counts as time off and is reported as a conflict', async () => {
  await assignRoute(fleet.dispatcher, fleet.driver, '2031-05-12');
  await approveTimeOff(fleet.hr, fleet.driver, '2031-05-12', '2031-05-13');
  expect(await getDriverEntry()).toMatchObject({
    daysRouted: 0,
    daysOff: 2,
    conflictDates: ['2031-05-12'],
  });
});

test('a cancelled call-out leaves the date routed', async () => {
  await assignRoute(fleet.dispatcher, fleet.driver, '2031-05-11');
  const {id} = await createCallOut(fleet.driver, '2031-05-11');
  await fleet.driver.call(routes.cancelRequest, {params: {id}});
  expect(await getDriverEntry()).toMatchObject({daysRouted: 1, callOuts: 0});
});

test("lists the fleet's active drivers by name, and no staff", async () => {
  const {items} = await fleet.hr.call(routes.getPayroll, {query: PAY_PERIOD});
  expect(items.map(({driverId}) => driverId)).toEqual([fleet.driver.id, fleet.otherDriver.id]);
});

test('includes a deactivated driver who has days in the period', async () => {
  await approveTimeOff(fleet.hr, fleet.driver, '2031-05-12', '2031-05-12');
  await deactivateDriver();
  expect(await getDriverEntry()).toMatchObject({name: 'Maya Chen', daysOff: 1});
});

test('omits a deactivated driver who has no days in the period', async () => {
  await deactivateDriver();
  expect(await getDriverEntry()).toBeUndefined();
});

test("keeps a deleted account's approved leave without its name or ids", async () => {
  await approveTimeOff(fleet.hr, fleet.driver, '2031-05-12', '2031-05-12');
  await fleet.driver.call(routes.deleteMe, {body: {confirm: 'DELETE'}});
  expect(await getDriverEntry()).toMatchObject({
    name: 'Former driver',
    externalId: null,
    accountDeleted: true,
    daysOff: 1,
  });
});

test('a driver receives the same entry as a payroll system', async () => {
  await assignRoute(fleet.dispatcher, fleet.driver, '2031-05-12');
  await assignRoute(fleet.dispatcher, fleet.otherDriver, '2031-05-13');
  await approveTimeOff(fleet.hr, fleet.otherDriver, '2031-05-14', '2031-05-15');
  const link = await createLinkClient(server, fleet.hr, ['payroll']);

  const {items} = await link.call(routes.getLinkPayroll, {query: PAY_PERIOD});
  expect(await fleet.otherDriver.call(routes.getMyPayDays, {query: PAY_PERIOD})).toEqual(items[1]);
});

test.each([
  ['no bounds', {}],
  ['reversed bounds', {from: '2031-05-17', to: '2031-05-11'}],
  ['a nonexistent date', {from: '2031-02-30', to: '2031-03-05'}],
  ['367 days', {from: '2031-01-01', to: '2032-01-02'}],
])('rejects a period with %s', async (_description, query) => {
  const {status, body} = await fleet.hr.attempt(routes.getPayroll, {query});
  expect(status).toBe(400);
  expect(body.error.fields).not.toEqual({});
});
