import {routes} from '@vanside/contract';
import {describe, expect, test} from 'vitest';
import {startTestServer} from '../../../test/harness';
import {createSafetyFleet, getEvent} from '../../../test/safety-fleet';
import {sql} from '../../platform/db';

const server = await startTestServer();

const disputeEvent = (driver, {id}, reason = 'A car cut in') =>
  driver.attempt(routes.disputeSafetyEvent, {params: {id}, body: {reason}});
const decideEvent = (staff, {id}, outcome, comment = 'Watched the clip') =>
  staff.attempt(routes.decideSafetyEvent, {params: {id}, body: {outcome, comment}});
const listNotifications = ({id}) =>
  server.db.all(sql`select title from notifications where person_id = ${id} order by created_at`);

async function createFleetWithEvent() {
  const fleet = await createSafetyFleet(server);
  return {...fleet, event: await fleet.createEvent({occurredAt: '2025-03-04T20:00:00Z'})};
}

describe('a dispute', () => {
  test('shows its reason to staff', async () => {
    const {driver, hr, event} = await createFleetWithEvent();

    await disputeEvent(driver, event);

    expect(await getEvent(hr, event)).toMatchObject({
      state: 'Disputed',
      disputeReason: 'A car cut in',
    });
    expect(await hr.call(routes.countSafetyDisputes)).toEqual({count: 1});
  });

  test('that is repeated notifies the dispatcher once', async () => {
    const {driver, dispatcher, event} = await createFleetWithEvent();

    const responses = await Promise.all([disputeEvent(driver, event), disputeEvent(driver, event)]);

    expect(responses).toMatchObject([{status: 200}, {status: 200}]);
    expect(await listNotifications(dispatcher)).toEqual([{title: 'Safety event disputed'}]);
  });

  test('needs a reason', async () => {
    const {driver, event} = await createFleetWithEvent();

    expect((await disputeEvent(driver, event, '  ')).status).toBe(400);
  });

  test('is allowed after a review', async () => {
    const {driver, event} = await createFleetWithEvent();
    await driver.call(routes.reviewSafetyEvent, {params: event});

    expect((await disputeEvent(driver, event)).body.state).toBe('Disputed');
  });

  test('cannot be made twice', async () => {
    const {driver, dispatcher, event} = await createFleetWithEvent();
    await disputeEvent(driver, event);
    await decideEvent(dispatcher, event, 'Upheld');

    expect((await disputeEvent(driver, event, 'Another reason')).status).toBe(409);
  });

  test('reopens an event that was upheld before the driver answered', async () => {
    const {driver, dispatcher, event} = await createFleetWithEvent();
    await decideEvent(dispatcher, event, 'Upheld');

    expect((await disputeEvent(driver, event)).body).toMatchObject({
      state: 'Disputed',
      decisionComment: null,
    });
  });

  test('by another driver is refused', async () => {
    const {otherDriver, event} = await createFleetWithEvent();

    expect((await disputeEvent(otherDriver, event)).status).toBe(404);
  });
});

describe('a decision', () => {
  const METRICS = {completionPct: 100, onTimePct: 100, packagesPerStop: 2};
  const weekStart = '2025-03-02';
  const saveCountedScore = ({dispatcher, driver}) =>
    dispatcher.call(routes.saveScore, {params: {id: driver.id, weekStart}, body: METRICS});

  test('shows its comment and author to the driver', async () => {
    const {driver, dispatcher, event} = await createFleetWithEvent();
    await disputeEvent(driver, event);

    await decideEvent(dispatcher, event, 'Upheld');

    expect(await getEvent(driver, event)).toMatchObject({
      state: 'Upheld',
      decisionComment: 'Watched the clip',
      deciderName: 'Luis Ortega',
    });
  });

  test('that is repeated notifies the driver once', async () => {
    const {driver, dispatcher, event} = await createFleetWithEvent();

    await decideEvent(dispatcher, event, 'Dismissed');
    await decideEvent(dispatcher, event, 'Dismissed');

    expect(await listNotifications(driver)).toEqual([
      {title: 'New safety event'},
      {title: 'A decision on your safety event'},
    ]);
  });

  test('by another fleet is refused', async () => {
    const {event} = await createFleetWithEvent();
    const otherFleet = await server.createFleet();

    expect((await decideEvent(otherFleet.dispatcher, event, 'Dismissed')).status).toBe(404);
  });

  test('to dismiss removes the event from a counted score', async () => {
    const fleet = await createFleetWithEvent();
    expect(await saveCountedScore(fleet)).toMatchObject({overall: 97});

    const {body} = await decideEvent(fleet.dispatcher, fleet.event, 'Dismissed');

    expect(body.score).toEqual({overall: 100, safetyEvents: 0, safetySource: 'counted'});
  });

  test("is forbidden on the caller's own event after a role change", async () => {
    const {driver, hr, event} = await createFleetWithEvent();
    await hr.call(routes.updatePerson, {params: {id: driver.id}, body: {role: 'Dispatcher'}});

    const {status} = await decideEvent(await server.signIn(driver), event, 'Dismissed');

    expect(status).toBe(403);
  });

  test('to uphold a dismissed event counts it again', async () => {
    const fleet = await createFleetWithEvent();
    await saveCountedScore(fleet);
    await decideEvent(fleet.dispatcher, fleet.event, 'Dismissed');

    const {body} = await decideEvent(fleet.hr, fleet.event, 'Upheld');

    expect(body).toMatchObject({dismissedAt: null, score: {overall: 97}});
  });

  test('to dismiss leaves an imported count unchanged', async () => {
    const {link, dispatcher, event} = await createFleetWithEvent();
    const score = {driverExternalId: 'D-001', weekStart, ...METRICS, safetyEvents: 1};
    await link.call(routes.linkScores, {body: {items: [score]}});

    const {body} = await decideEvent(dispatcher, event, 'Dismissed');

    expect(body.score).toEqual({overall: 97, safetyEvents: 1, safetySource: 'imported'});
  });
});
