import { expect } from '@playwright/test';
import { findAccessibilityProblems } from './support/accessibility';
import {
  openApp,
  openTab,
  pressButton,
  recordShortTrip,
  setDevice,
  setScenario,
} from './support/app';
import { test } from './support/fixtures';
import { checkScreen, SCREEN_VARIANTS } from './support/screenCheck';

const LOCATION_PROBLEM_TITLES = {
  denied: 'Location access is off',
  approximate: 'Precise location is off',
  servicesOff: 'Location services are off',
  noHardware: 'This device cannot measure speed',
};

test('the accessibility check reports a button without a label', async ({ page }) => {
  await openApp(page);

  await page.getByLabel('Settings').evaluate((button) => button.removeAttribute('aria-label'));

  expect(await findAccessibilityProblems(page)).toMatchObject([{ ruleId: 'button-name' }]);
});

test('a tap just above a switch toggles it', async ({ page }) => {
  await openApp(page, '/settings');
  const vibrationSwitch = page.getByRole('switch', { name: 'Vibration' });
  const { x, y, width, height } = await vibrationSwitch.boundingBox();

  await page.mouse.click(x + width / 2, y + height / 2 - 22);

  await expect(vibrationSwitch).not.toBeChecked();
});

for (const [variantName, options] of SCREEN_VARIANTS) {
  test.describe(variantName, () => {
    test.use(options);

    test('the permission screens are usable', async ({ page }) => {
      await openApp(page, '/', { simulatedPermissions: {} });
      await checkScreen(page, 'Welcome to Waymeter');
      await pressButton(page, 'Continue');
      await checkScreen(page, 'Recording stops when the app is closed.');
      for (const [locationAccess, title] of Object.entries(LOCATION_PROBLEM_TITLES)) {
        await setDevice(page, { isForeground: false, locationAccess });
        await setDevice(page, { isForeground: true });
        await checkScreen(page, title);
      }
    });

    test('the screens of a running trip are usable', async ({ page }) => {
      await openApp(page);
      await pressButton(page, 'Start');
      await pressButton(page, 'Open Live Stats');
      await checkScreen(page, 'Pause time');
      await pressButton(page, 'Close');
      await openTab(page, 'Map');
      await checkScreen(page, 'Simulated map');
      await setDevice(page, { isOnline: false });
      await checkScreen(page, 'Map tiles unavailable offline');
      await openTab(page, 'Speed');
      await pressButton(page, 'Pause');
      await checkScreen(page, 'Trip paused');
      await pressButton(page, 'Lock touch');
      await checkScreen(page, 'Hold to unlock');
    });

    test('History and Trip Detail are usable', async ({ page }) => {
      await openApp(page, '/history');
      await checkScreen(page, 'No trips yet');
      await openTab(page, 'Speed');
      await recordShortTrip(page);
      await checkScreen(page, 'Drag along the chart');
      await pressButton(page, 'Rename trip');
      await checkScreen(page, 'Rename trip');
      await pressButton(page, 'Cancel');
      await pressButton(page, 'Delete trip');
      await checkScreen(page, 'Delete this trip?');
      await pressButton(page, 'Cancel');
      await pressButton(page, 'Back');
      await openTab(page, 'History');
      await checkScreen(page, '1 trip');
    });

    test('the compass is usable', async ({ page }) => {
      await openApp(page, '/compass');
      await checkScreen(page, '47°');
      await setScenario(page, { fieldStrengthUt: 200 });
      await checkScreen(page, 'figure of eight');
      await openTab(page, 'History');
      await setDevice(page, { hasMagnetometer: false });
      await openTab(page, 'Compass');
      await checkScreen(page, 'Compass not supported');
    });

    test('the pedometer is usable', async ({ page }) => {
      await openApp(page, '/pedometer');
      await checkScreen(page, 'Calories');
      await pressButton(page, 'Start');
      await page.getByLabel(/^Steps: [4-9]/).waitFor();
      await checkScreen(page, 'Stop');
      await pressButton(page, 'Stop');
      await checkScreen(page, 'Steps a minute');
    });

    test('the settings are usable', async ({ page }) => {
      await openApp(page, '/settings');
      await checkScreen(page, 'Decimal places');
      for (const name of ['Layouts', 'Starting value', 'Weight', 'Step length']) {
        await pressButton(page, new RegExp(`^${name}`));
        await page.getByText('Decimal places').waitFor({ state: 'hidden' });
        await checkScreen(page, name);
        await pressButton(page, 'Back');
      }
      await pressButton(page, /^Colours/);
      await checkScreen(page, 'Custom colours');
      await pressButton(page, /^Custom colours/);
      await checkScreen(page, /^Background$/);
    });

    test('the speed limits are usable', async ({ page }) => {
      await openApp(page, '/settings/limits');
      await checkScreen(page, 'No limits yet');
      await pressButton(page, 'Add limit');
      await page.getByLabel('Maximum (km/h)').fill('60');
      await page.getByLabel('Minimum (km/h)').fill('80');
      await pressButton(page, 'Save');
      await checkScreen(page, 'must be');
      await page.getByLabel('Maximum (km/h)').fill('120');
      await pressButton(page, 'Save');
      await checkScreen(page, 'Each limit also has a switch');
    });
  });
}
