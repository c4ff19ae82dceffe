import {routes} from '@vanside/contract';
import {expect, test} from 'vitest';
import {assignRoute} from '../../../test/assignments';
import {startTestServer} from '../../../test/harness';

const server = await startTestServer();
// 11:00 in the fleet's time zone, which is after the shift start.
server.clock.set('2031-05-10T18:00:00Z');

const {dispatcher, driver} = await server.createFleet();
for (const date of ['2031-05-09', '2031-05-10', '2031-05-11', '2031-05-12']) {
  await assignRoute(dispatcher, driver, date);
}
await driver.call(routes.deleteMe, {body: {confirm: 'DELETE'}});

test("payroll keeps only a deleted driver's started shifts", async () => {
  const query = {from: '2031-05-01', to: '2031-05-31'};
  const {items} = await dispatcher.call(routes.getPayroll, {query});

  const entry = items.find(({driverId}) => driverId === driver.id);
  expect(entry?.routedDates).toEqual(['2031-05-09', '2031-05-10']);
});

test("dispatchers are notified of a deleted driver's upcoming routes", async () => {
  const {items} = await dispatcher.call(routes.listNotifications);

  expect(items).toMatchObject([
    {body: 'Find someone else for CX16 on Sun, May 11 and 1 later route.'},
  ]);
});
