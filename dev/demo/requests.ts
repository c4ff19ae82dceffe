import {addDays, type RequestDecision, type RequestType} from '@vanside/contract';
import {createRequest} from '../../server/src/features/requests/create';
import {decideRequest} from '../../server/src/features/requests/transitions';
import {sql, type Db} from '../../server/src/platform/db';
import type {DemoFleet, DemoSeed} from './fleet';

interface DemoRequest {
  driverIndex: number;
  type: RequestType;
  /** Days from today, as are `startDay` and `endDay`. */
  sentDay: number;
  startDay?: number;
  endDay?: number;
  reason: string;
  decision?: RequestDecision;
}

const EARLIER_REQUESTS: DemoRequest[] = [
  {
    driverIndex: 0,
    type: 'CallOut',
    sentDay: -34,
    startDay: -34,
    reason: 'I woke up with a fever.',
    decision: {status: 'Approved'},
  },
  {
    driverIndex: 0,
    type: 'TimeOff',
    sentDay: -26,
    startDay: -17,
    endDay: -16,
    reason: 'A long weekend at the coast.',
    decision: {
      status: 'Denied',
      comment: 'Four drivers are already off on those days. Could another week work?',
    },
  },
  {
    driverIndex: 13,
    type: 'TimeOff',
    sentDay: -14,
    startDay: 0,
    endDay: 0,
    reason: 'I am moving to a new apartment.',
    decision: {status: 'Approved'},
  },
  {
    driverIndex: 0,
    type: 'TimeOff',
    sentDay: -5,
    startDay: 20,
    endDay: 23,
    reason: "My sister's wedding in Portland.",
    decision: {status: 'Approved', comment: 'Enjoy the wedding!'},
  },
  {
    driverIndex: 9,
    type: 'Concern',
    sentDay: -2,
    reason:
      'The lights in the north lot have been out for a week. Walking to my car after a late route does not feel safe.',
  },
  {
    driverIndex: 1,
    type: 'TimeOff',
    sentDay: -1,
    startDay: 21,
    endDay: 25,
    reason: 'My father has surgery and I am driving him.',
  },
  {
    driverIndex: 0,
    type: 'TimeOff',
    sentDay: -3,
    startDay: 41,
    endDay: 41,
    reason: 'Dentist in the morning, then the DMV.',
  },
];

const TODAYS_CALL_OUT: DemoRequest = {
  driverIndex: 2,
  type: 'CallOut',
  sentDay: 0,
  startDay: 0,
  reason: "My daughter is sick and can't go to daycare.",
};

async function seedRequest(tx: Db, fleet: DemoFleet, demoRequest: DemoRequest) {
  const {driverIndex, type, sentDay, startDay, endDay, reason, decision} = demoRequest;
  const driver = fleet.drivers[driverIndex];
  if (!driver) return;

  const getDate = (day?: number) => (day === undefined ? null : addDays(fleet.today, day));
  const body = {type, reason, startDate: getDate(startDay), endDate: getDate(endDay)};
  const {request} = await createRequest(tx, driver, body, fleet.at(sentDay, '06:52'));
  if (decision) await decideRequest(tx, fleet.hr, request.id, decision, fleet.at(sentDay, '11:30'));
}

export const seedRequests: DemoSeed = (fleet, {db}) =>
  db.transaction(async tx => {
    const {requestCount, todaysCallOutCount} = await tx.one<{
      requestCount: number;
      todaysCallOutCount: number;
    }>(sql`
      select count(*) as request_count,
        count(*) filter (where type = 'CallOut' and start_date = ${fleet.today}) as todays_call_out_count
      from hr_requests where fleet_id = ${fleet.fleetId}`);
    if (requestCount === 0) {
      for (const request of EARLIER_REQUESTS) await seedRequest(tx, fleet, request);
    }
    if (todaysCallOutCount === 0) await seedRequest(tx, fleet, TODAYS_CALL_OUT);
  });
