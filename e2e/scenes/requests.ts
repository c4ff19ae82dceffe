import {getFleetDate} from '../support/fleet-date';
import type {Phone} from '../support/phone';
import {selectDate} from '../support/select-date';
import type {Scene} from './scene';

async function openFromRequests(phone: Phone, buttonName: string | RegExp) {
  await phone.button('Requests').click();
  await phone.button(buttonName).click();
}

async function openFromApprovals(phone: Phone, buttonName: string | RegExp) {
  await phone.openTab('Approvals');
  await phone.button(buttonName).first().click();
}

async function fillTimeOffDates(phone: Phone) {
  await openFromRequests(phone, 'New request');
  await selectDate(phone, 'Start date', getFleetDate(5));
  await selectDate(phone, 'End date', getFleetDate(8));
}

export const scenes: Scene[] = [
  {
    name: 'list',
    role: 'Driver',
    hasDataStates: true,
    navigate: phone => phone.button('Requests').click(),
  },
  {
    name: 'time-off',
    role: 'Driver',
    navigate: fillTimeOffDates,
  },
  {
    name: 'calendar',
    role: 'Driver',
    async navigate(phone) {
      await fillTimeOffDates(phone);
      await phone.button(/^End date:/).click();
    },
  },
  {
    name: 'concern',
    role: 'Driver',
    async navigate(phone) {
      await openFromRequests(phone, 'New request');
      await phone.getByRole('radio', {name: 'Concern'}).click();
    },
  },
  {
    name: 'call-out-unsent',
    role: 'Driver',
    async navigate(phone) {
      await openFromRequests(phone, 'Call out');
      await phone.field('Reason').fill("My car won't start and the tow is an hour away.");
      await phone.setAirplane(true);
      await phone.button('Send call-out').click();
    },
  },
  {name: 'pending', role: 'Driver', navigate: phone => openFromRequests(phone, /Pending$/)},
  {name: 'denied', role: 'Driver', navigate: phone => openFromRequests(phone, /Denied$/)},
  {
    name: 'approvals',
    role: 'HR',
    hasDataStates: true,
    navigate: phone => phone.openTab('Approvals'),
  },
  {
    name: 'approval-request',
    role: 'HR',
    navigate: phone => openFromApprovals(phone, /Theo Brandt/),
  },
  {name: 'approval-deny', role: 'HR', navigate: phone => openFromApprovals(phone, 'Deny')},
];
