import { computeUncertaintyM } from './fix';
import { computeDistanceM } from './geodesy';
import { IDLE_SPEED_MS } from './thresholds';
import type { ValidFix } from './validation';

/** Consecutive steps that each lead farther from `origin`, at the idle speed or faster. */
export interface PositionTrend {
  readonly origin: ValidFix;
  readonly displacementM: number;
  readonly stepCount: number;
  /** The positions alone show movement, whatever speed the fixes report. */
  readonly isMoving: boolean;
}

/** Drift and position corrections rarely keep their direction for this many steps. */
const MOVEMENT_STEP_COUNT = 5;

function startTrend(origin: ValidFix): PositionTrend {
  return { origin, displacementM: 0, stepCount: 0, isMoving: false };
}

/**
 * Distinguishes movement, which keeps its direction from step to step, from drift, which does not.
 */
export function updateTrend(trend: PositionTrend | null, fix: ValidFix): PositionTrend {
  if (trend === null || fix.transition !== 'continuous') {
    return startTrend(fix);
  }
  const displacementM = computeDistanceM(trend.origin, fix);
  if (displacementM - trend.displacementM < IDLE_SPEED_MS * fix.intervalS) {
    return startTrend(fix);
  }
  const stepCount = trend.stepCount + 1;
  if (stepCount >= MOVEMENT_STEP_COUNT && displacementM > computeUncertaintyM(trend.origin, fix)) {
    // A new origin lets the trend follow a bend.
    return { ...startTrend(fix), isMoving: true };
  }
  return { ...trend, displacementM, stepCount };
}
