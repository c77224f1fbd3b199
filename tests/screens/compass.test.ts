import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { createReading } from '../support/phonePose';
import { pressButton, pressControl, renderApp, runInApp } from '../support/renderApp';
import { createTestPhone } from '../support/testPhone';

const CALIBRATION_HINT = /needs calibrating/;

function renderCompass(pose = { headingDeg: 47 }, phoneOptions = {}) {
  const phone = createTestPhone({ compassReading: createReading(pose), ...phoneOptions });
  return renderApp(phone, '/compass');
}

async function changePose(app, pose) {
  await app.advanceTime(2000);
  await app.setDevice({ compassReading: createReading(pose) });
}

function getListenerCount(app) {
  return app.phone.device.getState().compassListenerCount;
}

it('shows the degrees and the compass point', async () => {
  await renderCompass({ headingDeg: 47 });
  expect(screen.getByLabelText('Magnetic heading: NE 47°')).toHaveTextContent(/47°NE/);
});

it('keeps the heading of the picture when the screen rotates', async () => {
  const app = await renderCompass({ headingDeg: 200 });

  await app.setDevice({ orientation: 'landscapeLeft' });
  await changePose(app, { headingDeg: 200, orientation: 'landscapeLeft' });

  expect(screen.getByText('200°')).toBeVisible();
});

it('turns the dial by 2° from 359° to 1°', async () => {
  const app = await renderCompass({ headingDeg: 359 });
  const getTransform = () => getAnimatedStyle(screen.getByTestId('compass-rose')).transform;
  expect(getTransform()).toEqual([{ rotate: '-359deg' }]);

  await changePose(app, { headingDeg: 1 });
  await runInApp(() => jest.advanceTimersByTime(500));

  expect(getTransform()).toEqual([{ rotate: '-361deg' }]);
});

it('shows the calibration hint for as long as the field is implausible', async () => {
  const app = await renderCompass({ strengthUt: 150 });
  expect(screen.getByText(CALIBRATION_HINT)).toBeVisible();

  await changePose(app, { strengthUt: 49 });
  expect(screen.queryByText(CALIBRATION_HINT)).toBeNull();
});

it('shows the calibration hint and a blank dial for a zero field', async () => {
  await renderCompass({ strengthUt: 0 });

  expect(screen.getByText(CALIBRATION_HINT)).toBeVisible();
  expect(screen.getByLabelText('Magnetic heading: unknown')).not.toHaveTextContent(/\d|NaN/);
});

it('says that a device without a magnetometer is not supported', async () => {
  await renderCompass({}, { hasMagnetometer: false });
  expect(screen.getByText('Compass not supported')).toBeVisible();
});

it('is blocked on a device without a satellite receiver', async () => {
  await renderCompass({}, { locationAccess: 'noHardware' });
  expect(screen.getByText('This device cannot measure speed')).toBeVisible();
});

it.each([
  ['another tab opens', () => pressControl('tab', 'History')],
  ['Settings opens', () => pressButton('Settings')],
  ['the app is hidden', (app) => app.setDevice({ isForeground: false })],
])('stops the sensors when %s', async (_name, hideCompass) => {
  const app = await renderCompass();
  expect(getListenerCount(app)).toBe(1);

  await hideCompass(app);
  expect(getListenerCount(app)).toBe(0);
});

it('shows the current heading on return to the tab', async () => {
  const app = await renderCompass({ headingDeg: 47 });
  await pressControl('tab', 'History');
  await changePose(app, { headingDeg: 270 });

  await pressControl('tab', 'Compass');

  expect(screen.getByText('270°')).toBeVisible();
});
