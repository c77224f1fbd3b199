import { isAccurate, normalizeFix, type Fix, type NormalizedFix } from './fix';
import { SIGNAL_TIMEOUT_MS } from './signal';
import { INITIAL_SPEED, resolveSpeed, type SpeedState } from './speed';
import { IDLE_SPEED_MS } from './thresholds';
import {
  advanceTimeline,
  INITIAL_TIMELINE,
  mayFollowClockStep,
  type TimedFix,
  type TimelineState,
} from './timeline';
import { INITIAL_VALIDATION, isInGap, validateFix, type ValidationState } from './validation';

export interface LiveSpeedState {
  /** The speed to display: never smoothed, derived when missing, and 0 below the idle speed. */
  readonly speedMs: number;
  /** The newest fix with a usable time and position, whatever its accuracy. */
  readonly fix: NormalizedFix | null;
  readonly timeline: TimelineState;
  readonly validation: ValidationState;
  readonly speed: SpeedState;
}

export function createLiveSpeedState(): LiveSpeedState {
  return {
    speedMs: 0,
    fix: null,
    timeline: INITIAL_TIMELINE,
    validation: INITIAL_VALIDATION,
    speed: INITIAL_SPEED,
  };
}

function computeSpeed(
  state: LiveSpeedState,
  fix: TimedFix,
): Omit<LiveSpeedState, 'fix' | 'timeline'> {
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

/** Unlike a trip, the display accumulates nothing, so one fix is enough evidence. */
function isClockSetBack(state: LiveSpeedState, fix: NormalizedFix): boolean {
  // After a shorter step, fixes are in order again before the signal times out.
  const isLongStep = state.fix !== null && state.fix.t - fix.t >= SIGNAL_TIMEOUT_MS;
  return isLongStep && mayFollowClockStep(state.timeline, fix);
}

/** Returns `state` itself for an unusable, duplicate or out-of-order fix. */
export function updateLiveSpeed(state: LiveSpeedState, rawFix: Fix): LiveSpeedState {
  const fix = normalizeFix(rawFix);
  if (fix === null) {
    return state;
  }
  const { state: timeline, timedFix } = advanceTimeline(state.timeline, fix);
  if (timedFix === null) {
    return isClockSetBack(state, fix) ? updateLiveSpeed(createLiveSpeedState(), fix) : state;
  }
  const { speedMs, validation, speed } = computeSpeed(state, timedFix);
  return { speedMs: speedMs < IDLE_SPEED_MS ? 0 : speedMs, fix, timeline, validation, speed };
}
