import {MINUTE_MS, routes, type Assignment} from '@vanside/contract';
import {describe, expect, test} from 'vitest';
import {startTestServer} from '../../../test/harness';
import {createCallOut} from '../../../test/requests';
import {instantIn} from '../../platform/fleet-time';
import {enqueueDueRouteTexts} from './jobs';

const server = await startTestServer();

// In the future, because the job queue schedules retries by the database's clock.
const DATE = '2044-01-07';
const PREVIOUS_DATE = '2044-01-06';
const ROUTE = {routeCode: 'CX142', station: 'DWA7 Kent', shiftStart: '09:50', vanId: 'V-218'};

/** A fleet whose driver got `ROUTE` for `DATE` at noon on the day before. Times are the fleet's. */
async function createRoutedFleet({timezone = 'America/Los_Angeles', shiftStart = '09:50'} = {}) {
  const setClock = (time: string, date = DATE) =>
    server.clock.set(instantIn(timezone, {date, time}));
  setClock('12:00', PREVIOUS_DATE);
  const fleet = await server.createFleet({timezone});

  async function saveRoute(changes: Partial<typeof ROUTE> = {}) {
    const dispatcher = await server.signIn(fleet.dispatcher);
    const params = {id: fleet.driver.id, date: DATE};
    return dispatcher.call(routes.assignRoute, {params, body: {...ROUTE, shiftStart, ...changes}});
  }

  async function markSeen({id, version}: Assignment) {
    const driver = await server.signIn(fleet.driver);
    await driver.call(routes.markAssignmentSeen, {params: {id}, body: {version}});
  }

  /** Runs the scan and its jobs, and returns every text that the driver has received so far. */
  async function runScanAt(time: string, date = DATE) {
    setClock(time, date);
    await enqueueDueRouteTexts(server.services);
    await server.runJobs();
    return server.texts.filter(({phone}) => phone === fleet.driver.phone).map(({text}) => text);
  }

  return {...fleet, assignment: await saveRoute(), setClock, saveRoute, markSeen, runScanAt};
}

describe('an unseen route is texted', () => {
  test('two hours before its shift', async () => {
    const {runScanAt} = await createRoutedFleet();

    expect(await runScanAt('07:49')).toEqual([]);
    expect(await runScanAt('07:50')).toEqual([
      'Harborview Couriers: your route for Thu, Jan 7 is CX142 at 9:50 AM, DWA7 Kent, van V-218. Open Vanside so dispatch knows you saw it.',
    ]);
  });

  test("on the previous evening for a shift just after the fleet's midnight", async () => {
    const {runScanAt} = await createRoutedFleet({timezone: 'Asia/Kolkata', shiftStart: '01:00'});

    expect(await runScanAt('22:59', PREVIOUS_DATE)).toHaveLength(0);
    expect(await runScanAt('23:00', PREVIOUS_DATE)).toHaveLength(1);
  });

  test('ten minutes after a later change', async () => {
    const {assignment, markSeen, setClock, saveRoute, runScanAt} = await createRoutedFleet();
    await markSeen(assignment);
    setClock('09:00');

    await saveRoute({routeCode: 'CX150'});

    expect(await runScanAt('09:09')).toEqual([]);
    expect(await runScanAt('09:11')).toEqual([expect.stringContaining('is now CX150')]);
  });

  test('again when it changes during the shift', async () => {
    const {setClock, saveRoute, runScanAt} = await createRoutedFleet();
    await runScanAt('07:50');
    setClock('14:00');

    await saveRoute({vanId: 'V-204'});

    expect(await runScanAt('14:11')).toHaveLength(2);
  });

  test('once, when scans overlap and repeat', async () => {
    const {setClock, runScanAt} = await createRoutedFleet();
    setClock('07:50');

    await Promise.all([1, 2, 3].map(() => enqueueDueRouteTexts(server.services)));

    expect(await runScanAt('07:51')).toHaveLength(1);
  });

  test('on a retry when the SMS provider fails', async () => {
    const {runScanAt} = await createRoutedFleet({shiftStart: '05:00'});
    server.sms.send.mockRejectedValueOnce(new Error('ECONNREFUSED'));

    expect(await runScanAt('03:00')).toHaveLength(0);
    expect(await runScanAt('03:01')).toHaveLength(1);
  });
});

describe('no text is sent', () => {
  type Fleet = Awaited<ReturnType<typeof createRoutedFleet>>;

  test.each<[string, (fleet: Fleet) => Promise<unknown>]>([
    ['the route is seen', ({markSeen, assignment}) => markSeen(assignment)],
    ['the driver has called out', ({driver}) => createCallOut(driver, DATE)],
    [
      'the route toggle is off',
      ({driver}) => driver.call(routes.updateMe, {body: {notifyRoute: false}}),
    ],
    [
      'the fleet switch is off',
      ({dispatcher}) => dispatcher.call(routes.updateFleet, {body: {textUnseenRoutes: false}}),
    ],
    [
      'the driver is deactivated',
      ({dispatcher, driver}) =>
        dispatcher.call(routes.updatePerson, {params: {id: driver.id}, body: {active: false}}),
    ],
  ])('when %s', async (_condition, applyCondition) => {
    const fleet = await createRoutedFleet();

    await applyCondition(fleet);

    expect(await fleet.runScanAt('07:50')).toEqual([]);
  });

  test('when the route is seen while its text is queued', async () => {
    const {assignment, markSeen, setClock, runScanAt} = await createRoutedFleet();
    setClock('07:50');
    await enqueueDueRouteTexts(server.services);

    server.clock.advance(MINUTE_MS);
    await markSeen(assignment);

    expect(await runScanAt('07:52')).toEqual([]);
  });

  test('when the first scan runs an hour after the shift start', async () => {
    const {runScanAt} = await createRoutedFleet();

    expect(await runScanAt('10:50')).toEqual([]);
  });

  test('when a past day is corrected', async () => {
    const {setClock, saveRoute, runScanAt} = await createRoutedFleet();
    setClock('00:05', '2044-01-08');

    await saveRoute({vanId: 'V-204'});

    expect(await runScanAt('00:20', '2044-01-08')).toEqual([]);
  });
});
