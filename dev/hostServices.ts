import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSystemClock } from '@waymeter/mobile/src/platform/clock';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import type { HostServices } from './fakes/fakeServices';

const BACKEND_PORT = 8000;

/** The development backend runs on the machine that serves this bundle. */
function getBackendOrigin(): string {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return `http://${hostname}:${BACKEND_PORT}`;
}

/** Real time, storage and network, which work in Expo Go and in a browser. */
export function createHostServices(): HostServices {
  return {
    clock: createSystemClock(),
    createUuid: randomUUID,
    openDatabase: () => openDatabaseAsync('waymeter-dev.db'),
    keyValueStorage: AsyncStorage,
    // A browser has no keychain.
    secureStorage: AsyncStorage,
    serverTransport: {
      developmentOrigin: getBackendOrigin(),
      fetch: (input, init) => fetch(input, init),
      openWebSocket: (url) => new WebSocket(url),
    },
  };
}
