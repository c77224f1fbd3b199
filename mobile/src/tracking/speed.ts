import { reportsMovement } from './fix';
import { updateTrend, type PositionTrend } from './positionTrend';
import type { ValidFix } from './validation';

/** A valid fix with a speed, reported or derived. */
export interface Sample extends ValidFix {
  speedMs: number;
  isSpeedDerived: boolean;
  /** Consecutive reported speeds or positions show movement, which one noisy fix cannot. */
  isMovementConfirmed: boolean;
}

export interface SpeedState {
  readonly trend: PositionTrend | null;
  /** Consecutive fixes that report movement. */
  readonly movingFixCount: number;
}

/**
 * A parked receiver reports isolated speeds above the idle speed, but rarely this many in a row.
 */
const MOVING_FIX_COUNT = 2;

export const INITIAL_SPEED: SpeedState = { trend: null, movingFixCount: 0 };

/** Chooses between the reported and the derived speed of a valid fix. */
export function resolveSpeed(
  state: SpeedState,
  fix: ValidFix,
): { state: SpeedState; sample: Sample } {
  const trend = updateTrend(state.trend, fix);
  const movingFixCount = reportsMovement(fix) ? state.movingFixCount + 1 : 0;
  // Android reports a missing speed as 0.
  const reportedSpeedMs = fix.speedMs === 0 && trend.isMoving ? null : fix.speedMs;
  const sample = {
    ...fix,
    speedMs: reportedSpeedMs ?? fix.derivedSpeedMs,
    isSpeedDerived: reportedSpeedMs === null,
    isMovementConfirmed: trend.isMoving || movingFixCount >= MOVING_FIX_COUNT,
  };
  return { state: { trend, movingFixCount }, sample };
}
