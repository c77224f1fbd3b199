import pLimit from 'p-limit';
import type { CancelTimeout } from '../platform/clock';
import type { Services } from '../platform/services';
import type { RecordingRepository, TripUpdate } from './recordingRepository';

const RETRY_DELAY_MS = 5000;

/** Keeps updates in memory until they are stored. Both methods resolve to whether all are stored. */
export interface TripWriter {
  writeUpdate(update: TripUpdate): Promise<boolean>;
  /** Tries now, without waiting for the next retry. */
  flushUpdates(): Promise<boolean>;
}

interface WriterListeners {
  onFailingChange(isFailing: boolean): void;
  /** Called when a finished trip has been stored, which can be at a later retry. */
  onTripSaved(): void;
}

export function createTripWriter(
  { clock, logError }: Pick<Services, 'clock' | 'logError'>,
  repository: RecordingRepository,
  { onFailingChange, onTripSaved }: WriterListeners,
): TripWriter {
  const enqueue = pLimit(1);
  let pendingUpdates: TripUpdate[] = [];
  let cancelRetry: CancelTimeout | null = null;

  /** Merges consecutive updates of one trip, so that a long failure retains only its points. */
  function appendUpdate(update: TripUpdate): void {
    const lastUpdate = pendingUpdates.at(-1);
    if (lastUpdate?.trip.id === update.trip.id) {
      lastUpdate.trip = update.trip;
      lastUpdate.checkpoint = update.checkpoint;
      lastUpdate.points.push(...update.points);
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
      await repository.saveUpdates(updates);
    } catch (error) {
      logError('Storing the trip failed', error);
      pendingUpdates = [...updates, ...pendingUpdates];
      setFailing(true);
      return false;
    }
    setFailing(false);
    if (updates.some(({ trip }) => trip.state === 'finished')) onTripSaved();
    return true;
  }

  function flushUpdates(): Promise<boolean> {
    return enqueue(savePendingUpdates);
  }

  return {
    flushUpdates,
    async writeUpdate(update) {
      appendUpdate(update);
      // While writes fail, repeating the whole backlog for every fix would slow the display.
      const awaitsRetry = cancelRetry !== null && enqueue.activeCount === 0;
      return awaitsRetry && update.trip.state !== 'finished' ? false : flushUpdates();
    },
  };
}
