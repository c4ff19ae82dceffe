import type {Page} from '@playwright/test';

// Chromium logs every 4xx answer as an error, though a refusal is the API working as it should.
const REFUSAL = /^Failed to load resource: the server responded with a status of 4\d\d/;

export function onPageError(page: Page, report: (error: string) => void) {
  page.on('pageerror', error => report(error.stack ?? error.message));
  page.on('console', message => {
    if (message.type() === 'error' && !REFUSAL.test(message.text())) {
      report(`${message.text()} (${message.location().url})`);
    }
  });
}
