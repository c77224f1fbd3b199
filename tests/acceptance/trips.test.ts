import { screen } from '@testing-library/react-native';
import {
  pressButton,
  pressControl,
  renderApp,
  requestRowDeletion,
  restartApp,
  typeText,
} from '../support/renderApp';
import { createTestPhone, launchRuntime, recordTrip } from '../support/testPhone';

async function renderMovingApp(speedMs = 10) {
  const app = await renderApp();
  await app.simulateDrive({ speedMs, durationS: 1 });
  return app;
}

it('1: shows an empty state on both History segments of a fresh install', async () => {
  await renderApp();

  await pressControl('tab', 'History');
  expect(screen.getByText('No trips yet — press Start on the speedometer.')).toBeVisible();

  await pressControl('radio', 'Walks');
  expect(screen.getByText('No walks yet — press Start on the pedometer.')).toBeVisible();
});

it('2: saves 60 s at 10 m/s as one trip of 600 m with a maximum of 36.00 km/h', async () => {
  const app = await renderMovingApp();

  await pressButton('Start');
  await app.simulateDrive({ speedMs: 10, durationS: 60 });
  await pressButton('Stop');

  expect(screen.getByText('600 m')).toBeVisible();
  expect(screen.getByLabelText('Maximum: 36.00 km/h')).toBeVisible();
  await pressButton('Back');
  await pressControl('tab', 'History');
  expect(screen.getAllByText('01:00 · max 36.00 km/h')).toHaveLength(1);
});

it('3: shows 10 m/s as 19.44 after a switch to knots', async () => {
  await renderMovingApp();

  await pressButton('Settings');
  await pressControl('radio', 'knots');
  await pressButton('Back');

  expect(screen.getByLabelText('Speed: 19.44 kn')).toHaveTextContent(/19\.44/);
});

it('7: counts a pause of 30 s and adds no distance during it', async () => {
  const app = await renderMovingApp();
  await pressButton('Start');
  await app.simulateDrive({ speedMs: 10, durationS: 20 });

  await pressButton('Pause');
  await app.simulateDrive({ speedMs: 10, durationS: 30 });
  await pressButton('Resume');

  await pressButton(/Live Stats/);
  expect(screen.getByLabelText('Pause time: 00:30')).toBeVisible();
  expect(screen.getByLabelText('Trip distance: 200 m')).toBeVisible();
});

it('10: reads 1,002 km after a 2 km trip from 1,000 km and a restart', async () => {
  const app = await renderMovingApp(20);
  await pressButton('Settings');
  await pressButton(/Starting value/);
  await typeText('Odometer (km)', '1,000');
  await pressButton('Save');
  await pressButton('Back');

  await pressButton('Start');
  await app.simulateDrive({ speedMs: 20, durationS: 100 });
  await pressButton('Stop');
  await restartApp(app);

  expect(screen.getByLabelText('Odometer: 1,002 km')).toBeVisible();
});

it('11: shows a blocking card with a settings button when location is denied', async () => {
  const { phone } = await renderApp(createTestPhone({ locationAccess: 'denied' }));

  await pressButton('Open settings');

  expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
  expect(phone.device.getState().openedSettings).toBe('app');
});

it('12: deletes a trip with its points and shows the empty state again', async () => {
  const previousLaunch = await launchRuntime();
  const trip = await recordTrip(previousLaunch);
  const app = await renderApp(previousLaunch.phone, '/history');

  await requestRowDeletion(trip.name);
  await pressButton('Delete');

  expect(screen.getByText('No trips yet — press Start on the speedometer.')).toBeVisible();
  const points = await app.database.read((sql) =>
    sql.getAllAsync('SELECT * FROM track_points', []),
  );
  expect(points).toEqual([]);
});
