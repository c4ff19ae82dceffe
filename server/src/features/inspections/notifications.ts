import {hasFailed, itemsInWords, type Inspection} from '@vanside/contract';
import type {Caller} from '../../platform/caller';
import type {Db} from '../../platform/db';
import {staffAnd} from '../../platform/live';
import {markSubjectRead, notifyStaff, type Notice} from '../notifications';

export function notifyFailedInspection(tx: Db, driver: Caller, inspection: Inspection, now: Date) {
  const {id, vanId, items} = inspection;
  const failedItems = items.filter(hasFailed).map(({item}) => item);
  const notice: Notice = {
    kind: 'inspection',
    title: `${vanId ? `Van ${vanId}` : 'A van'} failed its inspection`,
    body: `${itemsInWords(failedItems)}, reported by ${driver.name}`,
    subject: 'inspection',
    subjectId: id,
    aboutPersonId: driver.personId,
  };
  return notifyStaff(tx, driver.fleetId, ['Dispatcher'], notice, now);
}

export function markInspectionNotificationsRead(tx: Db, fleetId: string, id: string, now: Date) {
  return markSubjectRead(tx, staffAnd(fleetId), {subject: 'inspection', subjectId: id}, now);
}
