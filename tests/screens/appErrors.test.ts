import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, renderApp } from '../support/renderApp';
import { createTestPhone } from '../support/testPhone';

afterEach(() => jest.restoreAllMocks());

it('opens with the stored settings when Retry follows a read error', async () => {
  const phone = createTestPhone();
  await phone.keyValueStorage.setItem('settings', '{"unit":');
  await renderApp(phone);
  expect(screen.getByText(/could not open your saved data/)).toBeVisible();

  await phone.keyValueStorage.setItem('settings', '{"unit":"mph"}');
  await pressButton('Retry');

  expect(screen.getByLabelText('Speed: 0.00 mph')).toBeVisible();
});

it('lists History when Retry follows a failed query', async () => {
  const app = await renderApp();
  jest.spyOn(app.trips, 'listPage').mockRejectedValueOnce(new Error('disk I/O error'));
  await pressControl('tab', 'History');

  await pressButton('Retry');

  expect(screen.getByText(/No trips yet/)).toBeVisible();
});

it('keeps recording through a render error and its Retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await renderApp();
  await pressButton('Start');
  const formatTime = jest.spyOn(Date.prototype, 'toLocaleTimeString').mockImplementation(() => {
    throw new Error('render failure');
  });
  await pressButton(/Live Stats/);

  await app.simulateDrive({ speedMs: 10, durationS: 11 });
  formatTime.mockRestore();
  await pressButton('Retry');

  expect(screen.getByLabelText(/istance: 100 m$/)).toBeVisible();
});

it('opens the Speedometer for an unknown link', async () => {
  const app = await renderApp(undefined, '/unknown');

  expect(app.getPathname()).toBe('/');
});
