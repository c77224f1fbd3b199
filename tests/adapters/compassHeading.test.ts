import { createFakeClock } from '@waymeter/dev/fakes/fakeClock';
import { watchCompass } from '@waymeter/mobile/src/compass/compassWatcher';
import { createExpoCompassSensors } from '@waymeter/mobile/src/platform/expo/expoCompassSensors';
import { createExpoScreenControl } from '@waymeter/mobile/src/platform/expo/expoScreenControl';
import { getOrientationAsync, Orientation } from 'expo-screen-orientation';
import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { computeAngleDifferenceDeg, createReading } from '../support/phonePose';
import { flushPromises } from '../support/testPhone';

jest.mock('expo-sensors', () => {
  const createSensor = () => ({
    addListener: jest.fn(() => ({ remove() {} })),
    setUpdateInterval() {},
  });
  return { Accelerometer: createSensor(), Magnetometer: createSensor() };
});
jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  addOrientationChangeListener: () => ({ remove() {} }),
  getOrientationAsync: jest.fn(),
}));

const LIBRARY_ORIENTATIONS = {
  portraitUp: Orientation.PORTRAIT_UP,
  portraitDown: Orientation.PORTRAIT_DOWN,
  landscapeLeft: Orientation.LANDSCAPE_LEFT,
  landscapeRight: Orientation.LANDSCAPE_RIGHT,
};
/** At rest, the accelerometer's vector points up on Android and down on iOS. */
const UP_SIGN = Platform.select({ android: 1, ios: -1 });

const clock = createFakeClock(0);
const listener = jest.fn();
let unsubscribe;

async function startCompass(orientation = 'portraitUp') {
  getOrientationAsync.mockResolvedValue(LIBRARY_ORIENTATIONS[orientation]);
  const compassSensors = createExpoCompassSensors();
  unsubscribe = watchCompass(
    { clock, compassSensors, screen: createExpoScreenControl() },
    listener,
  );
  await flushPromises();
}

/** Sends raw values, late enough for the smoothing to follow, and returns the compass's state. */
function sendMeasurements(accelerationG, fieldUt) {
  clock.advanceTime(10_000);
  Accelerometer.addListener.mock.lastCall[0](accelerationG);
  Magnetometer.addListener.mock.lastCall[0](fieldUt);
  return listener.mock.lastCall[0];
}

function measureHeadingDeg(pose) {
  const { fieldUt, upG } = createReading(pose);
  const accelerationG = { x: UP_SIGN * upG.x, y: UP_SIGN * upG.y, z: UP_SIGN * upG.z };
  return sendMeasurements(accelerationG, fieldUt).headingDeg;
}

function listAngles(maxDeg, intervalDeg) {
  return Array.from({ length: maxDeg / intervalDeg + 1 }, (_, index) => index * intervalDeg);
}

afterEach(() => unsubscribe());

// These vectors do not come from `createReading`. The field is 20 µT northwards and 45 µT downwards.
test.each([
  ['flat', 'portraitUp', { x: 0, y: 0, z: UP_SIGN }, { x: -20, y: 0, z: -45 }],
  ['flat', 'landscapeRight', { x: 0, y: 0, z: UP_SIGN }, { x: 0, y: 20, z: -45 }],
  ['flat', 'landscapeLeft', { x: 0, y: 0, z: UP_SIGN }, { x: 0, y: -20, z: -45 }],
  ['upright', 'portraitUp', { x: 0, y: UP_SIGN, z: 0 }, { x: -20, y: -45, z: 0 }],
  ['upright', 'landscapeRight', { x: UP_SIGN, y: 0, z: 0 }, { x: -45, y: 20, z: 0 }],
])('a phone %s in %s that faces east reads 90°', async (_, orientation, accelerationG, fieldUt) => {
  await startCompass(orientation);
  expect(sendMeasurements(accelerationG, fieldUt).headingDeg).toBe(90);
});

describe.each(Object.keys(LIBRARY_ORIENTATIONS))('in %s', (orientation) => {
  test.each([
    ['flat', {}],
    ['tilted in the hand', { pitchDeg: 30, rollDeg: -20 }],
    ['tilted away from the user', { pitchDeg: -25, rollDeg: 15 }],
    ['half raised', { pitchDeg: 55 }],
    ['reclined and twisted in a mount', { pitchDeg: 70, twistDeg: 10 }],
    ['upright', { pitchDeg: 90 }],
    ['upright and sideways, with rotation locked', { pitchDeg: 90, twistDeg: 90 }],
    ['overhead', { pitchDeg: 150 }],
    ['tilted in the southern hemisphere', { pitchDeg: 30, rollDeg: 20, inclinationDeg: -64 }],
  ])('each heading is exact with the phone %s', async (_name, pose) => {
    await startCompass(orientation);
    const expectedDeg = listAngles(357, 7);
    const actualDeg = expectedDeg.map((headingDeg) =>
      measureHeadingDeg({ ...pose, orientation, headingDeg }),
    );
    expect(actualDeg).toEqual(expectedDeg);
  });
});

test('the heading does not jump while a phone that leans sideways is raised', async () => {
  await startCompass();
  const headingsDeg = listAngles(90, 0.5).map((pitchDeg) =>
    measureHeadingDeg({ headingDeg: 5, pitchDeg, rollDeg: 20 }),
  );
  const changesDeg = headingsDeg
    .slice(1)
    .map((headingDeg, index) => computeAngleDifferenceDeg(headingDeg, headingsDeg[index]));
  expect(Math.max(...changesDeg)).toBeLessThanOrEqual(1);
});

test('a heading just west of north rounds to 0°, not 360°', async () => {
  await startCompass();
  expect(measureHeadingDeg({ headingDeg: 359.8 })).toBe(0);
});

test.each([
  ['a zero field', { x: 0, y: 0, z: UP_SIGN }, { x: 0, y: 0, z: 0 }],
  ['a vertical field', { x: 0, y: 0, z: UP_SIGN }, { x: 0, y: 0, z: -55 }],
  ['zero acceleration', { x: 0, y: 0, z: 0 }, { x: 0, y: 20, z: -45 }],
])('%s gives no heading and asks for calibration', async (_name, accelerationG, fieldUt) => {
  await startCompass();
  measureHeadingDeg({ headingDeg: 47 });
  const state = sendMeasurements(accelerationG, fieldUt);
  expect(state).toEqual({ headingDeg: null, needsCalibration: true });
});
