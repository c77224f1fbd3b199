import { createExpoCompassSensors } from '@waymeter/mobile/src/platform/expo/expoCompassSensors';
import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

jest.mock('expo-sensors', () => {
  const createSensor = () => ({
    addListener: jest.fn(),
    isAvailableAsync: jest.fn(),
    setUpdateInterval: jest.fn(),
  });
  return { Accelerometer: createSensor(), Magnetometer: createSensor() };
});

const FIELD_UT = { x: 3, y: 18, z: -45 };
const UP_G = { x: 0.1, y: 0.6, z: 0.79 };
const ACCELERATION_G = Platform.select({ ios: { x: -0.1, y: -0.6, z: -0.79 }, android: UP_G });

const sensors = createExpoCompassSensors();
const listener = jest.fn();
const removeListener = jest.fn();

function sendMeasurement(sensor, vector) {
  const [onMeasurement] = sensor.addListener.mock.lastCall;
  onMeasurement({ ...vector, timestamp: 1234.5 });
}

beforeEach(() => {
  jest.resetAllMocks();
  for (const sensor of [Accelerometer, Magnetometer]) {
    sensor.addListener.mockReturnValue({ remove: removeListener });
    sensor.isAvailableAsync.mockResolvedValue(true);
  }
});

test('a reading holds the field and a vector that points up', () => {
  sensors.watchReadings(listener);
  sendMeasurement(Accelerometer, ACCELERATION_G);
  sendMeasurement(Magnetometer, FIELD_UT);
  expect(listener.mock.calls).toEqual([[{ fieldUt: FIELD_UT, upG: UP_G }]]);
});

test('no reading precedes the first acceleration', () => {
  sensors.watchReadings(listener);
  sendMeasurement(Magnetometer, FIELD_UT);
  expect(listener).not.toHaveBeenCalled();
});

test('unsubscribing stops both sensors', () => {
  const unsubscribe = sensors.watchReadings(listener);
  unsubscribe();
  expect(removeListener).toHaveBeenCalledTimes(2);
});

test('the compass is available with both sensors', async () => {
  expect(await sensors.isAvailable()).toBe(true);
});

test.each([
  ['a magnetometer', Magnetometer],
  ['an accelerometer', Accelerometer],
])('the compass is unavailable without %s', async (_name, sensor) => {
  sensor.isAvailableAsync.mockResolvedValue(false);
  expect(await sensors.isAvailable()).toBe(false);
});
