import {countOf, formatRouteSummary, rosterStandingOf, type RosterEntry} from '@vanside/contract';
import type {Tone} from '@/components/ui/theme';

interface Mark {
  label: string;
  tone: Tone;
}

interface RowFace {
  subtitle: string;
  badge?: Mark;
  offer?: 'assign' | 'handOver';
}

const CALLED_OUT: Mark = {label: 'Called out', tone: 'danger'};
const TIME_OFF: Mark = {label: 'Time off', tone: 'info'};
const INACTIVE: Mark = {label: 'Inactive', tone: 'neutral'};

function whyAway({active, role, absence}: RosterEntry): Mark {
  if (!active) return INACTIVE;
  if (role !== 'Driver') return {label: role, tone: 'neutral'};
  return absence === 'CallOut' ? CALLED_OUT : TIME_OFF;
}

/** What a person's row says, and what it offers to do about it. */
export function rowFaceOf(entry: RosterEntry, isToday: boolean): RowFace {
  const {role, assignment, inspection} = entry;
  const subtitle = assignment ? formatRouteSummary(assignment) : 'No route';

  switch (rosterStandingOf(entry)) {
    case 'needsCover':
      return {
        subtitle: `${assignment?.routeCode} needs cover`,
        badge: whyAway(entry),
        offer: 'handOver',
      };
    case 'failed':
      return {
        subtitle,
        badge: {label: countOf(inspection?.openDefects ?? 0, 'fail'), tone: 'danger'},
      };
    case 'noRoute':
      return {subtitle, offer: 'assign'};
    case 'notSeen':
      return {subtitle, badge: {label: 'Not seen', tone: 'caution'}};
    case 'inspectionDue':
      return {
        subtitle,
        badge: isToday ? {label: 'Due', tone: 'caution'} : {label: 'Seen', tone: 'good'},
      };
    case 'routed':
      return {subtitle, badge: {label: 'Ready', tone: 'good'}};
    case 'calledOut':
    case 'timeOff':
      return {subtitle, badge: whyAway(entry)};
    case 'staff':
      return {subtitle: role};
    case 'inactive':
      return {subtitle: role, badge: INACTIVE};
  }
}
