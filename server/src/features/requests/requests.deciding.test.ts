import {routes} from '@vanside/contract';
import {expect, test} from 'vitest';
import {startTestServer} from '../../../test/harness';
import {decideRequest, sendRequest} from '../../../test/requests';
import {startWebhookReceiver} from '../../../test/webhooks';
import {sql} from '../../platform/db';

const server = await startTestServer({allowedHosts: ['127.0.0.1']});
server.clock.set('2031-05-10T18:00:00Z');

const TIME_OFF = {type: 'TimeOff', startDate: '2031-05-11', endDate: '2031-05-13'};
const CALL_OUT = {type: 'CallOut', startDate: '2031-05-11'};
const CONCERN = {type: 'Concern'};

const send = async (driver, request) => (await sendRequest(driver, request)).body.id;
const cancel = (driver, id) => driver.attempt(routes.cancelRequest, {params: {id}});
const noticesOf = ({id}) =>
  server.db.all(
    sql`select kind, title, body from notifications where person_id = ${id} order by created_at`,
  );

test('a decision reaches the driver, and the lock screen does not give it away', async () => {
  const {driver, hr} = await server.createFleet();
  const id = await send(driver, TIME_OFF);
  expect((await decideRequest(hr, id, 'Denied', ' ')).body.error.fields).toEqual({
    comment: 'Tell the driver why it was denied.',
  });
  await decideRequest(hr, id, 'Denied', 'Peak week.');

  expect(await driver.call(routes.getRequest, {params: {id}})).toMatchObject({
    status: 'Denied',
    reviewerName: 'Hana Sato',
    reviewerComment: 'Peak week.',
  });
  expect(await noticesOf(driver)).toEqual([
    {kind: 'hr', title: 'HR answered your request', body: 'Open it to see the decision.'},
  ]);
});

test('a request is decided once, and the second reviewer is told by whom', async () => {
  const {driver, hr, add} = await server.createFleet();
  const colleague = await add({name: 'Omar Farouk', role: 'HR'});
  const id = await send(driver, TIME_OFF);

  const answers = await Promise.all(
    [hr, colleague].map(reviewer => decideRequest(reviewer, id, 'Approved')),
  );

  const [winner, loser] = answers.sort((one, other) => one.status - other.status);
  expect([winner.status, loser.status]).toEqual([200, 409]);
  expect(loser.body.error.message).toBe(
    `${winner.body.reviewerName} already approved this request.`,
  );
  expect(await noticesOf(driver)).toHaveLength(1);
  expect((await cancel(driver, id)).status).toBe(409);
});

test('only its driver cancels a request, after which it cannot be decided', async () => {
  const {driver, otherDriver, hr} = await server.createFleet();
  const id = await send(driver, TIME_OFF);
  expect((await cancel(otherDriver, id)).status).toBe(404);
  expect((await cancel(driver, id)).body).toMatchObject({
    status: 'Pending',
    cancelledAt: expect.any(String),
  });
  expect((await cancel(driver, id)).status).toBe(200);
  expect((await decideRequest(hr, id, 'Approved')).body.error.message).toBe(
    'Maya Chen cancelled this request.',
  );
});

test('a driver who moves to HR cannot decide their own request', async () => {
  const {driver} = await server.createFleet();
  const id = await send(driver, TIME_OFF);
  await server.db.run(sql`update people set role = 'HR' where id = ${driver.id}`);
  expect((await decideRequest(await server.signIn(driver), id, 'Approved')).status).toBe(403);
});

test('approvals page through call-outs, then other waiting requests, then settled ones', async () => {
  const {driver, otherDriver, hr} = await server.createFleet();
  const callOut = await send(driver, CALL_OUT);
  const concern = await send(driver, CONCERN);
  const settled = await send(otherDriver, CALL_OUT);
  await decideRequest(hr, settled, 'Approved');

  const first = await hr.call(routes.listApprovals, {query: {limit: 2}});
  const second = await hr.call(routes.listApprovals, {query: {cursor: first.nextCursor}});
  expect([...first.items, ...second.items].map(({id}) => id)).toEqual([callOut, concern, settled]);
  expect(await hr.call(routes.countApprovals)).toEqual({
    total: 2,
    timeOff: 0,
    callOuts: 1,
    concerns: 1,
  });
});

test('HR sees who else is off on those days, and the driver does not', async () => {
  const {driver, otherDriver, hr, add} = await server.createFleet();
  const third = await add({name: 'Ana Ruiz', role: 'Driver'});
  await send((await server.createFleet()).driver, TIME_OFF);
  await send(otherDriver, CALL_OUT);
  await send(otherDriver, {...TIME_OFF, startDate: '2031-05-14', endDate: '2031-05-15'});
  await decideRequest(hr, await send(third, TIME_OFF), 'Denied', 'Peak week.');
  await decideRequest(hr, await send(third, {...TIME_OFF, startDate: '2031-05-13'}), 'Approved');
  const params = {id: await send(driver, TIME_OFF)};

  expect((await hr.call(routes.getRequest, {params})).othersOff).toMatchObject([
    {driverName: 'Theo Brandt', type: 'CallOut', status: 'Pending'},
    {driverName: 'Ana Ruiz', type: 'TimeOff', status: 'Approved'},
  ]);
  expect((await driver.call(routes.getRequest, {params})).othersOff).toEqual([]);
});

test('a dispatcher learns who is off and when, and nothing of a reason or a concern', async () => {
  const {driver, dispatcher, hr} = await server.createFleet();
  const [dispatchSocket, hrSocket] = [await dispatcher.connect(), await hr.connect()];
  const id = await send(driver, CONCERN);
  await hrSocket.next('changed');
  await decideRequest(hr, id, 'Approved', 'We will look into it.');
  expect(await dispatchSocket.drain()).toEqual([]);
  for (const route of [
    routes.listRequests,
    routes.listApprovals,
    routes.countApprovals,
    routes.getRequest,
  ]) {
    expect((await dispatcher.attempt(route, {params: {id}})).status).toBe(403);
  }

  await cancel(driver, await send(driver, CALL_OUT));
  const callOutNews = [
    {kind: 'call-out', title: 'Maya Chen called out', body: 'Not working Sunday, May 11.'},
    {kind: 'call-out', title: 'Maya Chen cancelled a call-out', body: 'Available Sunday, May 11.'},
  ];
  expect(await noticesOf(dispatcher)).toEqual(callOutNews);
  expect(await noticesOf(hr)).toEqual([
    {kind: 'hr', title: 'New request', body: 'A request is waiting in Approvals.'},
    ...callOutNews,
  ]);
});

test('webhooks carry the dates of call-outs and decided time off, and nothing else', async () => {
  const {id, driver, hr} = await server.createFleet();
  const receiver = await startWebhookReceiver(hr);
  const ids = [
    await send(driver, CALL_OUT),
    await send(driver, TIME_OFF),
    await send(driver, CONCERN),
  ];
  for (const requestId of ids) await decideRequest(hr, requestId, 'Approved', 'Take care.');
  await server.runJobs();

  const subject = {fleetId: id, personId: driver.id, externalId: 'D-001', payrollId: null};
  const payloads = receiver.requests.map(({body}) => JSON.parse(body).data);
  expect(new Set(payloads)).toEqual(
    new Set([
      {...subject, requestId: ids[0], date: '2031-05-11'},
      {
        ...subject,
        requestId: ids[1],
        status: 'Approved',
        startDate: '2031-05-11',
        endDate: '2031-05-13',
      },
    ]),
  );
});

test("a decision marks another reviewer's notification as read", async () => {
  const {driver, hr, add} = await server.createFleet();
  const otherReviewer = await add({name: 'Omar Farouk', role: 'HR'});
  const id = await send(driver, CALL_OUT);
  expect(await otherReviewer.call(routes.getUnreadNotifications)).toMatchObject({count: 1});

  await decideRequest(hr, id, 'Approved');
  expect(await otherReviewer.call(routes.getUnreadNotifications)).toMatchObject({count: 0});
});

test("a cancellation marks HR's notification as read", async () => {
  const {driver, hr} = await server.createFleet();
  const id = await send(driver, TIME_OFF);
  expect(await hr.call(routes.getUnreadNotifications)).toMatchObject({count: 1});

  await cancel(driver, id);
  expect(await hr.call(routes.getUnreadNotifications)).toMatchObject({count: 0});
});
