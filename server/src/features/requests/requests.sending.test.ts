import {randomUUID} from 'node:crypto';
import {DAY_MS, routes} from '@vanside/contract';
import {beforeEach, expect, test} from 'vitest';
import {startTestServer} from '../../../test/harness';
import {REASON, decideRequest, sendRequest} from '../../../test/requests';

const server = await startTestServer();
beforeEach(() => server.clock.set('2031-05-10T18:00:00Z'));

const timeOff = (from, to) => ({
  type: 'TimeOff',
  startDate: `2031-05-${from}`,
  endDate: `2031-05-${to}`,
});
const callOut = startDate => ({type: 'CallOut', startDate});

test('a driver lists their own requests, newest first', async () => {
  const {driver, otherDriver} = await server.createFleet();
  expect((await sendRequest(driver, timeOff(10, 12))).status).toBe(201);
  await sendRequest(driver, {type: 'Concern'});
  await sendRequest(otherDriver, callOut('2031-05-10'));

  expect((await driver.call(routes.listRequests)).items).toMatchObject([
    {type: 'Concern', startDate: null, endDate: null},
    {...timeOff(10, 12), reason: REASON, status: 'Pending', reviewerId: null},
  ]);
});

test.each([
  [timeOff(14, 12), {endDate: "The end date can't be before the start date."}],
  [timeOff('09', 12), {startDate: "Time off can't start in the past."}],
  [{...timeOff(12, 12), endDate: null}, {endDate: 'Choose an end date.'}],
  [
    {...timeOff(12, 12), endDate: '2033-01-01'},
    {endDate: 'One request can cover at most 366 days.'},
  ],
  [callOut(undefined), {startDate: 'A call-out is for today or tomorrow.'}],
  [{...timeOff(10, 11), type: 'CallOut'}, {endDate: 'A call-out covers one day.'}],
  [{type: 'Concern', reason: ' Too short '}, {reason: 'Give a reason of at least 10 characters.'}],
  [
    {type: 'Concern', reason: 'x'.repeat(1_001)},
    {reason: 'The reason can be at most 1,000 characters.'},
  ],
])('invalid request %# is refused at its field', async (request, fields) => {
  const {driver} = await server.createFleet();
  const {status, body} = await sendRequest(driver, request);
  expect([status, body.error.fields]).toEqual([400, fields]);
});

test('time off that overlaps pending or approved time off is refused, naming the dates', async () => {
  const {driver, otherDriver, hr} = await server.createFleet();
  const {body: first} = await sendRequest(driver, timeOff(12, 15));
  const refusalOf = async request => (await sendRequest(driver, request)).body.error.message;

  expect(await refusalOf(timeOff(15, 18))).toBe(
    'This overlaps your pending time off for May 12 – May 15.',
  );
  await decideRequest(hr, first.id, 'Approved');
  expect(await refusalOf(timeOff(10, 12))).toBe(
    'This overlaps your approved time off for May 12 – May 15.',
  );
  expect((await sendRequest(driver, timeOff(16, 18))).status).toBe(201);
  expect((await sendRequest(otherDriver, timeOff(12, 15))).status).toBe(201);
});

test('denied and cancelled days can be asked for again', async () => {
  const {driver, hr} = await server.createFleet();
  const ask = () => sendRequest(driver, timeOff(12, 15));
  await decideRequest(hr, (await ask()).body.id, 'Denied', 'Peak week.');
  await driver.call(routes.cancelRequest, {params: {id: (await ask()).body.id}});
  expect((await ask()).status).toBe(201);
});

test('of overlapping requests that arrive at once, one is taken', async () => {
  const {driver} = await server.createFleet();
  const answers = await Promise.all(
    [11, 12, 13, 14, 15].map(day => sendRequest(driver, timeOff(day, 15))),
  );
  expect(answers.map(({status}) => status).sort()).toEqual([201, 409, 409, 409, 409]);
});

test('a day is called out once', async () => {
  const {driver} = await server.createFleet();
  await sendRequest(driver, callOut('2031-05-11'));
  const {status, body} = await sendRequest(driver, callOut('2031-05-11'));
  expect([status, body.error.message]).toEqual([409, 'You already called out for May 11.']);
});

test('a retry after a lost reply makes no second request, even on the next day', async () => {
  const {driver} = await server.createFleet();
  const request = {...callOut('2031-05-10'), clientId: randomUUID()};
  const answers = await Promise.all([sendRequest(driver, request), sendRequest(driver, request)]);
  server.clock.advance(DAY_MS);
  answers.push(await sendRequest(await server.signIn(driver), request));

  expect(answers.map(({status}) => status).sort()).toEqual([200, 200, 201]);
  expect(new Set(answers.map(({body}) => body.id)).size).toBe(1);
});

// In Los Angeles, 24 hours after the first of these is two dates on, and after the second the same date.
test.each([
  ['23:30 before the clocks go forward', '2027-03-14T07:30:00Z', '2027-03', [12, 13, 14, 15]],
  ['00:30 before the clocks go back', '2027-11-07T07:30:00Z', '2027-11', ['06', '07', '08', '09']],
])(
  'at %s, a call-out is for the fleet’s today or tomorrow',
  async (_when, instant, month, days) => {
    server.clock.set(instant);
    const {driver} = await server.createFleet();
    const dates = days.map(day => `${month}-${day}`);
    const answers = await Promise.all(dates.map(date => sendRequest(driver, callOut(date))));

    expect(answers.map(({status}) => status)).toEqual([400, 201, 201, 400]);
    expect(answers[2].body.startDate).toBe(dates[2]);
  },
);
