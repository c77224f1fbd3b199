import pLimit from 'p-limit';
import type { CancelTimeout } from '../../platform/clock';
import { ApiError } from '../api/apiError';
import { selectAccount } from './accountTable';
import { computeBackoffMs } from './backoff';
import { clearRejections, summarizeQueue } from './changeQueue';
import type { SyncContext } from './syncContext';
import { synchronizeAccount } from './synchronize';

const MAX_RETRY_DELAY_MS = 15 * 60_000;
/** Several settings are often changed in a row. */
const SETTINGS_DEBOUNCE_MS = 2000;

/** Runs one synchronisation at a time. No method rejects: failures go to the status. */
export interface SyncScheduler {
  /** Resolves after a synchronisation that started after this call. Waiting requests share one. */
  requestSync(): Promise<void>;
  /** As `requestSync`, and also repeats the changes that the server has rejected. */
  retryAllChanges(): Promise<void>;
  waitUntilIdle(): Promise<void>;
}

async function publishStoredStatus(context: SyncContext): Promise<void> {
  const { database, accountKey, updateStatus } = context;
  const { lastBackupAt } = await database.read((sql) => selectAccount(sql, accountKey));
  const summary = await database.read((sql) => summarizeQueue(sql, accountKey));
  updateStatus({ ...summary, lastBackupAt });
}

/** Synchronises now and after each change, foreground and reconnection, until `signal` aborts. */
export function startSyncScheduler(context: SyncContext): SyncScheduler {
  const { database, accountKey, signal, updateStatus } = context;
  const { clock, lifecycle, network, logError } = context.services;
  const enqueue = pLimit(1);
  let waitingSync: Promise<void> | null = null;
  let shouldRetryRejections = false;
  let failureCount = 0;
  let cancelScheduledSync: CancelTimeout | undefined;

  async function attemptSync(): Promise<void> {
    if (shouldRetryRejections) {
      shouldRetryRejections = false;
      await database.write((sql) => clearRejections(sql, accountKey));
    }
    await publishStoredStatus(context);
    if (!network.isOnline()) throw new ApiError('offline', 'The phone has no network');
    await synchronizeAccount(context).finally(() => publishStoredStatus(context));
  }

  function handleFailure(syncError: unknown): void {
    if (!(syncError instanceof ApiError)) logError('Synchronisation failed', syncError);
    updateStatus({ syncError });
    const retryAfterMs = syncError instanceof ApiError ? syncError.retryAfterS * 1000 : 0;
    scheduleSync(Math.max(retryAfterMs, computeBackoffMs(failureCount, MAX_RETRY_DELAY_MS)));
    failureCount += 1;
  }

  async function runSync(): Promise<void> {
    waitingSync = null;
    cancelScheduledSync?.();
    if (signal.aborted) return;
    updateStatus({ isSyncing: true, syncError: null });
    try {
      await attemptSync();
      failureCount = 0;
    } catch (error) {
      if (!signal.aborted) handleFailure(error);
    }
    updateStatus({ isSyncing: false, progress: null });
  }

  function requestSync(): Promise<void> {
    waitingSync ??= enqueue(runSync);
    return waitingSync;
  }

  function scheduleSync(delayMs: number): void {
    cancelScheduledSync?.();
    cancelScheduledSync = clock.scheduleTimeout(requestSync, delayMs);
  }

  /** A foreground or a reconnection makes earlier failures irrelevant to the backoff. */
  function handleAvailability(isAvailable: boolean): void {
    if (!isAvailable) return;
    failureCount = 0;
    void requestSync();
  }

  const subscriptions = [
    context.events.on('historyChanged', requestSync),
    lifecycle.subscribe(handleAvailability),
    network.subscribe(handleAvailability),
    ...[context.settings, context.limits, context.odometer.store].map((store) =>
      store.subscribe(() => scheduleSync(SETTINGS_DEBOUNCE_MS)),
    ),
  ];
  signal.addEventListener('abort', () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    cancelScheduledSync?.();
  });
  void requestSync();

  return {
    requestSync,
    retryAllChanges() {
      shouldRetryRejections = true;
      return requestSync();
    },
    waitUntilIdle: () => enqueue(() => {}),
  };
}
