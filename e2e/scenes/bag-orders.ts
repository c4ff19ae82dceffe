import type {Phone} from '../support/phone';
import type {Scene} from './scene';

async function fillOrder(phone: Phone) {
  await phone.button('Bag order').click();
  await phone.field('Standard tote').fill('12');
  await phone.field('Oversize').fill('2');
  await phone.field('Oversize').blur();
}

async function openPanel(phone: Phone, ...radioNames: string[]) {
  await phone.openTab('Reviews');
  for (const name of ['Bag orders', ...radioNames]) await phone.getByRole('radio', {name}).click();
}

async function openBagTypes(phone: Phone) {
  await phone.openTab('Me');
  await phone.button(/^Fleet settings/).click();
  await phone.button(/^Bag types/).click();
}

export const scenes: Scene[] = [
  {
    name: 'order',
    role: 'Driver',
    hasDataStates: true,
    navigate: phone => phone.button('Bag order').click(),
  },
  {name: 'order-filled', role: 'Driver', navigate: fillOrder},
  {
    name: 'order-queued',
    role: 'Driver',
    async navigate(phone) {
      await fillOrder(phone);
      await phone.setAirplane(true);
      await phone.button('Order 14 bags').click();
    },
  },
  {name: 'requested', role: 'Dispatcher', hasDataStates: true, navigate: phone => openPanel(phone)},
  {
    name: 'selected',
    role: 'Dispatcher',
    async navigate(phone) {
      await openPanel(phone);
      await phone.button('Select all').click();
    },
  },
  {
    name: 'fulfilled',
    role: 'Dispatcher',
    hasDataStates: true,
    navigate: phone => openPanel(phone, 'Fulfilled'),
  },
  {
    name: 'custom-period',
    role: 'Dispatcher',
    navigate: phone => openPanel(phone, 'Fulfilled', 'Other'),
  },
  {name: 'types', role: 'Dispatcher', navigate: openBagTypes},
  {
    name: 'type-sheet',
    role: 'Dispatcher',
    async navigate(phone) {
      await openBagTypes(phone);
      await phone.button(/^Oversize/).click();
    },
  },
];
