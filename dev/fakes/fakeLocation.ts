import {
  canMeasureSpeed,
  type FixListener,
  type LocationService,
} from '@waymeter/mobile/src/platform/location';
import type { Fix } from '@waymeter/mobile/src/tracking/fix';
import type { DeviceStore } from './deviceState';

export interface FakeLocation extends LocationService {
  /** Delivers one batch, unless the app has no access or has no updates running. */
  deliverFixes(fixes: Fix[]): Promise<void>;
}

export function createFakeLocation(device: DeviceStore): FakeLocation {
  let fixListener: FixListener | undefined;

  return {
    getAccess: async () => device.getState().locationAccess,
    async requestForegroundAccess() {
      const { locationAccess, locationPromptResult } = device.getState();
      if (locationAccess === 'undetermined') {
        device.setState({ locationAccess: locationPromptResult });
      }
    },
    async requestBackgroundAccess() {
      if (device.getState().locationAccess === 'whileInUse') {
        device.setState({ locationAccess: 'always' });
      }
    },
    setFixListener(listener) {
      fixListener = listener;
    },
    async setForegroundUpdates(isEnabled) {
      device.setState({ hasForegroundUpdates: isEnabled });
    },
    async setBackgroundUpdates(isEnabled) {
      if (isEnabled && !device.getState().isForeground) {
        throw new Error('A foreground service cannot start while the app is in the background');
      }
      device.setState({ hasBackgroundUpdates: isEnabled });
    },
    async deliverFixes(fixes) {
      const state = device.getState();
      const hasUpdates =
        state.hasBackgroundUpdates || (state.hasForegroundUpdates && state.isForeground);
      if (hasUpdates && canMeasureSpeed(state.locationAccess)) await fixListener?.(fixes);
    },
  };
}
