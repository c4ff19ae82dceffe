import {isStaff, type PushMessage, type Role} from '@vanside/contract';
import type {Destination} from '@/shared/navigation';

/** The screen that a notification opens: its record, or the record's list when `subjectId` is null. */
export function getDestination({subject, subjectId: id}: PushMessage, role: Role): Destination {
  switch (subject) {
    case 'assignment':
      return ['Home'];
    case 'roster':
      return ['Roster'];
    case 'bag-order':
      return ['BagOrder'];
    case 'score':
      return ['Score', {weekStart: id ?? undefined}];
    case 'document':
      return id ? ['Document', {id}] : ['DocumentList'];
    case 'inspection':
      return id ? ['InspectionReport', {id}] : ['Reviews', {panel: 'inspections'}];
    case 'thread':
      if (id) return ['Thread', {threadId: id}];
      return isStaff(role) ? ['Inbox'] : ['Messages'];
    case 'request':
      if (id) return ['Request', {id}];
      return isStaff(role) ? ['Approvals'] : ['Requests'];
    case 'safety-event':
      if (id) return ['SafetyEvent', {id}];
      return isStaff(role) ? ['Reviews', {panel: 'safety'}] : ['Safety'];
  }
}
