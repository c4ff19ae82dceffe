import type {Phone} from '../support/phone';
import type {Scene} from './scene';

const openList = (phone: Phone) => phone.button(/^Notifications/).click();

async function openUnreadList(phone: Phone) {
  await openList(phone);
  await phone.getByRole('radio', {name: /^Unread/}).click();
}

export const scenes: Scene[] = [
  {name: 'list-driver', role: 'Driver', hasDataStates: true, navigate: openList},
  {name: 'list-dispatcher', role: 'Dispatcher', navigate: openList},
  {name: 'unread-hr', role: 'HR', navigate: openUnreadList},
  {
    name: 'permission-sheet',
    role: 'Driver',
    permissions: {notifications: 'askable'},
    navigate: phone => phone.button('Turn on notifications').waitFor(),
  },
  {name: 'permission-denied', role: 'Driver', permissions: {notifications: 'denied'}},
  {
    name: 'permission-denied-me',
    role: 'Dispatcher',
    permissions: {notifications: 'denied'},
    navigate: phone => phone.openTab('Me'),
  },
];
