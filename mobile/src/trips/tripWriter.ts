import type { Services } from '../platform/services';
import { createRetryingWriter, type RetryingWriter } from '../storage/retryingWriter';
import type { RecordingRepository, TripUpdate } from './recordingRepository';

export type TripWriter = RetryingWriter<TripUpdate>;

interface WriterListeners {
  onFailingChange(isFailing: boolean): void;
  /** Called when a finished trip has been stored, which can be at a later retry. */
  onTripSaved(): void;
}

/** Appends to the pending points in place, so that a merge costs the same for any backlog. */
function mergeUpdates({ points }: TripUpdate, nextUpdate: TripUpdate): TripUpdate {
  points.push(...nextUpdate.points);
  return { ...nextUpdate, points };
}

export function createTripWriter(
  services: Pick<Services, 'clock' | 'logError'>,
  repository: RecordingRepository,
  { onFailingChange, onTripSaved }: WriterListeners,
): TripWriter {
  return createRetryingWriter<TripUpdate>(services, {
    getRecord: (update) => update.trip,
    mergeUpdates,
    saveUpdates: (updates) => repository.saveUpdates(updates),
    onFailingChange,
    onRecordSaved: onTripSaved,
  });
}
