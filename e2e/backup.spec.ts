import { expect } from '@playwright/test';
import { createCredentials } from '@waymeter/dev/node/disposableBackend';
import { openTab, pressButton, recordShortTrip, setDevice } from './support/app';
import { test } from './support/backend';
import { checkScreen, SCREEN_VARIANTS } from './support/screenCheck';

async function enterCredentials(page, { email, password }) {
  await pressButton(page, 'Settings');
  await pressButton(page, /^Backup/);
  await pressButton(page, 'Continue');
  await page.getByLabel('Email').fill(email);
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Password', { exact: true })).toBeFocused();
  await page.keyboard.type(password);
}

async function confirmEmail(page, backend, email) {
  const code = await backend.readMailedCode(email, 'verify_email');
  await page.getByLabel('Code', { exact: true }).fill(code);
  await pressButton(page, 'Confirm');
}

async function returnToTabs(page) {
  await expect(page.getByRole('heading', { name: 'Up to date' })).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
}

test('two phones share a trip, its name, its deletion and the odometer', async ({
  backend,
  openPhone,
}) => {
  const credentials = createCredentials();
  const installationId = crypto.randomUUID();
  const odometer = { odometerM: 48_213_000, baselineDistanceM: 0, installationId };
  const vehiclePhone = await openPhone({ odometer, settings: { decimals: 1 } });
  const mainPhone = await openPhone();
  const tripRow = mainPhone.getByRole('button', { name: /max 36\.00 km\/h/ });

  await test.step('create an account on the phone in the vehicle', async () => {
    await enterCredentials(vehiclePhone, credentials);
    await vehiclePhone.getByRole('radio', { name: 'New account' }).click();
    await pressButton(vehiclePhone, 'Create account');
    await confirmEmail(vehiclePhone, backend, credentials.email);
    await returnToTabs(vehiclePhone);
  });

  await test.step('sign in on the main phone', async () => {
    await enterCredentials(mainPhone, credentials);
    await mainPhone.keyboard.press('Enter');
    await returnToTabs(mainPhone);
    await openTab(mainPhone, 'History');
  });

  await test.step('a recorded trip appears on the main phone', async () => {
    await recordShortTrip(vehiclePhone);
    await expect(tripRow).toBeVisible();
  });

  await test.step('a new name appears in the vehicle', async () => {
    await tripRow.click();
    await pressButton(mainPhone, 'Rename trip');
    await mainPhone.getByLabel('Name', { exact: true }).fill('Coast road');
    await pressButton(mainPhone, 'Save');
    await expect(vehiclePhone.getByRole('heading', { name: 'Coast road' })).toBeVisible();
  });

  await test.step('a deletion empties History on the main phone', async () => {
    await pressButton(mainPhone, 'Back');
    await pressButton(vehiclePhone, 'Delete trip');
    await pressButton(vehiclePhone, 'Delete');
    await expect(mainPhone.getByText(/^No trips yet/)).toBeVisible();
  });

  await test.step("the main phone restores the vehicle's settings and odometer", async () => {
    await pressButton(mainPhone, 'Settings');
    await pressButton(mainPhone, /^Backup/);
    await pressButton(mainPhone, /^Restore settings and odometer/);
    await pressButton(mainPhone, 'Restore');
    await pressButton(mainPhone, 'Replace');
    await expect(mainPhone.getByRole('heading', { name: 'Up to date' })).toBeVisible();
    await pressButton(mainPhone, 'Back');

    await pressButton(vehiclePhone, 'Settings');
    const odometerRow = { name: /^Starting value.*48,21\d/ };
    const expectedText = await vehiclePhone.getByRole('button', odometerRow).textContent();
    await expect(mainPhone.getByRole('button', odometerRow)).toHaveText(expectedText);
  });
});

for (const [variantName, options] of SCREEN_VARIANTS) {
  test.describe(variantName, () => {
    test.use(options);

    test('the backup screens are usable', async ({ backend, openPhone }) => {
      const { email, password } = createCredentials();
      const page = await openPhone();
      await pressButton(page, 'Settings');
      await pressButton(page, /^Backup/);
      await checkScreen(page, 'Server address');
      await pressButton(page, 'Continue');
      await checkScreen(page, 'I have an account');
      await pressButton(page, 'Forgot password?');
      await checkScreen(page, 'Send code');
      await pressButton(page, 'Back');

      await page.getByRole('radio', { name: 'New account' }).click();
      await page.getByLabel('Email').fill(email);
      await page.getByLabel('Password', { exact: true }).fill(password);
      await pressButton(page, 'Create account');
      await checkScreen(page, /^Code$/);
      await confirmEmail(page, backend, email);
      await checkScreen(page, 'Last backup');

      for (const [rowName, expectedText] of [
        [/^Restore settings/, 'nothing to restore'],
        [/^Devices/, 'This phone'],
        ['Change password', 'Current password'],
        ['Delete account', 'Type DELETE'],
      ]) {
        await pressButton(page, rowName);
        await checkScreen(page, expectedText);
        await pressButton(page, 'Back');
      }
      await setDevice(page, { isOnline: false });
      await pressButton(page, 'Back up now');
      await checkScreen(page, 'You are offline');
    });
  });
}
