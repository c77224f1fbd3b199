import type { Sample } from './speed';
import { IDLE_SPEED_MS } from './thresholds';
import { computeIntervalS } from './timeline';

export interface MaxSpeedState {
  readonly maxSpeedMs: number;
  /** The two newest samples, oldest first. */
  readonly recentSamples: readonly Sample[];
}

/** About gravity, the grip limit of tyres. A faster change of speed is a fault. */
const MAX_SPEED_CHANGE_MS2 = 10;

/** A speed within this ratio of the next highest is the top of a real peak, not a spike. */
const MAX_PEAK_RATIO = 1.05;

export function createMaxSpeedState(maxSpeedMs: number): MaxSpeedState {
  return { maxSpeedMs, recentSamples: [] };
}

/** The speed that three consecutive samples confirm; 0 if they are idle or contradictory. */
function computeConfirmedSpeedMs(first: Sample, second: Sample, third: Sample): number {
  const speedsMs = [first.speedMs, second.speedMs, third.speedMs] satisfies [
    number,
    number,
    number,
  ];
  const [lowestMs, medianMs, highestMs] = speedsMs.sort((left, right) => left - right);
  const isPlausible = highestMs - lowestMs <= MAX_SPEED_CHANGE_MS2 * computeIntervalS(first, third);
  const peakMs = highestMs <= medianMs * MAX_PEAK_RATIO ? highestMs : medianMs;
  // One wrong reading raises one reported speed, but one wrong position raises two derived speeds.
  const speedMs = second.isSpeedDerived ? lowestMs : peakMs;
  return isPlausible && third.isMovementConfirmed && speedMs >= IDLE_SPEED_MS ? speedMs : 0;
}

export function updateMaxSpeed(state: MaxSpeedState, sample: Sample): MaxSpeedState {
  const [first, second] = state.recentSamples;
  const confirmedSpeedMs = first && second ? computeConfirmedSpeedMs(first, second, sample) : 0;
  return {
    maxSpeedMs: Math.max(state.maxSpeedMs, confirmedSpeedMs),
    recentSamples: [...state.recentSamples.slice(-1), sample],
  };
}
