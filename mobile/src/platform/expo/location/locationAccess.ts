import * as Location from 'expo-location';
import { AppState, Linking } from 'react-native';
import type { LocationService } from '../../location';

type LocationAccessMethods = Pick<
  LocationService,
  'getAccess' | 'requestForegroundAccess' | 'requestBackgroundAccess'
>;

/**
 * Returns false if the OS refused without asking the user. iOS does so after its one prompt and
 * after "Allow Once", although `canAskAgain` is true. Only a prompt changes the app's state.
 */
async function promptForBackgroundAccess(): Promise<boolean> {
  const { canAskAgain } = await Location.getBackgroundPermissionsAsync();
  if (!canAskAgain) return false;

  let wasPromptShown = false;
  const subscription = AppState.addEventListener('change', () => {
    wasPromptShown = true;
  });
  try {
    const { granted } = await Location.requestBackgroundPermissionsAsync();
    return granted || wasPromptShown;
  } finally {
    subscription.remove();
  }
}

export function createLocationAccess(): LocationAccessMethods {
  // Android reports an expired "Only this time" grant and a first refusal alike: denied, with
  // canAskAgain. The former needs the prompt again, so only a refusal seen here counts as denied.
  let wasRequestRefused = false;

  return {
    async getAccess() {
      // iOS reports the permission as denied while services are off, so services come first.
      const { locationServicesEnabled, gpsAvailable } = await Location.getProviderStatusAsync();
      if (!locationServicesEnabled) return 'servicesOff';

      const { granted, canAskAgain, android, ios } = await Location.getForegroundPermissionsAsync();
      if (!granted) return canAskAgain && !wasRequestRefused ? 'undetermined' : 'denied';
      if (android?.accuracy === 'coarse' || ios?.accuracy === 'reduced') return 'approximate';
      // No hardware query exists. gpsAvailable is undefined on iOS.
      if (gpsAvailable === false) return 'noHardware';

      const background = await Location.getBackgroundPermissionsAsync();
      return background.granted ? 'always' : 'whileInUse';
    },
    async requestForegroundAccess() {
      const { granted } = await Location.requestForegroundPermissionsAsync();
      wasRequestRefused = !granted;
    },
    async requestBackgroundAccess() {
      if (!(await promptForBackgroundAccess())) await Linking.openSettings();
    },
  };
}
