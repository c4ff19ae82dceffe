import {addDays, routes, weekStartOf} from '@vanside/contract';
import {expect, test} from 'vitest';
import {startTestServer} from '../../../test/harness';
import {reportCrackedMirror} from '../../../test/inspections';
import {createCallOut} from '../../../test/requests';
import {sql} from '../../platform/db';

const server = await startTestServer();

const NOTHING = {
  assignment: null,
  nextAssignment: null,
  inspection: null,
  vanDefects: 0,
  score: null,
  toSign: null,
  toReview: null,
  absence: null,
};

test("a full day comes in one small answer, and none of it in another driver's", async () => {
  const {id: fleetId, driver, otherDriver, dispatcher, today} = await server.createFleet();
  const date = today();
  const assign = (days: number) =>
    dispatcher.call(routes.assignRoute, {
      params: {id: driver.id, date: addDays(date, days)},
      body: {
        routeCode: '路'.repeat(40),
        station: '站'.repeat(100),
        staging: '区'.repeat(100),
        shiftStart: '09:50',
        vanId: 'V-218',
      },
    });
  const [, assignment, nextAssignment] = await Promise.all([-1, 0, 3, 5].map(assign));
  const inspection = await reportCrackedMirror(driver, 'V-218');
  const absence = await createCallOut(driver, addDays(date, 1));
  const document = {driverId: driver.id, body: 'Keep a safe distance.'};
  await dispatcher.call(routes.issueDocument, {body: {...document, kind: 'WriteUp'}});
  const plan = await dispatcher.call(routes.issueDocument, {
    body: {...document, kind: 'CorrectiveAction', goals: 'No events', dueDate: addDays(date, 14)},
  });
  await server.db.run(sql`
    insert into weekly_scores (fleet_id, driver_id, week_start, overall, tier)
    select ${fleetId}, ${driver.id}, ${weekStartOf(date)}::date - days, overall, tier
    from (values (0, null, null), (7, 88, 'Great'), (14, 85, 'Great')) week(days, overall, tier)`);
  await server.db.run(sql`
    insert into safety_events (fleet_id, driver_id, external_id, type, severity, occurred_at, date)
    select ${fleetId}, ${driver.id}, days, 'Speeding', 'Low', ${date}::date - days, ${date}::date - days
    from unnest(array[1, 2, 40]) days`);

  const {body, bytes} = await driver.attempt(routes.getToday);
  expect(body).toMatchObject({
    date,
    assignment,
    nextAssignment,
    inspection: {id: inspection.id, failCount: 1},
    vanDefects: 1,
    score: {overall: 88, tier: 'Great', change: 3},
    toSign: {count: 2, id: plan.id, dueDate: plan.dueDate},
    toReview: {count: 2},
    absence: {id: absence.id, type: 'CallOut'},
  });
  expect(bytes.length).toBeLessThan(5_000);
  expect(await otherDriver.call(routes.getToday)).toEqual({date, ...NOTHING});
});
