import type {Phone} from '../support/phone';
import {openFleetScores} from '../support/scores';
import type {Scene} from './scene';

const openScoreTab = (phone: Phone) => phone.openTab('Score');

async function openDriverScore(phone: Phone) {
  await openFleetScores(phone);
  await phone.getByPlaceholder("Driver's name").fill('Maya');
  await phone.button(/Maya Chen/).click();
}

export const scenes: Scene[] = [
  {name: 'score', role: 'Driver', hasDataStates: true, navigate: openScoreTab},
  {
    name: 'missing-week',
    role: 'Driver',
    loginName: 'Theo Brandt',
    async navigate(phone) {
      await openScoreTab(phone);
      await phone.button(/no score$/).click();
    },
  },
  {
    name: 'formula',
    role: 'Driver',
    async navigate(phone) {
      await openScoreTab(phone);
      await phone.button('How the score works').click();
    },
  },
  {name: 'fleet-week', role: 'Dispatcher', hasDataStates: true, navigate: openFleetScores},
  {name: 'driver-history', role: 'Dispatcher', navigate: openDriverScore},
  {
    name: 'correction-form',
    role: 'Dispatcher',
    async navigate(phone) {
      await openDriverScore(phone);
      await phone.button('Correct this score').click();
    },
  },
];
