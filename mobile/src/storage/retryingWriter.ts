import pLimit from 'p-limit';
import type { CancelTimeout } from '../platform/clock';
import type { Services } from '../platform/services';

const RETRY_DELAY_MS = 5000;

/** Keeps updates in memory until they are stored. Both methods resolve to whether all are stored. */
export interface RetryingWriter<Update> {
  writeUpdate(update: Update): Promise<boolean>;
  /** Tries now, without waiting for the next retry. */
  flushUpdates(): Promise<boolean>;
}

interface WriterOptions<Update> {
  /** Returns the trip or walk that `update` describes. */
  getRecord(update: Update): { id: string; state: 'recording' | 'paused' | 'finished' };
  /** Combines consecutive updates of one record, so that a long failure retains few of them. */
  mergeUpdates(pendingUpdate: Update, nextUpdate: Update): Update;
  /** Stores all of `updates` or, if it rejects, none. */
  saveUpdates(updates: Update[]): Promise<void>;
  onFailingChange(isFailing: boolean): void;
  /** Called when a finished record has been stored, which can be at a later retry. */
  onRecordSaved?(): void;
}

export function createRetryingWriter<Update>(
  { clock, logError }: Pick<Services, 'clock' | 'logError'>,
  { getRecord, mergeUpdates, saveUpdates, onFailingChange, onRecordSaved }: WriterOptions<Update>,
): RetryingWriter<Update> {
  const enqueue = pLimit(1);
  let pendingUpdates: Update[] = [];
  let cancelRetry: CancelTimeout | null = null;

  function isFinished(update: Update): boolean {
    return getRecord(update).state === 'finished';
  }

  function appendUpdate(update: Update): void {
    const lastUpdate = pendingUpdates.at(-1);
    if (lastUpdate && getRecord(lastUpdate).id === getRecord(update).id) {
      pendingUpdates[pendingUpdates.length - 1] = mergeUpdates(lastUpdate, update);
    } else {
      pendingUpdates.push(update);
    }
  }

  function setFailing(isFailing: boolean): void {
    const wasFailing = cancelRetry !== null;
    cancelRetry?.();
    cancelRetry = isFailing ? clock.scheduleTimeout(flushUpdates, RETRY_DELAY_MS) : null;
    if (isFailing !== wasFailing) onFailingChange(isFailing);
  }

  async function savePendingUpdates(): Promise<boolean> {
    const updates = pendingUpdates;
    if (updates.length === 0) return true;
    pendingUpdates = [];
    try {
      await saveUpdates(updates);
    } catch (error) {
      logError('Storing a recording failed', error);
      pendingUpdates = [...updates, ...pendingUpdates];
      setFailing(true);
      return false;
    }
    setFailing(false);
    if (updates.some(isFinished)) onRecordSaved?.();
    return true;
  }

  function flushUpdates(): Promise<boolean> {
    return enqueue(savePendingUpdates);
  }

  return {
    flushUpdates,
    async writeUpdate(update) {
      appendUpdate(update);
      // While writes fail, repeating the whole backlog for every update would slow the display.
      const awaitsRetry = cancelRetry !== null && enqueue.activeCount === 0;
      return awaitsRetry && !isFinished(update) ? false : flushUpdates();
    },
  };
}
