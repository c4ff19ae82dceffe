import {addDays, routes, type AssignmentBody} from '@vanside/contract';
import {describe, expect, test} from 'vitest';
import {startTestServer} from '../../../test/harness';
import {sql} from '../../platform/db';
import {saveAssignments, type AssignmentRow} from '.';

const server = await startTestServer();

const ROUTE = {routeCode: 'CX142', station: 'DWA7 Kent', shiftStart: '09:50', vanId: 'V-218'};

async function morning() {
  const fleet = await server.createFleet();
  const date = fleet.today();
  const params = {id: fleet.driver.id, date};
  const scope = {fleetId: fleet.id, timezone: fleet.timezone, cameraIntegration: true};
  return {
    ...fleet,
    date,
    params,
    assign: (details: Partial<AssignmentBody> = {}) =>
      fleet.dispatcher.call(routes.assignRoute, {params, body: {...ROUTE, ...details}}),
    saveRows(rows: Partial<AssignmentRow>[]) {
      const whole = rows.map(row => ({driverId: params.id, date, ...row}));
      return server.db.transaction(tx => saveAssignments(tx, scope, whole, server.clock.now()));
    },
    current: async () => (await fleet.driver.call(routes.getMyAssignment)).assignment,
  };
}

async function noticesTo({id}: {id: string}) {
  const notices = await server.db.all<{title: string; body: string}>(sql`
    select title, body from notifications where person_id = ${id} order by created_at`);
  return notices.map(({title, body}) => `${title}: ${body}`);
}

describe('a route set by hand', () => {
  test('reaches its driver and staff live, and no other driver', async () => {
    const {assign, current, driver, otherDriver, hr} = await morning();
    const [own, staff, other] = await Promise.all([
      driver.connect(),
      hr.connect(),
      otherDriver.connect(),
    ]);
    expect(await current()).toBeNull();

    expect(await assign()).toEqual(await current());
    expect(
      (await own.drain())
        .concat(await staff.drain())
        .filter(({type, data}) => type === 'changed' && data.topics.includes('assignments')),
    ).toHaveLength(2);
    expect(await other.drain()).toEqual([]);
    expect(await otherDriver.call(routes.getMyAssignment)).toEqual({assignment: null});
  });

  test('says what changed, and an identical save says nothing', async () => {
    const {assign, dispatcher, driver, params} = await morning();
    await Promise.all([assign(), assign(), assign()]);
    await assign({shiftStart: '10:10', vanId: undefined});
    await dispatcher.call(routes.removeAssignment, {params});

    expect(await noticesTo(driver)).toEqual([
      'New route for today: CX142 at 9:50 AM, DWA7 Kent, van V-218.',
      'Route CX142 changed for today: Start is now 10:10 AM. Van was removed.',
      'Route removed for today: You no longer have CX142.',
    ]);
  });

  test('goes only to an active driver of the same fleet', async () => {
    const [{dispatcher, hr, otherDriver, date}, other] = [
      await morning(),
      await server.createFleet(),
    ];
    await hr.call(routes.updatePerson, {params: {id: otherDriver.id}, body: {active: false}});
    const answers = await Promise.all(
      [hr, other.driver, otherDriver].map(({id}) =>
        dispatcher.attempt(routes.assignRoute, {params: {id, date}, body: ROUTE}),
      ),
    );
    expect(answers.map(({status}) => status)).toEqual([400, 404, 409]);
  });
});

describe('seen', () => {
  test('holds through an identical save, and is cleared by a change', async () => {
    const {assign, current, driver} = await morning();
    const {id, version} = await assign();
    await driver.call(routes.markAssignmentSeen, {params: {id}, body: {version}});

    expect((await assign()).seenAt).not.toBeNull();
    await assign({wave: '3'});
    expect(await current()).toMatchObject({version: version + 1, seenAt: null});
  });

  test('is not recorded for an older version or by another driver', async () => {
    const {assign, current, driver, otherDriver} = await morning();
    const {id, version} = await assign();
    await assign({wave: '3'});

    await driver.call(routes.markAssignmentSeen, {params: {id}, body: {version}});
    const stranger = await otherDriver.attempt(routes.markAssignmentSeen, {
      params: {id},
      body: {version: version + 1},
    });
    expect(stranger.status).toBe(404);
    expect(await current()).toMatchObject({seenAt: null});
  });
});

describe('handing over', () => {
  test('moves the whole route and tells both drivers', async () => {
    const {assign, current, dispatcher, driver, otherDriver, params} = await morning();
    await assign({staging: 'B12'});
    const moved = await dispatcher.call(routes.handOverAssignment, {
      params,
      body: {driverId: otherDriver.id},
    });

    expect(moved).toMatchObject({...ROUTE, staging: 'B12', driverId: otherDriver.id, seenAt: null});
    expect(await current()).toBeNull();
    expect((await noticesTo(driver)).at(-1)).toMatch(/^Route removed/);
    expect(await noticesTo(otherDriver)).toEqual([expect.stringMatching(/^New route/)]);
  });

  test('to someone who cannot take it leaves the route, and tells nobody', async () => {
    const {assign, current, saveRows, dispatcher, driver, otherDriver, params} = await morning();
    await assign();
    await saveRows([{...ROUTE, routeCode: 'CX9', driverId: otherDriver.id}]);
    const handTo = async ({id}: {id: string}) =>
      (await dispatcher.attempt(routes.handOverAssignment, {params, body: {driverId: id}})).status;

    expect([await handTo(otherDriver), await handTo(dispatcher)]).toEqual([409, 400]);
    expect(await current()).toMatchObject(ROUTE);
    expect(await noticesTo(driver)).toHaveLength(1);
  });
});

describe('a batch', () => {
  test('gives a driver one notification for all their days, and none for a past one', async () => {
    const {saveRows, driver, date} = await morning();
    await saveRows([2, 1, 0, -1].map(days => ({...ROUTE, vanId: null, date: addDays(date, days)})));
    expect(await noticesTo(driver)).toEqual([
      'Routes updated for 3 days: For today: CX142 at 9:50 AM, DWA7 Kent.\nFor tomorrow: CX142 at 9:50 AM, DWA7 Kent.',
    ]);
  });

  test('leaves absent fields alone, and saves the rows beside a problem', async () => {
    const {assign, current, saveRows, otherDriver} = await morning();
    await assign();
    const plans = await saveRows([
      {driverId: otherDriver.id, vanId: 'V-1'},
      {staging: 'B12'},
      {staging: 'C3'},
    ]);

    expect(plans.map(({status}) => status)).toEqual(['problem', 'changed', 'problem']);
    expect(await current()).toMatchObject({...ROUTE, staging: 'B12'});
  });

  test('never replaces a stated start with one worked out from a departure', async () => {
    const {current, saveRows} = await morning();
    const departing = (shiftStart: string) =>
      saveRows([{...ROUTE, shiftStart, startFromDeparture: true}]);
    await departing('10:20');
    await departing('10:30');
    await saveRows([{shiftStart: '10:30'}]);
    await departing('11:00');

    expect(await current()).toMatchObject({shiftStart: '10:30', version: 2});
  });
});
