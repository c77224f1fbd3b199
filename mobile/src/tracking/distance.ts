import { computeUncertaintyM } from './fix';
import { computeDistanceM } from './geodesy';
import type { Sample } from './speed';

/** The part of the route since the last committed sample. */
interface Leg {
  readonly start: Sample;
  /** The newest vertex of the polyline from `start`. */
  readonly vertex: Sample;
  readonly polylineM: number;
  readonly speedIntegralM: number;
}

export interface DistanceState {
  /** Committed plus pending distance. Never decreases. */
  readonly totalM: number;
  readonly committedM: number;
  readonly leg: Leg | null;
}

/** A sample becomes a vertex once it is this many uncertainties from the previous vertex. */
const VERTEX_SPACING = 0.5;

/** A leg is committed once its chord is this many uncertainties long. */
const LEG_SPACING = 4;

/** Without confirmed movement, a displacement within this many uncertainties is drift. */
const DRIFT_RADIUS = 3;

export function createDistanceState(totalM: number): DistanceState {
  return { totalM, committedM: totalM, leg: null };
}

function createLeg(start: Sample): Leg {
  return { start, vertex: start, polylineM: 0, speedIntegralM: 0 };
}

export function addDistance(state: DistanceState, sample: Sample): DistanceState {
  const { leg } = state;
  if (leg === null || sample.transition !== 'continuous') {
    return { ...createDistanceState(state.totalM), leg: createLeg(sample) };
  }
  const speedIntegralM = leg.speedIntegralM + sample.speedMs * sample.intervalS;
  const stepM = computeDistanceM(leg.vertex, sample);
  const uncertaintyM = computeUncertaintyM(leg.vertex, sample);
  if (!sample.isMovementConfirmed && stepM <= DRIFT_RADIUS * uncertaintyM) {
    return { ...state, leg: { ...leg, speedIntegralM } };
  }
  const polylineM = leg.polylineM + stepM;
  const chordM = computeDistanceM(leg.start, sample);
  const distanceM = state.committedM + Math.max(chordM, Math.min(speedIntegralM, polylineM));
  const totalM = Math.max(state.totalM, distanceM);
  if (chordM > LEG_SPACING * computeUncertaintyM(leg.start, sample)) {
    return { totalM, committedM: distanceM, leg: createLeg(sample) };
  }
  if (stepM > VERTEX_SPACING * uncertaintyM) {
    return { ...state, totalM, leg: { ...leg, vertex: sample, polylineM, speedIntegralM } };
  }
  return { ...state, totalM, leg: { ...leg, speedIntegralM } };
}
