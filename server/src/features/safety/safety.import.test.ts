import {routes} from '@vanside/contract';
import {expect, test} from 'vitest';
import {startTestServer} from '../../../test/harness';
import {buildWorkbook, importFile, joinLines, previewFile} from '../../../test/imports';
import {createSafetyFleet} from '../../../test/safety-fleet';

const server = await startTestServer();

const DASHBOARD_ROWS = [
  'Date|Transporter ID|Event ID|Date (Station Local Time)|Program Impact|Metric Type|Metric Subtype|Video Link',
  '2025-03-02|D-001|0070015|2025-03-02 09:30:21|Scorecard, ORCAS|Speeding|Over the limit|Open in portal',
  '2025-03-08|D-002|0070016|2025-03-08 19:05:44|None|Seatbelt|No seatbelt|',
].map(line => line.split('|'));
const DASHBOARD_CSV = joinLines(
  ...DASHBOARD_ROWS.map(cells => cells.map(text => `"${text}"`).join(',')),
);

test.each([
  ['CSV', DASHBOARD_CSV],
  ['.xlsx', await buildWorkbook(DASHBOARD_ROWS)],
])("the retailer's safety dashboard imports as %s", async (_format, content) => {
  const fleet = await createSafetyFleet(server);

  await importFile(fleet.dispatcher, 'safety-events', {content});

  expect(await fleet.listEvents()).toMatchObject([
    {externalId: '0070016', date: '2025-03-08', affectsScore: false},
    {
      externalId: '0070015',
      driverId: fleet.driver.id,
      type: 'Speeding',
      description: 'Over the limit',
      occurredAt: '2025-03-02T17:30:21.000Z',
      severity: 'Medium',
      affectsScore: true,
      videoUrl: null,
    },
  ]);
});

test('the preview states the default severity', async () => {
  const {dispatcher} = await server.createFleet();

  const preview = await previewFile(dispatcher, 'safety-events', {content: DASHBOARD_CSV});

  expect(preview).toMatchObject({
    options: {severity: 'Medium'},
    notes: [expect.stringContaining('Medium')],
  });
});

test('the severity option applies to new events only', async () => {
  const fleet = await createSafetyFleet(server);
  await fleet.createEvent({externalId: '0070015', severity: 'High'});

  await importFile(fleet.dispatcher, 'safety-events', {content: DASHBOARD_CSV, severity: 'Low'});

  expect(await fleet.listEvents()).toMatchObject([{severity: 'Low'}, {severity: 'High'}]);
});

test.each([
  ['Date,Time', '3/14/2025,2:41 PM', {values: {occurredAt: '2025-03-14T21:41:00.000Z'}}],
  ['Date', '3/14/2025 14:41', {values: {occurredAt: '2025-03-14T21:41:00.000Z'}}],
  ['Date', '3/14/2025', {problem: 'This row needs a date with a time of day.'}],
  ['Timestamp,Severity', '2025-03-14T21:41:00Z,SEVERE', {values: {severity: 'High'}}],
  ['Timestamp,Impact', '2025-03-14T21:41:00Z,ORCAS', {values: {affectsScore: false}}],
  ['Timestamp,Impact', '2025-03-14T21:41:00Z,Not on scorecard', {status: 'problem'}],
])('columns %s with cells %s give %j', async (headers, cells, expectedRow) => {
  const {dispatcher} = await server.createFleet();
  const content = joinLines(
    `Driver ID,Alert ID,Alert type,${headers}`,
    `D-001,9,HARD-BRAKING,${cells}`,
  );

  expect((await previewFile(dispatcher, 'safety-events', {content})).rows).toMatchObject([
    expectedRow,
  ]);
});

test('an event ID in scientific notation is a problem', async () => {
  const {dispatcher} = await server.createFleet();
  const content = DASHBOARD_CSV.replace('0070015', '7.0015E+11');

  const {rows} = await previewFile(dispatcher, 'safety-events', {content});

  expect(rows[0].problem).toContain('rounded the event ID');
});

const FILES = {
  events: ['safety-events', DASHBOARD_CSV],
  overview: [
    'scores',
    joinLines(
      'Week start,Transporter ID,Delivery Completion DPMO',
      '2025-03-02,D-001,2000',
      '2025-03-02,D-002,0',
    ),
  ],
  metrics: [
    'scores',
    joinLines(
      'Week start,Transporter ID,On-time %,Packages per stop',
      '2025-03-02,D-001,95%,1.6',
      '2025-03-02,D-002,98.5%,2.2',
    ),
  ],
};

test.each([
  ['events', 'overview', 'metrics'],
  ['events', 'metrics', 'overview'],
  ['overview', 'events', 'metrics'],
  ['overview', 'metrics', 'events'],
  ['metrics', 'events', 'overview'],
  ['metrics', 'overview', 'events'],
])('importing %s, %s, then %s gives scores of 92 and 100', async (...fileNames) => {
  const {dispatcher, driver, otherDriver} = await server.createFleet();

  for (const [kind, content] of fileNames.map(fileName => FILES[fileName])) {
    await importFile(dispatcher, kind, {content});
  }

  expect((await driver.call(routes.listScores)).items).toMatchObject([{overall: 92}]);
  expect((await otherDriver.call(routes.listScores)).items).toMatchObject([{overall: 100}]);
});
