import type { Services } from '../platform/services';
import { restoreRecording, type Recording } from './recording';
import type { RecordingRepository } from './recordingRepository';
import type { Trip } from './trip';

/** After a longer silence, a process that the OS restarts is probably on another journey. */
const MAX_CONTINUATION_AGE_MS = 5 * 60_000;

interface Recovery {
  continuedRecording: Recording | null;
  finishedTrip: Trip | null;
}

/**
 * Handles a trip that the previous process left unfinished. A prompt restart by the OS continues
 * it; any other launch finishes it at its last point.
 */
export async function recoverTrip(
  { clock, lifecycle }: Pick<Services, 'clock' | 'lifecycle'>,
  repository: RecordingRepository,
): Promise<Recovery> {
  const snapshot = await repository.findUnfinishedTrip();
  if (!snapshot) return { continuedRecording: null, finishedTrip: null };

  const { trip, checkpoint } = snapshot;
  const startMs = Date.parse(trip.startedAt);
  const lastFixMs = checkpoint.lastPoint?.t ?? startMs;
  if (!lifecycle.isForeground() && clock.now() - lastFixMs < MAX_CONTINUATION_AGE_MS) {
    const downtimeMs = Math.max(0, clock.now() - Date.parse(trip.endedAt));
    const measuredAtMs = clock.getMonotonicMs() - downtimeMs;
    const continuedRecording = restoreRecording(trip, checkpoint, measuredAtMs);
    return { continuedRecording, finishedTrip: null };
  }

  const endedAt = new Date(Math.max(startMs, lastFixMs)).toISOString();
  const finishedTrip: Trip = { ...trip, state: 'finished', endedAt };
  await repository.saveUpdates([{ trip: finishedTrip, checkpoint, points: [] }]);
  return { continuedRecording: null, finishedTrip };
}
