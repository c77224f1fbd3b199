import type { Fix } from '../tracking/fix';
import type { TrackPoint } from '../tracking/trackPoint';
import {
  createTrackerState,
  endSegment,
  restoreTrackerState,
  trackFix,
  type TrackerState,
  type TrackTotals,
} from '../tracking/tripTracker';

/** `sequence` counts a trip's points from 0, including those that the point limit drops. */
export interface SequencedPoint extends TrackPoint {
  sequence: number;
}

/** What a restarted process needs, besides the totals, to continue a track. */
export interface TrackCheckpoint {
  trackedPointCount: number;
  lastPoint: TrackPoint | null;
  /** Whether a pause lies between `lastPoint` and the next fix. */
  hasPendingPause: boolean;
}

/** A period of monotonic time whose fixes are not recorded. `endMs` is Infinity until Resume. */
interface Pause {
  startMs: number;
  endMs: number;
}

/** The measured part of a running trip. It leaves out the fixes that were taken during a pause. */
export interface Track extends Omit<TrackCheckpoint, 'hasPendingPause'> {
  tracker: TrackerState;
  /** The pauses that no delivered fix has passed yet, oldest first. */
  pauses: Pause[];
}

export function createTrack(startMs: number): Track {
  return {
    tracker: createTrackerState(),
    pauses: [{ startMs: -Infinity, endMs: startMs }],
    trackedPointCount: 0,
    lastPoint: null,
  };
}

export function getCheckpoint({ trackedPointCount, lastPoint, pauses }: Track): TrackCheckpoint {
  return { trackedPointCount, lastPoint, hasPendingPause: pauses.length > 0 };
}

/** A pending pause is restored as one that has not ended. */
export function restoreTrack(totals: TrackTotals, checkpoint: TrackCheckpoint): Track {
  const { trackedPointCount, lastPoint, hasPendingPause } = checkpoint;
  return {
    tracker: restoreTrackerState(totals, lastPoint),
    pauses: hasPendingPause ? [{ startMs: -Infinity, endMs: Infinity }] : [],
    trackedPointCount,
    lastPoint,
  };
}

export function pauseTrack(track: Track, startMs: number): Track {
  return { ...track, pauses: [...track.pauses, { startMs, endMs: Infinity }] };
}

export function resumeTrack(track: Track, endMs: number): Track {
  const pauses = track.pauses.map((pause) => ({ ...pause, endMs: Math.min(pause.endMs, endMs) }));
  return { ...track, pauses };
}

function isDuringPause({ pauses: [pause], lastPoint }: Track, fix: Fix, fixMs: number): boolean {
  if (!pause) return false;
  // After the clock is set back, a fix taken during the pause appears to precede it.
  const followsLastPoint = lastPoint === null || fix.t > lastPoint.t;
  return fixMs >= pause.startMs || !followsLastPoint;
}

function dropPassedPauses(track: Track, fixMs: number): Track {
  const pauses = track.pauses.filter((pause) => fixMs < pause.endMs);
  if (pauses.length === track.pauses.length) return track;
  return { ...track, pauses, tracker: endSegment(track.tracker) };
}

/** Adds `fix`, taken at the monotonic time `fixMs`, and returns the new points. */
export function extendTrack(
  previousTrack: Track,
  fix: Fix,
  fixMs: number,
): { track: Track; points: SequencedPoint[] } {
  const track = dropPassedPauses(previousTrack, fixMs);
  if (isDuringPause(track, fix, fixMs)) return { track, points: [] };

  const { state: tracker, points } = trackFix(track.tracker, fix);
  return {
    track: {
      ...track,
      tracker,
      trackedPointCount: track.trackedPointCount + points.length,
      lastPoint: points.at(-1) ?? track.lastPoint,
    },
    points: points.map((point, index) => ({ ...point, sequence: track.trackedPointCount + index })),
  };
}
