import {routes} from '@vanside/contract';
import {approveTimeOff} from '../server/test/requests';
import {expect, test} from './support';
import {getFleetDate} from './support/fleet-date';

const PAYROLL_URL = 'https://example.com/payroll';

test.beforeEach(async ({fleet: {hr, driver, otherDriver}}) => {
  await hr.call(routes.updateFleet, {
    body: {payrollUrl: PAYROLL_URL, payrollCompanyCode: 'XK7', payrollLeaveCode: 'V'},
  });
  await hr.call(routes.updatePerson, {params: {id: driver.id}, body: {payrollId: '000417'}});
  await approveTimeOff(hr, driver, getFleetDate(0), getFleetDate(0));
  await approveTimeOff(hr, otherDriver, getFleetDate(0), getFleetDate(0));
});

test('staff share the ADP file after being told who has no payroll ID', async ({
  fleet,
  openPhone,
}) => {
  const phone = await openPhone(fleet.hr);
  await phone.openTab('Me');
  await phone.button(/^Payroll/).click();
  await phone.getByRole('radio', {name: 'This week'}).click();
  await phone.button('Share for ADP').click();
  await expect(phone.text(/^Andre Wells will be left out/)).toBeVisible();

  const file = await phone.receiveShared(phone.button('Share anyway'));
  expect(file.name).toBe('PRXK7EPI.csv');
  expect(file.content.toString()).toMatch(/^Co Code,.*\r\nXK7,\d{8},000417,V,8\.00\r\n$/);
});

test('a driver sees their approved day off and opens the payroll site', async ({
  fleet,
  openPhone,
}) => {
  const phone = await openPhone(fleet.driver);
  await phone.openTab('Me');
  await phone.button(/^Pay days/).click();
  await phone.getByRole('radio', {name: 'This week'}).click();
  await expect(phone.getByRole('img', {name: /: Time off$/})).toHaveCount(1);

  await phone.getByRole('link', {name: 'Payroll site'}).click();
  expect(await phone.openedLinks()).toEqual([PAYROLL_URL]);
});
