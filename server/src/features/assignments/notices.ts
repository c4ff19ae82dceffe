import {
  ROUTE_DETAILS,
  dateInWords,
  daysBetween,
  timeInWords,
  type Assignment,
  type RouteDetails,
} from '@vanside/contract';
import {changedFields} from '../../platform/records';

/** A route as it now stands, or as it stood when it was removed. */
export interface RouteChange {
  status: 'new' | 'changed' | 'unchanged' | 'removed';
  assignment: Assignment;
  before?: Assignment;
}

const DAYS_DESCRIBED = 2;

export const DETAIL_NAMES: Record<keyof RouteDetails, string> = {
  routeCode: 'Route',
  shiftStart: 'Start',
  station: 'Station',
  wave: 'Wave',
  vanId: 'Van',
  staging: 'Staging',
};

/** "CX142 at 9:50 AM, DWA7 Kent, van V-218". */
export const routeInWords = ({routeCode, shiftStart, station, vanId}: RouteDetails) =>
  `${routeCode} at ${timeInWords(shiftStart)}, ${station}${vanId ? `, van ${vanId}` : ''}`;

const dayInWords = (date: string, today: string) =>
  ['today', 'tomorrow'][daysBetween(today, date)] ?? dateInWords(date, 'ddd, MMM D');

export const formatDetailValue = (route: RouteDetails, field: keyof RouteDetails) =>
  field === 'shiftStart' ? timeInWords(route.shiftStart) : route[field];

function formatDetailChange(route: RouteDetails, field: keyof RouteDetails): string {
  const value = formatDetailValue(route, field);
  return `${DETAIL_NAMES[field]} ${value ? `is now ${value}` : 'was removed'}.`;
}

function describe({status, assignment, before}: RouteChange) {
  if (status === 'removed') {
    return {headline: 'Route removed', body: `You no longer have ${assignment.routeCode}.`};
  }
  if (!before) return {headline: 'New route', body: `${routeInWords(assignment)}.`};
  const changed = changedFields(before, assignment, ROUTE_DETAILS);
  return {
    headline: `Route ${before.routeCode} changed`,
    body: changed.map(field => formatDetailChange(assignment, field)).join(' '),
  };
}

function wordsFor(changes: [RouteChange, ...RouteChange[]], today: string) {
  const dayOf = ({assignment}: RouteChange) => dayInWords(assignment.date, today);
  const [first] = changes;
  if (changes.length === 1) {
    const {headline, body} = describe(first);
    const subjectId = first.status === 'removed' ? null : first.assignment.id;
    return {title: `${headline} for ${dayOf(first)}`, body, subjectId};
  }
  const lines = changes
    .slice(0, DAYS_DESCRIBED)
    .map(change => `For ${dayOf(change)}: ${describe(change).body}`);
  return {
    title: `Routes updated for ${changes.length} days`,
    body: lines.join('\n'),
    subjectId: null,
  };
}

/** One notice for each driver, however many of their days changed. A past day is only a record. */
export function routeNotices(changes: RouteChange[], today: string) {
  const soonestFirst = changes
    .filter(({assignment}) => assignment.date >= today)
    .sort((a, b) => a.assignment.date.localeCompare(b.assignment.date));

  const byDriver = new Map<string, [RouteChange, ...RouteChange[]]>();
  for (const change of soonestFirst) {
    const theirs = byDriver.get(change.assignment.driverId);
    if (theirs) theirs.push(change);
    else byDriver.set(change.assignment.driverId, [change]);
  }
  return [...byDriver].map(([personId, theirs]) => ({
    personId,
    kind: 'route' as const,
    subject: 'assignment' as const,
    ...wordsFor(theirs, today),
  }));
}
