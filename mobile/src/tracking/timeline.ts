import { computeUncertaintyM, type NormalizedFix } from './fix';
import { computeDistanceM } from './geodesy';
import { isReachable } from './reachability';
import { NOMINAL_INTERVAL_S } from './thresholds';

/** A fix with a time that never steps back, unlike `t`. */
export interface TimedFix extends NormalizedFix {
  monotonicT: number;
}

/** Consecutive fixes, in order among themselves, that are all dated no later than the newest fix. */
interface BackdatedRun {
  readonly first: NormalizedFix;
  readonly last: NormalizedFix;
  readonly fixCount: number;
}

export interface TimelineState {
  readonly newest: TimedFix | null;
  readonly backdatedRun: BackdatedRun | null;
}

/** Fewer backdated fixes in a row are cached or reordered ones, not a clock step. */
const CLOCK_STEP_FIX_COUNT = 3;

/** The longest time by which the OS is assumed to delay a batch of fixes. */
const MAX_DELIVERY_DELAY_S = 900;

export const INITIAL_TIMELINE: TimelineState = { newest: null, backdatedRun: null };

export function computeIntervalS(from: TimedFix, to: TimedFix): number {
  return (to.monotonicT - from.monotonicT) / 1000;
}

function extendRun(run: BackdatedRun | null, fix: NormalizedFix): BackdatedRun {
  if (run === null || fix.t < run.last.t) {
    return { first: fix, last: fix, fixCount: 1 };
  }
  return fix.t === run.last.t ? run : { first: run.first, last: fix, fixCount: run.fixCount + 1 };
}

function exceedsDeliveryDelay(newest: NormalizedFix, fix: NormalizedFix): boolean {
  return (newest.t - fix.t) / 1000 > MAX_DELIVERY_DELAY_S;
}

/** Whether a backdated fix can be the successor of `newest` on a clock that was set back. */
export function mayFollowClockStep(
  newest: NormalizedFix,
  fix: NormalizedFix,
  observedSpeedMs: number,
): boolean {
  return (
    exceedsDeliveryDelay(newest, fix) ||
    isReachable(newest, fix, NOMINAL_INTERVAL_S, observedSpeedMs)
  );
}

/** A repeated batch leads up to the newest position; after a clock step, fixes start there and lead away. */
function isClockStep(newest: TimedFix, { first, last, fixCount }: BackdatedRun): boolean {
  if (fixCount < CLOCK_STEP_FIX_COUNT) {
    return false;
  }
  // The mean step of the run stands for one interval, whatever the fix rate and the reported speed.
  const meanStepM = computeDistanceM(first, last) / (fixCount - 1);
  const startsAtNewest = mayFollowClockStep(newest, first, meanStepM / NOMINAL_INTERVAL_S);
  const leadsAway =
    computeDistanceM(newest, last) >
    computeDistanceM(newest, first) + computeUncertaintyM(first, last);
  return exceedsDeliveryDelay(newest, first) || (startsAtNewest && leadsAway);
}

interface TimelineUpdate {
  state: TimelineState;
  /** Null for a duplicate or out-of-order fix. */
  timedFix: TimedFix | null;
}

function acceptFix(fix: NormalizedFix, monotonicT: number): TimelineUpdate {
  const timedFix = { ...fix, monotonicT };
  return { state: { newest: timedFix, backdatedRun: null }, timedFix };
}

/** Drops duplicate and out-of-order fixes, and keeps time running when the clock is set back. */
export function advanceTimeline(state: TimelineState, fix: NormalizedFix): TimelineUpdate {
  const { newest } = state;
  if (newest === null) {
    return acceptFix(fix, fix.t);
  }
  if (fix.t > newest.t) {
    return acceptFix(fix, newest.monotonicT + (fix.t - newest.t));
  }
  const backdatedRun = extendRun(state.backdatedRun, fix);
  if (isClockStep(newest, backdatedRun)) {
    return acceptFix(
      fix,
      newest.monotonicT + NOMINAL_INTERVAL_S * 1000 + (fix.t - backdatedRun.first.t),
    );
  }
  return { state: { newest, backdatedRun }, timedFix: null };
}
