import {HOUR_MS, addDays, instantOf, routes} from '@vanside/contract';
import {afterEach, expect, test} from 'vitest';
import {assignRoute} from '../../../test/assignments';
import {startTestServer} from '../../../test/harness';

// The fleet is in Los Angeles, most of a day behind this server.
process.env.TZ = 'Pacific/Auckland';

const server = await startTestServer();
afterEach(server.clock.reset);

async function driverWithShiftsOn(...dates: string[]) {
  const {dispatcher, driver} = await server.createFleet({timezone: 'America/Los_Angeles'});
  for (const date of dates) {
    await assignRoute(dispatcher, driver, date, {routeCode: `R ${date}`, shiftStart: '07:00'});
  }
  return (instant: string) => {
    server.clock.set(instant);
    return server.signIn(driver);
  };
}

test("the day turns at the fleet's midnight, not the server's or UTC's", async () => {
  expect(new Date('2027-01-08T07:59:00Z').getHours()).toBe(20);
  const driverAt = await driverWithShiftsOn('2027-01-07', '2027-01-08');

  expect(await (await driverAt('2027-01-08T07:59:00Z')).call(routes.getToday)).toMatchObject({
    date: '2027-01-07',
    assignment: {date: '2027-01-07', shiftStart: '07:00'},
    nextAssignment: {date: '2027-01-08'},
  });
  const afterMidnight = await driverAt('2027-01-08T08:00:00Z');
  const {assignment, nextAssignment} = await afterMidnight.call(routes.getToday);
  expect([assignment?.date, nextAssignment]).toEqual(['2027-01-08', null]);
  expect(await afterMidnight.call(routes.getMyAssignment)).toEqual({assignment});
});

test.each([
  {date: '2027-03-14', eveningBefore: '2027-03-13T22:00:00-08:00', hoursToGo: 8},
  {date: '2027-11-07', eveningBefore: '2027-11-06T22:00:00-07:00', hoursToGo: 10},
])(
  'a 07:00 shift is $hoursToGo hours after 22:00 when the clocks change on $date',
  async ({date, eveningBefore, hoursToGo}) => {
    const driver = await (await driverWithShiftsOn(date))(eveningBefore);
    const {clock} = await driver.call(routes.getMe);

    expect(await driver.call(routes.getToday)).toMatchObject({
      date: addDays(date, -1),
      assignment: null,
      nextAssignment: {date, shiftStart: '07:00'},
    });
    const start = instantOf({date, time: '07:00'}, clock.offsets);
    expect(start - Date.parse(eveningBefore)).toBe(hoursToGo * HOUR_MS);
  },
);
