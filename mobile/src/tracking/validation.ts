import { computeDistanceM } from './geodesy';
import { isReachable } from './reachability';
import { MAX_INTERVAL_S } from './thresholds';
import { computeIntervalS, type TimedFix } from './timeline';

/**
 * How a valid fix follows the previous one. Only a continuous step adds distance and moving time.
 */
type Transition = 'start' | 'continuous' | 'gap' | 'jump';

export interface ValidFix extends TimedFix {
  transition: Transition;
  /** Time since the previous valid fix; 0 unless the transition is continuous. */
  intervalS: number;
  /**
   * Distance from the previous valid fix divided by `intervalS`; 0 unless the transition is
   * continuous.
   */
  derivedSpeedMs: number;
}

export interface ValidationState {
  /** The newest valid fix. */
  readonly reference: ValidFix | null;
  /** The newest fixes rejected since `reference`, oldest first. */
  readonly rejectedFixes: readonly TimedFix[];
}

interface ValidationUpdate {
  state: ValidationState;
  validFixes: ValidFix[];
}

/** This many rejected fixes in a row that agree with each other replace the reference. */
const CONSENSUS_FIX_COUNT = 5;

export const INITIAL_VALIDATION: ValidationState = { reference: null, rejectedFixes: [] };

function linkFix(previous: TimedFix | null, fix: TimedFix, observedSpeedMs: number): ValidFix {
  const unlinkedFix = { ...fix, intervalS: 0, derivedSpeedMs: 0 };
  if (previous === null) {
    return { ...unlinkedFix, transition: 'start' };
  }
  const intervalS = computeIntervalS(previous, fix);
  if (!isReachable(previous, fix, intervalS, observedSpeedMs)) {
    return { ...unlinkedFix, transition: 'jump' };
  }
  if (intervalS > MAX_INTERVAL_S) {
    return { ...unlinkedFix, transition: 'gap' };
  }
  return {
    ...fix,
    transition: 'continuous',
    intervalS,
    derivedSpeedMs: computeDistanceM(previous, fix) / intervalS,
  };
}

/**
 * Returns the rejected fixes as valid ones if they form one continuous track, and otherwise none.
 */
function findConsensus(reference: ValidFix | null, rejectedFixes: readonly TimedFix[]): ValidFix[] {
  const first = rejectedFixes[0];
  const last = rejectedFixes[CONSENSUS_FIX_COUNT - 1];
  if (first === undefined || last === undefined) {
    return [];
  }
  const netSpeedMs = computeDistanceM(first, last) / computeIntervalS(first, last);
  const linkedFixes: ValidFix[] = [];
  for (const fix of rejectedFixes) {
    linkedFixes.push(linkFix(linkedFixes.at(-1) ?? reference, fix, netSpeedMs));
  }
  return linkedFixes.slice(1).every((fix) => fix.transition === 'continuous') ? linkedFixes : [];
}

/**
 * Rejects a fix that the device cannot have reached. `fix` must be accurate and later than earlier
 * ones.
 */
export function validateFix(state: ValidationState, fix: TimedFix): ValidationUpdate {
  const { reference } = state;
  const linkedFix = linkFix(reference, fix, reference?.derivedSpeedMs ?? 0);
  if (linkedFix.transition !== 'jump') {
    return { state: { reference: linkedFix, rejectedFixes: [] }, validFixes: [linkedFix] };
  }
  const rejectedFixes = [...state.rejectedFixes, fix].slice(-CONSENSUS_FIX_COUNT);
  const validFixes = findConsensus(reference, rejectedFixes);
  const newReference = validFixes.at(-1);
  return {
    state: newReference
      ? { reference: newReference, rejectedFixes: [] }
      : { reference, rejectedFixes },
    validFixes,
  };
}

/**
 * Whether `fix` comes more than the interval limit after the newest accurate fix, valid or
 * rejected.
 */
export function isInGap({ reference, rejectedFixes }: ValidationState, fix: TimedFix): boolean {
  const newest = rejectedFixes.at(-1) ?? reference;
  return newest === null || computeIntervalS(newest, fix) > MAX_INTERVAL_S;
}
