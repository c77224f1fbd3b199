import type { IconName } from '../components/Icon';
import type { LocationAccess } from '../platform/location';
import type { Core } from '../runtime/core';

export interface LocationProblem {
  icon: IconName;
  title: string;
  message: string;
  actionLabel: string;
  runAction(core: Core): Promise<void>;
}

/** The states in which speed cannot be measured, each with its way out. */
export const LOCATION_PROBLEMS: Partial<Record<LocationAccess, LocationProblem>> = {
  denied: {
    icon: 'location-outline',
    title: 'Location access is off',
    message:
      'Waymeter measures speed and distance from your location. Allow it in Settings, then come back.',
    actionLabel: 'Open settings',
    runAction: ({ services }) => services.systemSettings.openAppSettings(),
  },
  approximate: {
    icon: 'locate-outline',
    title: 'Precise location is off',
    message:
      'An approximate location cannot give your speed. Turn on precise location for Waymeter in Settings.',
    actionLabel: 'Open settings',
    runAction: ({ services }) => services.systemSettings.openAppSettings(),
  },
  servicesOff: {
    icon: 'navigate-outline',
    title: 'Location services are off',
    message:
      'Location is switched off for the whole phone. Turn it on in Settings, then come back.',
    actionLabel: 'Open settings',
    runAction: ({ services }) => services.systemSettings.openLocationSettings(),
  },
  noHardware: {
    icon: 'hardware-chip-outline',
    title: 'This device cannot measure speed',
    message: 'No satellite receiver was found. You can still view your trips and walks in History.',
    actionLabel: 'Check again',
    runAction: ({ access }) => access.refreshAccess(),
  },
};
