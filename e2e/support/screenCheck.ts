import { expect, test } from '@playwright/test';
import { findAccessibilityProblems } from './accessibility';
import { expectNoGeometryProblems } from './geometry';

/** Options for `test.use`, by name. */
export const SCREEN_VARIANTS = Object.entries({
  '320x568 light': { viewport: { width: 320, height: 568 }, colorScheme: 'light' },
  '390x844 dark': { viewport: { width: 390, height: 844 }, colorScheme: 'dark' },
  '568x320 light': { viewport: { width: 568, height: 320 }, colorScheme: 'light' },
});

/**
 * Waits for `expectedText`, then checks the screen's geometry and accessibility. It leaves a
 * screenshot in test-results/ for review.
 */
export async function checkScreen(page, expectedText) {
  const name = String(expectedText);
  await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
  await expectNoGeometryProblems(page, name);
  expect.soft(await findAccessibilityProblems(page), name).toEqual([]);
  await page.screenshot({ path: test.info().outputPath(`${name.replace(/\W+/g, '-')}.png`) });
}
