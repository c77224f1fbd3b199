import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';
import type { AppLifecycle } from '../lifecycle';
import type { NetworkMonitor } from '../network';
import { logError } from './logError';

export function createExpoNetwork(lifecycle: AppLifecycle): NetworkMonitor {
  const store = createStore(() => true);

  // By default NetInfo requests a Google URL every minute on iOS.
  configure({ reachabilityShouldRun: () => false });
  // isConnected is null while unknown, which must not show the offline state.
  addEventListener(({ isConnected }) => store.setState(isConnected !== false));
  // iOS reports no change that happened while the app was suspended.
  lifecycle.subscribe((isForeground) => {
    if (isForeground) refresh().catch((error) => logError('NetInfo.refresh failed', error));
  });

  return {
    isOnline: store.getState,
    subscribe: (listener) => store.subscribe((isOnline) => listener(isOnline)),
  };
}
