import {randomUUID} from 'node:crypto';
import {routes} from '@vanside/contract';
import {expect, test} from 'vitest';
import {startTestServer} from '../../../test/harness';

const server = await startTestServer();
const rival = await server.createFleet();

const order = (driver, counts, clientId = randomUUID()) =>
  driver.attempt(routes.createBagOrder, {body: {clientId, counts}});
const ordersOf = async person => (await person.call(routes.listBagOrders)).items;
const changeType = (staff, key, body) => staff.attempt(routes.changeBagType, {params: {key}, body});

test("an order starts as Requested, with its counts and a line for each bag in the fleet's order", async () => {
  const {driver, otherDriver, dispatcher} = await server.createFleet();
  const counts = {insulated: 1, oversize: 0, standard: 50};

  const {status, body} = await order(driver, counts);

  expect([status, body.status, body.counts]).toEqual([201, 'Requested', counts]);
  expect(body.lines).toMatchObject([
    {name: 'Standard tote', count: 50},
    {name: 'Insulated', count: 1},
  ]);
  expect(await Promise.all([driver, dispatcher, otherDriver, rival.hr].map(ordersOf))).toEqual([
    [body],
    [body],
    [],
    [],
  ]);
});

const OUT_OF_RANGE = 'The count of "oversize" must be a whole number from 0 to 50.';

test.each([
  [{standard: 1, oversize: 51}, 'counts.oversize', OUT_OF_RANGE],
  [{standard: 2, oversize: -1}, 'counts.oversize', OUT_OF_RANGE],
  [{oversize: 1.5}, 'counts.oversize', OUT_OF_RANGE],
  [{oversize: '3'}, 'counts.oversize', OUT_OF_RANGE],
  [{standard: 1, duffel: 1}, 'counts.duffel', `"duffel" isn't one of this fleet's bag types.`],
  [{standard: 0, oversize: 0}, 'counts', 'Order at least one bag.'],
  [{}, 'counts', 'Order at least one bag.'],
  [undefined, 'counts', 'Order at least one bag.'],
  [{'a\0': 1}, 'counts', "One of those isn't a bag type."],
  [[1], 'counts', 'The counts must give a number for each bag type.'],
])('%j is refused by name', async (counts, field, message) => {
  const {status, body} = await order(rival.driver, counts);
  expect([status, body.error.message, body.error.fields]).toEqual([
    400,
    message,
    {[field]: message},
  ]);
  expect(await ordersOf(rival.driver)).toEqual([]);
});

test("a replayed clientId makes no second order, and doesn't revive a cancelled one", async () => {
  const {driver} = await server.createFleet();
  const clientId = randomUUID();
  const replay = () => order(driver, {standard: 3}, clientId);

  const answers = await Promise.all([replay(), replay(), replay()]);
  expect(answers.map(({status}) => status).sort()).toEqual([200, 200, 201]);

  const cancelled = await driver.call(routes.cancelBagOrder, {params: {id: answers[0].body.id}});
  expect(cancelled.cancelledAt).not.toBeNull();
  expect(await replay()).toMatchObject({status: 200, body: cancelled});
  expect(await ordersOf(driver)).toEqual([cancelled]);
});

test('an order queued before its type was retired still arrives', async () => {
  const {driver, dispatcher} = await server.createFleet();
  await changeType(dispatcher, 'insulated', {retired: true});

  expect(await order(driver, {insulated: 2})).toMatchObject({status: 201});
  expect((await dispatcher.call(routes.getPickList)).lines).toMatchObject([
    {name: 'Insulated', count: 2},
  ]);
});

test("a fleet's own type can be ordered there alone, and old orders keep the name they had", async () => {
  const {driver, hr} = await server.createFleet();
  const {key} = await hr.call(routes.addBagType, {
    body: {name: 'Mail sack', description: 'Drawstring', drawing: 'sack'},
  });
  await order(driver, {[key]: 4});

  const renamed = await changeType(hr, key, {name: 'Returns sack'});

  expect(renamed.body).toMatchObject({name: 'Returns sack', description: 'Drawstring'});
  expect((await ordersOf(driver))[0].lines).toMatchObject([{name: 'Mail sack', count: 4}]);
  expect((await order(rival.driver, {[key]: 1})).status).toBe(400);
  expect((await changeType(rival.hr, key, {retired: true})).status).toBe(404);
  expect((await changeType(driver, key, {retired: true})).status).toBe(403);
});

test('two types on offer never share a name', async () => {
  const {hr} = await server.createFleet();
  const add = () => hr.attempt(routes.addBagType, {body: {name: 'OVERSIZE', drawing: 'crate'}});

  expect((await add()).body.error.fields).toEqual({
    name: 'Another bag type already has that name.',
  });
  await changeType(hr, 'oversize', {retired: true});
  expect((await add()).status).toBe(201);
  expect((await changeType(hr, 'oversize', {retired: false})).status).toBe(409);
});
