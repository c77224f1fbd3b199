import { expect } from '@playwright/test';
import { openApp, pressButton, setDevice } from './support/app';
import { test } from './support/fixtures';

test.beforeEach(async ({ page }) => {
  await openApp(page, '/pedometer');
  await setDevice(page, { countsStepsInBackground: false });
  await pressButton(page, 'Start');
});

test('pocket mode takes the touches on the header, the tabs and Stop', async ({ page }) => {
  await page.getByLabel(/^Steps: [4-9]/).waitFor();
  const boxes = await Promise.all([
    page.getByRole('button', { name: 'Settings' }).boundingBox(),
    page.getByRole('button', { name: 'Stop' }).boundingBox(),
    page.getByRole('tab', { name: 'History' }).boundingBox(),
  ]);

  await pressButton(page, 'Pocket mode');
  for (const { x, y, width, height } of boxes) {
    await page.mouse.click(x + width / 2, y + height / 2);
  }
  await page.getByRole('button', { name: 'Hold to unlock' }).click({ delay: 1500 });

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page).toHaveURL('/pedometer');
});

test('pocket mode stays locked when the phone rotates', async ({ page }) => {
  await pressButton(page, 'Pocket mode');

  await page.setViewportSize({ width: 844, height: 390 });
  await page.getByRole('heading', { name: 'Pedometer' }).waitFor({ state: 'detached' });

  await expect(page.getByRole('button', { name: 'Hold to unlock' })).toBeVisible();
});
