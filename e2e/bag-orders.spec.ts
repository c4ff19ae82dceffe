import {randomUUID} from 'node:crypto';
import {routes, type BagCounts} from '@vanside/contract';
import {expect, test, type Person} from './support';
import {countTaps} from './support/tap-count';

const createOrder = (driver: Person, counts: BagCounts) =>
  driver.call(routes.createBagOrder, {body: {clientId: randomUUID(), counts}});

const listOrders = async (driver: Person) => (await driver.call(routes.listBagOrders)).items;

test('an offline order survives a restart, arrives once and turns Fulfilled live', async ({
  fleet,
  openPhone,
}) => {
  const [driverPhone, staffPhone] = await Promise.all([
    openPhone(fleet.driver),
    openPhone(fleet.dispatcher),
  ]);
  await staffPhone.openTab('Reviews');
  await staffPhone.getByRole('radio', {name: 'Bag orders'}).click();

  await driverPhone.button('Bag order').click();
  await driverPhone.field('Standard tote').fill('12');
  await driverPhone.setAirplane(true);
  await driverPhone.button('More: Oversize').click();
  await driverPhone.button('Order 13 bags').click();
  await expect(driverPhone.text('Waiting to send')).toBeVisible();

  await driverPhone.restart();
  await driverPhone.button('Bag order').click();
  await expect(driverPhone.text('Waiting to send')).toBeVisible();
  await driverPhone.setAirplane(false);
  await expect(driverPhone.text('Requested')).toHaveCount(1);

  await staffPhone.button("Fulfill Maya Torres's order").click();
  await expect(driverPhone.text('Fulfilled')).toBeVisible();
  await expect(driverPhone.text(/^By Dana Brooks/)).toBeVisible();
  expect(await listOrders(fleet.driver)).toMatchObject([{counts: {standard: 12, oversize: 1}}]);
});

test('a repeat order takes 3 taps from Home', async ({fleet, openPhone}) => {
  const counts = {standard: 8, insulated: 1};
  await createOrder(fleet.driver, counts);
  const phone = await openPhone(fleet.driver);

  const tapCount = await countTaps(phone, async () => {
    await phone.button('Bag order').click();
    await phone.button('Order again').click();
    await phone.button('Order 9 bags').click();
  });

  expect(tapCount).toBe(3);
  await expect.poll(() => listOrders(fleet.driver)).toMatchObject([{counts}, {counts}]);
});

test('HR fulfills several orders at once and undoes it', async ({fleet, openPhone}) => {
  await createOrder(fleet.driver, {standard: 8});
  await createOrder(fleet.otherDriver, {standard: 4, oversize: 2});
  const phone = await openPhone(fleet.hr);
  await phone.openTab('Me');
  await phone.button(/^Reviews/).click();
  await phone.getByRole('radio', {name: 'Bag orders'}).click();

  await phone.button('Select all').click();
  await phone.button('Mark 2 orders fulfilled').click();
  await expect(phone.text('No orders waiting')).toBeVisible();

  await phone.button('Undo').click();
  await expect(phone.text('14 bags in 2 orders')).toBeVisible();
});
