import {DAY_MS, HOUR_MS, routes, type ImportRevision} from '@vanside/contract';
import {afterEach, describe, expect, test} from 'vitest';
import type {Client} from '../../../test/client';
import {startTestServer} from '../../../test/harness';
import {buildScoreFile, importFile, joinLines, previewFile} from '../../../test/imports';
import {sql} from '../../platform/db';
import {deleteExpiredImportsJob} from './jobs';
import {deleteImportedPersonData} from './person-data';

const server = await startTestServer();
afterEach(server.clock.reset);

const VALID_ROW = 'D-001,2026-11-08,98,96,2.1,0';
const UNMATCHED_ROW = 'X-9,2026-11-08,99,96.5,1.5,2';

const previewScores = (staff: Client, ...rows: string[]) =>
  previewFile(staff, 'scores', buildScoreFile(...rows));
const importScores = (staff: Client, ...rows: string[]) =>
  importFile(staff, 'scores', buildScoreFile(...rows));
const revisePreview = (staff: Client, {id}: {id: string}, body: ImportRevision) =>
  staff.call(routes.reviseImport, {params: {id}, body});
const applyPreview = (staff: Client, {id}: {id: string}) =>
  staff.call(routes.applyImport, {params: {id}});

describe('a preview', () => {
  test('writes no scores', async () => {
    const {dispatcher, driver} = await server.createFleet();
    await previewScores(dispatcher, VALID_ROW);
    expect((await driver.call(routes.listScores)).items).toEqual([]);
  });

  test('is applied once by two concurrent requests', async () => {
    const {dispatcher, hr} = await server.createFleet();
    const preview = await previewScores(dispatcher, VALID_ROW);
    const [first, second] = await Promise.all([
      applyPreview(dispatcher, preview),
      applyPreview(hr, preview),
    ]);
    expect(first.counts.new).toBe(1);
    expect(second).toEqual(first);
    expect((await hr.call(routes.listImports)).items).toEqual([first]);
  });

  test('keeps its problem rows in the history once applied', async () => {
    const {dispatcher} = await server.createFleet();
    const {id} = await importScores(dispatcher, VALID_ROW, UNMATCHED_ROW);
    expect((await dispatcher.call(routes.listImportProblems, {params: {id}})).items).toMatchObject([
      {row: 3, title: 'X-9', problem: 'No driver has the ID “X-9”.'},
    ]);
  });

  test('is revalidated against current data when applied', async () => {
    const {dispatcher, add} = await server.createFleet();
    const preview = await previewScores(dispatcher, VALID_ROW, UNMATCHED_ROW);
    await importScores(dispatcher, VALID_ROW);
    await add({name: 'Kofi Mensah', role: 'Driver', externalId: 'X-9'});
    expect((await applyPreview(dispatcher, preview)).counts).toMatchObject({
      unchanged: 1,
      new: 1,
      problem: 0,
    });
  });

  test('writes only the first of several rows with the same key', async () => {
    const {dispatcher, driver} = await server.createFleet();
    const {rows} = await importScores(
      dispatcher,
      VALID_ROW,
      VALID_ROW,
      'D-001,2026-11-08,50,50,1,9',
    );
    expect(rows.map(row => row.status)).toEqual(['new', 'unchanged', 'problem']);
    expect((await driver.call(routes.listScores)).items).toMatchObject([{overall: 99}]);
  });

  test('is not found by another fleet', async () => {
    const [fleet, otherFleet] = await Promise.all([server.createFleet(), server.createFleet()]);
    const preview = await previewScores(fleet.dispatcher, VALID_ROW);
    await expect(applyPreview(otherFleet.dispatcher, preview)).rejects.toThrow('404');
    await expect(revisePreview(otherFleet.dispatcher, preview, {})).rejects.toThrow('404');
  });

  test("cannot match a row to another fleet's driver", async () => {
    const [fleet, otherFleet] = await Promise.all([server.createFleet(), server.createFleet()]);
    const preview = await previewScores(fleet.dispatcher, UNMATCHED_ROW);
    const matches = [{key: 'id:X-9', driverId: otherFleet.driver.id}];
    await expect(revisePreview(fleet.dispatcher, preview, {matches})).rejects.toThrow('404');
  });
});

describe('the next import reuses', () => {
  test('an applied column mapping', async () => {
    const {dispatcher} = await server.createFleet();
    const file = {content: joinLines('Badge,Week,DCR,Punctual,PPS,Events', VALID_ROW)};
    const preview = await previewFile(dispatcher, 'scores', file);
    await revisePreview(dispatcher, preview, {
      columns: [{header: 'Badge', field: 'driverExternalId'}],
    });
    await revisePreview(dispatcher, preview, {
      columns: [
        {header: 'Punctual', field: 'onTimePct'},
        {header: 'Events', field: null},
      ],
    });
    await applyPreview(dispatcher, preview);
    expect((await previewFile(dispatcher, 'scores', file)).rows).toMatchObject([
      {title: 'Maya Chen', values: {onTimePct: 96, safetyEvents: null}},
    ]);
  });

  test('a manual driver match, but only once it is applied', async () => {
    const {dispatcher, otherDriver} = await server.createFleet();
    const preview = await previewScores(dispatcher, UNMATCHED_ROW);
    const matches = [{key: preview.rows[0]?.matchKey ?? '', driverId: otherDriver.id}];
    await revisePreview(dispatcher, preview, {matches});
    expect((await previewScores(dispatcher, UNMATCHED_ROW)).counts.problem).toBe(1);

    await applyPreview(dispatcher, preview);
    expect((await previewScores(dispatcher, UNMATCHED_ROW)).rows).toMatchObject([
      {status: 'unchanged', title: 'Theo Brandt'},
    ]);
  });

  test('an applied dateOrder', async () => {
    const {dispatcher} = await server.createFleet();
    const row = 'D-001,02/03/2026,98,96,2.1,0';
    const preview = await previewScores(dispatcher, row);
    expect(preview.options).toEqual({dateOrder: null});

    await revisePreview(dispatcher, preview, {dateOrder: 'day-first'});
    await applyPreview(dispatcher, preview);
    expect((await previewScores(dispatcher, row)).options).toEqual({
      dateOrder: 'day-first',
      weekStart: '2026-03-01',
    });
  });
});

describe('retention', () => {
  const runCleanupJob = () =>
    deleteExpiredImportsJob.run({}, server.services, {number: 1, isLast: false});
  const getStoredData = (fleetId: string) =>
    server.db.one(sql`
      select (select count(*) from import_uploads where fleet_id = ${fleetId}) as upload_count,
        (select count(*) from import_matches where fleet_id = ${fleetId}) as match_count,
        array(select title from import_problems where fleet_id = ${fleetId}) as problem_titles,
        array(select file_name from imports where fleet_id = ${fleetId}) as file_names`);

  test('an unapplied upload is deleted after two hours', async () => {
    const {id, dispatcher} = await server.createFleet();
    await previewScores(dispatcher, VALID_ROW);
    server.clock.advance(2 * HOUR_MS);
    await runCleanupJob();
    expect(await getStoredData(id)).toMatchObject({uploadCount: 0});
  });

  test.each([
    [29, ['X-9']],
    [31, []],
  ])('after %i days the stored problem rows are %j', async (dayCount, problemTitles) => {
    const {id, dispatcher} = await server.createFleet();
    await importScores(dispatcher, UNMATCHED_ROW);
    server.clock.advance(dayCount * DAY_MS);
    await runCleanupJob();
    expect(await getStoredData(id)).toMatchObject({problemTitles, fileNames: ['export.csv']});
  });

  test('deleting a person removes every spelling of their name and phone', async () => {
    const {id, dispatcher, driver} = await server.createFleet();
    const preview = await previewFile(dispatcher, 'scores', {
      name: 'fix for maya.csv',
      weekStart: '2026-11-08',
      content: joinLines(
        'Name,Phone,DCR',
        'May C,,98',
        'M. CHÉN,,98',
        'Maya Chen,,980',
        `,555${driver.phone.slice(-7)},98`,
        'Kofi Mensah,,98',
      ),
    });
    await revisePreview(dispatcher, preview, {
      matches: [{key: preview.rows[0]?.matchKey ?? '', driverId: driver.id}],
    });
    await applyPreview(dispatcher, preview);
    await previewScores(dispatcher, VALID_ROW);

    await deleteImportedPersonData(server.db, driver.id);
    expect(await getStoredData(id)).toEqual({
      uploadCount: 0,
      matchCount: 0,
      problemTitles: ['Kofi Mensah'],
      fileNames: ['A file'],
    });
  });
});
