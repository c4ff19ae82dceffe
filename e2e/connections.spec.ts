import {routes} from '@vanside/contract';
import {createLinkClient} from '../server/test/link-keys';
import {expect, test, type Phone} from './support';
import {getFleetDate} from './support/fleet-date';

async function openFromConnections(phone: Phone, buttonName: RegExp) {
  await phone.openTab('Me');
  await phone.button(/^Connections/).click();
  await phone.button(buttonName).click();
}

async function copySecret(phone: Phone) {
  await phone.button('Copy').click();
  const secret = await phone.evaluate(() => navigator.clipboard.readText());
  await phone.button('Done').click();
  return secret;
}

test('a route sent by API with a key created in the app appears on Home', async ({
  server,
  fleet,
  openPhone,
}) => {
  await fleet.hr.call(routes.updatePerson, {
    params: {id: fleet.driver.id},
    body: {externalId: 'D-1'},
  });
  const [driverPhone, staffPhone] = await Promise.all([
    openPhone(fleet.driver),
    openPhone(fleet.dispatcher),
  ]);
  await expect(driverPhone.text('No route assigned yet')).toBeVisible();

  await openFromConnections(staffPhone, /^Keys/);
  await staffPhone.button('New key').click();
  await staffPhone.field('System name').fill('Route planner');
  await staffPhone.getByRole('checkbox', {name: 'Send routes'}).click();
  await staffPhone.button('Create key').click();
  const callWithKey = server.callerWith(await copySecret(staffPhone));

  const assignment = {
    date: getFleetDate(0),
    routeCode: 'CX77',
    station: 'DWA7',
    shiftStart: '09:50',
  };
  await callWithKey(routes.linkAssignments, {
    body: {items: [{driverExternalId: 'D-1', ...assignment}]},
  });
  await expect(driverPhone.text('CX77')).toBeVisible();
});

test('a key revoked in the app is rejected', async ({server, fleet, openPhone}) => {
  const link = await createLinkClient(server, fleet.hr, ['routing'], 'Route planner');
  const phone = await openPhone(fleet.dispatcher);
  await openFromConnections(phone, /^Keys/);
  await phone.button('Revoke Route planner').click();
  await phone.button('Revoke key').click();

  await expect(phone.text('No keys yet')).toBeVisible();
  expect((await link.attempt(routes.linkAssignments, {body: {items: []}})).status).toBe(401);
});

test("a new webhook's test event shows the receiver's response", async ({
  server,
  fleet,
  openPhone,
}) => {
  const phone = await openPhone(fleet.dispatcher);
  await openFromConnections(phone, /^Webhooks/);
  await phone.button('New webhook').click();
  // The simulated employer holds another webhook's secret, so it responds 400.
  await phone.field('Web address').fill(`${server.url}/dev/employer/webhooks`);
  await phone.button('Add webhook').click();
  expect(await copySecret(phone)).toMatch(/^whsec_/);

  await phone.button('Send a test').click();
  await phone.button(/^Test event.*Retrying$/).click();
  await expect(phone.text(/It answered with code 400/)).toBeVisible();
});
