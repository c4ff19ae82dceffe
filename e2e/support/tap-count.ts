import type {Page} from '@playwright/test';

/** Returns the number of pointer presses that `page` receives while `performSteps` runs. */
export async function countTaps(page: Page, performSteps: () => Promise<void>): Promise<number> {
  const counter = await page.evaluateHandle(() => {
    const state = {tapCount: 0};
    addEventListener('pointerdown', () => state.tapCount++, {capture: true});
    return state;
  });
  await performSteps();
  return counter.evaluate(state => state.tapCount);
}
