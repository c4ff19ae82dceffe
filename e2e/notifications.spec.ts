import {routes} from '@vanside/contract';
import {createCallOut} from '../server/test/requests';
import {expect, test, type Phone} from './support';
import {ROUTE, assignRoute} from './support/assignments';

async function submitAssignForm(dispatcher: Phone) {
  await dispatcher.field('Route code').fill(ROUTE.routeCode);
  await dispatcher.field('Station').fill(ROUTE.station);
  await dispatcher.button(/^Shift start/).click();
  await dispatcher.getByRole('radio', {name: ':50'}).click();
  await dispatcher.button('Set time').click();
  await dispatcher.button('Assign route').click();
}

test('acceptance check 3: an assigned route is pushed to the driver and shown on Home', async ({
  fleet,
  openPhone,
  server,
}) => {
  const [driver, dispatcher] = await Promise.all([
    openPhone(fleet.driver),
    openPhone(fleet.dispatcher),
  ]);
  await expect(driver.text('No route assigned yet')).toBeVisible();
  const pushToken = await driver.evaluate(() => window.phoneSystem.getState().pushToken);

  await dispatcher.button('Assign a route to Maya Torres').click();
  await submitAssignForm(dispatcher);

  await expect.poll(() => server.pushes(pushToken)).toMatchObject([{kind: 'route'}]);
  await driver.waitForFunction(() => window.phoneSystem.getState().deliveredPushIds.length > 0);
  await driver.expectNotification('CX142 at 9:50 AM, DWA7 Kent');
  await expect(driver.text('CX142')).toBeVisible();
  await expect(driver.text('DWA7 Kent')).toBeVisible();
  await expect(driver.text('9:50 AM')).toBeVisible();
});

test('with the route toggle off, Home updates without a notification', async ({
  fleet,
  openPhone,
}) => {
  await fleet.driver.call(routes.updateMe, {body: {notifyRoute: false}});
  const driver = await openPhone(fleet.driver);
  await expect(driver.text('No route assigned yet')).toBeVisible();

  await assignRoute(fleet);

  await expect(driver.text('CX142')).toBeVisible();
  expect(await driver.notifications()).toEqual([]);
});

test('a tap that starts the app opens the record', async ({fleet, openPhone}) => {
  const hr = await openPhone(fleet.hr);
  const {date} = await fleet.driver.call(routes.getToday);
  const {reason} = await createCallOut(fleet.driver, date);

  await hr.tapNotification('Maya Torres called out', {coldStart: true});

  await expect(hr.text(reason)).toBeVisible();
});

test('opening a notification from the list clears the count on the bell', async ({
  fleet,
  openPhone,
}) => {
  await assignRoute(fleet);
  const driver = await openPhone(fleet.driver);

  await driver.button('Notifications, 1 new').click();
  await driver.button(/^Unread: New route for today/).click();

  await expect(driver.button('Notifications')).toBeVisible();
});

test('Home shows a banner from a denied permission until it is granted', async ({
  fleet,
  openPhone,
}) => {
  const driver = await openPhone(fleet.driver, {permissions: {notifications: 'askable'}});
  await driver.button('Turn on notifications').click();
  await driver.button('Deny').click();
  await expect(driver.text('Notifications are off')).toBeVisible();

  await driver.button('Open settings').click();
  await driver.button('Allow').click();

  await expect(driver.text('Notifications are off')).toBeHidden();
});
