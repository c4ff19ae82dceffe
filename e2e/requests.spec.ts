import {dateInWords, routes} from '@vanside/contract';
import {expect, test} from './support';
import {getFleetDate} from './support/fleet-date';
import {selectDate} from './support/select-date';

test('acceptance check 8: reversed dates are rejected, and an approval reaches the driver', async ({
  fleet,
  openPhone,
}) => {
  const driverPhone = await openPhone(fleet.driver);
  await driverPhone.button('Requests').click();
  await driverPhone.button('New request').click();
  await selectDate(driverPhone, 'Start date', getFleetDate(1));
  await selectDate(driverPhone, 'End date', getFleetDate(0));
  await driverPhone.field('Reason').fill('A wedding out of town.');
  await driverPhone.button('Send request').click();
  await expect(driverPhone.text("The end date can't be before the start date.")).toBeVisible();

  await selectDate(driverPhone, 'End date', getFleetDate(3));
  await expect(driverPhone.text('3 days off')).toBeVisible();
  await driverPhone.button('Send request').click();
  await expect(driverPhone.text('Pending')).toBeVisible();

  const hrPhone = await openPhone(fleet.hr);
  await hrPhone.openTab('Approvals');
  await hrPhone.button('Approve').click();
  await hrPhone.field('Comment').fill('Enjoy it.');
  await hrPhone.button('Approve time off').click();

  await driverPhone.expectNotification('HR answered your request');
  await expect(driverPhone.text('Approved')).toBeVisible();
  await expect(driverPhone.text('Enjoy it.')).toBeVisible();
});

test('a call-out for tomorrow takes four taps from Home, plus the reason', async ({
  fleet,
  openPhone,
}) => {
  const phone = await openPhone(fleet.driver);
  await phone.button('Requests').click();
  await phone.button('Call out').click();
  await phone.getByRole('radio', {name: 'Tomorrow'}).click();
  await phone.field('Reason').fill('I have a fever.');
  await phone.button('Send call-out').click();

  await expect(phone.button(/^Call-out Tomorrow Pending/)).toBeVisible();
  const {items} = await fleet.hr.call(routes.listApprovals);
  expect(items).toMatchObject([{type: 'CallOut', startDate: getFleetDate(1)}]);
});

test('dates do not shift between a phone in Los Angeles and a server in Auckland', async ({
  fleet,
  openPhone,
}) => {
  const date = getFleetDate(10);
  const phone = await openPhone(fleet.driver);
  await phone.button('Requests').click();
  await phone.button('New request').click();
  await selectDate(phone, 'Start date', date);
  await selectDate(phone, 'End date', date);
  await phone.field('Reason').fill('A dentist appointment.');
  await phone.button('Send request').click();

  await expect(phone.text(`${dateInWords(date)} · 1 day`)).toBeVisible();
  const {items} = await fleet.driver.call(routes.listRequests);
  expect(items).toMatchObject([{startDate: date, endDate: date}]);
});

test('a second reviewer is told who decided', async ({server, openPhone}) => {
  const {driver, firstReviewer, secondReviewer} = await server.createFleet({
    people: {
      driver: {name: 'Maya Torres', role: 'Driver'},
      firstReviewer: {name: 'Helen Park', role: 'HR'},
      secondReviewer: {name: 'Omar Reyes', role: 'HR'},
    },
  });
  const {id} = await driver.call(routes.createRequest, {
    body: {type: 'CallOut', startDate: getFleetDate(1), reason: 'I have a fever.'},
  });
  const phone = await openPhone(secondReviewer);
  await phone.openTab('Approvals');
  await phone.button('Deny').click();
  await phone.field('Comment').fill('We have no cover.');

  await firstReviewer.call(routes.decideRequest, {params: {id}, body: {status: 'Approved'}});
  await phone.button('Deny call-out').click();

  await expect(phone.text('Helen Park already approved this request.')).toBeVisible();
});
