import {routes, type AssignmentBody} from '@vanside/contract';
import {describe, expect, test} from 'vitest';
import {startTestServer} from '../../../test/harness';
import {sql} from '../../platform/db';

const server = await startTestServer();

const ROUTE = {routeCode: 'CX142', station: 'DWA7 Kent', shiftStart: '09:50', vanId: 'V-218'};

async function createFleetFixture() {
  const fleet = await server.createFleet();
  const date = fleet.today();
  const params = {id: fleet.driver.id, date};
  return {
    ...fleet,
    date,
    params,
    assignRoute: (details: Partial<AssignmentBody> = {}) =>
      fleet.dispatcher.call(routes.assignRoute, {params, body: {...ROUTE, ...details}}),
    getAssignment: async () => (await fleet.driver.call(routes.getMyAssignment)).assignment,
  };
}

async function noticesTo({id}: {id: string}) {
  const notices = await server.db.all<{title: string; body: string}>(sql`
    select title, body from notifications where person_id = ${id} order by created_at`);
  return notices.map(({title, body}) => `${title}: ${body}`);
}

describe('a route set by hand', () => {
  test('reaches its driver and staff live, and no other driver', async () => {
    const {assignRoute, getAssignment, driver, otherDriver, hr} = await createFleetFixture();
    const [own, staff, other] = await Promise.all([
      driver.connect(),
      hr.connect(),
      otherDriver.connect(),
    ]);
    expect(await getAssignment()).toBeNull();

    expect(await assignRoute()).toEqual(await getAssignment());
    expect(
      (await own.drain())
        .concat(await staff.drain())
        .filter(({type, data}) => type === 'changed' && data.topics.includes('assignments')),
    ).toHaveLength(2);
    expect(await other.drain()).toEqual([]);
    expect(await otherDriver.call(routes.getMyAssignment)).toEqual({assignment: null});
  });

  test('says what changed, and an identical save says nothing', async () => {
    const {assignRoute, dispatcher, driver, params} = await createFleetFixture();
    await Promise.all([assignRoute(), assignRoute(), assignRoute()]);
    await assignRoute({shiftStart: '10:10', vanId: undefined});
    await dispatcher.call(routes.removeAssignment, {params});

    expect(await noticesTo(driver)).toEqual([
      'New route for today: CX142 at 9:50 AM, DWA7 Kent, van V-218.',
      'Route CX142 changed for today: Start is now 10:10 AM. Van was removed.',
      'Route removed for today: You no longer have CX142.',
    ]);
  });

  test('goes only to an active driver of the same fleet', async () => {
    const [{dispatcher, hr, otherDriver, date}, other] = [
      await createFleetFixture(),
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
    const {assignRoute, getAssignment, driver} = await createFleetFixture();
    const {id, version} = await assignRoute();
    await driver.call(routes.markAssignmentSeen, {params: {id}, body: {version}});

    expect((await assignRoute()).seenAt).not.toBeNull();
    await assignRoute({wave: '3'});
    expect(await getAssignment()).toMatchObject({version: version + 1, seenAt: null});
  });

  test('is not recorded for an older version or by another driver', async () => {
    const {assignRoute, getAssignment, driver, otherDriver} = await createFleetFixture();
    const {id, version} = await assignRoute();
    await assignRoute({wave: '3'});

    await driver.call(routes.markAssignmentSeen, {params: {id}, body: {version}});
    const stranger = await otherDriver.attempt(routes.markAssignmentSeen, {
      params: {id},
      body: {version: version + 1},
    });
    expect(stranger.status).toBe(404);
    expect(await getAssignment()).toMatchObject({seenAt: null});
  });
});

describe('handing over', () => {
  test('moves the whole route and tells both drivers', async () => {
    const {assignRoute, getAssignment, dispatcher, driver, otherDriver, params} =
      await createFleetFixture();
    await assignRoute({staging: 'B12'});
    const moved = await dispatcher.call(routes.handOverAssignment, {
      params,
      body: {driverId: otherDriver.id},
    });

    expect(moved).toMatchObject({...ROUTE, staging: 'B12', driverId: otherDriver.id, seenAt: null});
    expect(await getAssignment()).toBeNull();
    expect((await noticesTo(driver)).at(-1)).toMatch(/^Route removed/);
    expect(await noticesTo(otherDriver)).toEqual([expect.stringMatching(/^New route/)]);
  });

  test('to someone who cannot take it leaves the route, and tells nobody', async () => {
    const {assignRoute, getAssignment, dispatcher, driver, otherDriver, params} =
      await createFleetFixture();
    await assignRoute();
    await dispatcher.call(routes.assignRoute, {
      params: {...params, id: otherDriver.id},
      body: {...ROUTE, routeCode: 'CX9'},
    });
    const handTo = async ({id}: {id: string}) =>
      (await dispatcher.attempt(routes.handOverAssignment, {params, body: {driverId: id}})).status;

    expect([await handTo(otherDriver), await handTo(dispatcher)]).toEqual([409, 400]);
    expect(await getAssignment()).toMatchObject(ROUTE);
    expect(await noticesTo(driver)).toHaveLength(1);
  });
});
