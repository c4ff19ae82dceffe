import {openThread} from '../support/messages';
import type {Phone} from '../support/phone';
import type {Scene} from './scene';

const openDispatchThread = (phone: Phone) => openThread(phone, 'Messages', 'Dispatch');

async function attachPhoto(phone: Phone) {
  await openDispatchThread(phone);
  await phone.button('Take a photo').click();
  await phone.button('Take photo').click();
  await phone.button('Use photo').click();
  await phone.button('Remove photo').waitFor();
  await phone
    .field('Message')
    .fill('The crack has spread since this morning. Is it safe to drive?');
}

async function queuePhotoOffline(phone: Phone) {
  await attachPhoto(phone);
  await phone.setAirplane(true);
  await phone.button('Send').click();
  await phone.text('Sending…').waitFor();
}

async function searchInbox(phone: Phone) {
  await phone.openTab('Inbox');
  await phone.getByPlaceholder('Name or message').fill('leasing');
  await phone.button(/leasing office/).waitFor();
}

async function openSearchMatch(phone: Phone) {
  await searchInbox(phone);
  await phone.button(/leasing office/).click();
}

async function openAnnouncements(phone: Phone) {
  await phone.openTab('Inbox');
  await phone.button('Announcements').click();
}

async function openFromAnnouncements(phone: Phone, buttonName: string | RegExp) {
  await openAnnouncements(phone);
  await phone.button(buttonName).click();
}

async function openDriverPicker(phone: Phone) {
  await phone.openTab('Inbox');
  await phone.button('New message').click();
}

export const scenes: Scene[] = [
  {
    name: 'threads',
    role: 'Driver',
    hasDataStates: true,
    navigate: phone => phone.openTab('Messages'),
  },
  {name: 'dispatch-thread', role: 'Driver', hasDataStates: true, navigate: openDispatchThread},
  {name: 'hr-thread', role: 'Driver', navigate: phone => openThread(phone, 'Messages', 'HR')},
  {name: 'photo-draft', role: 'Driver', navigate: attachPhoto},
  {name: 'sending', role: 'Driver', navigate: queuePhotoOffline},
  {
    name: 'inbox',
    role: 'Dispatcher',
    hasDataStates: true,
    navigate: phone => phone.openTab('Inbox'),
  },
  {name: 'inbox-hr', role: 'HR', navigate: phone => phone.openTab('Inbox')},
  {name: 'search', role: 'Dispatcher', navigate: searchInbox},
  {name: 'search-match', role: 'Dispatcher', navigate: openSearchMatch},
  {
    name: 'staff-thread',
    role: 'Dispatcher',
    navigate: phone => openThread(phone, 'Inbox', 'Ana Ruiz'),
  },
  {name: 'new-message', role: 'Dispatcher', navigate: openDriverPicker},
  {name: 'announcements', role: 'Dispatcher', hasDataStates: true, navigate: openAnnouncements},
  {
    name: 'announcement',
    role: 'Dispatcher',
    navigate: phone => openFromAnnouncements(phone, /Wave 2 moved/),
  },
  {
    name: 'new-announcement',
    role: 'Dispatcher',
    navigate: phone => openFromAnnouncements(phone, 'New announcement'),
  },
];
