import { createExpoServices } from '@waymeter/mobile/src/platform/expo/expoServices';
import { setItemAsync } from 'expo-secure-store';
import { isTaskDefined } from 'expo-task-manager';
import { Linking } from 'react-native';
import { describePlatform } from './platformTests';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-audio', () => ({}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItemAsync: jest.fn(),
}));
jest.mock('expo-sensors', () => ({}));
jest.mock('expo-sqlite', () => ({}));

const services = createExpoServices();
const wasTaskDefinedSynchronously = isTaskDefined('trip-location');

test('the location task is defined while the services are built', () => {
  expect(wasTaskDefinedSynchronously).toBe(true);
});

test('no origin may use plain HTTP', () => {
  expect(services.serverTransport.developmentOrigin).toBeNull();
});

test('a secret is readable with the screen locked and stays on this phone', async () => {
  await services.secureStorage.setItem('session', 'token');
  expect(setItemAsync).toHaveBeenCalledWith('session', 'token', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

describePlatform('android', () => {
  test('location settings open at the location switch', async () => {
    await services.systemSettings.openLocationSettings();
    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  });
});

describePlatform('ios', () => {
  test("location settings open at the app's page", async () => {
    await services.systemSettings.openLocationSettings();
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});
