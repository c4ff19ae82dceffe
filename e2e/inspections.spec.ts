import {routes} from '@vanside/contract';
import {inspectionReport} from '../server/test/inspections';
import {expect, test, type Fleet} from './support';
import {assignRoute} from './support/assignments';
import {addMirrorPhoto, fillChecklist, fillFailedInspection} from './support/inspection-actions';
import {countTaps} from './support/tap-count';

const listInspections = async ({driver}: Fleet) =>
  (await driver.call(routes.listInspections)).items;

test('acceptance check 4: a Fail with no photo blocks submission', async ({fleet, openPhone}) => {
  const phone = await openPhone(fleet.driver, {height: 568});
  await fillFailedInspection(phone);
  await phone.field('Odometer').scrollIntoViewIfNeeded();
  await phone.button('Submit inspection').click();

  await expect(phone.text('Add a photo for mirrors.')).toBeVisible();
  await expect(phone.button('Add photo of mirrors')).toBeInViewport();
  expect(await listInspections(fleet)).toEqual([]);
});

test('acceptance check 5: an inspection, submitted in 9 taps, reopens read-only', async ({
  fleet,
  openPhone,
}) => {
  await assignRoute(fleet);
  const phone = await openPhone(fleet.driver);

  const tapCount = await countTaps(phone, async () => {
    await phone.button('Start inspection').click();
    await phone.field('Odometer').click();
    await phone.keyboard.type('48312');
    await fillChecklist(phone);
    await phone.button('Submit inspection').click();
    await expect(phone.text(/All passed$/)).toBeVisible();
  });
  expect(tapCount).toBe(9);

  await phone.button(/^Vehicle inspection/).click();
  await expect(phone.text('Done for today')).toBeVisible();
  await expect(phone.text(/^Van V-218/)).toBeVisible();
  await expect(phone.text('48,312 mi')).toBeVisible();
  await expect(phone.getByRole('radio')).toHaveCount(0);
  await expect(phone.button('Submit inspection')).toBeHidden();
});

test('an offline inspection survives restarts and arrives once with every photo', async ({
  fleet,
  openPhone,
}) => {
  const phone = await openPhone(fleet.driver);
  await fillFailedInspection(phone);
  await phone.setAirplane(true);
  await addMirrorPhoto(phone);

  await phone.restart();
  await phone.button('Continue inspection').click();
  await addMirrorPhoto(phone);
  await phone.button('Submit inspection').click();
  await expect(phone.text('Saved, sends when online')).toBeVisible();

  await phone.restart();
  await phone.button(/^Vehicle inspection/).click();
  await expect(phone.text('Saved on this phone')).toBeVisible();
  await phone.setAirplane(false);
  await expect(phone.text('Done for today')).toBeVisible();

  const mirrors = {
    item: 'mirrors',
    result: 'Fail',
    note: 'Cracked glass',
    photoKeys: [expect.any(String), expect.any(String)],
  };
  expect(await listInspections(fleet)).toMatchObject([
    {odometer: 48_312, items: expect.arrayContaining([mirrors])},
  ]);
});

test('a defect appears live in Reviews, and its resolution reaches the driver', async ({
  fleet,
  openPhone,
}) => {
  await assignRoute(fleet);
  const [driverPhone, staffPhone] = await Promise.all([
    openPhone(fleet.driver),
    openPhone(fleet.dispatcher),
  ]);
  await staffPhone.openTab('Reviews');
  await expect(staffPhone.text('No failed inspections')).toBeVisible();

  await fillFailedInspection(driverPhone);
  await addMirrorPhoto(driverPhone);
  await driverPhone.button('Submit inspection').click();
  await driverPhone.button(/^Vehicle inspection/).click();

  await staffPhone.button('Resolve mirrors on V-218').click();
  await staffPhone.field('Note').fill('New glass');
  await staffPhone.button('Resolve defect').click();
  await expect(staffPhone.text(/^Repaired · Dana Brooks/)).toBeVisible();
  await expect(driverPhone.text(/^New glass\sDana Brooks/)).toBeVisible();
});

test('a queued Fail that gets a 409 goes to the Dispatch thread', async ({fleet, openPhone}) => {
  const phone = await openPhone(fleet.driver);
  await fillFailedInspection(phone);
  await phone.setAirplane(true);
  await addMirrorPhoto(phone);
  await phone.button('Submit inspection').click();
  await expect(phone.text('Saved, sends when online')).toBeVisible();

  await fleet.driver.call(routes.submitInspection, {body: inspectionReport()});
  await phone.setAirplane(false);

  async function listDispatchMessages() {
    const threads = await fleet.driver.call(routes.listThreads);
    const id = threads.items.find(({kind}) => kind === 'Dispatch')?.id ?? '';
    return (await fleet.dispatcher.call(routes.listMessages, {params: {id}})).items;
  }
  await expect.poll(listDispatchMessages).toMatchObject([
    {
      body: expect.stringContaining('Mirrors failed on my van: Cracked glass'),
      attachmentKey: expect.any(String),
    },
  ]);
});
