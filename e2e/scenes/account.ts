import type {Phone} from '../support/phone';
import type {Scene} from './scene';

const openMe = (phone: Phone) => phone.openTab('Me');

async function openFromMe(phone: Phone, buttonName: string) {
  await openMe(phone);
  await phone.button(buttonName).click();
}

export const scenes: Scene[] = [
  {name: 'me-driver', role: 'Driver', navigate: openMe},
  {name: 'me-dispatcher', role: 'Dispatcher', navigate: openMe},
  {name: 'me-hr', role: 'HR', navigate: openMe},
  {name: 'privacy', role: 'Driver', navigate: phone => openFromMe(phone, 'Privacy')},
  {name: 'sign-out', role: 'Driver', navigate: phone => openFromMe(phone, 'Sign out')},
  {name: 'delete', role: 'Driver', navigate: phone => openFromMe(phone, 'Delete account')},
];
