import { expect } from '@playwright/test';
import { openApp, openTab, pressButton, recordShortTrip } from './support/app';
import { test } from './support/fixtures';

async function swipeLeft(page, locator) {
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 60, y + height / 2, { steps: 15 });
  await page.mouse.up();
}

test('a new user records a trip, finds it after a reload and swipes to delete it', async ({
  page,
}) => {
  await openApp(page, '/', { simulatedPermissions: {} });
  await pressButton(page, 'Continue');
  await recordShortTrip(page);
  await pressButton(page, 'Back');

  await page.reload();
  await openTab(page, 'History');
  await swipeLeft(page, page.getByRole('button', { name: /max 36\.00 km\/h/ }));
  await pressButton(page, /^Delete .* trip$/);
  await pressButton(page, 'Delete');

  await expect(page.getByText('No trips yet — press Start on the speedometer.')).toBeVisible();
});

test('a reload during a trip saves it and says so', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Start');
  await page.getByLabel(/^Distance: [3-9]\d m/).waitFor();

  await page.reload();

  await expect(page.getByText(/The trip was saved to History/)).toBeVisible();
  await openTab(page, 'History');
  await expect(page.getByText(/^1 trip · \d+ m$/)).toBeVisible();
});

test('the simulator panel sets the speed', async ({ page }) => {
  await openApp(page);

  await pressButton(page, 'Sim');
  await page.getByLabel('Speed (km/h)').fill('87,42');
  await pressButton(page, 'Close simulator');

  await expect(page.getByLabel('Speed: 87.42 km/h')).toBeVisible();
});
