import {expect, test} from './support';

const REFUSAL = "We couldn't sign you in. Ask your dispatcher.";

test('acceptance check 1: a number that is not on the roster is refused, and gets no PIN', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone();
  await phone.field('Phone number').pressSequentially('90755501');
  await phone.button('Send code').click();
  await expect(phone.text('Enter a full phone number, with its area code.')).toBeVisible();

  await phone.field('Phone number').pressSequentially('99');
  await expect(phone.field('Phone number')).toHaveValue('(907) 555-0199');
  await phone.button('Send code').click();

  await expect(phone.text(REFUSAL)).toBeVisible();
  expect(await server.texts('+19075550199')).toEqual([]);
});

test('the country is found by search, or taken from a pasted number', async ({openPhone}) => {
  const phone = await openPhone();
  await phone.button('Country: US +1').click();
  await phone.getByRole('searchbox').fill('mex');
  await phone.getByRole('radio', {name: 'Mexico'}).click();
  await expect(phone.button('Country: MX +52')).toBeVisible();

  await phone.field('Phone number').fill('+44 20 7946 0958');
  await expect(phone.button('Country: GB +44')).toBeVisible();
  await expect(phone.field('Phone number')).toHaveValue('020 7946 0958');
});

test('a driver signs in with the texted code, and stays signed in with no signal', async ({
  fleet,
  openPhone,
  server,
}) => {
  const phone = await openPhone();
  await phone.field('Phone number').fill(fleet.driver.phone);
  await phone.button('Send code').click();
  const pin = await server.pinFor(fleet.driver.phone);
  await expect(phone.text(/^Resend in \d+ s$/)).toBeVisible();

  await phone.field('6-digit code').fill(pin === '000000' ? '111111' : '000000');
  await expect(phone.text("That code isn't right. 4 tries left.")).toBeVisible();
  await phone.field('6-digit code').fill(`${pin} is your Vanside code. It expires in 5 minutes.`);
  await phone.openTab('Me');
  await expect(phone.text(fleet.driver.name)).toBeVisible();

  await phone.setAirplane(true);
  await phone.restart();
  await phone.openTab('Me');
  await expect(phone.text(fleet.driver.name)).toBeVisible();
  await expect(phone.text(/^Offline\s· updated/)).toBeVisible();
});
