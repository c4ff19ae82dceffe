import type {Connections, ImportRecord} from '@vanside/contract';
import {buildConnectionSummaries} from './summaries';

const TODAY = '2027-01-07';

const UNUSED_CONNECTIONS: Connections = {
  driverCount: 10,
  routing: {
    lastImport: null,
    lastRosterImport: null,
    todayRouteCount: 0,
    tomorrowRouteCount: 0,
    missingExternalIdCount: 0,
  },
  payroll: {lastExport: null, missingPayrollIdCount: 0},
  safety: {lastImport: null, recentEventCount: 0, recentClipCount: 0, failedClipCount: 0},
  scorecard: {lastImport: null, latestWeek: null},
  keyCount: 0,
  webhookCount: 0,
  failingWebhookCount: 0,
};

const ROUTES_BATCH: ImportRecord = {
  id: 'import',
  kind: 'routes',
  fileName: null,
  appliedBy: 'Route planner',
  appliedAt: '2027-01-07T15:10:00Z',
  counts: {new: 8, changed: 0, unchanged: 0, incomplete: 0, problem: 0},
};

function getProblemLabels(overrides: Partial<Connections>) {
  const summaries = buildConnectionSummaries(
    {...UNUSED_CONNECTIONS, ...overrides},
    {today: TODAY, hasCameras: true},
  );
  return summaries.flatMap(({problems}) => problems.map(({label}) => label));
}

const getRoutingProblemLabels = (overrides: Partial<Connections['routing']>) =>
  getProblemLabels({
    routing: {
      ...UNUSED_CONNECTIONS.routing,
      lastImport: ROUTES_BATCH,
      todayRouteCount: 8,
      ...overrides,
    },
  });

test('unused connections report no problems', () => {
  expect(getProblemLabels({})).toEqual([]);
});

test("reports the last import's problem rows", () => {
  const lastImport = {...ROUTES_BATCH, counts: {...ROUTES_BATCH.counts, problem: 2}};
  expect(getRoutingProblemLabels({lastImport})).toEqual(['The last routes import left out 2 rows']);
});

test('reports a day without routes in a fleet that imports them', () => {
  expect(getRoutingProblemLabels({todayRouteCount: 0})).toEqual(["Today's routes haven't arrived"]);
});

test.each([
  [null, ['1 driver has no outside ID for your system to match']],
  ['routes.csv', []],
])(
  'a missing externalId after an import with fileName %s reports %j',
  (fileName, expectedLabels) => {
    const lastImport = {...ROUTES_BATCH, fileName};
    expect(getRoutingProblemLabels({lastImport, missingExternalIdCount: 1})).toEqual(
      expectedLabels,
    );
  },
);

test.each([
  ['2026-12-20', []],
  ['2026-12-13', ['No scores yet for the week of Dec 20']],
])('a latest score week of %s reports %j', (weekStart, expectedLabels) => {
  const latestWeek = {weekStart, publishedCount: 10, incompleteCount: 0};
  expect(getProblemLabels({scorecard: {lastImport: null, latestWeek}})).toEqual(expectedLabels);
});
