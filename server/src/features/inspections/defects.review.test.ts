import {DAY_MS, routes} from '@vanside/contract';
import {expect, test} from 'vitest';
import {startTestServer} from '../../../test/harness';
import {inspectionReport} from '../../../test/inspections';

const server = await startTestServer();
server.clock.set('2027-01-20T18:00:00Z');

async function inspect(driver, {daysAgo = 0, fails = [], vanId = 'V-1', odometer = 100}) {
  const photoKeys = fails.length > 0 ? [await driver.uploadPhoto()] : [];
  const performedAt = new Date(server.clock.now().getTime() - daysAgo * DAY_MS).toISOString();
  const faults = Object.fromEntries(fails.map(item => [item, {note: `Bad ${item}`, photoKeys}]));
  return driver.call(routes.submitInspection, {
    body: inspectionReport({performedAt, vanId, odometer}, faults),
  });
}

const resolve = (staff, {id}, body = {}) =>
  staff.attempt(routes.resolveDefect, {params: {id}, body: {resolution: 'Repaired', ...body}});

async function failedIds(staff, query = {}) {
  const page = await staff.call(routes.listFailedInspections, {query: {limit: 1, ...query}});
  const rest = page.nextCursor ? await failedIds(staff, {...query, cursor: page.nextCursor}) : [];
  return [...page.items.map(({id}) => id), ...rest];
}

test('Reviews lists failed inspections, open ones first, by day, driver and van', async () => {
  const {driver, otherDriver, dispatcher} = await server.createFleet();
  const old = await inspect(driver, {daysAgo: 3, fails: ['tires']});
  const other = await inspect(otherDriver, {daysAgo: 2, fails: ['lights'], vanId: 'V-2'});
  const repaired = await inspect(driver, {daysAgo: 1, fails: ['mirrors']});
  await inspect(driver, {});
  await resolve(dispatcher, repaired.defects[0]);

  expect(await failedIds(dispatcher)).toEqual([other.id, old.id, repaired.id]);
  expect(await failedIds(dispatcher, {date: old.date})).toEqual([old.id]);
  expect(await failedIds(dispatcher, {driverId: otherDriver.id})).toEqual([other.id]);
  expect(await failedIds(dispatcher, {vanId: 'v-1'})).toEqual([old.id, repaired.id]);
  expect(await dispatcher.call(routes.countFailedInspections)).toEqual({open: 2});
});

test('a defect is resolved once, with who, when and a note', async () => {
  const {driver, dispatcher, hr} = await server.createFleet();
  const [defect] = (await inspect(driver, {fails: ['tires']})).defects;
  const outcome = {resolution: 'NoRepairNeeded', note: 'Tread is within the limit'};

  expect((await resolve(driver, defect)).status).toBe(403);
  expect((await resolve((await server.createFleet()).hr, defect)).status).toBe(404);
  expect((await resolve(dispatcher, defect, {...outcome, note: ''})).status).toBe(400);

  const {body: resolved} = await resolve(dispatcher, defect, outcome);
  expect(resolved.hasOpenDefects).toBe(false);
  expect(resolved.defects).toMatchObject([
    {resolutionNote: outcome.note, resolverName: 'Luis Ortega', resolvedAt: expect.any(String)},
  ]);
  expect((await resolve(dispatcher, defect, outcome)).body).toEqual(resolved);
  expect((await resolve(hr, defect)).status).toBe(409);
});

test('an inspection closes with its last defect, also when two people resolve at once', async () => {
  const {driver, dispatcher, hr} = await server.createFleet();
  const {defects} = await inspect(driver, {fails: ['tires', 'lights', 'fluids']});

  expect((await resolve(dispatcher, defects[0])).body.hasOpenDefects).toBe(true);
  await Promise.all([resolve(dispatcher, defects[1]), resolve(hr, defects[2])]);
  expect(await hr.call(routes.countFailedInspections)).toEqual({open: 0});
});

test("one repair can close the same van's repeated reports of an item, and no others", async () => {
  const {driver, otherDriver, dispatcher} = await server.createFleet();
  await inspect(driver, {daysAgo: 2, fails: ['mirrors'], vanId: 'v-1'});
  const otherItem = await inspect(driver, {daysAgo: 1, fails: ['mirrors', 'tires']});
  const otherVan = await inspect(driver, {fails: ['mirrors'], vanId: 'V-2'});
  const [latest] = (await inspect(otherDriver, {fails: ['mirrors']})).defects;
  expect(latest.repeats).toBe(2);

  await resolve(dispatcher, latest, {withRepeats: true});

  const {items} = await dispatcher.call(routes.listFailedInspections);
  expect(items.filter(item => item.hasOpenDefects).map(({id}) => id)).toEqual([
    otherVan.id,
    otherItem.id,
  ]);
});

test("the next driver sees the van's last reading, its open defects and repairs since", async () => {
  const {driver, otherDriver, dispatcher} = await server.createFleet();
  const vans = async (person = otherDriver) => (await person.call(routes.listVans)).items;
  const failed = await inspect(driver, {daysAgo: 2, fails: ['lights', 'tires'], odometer: 900});
  await inspect(driver, {daysAgo: 1, vanId: 'v-1', odometer: 950});
  await inspect(driver, {daysAgo: 5, odometer: 700});
  await inspect(driver, {vanId: 'V-2'});
  await resolve(dispatcher, failed.defects[0], {note: 'New bulb'});

  expect(await vans()).toMatchObject([
    {
      odometer: 950,
      defects: [
        {item: 'lights', resolution: 'Repaired', resolutionNote: 'New bulb'},
        {item: 'tires', resolution: null, note: 'Bad tires'},
      ],
    },
    {vanId: 'V-2', defects: []},
  ]);
  expect(JSON.stringify(await vans())).not.toMatch(new RegExp(`${driver.id}|Maya`));

  await inspect(otherDriver, {});
  expect((await vans())[0].defects).toMatchObject([{item: 'tires'}]);
  expect(await vans((await server.createFleet()).driver)).toEqual([]);
});

test('staff hear of every report at once, and other drivers only of a defect', async () => {
  const {driver, otherDriver, dispatcher} = await server.createFleet();
  const [desk, colleague] = await Promise.all([dispatcher.connect(), otherDriver.connect()]);

  await inspect(driver, {daysAgo: 1});
  expect(await desk.next('changed')).toEqual({topics: ['inspections']});
  expect(await colleague.drain()).toEqual([]);

  await inspect(driver, {fails: ['tires']});
  expect(await colleague.next('changed')).toEqual({topics: ['inspections']});
});

test("resolving an inspection's last defect marks the dispatcher's notification as read", async () => {
  const {driver, dispatcher, hr} = await server.createFleet();
  const {defects} = await inspect(driver, {fails: ['tires', 'lights']});
  const getUnreadCount = async () => (await dispatcher.call(routes.getUnreadNotifications)).count;

  await resolve(hr, defects[0]);
  expect(await getUnreadCount()).toBe(1);
  await resolve(hr, defects[1]);
  expect(await getUnreadCount()).toBe(0);
});
