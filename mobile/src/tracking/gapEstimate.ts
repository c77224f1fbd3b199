import { computeUncertaintyM, exceedsUncertainty, reportsMovement } from './fix';
import { computeDistanceM } from './geodesy';
import { MAX_ACCURACY_M, MAX_INTERVAL_S } from './thresholds';
import { computeIntervalS, type TimedFix } from './timeline';
import type { ValidFix } from './validation';

export interface GapState {
  /** `committedM` plus the pending distance beyond `vertex`. Never decreases. */
  readonly totalM: number;
  readonly committedM: number;
  /** Where the next straight line starts: the newest valid fix, or an inaccurate fix inside a gap. */
  readonly vertex: TimedFix | null;
  /** A fix that may come from a distant cell tower or a relocated Wi-Fi access point. */
  readonly candidate: TimedFix | null;
}

export interface GapUpdate {
  state: GapState;
  /** The inaccurate fixes that became vertices, oldest first. */
  vertices: TimedFix[];
}

/** In uncertainties. Position errors alone rarely separate two fixes by more. */
const GAP_SPACING = 2;

/** A high-speed train: the limit for a step between fixes that report no higher speed. */
const MAX_GROUND_SPEED_MS = 90;

export function createGapState(totalM: number): GapState {
  return { totalM, committedM: totalM, vertex: null, candidate: null };
}

function hasPlausibleSpeed(from: TimedFix, to: TimedFix): boolean {
  const speedMs = Math.max(MAX_GROUND_SPEED_MS, from.speedMs ?? 0, to.speedMs ?? 0);
  return computeDistanceM(from, to) <= speedMs * computeIntervalS(from, to) + computeUncertaintyM(from, to);
}

/** False when a parked device can explain the step. */
function isTravel(from: TimedFix, to: TimedFix): boolean {
  return exceedsUncertainty(from, to, GAP_SPACING) || (reportsMovement(from) && reportsMovement(to));
}

/** Whether the route turns by more than a right angle at `via`, by the law of cosines. */
function isReversal(from: TimedFix, via: TimedFix, to: TimedFix): boolean {
  return computeDistanceM(from, to) < Math.hypot(computeDistanceM(from, via), computeDistanceM(via, to));
}

function addVertex(state: GapState, fix: TimedFix): GapState {
  const stepM = state.vertex !== null && isTravel(state.vertex, fix) ? computeDistanceM(state.vertex, fix) : 0;
  const committedM = state.committedM + stepM;
  return { totalM: Math.max(state.totalM, committedM), committedM, vertex: fix, candidate: null };
}

/** The candidate becomes a vertex if the route continues through it to `nextFix`, and is dropped if not. */
function resolveCandidate(state: GapState, nextFix: TimedFix): GapUpdate {
  const { vertex, candidate } = state;
  if (vertex === null || candidate === null || isReversal(vertex, candidate, nextFix)) {
    return { state: { ...state, candidate: null }, vertices: [] };
  }
  return { state: addVertex(state, candidate), vertices: [candidate] };
}

function isNewPosition(previous: TimedFix | null, fix: TimedFix): boolean {
  return previous === null || exceedsUncertainty(previous, fix, GAP_SPACING);
}

/** Only satellite positioning reports a speed, so such a fix needs no confirmation. */
function addSatelliteFix(previous: GapState, fix: TimedFix): GapUpdate {
  const { state, vertices } = resolveCandidate(previous, fix);
  const extended = addVertex(state, fix);
  return isNewPosition(state.vertex, fix)
    ? { state: extended, vertices: [...vertices, fix] }
    : { state: { ...state, totalM: extended.totalM }, vertices };
}

function addNetworkFix(previous: GapState, fix: TimedFix): GapUpdate {
  if (!isNewPosition(previous.candidate ?? previous.vertex, fix)) {
    return { state: previous, vertices: [] };
  }
  const { state, vertices } = resolveCandidate(previous, fix);
  return { state: { ...state, candidate: isNewPosition(state.vertex, fix) ? fix : null }, vertices };
}

/** Extends the estimate with a fix that is too inaccurate to be valid. */
export function extendGap(state: GapState, fix: TimedFix): GapUpdate {
  const { vertex } = state;
  if (vertex === null) {
    return { state: addVertex(state, fix), vertices: [fix] };
  }
  // Until the interval limit has passed, the next valid fix can still measure this stretch.
  const isInGap = vertex.accuracyM > MAX_ACCURACY_M || computeIntervalS(vertex, fix) > MAX_INTERVAL_S;
  if (!isInGap || !hasPlausibleSpeed(vertex, fix)) {
    return { state, vertices: [] };
  }
  return reportsMovement(fix) ? addSatelliteFix(state, fix) : addNetworkFix(state, fix);
}

/** Ends the current gap, if there is one, at a valid fix. */
export function closeGap(previous: GapState, fix: ValidFix): GapUpdate {
  const followsInaccurateStart =
    fix.transition === 'start' && previous.vertex !== null && hasPlausibleSpeed(previous.vertex, fix);
  if (fix.transition !== 'gap' && !followsInaccurateStart) {
    return { state: { ...previous, vertex: fix, candidate: null }, vertices: [] };
  }
  const { state, vertices } = resolveCandidate(previous, fix);
  return { state: addVertex(state, fix), vertices };
}
