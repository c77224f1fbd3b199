/**
 * Distance comes from three measures of the same route. A fine polyline follows every bend but also
 * position noise, so it is the upper bound. A coarse polyline ignores noise but cuts corners, so it
 * is the lower bound. The integral of speed, which a receiver measures independently of position,
 * selects the value between them.
 */
import { isDrift } from './drift';
import { computeLengthM, extendPolyline, type Polyline } from './polyline';
import type { Sample } from './speed';
import { GOOD_ACCURACY_M } from './thresholds';
import { computeIntervalS } from './timeline';

/** A continuous part of the route, over which the three measures are compared. */
interface Leg {
  readonly start: Sample;
  /** The trip's distance at `start`. */
  readonly offsetM: number;
  readonly fine: Polyline;
  readonly coarse: Polyline;
  readonly speedIntegralM: number;
  readonly previousSpeedMs: number;
}

export interface DistanceState {
  readonly totalM: number;
  readonly leg: Leg | null;
}

/** In uncertainties. This is one accuracy radius, inside which a step is mostly jitter. */
const FINE_SPACING = 0.5;

/**
 * In uncertainties. A sideways error of one uncertainty lengthens a step of this size by only 3%.
 */
const COARSE_SPACING = 4;

/** Normal walking speed. Phones report up to a third less than the true speed of a walk. */
const WALKING_SPEED_MS = 1.4;

/**
 * Long enough for errors to average out; short enough that a speed fault does not affect a whole
 * trip.
 */
const LEG_DURATION_S = 300;

export function createDistanceState(totalM: number): DistanceState {
  return { totalM, leg: null };
}

function startLeg(totalM: number, start: Sample): DistanceState {
  const polyline = { lengthM: 0, lastVertex: start };
  return {
    totalM,
    leg: {
      start,
      offsetM: totalM,
      fine: polyline,
      coarse: polyline,
      speedIntegralM: 0,
      previousSpeedMs: start.speedMs,
    },
  };
}

/**
 * Reported speed tends to be too low, so only its highest plausible value may overrule good
 * positions.
 */
function computeStepSpeedMs(leg: Leg, sample: Sample): number {
  return sample.accuracyM <= GOOD_ACCURACY_M
    ? Math.max(leg.previousSpeedMs, sample.speedMs, WALKING_SPEED_MS)
    : sample.speedMs;
}

function extendLeg(leg: Leg, sample: Sample): Leg {
  return {
    ...leg,
    fine: extendPolyline(leg.fine, sample, FINE_SPACING),
    coarse: extendPolyline(leg.coarse, sample, COARSE_SPACING),
    speedIntegralM: leg.speedIntegralM + computeStepSpeedMs(leg, sample) * sample.intervalS,
    previousSpeedMs: sample.speedMs,
  };
}

function computeLegDistanceM(leg: Leg, end: Sample): number {
  const lowerBoundM = computeLengthM(leg.coarse, end);
  const upperBoundM = computeLengthM(leg.fine, end);
  return Math.max(lowerBoundM, Math.min(leg.speedIntegralM, upperBoundM));
}

/** Extends the distance up to `sample`. The total never decreases. */
export function addDistance(state: DistanceState, sample: Sample): DistanceState {
  if (state.leg === null || sample.transition !== 'continuous') {
    return startLeg(state.totalM, sample);
  }
  if (isDrift(state.leg.fine.lastVertex, sample)) {
    return { ...state, leg: { ...state.leg, previousSpeedMs: sample.speedMs } };
  }
  const leg = extendLeg(state.leg, sample);
  const totalM = Math.max(state.totalM, leg.offsetM + computeLegDistanceM(leg, sample));
  const isLegComplete =
    leg.coarse.lastVertex === sample && computeIntervalS(leg.start, sample) >= LEG_DURATION_S;
  return isLegComplete ? startLeg(totalM, sample) : { totalM, leg };
}
