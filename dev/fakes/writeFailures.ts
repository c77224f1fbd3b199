import type { KeyValueStorage } from '@waymeter/mobile/src/platform/keyValueStorage';
import type { SqlConnection } from '@waymeter/mobile/src/platform/sqlConnection';
import type { DeviceStore } from './deviceState';

export function assertWritable(device: DeviceStore): void {
  if (device.getState().areWritesFailing) throw new Error('database or disk is full');
}

/** Fails at COMMIT, as a full disk does, so that the rollback of real statements is exercised. */
export function injectSqlFailures(connection: SqlConnection, device: DeviceStore): SqlConnection {
  return {
    async execAsync(sql) {
      if (sql === 'COMMIT') assertWritable(device);
      await connection.execAsync(sql);
    },
    runAsync: (sql, params) => connection.runAsync(sql, params),
    getAllAsync: (sql, params) => connection.getAllAsync(sql, params),
    getFirstAsync: (sql, params) => connection.getFirstAsync(sql, params),
    isInTransactionAsync: () => connection.isInTransactionAsync(),
  };
}

export function injectStorageFailures(
  storage: KeyValueStorage,
  device: DeviceStore,
): KeyValueStorage {
  return {
    getItem: (key) => storage.getItem(key),
    async setItem(key, value) {
      assertWritable(device);
      await storage.setItem(key, value);
    },
  };
}
