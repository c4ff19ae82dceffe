import {
  RECENT_SAFETY_EVENT_DAYS,
  addDays,
  countOf,
  dateInWords,
  daysOffInWords,
  weekStartOf,
  type Connections,
  type ImportKind,
  type ImportRecord,
} from '@vanside/contract';
import type {Destination} from '@/shared/navigation';

export interface ConnectionLink {
  label: string;
  destination: Destination;
}

export interface ConnectionSummary {
  title: 'Routing' | 'Payroll' | 'Safety' | 'Scorecard';
  lastActivity: {occurredAt: string; actorName: string} | null;
  facts: {label: string; value: string | number}[];
  /** Each problem links to the screen on which it is resolved. */
  problems: ConnectionLink[];
  actions: ConnectionLink[];
}

const getImportActivity = (record: ImportRecord | null) =>
  record && {occurredAt: record.appliedAt, actorName: record.appliedBy};

const getImportActions = (kind: ImportKind): ConnectionLink[] => [
  {label: 'History', destination: ['ImportHistory', {kind}]},
  {label: 'Import a file', destination: ['Import', {kind}]},
];

function getImportProblems(record: ImportRecord | null, subject: string): ConnectionLink[] {
  if (!record || record.counts.problem === 0) return [];
  const label = `The last ${subject} left out ${countOf(record.counts.problem, 'row')}`;
  return [{label, destination: ['ImportHistory', {kind: record.kind}]}];
}

const formatMissingIds = (driverCount: number, idName: string) =>
  `${countOf(driverCount, 'driver has', 'drivers have')} no ${idName}`;

function buildRoutingSummary({routing, driverCount}: Connections): ConnectionSummary {
  const {lastImport, todayRouteCount, missingExternalIdCount} = routing;
  const problems = [
    ...getImportProblems(lastImport, 'routes import'),
    ...getImportProblems(routing.lastRosterImport, 'roster import'),
  ];
  if (lastImport && todayRouteCount === 0) {
    problems.push({
      label: "Today's routes haven't arrived",
      destination: ['Import', {kind: 'routes'}],
    });
  }
  // Files can match drivers by name. Only a link batch, which has no fileName, needs externalId.
  if (lastImport?.fileName === null && missingExternalIdCount > 0) {
    const label = `${formatMissingIds(missingExternalIdCount, 'outside ID')} for your system to match`;
    problems.push({label, destination: ['Roster']});
  }
  return {
    title: 'Routing',
    lastActivity: getImportActivity(lastImport),
    facts: [
      {label: 'Today', value: countOf(todayRouteCount, 'route')},
      {label: 'Tomorrow', value: countOf(routing.tomorrowRouteCount, 'route')},
      {label: 'Drivers', value: driverCount},
    ],
    problems,
    actions: getImportActions('routes'),
  };
}

function buildPayrollSummary({payroll, driverCount}: Connections): ConnectionSummary {
  const {lastExport, missingPayrollIdCount} = payroll;
  const problems: ConnectionLink[] = [];
  if (missingPayrollIdCount > 0) {
    problems.push({
      label: formatMissingIds(missingPayrollIdCount, 'payroll ID'),
      destination: ['Payroll'],
    });
  }
  return {
    title: 'Payroll',
    lastActivity: lastExport && {
      occurredAt: lastExport.exportedAt,
      actorName: lastExport.exportedBy,
    },
    facts: [
      {
        label: 'Last period sent',
        value: lastExport ? daysOffInWords(lastExport.from, lastExport.to) : 'None',
      },
      {label: 'Payroll IDs', value: `${driverCount - missingPayrollIdCount} of ${driverCount}`},
    ],
    problems,
    actions: [{label: 'Preview and share', destination: ['Payroll']}],
  };
}

function buildSafetySummary({safety}: Connections, hasCameras: boolean): ConnectionSummary {
  const facts = [
    {
      label: `Last ${RECENT_SAFETY_EVENT_DAYS} days`,
      value: countOf(safety.recentEventCount, 'event'),
    },
  ];
  if (hasCameras) facts.push({label: 'Video', value: countOf(safety.recentClipCount, 'clip')});
  const problems = getImportProblems(safety.lastImport, 'safety import');
  if (safety.failedClipCount > 0) {
    const label = `${countOf(safety.failedClipCount, 'clip')} couldn't be copied from your provider`;
    problems.push({label, destination: ['Reviews', {panel: 'safety'}]});
  }
  return {
    title: 'Safety',
    lastActivity: getImportActivity(safety.lastImport),
    facts,
    problems,
    actions: getImportActions('safety-events'),
  };
}

function buildScorecardSummary({scorecard}: Connections, today: string): ConnectionSummary {
  const {lastImport, latestWeek} = scorecard;
  const problems = getImportProblems(lastImport, 'scorecard');
  if (latestWeek && latestWeek.incompleteCount > 0) {
    const label = `${countOf(latestWeek.incompleteCount, 'score is', 'scores are')} missing a figure`;
    problems.push({label, destination: ['Reviews', {panel: 'scores'}]});
  }
  // A week's scorecard is published during the following week, so only an older gap is overdue.
  const overdueWeekStart = addDays(weekStartOf(today), -14);
  if (latestWeek && latestWeek.weekStart < overdueWeekStart) {
    const label = `No scores yet for the week of ${dateInWords(overdueWeekStart)}`;
    problems.push({label, destination: ['Import', {kind: 'scores'}]});
  }
  return {
    title: 'Scorecard',
    lastActivity: getImportActivity(lastImport),
    facts: [
      {label: 'Latest week', value: latestWeek ? dateInWords(latestWeek.weekStart) : 'None'},
      {label: 'Scored', value: countOf(latestWeek?.publishedCount ?? 0, 'driver')},
    ],
    problems,
    actions: getImportActions('scores'),
  };
}

export function buildConnectionSummaries(
  connections: Connections,
  {today, hasCameras}: {today: string; hasCameras: boolean},
): ConnectionSummary[] {
  return [
    buildRoutingSummary(connections),
    buildPayrollSummary(connections),
    buildSafetySummary(connections, hasCameras),
    buildScorecardSummary(connections, today),
  ];
}
