import {randomUUID} from 'node:crypto';
import {routes} from '@vanside/contract';
import {describe, expect, test} from 'vitest';
import type {Client} from '../../../test/client';
import {startTestServer} from '../../../test/harness';
import {buildScoreFile, importFile, joinLines, previewFile} from '../../../test/imports';
import {sql, type Sql} from '../../platform/db';
import {recountScores} from './recount';

const server = await startTestServer();

const SCORECARD_FILE = {
  content: joinLines(
    'Week,"Delivery Associate ",Transporter ID,Overall Score,Delivery Completion DPMO Score,Delivery Completion DPMO,Delivery Completion DPMO Tier',
    '2026-W46,Maya Chen,D-001,90.2,48.7,2000,Gold',
    '2026-W46,Theo Brandt,D-002,100,100,0,Platinum',
    '2026-W46,Kofi Mensah,D-003,,,,',
  ),
};
const SUPPLEMENT_FILE = {
  content: joinLines(
    'Week,Transporter ID,On-time %,Packages per stop',
    '2026-W46,D-001,95%,1.6',
    '2026-W46,D-002,98.5%,2.2',
    '2026-W46,D-003,Coming Soon,no data',
  ),
};

const listScores = async (driver: Client) => (await driver.call(routes.listScores)).items;

async function createFleet() {
  const fleet = await server.createFleet();
  const thirdDriver = await fleet.add({name: 'Kofi Mensah', role: 'Driver', externalId: 'D-003'});
  const updateEvents = (statement: Sql) =>
    server.db.transaction(async tx => {
      await tx.run(statement);
      await recountScores(tx, ['2026-11-14'], {fleetId: fleet.id, now: server.clock.now()});
    });
  const addEvent = (driver: {id: string}, {date = '2026-11-14', affectsScore = true} = {}) =>
    updateEvents(sql`
      insert into safety_events (fleet_id, driver_id, external_id, type, occurred_at, date, severity, affects_score)
      values (${fleet.id}, ${driver.id}, ${randomUUID()}, 'Speeding', ${`${date}T20:00Z`}, ${date}, 'Medium', ${affectsScore})`);
  return {...fleet, thirdDriver, updateEvents, addEvent};
}

describe("the retailer's scorecard alone", () => {
  test('yields incomplete rows with completion from DPMO', async () => {
    const {dispatcher} = await createFleet();
    expect((await previewFile(dispatcher, 'scores', SCORECARD_FILE)).rows).toMatchObject([
      {
        status: 'incomplete',
        values: {weekStart: '2026-11-08', completionPct: 99.8, onTimePct: null},
      },
      {status: 'incomplete', values: {completionPct: 100}},
      {status: 'incomplete', values: {completionPct: null}},
    ]);
  });

  test('publishes nothing to drivers', async () => {
    const {dispatcher, driver} = await createFleet();
    await importFile(dispatcher, 'scores', SCORECARD_FILE);
    expect(await listScores(driver)).toEqual([]);
    expect(
      await server.db.all(sql`select title from notifications where person_id = ${driver.id}`),
    ).toEqual([]);
  });
});

describe('the scorecard, a supplement and safety events', () => {
  test.each([
    ['events', 'scorecard', 'supplement'],
    ['events', 'supplement', 'scorecard'],
    ['scorecard', 'events', 'supplement'],
    ['scorecard', 'supplement', 'events'],
    ['supplement', 'events', 'scorecard'],
    ['supplement', 'scorecard', 'events'],
  ] as const)('yield 92, 100 and no score in the order %s, %s, %s', async (...stepNames) => {
    const {dispatcher, driver, otherDriver, thirdDriver, addEvent} = await createFleet();
    const steps = {
      scorecard: () => importFile(dispatcher, 'scores', SCORECARD_FILE),
      supplement: () => importFile(dispatcher, 'scores', SUPPLEMENT_FILE),
      events: () => addEvent(driver).then(() => addEvent(otherDriver, {affectsScore: false})),
    };
    for (const stepName of stepNames) await steps[stepName]();
    expect(await listScores(driver)).toMatchObject([
      {overall: 92, safetyEvents: 1, revisedAt: null},
    ]);
    expect(await listScores(otherDriver)).toMatchObject([{overall: 100, safetyEvents: 0}]);
    expect(await listScores(thirdDriver)).toEqual([]);
  });

  test('yield the same score when applied concurrently', async () => {
    const {dispatcher, driver, addEvent} = await createFleet();
    const scorecard = await previewFile(dispatcher, 'scores', SCORECARD_FILE);
    const supplement = await previewFile(dispatcher, 'scores', SUPPLEMENT_FILE);
    await Promise.all([
      dispatcher.call(routes.applyImport, {params: {id: scorecard.id}}),
      dispatcher.call(routes.applyImport, {params: {id: supplement.id}}),
      addEvent(driver),
    ]);
    expect(await listScores(driver)).toMatchObject([{overall: 92}]);
  });
});

describe('a week without safety events', () => {
  test('stays incomplete and offers the noEvents option', async () => {
    const {dispatcher, driver, addEvent} = await createFleet();
    await addEvent(driver, {date: '2026-11-15'});
    await importFile(dispatcher, 'scores', SCORECARD_FILE);
    expect(await previewFile(dispatcher, 'scores', SUPPLEMENT_FILE)).toMatchObject({
      options: {noEvents: false},
      counts: {incomplete: 3},
    });
  });

  test('is published with 0 events when noEvents is true', async () => {
    const {dispatcher, driver} = await createFleet();
    await importFile(dispatcher, 'scores', SCORECARD_FILE);
    await importFile(dispatcher, 'scores', {...SUPPLEMENT_FILE, noEvents: true});
    expect(await listScores(driver)).toMatchObject([{overall: 95, safetyEvents: 0}]);
  });

  test('keeps noEvents for later files', async () => {
    const {dispatcher, driver} = await createFleet();
    await importFile(dispatcher, 'scores', {...SCORECARD_FILE, noEvents: true});
    await importFile(dispatcher, 'scores', SUPPLEMENT_FILE);
    expect(await listScores(driver)).toMatchObject([{overall: 95}]);
  });
});

describe('safetyEvents', () => {
  test('is recounted when an event is added', async () => {
    const {dispatcher, driver, addEvent} = await createFleet();
    await importFile(dispatcher, 'scores', SCORECARD_FILE);
    await importFile(dispatcher, 'scores', {...SUPPLEMENT_FILE, noEvents: true});
    await addEvent(driver);
    expect(await listScores(driver)).toMatchObject([{overall: 92, revisedFrom: 95}]);
  });

  test('is recounted when an event is dismissed', async () => {
    const {dispatcher, driver, addEvent, updateEvents} = await createFleet();
    await addEvent(driver);
    await importFile(dispatcher, 'scores', SCORECARD_FILE);
    await importFile(dispatcher, 'scores', SUPPLEMENT_FILE);
    await updateEvents(
      sql`update safety_events set dismissed_at = now() where driver_id = ${driver.id}`,
    );
    expect(await listScores(driver)).toMatchObject([{overall: 95, revisedFrom: 92}]);
  });

  test('is never recounted once imported', async () => {
    const {dispatcher, driver, addEvent} = await createFleet();
    await importFile(dispatcher, 'scores', buildScoreFile('D-001,2026-11-08,99,96.5,1.5,2'));
    await addEvent(driver);
    await importFile(dispatcher, 'scores', SCORECARD_FILE);
    expect(await listScores(driver)).toMatchObject([
      {completionPct: 99.8, safetyEvents: 2, safetySource: 'imported'},
    ]);
  });

  test('stays unknown for a blank cell in a safety column', async () => {
    const {dispatcher, otherDriver, addEvent} = await createFleet();
    await addEvent(otherDriver);
    const {rows} = await importFile(
      dispatcher,
      'scores',
      buildScoreFile('D-001,2026-11-08,98,96,2.1,'),
    );
    expect(rows).toMatchObject([{status: 'incomplete', detail: 'Missing: safety events'}]);
  });
});
