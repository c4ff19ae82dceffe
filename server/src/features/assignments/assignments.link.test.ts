import {addDays, routes, type ImportRow} from '@vanside/contract';
import {expect, test} from 'vitest';
import {startTestServer} from '../../../test/harness';
import {createLinkClient} from '../../../test/link-keys';
import {sql} from '../../platform/db';

const server = await startTestServer();

const ROUTE = {routeCode: 'CX142', station: 'DWA7 Kent', shiftStart: '09:50'};

async function createLinkedFleet() {
  const {dispatcher, driver, today} = await server.createFleet();
  const link = await createLinkClient(server, dispatcher, ['routing']);
  const date = today();

  /** Returns each row's problem message, or its status when it has none. */
  async function sendRows(...rows: object[]) {
    const items = rows.map(row => ({driverExternalId: 'D-001', date, ...row}));
    const {body} = await link.attempt(routes.linkAssignments, {body: {items}});
    return body.rows.map(({problem, status}: ImportRow) => problem ?? status);
  }

  return {
    date,
    driver,
    sendRows,
    getAssignment: async () => (await driver.call(routes.getMyAssignment)).assignment,
    listNotifications: () =>
      server.db.all(sql`select title, body from notifications where person_id = ${driver.id}`),
  };
}

test("a batch is announced on the driver's socket", async () => {
  const {sendRows, driver} = await createLinkedFleet();
  const socket = await driver.connect();
  await sendRows(ROUTE);

  expect(await socket.drain()).toContainEqual({
    type: 'changed',
    data: {topics: expect.arrayContaining(['assignments'])},
  });
});

test('concurrent identical batches notify the driver once', async () => {
  const {sendRows, listNotifications} = await createLinkedFleet();
  await Promise.all([sendRows(ROUTE), sendRows(ROUTE), sendRows(ROUTE)]);

  expect(await listNotifications()).toHaveLength(1);
});

test('one notification covers all of the days from today on', async () => {
  const {sendRows, listNotifications, date} = await createLinkedFleet();
  await sendRows(...[2, 1, 0, -1].map(days => ({...ROUTE, date: addDays(date, days)})));

  expect(await listNotifications()).toEqual([
    {
      title: 'Routes updated for 3 days',
      body: 'For today: CX142 at 9:50 AM, DWA7 Kent.\nFor tomorrow: CX142 at 9:50 AM, DWA7 Kent.',
    },
  ]);
});

test('an omitted field keeps its stored value', async () => {
  const {sendRows, getAssignment} = await createLinkedFleet();
  await sendRows({...ROUTE, vanId: 'V-218', wave: '2'});
  await sendRows({wave: null});

  expect(await getAssignment()).toMatchObject({...ROUTE, vanId: 'V-218'});
});

test('null clears a stored value', async () => {
  const {sendRows, getAssignment} = await createLinkedFleet();
  await sendRows({...ROUTE, wave: '2'});
  await sendRows({wave: null});

  expect(await getAssignment()).toMatchObject({wave: null});
});

test('each invalid row gets its own problem, and the valid row is saved', async () => {
  const {sendRows} = await createLinkedFleet();
  const results = await sendRows(
    {...ROUTE, driverExternalId: 'D-404'},
    {...ROUTE, date: undefined},
    {...ROUTE, shiftStart: '9:50'},
    {...ROUTE, station: undefined},
    ROUTE,
    {...ROUTE, routeCode: 'CX9'},
  );

  expect(results).toEqual([
    expect.stringMatching(/D-404/),
    'This row has no date.',
    expect.stringMatching(/HH:MM/),
    'A new route needs a station.',
    'new',
    'An earlier row already gives this driver a route that day.',
  ]);
});

test("a batch does not reach another fleet's driver with the same externalId", async () => {
  const [fleet, otherFleet] = [await createLinkedFleet(), await createLinkedFleet()];
  await fleet.sendRows(ROUTE);

  expect(await otherFleet.getAssignment()).toBeNull();
});
