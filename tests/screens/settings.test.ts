import { screen } from '@testing-library/react-native';
import {
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  runInApp,
  typeText,
} from '../support/renderApp';

let app;

beforeEach(async () => {
  app = await renderApp();
  await runInApp(() => app.odometer.setReading(5000));
  await pressButton('Settings');
});

describe('units', () => {
  it('keeps the decimal places after a restart', async () => {
    await pressControl('radio', '1');

    await restartApp(app);

    expect(screen.getByLabelText('Speed: 0.0 km/h')).toBeVisible();
  });

  it('shows the odometer in the chosen distance units', async () => {
    await pressControl('radio', 'Nautical miles');

    expect(screen.getByText('2.70 NM')).toBeVisible();
  });

  it('shows a toast and keeps the unit when the write fails', async () => {
    await app.setDevice({ areWritesFailing: true });

    await pressControl('radio', 'mph');

    expect(screen.getByText(/Could not save the change/)).toBeVisible();
    expect(screen.getByRole('radio', { name: 'km/h' })).toBeChecked();
  });
});

describe('odometer reset', () => {
  it.each([
    ['Reset', 0],
    ['Cancel', 5000],
  ])('after %s, reads %d m', async (answer, expectedM) => {
    await pressButton('Reset odometer');

    await pressButton(answer);

    expect(app.odometer.getReadingM()).toBe(expectedM);
  });
});

describe('odometer starting value', () => {
  beforeEach(() => pressButton(/Starting value/));

  it('shows how it reads the text before saving', async () => {
    await typeText('Odometer (km)', '48.213');

    expect(screen.getByText('It will read 48,213 km.')).toBeVisible();
  });

  it('shows an inline error and saves nothing for a value out of range', async () => {
    await typeText('Odometer (km)', '-3');

    await pressButton('Save');

    expect(screen.getByText('Enter a value from 0 to 9,999,999 km.')).toBeVisible();
    expect(app.odometer.getReadingM()).toBe(5000);
  });

  it('keeps the typed text when the write fails', async () => {
    await app.setDevice({ areWritesFailing: true });
    await typeText('Odometer (km)', '120');

    await pressButton('Save');

    expect(screen.getByLabelText('Odometer (km)')).toHaveDisplayValue('120');
  });

  it.each([
    ['Cancel', '/settings/odometer'],
    ['Discard', '/settings'],
  ])('asks before discarding typed text, and after %s is on %s', async (answer, expectedPath) => {
    await typeText('Odometer (km)', '120');

    await pressButton('Back');
    await pressButton(answer);

    expect(app.getPathname()).toBe(expectedPath);
  });
});
