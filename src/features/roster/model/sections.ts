import {
  rosterStandingOf,
  formatNumber,
  type RosterEntry,
  type RosterStanding,
} from '@vanside/contract';

const SECTION_NAMES: Record<RosterStanding, string> = {
  needsCover: 'Need you',
  failed: 'Need you',
  noRoute: 'Need you',
  notSeen: 'Not ready',
  inspectionDue: 'Not ready',
  routed: 'Ready',
  calledOut: 'Off',
  timeOff: 'Off',
  staff: 'Staff',
  inactive: 'Inactive',
};

function getSectionName(entry: RosterEntry, isToday: boolean): string {
  const standing = rosterStandingOf(entry);
  // No inspection is due on a future date.
  return SECTION_NAMES[standing === 'inspectionDue' && !isToday ? 'routed' : standing];
}

/** Returns a function that gets the section title of any of `entries`, such as "Ready · 14". */
export function createSectionTitleGetter(entries: RosterEntry[], isToday: boolean) {
  const countsByName = new Map<string, number>();
  for (const entry of entries) {
    const name = getSectionName(entry, isToday);
    countsByName.set(name, (countsByName.get(name) ?? 0) + 1);
  }
  const titlesByName = new Map(
    [...countsByName].map(([name, count]) => [name, `${name} · ${formatNumber(count)}`]),
  );
  return (entry: RosterEntry) => titlesByName.get(getSectionName(entry, isToday)) ?? '';
}
