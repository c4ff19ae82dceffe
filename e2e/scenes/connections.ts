import type {Phone} from '../support/phone';
import type {TextMatcher} from '../support/screen-actions';
import type {Scene} from './scene';

/** Opens Me, then presses each button in order. */
function navigateFromMe(...buttonNames: TextMatcher[]) {
  return async (phone: Phone) => {
    await phone.openTab('Me');
    await phone.pressButtons(...buttonNames);
  };
}

const KEYS_PATH = [/^Connections/, /^Keys/];
const WEBHOOKS_PATH = [/^Connections/, /^Webhooks/];
const WEBHOOK_PATH = [...WEBHOOKS_PATH, /kinds of event/];

async function createKey(phone: Phone) {
  await navigateFromMe(...KEYS_PATH, 'New key')(phone);
  await phone.field('System name').fill('Dispatch console');
  await phone.getByRole('checkbox', {name: 'Send routes'}).click();
  await phone.button('Create key').click();
  await phone.button('Copy').waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'overview',
    role: 'Dispatcher',
    hasDataStates: true,
    navigate: navigateFromMe(/^Connections/),
  },
  {
    name: 'overview-end',
    role: 'Dispatcher',
    async navigate(phone) {
      await navigateFromMe(/^Connections/)(phone);
      await phone.button(/^Import history/).scrollIntoViewIfNeeded();
    },
  },
  {name: 'keys', role: 'Dispatcher', navigate: navigateFromMe(...KEYS_PATH)},
  {
    name: 'keys-empty',
    role: 'HR',
    loginName: 'Omar Farouk',
    navigate: navigateFromMe(...KEYS_PATH),
  },
  {
    name: 'key-form',
    role: 'Dispatcher',
    navigate: navigateFromMe(...KEYS_PATH, 'New key', 'Create key'),
  },
  {name: 'key-revoke', role: 'Dispatcher', navigate: navigateFromMe(...KEYS_PATH, /^Revoke/)},
  {name: 'key-secret', role: 'Dispatcher', navigate: createKey},
  {name: 'webhooks', role: 'Dispatcher', navigate: navigateFromMe(...WEBHOOKS_PATH)},
  {
    name: 'webhooks-empty',
    role: 'HR',
    loginName: 'Omar Farouk',
    navigate: navigateFromMe(...WEBHOOKS_PATH),
  },
  {
    name: 'webhook-form',
    role: 'Dispatcher',
    navigate: navigateFromMe(...WEBHOOKS_PATH, 'New webhook'),
  },
  {name: 'webhook-log', role: 'Dispatcher', navigate: navigateFromMe(...WEBHOOK_PATH)},
  {
    name: 'webhook-delivery',
    role: 'Dispatcher',
    navigate: navigateFromMe(...WEBHOOK_PATH, /Failed$/),
  },
  {name: 'payroll', role: 'HR', hasDataStates: true, navigate: navigateFromMe(/^Payroll/)},
  {name: 'payroll-driver', role: 'HR', navigate: navigateFromMe(/^Payroll/, /Jon Weiss/)},
  {name: 'payroll-missing-ids', role: 'HR', navigate: navigateFromMe(/^Payroll/, 'Share CSV')},
  {name: 'pay-days', role: 'Driver', hasDataStates: true, navigate: navigateFromMe(/^Pay days/)},
  {
    name: 'pay-days-month',
    role: 'Driver',
    navigate: async phone => {
      await navigateFromMe(/^Pay days/)(phone);
      await phone.getByRole('radio', {name: 'Last month'}).click();
    },
  },
];
