import { computeUncertaintyM } from './fix';
import { computeDistanceM } from './geodesy';
import type { Sample } from './speed';
import { IDLE_SPEED_MS } from './thresholds';
import { computeIntervalS } from './timeline';

/** In uncertainties: how far a parked receiver drifts at the idle speed or faster. */
const FAST_DRIFT_RADIUS = 1.5;

/** In uncertainties: how far it drifts over any length of time. */
const SLOW_DRIFT_RADIUS = 3;

/** Covers the slow drift of a receiver that overstates its accuracy. */
const MIN_SLOW_DRIFT_RADIUS_M = 60;

/** Whether a device parked at `origin` can have reported `sample`. */
export function isDrift(origin: Sample, sample: Sample): boolean {
  if (sample.isMovementConfirmed) {
    return false;
  }
  const displacementM = computeDistanceM(origin, sample);
  const uncertaintyM = computeUncertaintyM(origin, sample);
  const meanSpeedMs = displacementM / computeIntervalS(origin, sample);
  const isFast = Math.min(meanSpeedMs, sample.speedMs) >= IDLE_SPEED_MS;
  const radiusM = isFast
    ? FAST_DRIFT_RADIUS * uncertaintyM
    : Math.max(SLOW_DRIFT_RADIUS * uncertaintyM, MIN_SLOW_DRIFT_RADIUS_M);
  return displacementM <= radiusM;
}
