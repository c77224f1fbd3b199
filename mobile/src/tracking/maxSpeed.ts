import type { Sample } from './speed';
import { IDLE_SPEED_MS } from './thresholds';

export interface MaxSpeedState {
  readonly maxSpeedMs: number;
  /** Speeds of the newest consecutive samples, oldest first. */
  readonly recentSpeedsMs: readonly number[];
}

/** The shortest window whose median removes a lone spike. */
const WINDOW_SIZE = 3;

export function createMaxSpeedState(maxSpeedMs: number): MaxSpeedState {
  return { maxSpeedMs, recentSpeedsMs: [] };
}

/** Raises the maximum to the median speed of the three newest consecutive samples. */
export function updateMaxSpeed(state: MaxSpeedState, sample: Sample): MaxSpeedState {
  const earlierSpeedsMs = sample.transition === 'continuous' ? state.recentSpeedsMs : [];
  const recentSpeedsMs = [...earlierSpeedsMs, sample.speedMs].slice(-WINDOW_SIZE);
  const [, secondHighestMs = 0] = [...recentSpeedsMs].sort((left, right) => right - left);
  const confirmedSpeedMs = secondHighestMs < IDLE_SPEED_MS ? 0 : secondHighestMs;
  return { maxSpeedMs: Math.max(state.maxSpeedMs, confirmedSpeedMs), recentSpeedsMs };
}
