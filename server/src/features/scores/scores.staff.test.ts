import {routes, type TypedScore} from '@vanside/contract';
import {describe, expect, test} from 'vitest';
import type {Client} from '../../../test/client';
import {startTestServer} from '../../../test/harness';
import {buildScoreFile, importFile} from '../../../test/imports';

const server = await startTestServer();

const weekStart = '2026-11-08';
const DELIVERY_METRICS = {completionPct: 98, onTimePct: 96, packagesPerStop: 2.1};

const saveScore = (staff: Client, {id}: {id: string}, body: TypedScore) =>
  staff.call(routes.saveScore, {params: {id, weekStart}, body});

async function createFleetWithScore() {
  const fleet = await server.createFleet();
  await importFile(fleet.dispatcher, 'scores', buildScoreFile(`D-001,${weekStart},99,96.5,1.5,2`));
  return fleet;
}

test('the week table defaults to the latest week', async () => {
  const {dispatcher} = await createFleetWithScore();
  await importFile(dispatcher, 'scores', buildScoreFile('D-001,2026-11-01,98,96,2.1,0'));
  expect(await dispatcher.call(routes.getScoreWeek)).toMatchObject({weekStart});
});

test('the week table is sorted by score, with unscored drivers last', async () => {
  const {dispatcher, add} = await createFleetWithScore();
  await add({name: 'Ana Ruiz', role: 'Driver'});
  await importFile(
    dispatcher,
    'scores',
    buildScoreFile('D-001,2026-11-01,98,96,2.1,0', 'D-002,2026-11-08,98,96,2.1,0'),
  );
  expect(await dispatcher.call(routes.getScoreWeek)).toMatchObject({
    drivers: [
      {name: 'Theo Brandt', score: {overall: 99}, overallWeekBefore: null},
      {name: 'Maya Chen', score: {overall: 88}, overallWeekBefore: 99},
      {name: 'Ana Ruiz', score: null},
    ],
  });
});

describe('a manually entered score', () => {
  test('merges with the stored metrics', async () => {
    const {hr, driver} = await server.createFleet();
    await saveScore(hr, driver, {completionPct: 98});
    expect(await saveScore(hr, driver, {onTimePct: 96, packagesPerStop: 2.1})).toMatchObject(
      DELIVERY_METRICS,
    );
  });

  test('is visible only to staff while incomplete', async () => {
    const {hr, driver} = await server.createFleet();
    await saveScore(hr, driver, DELIVERY_METRICS);
    expect((await driver.call(routes.listScores)).items).toEqual([]);
    expect((await hr.call(routes.listDriverScores, {params: {id: driver.id}})).items).toHaveLength(
      1,
    );
  });

  test('without safetyEvents is published by confirmNoEvents', async () => {
    const {hr, driver} = await server.createFleet();
    await saveScore(hr, driver, DELIVERY_METRICS);
    expect((await hr.call(routes.getScoreWeek)).awaitsNoEvents).toBe(true);
    await hr.call(routes.confirmNoEvents, {body: {weekStart}});
    expect((await driver.call(routes.listScores)).items).toMatchObject([{overall: 99}]);
  });
});

describe('a correction', () => {
  test('records the previous overall score', async () => {
    const {dispatcher, driver} = await createFleetWithScore();
    expect(await saveScore(dispatcher, driver, DELIVERY_METRICS)).toMatchObject({
      overall: 93,
      revisedFrom: 88,
    });
  });

  test("keeps safetySource 'imported' when safetyEvents is unchanged", async () => {
    const {dispatcher, driver} = await createFleetWithScore();
    expect(
      await saveScore(dispatcher, driver, {...DELIVERY_METRICS, safetyEvents: 2}),
    ).toMatchObject({safetySource: 'imported'});
  });

  test('cannot make a published score incomplete', async () => {
    const {dispatcher, driver} = await createFleetWithScore();
    await expect(saveScore(dispatcher, driver, {safetyEvents: null})).rejects.toThrow(
      'no safety events to count',
    );
  });
});

test("removeScore deletes the driver's week", async () => {
  const {dispatcher, driver} = await createFleetWithScore();
  await dispatcher.call(routes.removeScore, {params: {id: driver.id, weekStart}});
  expect((await driver.call(routes.listScores)).items).toEqual([]);
});

test('the history of a driver who became staff still opens', async () => {
  const {hr, driver} = await createFleetWithScore();
  const params = {id: driver.id};
  await hr.call(routes.updatePerson, {params, body: {role: 'Dispatcher'}});
  expect((await hr.call(routes.listDriverScores, {params})).items).toMatchObject([{weekStart}]);
});

describe('saveScore rejects', async () => {
  const {dispatcher, driver, hr} = await server.createFleet();
  const otherFleet = await server.createFleet();

  test.each([
    ["another fleet's driver", dispatcher, {id: otherFleet.driver.id, weekStart}, 404],
    ['a person who is not a driver', dispatcher, {id: hr.id, weekStart}, 404],
    ['a weekStart on a Monday', dispatcher, {id: driver.id, weekStart: '2026-11-09'}, 400],
    ['a future weekStart', dispatcher, {id: driver.id, weekStart: '2099-01-04'}, 400],
    ['a driver as the caller', driver, {id: driver.id, weekStart}, 403],
  ])('%s', async (_description, caller, params, expectedStatus) => {
    const {status} = await caller.attempt(routes.saveScore, {params, body: DELIVERY_METRICS});
    expect(status).toBe(expectedStatus);
  });
});
