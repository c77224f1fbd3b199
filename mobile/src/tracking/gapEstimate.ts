import { computeUncertaintyM } from './fix';
import { computeDistanceM } from './geodesy';
import { isReachable } from './reachability';
import { MAX_INTERVAL_S } from './thresholds';
import { computeIntervalS, type TimedFix } from './timeline';
import type { ValidFix } from './validation';

export interface GapState {
  readonly totalM: number;
  /** The newest valid fix or, inside a gap, the newest inaccurate fix that the estimate uses. */
  readonly vertex: TimedFix | null;
}

/** An inaccurate fix becomes a vertex once it is this many uncertainties from the previous vertex. */
const GAP_VERTEX_SPACING = 3;

export function createGapState(totalM: number): GapState {
  return { totalM, vertex: null };
}

export function extendGap(state: GapState, fix: TimedFix): { state: GapState; usedFixes: TimedFix[] } {
  const { vertex } = state;
  if (vertex === null) {
    return { state: { ...state, vertex: fix }, usedFixes: [fix] };
  }
  const stepM = computeDistanceM(vertex, fix);
  const intervalS = computeIntervalS(vertex, fix);
  if (intervalS <= MAX_INTERVAL_S || stepM <= GAP_VERTEX_SPACING * computeUncertaintyM(vertex, fix) || !isReachable(vertex, fix, intervalS)) {
    return { state, usedFixes: [] };
  }
  return { state: { totalM: state.totalM + stepM, vertex: fix }, usedFixes: [fix] };
}

export function closeGap({ totalM, vertex }: GapState, fix: ValidFix): GapState {
  if (vertex === null || fix.transition === 'continuous' || fix.transition === 'jump') {
    return { totalM, vertex: fix };
  }
  const stepM = computeDistanceM(vertex, fix);
  return { totalM: totalM + (stepM > computeUncertaintyM(vertex, fix) ? stepM : 0), vertex: fix };
}
