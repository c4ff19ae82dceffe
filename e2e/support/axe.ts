import {AxeBuilder} from '@axe-core/playwright';
import type {Phone} from './phone';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

export async function findAxeViolations(phone: Phone) {
  // Legacy mode skips the extra page that axe opens to merge results across frames.
  const {violations} = await new AxeBuilder({page: phone})
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    .analyze();
  return violations.flatMap(({id, help, nodes}) =>
    nodes.map(({html}) => `${id} (${help}): ${html.slice(0, 200)}`),
  );
}
