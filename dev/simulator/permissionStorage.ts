import AsyncStorage from '@react-native-async-storage/async-storage';
import { watchField, type DeviceStore } from '../fakes/deviceState';

const STORAGE_KEY = 'simulatedPermissions';

/** Restores the simulated permissions and stores each change, as an OS does between launches. */
export async function persistPermissions(device: DeviceStore): Promise<void> {
  function savePermissions(): void {
    const { locationAccess, motionAccess } = device.getState();
    void AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ locationAccess, motionAccess }));
  }

  device.setState(JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}'));
  watchField(device, 'locationAccess', savePermissions);
  watchField(device, 'motionAccess', savePermissions);
}
