import { screen } from '@testing-library/react-native';
import { ALERT_BACKGROUND_COLOR } from '@waymeter/mobile/src/displayColors/displayColors';
import { simulateSpeeds } from '../support/limits';
import { pressButton, restartApp, typeText } from '../support/renderApp';
import { renderWithLimits } from '../support/renderWithLimits';

it('4: turns red, vibrates and sounds at 60 km/h, and clears after 2 s at 40 km/h', async () => {
  const app = await renderWithLimits('/', [{ maxKmh: 50 }]);
  await pressButton('Start');

  await simulateSpeeds(app, [60]);
  expect(screen.getByTestId('speed-display')).toHaveStyle({
    backgroundColor: ALERT_BACKGROUND_COLOR,
  });
  expect(app.phone.device.getState()).toMatchObject({ toneCount: 1, vibrationCount: 1 });

  await simulateSpeeds(app, [40, 40, 40]);
  expect(screen.getByTestId('speed-display')).toHaveStyle({ backgroundColor: '#0A1416' });

  await app.advanceTime(6000);
  expect(app.phone.device.getState()).toMatchObject({ toneCount: 1, vibrationCount: 1 });
});

it('5: disables Add with the note "Maximum 5 limits" when five rules exist', async () => {
  const limits = [30, 50, 80, 100, 130].map((maxKmh) => ({ maxKmh }));
  const app = await renderWithLimits('/settings/limits', limits);

  await pressButton('Add limit');

  expect(app.getPathname()).toBe('/settings/limits');
  expect(screen.getByRole('button', { name: 'Add limit' })).toBeDisabled();
  expect(screen.getByText('Maximum 5 limits')).toBeVisible();
});

it('6: shows an error and saves nothing for a minimum of 80 and a maximum of 60', async () => {
  const app = await renderWithLimits('/settings/limits', []);

  await pressButton('Add limit');
  await typeText('Minimum (km/h)', '80');
  await typeText('Maximum (km/h)', '60');
  await pressButton('Save');

  expect(screen.getByText('The minimum must be below the maximum.')).toBeVisible();
  await restartApp(app, '/settings/limits');
  expect(screen.getByText(/^No limits yet/)).toBeVisible();
});
