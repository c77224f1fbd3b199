import type { Core } from '../../runtime/core';
import type { CallApi } from '../api/apiClient';
import type { QueueSummary } from './changeQueue';

export interface SyncProgress {
  isRestoring: boolean;
  completedCount: number;
  totalCount: number;
}

export interface SyncStatus extends QueueSummary {
  isSyncing: boolean;
  progress: SyncProgress | null;
  lastBackupAt: string | null;
  /** Why the latest synchronisation failed, or null. */
  syncError: unknown;
}

export const INITIAL_SYNC_STATUS: SyncStatus = {
  isSyncing: false,
  progress: null,
  lastBackupAt: null,
  syncError: null,
  outgoingCount: 0,
  downloadCount: 0,
  rejectedCount: 0,
  rejectionCode: null,
};

/** What the synchronisation of one signed-in account works with. */
export interface SyncContext extends Core {
  accountKey: number;
  callApi: CallApi;
  /** Aborts when the session ends. */
  signal: AbortSignal;
  updateStatus(changes: Partial<SyncStatus>): void;
}
