import {
  ROUTE_DETAILS,
  dateInWords,
  daysBetween,
  timeInWords,
  type Assignment,
  type RouteDetails,
} from '@vanside/contract';
import {groupBy} from 'es-toolkit';
import {changedFields} from '../../platform/records';

/** A route as it now stands, or as it stood when it was removed. */
export interface RouteChange {
  status: 'new' | 'changed' | 'unchanged' | 'removed';
  assignment: Assignment;
  before?: Assignment;
}

const MAX_DESCRIBED_DAYS = 2;

export const DETAIL_NAMES: Record<keyof RouteDetails, string> = {
  routeCode: 'Route',
  shiftStart: 'Start',
  station: 'Station',
  wave: 'Wave',
  vanId: 'Van',
  staging: 'Staging',
};

/** "CX142 at 9:50 AM, DWA7 Kent, van V-218". */
export const formatRouteDetails = ({routeCode, shiftStart, station, vanId}: RouteDetails) =>
  `${routeCode} at ${timeInWords(shiftStart)}, ${station}${vanId ? `, van ${vanId}` : ''}`;

const formatRelativeDate = (date: string, today: string) =>
  ['today', 'tomorrow'][daysBetween(today, date)] ?? dateInWords(date, 'ddd, MMM D');

export const formatDetailValue = (route: RouteDetails, field: keyof RouteDetails) =>
  field === 'shiftStart' ? timeInWords(route.shiftStart) : route[field];

function formatDetailChange(route: RouteDetails, field: keyof RouteDetails): string {
  const value = formatDetailValue(route, field);
  return `${DETAIL_NAMES[field]} ${value ? `is now ${value}` : 'was removed'}.`;
}

function describeChange({status, assignment, before}: RouteChange) {
  if (status === 'removed') {
    return {headline: 'Route removed', body: `You no longer have ${assignment.routeCode}.`};
  }
  if (!before) return {headline: 'New route', body: `${formatRouteDetails(assignment)}.`};
  const changed = changedFields(before, assignment, ROUTE_DETAILS);
  return {
    headline: `Route ${before.routeCode} changed`,
    body: changed.map(field => formatDetailChange(assignment, field)).join(' '),
  };
}

/** `changes` are one driver's, in date order. */
function buildNoticeText(changes: RouteChange[], today: string) {
  const formatDay = ({assignment}: RouteChange) => formatRelativeDate(assignment.date, today);
  const [firstChange] = changes;
  if (firstChange && changes.length === 1) {
    const {headline, body} = describeChange(firstChange);
    const subjectId = firstChange.status === 'removed' ? null : firstChange.assignment.id;
    return {title: `${headline} for ${formatDay(firstChange)}`, body, subjectId};
  }
  const lines = changes
    .slice(0, MAX_DESCRIBED_DAYS)
    .map(change => `For ${formatDay(change)}: ${describeChange(change).body}`);
  return {
    title: `Routes updated for ${changes.length} days`,
    body: lines.join('\n'),
    subjectId: null,
  };
}

/** One notice per driver, for all of their `changes` that are dated `today` or later. */
export function buildRouteNotices(changes: RouteChange[], today: string) {
  const upcomingChanges = changes
    .filter(({assignment}) => assignment.date >= today)
    .sort((a, b) => a.assignment.date.localeCompare(b.assignment.date));
  const changesByDriverId = groupBy(upcomingChanges, ({assignment}) => assignment.driverId);
  return Object.entries(changesByDriverId).map(([personId, driverChanges]) => ({
    personId,
    kind: 'route' as const,
    subject: 'assignment' as const,
    ...buildNoticeText(driverChanges, today),
  }));
}
