import {routes} from '@vanside/contract';
import {describe, expect, test} from 'vitest';
import type {Client} from '../../../test/client';
import {startTestServer} from '../../../test/harness';
import {
  buildScoreFile,
  importFile,
  joinLines,
  previewFile,
  type ImportFile,
} from '../../../test/imports';
import {sql} from '../../platform/db';

const server = await startTestServer();

const importScores = (staff: Client, ...rows: string[]) =>
  importFile(staff, 'scores', buildScoreFile(...rows));
const listScores = async (driver: Client) => (await driver.call(routes.listScores)).items;

async function listNotificationTitles(personId: string) {
  const notifications = await server.db.all<{title: string}>(sql`
    select title from notifications where person_id = ${personId} order by created_at`);
  return notifications.map(({title}) => title);
}

describe('a file with all four metrics', () => {
  test('yields 99, 88 and a problem for an on-time value over 100', async () => {
    const {dispatcher, driver, add} = await server.createFleet();
    await add({name: 'Kofi Mensah', role: 'Driver', externalId: 'D-003'});
    const {rows} = await importScores(
      dispatcher,
      'D-001,2026-11-08,98,96,2.1,0',
      'D-002,2026-11-08,99,96.5,1.5,2',
      'D-003,2026-11-08,97,104,1.3,4',
    );
    expect(rows).toMatchObject([
      {row: 2, status: 'new', values: {driverId: driver.id, overall: 99, tier: 'Fantastic'}},
      {row: 3, status: 'new', values: {overall: 88, tier: 'Great'}},
      {row: 4, status: 'problem', problem: 'On time must be from 0 to 100. This row has “104”.'},
    ]);
  });

  test("does not expose one driver's score to another", async () => {
    const {dispatcher, driver, otherDriver} = await server.createFleet();
    await importScores(dispatcher, 'D-002,2026-11-08,99,96.5,1.5,2');
    expect(await listScores(driver)).toEqual([]);
    expect(
      (await driver.call(routes.listScores, {query: {driverId: otherDriver.id}})).items,
    ).toEqual([]);
  });

  test('sends a driver one notification for several weeks', async () => {
    const {dispatcher, driver} = await server.createFleet();
    await importScores(
      dispatcher,
      'D-001,2026-11-01,99,96.5,1.5,2',
      'D-001,2026-11-08,99,96.5,1.5,2',
    );
    expect(await listNotificationTitles(driver.id)).toEqual(['Your weekly score is in']);
  });

  test('does not notify an inactive driver', async () => {
    const {dispatcher, driver} = await server.createFleet();
    await server.db.run(sql`update people set active = false where id = ${driver.id}`);
    await importScores(dispatcher, 'D-001,2026-11-08,99,96.5,1.5,2');
    expect(await listNotificationTitles(driver.id)).toEqual([]);
  });

  test('changes nothing when imported again', async () => {
    const {dispatcher, driver} = await server.createFleet();
    await importScores(dispatcher, 'D-001,2026-11-08,99,96.5,1.5,2');
    const {rows} = await importScores(dispatcher, 'D-001,2026-11-08,99,96.5,1.5,2');
    expect(rows).toMatchObject([{status: 'unchanged'}]);
    expect(await listScores(driver)).toMatchObject([{overall: 88, revisedAt: null}]);
    expect(await listNotificationTitles(driver.id)).toHaveLength(1);
  });

  test('revises the score when republished with other values', async () => {
    const {dispatcher, driver} = await server.createFleet();
    await importScores(dispatcher, 'D-001,2026-11-08,99,96.5,1.5,2');
    const {rows} = await importScores(dispatcher, 'D-001,2026-11-08,99,96.5,1.5,1');
    expect(rows).toMatchObject([{status: 'changed'}]);
    expect(await listScores(driver)).toMatchObject([{overall: 91, revisedFrom: 88}]);
    expect(await listNotificationTitles(driver.id)).toContain('Your score was revised');
  });

  test('has a problem row for a future week', async () => {
    const {dispatcher} = await server.createFleet();
    const {rows} = await importScores(dispatcher, 'D-001,2099-W02,98,96,2.1,0');
    expect(rows).toMatchObject([{problem: "The week of Jan 4, 2099 hasn't begun."}]);
  });
});

describe('weekStart', () => {
  const name = '2026-W40.csv';
  const withWeekColumn = joinLines('Driver ID,Week,DCR', 'D-001,2026-W46,99');
  const withoutWeekColumn = joinLines('Driver ID,DCR', 'D-001,99');

  test.each<[string, ImportFile, string]>([
    [
      'the option before the column',
      {name, content: withWeekColumn, weekStart: '2026-11-03'},
      '2026-11-01',
    ],
    ['the column before the file name', {name, content: withWeekColumn}, '2026-11-08'],
    ['the file name last', {name, content: withoutWeekColumn}, '2026-09-27'],
  ])('comes from %s', async (_source, file, weekStart) => {
    const {dispatcher} = await server.createFleet();
    expect(await previewFile(dispatcher, 'scores', file)).toMatchObject({
      options: {weekStart},
      rows: [{values: {weekStart}}],
    });
  });

  test('is requested from staff when the file has none', async () => {
    const {dispatcher} = await server.createFleet();
    const {options} = await previewFile(dispatcher, 'scores', {content: withoutWeekColumn});
    expect(options.weekStart).toBeNull();
  });
});
