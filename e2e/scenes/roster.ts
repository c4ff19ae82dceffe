import type {TextMatcher} from '../support/screen-actions';
import type {Scene} from './scene';

const buildRosterScene = (name: string, ...buttonNames: TextMatcher[]): Scene => ({
  name,
  role: 'Dispatcher',
  navigate: phone => phone.pressButtons(...buttonNames),
});

const buildPersonScene = (name: string, ...buttonNames: TextMatcher[]): Scene => ({
  name,
  role: 'Dispatcher',
  async navigate(phone) {
    await phone.getByPlaceholder('Name, route or van').fill('Maya');
    await phone.pressButtons(/^Maya Chen/, ...buttonNames);
  },
});

const buildMeScene = (name: string, ...buttonNames: TextMatcher[]): Scene => ({
  name,
  role: 'Dispatcher',
  async navigate(phone) {
    await phone.openTab('Me');
    await phone.pressButtons(...buttonNames);
  },
});

export const scenes: Scene[] = [
  {name: 'roster', role: 'Dispatcher', hasDataStates: true},
  buildRosterScene('add-person', 'Add a person'),
  buildRosterScene('choose-day', 'Choose a day'),
  buildRosterScene('import-menu', 'Import'),
  buildRosterScene('assign-route', /^Assign a route to/),
  {
    name: 'van-defect-warning',
    role: 'Dispatcher',
    async navigate(phone) {
      await phone.pressButtons(/^Assign a route to/, /^Shift start/, 'Set time');
      await phone.field('Route code').fill('CX199');
      await phone.field('Van').fill('V-209');
      await phone.pressButtons('Assign route');
      await phone.button('Assign anyway').waitFor();
    },
  },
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
