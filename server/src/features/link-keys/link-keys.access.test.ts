import {LINK_SCOPES, routes, type Route} from '@vanside/contract';
import {describe, expect, test} from 'vitest';
import {startTestServer} from '../../../test/harness';
import {createLinkClient} from '../../../test/link-keys';

const server = await startTestServer();
const fleet = await server.createFleet();

const linkRoutes = Object.values<Route>(routes).flatMap(route =>
  typeof route.access === 'object' && 'scope' in route.access
    ? {route, scope: route.access.scope}
    : [],
);

const INPUT = {params: {externalId: 'E-1'}};

describe.each(linkRoutes)('$route.method $route.path', ({route, scope}) => {
  test('responds 403 to a key with every other scope', async () => {
    const otherScopes = LINK_SCOPES.filter(other => other !== scope);
    const link = await createLinkClient(server, fleet.hr, otherScopes);
    expect((await link.attempt(route, INPUT)).status).toBe(403);
  });

  test('responds 401 to a revoked key', async () => {
    const link = await createLinkClient(server, fleet.hr, [scope]);
    await fleet.hr.call(routes.revokeLinkKey, {params: {id: link.id}});
    expect((await link.attempt(route, INPUT)).status).toBe(401);
  });

  test("responds 401 to a person's access token", async () => {
    expect((await fleet.hr.attempt(route, INPUT)).status).toBe(401);
  });
});

test('a key cannot create another key', async () => {
  const link = await createLinkClient(server, fleet.hr, [...LINK_SCOPES]);
  const body = {name: 'Second', scopes: ['roster']};
  expect((await link.attempt(routes.createLinkKey, {body})).status).toBe(401);
});

describe("another fleet's key", async () => {
  const driver = await fleet.add({name: 'Ana Ruiz', role: 'Driver', externalId: 'D-900'});
  const otherFleet = await server.createFleet();
  const link = await createLinkClient(server, otherFleet.hr, [...LINK_SCOPES]);
  const date = fleet.today();

  test("cannot assign a route to this fleet's driver", async () => {
    const items = [
      {driverExternalId: 'D-900', date, routeCode: 'CX16', station: 'DWA7', shiftStart: '09:50'},
    ];
    const {rows} = await link.call(routes.linkAssignments, {body: {items}});

    expect(rows).toMatchObject([{status: 'problem'}]);
    expect(await driver.call(routes.getMyAssignment)).toEqual({assignment: null});
  });

  test("cannot change this fleet's driver", async () => {
    const items = [{externalId: 'D-900', name: 'Renamed', phone: driver.phone}];
    const {rows} = await link.call(routes.linkPeople, {body: {items}});

    expect(rows).toMatchObject([{status: 'problem'}]);
    expect(await driver.call(routes.getMe)).toMatchObject({name: 'Ana Ruiz', fleetId: fleet.id});
  });

  test("reads only its own fleet's payroll", async () => {
    const {items} = await link.call(routes.getLinkPayroll, {query: {from: date, to: date}});
    expect(items.map(({driverId}) => driverId)).toEqual([
      otherFleet.driver.id,
      otherFleet.otherDriver.id,
    ]);
  });
});
