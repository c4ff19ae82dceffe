import {readFile} from 'node:fs/promises';
import type {Locator, Page} from '@playwright/test';

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export type TextMatcher = string | RegExp;

/** What a person does on a phone's screen. Screens under the top one stay in the page, hidden. */
export function screenActions(page: Page) {
  const onTop = (locator: Locator) =>
    locator.and(page.locator(':visible:not([aria-hidden="true"] *)'));

  const getButton = (name: TextMatcher) => page.getByRole('button', {name, exact: true});

  return {
    button: getButton,
    field: (name: TextMatcher) => page.getByRole('textbox', {name}),
    text: (text: TextMatcher) => onTop(page.getByText(text, {exact: true})),
    openTab: (name: string) =>
      page
        .getByRole('tab', {name: new RegExp(`^${name}`)})
        .last()
        .click(),

    /** Presses the first button that matches each of `names`, in order. */
    async pressButtons(...names: TextMatcher[]) {
      for (const name of names) await getButton(name).first().click();
    },

    async pickFile(opener: Locator, file: TestFile) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), opener.click()]);
      await chooser.setFiles(file);
    },

    async receiveShared(opener: Locator) {
      const [download] = await Promise.all([page.waitForEvent('download'), opener.click()]);
      return {name: download.suggestedFilename(), content: await readFile(await download.path())};
    },

    async drawSignature() {
      const pad = page.getByTestId('signature-surface');
      await pad.hover({position: {x: 30, y: 90}});
      await page.mouse.down();
      for (const [step, y] of [30, 100, 45, 95, 60, 85, 50].entries()) {
        await pad.hover({position: {x: 55 + step * 25, y}});
      }
      await page.mouse.up();
    },
  };
}
