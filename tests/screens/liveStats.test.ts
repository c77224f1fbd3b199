import { screen } from '@testing-library/react-native';
import { pressButton, renderApp, runInApp } from '../support/renderApp';
import { collectFixes } from '../support/testPhone';

let app;

beforeEach(async () => {
  app = await renderApp();
  await app.simulateDrive({ speedMs: 10, durationS: 1 });
  await pressButton('Start');
  await app.simulateDrive({ speedMs: 10, durationS: 30 });
  await pressButton(/Live Stats/);
});

it('lists every metric', () => {
  const labels = screen.getAllByRole('group').map((stat) => stat.props['aria-label']);

  expect(labels).toEqual([
    'Current: 36.00 km/h',
    'Average: 36.00 km/h',
    'Moving speed: 36.00 km/h',
    'Maximum: 36.00 km/h',
    'Trip distance: 300 m',
    'Odometer: 300 m',
    'Stopwatch: 00:30',
    'Clock: 17:21',
    'Moving time: 00:30',
    'Idle time: 00:00',
    'Pause time: 00:00',
    'Latitude: 54.32900° N',
    'Longitude: 10.18444° E',
    'Altitude: 24 m',
    'Heading: NE 47°',
    'Accuracy: ±4 m',
  ]);
});

it('advances the clock without fixes', async () => {
  await app.advanceTime(30_000);

  expect(screen.getByLabelText('Clock: 17:22')).toBeVisible();
});

it('shows the estimate for a tunnel beside the distance', async () => {
  await runInApp(() => collectFixes(app.phone, { speedMs: 10, durationS: 59 }));

  await app.simulateDrive({ speedMs: 10, durationS: 5 });

  expect(screen.getByLabelText('No signal (estimated): 600 m')).toBeVisible();
});
