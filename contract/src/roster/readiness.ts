import type {RosterEntry} from './schemas';

const canDrive = ({role, active}: RosterEntry) => active && role === 'Driver';
const isExpected = (entry: RosterEntry) => canDrive(entry) && !entry.absence;
const isRouted = (entry: RosterEntry) => isExpected(entry) && entry.assignment !== null;

/** The groups that the roster counts and filters by. A person can be in several. */
export const rosterGroups = {
  all: entry => entry.active || entry.assignment !== null,
  routed: isRouted,
  noRoute: entry => isExpected(entry) && !entry.assignment,
  needsCover: entry => !isExpected(entry) && entry.assignment !== null,
  notSeen: entry => isRouted(entry) && !entry.assignment?.isSeen,
  inspectionDue: entry => isRouted(entry) && !entry.inspection,
  inspected: entry => entry.inspection !== null,
  failed: entry => Boolean(entry.inspection?.openDefects),
  calledOut: entry => canDrive(entry) && entry.absence === 'CallOut',
  timeOff: entry => canDrive(entry) && entry.absence === 'TimeOff',
  staff: entry => entry.active && entry.role !== 'Driver',
  inactive: entry => !entry.active,
} satisfies Record<string, (entry: RosterEntry) => boolean>;
export type RosterGroup = keyof typeof rosterGroups;

/** Most pressing first, which is the order of the roster. */
export const ROSTER_STANDINGS = [
  'needsCover',
  'failed',
  'noRoute',
  'notSeen',
  'inspectionDue',
  'routed',
  'calledOut',
  'timeOff',
  'staff',
  'inactive',
] as const satisfies RosterGroup[];
export type RosterStanding = (typeof ROSTER_STANDINGS)[number];

/** The one thing that dispatch most needs to know about this person's day. */
export const rosterStandingOf = (entry: RosterEntry): RosterStanding =>
  ROSTER_STANDINGS.find(standing => rosterGroups[standing](entry)) ?? 'inactive';
