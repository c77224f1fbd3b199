import type { Services } from '../platform/services';
import type { Database } from '../storage/database';
import { createOdometer, openOdometerStore, type Odometer } from './odometer';
import { createRecordingRepository } from './recordingRepository';
import type { Trip } from './trip';
import { TripRecorder } from './tripRecorder';
import { recoverTrip } from './tripRecovery';
import { createTripRepository, type TripRepository } from './tripRepository';

export interface TripLog {
  recorder: TripRecorder;
  odometer: Odometer;
  trips: TripRepository;
  /** The trip that this launch found unfinished and saved. */
  recoveredTrip: Trip | null;
}

/** Recovers from a crash and connects the recorder, the odometer and the saved trips. */
export async function openTripLog(
  services: Services,
  database: Database,
  onHistoryChange: () => void,
): Promise<TripLog> {
  const repository = createRecordingRepository(database);
  const recordedDistanceM = await repository.getRecordedDistanceM();
  const odometerStore = await openOdometerStore(services, recordedDistanceM);
  const { continuedRecording, finishedTrip } = await recoverTrip(services, repository);

  const recorder = new TripRecorder({
    services,
    repository,
    recordedDistanceM,
    continuedRecording,
    onTripSaved() {
      odometer.saveReading().catch((error) => services.logError('saveReading failed', error));
      onHistoryChange();
    },
  });
  const odometer = createOdometer(odometerStore, recorder);
  const trips = createTripRepository(database, onHistoryChange);
  return { recorder, odometer, trips, recoveredTrip: finishedTrip };
}
