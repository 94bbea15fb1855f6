import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { ALL_STATES } from './states/allStates';
import { openScreenState } from './states/screenState';
import { test } from './support/preview';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'body :is(button, input, textarea, [role=checkbox], [role=radio], [role=switch]):visible';

async function listAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).include('body').analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function listSmallTargets(page: Page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls
        .filter(({ offsetWidth, offsetHeight, ariaLabel }) => {
          // A spine is as narrow as a book, and four times the minimum in height.
          const isBook = ariaLabel?.includes(', finished ');
          return offsetHeight < minSize || (offsetWidth < minSize && !isBook);
        })
        .map(({ ariaLabel }) => `target-size: ${ariaLabel}`),
    MIN_TARGET_SIZE,
  );
}

for (const [stateName, state] of Object.entries(ALL_STATES)) {
  test(`${stateName} has no accessibility violation`, async ({ preview, page }) => {
    await openScreenState(preview, state);

    expect([...(await listSmallTargets(page)), ...(await listAxeViolations(page))]).toEqual([]);
  });
}
