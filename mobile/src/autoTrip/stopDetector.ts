import { SIGNAL_TIMEOUT_MS } from '../tracking/signal';
import type { LiveReading } from '../trips/liveReading';
import { isStationary } from '../trips/stationary';
import type { Trip } from '../trips/trip';

/**
 * Measures time on the trip's `idleS`, which needs no timer and excludes the movement in a late
 * batch. Movement is the growth of the trip's distance, which excludes a parked receiver's drift.
 */
export interface StopDetector {
  /** The trip's distance, including the gap estimate, at its last movement. */
  travelledM: number;
  /** The value of `idleS` at which the trip ends, unless it moves first. */
  stopAtIdleS: number;
}

/** Longer than a wait at traffic lights or a level crossing. */
const IDLE_TIMEOUT_S = 5 * 60;

/**
 * A signal lost on the move may mean a tunnel or an underground car park. Ending the trip in a
 * tunnel would lose the rest of the drive, so this exceeds the transit time of a 25 km tunnel.
 */
export const UNOBSERVED_TIMEOUT_S = 30 * 60;

/** `previous` is null after Start and Resume. */
export function updateStopDetector(
  previous: StopDetector | null,
  trip: Trip,
  reading: LiveReading,
): StopDetector {
  const travelledM = trip.distanceM + trip.gapDistanceM;
  const stopAtIdleS = trip.idleS + (isStationary(reading) ? IDLE_TIMEOUT_S : UNOBSERVED_TIMEOUT_S);
  if (!previous || travelledM > previous.travelledM) return { travelledM, stopAtIdleS };
  return { ...previous, stopAtIdleS: Math.min(previous.stopAtIdleS, stopAtIdleS) };
}

export function shouldStopTrip(detector: StopDetector | null, trip: Trip): boolean {
  return detector !== null && trip.idleS >= detector.stopAtIdleS;
}

/**
 * A trip ends at its last fix, so that a final signal loss does not lower its average speed.
 * Where no timer runs, `reading` is the first fix after that signal loss.
 */
export function getEndMonotonicMs(reading: LiveReading, previousReading: LiveReading): number {
  const intervalMs = reading.fixMonotonicMs - previousReading.fixMonotonicMs;
  return (intervalMs < SIGNAL_TIMEOUT_MS ? reading : previousReading).fixMonotonicMs;
}
