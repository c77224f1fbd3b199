import { createExpoStepCounter } from '@waymeter/mobile/src/platform/expo/expoStepCounter';
import { Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { describePlatform } from './platformTests';

jest.mock('expo-sensors', () => ({
  Pedometer: {
    getPermissionsAsync: jest.fn(),
    getStepCountAsync: jest.fn(),
    isAvailableAsync: jest.fn(),
    watchStepCount: jest.fn(),
  },
}));

const stepCounter = createExpoStepCounter();

beforeEach(() => {
  jest.resetAllMocks();
  Pedometer.isAvailableAsync.mockResolvedValue(true);
});

test.each(['undetermined', 'denied', 'granted'])('access reports %s permission', async (status) => {
  Pedometer.getPermissionsAsync.mockResolvedValue({ status });
  expect(await stepCounter.getAccess()).toBe(status);
});

test('access is noHardware without a step sensor', async () => {
  Pedometer.isAvailableAsync.mockResolvedValue(false);
  expect(await stepCounter.getAccess()).toBe('noHardware');
});

test('ten steps since the subscription are reported as 10', () => {
  const listener = jest.fn();
  stepCounter.watchSteps(listener);
  const [onUpdate] = Pedometer.watchStepCount.mock.lastCall;
  for (const steps of Platform.select({ ios: [10], android: [1, 11] })) onUpdate({ steps });
  expect(listener).toHaveBeenLastCalledWith(10);
});

test('only iOS counts in the background', () => {
  expect(stepCounter.countsInBackground).toBe(Platform.OS === 'ios');
});

describePlatform('ios', () => {
  test('the count of a time range comes from the history', async () => {
    Pedometer.getStepCountAsync.mockResolvedValue({ steps: 120 });
    expect(await stepCounter.getStepCount(1_000, 61_000)).toBe(120);
    expect(Pedometer.getStepCountAsync).toHaveBeenCalledWith(new Date(1_000), new Date(61_000));
  });

  test('a reversed time range holds no steps', async () => {
    Pedometer.getStepCountAsync.mockRejectedValue(new Error('start must precede end'));
    expect(await stepCounter.getStepCount(61_000, 1_000)).toBe(0);
  });
});

describePlatform('android', () => {
  test('the count of a time range is null', async () => {
    Pedometer.getStepCountAsync.mockRejectedValue(new Error('not supported on Android'));
    expect(await stepCounter.getStepCount(1_000, 61_000)).toBeNull();
  });
});
