import { z } from 'zod';
import type { Services } from '../platform/services';
import { openJsonStore, type JsonStore } from '../storage/jsonStore';
import type { ReadonlyStore } from '../storage/readonlyStore';
import type { TripRecorder } from './tripRecorder';

/** The counter's copies in SQLite and in memory differ by far less than this. */
const COUNTER_TOLERANCE_M = 0.01;

const odometerSchema = z.object({
  /** The reading at the moment when the distance counter stood at `baselineDistanceM`. */
  odometerM: z.number().nonnegative(),
  baselineDistanceM: z.number().nonnegative(),
  /** Keys this odometer's backup, so that a new phone or a reinstall never overwrites it. */
  installationId: z.string(),
});

type OdometerState = z.infer<typeof odometerSchema>;

/**
 * The odometer is in key-value storage and trips are in SQLite, with no shared transaction.
 * It therefore stores an offset from SQLite's distance counter and needs no write per fix.
 */
export interface Odometer {
  store: ReadonlyStore<OdometerState>;
  getReadingM(): number;
  /** Rejects, and changes nothing, if the reading or the running trip cannot be stored. */
  setReading(readingM: number): Promise<void>;
  /** Stores the current reading, so that it would survive the loss of the database. */
  saveReading(): Promise<void>;
}

export function computeReadingM(state: OdometerState, recordedDistanceM: number): number {
  return state.odometerM + Math.max(0, recordedDistanceM - state.baselineDistanceM);
}

export async function openOdometerStore(
  { keyValueStorage, createUuid }: Pick<Services, 'keyValueStorage' | 'createUuid'>,
  recordedDistanceM: number,
): Promise<JsonStore<OdometerState>> {
  const store = await openJsonStore(keyValueStorage, {
    key: 'odometer',
    schema: odometerSchema,
    initialValue: { odometerM: 0, baselineDistanceM: 0, installationId: createUuid() },
  });
  // A counter below the baseline belongs to a new or older database: count on from there.
  if (recordedDistanceM < store.getState().baselineDistanceM - COUNTER_TOLERANCE_M) {
    await store.update((state) => ({ ...state, baselineDistanceM: recordedDistanceM }));
  }
  return store;
}

export function createOdometer(store: JsonStore<OdometerState>, recorder: TripRecorder): Odometer {
  async function moveBaseline(getOdometerM: typeof computeReadingM): Promise<void> {
    const { recordedDistanceM } = recorder.store.getState();
    // The baseline must not include distance that a crash could still lose.
    if (!(await recorder.flushWrites())) {
      throw new Error(`recordedDistanceM ${recordedDistanceM} could not be stored`);
    }
    await store.update((state) => ({
      ...state,
      odometerM: getOdometerM(state, recordedDistanceM),
      baselineDistanceM: recordedDistanceM,
    }));
  }

  return {
    store,
    getReadingM: () =>
      computeReadingM(store.getState(), recorder.store.getState().recordedDistanceM),
    setReading: (readingM) => moveBaseline(() => readingM),
    saveReading: () => moveBaseline(computeReadingM),
  };
}
