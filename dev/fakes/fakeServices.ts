import mobilePackage from '@waymeter/mobile/package.json';
import type { Services } from '@waymeter/mobile/src/platform/services';
import { watchField, type DeviceStore } from './deviceState';
import { createFakeAlertOutput } from './fakeAlertOutput';
import { createFakeCompassSensors } from './fakeCompassSensors';
import { createFakeLocation, type FakeLocation } from './fakeLocation';
import { createFakeScreenControl } from './fakeScreenControl';
import { createFakeServerTransport } from './fakeServerTransport';
import { createFakeStepCounter, type FakeStepCounter, type StepHistory } from './fakeStepCounter';
import { assertWritable, injectSqlFailures, injectStorageFailures } from './writeFailures';

/** The services that stay real, and that differ between the dev entry and Node. */
export type HostServices = Pick<
  Services,
  'clock' | 'createUuid' | 'keyValueStorage' | 'openDatabase' | 'secureStorage' | 'serverTransport'
>;

export interface FakeServices extends Services {
  location: FakeLocation;
  stepCounter: FakeStepCounter;
}

export function createFakeServices(
  device: DeviceStore,
  host: HostServices,
  stepHistory: StepHistory = [],
): FakeServices {
  return {
    ...host,
    appVersion: mobilePackage.version,
    deviceName: 'Simulated phone',
    logError(message, error) {
      const entry = `${message}: ${String(error)}`;
      device.setState((state) => ({ loggedErrors: [...state.loggedErrors, entry] }));
    },
    openDatabase: async () => injectSqlFailures(await host.openDatabase(), device),
    alertOutput: createFakeAlertOutput(device),
    compassSensors: createFakeCompassSensors(device),
    fileSaver: {
      async saveFile(file) {
        if (device.getState().isDirectoryPickerCancelled) return 'cancelled';
        assertWritable(device);
        device.setState((state) => ({ savedFiles: [...state.savedFiles, file] }));
        return 'saved';
      },
    },
    keyValueStorage: injectStorageFailures(host.keyValueStorage, device),
    lifecycle: {
      isForeground: () => device.getState().isForeground,
      subscribe: (listener) => watchField(device, 'isForeground', listener),
    },
    location: createFakeLocation(device),
    network: {
      isOnline: () => device.getState().isOnline,
      subscribe: (listener) => watchField(device, 'isOnline', listener),
    },
    screen: createFakeScreenControl(device),
    serverTransport: createFakeServerTransport(host.serverTransport, device),
    stepCounter: createFakeStepCounter(device, host.clock, stepHistory),
    systemSettings: {
      openAppSettings: async () => device.setState({ openedSettings: 'app' }),
      openLocationSettings: async () => device.setState({ openedSettings: 'location' }),
    },
  };
}
