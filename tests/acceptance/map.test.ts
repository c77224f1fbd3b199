import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, renderApp } from '../support/renderApp';
import { countPathCommands, openMapTab } from '../support/renderedMap';
import { createTestPhone } from '../support/testPhone';

it('8: draws the route on the grid under the offline banner, and saves the trip', async () => {
  const app = await renderApp(createTestPhone({ isOnline: false }));
  await app.simulateDrive({ speedMs: 10, durationS: 1 });
  await pressButton('Start');
  await app.simulateDrive({ speedMs: 10, durationS: 30 });

  await openMapTab();

  expect(screen.getByText('Map tiles unavailable offline')).toBeVisible();
  expect(screen.getByTestId('map-grid')).toBeVisible();
  expect(countPathCommands('solid-route', 'L')).toBe(30);

  await pressControl('tab', /^Speed/);
  await pressButton('Stop');
  expect(await app.trips.listPage(null, 2)).toMatchObject([{ distanceM: expect.closeTo(300, 0) }]);
});
