import type { Core } from '../runtime/core';
import type { ReadonlyStore } from '../storage/readonlyStore';
import { createAccountActions, type AccountActions } from './account/accountActions';
import { createSessionManager } from './account/sessionManager';
import { createTokenStore } from './account/tokenStore';
import type { CallApi } from './api/apiClient';
import { createBackupStore, type BackupState } from './backupStore';

export interface Backup extends AccountActions {
  store: ReadonlyStore<BackupState>;
  /** Calls the server as the signed-in account. */
  callApi: CallApi;
  /** Reads the stored session again after `hasLoadFailed`. */
  loadSession(): Promise<void>;
  /**
   * Sends and restores everything that is waiting, rejected records included. It resolves when that
   * has finished or failed; the outcome is in `store`. Without an active session it does nothing.
   */
  backUpNow(): Promise<void>;
}

/** Returns at once and reads the session in the background. It sends nothing before a sign-in. */
export function startBackup(core: Core): Backup {
  const store = createBackupStore();
  const { installationId } = core.odometer.store.getState();
  const tokenStore = createTokenStore(core.services, installationId);
  const sessions = createSessionManager(core, store, tokenStore);
  void sessions.loadSession();

  return {
    ...createAccountActions(core, { store, sessions, tokenStore }),
    store,
    callApi: async (operation) => sessions.getConnection().callApi(operation),
    loadSession: sessions.loadSession,
    async backUpNow() {
      await sessions.waitUntilIdle();
      if (store.getState().session?.state !== 'active') return;
      await sessions.getConnection().scheduler?.retryAllChanges();
    },
  };
}
