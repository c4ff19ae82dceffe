import {routes} from '@vanside/contract';
import {joinLines} from '../server/test/imports';
import {unusedPhone} from '../server/test/people';
import {createCallOut} from '../server/test/requests';
import {expect, test} from './support';
import {assignRoute} from './support/assignments';
import {getFleetDate} from './support/fleet-date';

test('acceptance check 2: a driver whom a dispatcher added signs in and has no route', async ({
  fleet,
  openPhone,
  server,
}) => {
  const phoneNumber = unusedPhone();
  const [dispatcher, driver] = await Promise.all([openPhone(fleet.dispatcher), openPhone()]);
  await dispatcher.button('Add a person').click();
  await dispatcher.field('Name').fill('Ana Ruiz');
  await dispatcher.field('Phone number').fill(phoneNumber);
  await dispatcher.button('Add to roster').click();
  await expect(dispatcher.button('Assign a route to Ana Ruiz')).toBeVisible();

  await driver.field('Phone number').fill(phoneNumber);
  await driver.button('Send code').click();
  await driver.field('6-digit code').fill(await server.pinFor(phoneNumber));

  await expect(driver.text('No route assigned yet')).toBeVisible();
});

test('the Assign form asks for a missing shift start', async ({fleet, openPhone}) => {
  const dispatcher = await openPhone(fleet.dispatcher);
  await dispatcher.button('Assign a route to Maya Torres').click();

  await dispatcher.button('Assign route').click();

  await expect(dispatcher.text('Choose when the shift starts.')).toBeVisible();
});

test('Roster shows a route as not seen until the driver opens Home', async ({fleet, openPhone}) => {
  await assignRoute(fleet);
  const dispatcher = await openPhone(fleet.dispatcher);
  const driverRow = dispatcher.button(/^Maya Torres/);
  await expect(driverRow).toContainText('Not seen');

  await openPhone(fleet.driver);

  await expect(driverRow).toContainText('Due');
});

test('the route of a driver who calls out is handed over from Roster', async ({
  fleet,
  openPhone,
}) => {
  await assignRoute(fleet);
  const dispatcher = await openPhone(fleet.dispatcher);
  await expect(dispatcher.button('0 Called out')).toBeVisible();
  await createCallOut(fleet.driver, getFleetDate(0));

  await dispatcher.button('Hand over CX142').click();
  await dispatcher.getByRole('radio', {name: 'Andre Wells'}).click();

  await expect(dispatcher.button(/^Andre Wells/)).toContainText('CX142 · 9:50 AM · V\u2011218');
});

test("a day's routes are published in five taps from Roster", async ({fleet, openPhone}) => {
  await fleet.dispatcher.call(routes.updateFleet, {body: {leadMinutes: 30}});
  const content = joinLines(
    'Route code,Driver name,Planned Departure Time',
    'CP4,Maya Torres,10:20am',
    'CP9,Andre Wells,10:40am',
  );
  const name = `Routes_DOR2_${getFleetDate(0)}_06_45.csv`;
  const dispatcher = await openPhone(fleet.dispatcher);

  await dispatcher.button('Import').click();
  await dispatcher.button(/^Routes/).click();
  // Two taps: the button, then the file in the system picker.
  await dispatcher.pickFile(dispatcher.button('Choose a file'), {
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
  await dispatcher.button('Publish 2').click();

  await expect
    .poll(() => fleet.driver.call(routes.getMyAssignment))
    .toMatchObject({assignment: {routeCode: 'CP4', station: 'DOR2', shiftStart: '09:50'}});
});

test("a deactivation appears in the person's change log", async ({fleet, openPhone}) => {
  const dispatcher = await openPhone(fleet.dispatcher);
  await dispatcher.button(/^Maya Torres/).click();
  await dispatcher.button('Deactivate').click();
  await dispatcher.getByRole('dialog').getByRole('button', {name: 'Deactivate'}).click();
  await expect(dispatcher.button('Reactivate')).toBeVisible();

  await dispatcher.button('Change log').click();

  await expect(dispatcher.text('Deactivated Maya Torres')).toBeVisible();
});

test('Home shows the route after a restart with no signal', async ({fleet, openPhone}) => {
  await assignRoute(fleet);
  const driver = await openPhone(fleet.driver);
  await expect.poll(() => driver.evaluate(() => JSON.stringify(localStorage))).toContain('CX142');

  await driver.setAirplane(true);
  await driver.restart();

  await expect(driver.text('CX142')).toBeVisible();
});
