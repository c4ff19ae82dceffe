import {chromium, type Browser} from '@playwright/test';
import {findChromium} from './chromium';
import {onPageError} from './page-errors';
import {phoneOpener, type OpenPhone} from './phone';
import {testServer, type TestServer} from './server';
import {startStack, type Stack} from './stack';

interface Preview {
  openPhone: OpenPhone;
  server: TestServer;
  browser: Browser;
  stack: Stack;
}

/** Gives a script, such as one that takes screenshots, the same phones that the tests use. */
export async function withPreview(script: (preview: Preview) => Promise<void>) {
  const executablePath = findChromium();
  const stack = await startStack();
  try {
    const browser = await chromium.launch({executablePath});
    const openPhone = phoneOpener(browser, stack, page => onPageError(page, console.error));
    const server = testServer(stack.serverUrl);
    await script({openPhone, server, browser, stack}).finally(() => browser.close());
  } finally {
    await stack.stop();
  }
}
