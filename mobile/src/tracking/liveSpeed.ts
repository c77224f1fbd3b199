import { isAccurate, normalizeFix, type Fix, type NormalizedFix } from './fix';
import { INITIAL_SPEED, resolveSpeed, type SpeedState } from './speed';
import { IDLE_SPEED_MS, MAX_INTERVAL_S } from './thresholds';
import { mayFollowClockStep, type TimedFix } from './timeline';
import { INITIAL_VALIDATION, isInGap, validateFix, type ValidationState } from './validation';

export interface LiveSpeedState {
  /** The speed to display: never smoothed, derived when missing, and 0 below the idle speed. */
  readonly speedMs: number;
  /** The newest fix with a usable time and position, whatever its accuracy. */
  readonly fix: NormalizedFix | null;
  readonly validation: ValidationState;
  readonly speed: SpeedState;
}

export function createLiveSpeedState(): LiveSpeedState {
  return { speedMs: 0, fix: null, validation: INITIAL_VALIDATION, speed: INITIAL_SPEED };
}

function computeSpeed(state: LiveSpeedState, fix: TimedFix): Omit<LiveSpeedState, 'fix'> {
  // An invalid fix gives no derived speed, so the previous speed stays until a gap starts.
  let speedMs = fix.speedMs ?? (isInGap(state.validation, fix) ? 0 : state.speedMs);
  if (!isAccurate(fix)) {
    return { ...state, speedMs };
  }
  const { state: validation, validFixes } = validateFix(state.validation, fix);
  let { speed } = state;
  for (const validFix of validFixes) {
    const update = resolveSpeed(speed, validFix);
    speed = update.state;
    speedMs = update.sample.speedMs;
  }
  return { speedMs, validation, speed };
}

function applyFix(state: LiveSpeedState, fix: NormalizedFix): LiveSpeedState {
  // `t` is monotonic here, because a clock step discards the state.
  const { speedMs, validation, speed } = computeSpeed(state, { ...fix, monotonicT: fix.t });
  return { speedMs: speedMs < IDLE_SPEED_MS ? 0 : speedMs, fix, validation, speed };
}

/** Returns `state` itself for an unusable, duplicate or out-of-order fix. */
export function updateLiveSpeed(state: LiveSpeedState, rawFix: Fix): LiveSpeedState {
  const fix = normalizeFix(rawFix);
  if (fix === null) {
    return state;
  }
  if (state.fix === null || fix.t > state.fix.t) {
    return applyFix(state, fix);
  }
  // After a shorter step, fixes are in order again before the signal times out.
  const isLongStep = (state.fix.t - fix.t) / 1000 >= MAX_INTERVAL_S;
  return isLongStep && mayFollowClockStep(state.fix, fix, state.speedMs)
    ? applyFix(createLiveSpeedState(), fix)
    : state;
}
