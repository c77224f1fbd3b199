import { normalizeFix, type Fix, type NormalizedFix } from './fix';
import { INITIAL_SPEED, resolveSpeed, type SpeedState } from './speed';
import { IDLE_SPEED_MS, MAX_ACCURACY_M, MAX_INTERVAL_S } from './thresholds';
import { mayFollowClockStep } from './timeline';
import { INITIAL_VALIDATION, validateFix, type ValidationState } from './validation';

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

/** An invalid fix cannot give a derived speed, so the last speed stays until the valid fixes time out. */
function getFallbackSpeedMs({ speedMs, validation: { reference } }: LiveSpeedState, fix: Fix): number {
  return reference !== null && (fix.t - reference.t) / 1000 <= MAX_INTERVAL_S ? speedMs : 0;
}

function applyFix(state: LiveSpeedState, fix: NormalizedFix): LiveSpeedState {
  const { state: validation, validFixes } =
    fix.accuracyM > MAX_ACCURACY_M
      ? { state: state.validation, validFixes: [] }
      : validateFix(state.validation, { ...fix, monotonicT: fix.t });
  let speed = state.speed;
  let speedMs = fix.speedMs ?? getFallbackSpeedMs(state, fix);
  for (const validFix of validFixes) {
    const update = resolveSpeed(speed, validFix);
    speed = update.state;
    speedMs = update.sample.speedMs;
  }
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
  // The clock makes up a shorter step before the signal times out.
  const isLongStep = (state.fix.t - fix.t) / 1000 >= MAX_INTERVAL_S;
  return isLongStep && mayFollowClockStep(state.fix, fix) ? applyFix(createLiveSpeedState(), fix) : state;
}
