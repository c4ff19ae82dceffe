import type {Phone} from '../support/phone';
import type {Scene} from './scene';

type ButtonName = string | RegExp;

async function pressButtons(phone: Phone, buttonNames: ButtonName[]) {
  for (const buttonName of buttonNames) await phone.button(buttonName).first().click();
}

const buildRosterScene = (name: string, ...buttonNames: ButtonName[]): Scene => ({
  name,
  role: 'Dispatcher',
  navigate: phone => pressButtons(phone, buttonNames),
});

const buildPersonScene = (name: string, ...buttonNames: ButtonName[]): Scene => ({
  name,
  role: 'Dispatcher',
  async navigate(phone) {
    await phone.getByPlaceholder('Name, route or van').fill('Maya');
    await pressButtons(phone, [/^Maya Chen/, ...buttonNames]);
  },
});

const buildMeScene = (name: string, ...buttonNames: ButtonName[]): Scene => ({
  name,
  role: 'Dispatcher',
  async navigate(phone) {
    await phone.openTab('Me');
    await pressButtons(phone, buttonNames);
  },
});

export const scenes: Scene[] = [
  {name: 'roster', role: 'Dispatcher', hasDataStates: true},
  buildRosterScene('add-person', 'Add a person'),
  buildRosterScene('choose-day', 'Choose a day'),
  buildRosterScene('import-menu', 'Import'),
  buildRosterScene('assign-route', /^Assign a route to/),
  buildRosterScene('hand-over', /^Hand over/),
  buildPersonScene('person'),
  buildPersonScene('edit-person', 'Edit details'),
  buildPersonScene('change-route', /^Today/),
  {...buildMeScene('fleet-settings', /^Fleet settings/), hasDataStates: true},
  buildMeScene('dispatch-phone', /^Fleet settings/, /^Dispatch phone/),
  buildMeScene('lead-time', /^Fleet settings/, /^Lead time/),
  buildMeScene('payroll-site', /^Fleet settings/, /^Payroll site/),
  buildMeScene('adp-export', /^Fleet settings/, /^ADP export/),
  {...buildMeScene('change-log', /^Change log/), hasDataStates: true},
];
