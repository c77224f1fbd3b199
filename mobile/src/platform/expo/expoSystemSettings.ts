import { Linking, Platform } from 'react-native';
import type { SystemSettings } from '../systemSettings';

export function createExpoSystemSettings(): SystemSettings {
  return {
    openAppSettings: () => Linking.openSettings(),
    // iOS has no public URL for the Location Services page.
    openLocationSettings: () =>
      Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),
  };
}
