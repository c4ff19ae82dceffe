import {
  ROSTER_STANDINGS,
  rosterGroups,
  rosterStandingOf,
  type RosterEntry,
  type RosterGroup,
} from '@vanside/contract';
import type {Color} from '@/components/ui/theme';
import {matchesSearch} from '@/shared/ui/matchesSearch';

interface Filter {
  label: string;
  /** What it means when nobody is in the group. */
  nobody: string;
  /** Of its count, when that is above zero. */
  tone?: Color;
}

export const FILTERS: Record<RosterGroup, Filter> = {
  all: {label: 'All', nobody: 'Nobody is on the roster yet'},
  routed: {label: 'Routed', nobody: 'No routes are assigned yet'},
  inspected: {label: 'Inspected', nobody: 'No inspections are in yet', tone: 'good'},
  noRoute: {label: 'No route', nobody: 'Nobody is waiting for a route', tone: 'caution'},
  needsCover: {label: 'Needs cover', nobody: 'No route needs cover', tone: 'danger'},
  notSeen: {label: 'Not seen', nobody: 'No route is waiting to be seen'},
  inspectionDue: {label: 'Inspection due', nobody: 'No inspections are due'},
  failed: {label: 'Failed', nobody: 'No open fails today'},
  calledOut: {label: 'Called out', nobody: 'Nobody has called out', tone: 'danger'},
  timeOff: {label: 'Time off', nobody: 'Nobody has time off', tone: 'info'},
  staff: {label: 'Staff', nobody: 'No staff yet'},
  inactive: {label: 'Inactive', nobody: 'Nobody is inactive'},
};

const TODAY_STATS: RosterGroup[] = ['routed', 'inspected', 'noRoute', 'calledOut'];
const LATER_STATS: RosterGroup[] = ['routed', 'timeOff', 'noRoute', 'needsCover'];
const CHIPS: RosterGroup[] = [
  'all',
  'noRoute',
  'notSeen',
  'inspectionDue',
  'failed',
  'calledOut',
  'timeOff',
  'staff',
  'inactive',
];
const INSPECTION_CHIPS: RosterGroup[] = ['inspectionDue', 'failed'];
// The other groups that need chasing have their count in the card above.
const COUNTED_CHIPS: RosterGroup[] = ['notSeen', ...INSPECTION_CHIPS];

/** The counts and chips above the list. A later day has no inspections yet. */
export function buildSummary(people: RosterEntry[], isToday: boolean) {
  const countGroup = (group: RosterGroup) => people.filter(rosterGroups[group]).length;
  return {
    stats: (isToday ? TODAY_STATS : LATER_STATS).map(group => {
      const {label, tone} = FILTERS[group];
      return {group, label, tone, value: countGroup(group)};
    }),
    chips: CHIPS.filter(group => isToday || !INSPECTION_CHIPS.includes(group)).map(group => ({
      value: group,
      label: FILTERS[group].label,
      count: COUNTED_CHIPS.includes(group) ? countGroup(group) : 0,
    })),
  };
}

/** Those who need dispatch come first. Within a standing, the server's order by name holds. */
export function mostPressingFirst(people: RosterEntry[]): RosterEntry[] {
  const standings = people.map(rosterStandingOf);
  return ROSTER_STANDINGS.flatMap(standing =>
    people.filter((_, index) => standings[index] === standing),
  );
}

export function narrowed(people: RosterEntry[], group: RosterGroup, search: string): RosterEntry[] {
  if (!search.trim()) return people.filter(rosterGroups[group]);
  // A search of everyone also finds those who have left.
  return people.filter(
    entry =>
      (group === 'all' || rosterGroups[group](entry)) &&
      matchesSearch(search, entry.name, entry.assignment?.routeCode, entry.assignment?.vanId),
  );
}
