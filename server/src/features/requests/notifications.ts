import {HR_ONLY, dateInWords, type HrRequest} from '@vanside/contract';
import type {Db} from '../../platform/db';
import {announceChange, hrAnd, staffAnd} from '../../platform/live';
import {markSubjectRead, notify, notifyStaff, type Notice} from '../notifications';
import {emitWebhooks} from '../webhooks';

// Every outbound effect of this feature is in this file. Dispatchers, lock screens and webhooks get
// the driver and the dates: never `reason`, `reviewerComment` or the existence of a Concern.

function announceRequestChange(tx: Db, fleetId: string, {type, status, driverId}: HrRequest) {
  const affectsRoster = type === 'CallOut' || (type === 'TimeOff' && status === 'Approved');
  announceChange(tx, (affectsRoster ? staffAnd : hrAnd)(fleetId, [driverId]), 'requests');
}

function markHrNotificationsRead(tx: Db, fleetId: string, {id}: HrRequest, now: Date) {
  return markSubjectRead(tx, hrAnd(fleetId), {subject: 'request', subjectId: id}, now);
}

const getCallOutDate = ({type, startDate}: HrRequest) => (type === 'CallOut' ? startDate : null);

const formatDate = (date: string) => dateInWords(date, 'dddd, MMM D');

const buildNotice = ({id, driverId}: HrRequest, title: string, body: string): Notice => ({
  kind: 'hr',
  title,
  body,
  subject: 'request',
  subjectId: id,
  aboutPersonId: driverId,
});

/** A dispatcher cannot open a request, so their copy of `notice` opens Roster. */
async function notifyStaffOfCallOut(tx: Db, fleetId: string, notice: Notice, now: Date) {
  const hrNotice: Notice = {...notice, kind: 'call-out'};
  const dispatcherNotice: Notice = {...hrNotice, subject: 'roster', subjectId: null};
  await notifyStaff(tx, fleetId, ['Dispatcher'], dispatcherNotice, now);
  await notifyStaff(tx, fleetId, HR_ONLY, hrNotice, now);
}

export async function notifyRequestCreated(tx: Db, fleetId: string, request: HrRequest, now: Date) {
  const {id, driverId, driverName} = request;
  announceRequestChange(tx, fleetId, request);

  const date = getCallOutDate(request);
  if (date) {
    const notice = buildNotice(
      request,
      `${driverName} called out`,
      `Not working ${formatDate(date)}.`,
    );
    await notifyStaffOfCallOut(tx, fleetId, notice, now);
    const data = {requestId: id, date};
    await emitWebhooks(tx, fleetId, [{type: 'call_out.made', personId: driverId, data}], now);
  } else {
    const notice = buildNotice(request, 'New request', 'A request is waiting in Approvals.');
    await notifyStaff(tx, fleetId, HR_ONLY, notice, now);
  }
}

export async function notifyRequestDecided(tx: Db, fleetId: string, request: HrRequest, now: Date) {
  const {id, driverId, status, startDate, endDate} = request;
  await markHrNotificationsRead(tx, fleetId, request, now);
  announceRequestChange(tx, fleetId, request);

  const notice = buildNotice(request, 'HR answered your request', 'Open it to see the decision.');
  await notify(tx, [{...notice, personId: driverId}], now);

  // Only TimeOff has both dates.
  if (startDate && endDate && status !== 'Pending') {
    const data = {requestId: id, status, startDate, endDate};
    await emitWebhooks(tx, fleetId, [{type: 'time_off.decided', personId: driverId, data}], now);
  }
}

export async function notifyRequestCancelled(
  tx: Db,
  fleetId: string,
  request: HrRequest,
  now: Date,
) {
  await markHrNotificationsRead(tx, fleetId, request, now);
  announceRequestChange(tx, fleetId, request);

  const date = getCallOutDate(request);
  if (!date) return;
  const title = `${request.driverName} cancelled a call-out`;
  const notice = buildNotice(request, title, `Available ${formatDate(date)}.`);
  await notifyStaffOfCallOut(tx, fleetId, notice, now);
}
