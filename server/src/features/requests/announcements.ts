import {HR_ONLY, dateInWords, type HrRequest} from '@vanside/contract';
import type {Db} from '../../platform/db';
import {announceChange, hrAnd, staffAnd} from '../../platform/live';
import {notify, notifyStaff} from '../notifications';
import {emitWebhooks} from '../webhooks';

// Everything that leaves this feature passes through here. Dispatchers, lock screens and webhooks
// get who is off and when: never a reason, a comment or a sign that a concern exists.

type Announcement = (tx: Db, fleetId: string, request: HrRequest, now: Date) => Promise<void>;

function refreshScreens(tx: Db, fleetId: string, {type, status, driverId}: HrRequest) {
  const showsOnRoster = type === 'CallOut' || (type === 'TimeOff' && status === 'Approved');
  announceChange(tx, (showsOnRoster ? staffAnd : hrAnd)(fleetId, [driverId]), 'requests');
}

const callOutDateOf = ({type, startDate}: HrRequest) => (type === 'CallOut' ? startDate : null);
const dayInFull = (date: string) => dateInWords(date, 'dddd, MMM D');

async function tellStaffOfCallOut(
  tx: Db,
  fleetId: string,
  {id, driverId}: HrRequest,
  words: {title: string; body: string},
  now: Date,
) {
  const notice = {...words, kind: 'call-out', aboutPersonId: driverId} as const;
  await notifyStaff(
    tx,
    fleetId,
    ['Dispatcher'],
    {...notice, subject: 'roster', subjectId: null},
    now,
  );
  await notifyStaff(tx, fleetId, HR_ONLY, {...notice, subject: 'request', subjectId: id}, now);
}

export const announceSent: Announcement = async (tx, fleetId, request, now) => {
  const {id, driverId, driverName} = request;
  refreshScreens(tx, fleetId, request);

  const date = callOutDateOf(request);
  if (date) {
    const words = {title: `${driverName} called out`, body: `Not working ${dayInFull(date)}.`};
    await tellStaffOfCallOut(tx, fleetId, request, words, now);
    const data = {requestId: id, date};
    await emitWebhooks(tx, fleetId, [{type: 'call_out.made', personId: driverId, data}], now);
  } else {
    const notice = {
      kind: 'hr',
      title: 'New request',
      body: 'A request is waiting in Approvals.',
      subject: 'request',
      subjectId: id,
      aboutPersonId: driverId,
    } as const;
    await notifyStaff(tx, fleetId, HR_ONLY, notice, now);
  }
};

export const announceDecided: Announcement = async (tx, fleetId, request, now) => {
  const {id, driverId, status, startDate, endDate} = request;
  refreshScreens(tx, fleetId, request);

  const notice = {
    personId: driverId,
    kind: 'hr',
    title: 'HR answered your request',
    body: 'Open it to see the decision.',
    subject: 'request',
    subjectId: id,
  } as const;
  await notify(tx, [notice], now);

  // Only time off has both dates.
  if (startDate && endDate && status !== 'Pending') {
    const data = {requestId: id, status, startDate, endDate};
    await emitWebhooks(tx, fleetId, [{type: 'time_off.decided', personId: driverId, data}], now);
  }
};

export const announceCancelled: Announcement = async (tx, fleetId, request, now) => {
  refreshScreens(tx, fleetId, request);

  const date = callOutDateOf(request);
  if (!date) return;
  const title = `${request.driverName} cancelled a call-out`;
  await tellStaffOfCallOut(
    tx,
    fleetId,
    request,
    {title, body: `Available ${dayInFull(date)}.`},
    now,
  );
};
