import type {Phone} from '../support/phone';
import type {Scene} from './scene';

async function openOwnDocument(phone: Phone, rowName: RegExp) {
  await phone.button('Documents').click();
  await phone.button(rowName).click();
}

async function openFleetDocument(phone: Phone, rowName: RegExp) {
  await phone.openTab('Documents');
  await phone.button(rowName).click();
}

async function openIssueForm(phone: Phone) {
  await phone.openTab('Documents');
  await phone.button('Issue document').click();
}

async function selectDriver(phone: Phone) {
  await phone.button(/^Driver:/).click();
  await phone.getByRole('dialog').getByText('Ana Ruiz').click();
}

const PENDING_PLAN = /^Corrective action plan/;

export const scenes: Scene[] = [
  {
    name: 'driver-list',
    role: 'Driver',
    hasDataStates: true,
    navigate: phone => phone.button('Documents').click(),
  },
  {
    name: 'pending',
    role: 'Driver',
    navigate: phone => openOwnDocument(phone, PENDING_PLAN),
  },
  {
    name: 'signing',
    role: 'Driver',
    async navigate(phone) {
      await openOwnDocument(phone, PENDING_PLAN);
      await phone.button('Sign').click();
      await phone.drawSignature();
    },
  },
  {
    name: 'decline',
    role: 'Driver',
    async navigate(phone) {
      await openOwnDocument(phone, PENDING_PLAN);
      await phone.button('Decline').click();
    },
  },
  {name: 'signed', role: 'Driver', navigate: phone => openOwnDocument(phone, /Signed$/)},
  {
    name: 'staff-list',
    role: 'Dispatcher',
    hasDataStates: true,
    navigate: phone => phone.openTab('Documents'),
  },
  {
    name: 'find-driver',
    role: 'Dispatcher',
    async navigate(phone) {
      await phone.openTab('Documents');
      await phone.button("Find a driver's documents").click();
    },
  },
  {name: 'declined', role: 'HR', navigate: phone => openFleetDocument(phone, /Declined$/)},
  {
    name: 'trail',
    role: 'HR',
    async navigate(phone) {
      await openFleetDocument(phone, /Maya Chen.*Signed$/);
      await phone
        .text(/PIN verified/)
        .last()
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'withdraw',
    role: 'Dispatcher',
    async navigate(phone) {
      await openFleetDocument(phone, /Overdue$/);
      await phone.button('Withdraw').click();
    },
  },
  {name: 'issue', role: 'Dispatcher', navigate: openIssueForm},
  {
    name: 'issue-plan',
    role: 'Dispatcher',
    async navigate(phone) {
      await openIssueForm(phone);
      await selectDriver(phone);
      await phone.getByRole('radio', {name: 'Action plan'}).click();
      await phone.button('Safety').click();
      await phone.button('Preview').click();
    },
  },
  {
    name: 'preview',
    role: 'Dispatcher',
    async navigate(phone) {
      await openIssueForm(phone);
      await selectDriver(phone);
      await phone
        .field('Text')
        .fill('On Tuesday you reached load-out 20 minutes late, and dispatch was not told.');
      await phone.button('Preview').click();
    },
  },
];
