import {routes} from '@vanside/contract';
import {expect, test} from './support';

test('switches are saved on the server, and display choices on the phone', async ({
  fleet,
  openPhone,
}) => {
  const phone = await openPhone(fleet.driver);
  const routeSwitch = phone.getByRole('switch', {name: 'Route updates'});
  await phone.openTab('Me');
  await routeSwitch.click();
  await expect.poll(() => fleet.driver.call(routes.getMe, {})).toMatchObject({notifyRoute: false});

  await fleet.driver.call(routes.updateMe, {body: {notifySafety: false}});
  await expect(phone.getByRole('switch', {name: 'Safety alerts'})).not.toBeChecked();

  await phone.getByRole('radio', {name: 'Dark'}).click();
  await phone.setAirplane(true);
  await phone.restart();
  await phone.openTab('Me');
  await expect(phone.getByRole('radio', {name: 'Dark'})).toBeChecked();

  await routeSwitch.click();
  await expect(phone.text(/^Changing notifications needs a connection/)).toBeVisible();
  await expect(routeSwitch).not.toBeChecked();
});

test('signing out works with no signal', async ({fleet, openPhone}) => {
  const phone = await openPhone(fleet.driver);
  await phone.openTab('Me');
  await phone.setAirplane(true);
  await phone.button('Sign out').click();
  await phone.getByRole('dialog').getByRole('button', {name: 'Sign out'}).click();
  await expect(phone.button('Send code')).toBeVisible();

  await phone.restart();
  await phone.button('Privacy').click();
  await expect(phone.text(/^Nothing is sold or shared with advertisers/)).toBeVisible();
});

test('acceptance check 11: a deleted account cannot sign in again', async ({fleet, openPhone}) => {
  const phone = await openPhone(fleet.driver);
  await phone.openTab('Me');
  await phone.button('Delete account').click();
  await expect(phone.button('Delete my account')).toBeDisabled();
  await phone.field('Type DELETE to confirm').fill('DELETE');
  await phone.button('Delete my account').click();

  await expect(phone.text('Your account has been deleted.')).toBeVisible();
  await expect
    .poll(() => phone.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(fleet.driver.id);

  await phone.field('Phone number').fill(fleet.driver.phone);
  await phone.button('Send code').click();
  await expect(phone.text("We couldn't sign you in. Ask your dispatcher.")).toBeVisible();
});
