import {expect, type Browser, type Page, type Route} from '@playwright/test';
import type {Preferences} from '@/shared/auth/preferences';
import type {PermissionName, PermissionState} from '@/shared/device';
import {devServerClient} from '../../dev/preview/dev-server-client';
import {appStoragePrefix, systemKey, type SystemState} from '../../dev/preview/phone/system';
import {screenActions} from './screen-actions';
import type {Stack} from './stack';

export interface PhoneOptions {
  width?: number;
  height?: number;
  dark?: boolean;
  largestText?: boolean;
  /** Those not named are granted. */
  permissions?: Partial<SystemState['permissions']>;
  /** Handles every request, from the first page load on. */
  interceptRequest?: (route: Route) => unknown;
}

const PHONE_NAME = 'test';

function systemActions(page: Page) {
  const read = () => page.evaluate(() => window.phoneSystem.getState());
  const change = (state: Partial<SystemState>) =>
    page.evaluate(next => void window.phoneSystem.setState(next), state);

  /** Waits for a notification whose title or body matches, and checks that it came only once. */
  async function expectNotification(words: string | RegExp) {
    const matching = async () =>
      (await read()).notifications.filter(({title, body}) =>
        [title, body].some(text =>
          words instanceof RegExp ? words.test(text) : text.includes(words),
        ),
      );
    await expect.poll(matching, `one notification with ${words}`).toHaveLength(1);
    return (await matching())[0];
  }

  return {
    expectNotification,
    notifications: async () => (await read()).notifications,
    openedLinks: async () => (await read()).openedLinks,
    setAirplane: (airplane: boolean) => change({airplane}),
    setInBackground: (inBackground: boolean) => change({inBackground}),
    restart: () => page.reload(),

    async setPermission(name: PermissionName, state: PermissionState) {
      await change({permissions: {...(await read()).permissions, [name]: state}});
    },

    async tapNotification(words: string | RegExp, {coldStart = false} = {}) {
      const tapped = await expectNotification(words);
      if (!coldStart) return change({tapped});
      // Written past the running app, so that only its next start hears of the tap.
      const saved = JSON.stringify({state: {...(await read()), tapped}});
      const restarted = page.waitForEvent('load');
      await page.evaluate(
        ({key, value}) => {
          addEventListener('pagehide', () => localStorage.setItem(key, value));
          location.reload();
        },
        {key: systemKey(PHONE_NAME), value: saved},
      );
      await restarted;
    },
  };
}

export type Phone = Page & ReturnType<typeof screenActions> & ReturnType<typeof systemActions>;

/** Opens the app on a new phone, signed in as `person` when there is one. */
export type OpenPhone = (person?: {phone: string}, options?: PhoneOptions) => Promise<Phone>;

export function createPhoneOpener(
  browser: Browser,
  stack: Stack,
  onPage: (page: Page) => void,
): OpenPhone {
  return async (person, options = {}) => {
    const {width = 390, height = 844, dark, largestText, permissions, interceptRequest} = options;
    const state: Partial<SystemState> = {
      tokens: person ? await devServerClient(stack.serverUrl).signIn(person.phone) : null,
      permissions: {
        camera: 'granted',
        location: 'granted',
        notifications: 'granted',
        ...permissions,
      },
    };
    const localStorage = [{name: systemKey(PHONE_NAME), value: JSON.stringify({state})}];
    if (largestText) {
      const value = JSON.stringify({state: {textScale: 1.3} satisfies Partial<Preferences>});
      localStorage.push({name: `${appStoragePrefix(PHONE_NAME)}preferences`, value});
    }

    const context = await browser.newContext({
      viewport: {width, height},
      colorScheme: dark ? 'dark' : 'light',
      reducedMotion: 'reduce',
      timezoneId: 'America/Los_Angeles',
      permissions: ['clipboard-read', 'clipboard-write'],
      storageState: {cookies: [], origins: [{origin: stack.previewUrl, localStorage}]},
    });
    if (interceptRequest) await context.route('**', interceptRequest);
    const page = await context.newPage();
    onPage(page);
    await page.goto(`${stack.previewUrl}/phone.html?name=${PHONE_NAME}`);
    return Object.assign(page, screenActions(page), systemActions(page));
  };
}
