import {test as base, expect, type Page} from '@playwright/test';
import {findChromium} from './chromium';
import {onPageError} from './page-errors';
import {createPhoneOpener, type OpenPhone} from './phone';
import {testServer, type Fleet, type TestServer} from './server';
import type {Stack} from './stack';

export type {Phone} from './phone';
export type {Fleet, Person} from './server';
export {expect};

interface Fixtures {
  stack: Stack;
  server: TestServer;
  /** A fleet of this test's own, with cameras, two drivers, a dispatcher and HR. */
  fleet: Fleet;
  /** Console errors and uncaught exceptions. Any left at the end fail the test. */
  pageErrors: string[];
  openPhone: OpenPhone;
}

export const test = base.extend<Fixtures>({
  launchOptions: {executablePath: findChromium()},
  stack: JSON.parse(process.env.VANSIDE_TEST_STACK ?? '{}'),
  server: ({stack}, use) => use(testServer(stack.serverUrl)),
  fleet: async ({server}, use) => use(await server.createFleet()),

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async pageErrors({}, use) {
    const errors: string[] = [];
    await use(errors);
    expect(errors, 'errors in the browser').toEqual([]);
  },

  async openPhone({browser, stack, pageErrors}, use) {
    const pages: Page[] = [];
    await use(
      createPhoneOpener(browser, stack, page => {
        pages.push(page);
        onPageError(page, error => pageErrors.push(error));
      }),
    );
    await Promise.all(pages.map(page => page.context().close()));
  },
});
