import {randomUUID} from 'node:crypto';
import {DAY_MS, MINUTE_MS, routes} from '@vanside/contract';
import {afterEach, expect, test} from 'vitest';
import {assignRoute} from '../../../test/assignments';
import {startTestServer} from '../../../test/harness';
import {inspectionReport} from '../../../test/inspections';
import {sql} from '../../platform/db';

const server = await startTestServer();
const submit = (driver, body) => driver.attempt(routes.submitInspection, {body});
const listed = async (person, query = {}) =>
  (await person.call(routes.listInspections, {query})).items;
const ago = ms => new Date(server.clock.now().getTime() - ms).toISOString();

afterEach(server.clock.reset);

test('twenty simultaneous submits make one inspection: its repeats get 200, and others 409', async () => {
  const {driver, dispatcher} = await server.createFleet();
  const faults = {mirrors: {note: 'Cracked', photoKeys: [await driver.uploadPhoto()]}};
  const rivals = [inspectionReport({}, faults), inspectionReport({}, faults)];

  const answers = await Promise.all(
    Array.from({length: 20}, (_, index) => submit(driver, rivals[index % 2])),
  );

  const [inspection, ...others] = await listed(driver);
  const bodiesOf = wanted => answers.filter(({status}) => status === wanted).map(({body}) => body);
  expect(others).toEqual([]);
  expect(bodiesOf(201)).toEqual([inspection]);
  expect(bodiesOf(200)).toEqual(Array(9).fill(inspection));
  expect(bodiesOf(409).map(body => body.inspection)).toEqual(Array(10).fill(inspection));
  expect(
    await server.db.all(sql`select body from notifications where person_id = ${dispatcher.id}`),
  ).toEqual([{body: 'Mirrors, reported by Maya Chen'}]);
});

test("inspected at 23:55 and synced at 00:10 on the fleet's clocks, it counts for the earlier day", async () => {
  server.clock.set('2027-03-02T00:10:00+13:00');
  const {driver} = await server.createFleet({timezone: 'Pacific/Auckland'});

  const late = await submit(driver, inspectionReport({performedAt: '2027-03-01T05:55:00-05:00'}));

  expect(late.body.date).toBe('2027-03-01');
  expect(await driver.call(routes.getToday)).toMatchObject({date: '2027-03-02', inspection: null});
  expect((await submit(driver, inspectionReport())).status).toBe(201);
});

test('a time in the future counts as now, and one over 14 days old is refused with that reason', async () => {
  const {driver, today} = await server.createFleet();

  const ahead = await submit(driver, inspectionReport({performedAt: ago(-3 * DAY_MS)}));
  expect(ahead.body).toMatchObject({
    date: today(),
    performedAt: ahead.body.createdAt,
    arrivedLate: false,
  });

  const stale = await submit(driver, inspectionReport({performedAt: ago(14 * DAY_MS + MINUTE_MS)}));
  expect([stale.status, stale.body.error.message]).toEqual([
    400,
    "An inspection over 14 days old can't be filed.",
  ]);
});

test('a report that was filed in time is still acknowledged once it is too old to file', async () => {
  const {driver} = await server.createFleet();
  const report = inspectionReport({performedAt: ago(14 * DAY_MS - MINUTE_MS)});
  expect(await submit(driver, report)).toMatchObject({status: 201, body: {arrivedLate: true}});

  server.clock.advance(5 * MINUTE_MS);
  expect((await submit(driver, report)).status).toBe(200);
});

const refused = await server.createFleet();
const key = await refused.driver.uploadPhoto();
const {items: allPass} = inspectionReport();

test.each([
  ['a Fail with no note', {}, {tires: {photoKeys: [key]}}, 'Add a note on what is wrong.'],
  ['a blank note', {}, {tires: {note: ' ', photoKeys: [key]}}, 'Add a note on what is wrong.'],
  ['a Fail with no photo', {}, {tires: {note: 'Flat'}}, 'Add a photo of the problem.'],
  [
    'an empty photo list',
    {},
    {tires: {note: 'Flat', photoKeys: []}},
    'Add a photo of the problem.',
  ],
  ['five photos', {}, {tires: {note: 'Flat', photoKeys: Array(5).fill(key)}}, 'at most 4 photos'],
  [
    'a photo never uploaded',
    {},
    {tires: {note: 'Flat', photoKeys: [randomUUID()]}},
    'Add it again',
  ],
  ['a missing item', {items: allPass.slice(1)}, {}, 'Tires must be checked.'],
  ['a repeated item', {items: [...allPass, allPass[1]]}, {}, 'Lights can be checked only once.'],
  ['an entry that is nothing', {items: [null, ...allPass]}, {}, 'an item and a result'],
  ['no odometer', {odometer: undefined}, {}, 'Enter the odometer reading.'],
  ['half a location', {location: {latitude: 47}}, {}, 'The longitude is missing.'],
])('the server refuses %s, and keeps nothing of it', async (_name, details, faults, words) => {
  const {status, body} = await submit(refused.driver, inspectionReport(details, faults));
  expect([status, body.error.message]).toEqual([400, expect.stringContaining(words)]);
  expect(await listed(refused.driver)).toEqual([]);
});

test("with no van named, it takes the van of that day's route", async () => {
  const {driver, dispatcher, today} = await server.createFleet();
  await assignRoute(dispatcher, driver, today(), {vanId: 'V-218'});
  const location = {latitude: 47.38, longitude: -122.23};

  const {body} = await submit(driver, inspectionReport({location}));

  expect(body).toMatchObject({vanId: 'V-218', location: {...location, accuracy: null}});
});

test('a driver reaches only their own inspections, and staff only those of their fleet', async () => {
  const {driver, otherDriver, dispatcher, hr} = await server.createFleet();
  const {id} = (await submit(driver, inspectionReport())).body;

  for (const person of [driver, dispatcher, hr]) {
    expect(await listed(person)).toMatchObject([{id}]);
    expect((await person.attempt(routes.getInspection, {params: {id}})).status).toBe(200);
  }
  for (const person of [otherDriver, refused.dispatcher]) {
    expect(await listed(person, {driverId: driver.id})).toEqual([]);
    expect((await person.attempt(routes.getInspection, {params: {id}})).status).toBe(404);
  }
});
