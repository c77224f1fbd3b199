import { computeUncertaintyM } from './fix';
import { computeDistanceM } from './geodesy';
import { IDLE_SPEED_MS } from './thresholds';
import type { ValidFix } from './validation';

/** A valid fix with a speed, reported or derived. */
export interface Sample extends ValidFix {
  speedMs: number;
  isSpeedReported: boolean;
  /** The reported speed or a steady change of position shows movement. */
  isMovementConfirmed: boolean;
}

/** Consecutive steps that each lead farther from `origin` at the idle speed or faster. */
export interface SpeedState {
  readonly origin: ValidFix | null;
  readonly displacementM: number;
  readonly stepCount: number;
  readonly isPositionMoving: boolean;
}

/** A position correction takes one or two steps; movement goes on. */
const MOVEMENT_STEP_COUNT = 3;

export const INITIAL_SPEED: SpeedState = { origin: null, displacementM: 0, stepCount: 0, isPositionMoving: false };

function detectMovement(state: SpeedState, fix: ValidFix): SpeedState {
  const { origin } = state;
  if (origin === null || fix.transition !== 'continuous') {
    return { ...INITIAL_SPEED, origin: fix };
  }
  const displacementM = computeDistanceM(origin, fix);
  if (displacementM - state.displacementM < IDLE_SPEED_MS * fix.intervalS) {
    return { ...INITIAL_SPEED, origin: fix };
  }
  const stepCount = state.stepCount + 1;
  if (stepCount >= MOVEMENT_STEP_COUNT && displacementM > computeUncertaintyM(origin, fix)) {
    // Moving the origin along lets the run follow a bend.
    return { ...INITIAL_SPEED, origin: fix, isPositionMoving: true };
  }
  return { ...state, displacementM, stepCount };
}

/** Chooses between the reported and the derived speed of a valid fix. */
export function resolveSpeed(previous: SpeedState, fix: ValidFix): { state: SpeedState; sample: Sample } {
  const state = detectMovement(previous, fix);
  // Android reports a missing speed as 0.
  const reportedSpeedMs = fix.speedMs === 0 && state.isPositionMoving ? null : fix.speedMs;
  const sample = {
    ...fix,
    speedMs: reportedSpeedMs ?? fix.derivedSpeedMs,
    isSpeedReported: reportedSpeedMs !== null,
    isMovementConfirmed: state.isPositionMoving || (reportedSpeedMs ?? 0) >= IDLE_SPEED_MS,
  };
  return { state, sample };
}
