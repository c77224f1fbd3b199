import { computeUncertaintyM, exceedsUncertainty, isAccurate, reportsMovement } from './fix';
import { computeDistanceM } from './geodesy';
import { computeIntervalS, type TimedFix } from './timeline';
import type { ValidFix } from './validation';

export interface GapState {
  /** `committedM` plus the pending distance beyond `vertex`. Never decreases. */
  readonly totalM: number;
  readonly committedM: number;
  /**
   * Where the next straight line starts: the newest valid fix, or an inaccurate fix inside a gap.
   */
  readonly vertex: TimedFix | null;
  /** A fix that may come from a distant cell tower or a relocated Wi-Fi access point. */
  readonly candidate: TimedFix | null;
}

export interface GapUpdate {
  state: GapState;
  /** The inaccurate fixes that this update added to the estimate, oldest first. */
  usedFixes: TimedFix[];
}

/** In uncertainties. Position errors alone rarely separate two fixes by more. */
const GAP_SPACING = 2;

/** A high-speed train: the limit for a step between fixes that report no higher speed. */
const MAX_GROUND_SPEED_MS = 90;

export function createGapState(totalM: number): GapState {
  return { totalM, committedM: totalM, vertex: null, candidate: null };
}

/** Whether the step fits the greatest of the fixes' reported speeds and `assumedSpeedMs`. */
function fitsSpeed(from: TimedFix, to: TimedFix, assumedSpeedMs: number): boolean {
  const speedMs = Math.max(assumedSpeedMs, from.speedMs ?? 0, to.speedMs ?? 0);
  return (
    computeDistanceM(from, to) <=
    speedMs * computeIntervalS(from, to) + computeUncertaintyM(from, to)
  );
}

function isNewPosition(previous: TimedFix | null, fix: TimedFix): boolean {
  return previous === null || exceedsUncertainty(previous, fix, GAP_SPACING);
}

/** Whether the route turns by more than a right angle at `via`, by the law of cosines. */
function isReversal(from: TimedFix, via: TimedFix, to: TimedFix): boolean {
  return (
    computeDistanceM(from, to) < Math.hypot(computeDistanceM(from, via), computeDistanceM(via, to))
  );
}

function addVertex(state: GapState, fix: TimedFix): GapState {
  const committedM = state.committedM + computeDistanceM(state.vertex ?? fix, fix);
  return { totalM: Math.max(state.totalM, committedM), committedM, vertex: fix, candidate: null };
}

/**
 * The candidate becomes a vertex if the route continues through it to `nextFix`, and is dropped if
 * not.
 */
function resolveCandidate(state: GapState, nextFix: TimedFix): GapUpdate {
  const { vertex, candidate } = state;
  if (vertex === null || candidate === null || isReversal(vertex, candidate, nextFix)) {
    return { state: { ...state, candidate: null }, usedFixes: [] };
  }
  return { state: addVertex(state, candidate), usedFixes: [candidate] };
}

/** For a fix whose reported speed confirms the step to it. A short step stays pending. */
function addConfirmedFix(previous: GapState, fix: TimedFix): GapUpdate {
  const { state, usedFixes } = resolveCandidate(previous, fix);
  const extended = addVertex(state, fix);
  if (isNewPosition(state.vertex, fix)) {
    return { state: extended, usedFixes: [...usedFixes, fix] };
  }
  if (state.vertex !== null && reportsMovement(state.vertex)) {
    return { state: { ...state, totalM: extended.totalM }, usedFixes: [...usedFixes, fix] };
  }
  return { state, usedFixes };
}

/** For a fix that only a later fix can confirm. */
function addCandidate(previous: GapState, fix: TimedFix): GapUpdate {
  if (!isNewPosition(previous.candidate ?? previous.vertex, fix)) {
    return { state: previous, usedFixes: [] };
  }
  const { state, usedFixes } = resolveCandidate(previous, fix);
  return {
    state: { ...state, candidate: isNewPosition(state.vertex, fix) ? fix : null },
    usedFixes,
  };
}

/** Extends the estimate with an inaccurate fix from inside a gap. */
export function extendGap(state: GapState, fix: TimedFix): GapUpdate {
  const { vertex } = state;
  if (vertex === null) {
    return { state: addVertex(state, fix), usedFixes: [fix] };
  }
  if (!fitsSpeed(vertex, fix, MAX_GROUND_SPEED_MS)) {
    return { state, usedFixes: [] };
  }
  const isConfirmed = reportsMovement(fix) && fitsSpeed(vertex, fix, 0);
  return isConfirmed ? addConfirmedFix(state, fix) : addCandidate(state, fix);
}

/** Whether the step to a valid fix is travel that the measured distance omits. */
function isUnmeasuredTravel(vertex: TimedFix, fix: ValidFix): boolean {
  switch (fix.transition) {
    case 'gap':
      // An inaccurate vertex means that the device has already left the start of the gap.
      return (
        isNewPosition(vertex, fix) || [vertex, fix].some(reportsMovement) || !isAccurate(vertex)
      );
    case 'start':
      // The first valid fix often only corrects the inaccurate position before it.
      return (
        (isNewPosition(vertex, fix) || reportsMovement(vertex)) &&
        fitsSpeed(vertex, fix, MAX_GROUND_SPEED_MS)
      );
    case 'continuous':
    case 'jump':
      return false;
  }
}

/** Ends the current gap, if there is one, at a valid fix. */
export function closeGap(previous: GapState, fix: ValidFix): GapUpdate {
  if (previous.vertex === null || !isUnmeasuredTravel(previous.vertex, fix)) {
    return { state: { ...previous, vertex: fix, candidate: null }, usedFixes: [] };
  }
  const { state, usedFixes } = resolveCandidate(previous, fix);
  return { state: addVertex(state, fix), usedFixes };
}
