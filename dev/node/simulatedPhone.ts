import type { KeyValueStorage } from '@waymeter/mobile/src/platform/keyValueStorage';
import type { ServerTransport } from '@waymeter/mobile/src/platform/serverTransport';
import { randomUUID } from 'node:crypto';
import { createDeviceStore, type DeviceInputs, type DeviceStore } from '../fakes/deviceState';
import { createFakeClock, type FakeClock } from '../fakes/fakeClock';
import { createFakeServices, type FakeServices } from '../fakes/fakeServices';
import type { StepHistory } from '../fakes/fakeStepCounter';
import { createMemoryStorage } from '../fakes/memoryStorage';
import { openNodeSqlite } from './nodeSqlite';
import { bindToProcess } from './processScope';

export interface PhoneOptions extends Partial<DeviceInputs> {
  startEpochMs?: number;
  databasePath?: string;
  serverTransport?: ServerTransport;
}

/** A phone in Node. Its storage, clock and settings outlive each process of the app. */
export interface SimulatedPhone {
  clock: FakeClock;
  device: DeviceStore;
  keyValueStorage: KeyValueStorage;
  /** Kills the app's running process, if any, and returns the services of a new one. */
  startProcess(): FakeServices;
}

const DEFAULT_START_EPOCH_MS = Date.parse('2027-01-08T17:21:00Z');

function refuseConnection(): never {
  throw new TypeError('This simulated phone was created without a serverTransport');
}

export function createSimulatedPhone({
  startEpochMs = DEFAULT_START_EPOCH_MS,
  databasePath = ':memory:',
  serverTransport = {
    developmentOrigin: null,
    fetch: refuseConnection,
    openWebSocket: refuseConnection,
  },
  ...inputs
}: PhoneOptions = {}): SimulatedPhone {
  const clock = createFakeClock(startEpochMs);
  const device = createDeviceStore(inputs);
  const connection = openNodeSqlite(databasePath);
  const keyValueStorage = createMemoryStorage();
  const secureStorage = createMemoryStorage();
  const stepHistory: StepHistory = [];
  let processController: AbortController | undefined;

  function startProcess(): FakeServices {
    processController?.abort();
    processController = new AbortController();
    device.setState({ hasForegroundUpdates: false, keepAwakeTags: [], lockedOrientation: null });

    const host = {
      clock,
      createUuid: randomUUID,
      keyValueStorage,
      secureStorage,
      serverTransport,
      async openDatabase() {
        // SQLite discards the open transaction of a killed process.
        if (await connection.isInTransactionAsync()) await connection.execAsync('ROLLBACK');
        return connection;
      },
    };
    return bindToProcess(createFakeServices(device, host, stepHistory), processController.signal);
  }

  return { clock, device, keyValueStorage, startProcess };
}
