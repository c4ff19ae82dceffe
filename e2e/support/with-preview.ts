import {chromium, type Browser} from '@playwright/test';
import {findChromium} from './chromium';
import {onPageError} from './page-errors';
import {createPhoneOpener, type OpenPhone} from './phone';
import {testServer, type TestServer} from './server';
import {startStack, type Stack} from './stack';

interface Preview {
  openPhone: OpenPhone;
  server: TestServer;
  browser: Browser;
  stack: Stack;
}

// The `failed` and `offline` screenshot variants cause these on purpose.
const INJECTED_FAILURE = /^Failed to load resource: (.* status of 503|net::ERR_FAILED)/;

function logPageError(error: string) {
  if (INJECTED_FAILURE.test(error)) return;
  console.error(error);
  process.exitCode = 1;
}

/** Gives a script, such as one that takes screenshots, the same phones that the tests use. */
export async function withPreview(
  script: (preview: Preview) => Promise<void>,
  environment?: Record<string, string>,
) {
  const executablePath = findChromium();
  const stack = await startStack(environment);
  try {
    const browser = await chromium.launch({executablePath});
    const openPhone = createPhoneOpener(browser, stack, page => onPageError(page, logPageError));
    const server = testServer(stack.serverUrl);
    await script({openPhone, server, browser, stack}).finally(() => browser.close());
  } finally {
    await stack.stop();
  }
}
