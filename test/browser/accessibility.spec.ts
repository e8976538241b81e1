import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { MESSAGES } from '../../src/i18n/messages';
import { expect, test } from './fixtures';
import { TAB_TOURS, tourWelcome } from './tour';

const MIN_TARGET_SIZE = 44;
/** Time for a sheet or a screen to replace the previous one. */
const SETTLE_MS = 400;

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

/** The words of the reading view are exempt: their size is the text size. */
function findSmallTargets(page: Page) {
  const controls = page.locator(
    'button, input, [role=radio], [role=checkbox], [role=switch], [role=tab]',
  );
  return controls.evaluateAll(
    (elements, minSize) =>
      elements
        .filter(
          element => element.checkVisibility() && !element.closest('[data-testid=reading-text]'),
        )
        .filter(element => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
        .map(element => `small target: ${element.ariaLabel ?? element.textContent}`),
    MIN_TARGET_SIZE,
  );
}

for (const [name, runTour] of Object.entries({ welcome: tourWelcome, ...TAB_TOURS })) {
  test(`the ${name} screens are accessible`, async ({ page }) => {
    test.slow();
    const findings: string[] = [];
    async function visit(screenName: string) {
      await page.waitForTimeout(SETTLE_MS);
      const problems = [...(await findSeriousViolations(page)), ...(await findSmallTargets(page))];
      findings.push(...problems.map(problem => `${screenName}: ${problem}`));
    }

    await page.goto('/');
    if (runTour !== tourWelcome) {
      await tourWelcome({ page, messages: MESSAGES.en, visit: async () => {} });
    }
    await runTour({ page, messages: MESSAGES.en, visit });
    expect(findings).toEqual([]);
  });
}
