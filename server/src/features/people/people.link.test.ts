import {routes, type ImportRow} from '@vanside/contract';
import {expect, test} from 'vitest';
import {startTestServer} from '../../../test/harness';
import {createLinkClient} from '../../../test/link-keys';
import {unusedPhone} from '../../../test/people';
import {rememberDeletedAccount} from '.';

const server = await startTestServer();

async function createLinkedFleet() {
  const fleet = await server.createFleet();
  const link = await createLinkClient(server, fleet.dispatcher, ['roster']);

  /** Returns each row's problem message, or its status when it has none. */
  async function sendRows(...items: object[]) {
    const {body} = await link.attempt(routes.linkPeople, {body: {items}});
    return body.rows.map(({problem, status}: ImportRow) => problem ?? status);
  }

  const markDeleted = (identity: {phone?: string; externalId?: string}) =>
    rememberDeletedAccount(server.db, server.services.settings.secret, {
      fleetId: fleet.id,
      ...identity,
    });
  const getPerson = ({id}: {id: string}) => fleet.hr.call(routes.getPerson, {params: {id}});
  return {...fleet, sendRows, markDeleted, getPerson};
}

const buildNewDriver = () => ({externalId: 'N-1', name: 'Ana Ruiz', phone: unusedPhone()});

test('a repeated batch changes nothing', async () => {
  const {sendRows} = await createLinkedFleet();
  const rows = [buildNewDriver(), {externalId: 'D-001', payrollId: '77'}];

  expect(await sendRows(...rows)).toEqual(['new', 'changed']);
  expect(await sendRows(...rows)).toEqual(['unchanged', 'unchanged']);
});

test('concurrent identical batches add a driver once', async () => {
  const {sendRows} = await createLinkedFleet();
  const row = buildNewDriver();
  const results = await Promise.all([sendRows(row), sendRows(row), sendRows(row)]);

  expect(results.flat().sort()).toEqual(['new', 'unchanged', 'unchanged']);
});

test('an omitted field keeps its stored value', async () => {
  const {sendRows, getPerson, driver} = await createLinkedFleet();
  await sendRows({externalId: 'D-001', payrollId: '77'});

  expect(await getPerson(driver)).toMatchObject({
    name: driver.name,
    phone: driver.phone,
    payrollId: '77',
  });
});

test('a row never matches a person by name', async () => {
  const {sendRows, driver} = await createLinkedFleet();
  expect(await sendRows({...buildNewDriver(), name: driver.name})).toEqual(['new']);
});

test('a row without externalId is a problem', async () => {
  const {sendRows} = await createLinkedFleet();
  expect(await sendRows({name: 'Ana Ruiz', phone: unusedPhone()})).toEqual([
    'This row has no externalId.',
  ]);
});

test('deactivating a driver ends their session', async () => {
  const {sendRows, driver} = await createLinkedFleet();
  await sendRows({externalId: 'D-001', active: false});

  expect((await driver.attempt(routes.getMe)).status).toBe(401);
});

test('a row never reactivates a driver', async () => {
  const {sendRows} = await createLinkedFleet();
  await sendRows({externalId: 'D-002', active: false});

  expect(await sendRows({externalId: 'D-002', active: true})).toEqual([
    expect.stringMatching(/is inactive/),
  ]);
});

test('a row never changes the phone of a driver who has signed in', async () => {
  const {sendRows} = await createLinkedFleet();
  expect(await sendRows({externalId: 'D-001', phone: unusedPhone()})).toEqual([
    expect.stringMatching(/signs in with another number/),
  ]);
});

test.each(['phone', 'externalId'] as const)(
  'a row with the %s of a deleted account is a problem',
  async field => {
    const {sendRows, markDeleted} = await createLinkedFleet();
    const row = buildNewDriver();
    await markDeleted({[field]: row[field]});

    expect(await sendRows(row)).toEqual([expect.stringMatching(/deleted their account/)]);
  },
);

test('a deleted account that staff added again is matched by phone', async () => {
  const {sendRows, markDeleted, hr} = await createLinkedFleet();
  const {name, phone, externalId} = buildNewDriver();
  await markDeleted({phone});
  await hr.call(routes.addPerson, {body: {name, phone, role: 'Driver'}});

  expect(await sendRows({phone, externalId})).toEqual(['changed']);
});

test('the first row with a phone keeps it', async () => {
  const {sendRows} = await createLinkedFleet();
  const row = buildNewDriver();
  expect(await sendRows(row, {...row, externalId: 'N-2'})).toEqual([
    'new',
    'That number is already in use.',
  ]);
});

test('a second row for a person is a problem only when it differs', async () => {
  const {sendRows} = await createLinkedFleet();
  const row = buildNewDriver();
  expect(await sendRows(row, row, {...row, name: 'Other Name'})).toEqual([
    'new',
    'unchanged',
    'This person is already on an earlier row.',
  ]);
});

test('an inactive driver whose phone moved to another fleet is unchanged', async () => {
  const {sendRows, driver} = await createLinkedFleet();
  const otherFleet = await server.createFleet();
  const row = {externalId: 'D-001', phone: driver.phone, active: false};
  await sendRows(row);
  await otherFleet.hr.call(routes.addPerson, {
    body: {name: driver.name, phone: driver.phone, role: 'Driver'},
  });

  expect(await sendRows(row)).toEqual(['unchanged']);
});

test('a link key neither adds nor changes staff', async () => {
  const {sendRows, dispatcher} = await createLinkedFleet();
  const results = await sendRows(
    {...buildNewDriver(), role: 'HR'},
    {externalId: 'D-001', role: 'Dispatcher'},
    {externalId: 'S-1', phone: dispatcher.phone},
  );

  expect(results).toEqual(Array(3).fill('A link key can add or change only drivers.'));
});
