import {limits, routes} from '@vanside/contract';
import {expect, test} from 'vitest';
import {startTestServer} from '../../../test/harness';
import {createLinkClient} from '../../../test/link-keys';

const server = await startTestServer();

const VALID_ITEM = {
  driverExternalId: 'D-001',
  weekStart: '2026-11-08',
  completionPct: 98,
  onTimePct: 96,
  packagesPerStop: 2.1,
  safetyEvents: 0,
};

async function createLinkedFleet() {
  const fleet = await server.createFleet();
  const link = await createLinkClient(server, fleet.dispatcher, ['scores'], 'Scorecard feed');
  return {
    ...fleet,
    sendBatch: (items: unknown) => link.attempt(routes.linkScores, {body: {items}}),
  };
}

test('a batch publishes its valid items although another is invalid', async () => {
  const {driver, sendBatch} = await createLinkedFleet();
  const {body} = await sendBatch([null, VALID_ITEM]);
  expect(body.rows).toMatchObject([
    {row: 1, status: 'problem'},
    {row: 2, status: 'new'},
  ]);
  expect((await driver.call(routes.listScores)).items).toMatchObject([
    {overall: 99, tier: 'Fantastic'},
  ]);
});

test.each([
  ['On time must be a number', {...VALID_ITEM, onTimePct: '96'}],
  ['names no driver', {...VALID_ITEM, driverExternalId: undefined, driverName: 'Theo Brandt'}],
  ['names no week', {...VALID_ITEM, weekStart: null}],
  ["can't be saved", {...VALID_ITEM, driverExternalId: 'D\0\ud800'}],
  ['must be a single value', {...VALID_ITEM, safetyEvents: [1]}],
  ['must be a JSON object', null],
])('an invalid item gets the problem "%s"', async (expectedProblem, item) => {
  const {sendBatch} = await createLinkedFleet();
  expect((await sendBatch([item])).body.rows[0].problem).toContain(expectedProblem);
});

test('a repeated batch changes nothing', async () => {
  const {driver, sendBatch} = await createLinkedFleet();
  await sendBatch([VALID_ITEM]);
  expect((await sendBatch([VALID_ITEM])).body.rows).toMatchObject([{status: 'unchanged'}]);
  expect((await driver.call(routes.listScores)).items).toMatchObject([{revisedAt: null}]);
});

test("a batch is recorded in the import history under its key's name", async () => {
  const {dispatcher, sendBatch} = await createLinkedFleet();
  await sendBatch([VALID_ITEM]);
  expect(
    (await dispatcher.call(routes.listImports, {query: {kind: 'scores'}})).items,
  ).toMatchObject([{fileName: null, appliedBy: 'Scorecard feed', counts: {new: 1}}]);
});

test.each([
  ['is not an array', 400, VALID_ITEM],
  ['is at the row limit', 200, Array(limits.linkBatchRows).fill({})],
  ['is over the row limit', 413, Array(limits.linkBatchRows + 1).fill({})],
])('a batch that %s gets status %i', async (_description, expectedStatus, items) => {
  const {sendBatch} = await createLinkedFleet();
  expect((await sendBatch(items)).status).toBe(expectedStatus);
});
