import type { Core } from '../runtime/core';
import { isStationary } from '../trips/stationary';
import type { RecorderState } from '../trips/tripRecorder';
import { createStartDetector, shouldStartTrip, updateStartDetector } from './startDetector';
import {
  getEndMonotonicMs,
  shouldStopTrip,
  updateStopDetector,
  type StopDetector,
} from './stopDetector';

/** Stored so that a trip which continues after the OS restarts the process still ends by itself. */
const AUTOMATIC_TRIP_ID_KEY = 'automaticTripId';

/** While `autoStartTrips` is on, starts a trip when the phone drives off and ends it when idle. */
export function controlAutomaticTrips({ services, recorder, settings, toasts }: Core): void {
  const { keyValueStorage, lifecycle, logError } = services;
  let startDetector = createStartDetector({ isSuppressed: false });
  let stopDetector: StopDetector | null = null;
  let automaticTripId: string | null = null;

  async function restoreAutomaticTripId(): Promise<void> {
    const storedId = await keyValueStorage.getItem(AUTOMATIC_TRIP_ID_KEY);
    automaticTripId ??= storedId;
  }

  async function startTrip(): Promise<void> {
    await recorder.startTrip(startDetector.fixes);
    const { trip } = recorder.store.getState();
    if (!trip) return;
    automaticTripId = trip.id;
    await keyValueStorage.setItem(AUTOMATIC_TRIP_ID_KEY, trip.id);
  }

  async function stopTrip(endMonotonicMs: number): Promise<void> {
    const savedTrip = await recorder.stopTrip(endMonotonicMs);
    if (savedTrip)
      toasts.showToast({ message: 'The trip ended by itself and was saved to History.' });
  }

  function logStorageError(error: unknown): void {
    logError(`Accessing the stored ${AUTOMATIC_TRIP_ID_KEY} failed`, error);
  }

  function checkStart(state: RecorderState): void {
    startDetector = updateStartDetector(startDetector, state);
    // Background location updates can be started only from the foreground.
    const canStart = settings.getState().autoStartTrips && lifecycle.isForeground();
    if (canStart && shouldStartTrip(startDetector)) startTrip().catch(logStorageError);
  }

  function checkStop({ trip, ...reading }: RecorderState, previousState: RecorderState): void {
    const isAutomatic = settings.getState().autoStartTrips && trip?.id === automaticTripId;
    if (!isAutomatic || trip.state !== 'recording') {
      stopDetector = null;
    } else if (shouldStopTrip(stopDetector, trip)) {
      startDetector = createStartDetector({ isSuppressed: false });
      void stopTrip(getEndMonotonicMs(reading, previousState));
    } else {
      stopDetector = updateStopDetector(stopDetector, trip, reading);
    }
  }

  restoreAutomaticTripId().catch(logStorageError);
  recorder.store.subscribe((state, previousState) => {
    // The user can press Stop after any reading of a trip.
    if (state.trip) startDetector = createStartDetector({ isSuppressed: !isStationary(state) });
    else checkStart(state);
    checkStop(state, previousState);
  });
}
