import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Session } from './account/sessionTable';
import type { CheckedServer } from './api/serverAddress';
import { INITIAL_SYNC_STATUS, type SyncStatus } from './sync/syncContext';

export interface BackupState extends SyncStatus {
  /** Undefined until it has been read, and null if there is none. */
  session: Session | null | undefined;
  hasLoadFailed: boolean;
  /** The server that the sign-in screens use. */
  server: CheckedServer | null;
}

export type BackupStore = StoreApi<BackupState>;

export function createBackupStore(): BackupStore {
  return createStore<BackupState>(() => ({
    ...INITIAL_SYNC_STATUS,
    session: undefined,
    hasLoadFailed: false,
    server: null,
  }));
}
