import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, renderApp } from '../support/renderApp';
import { createTestPhone } from '../support/testPhone';

const IN_USE_WARNING = 'Recording stops when the app is closed.';

function renderWithAccess(locationAccess, inputs = {}) {
  return renderApp(createTestPhone({ locationAccess, ...inputs }));
}

describe('first launch', () => {
  it('asks for location and motion access after the explanation', async () => {
    const { access } = await renderWithAccess('undetermined', { motionAccess: 'undetermined' });

    await pressButton('Continue');

    expect(access.getState()).toEqual({ location: 'whileInUse', motion: 'granted' });
  });

  it('offers the speed unit', async () => {
    await renderWithAccess('undetermined');

    await pressControl('radio', 'mph');
    await pressButton('Continue');

    expect(screen.getByLabelText('Speed: 0.00 mph')).toBeVisible();
  });
});

describe('location gate', () => {
  it.each([
    ['denied', 'Location access is off', 'app'],
    ['approximate', 'Precise location is off', 'app'],
    ['servicesOff', 'Location services are off', 'location'],
  ])('explains %s access and opens the settings that change it', async (access, title, page) => {
    const { phone } = await renderWithAccess(access);

    await pressButton('Open settings');

    expect(screen.getByText(title)).toBeVisible();
    expect(phone.device.getState().openedSettings).toBe(page);
  });

  it('opens when the user returns from Settings with access', async () => {
    const app = await renderWithAccess('denied');

    await app.setDevice({ isForeground: false, locationAccess: 'always' });
    await app.setDevice({ isForeground: true });

    expect(screen.getByRole('button', { name: 'Start' })).toBeVisible();
  });

  it.each(['Speed', 'Map', 'Compass', 'Pedometer'])(
    'blocks the %s tab without a receiver',
    async (tab) => {
      await renderWithAccess('noHardware');

      await pressControl('tab', tab);

      expect(screen.getByText('This device cannot measure speed')).toBeVisible();
    },
  );

  it('leaves History usable without a receiver', async () => {
    await renderWithAccess('noHardware');

    await pressButton('View history');

    expect(screen.getByText(/No trips yet/)).toBeVisible();
  });

  it('keeps Stop reachable when access is lost during a trip', async () => {
    const app = await renderWithAccess('always');
    await pressButton('Start');

    await app.setDevice({ locationAccess: 'servicesOff' });
    await app.advanceTime(3000);

    expect(screen.getByText('Location services are off')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Stop' })).toBeVisible();
  });
});

describe('in-use warning', () => {
  it('shows with in-use access', async () => {
    await renderWithAccess('whileInUse');

    expect(screen.getByText(IN_USE_WARNING)).toBeVisible();
  });

  it('goes once the user allows background access', async () => {
    await renderWithAccess('whileInUse');

    await pressButton('Fix');

    expect(screen.queryByText(IN_USE_WARNING)).toBeNull();
  });
});
