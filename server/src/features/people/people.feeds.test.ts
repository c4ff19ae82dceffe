import {randomUUID} from 'node:crypto';
import {routes} from '@vanside/contract';
import {expect, test} from 'vitest';
import {startTestServer} from '../../../test/harness';
import {unusedPhone} from '../../../test/people';
import {planPeople, rememberDeletedAccount, savePeople, type PersonPlan, type PersonRow} from '.';

const server = await startTestServer();
const {secret} = server.services.settings;

const outcomeOf = (plan: PersonPlan) =>
  plan.status === 'problem' ? plan.problem.message : plan.status;

async function fleetWithFeed() {
  const fleet = await server.createFleet();
  const editor = {fleetId: fleet.id, personId: fleet.hr.id, feed: {secret}};
  const feed = async (rows: PersonRow[]) =>
    (await server.db.transaction(tx => savePeople(tx, editor, rows, server.clock.now()))).map(
      outcomeOf,
    );
  return {...fleet, feed};
}

test('a feed matches by outside id or phone, never by name, and leaves absent fields alone', async () => {
  const {feed, hr, driver, otherDriver} = await fleetWithFeed();
  const rows = [
    {externalId: 'D-001', payrollId: '77'},
    {phone: otherDriver.phone, name: 'Theodore Brandt'},
    {phone: unusedPhone(), name: driver.name},
  ];

  expect(await feed(rows)).toEqual(['changed', 'changed', 'new']);
  expect(await feed(rows)).toEqual(['unchanged', 'unchanged', 'unchanged']);
  expect(await hr.call(routes.getPerson, {params: {id: driver.id}})).toMatchObject({
    name: driver.name,
    phone: driver.phone,
    payrollId: '77',
  });
});

test('a feed never reactivates, moves a signed-in number or revives a deleted account', async () => {
  const {id: fleetId, feed} = await fleetWithFeed();
  const deleted = {phone: unusedPhone(), externalId: 'GONE'};
  await rememberDeletedAccount(server.db, secret, {fleetId, ...deleted});
  await feed([{externalId: 'D-002', active: false}]);

  expect(
    await feed([
      {externalId: 'D-002', active: true},
      {externalId: 'D-001', phone: unusedPhone()},
      {name: 'By number', phone: deleted.phone},
      {name: 'By id', phone: unusedPhone(), externalId: deleted.externalId},
      {name: 'Fine', phone: unusedPhone()},
    ]),
  ).toEqual([
    expect.stringMatching(/is inactive/),
    expect.stringMatching(/signs in with another number/),
    expect.stringMatching(/deleted their account/),
    expect.stringMatching(/deleted their account/),
    'new',
  ]);
});

test('a deleted account added again by hand is matched like anyone else', async () => {
  const {id: fleetId, feed, hr} = await fleetWithFeed();
  const phone = unusedPhone();
  await rememberDeletedAccount(server.db, secret, {fleetId, phone});
  await hr.call(routes.addPerson, {body: {name: 'Back Again', phone, role: 'Driver'}});
  expect(await feed([{phone, externalId: 'B-1'}])).toEqual(['changed']);
});

test('the first row to use a person or a number keeps it', async () => {
  const {feed} = await fleetWithFeed();
  const phone = unusedPhone();
  expect(
    await feed([
      {externalId: 'N-1', name: 'First', phone},
      {externalId: 'N-2', name: 'Same number', phone},
      {externalId: 'N-1', name: 'Same id', phone},
    ]),
  ).toEqual(['new', 'That number is already in use.', 'This person is already on an earlier row.']);
});

test("a leaver's row is no problem after their number has gone to a new employer", async () => {
  const [{feed, driver}, next] = [await fleetWithFeed(), await server.createFleet()];
  const leaver = {externalId: 'D-001', phone: driver.phone, active: false};
  await feed([leaver]);
  await next.hr.call(routes.addPerson, {
    body: {name: driver.name, phone: driver.phone, role: 'Driver'},
  });
  expect(await feed([leaver])).toEqual(['unchanged']);
});

test('a link key reaches only drivers', async () => {
  const {id: fleetId, dispatcher} = await server.createFleet();
  const plans = await planPeople(server.db, {fleetId, keyId: randomUUID(), feed: {secret}}, [
    {externalId: 'X', phone: dispatcher.phone, role: 'Driver'},
    {externalId: 'D-001', name: 'Maya Lee'},
  ]);
  expect(plans.map(outcomeOf)).toEqual(['A link key can add or change only drivers.', 'changed']);
});
