import {DAY_MS, routes} from '@vanside/contract';
import {describe, expect, test} from 'vitest';
import {startTestServer} from '../../../test/harness';
import {createSafetyFleet, getEvent} from '../../../test/safety-fleet';
import {buildEventRow} from '../../../test/safety';
import {sql} from '../../platform/db';

const server = await startTestServer();

const listNotifications = ({id}) =>
  server.db.all(sql`select kind, title, subject_id from notifications where person_id = ${id}`);

test('a repeated row creates no second event', async () => {
  const fleet = await createSafetyFleet(server);
  const row = buildEventRow();

  const results = await Promise.all([fleet.sendRows(row), fleet.sendRows(row)]);

  expect(results.map(([{status}]) => status).sort()).toEqual(['new', 'unchanged']);
  expect(await fleet.listEvents()).toHaveLength(1);
});

test('two fleets can use the same externalId', async () => {
  const [fleet, otherFleet] = [await createSafetyFleet(server), await createSafetyFleet(server)];
  await fleet.createEvent({externalId: 'E-1', severity: 'Low'});

  await otherFleet.createEvent({externalId: 'E-1', severity: 'High'});

  expect(await fleet.listEvents()).toMatchObject([{severity: 'Low'}]);
});

test("an update keeps the driver's review and the fields that it omits", async () => {
  const fleet = await createSafetyFleet(server);
  const {id, externalId} = await fleet.createEvent({description: 'Wet road'});
  await fleet.driver.call(routes.reviewSafetyEvent, {params: {id}});

  const rows = await fleet.sendRows({driverExternalId: 'D-001', externalId, severity: 'High'});

  expect(rows).toMatchObject([{status: 'changed', detail: 'Changes the severity'}]);
  expect(await fleet.listEvents()).toMatchObject([
    {severity: 'High', description: 'Wet road', state: 'Reviewed'},
  ]);
});

test.each([
  [{driverExternalId: 'D-404'}, /No driver has the ID/],
  [{externalId: undefined}, /no event ID/],
  [{type: ''}, /no event type/],
  [{type: 'DRIVER-STAR'}, /praise/],
  [{occurredAt: '2026-12-13 10:10'}, /with its zone/],
  [{occurredAt: new Date(Date.now() + 2 * DAY_MS).toISOString()}, /future/],
  [{severity: 'Huge'}, /Low, Medium, High/],
  [{clipUrl: 'clip.mp4'}, /https address/],
])(
  'a row with %o is a problem, and the rest of the batch is applied',
  async (overrides, problem) => {
    const fleet = await createSafetyFleet(server);

    const rows = await fleet.sendRows(buildEventRow(overrides), buildEventRow());

    expect(rows).toMatchObject([
      {status: 'problem', problem: expect.stringMatching(problem)},
      {status: 'new'},
    ]);
    expect(await fleet.listEvents()).toHaveLength(1);
  },
);

test('a batch notifies each driver once, even when it is sent twice', async () => {
  const fleet = await createSafetyFleet(server);
  const rows = [buildEventRow(), buildEventRow(), buildEventRow({driverExternalId: 'D-002'})];

  await fleet.sendRows(...rows);
  await fleet.sendRows(...rows);

  const [{id}] = (await fleet.otherDriver.call(routes.listSafetyEvents)).items;
  expect(await listNotifications(fleet.driver)).toEqual([
    {kind: 'safety', title: '2 new safety events', subjectId: null},
  ]);
  expect(await listNotifications(fleet.otherDriver)).toEqual([
    {kind: 'safety', title: 'New safety event', subjectId: id},
  ]);
});

describe('an event that is reassigned to another driver', () => {
  async function reassignDisputedEvent() {
    const fleet = await createSafetyFleet(server);
    const event = await fleet.createEvent();
    await fleet.uploadClip(event);
    await fleet.driver.call(routes.disputeSafetyEvent, {params: event, body: {reason: 'Not me'}});
    await fleet.sendRows({externalId: event.externalId, driverExternalId: 'D-002'});
    return {...fleet, event: await getEvent(fleet.otherDriver, event)};
  }

  test("loses the previous driver's dispute", async () => {
    const {event} = await reassignDisputedEvent();

    expect(event).toMatchObject({state: 'New', disputeReason: null});
  });

  test('takes its clip with it', async () => {
    const {event, driver, otherDriver} = await reassignDisputedEvent();
    const params = {key: new URL(event.videoUrl).pathname.split('/').at(-1)};

    expect((await driver.attempt(routes.getMedia, {params})).status).toBe(404);
    expect((await otherDriver.attempt(routes.getMedia, {params})).status).toBe(200);
  });
});
