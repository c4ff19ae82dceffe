import {randomUUID} from 'node:crypto';
import {MINUTE_MS, routes} from '@vanside/contract';
import {afterEach, expect, test} from 'vitest';
import {startTestServer} from '../../../test/harness';
import {sql} from '../../platform/db';

const server = await startTestServer();

const order = (driver, counts = {standard: 1}) =>
  driver.call(routes.createBagOrder, {body: {clientId: randomUUID(), counts}});
const fulfill = (staff, {id}) => staff.attempt(routes.fulfillBagOrder, {params: {id}});
const cancel = (driver, {id}) => driver.attempt(routes.cancelBagOrder, {params: {id}});
const noticesOf = ({id}) =>
  server.db.all(sql`select title from notifications where person_id = ${id} order by created_at`);

afterEach(server.clock.reset);

test('cancel racing fulfil has exactly one winner', async () => {
  const {driver, dispatcher} = await server.createFleet();
  for (let round = 0; round < 10; round++) {
    const placed = await order(driver);
    const answers = await Promise.all([cancel(driver, placed), fulfill(dispatcher, placed)]);

    const [after] = (await driver.call(routes.listBagOrders)).items;
    expect(answers.map(({status}) => status)).toEqual(after.cancelledAt ? [200, 409] : [409, 200]);
    expect(after.status).toBe(after.cancelledAt ? 'Requested' : 'Fulfilled');
  }
});

test('only its own fleet fulfils an order, the driver hears once, and only they can cancel', async () => {
  const {driver, otherDriver, dispatcher, hr} = await server.createFleet();
  const placed = await order(driver);

  expect((await fulfill((await server.createFleet()).hr, placed)).status).toBe(404);
  expect((await fulfill(driver, placed)).status).toBe(403);
  expect((await cancel(otherDriver, placed)).status).toBe(404);

  const {body} = await fulfill(dispatcher, placed);
  expect(body).toMatchObject({status: 'Fulfilled', fulfillerName: 'Luis Ortega'});
  expect(await fulfill(hr, placed)).toMatchObject({status: 200, body});
  expect(await noticesOf(driver)).toEqual([{title: 'Your bags are ready'}]);
});

test('several are fulfilled with one note, past a cancelled one, and can be undone for five minutes', async () => {
  const {driver, otherDriver, dispatcher} = await server.createFleet();
  const orders = [await order(driver), await order(otherDriver), await order(driver)];
  const reopen = ({id}) => dispatcher.attempt(routes.reopenBagOrders, {body: {ids: [id]}});
  await cancel(driver, orders[2]);

  const {items} = await dispatcher.call(routes.fulfillBagOrders, {
    body: {ids: orders.map(({id}) => id), note: 'On cart 4'},
  });
  expect(items.map(item => item.fulfillerNote)).toEqual(['On cart 4', 'On cart 4']);

  server.clock.advance(4 * MINUTE_MS);
  expect((await reopen(orders[0])).body.items).toEqual([orders[0]]);
  expect((await noticesOf(driver)).at(-1)).toEqual({title: "Your bags aren't ready yet after all"});

  server.clock.advance(2 * MINUTE_MS);
  expect((await reopen(orders[1])).status).toBe(409);
});

test("open orders come oldest first with today's van and wave, and the pick list sums them", async () => {
  const {driver, otherDriver, dispatcher, add, today} = await server.createFleet();
  const unrouted = await add({name: 'Ana Ruiz', role: 'Driver'});
  const leaver = await add({name: 'Jon Weiss', role: 'Driver'});
  for (const [{id}, wave] of [
    [driver, '10'],
    [otherDriver, '2'],
  ]) {
    await dispatcher.call(routes.assignRoute, {
      params: {id, date: today()},
      body: {
        routeCode: `CX${wave}`,
        station: 'DWA7',
        shiftStart: '09:50',
        wave,
        vanId: `V-${wave}`,
      },
    });
  }
  await order(driver, {standard: 10, insulated: 1});
  await order(otherDriver, {standard: 5, oversize: 0});
  await order(unrouted, {standard: 1});
  await cancel(driver, await order(driver, {standard: 20}));
  await fulfill(dispatcher, await order(driver, {standard: 30}));
  await order(leaver, {standard: 40});
  await dispatcher.call(routes.updatePerson, {params: {id: leaver.id}, body: {active: false}});

  const open = async query => (await dispatcher.call(routes.listOpenBagOrders, {query})).items;
  expect(await open({})).toMatchObject([{vanId: 'V-10'}, {wave: '2'}, {vanId: null, wave: null}]);
  expect(await open({wave: '2'})).toMatchObject([{driverName: 'Theo Brandt'}]);
  expect(await dispatcher.call(routes.getPickList)).toMatchObject({
    orderCount: 3,
    lines: [
      {key: 'standard', count: 16},
      {key: 'insulated', count: 1},
    ],
  });
  expect(await dispatcher.call(routes.getPickList, {query: {wave: '2'}})).toMatchObject({
    orderCount: 1,
    lines: [{key: 'standard', count: 5}],
    waves: ['2', '10'],
  });
});

test("a period's history and totals follow the fleet's days", async () => {
  server.clock.set('2027-02-01T23:57:00-08:00');
  const {driver, dispatcher} = await server.createFleet();
  await fulfill(dispatcher, await order(driver, {standard: 7}));
  server.clock.advance(6 * MINUTE_MS);
  await fulfill(dispatcher, await order(driver, {standard: 2, oversize: 3}));
  await order(driver);

  const totals = async query =>
    (await dispatcher.call(routes.getFulfilledBagTotals, {query})).lines.map(({count}) => count);
  expect(await totals({from: '2027-02-01', to: '2027-02-01'})).toEqual([7]);
  expect(await totals({from: '2027-02-02'})).toEqual([2, 3]);
  expect(await totals({})).toEqual([9, 3]);

  const {items} = await dispatcher.call(routes.listFulfilledBagOrders);
  expect(items.map(({counts}) => counts.standard)).toEqual([2, 7]);
});
