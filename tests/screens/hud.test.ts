import { screen } from '@testing-library/react-native';
import { ALERT_BACKGROUND_COLOR } from '@waymeter/mobile/src/displayColors/displayColors';
import { DeviceEventEmitter, Platform } from 'react-native';
import { simulateSpeeds } from '../support/limits';
import { pressButton, pressControl, runInApp } from '../support/renderApp';
import { renderWithLimits } from '../support/renderWithLimits';

const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

async function renderHud({ limits = [], orientation = 'portraitUp' } = {}) {
  const app = await renderWithLimits('/', limits);
  await app.setDevice({ orientation });
  await pressButton('HUD');
  return app;
}

function getDevice(app) {
  return app.phone.device.getState();
}

it('shows only the speed, on black', async () => {
  const app = await renderHud({ limits: [{ maxKmh: 100 }] });

  await app.simulateDrive({ speedMs: 10, durationS: 6 });

  expect(screen.getByTestId('speed-display')).toHaveTextContent(/^36\.00 ?km\/h$/);
  expect(screen.getByTestId('speed-display')).toHaveStyle({ backgroundColor: '#000000' });
  expect(screen.queryByRole('tab')).toBeNull();
});

it('mirrors the speed but not the controls', async () => {
  await renderHud();

  const picture = screen.getByTestId('hud-picture');

  expect(picture).toHaveStyle(MIRRORED_STYLE);
  expect(picture).toContainElement(screen.getByLabelText(/^Speed: /));
  expect(picture).not.toContainElement(screen.getByRole('button', { name: 'Exit' }));
});

it('stops mirroring when Mirror is switched off', async () => {
  const app = await renderHud();

  await pressControl('switch', 'Mirror');

  expect(screen.getByTestId('hud-picture')).not.toHaveStyle(MIRRORED_STYLE);
  expect(app.settings.getState().hudMirror).toBe(false);
});

it('shows the hidden controls after a tap', async () => {
  const app = await renderHud();
  await app.advanceTime(6000);

  await pressButton('Show controls');

  expect(screen.getByRole('button', { name: 'Exit' })).toBeVisible();
});

it('stays locked in the orientation that it opened in', async () => {
  const app = await renderHud({ orientation: 'landscapeRight' });

  await app.setDevice({ orientation: 'portraitUp' });

  expect(getDevice(app).lockedOrientation).toBe('landscapeRight');
});

it('locks the next orientation on Rotate', async () => {
  const app = await renderHud();

  await pressButton('Rotate');

  expect(getDevice(app).lockedOrientation).toBe('landscapeLeft');
});

it('keeps the screen awake without a trip or movement', async () => {
  const app = await renderHud();

  await app.advanceTime(600_000);

  expect(getDevice(app).keepAwakeTags).toEqual(['hud']);
});

it('releases the orientation and the screen on Exit', async () => {
  const app = await renderHud();

  await pressButton('Exit');

  expect(getDevice(app)).toMatchObject({ lockedOrientation: null, keepAwakeTags: [] });
});

if (Platform.OS === 'android') {
  it('exits on the Back button', async () => {
    const app = await renderHud();

    await runInApp(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(app.getPathname()).toBe('/');
  });
}

it('turns red and names the limit during an alert', async () => {
  const app = await renderHud({ limits: [{ maxKmh: 50 }] });
  await runInApp(() => app.recorder.startTrip());

  await simulateSpeeds(app, [60]);

  expect(screen.getByTestId('speed-display')).toHaveStyle({
    backgroundColor: ALERT_BACKGROUND_COLOR,
  });
  expect(screen.getByText('Over 50 km/h')).toBeVisible();
});

it('shows "Searching for signal" without a fix', async () => {
  await renderHud();

  expect(screen.getByTestId('hud-picture')).toHaveTextContent(/Searching for signal/);
});

describe('as the default layout', () => {
  it('opens at launch', async () => {
    const app = await renderWithLimits('/', [], { layoutId: 'hud' });

    expect(app.getPathname()).toBe('/hud');
  });

  it('exits to the Gauge layout', async () => {
    await renderWithLimits('/', [], { layoutId: 'hud' });

    await pressButton('Exit');

    expect(screen.getByRole('button', { name: 'Switch layout, now Gauge' })).toBeVisible();
  });
});
