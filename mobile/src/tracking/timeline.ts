import { computeUncertaintyM, type NormalizedFix } from './fix';
import { computeDistanceM } from './geodesy';
import { isReachable } from './reachability';
import { NOMINAL_INTERVAL_S } from './thresholds';

/** A fix with a time in milliseconds that never steps back, unlike `t`. */
export interface TimedFix extends NormalizedFix {
  monotonicT: number;
}

/** Consecutive fixes, in order among themselves, that are dated no later than the newest fix. */
interface BackdatedRun {
  readonly first: NormalizedFix;
  readonly last: NormalizedFix;
  readonly fixCount: number;
}

export interface TimelineState {
  /** The newest accepted fixes, oldest first. */
  readonly history: readonly TimedFix[];
  readonly backdatedRun: BackdatedRun | null;
}

interface TimelineUpdate {
  state: TimelineState;
  /** Null for a duplicate or out-of-order fix. */
  timedFix: TimedFix | null;
}

/** Fewer backdated fixes in a row are cached or reordered ones, not a clock step. */
const CLOCK_STEP_FIX_COUNT = 3;

/** The longest time by which the OS is assumed to delay a batch of fixes. */
const MAX_DELIVERY_DELAY_S = 900;

const HISTORY_FIX_COUNT = MAX_DELIVERY_DELAY_S / NOMINAL_INTERVAL_S;

export const INITIAL_TIMELINE: TimelineState = { history: [], backdatedRun: null };

export function computeIntervalS(from: TimedFix, to: TimedFix): number {
  return (to.monotonicT - from.monotonicT) / 1000;
}

function isDuplicate({ history }: TimelineState, fix: NormalizedFix): boolean {
  return history.some(({ t, lat, lon }) => t === fix.t && lat === fix.lat && lon === fix.lon);
}

function exceedsDeliveryDelay(newest: NormalizedFix, fix: NormalizedFix): boolean {
  return (newest.t - fix.t) / 1000 > MAX_DELIVERY_DELAY_S;
}

/** Whether a backdated fix can be the successor of the newest fix on a clock that was set back. */
export function mayFollowClockStep(state: TimelineState, fix: NormalizedFix): boolean {
  const newest = state.history.at(-1);
  if (newest === undefined || isDuplicate(state, fix)) {
    return false;
  }
  // The last step predicts the next one, whatever the fix rate and the reported speed.
  const lastStepM = computeDistanceM(state.history.at(-2) ?? newest, newest);
  const isNextPosition = isReachable(
    newest,
    fix,
    NOMINAL_INTERVAL_S,
    lastStepM / NOMINAL_INTERVAL_S,
  );
  return isNextPosition || exceedsDeliveryDelay(newest, fix);
}

/** Late fixes lead up to the newest position; after a clock step, fixes lead away from it. */
function isClockStep(state: TimelineState, newest: TimedFix, run: BackdatedRun): boolean {
  const { first, last, fixCount } = run;
  const progressM = computeDistanceM(newest, last) - computeDistanceM(newest, first);
  const cannotBeLate =
    progressM > computeUncertaintyM(first, last) || exceedsDeliveryDelay(newest, first);
  return fixCount >= CLOCK_STEP_FIX_COUNT && cannotBeLate && mayFollowClockStep(state, first);
}

function extendRun(run: BackdatedRun | null, fix: NormalizedFix): BackdatedRun {
  if (run === null || fix.t < run.first.t) {
    return { first: fix, last: fix, fixCount: 1 };
  }
  return fix.t <= run.last.t ? run : { first: run.first, last: fix, fixCount: run.fixCount + 1 };
}

function acceptFix(state: TimelineState, fix: NormalizedFix, monotonicT: number): TimelineUpdate {
  const timedFix = { ...fix, monotonicT };
  const history = state.history.concat(timedFix).slice(-HISTORY_FIX_COUNT);
  return { state: { history, backdatedRun: null }, timedFix };
}

/** Drops duplicate and out-of-order fixes, and keeps time running when the clock is set back. */
export function advanceTimeline(state: TimelineState, fix: NormalizedFix): TimelineUpdate {
  const newest = state.history.at(-1);
  if (newest === undefined) {
    return acceptFix(state, fix, fix.t);
  }
  if (fix.t > newest.t) {
    return acceptFix(state, fix, newest.monotonicT + (fix.t - newest.t));
  }
  if (isDuplicate(state, fix)) {
    return { state, timedFix: null };
  }
  const backdatedRun = extendRun(state.backdatedRun, fix);
  if (!isClockStep(state, newest, backdatedRun)) {
    return { state: { ...state, backdatedRun }, timedFix: null };
  }
  const runStartT = newest.monotonicT + NOMINAL_INTERVAL_S * 1000;
  return acceptFix(state, fix, runStartT + (fix.t - backdatedRun.first.t));
}
