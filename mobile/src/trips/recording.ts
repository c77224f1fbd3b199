import { getTrackTotals } from '../tracking/tripTracker';
import { countStoredPoints } from './pointLimit';
import {
  createTrack,
  pauseTrack,
  restoreTrack,
  resumeTrack,
  type Track,
  type TrackCheckpoint,
} from './track';
import { createTripName, getRecordingS, type Trip } from './trip';

/** The immutable state of a running trip. Every `monotonicMs` parameter is the current time. */
export interface Recording extends Pick<Trip, 'id' | 'name' | 'startedAt' | 'state'> {
  track: Track;
  /** The time spent recording and paused up to the monotonic time `measuredAtMs`. */
  recordingMs: number;
  pausedMs: number;
  measuredAtMs: number;
}

function advanceDurations(recording: Recording, monotonicMs: number): Recording {
  const key = recording.state === 'paused' ? 'pausedMs' : 'recordingMs';
  const elapsedMs = monotonicMs - recording.measuredAtMs;
  return { ...recording, [key]: recording[key] + elapsedMs, measuredAtMs: monotonicMs };
}

export function startRecording(id: string, start: Date, monotonicMs: number): Recording {
  return {
    id,
    name: createTripName(start),
    startedAt: start.toISOString(),
    state: 'recording',
    track: createTrack(monotonicMs),
    recordingMs: 0,
    pausedMs: 0,
    measuredAtMs: monotonicMs,
  };
}

/** Continues the stored `trip`, whose durations were measured at the monotonic `measuredAtMs`. */
export function restoreRecording(
  trip: Trip,
  checkpoint: TrackCheckpoint,
  measuredAtMs: number,
): Recording {
  const { id, name, startedAt, state } = trip;
  const track = restoreTrack(trip, checkpoint);
  return {
    id,
    name,
    startedAt,
    state,
    track: state === 'paused' ? track : resumeTrack(track, measuredAtMs),
    recordingMs: getRecordingS(trip) * 1000,
    pausedMs: trip.pausedS * 1000,
    measuredAtMs,
  };
}

export function pauseRecording(recording: Recording, monotonicMs: number): Recording {
  const track = pauseTrack(recording.track, monotonicMs);
  return { ...advanceDurations(recording, monotonicMs), state: 'paused', track };
}

export function resumeRecording(recording: Recording, monotonicMs: number): Recording {
  const track = resumeTrack(recording.track, monotonicMs);
  return { ...advanceDurations(recording, monotonicMs), state: 'recording', track };
}

function computeSpeedMs(distanceM: number, durationS: number): number {
  return durationS > 0 ? distanceM / durationS : 0;
}

/** Returns the trip with its statistics as of `monotonicMs`. */
export function summarizeRecording(recording: Recording, monotonicMs: number): Trip {
  const { id, name, startedAt, state, track } = recording;
  const { recordingMs, pausedMs } = advanceDurations(recording, monotonicMs);
  const totals = getTrackTotals(track.tracker);
  const idleS = Math.max(0, recordingMs / 1000 - totals.movingS);
  return {
    id,
    name,
    startedAt,
    endedAt: new Date(Date.parse(startedAt) + recordingMs + pausedMs).toISOString(),
    state,
    ...totals,
    avgSpeedMs: computeSpeedMs(totals.distanceM, totals.movingS + idleS),
    movingAvgMs: computeSpeedMs(totals.distanceM, totals.movingS),
    idleS,
    pausedS: pausedMs / 1000,
    pointCount: countStoredPoints(track.trackedPointCount),
  };
}
