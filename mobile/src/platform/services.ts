import type { AlertOutput } from './alertOutput';
import type { Clock } from './clock';
import type { CompassSensors } from './compassSensors';
import type { FileSaver } from './fileSaver';
import type { KeyValueStorage } from './keyValueStorage';
import type { AppLifecycle } from './lifecycle';
import type { LocationService } from './location';
import type { NetworkMonitor } from './network';
import type { ScreenControl } from './screenControl';
import type { ServerTransport } from './serverTransport';
import type { SqlConnection } from './sqlConnection';
import type { StepCounter } from './stepCounter';
import type { SystemSettings } from './systemSettings';

/** Everything that the app needs from a device. An entry file builds it once. */
export interface Services {
  appVersion: string;
  /** Names this phone in the backup account's device list. */
  deviceName: string;
  createUuid(): string;
  logError(message: string, error: unknown): void;
  openDatabase(): Promise<SqlConnection>;
  alertOutput: AlertOutput;
  clock: Clock;
  compassSensors: CompassSensors;
  fileSaver: FileSaver;
  keyValueStorage: KeyValueStorage;
  lifecycle: AppLifecycle;
  location: LocationService;
  network: NetworkMonitor;
  screen: ScreenControl;
  /** The keychain or keystore. On iOS it survives a reinstall. */
  secureStorage: KeyValueStorage;
  serverTransport: ServerTransport;
  stepCounter: StepCounter;
  systemSettings: SystemSettings;
}
