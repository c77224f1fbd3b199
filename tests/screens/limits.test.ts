import { screen } from '@testing-library/react-native';
import { convertKmh, simulateSpeeds } from '../support/limits';
import { pressButton, restartApp, setSwitch, typeText } from '../support/renderApp';
import { renderWithLimits } from '../support/renderWithLimits';

const LIMITS_URL = '/settings/limits';

/** Testing Library's toBeChecked does not recognise Android's native switch, whose prop is `on`. */
function isSwitchOn(name) {
  const { value, on } = screen.getByRole('switch', { name }).props;
  return value ?? on;
}

describe('the list', () => {
  it('shows an added limit, switched on, also after a restart', async () => {
    const app = await renderWithLimits(LIMITS_URL, []);

    await pressButton('Add limit');
    await typeText('Maximum (km/h)', '60');
    await typeText('Label (optional)', 'Town');
    await pressButton('Save');
    expect(isSwitchOn('Town: Maximum 60 km/h')).toBe(true);

    await restartApp(app, LIMITS_URL);
    expect(screen.getByText('Maximum 60 km/h')).toBeVisible();
  });

  it('sorts the limits by speed', async () => {
    await renderWithLimits(LIMITS_URL, [
      { minKmh: 60, maxKmh: 100 },
      { minKmh: 20 },
      { maxKmh: 50 },
    ]);

    const rows = screen.getAllByText(/^(Minimum|Maximum|60 to) \d+ km\/h$/);

    expect(rows.map((row) => row.props.children)).toEqual([
      'Minimum 20 km/h',
      'Maximum 50 km/h',
      '60 to 100 km/h',
    ]);
  });

  it('switches only the chosen limit', async () => {
    await renderWithLimits(LIMITS_URL, [{ maxKmh: 50 }, { maxKmh: 100 }]);

    await setSwitch('Maximum 50 km/h', false);

    expect(isSwitchOn('Maximum 50 km/h')).toBe(false);
    expect(isSwitchOn('Maximum 100 km/h')).toBe(true);
  });

  it('replaces the form of a limit that does not exist', async () => {
    const app = await renderWithLimits(`${LIMITS_URL}/unknown`, []);

    expect(app.getPathname()).toBe(LIMITS_URL);
  });
});

describe('the form', () => {
  async function openEditForm(limit, settings = {}) {
    const app = await renderWithLimits(LIMITS_URL, [limit], settings);
    await pressButton(/^Edit /);
    return app;
  }

  it('changes a speed and leaves the switch as it was', async () => {
    await openEditForm({ maxKmh: 50, enabled: false });

    await typeText('Maximum (km/h)', '70');
    await pressButton('Save');

    expect(isSwitchOn('Maximum 70 km/h')).toBe(false);
  });

  it('keeps the bounds when only the label is edited in another unit', async () => {
    const app = await openEditForm({ minKmh: 40, maxKmh: 60 }, { unit: 'mph' });
    const [storedLimit] = app.limits.getState();

    await typeText('Label (optional)', 'Town');
    await pressButton('Save');

    expect(app.limits.getState()).toEqual([{ ...storedLimit, label: 'Town' }]);
  });

  it('removes the error under the minimum when the maximum is corrected', async () => {
    await openEditForm({ maxKmh: 60 });
    await typeText('Minimum (km/h)', '80');
    await pressButton('Save');

    await typeText('Maximum (km/h)', '100');

    expect(screen.queryByText('The minimum must be below the maximum.')).toBeNull();
  });

  it('deletes the limit after a confirmation', async () => {
    await openEditForm({ maxKmh: 50 });

    await pressButton('Delete limit');
    await pressButton('Delete');

    expect(screen.getByText(/^No limits yet/)).toBeVisible();
  });

  it('keeps the typed text when the save fails', async () => {
    const app = await openEditForm({ maxKmh: 50 });
    await app.setDevice({ areWritesFailing: true });

    await typeText('Maximum (km/h)', '70');
    await pressButton('Save');

    expect(screen.getByText(/^Could not save the change/)).toBeVisible();
    expect(screen.getByLabelText('Maximum (km/h)')).toHaveDisplayValue('70');
  });

  it('asks before it discards typed text', async () => {
    await openEditForm({ maxKmh: 50 });

    await typeText('Maximum (km/h)', '70');
    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeVisible();
  });
});

describe('Top speed', () => {
  it('is stored from the user’s unit', async () => {
    const app = await renderWithLimits(LIMITS_URL, [], { unit: 'mph' });

    await typeText('Top speed (mph)', '70');
    await pressButton('Save');

    expect(app.settings.getState().topSpeedMs).toBeCloseTo(31.29);
    expect(screen.getByText(/^Alerts you above 70 mph/)).toBeVisible();
  });

  it('is removed by Clear', async () => {
    const app = await renderWithLimits(LIMITS_URL, [], { topSpeedMs: 30 });

    await pressButton('Clear');

    expect(app.settings.getState().topSpeedMs).toBeNull();
    expect(screen.getByLabelText('Top speed (km/h)')).toHaveDisplayValue('');
  });

  it('is removed by saving an empty field', async () => {
    const app = await renderWithLimits(LIMITS_URL, [], { topSpeedMs: 30 });

    await typeText('Top speed (km/h)', '');
    await pressButton('Save');

    expect(app.settings.getState().topSpeedMs).toBeNull();
  });

  it('stays unchanged for a value out of range', async () => {
    const app = await renderWithLimits(LIMITS_URL, [], { topSpeedMs: 30 });

    await typeText('Top speed (km/h)', '1300');
    await pressButton('Save');

    expect(screen.getByText('Enter a value from 0 to 1,260 km/h.')).toBeVisible();
    expect(app.settings.getState().topSpeedMs).toBe(30);
  });
});

describe('the Alerts section of Settings', () => {
  it('counts the enabled limits and the top speed', async () => {
    const limits = [{ maxKmh: 50 }, { maxKmh: 80, enabled: false }];
    await renderWithLimits('/settings', limits, { topSpeedMs: 40 });

    expect(screen.getByRole('button', { name: /Speed limits/ })).toHaveTextContent(/2 on/);
  });

  it('tests only the outputs that are switched on', async () => {
    const app = await renderWithLimits('/settings', []);

    await setSwitch('Vibration', false);
    await pressButton('Test alert');

    expect(app.phone.device.getState()).toMatchObject({ toneCount: 1, vibrationCount: 0 });
  });

  it('explains a test with both outputs off', async () => {
    await renderWithLimits('/settings', [], { vibrate: false });

    await setSwitch('Sound', false);
    await pressButton('Test alert');

    expect(screen.getByText(/^Vibration and sound are off/)).toBeVisible();
  });

  it('reports a test that fails', async () => {
    const app = await renderWithLimits('/settings', []);
    await app.setDevice({ isAlertOutputFailing: true });

    await pressButton('Test alert');

    expect(screen.getByText(/^Could not play the alert/)).toBeVisible();
  });
});

it.each([
  ['Near 100 km/h', 97],
  ['Over 100 km/h', 110],
  ['Over top speed 130 km/h', 135],
  ['Under 60 km/h', 55],
])('shows "%s" on the display at %d km/h', async (expectedText, speedKmh) => {
  const limits = [{ minKmh: 60, maxKmh: 100 }];
  const app = await renderWithLimits('/', limits, { topSpeedMs: convertKmh(130) });
  await pressButton('Start');

  await simulateSpeeds(app, [80, speedKmh]);

  expect(screen.getByText(expectedText)).toBeVisible();
});
