import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { createSystemClock } from '../clock';
import type { Services } from '../services';
import { createExpoAlertOutput } from './expoAlertOutput';
import { createExpoCompassSensors } from './expoCompassSensors';
import { createExpoFileSaver } from './expoFileSaver';
import { createExpoLifecycle } from './expoLifecycle';
import { createExpoNetwork } from './expoNetwork';
import { createExpoScreenControl } from './expoScreenControl';
import { createExpoSecureStorage } from './expoSecureStorage';
import { createExpoStepCounter } from './expoStepCounter';
import { createExpoSystemSettings } from './expoSystemSettings';
import { createExpoLocation } from './location/expoLocation';
import { logError } from './logError';

const DATABASE_NAME = 'waymeter.db';

/**
 * Builds the services of a real phone and defines the location task. Call it once, at the entry
 * file's module scope: a launch by the OS delivers fixes without loading any route.
 */
export function createExpoServices(): Services {
  const clock = createSystemClock();
  const lifecycle = createExpoLifecycle();

  return {
    appVersion: Constants.expoConfig?.version ?? 'Unknown',
    deviceName: Constants.deviceName ?? 'Phone',
    createUuid: randomUUID,
    logError,
    openDatabase: () => openDatabaseAsync(DATABASE_NAME),
    alertOutput: createExpoAlertOutput(),
    clock,
    compassSensors: createExpoCompassSensors(),
    fileSaver: createExpoFileSaver(),
    keyValueStorage: AsyncStorage,
    lifecycle,
    location: createExpoLocation(clock, lifecycle),
    network: createExpoNetwork(lifecycle),
    screen: createExpoScreenControl(),
    secureStorage: createExpoSecureStorage(),
    serverTransport: {
      developmentOrigin: null,
      fetch,
      openWebSocket: (url) => new WebSocket(url),
    },
    stepCounter: createExpoStepCounter(),
    systemSettings: createExpoSystemSettings(),
  };
}
