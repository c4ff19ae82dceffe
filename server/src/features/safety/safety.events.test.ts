import {randomUUID} from 'node:crypto';
import {HOUR_MS, routes} from '@vanside/contract';
import {describe, expect, test} from 'vitest';
import {startTestServer} from '../../../test/harness';
import {createSafetyFleet, getEvent} from '../../../test/safety-fleet';

const server = await startTestServer();

describe('a fleet with four events', async () => {
  const {driver, otherDriver, dispatcher, createEvent} = await createSafetyFleet(server);
  // Saturday night in the fleet's time zone, but Sunday in UTC.
  const disputed = await createEvent({externalId: 'A', occurredAt: '2025-03-02T07:00:00Z'});
  await createEvent({externalId: 'B', occurredAt: '2025-03-03T20:00:00Z', severity: 'High'});
  await createEvent({
    externalId: 'C',
    occurredAt: '2025-03-04T20:00:00Z',
    driverExternalId: 'D-002',
  });
  const dismissed = await createEvent({externalId: 'D', occurredAt: '2025-03-12T20:00:00Z'});
  await driver.call(routes.disputeSafetyEvent, {params: disputed, body: {reason: 'Not me'}});
  await dispatcher.call(routes.decideSafetyEvent, {
    params: dismissed,
    body: {outcome: 'Dismissed', comment: 'Camera fault'},
  });

  test.each([
    ['no filter', {}, 'DCBA'],
    ['driverId', {driverId: otherDriver.id}, 'C'],
    ['severity', {severity: 'High'}, 'B'],
    ['state', {state: 'New'}, 'CB'],
    ["weekStart, in the fleet's time zone", {weekStart: '2025-03-02'}, 'CB'],
    ['disputesFirst', {disputesFirst: true}, 'ADCB'],
  ])('lists them page by page with %s', async (_name, filter, expectedIds) => {
    let externalIds = '';
    let cursor;
    do {
      const page = await dispatcher.call(routes.listSafetyEvents, {
        query: {...filter, limit: 1, cursor},
      });
      externalIds += page.items[0].externalId;
      cursor = page.nextCursor;
    } while (cursor);

    expect(externalIds).toBe(expectedIds);
  });

  test("leaves dismissed and other drivers' events out of the summary", async () => {
    expect(await driver.call(routes.getSafetySummary)).toEqual({
      unreviewedCount: 1,
      lastEventDate: '2025-03-03',
    });
  });
});

test("an event has that day's route and van", async () => {
  const fleet = await createSafetyFleet(server);
  const event = await fleet.createEvent({occurredAt: server.clock.now().toISOString()});

  await fleet.dispatcher.call(routes.assignRoute, {
    params: {id: fleet.driver.id, date: event.date},
    body: {routeCode: 'CX131', station: 'DWA7', shiftStart: '09:50', vanId: 'V-218'},
  });

  expect(await getEvent(fleet.driver, event)).toMatchObject({routeCode: 'CX131', vanId: 'V-218'});
});

describe('a manual event', () => {
  const buildBody = (driver, overrides = {}) => ({
    clientId: randomUUID(),
    driverId: driver.id,
    type: 'Backing',
    occurredAt: '2025-03-04T12:00:00-08:00',
    severity: 'Low',
    ...overrides,
  });

  test('is created once for a repeated clientId', async () => {
    const {dispatcher, driver} = await server.createFleet();
    const body = buildBody(driver);

    const created = await dispatcher.attempt(routes.createSafetyEvent, {body});
    const replayed = await dispatcher.attempt(routes.createSafetyEvent, {body});

    expect(created).toMatchObject({status: 201, body: {type: 'Backing', date: '2025-03-04'}});
    expect(replayed).toMatchObject({status: 200, body: created.body});
  });

  test('cannot be in the future', async () => {
    const {dispatcher, driver} = await server.createFleet();
    const body = buildBody(driver, {occurredAt: new Date(Date.now() + HOUR_MS).toISOString()});

    const response = await dispatcher.attempt(routes.createSafetyEvent, {body});

    expect(response.body.error.fields).toHaveProperty('occurredAt');
  });

  test("cannot name another fleet's driver", async () => {
    const {dispatcher} = await server.createFleet();
    const body = buildBody((await server.createFleet()).driver);

    expect((await dispatcher.attempt(routes.createSafetyEvent, {body})).status).toBe(404);
  });
});
