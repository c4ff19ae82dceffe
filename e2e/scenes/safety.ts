import type {Phone} from '../support/phone';
import type {TextMatcher} from '../support/screen-actions';
import type {Scene} from './scene';

function buildDriverScene(name: string, ...buttonNames: TextMatcher[]): Scene {
  async function navigate(phone: Phone) {
    await phone.openTab('Safety');
    await phone.pressButtons(...buttonNames);
  }
  return {name, role: 'Driver', navigate};
}

function buildStaffScene(name: string, ...buttonNames: TextMatcher[]): Scene {
  async function navigate(phone: Phone) {
    await phone.openTab('Reviews');
    await phone.getByRole('radio', {name: /^Safety/}).click();
    await phone.pressButtons(...buttonNames);
  }
  return {name, role: 'Dispatcher', navigate};
}

const NEW_EVENT = /^Following distance.*New/;
const DISPUTED_EVENT = /^Hard braking.*Disputed/;

export const scenes: Scene[] = [
  {...buildDriverScene('list'), hasDataStates: true},
  buildDriverScene('event', NEW_EVENT),
  buildDriverScene('paused', NEW_EVENT, 'Jump to event', 'Pause'),
  buildDriverScene('full-screen', NEW_EVENT, 'Full screen'),
  buildDriverScene('dispute', NEW_EVENT, 'Dispute'),
  buildDriverScene('dismissed', /Dismissed/),
  buildDriverScene('no-video', /^Seat belt/),
  {...buildDriverScene('no-cameras', NEW_EVENT), loginName: 'Darnell Hayes'},
  {
    name: 'video-error',
    role: 'Driver',
    async navigate(phone) {
      await phone.route(/\/media\/.*signature=/, route => route.fulfill({status: 404}));
      await phone.openTab('Safety');
      await phone.button(NEW_EVENT).click();
      await phone.button('Try again').waitFor();
    },
  },
  {...buildStaffScene('staff-list'), hasDataStates: true},
  buildStaffScene('staff-event', DISPUTED_EVENT),
  buildStaffScene('staff-decision', DISPUTED_EVENT, 'Dismiss'),
  buildStaffScene('staff-driver', DISPUTED_EVENT, /^Theo Brandt/),
  buildStaffScene('staff-severity-filter', 'Severity'),
  buildStaffScene('staff-status-filter', 'Status'),
  buildStaffScene('staff-add', 'Add safety events'),
  buildStaffScene('staff-log', 'Add safety events', /^Log an event/),
];
