import {addDays, routes} from '@vanside/contract';
import {expect, test} from 'vitest';
import {assignRoute} from '../../../test/assignments';
import {startTestServer} from '../../../test/harness';
import {reportCrackedMirror} from '../../../test/inspections';
import {createCallOut} from '../../../test/requests';
import {findAssignmentWarnings} from './warnings';

const server = await startTestServer();

async function morning() {
  const fleet = await server.createFleet();
  const today = fleet.today();
  const {call} = fleet.dispatcher;
  return {
    ...fleet,
    date: today,
    assign: ({id}: {id: string}, details: object, date = today) =>
      assignRoute(fleet.dispatcher, {id}, date, {routeCode: 'CX1', ...details}),
    async warningsFor(
      {id}: {id: string},
      query: {routeCode?: string; vanId?: string},
      date = today,
    ) {
      const {warnings} = await call(routes.getAssignmentWarnings, {params: {id, date}, query});
      return warnings.map(({message}) => message);
    },
  };
}

test('a driver who is out is warned of for that day only', async () => {
  const {warningsFor, driver, date} = await morning();
  await createCallOut(driver, date);
  expect(await warningsFor(driver, {})).toEqual(['This driver has called out for that day.']);
  expect(await warningsFor(driver, {}, addDays(date, 1))).toEqual([]);
});

test("a van's open defect is warned of, in any case, until it is resolved", async () => {
  const [{warningsFor, driver, otherDriver, dispatcher}, other] = [
    await morning(),
    await morning(),
  ];
  const {defects} = await reportCrackedMirror(otherDriver, 'V-240');

  expect(await warningsFor(driver, {vanId: 'v-240'})).toEqual(['Van v-240 has 1 open defect.']);
  expect(await other.warningsFor(other.driver, {vanId: 'V-240'})).toEqual([]);
  for (const {id} of defects)
    await dispatcher.call(routes.resolveDefect, {params: {id}, body: {resolution: 'Repaired'}});
  expect(await warningsFor(driver, {vanId: 'V-240'})).toEqual([]);
});

test("a van on another route is warned of, but not on a shared route or the driver's own", async () => {
  const {assign, warningsFor, driver, otherDriver} = await morning();
  await assign(otherDriver, {vanId: 'V-1'});

  expect(await warningsFor(driver, {routeCode: 'CX2', vanId: 'V-1'})).toEqual([
    'Van V-1 is also on CX1 that day.',
  ]);
  expect(await warningsFor(driver, {routeCode: 'CX1', vanId: 'V-1'})).toEqual([]);
  expect(await warningsFor(otherDriver, {routeCode: 'CX2', vanId: 'V-1'})).toEqual([]);
});

test('a batch is judged as it would stand once saved', async () => {
  const {id: fleetId, timezone, assign, driver, otherDriver, date} = await morning();
  await assign(driver, {vanId: 'V-1'});
  await assign(otherDriver, {routeCode: 'CX2', vanId: 'V-2'});
  async function kindsWith(firstVan: string, secondVan: string) {
    const warnings = await findAssignmentWarnings(
      server.db,
      {fleetId, timezone, cameraIntegration: true},
      [
        {driverId: driver.id, date, routeCode: 'CX1', vanId: firstVan},
        {driverId: otherDriver.id, date, routeCode: 'CX2', vanId: secondVan},
      ],
    );
    return warnings.map(some => some.map(({kind}) => kind));
  }

  expect(await kindsWith('V-2', 'V-1')).toEqual([[], []]);
  expect(await kindsWith('V-3', 'V-3')).toEqual([['van-shared'], ['van-shared']]);
});

test("suggestions put the driver's own first, and leave out vans that are taken or faulty", async () => {
  const {assign, dispatcher, driver, otherDriver, date} = await morning();
  await assign(driver, {station: 'DWA9', shiftStart: '11:00', vanId: 'V-9'}, addDays(date, -1));
  await assign(otherDriver, {vanId: 'V-FREE'}, addDays(date, -1));
  await assign(otherDriver, {vanId: 'V-FAULTY'}, addDays(date, -2));
  await assign(otherDriver, {vanId: 'V-TAKEN'});
  await assign(otherDriver, {station: 'Closed', vanId: 'V-SOLD'}, addDays(date, -60));
  await reportCrackedMirror(otherDriver, 'V-FAULTY');

  expect(
    await dispatcher.call(routes.getAssignmentSuggestions, {params: {id: driver.id, date}}),
  ).toEqual({
    stations: ['DWA9', 'DWA7'],
    shiftStarts: ['11:00', '09:50'],
    vanIds: ['V-9', 'V-FREE'],
  });
});
