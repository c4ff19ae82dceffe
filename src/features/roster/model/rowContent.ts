import {countOf, formatRouteSummary, rosterStandingOf, type RosterEntry} from '@vanside/contract';
import type {Tone} from '@/components/ui/theme';
import {preventSegmentBreaks} from '@/shared/lib/lineBreaks';

interface RowBadge {
  label: string;
  tone: Tone;
}

interface RowContent {
  subtitle: string;
  badge?: RowBadge;
  action?: 'assign' | 'handOver' | 'openInspection';
}

const CALLED_OUT: RowBadge = {label: 'Called out', tone: 'danger'};
const TIME_OFF: RowBadge = {label: 'Time off', tone: 'info'};
const INACTIVE: RowBadge = {label: 'Inactive', tone: 'neutral'};

function getAbsenceBadge({active, role, absence}: RosterEntry): RowBadge {
  if (!active) return INACTIVE;
  if (role !== 'Driver') return {label: role, tone: 'neutral'};
  return absence === 'CallOut' ? CALLED_OUT : TIME_OFF;
}

/** The subtitle, badge and inline action of the row for `entry`. */
export function getRowContent(entry: RosterEntry, isToday: boolean): RowContent {
  const {role, assignment, inspection} = entry;
  const subtitle = assignment ? preventSegmentBreaks(formatRouteSummary(assignment)) : 'No route';

  switch (rosterStandingOf(entry)) {
    case 'needsCover':
      return {
        subtitle: `${assignment?.routeCode} needs cover`,
        badge: getAbsenceBadge(entry),
        action: 'handOver',
      };
    case 'failed':
      return {
        subtitle: entry.absence ? getAbsenceBadge(entry).label : subtitle,
        badge: {label: countOf(inspection?.openDefects ?? 0, 'fail'), tone: 'danger'},
        action: 'openInspection',
      };
    case 'noRoute':
      return {subtitle, action: 'assign'};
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
      return {subtitle, badge: getAbsenceBadge(entry)};
    case 'staff':
      return {subtitle: role};
    case 'inactive':
      return {subtitle: role, badge: INACTIVE};
  }
}
