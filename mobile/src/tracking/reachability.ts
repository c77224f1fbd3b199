import { computeUncertaintyM, type NormalizedFix } from './fix';
import { computeDistanceM } from './geodesy';
import { MAX_SPEED_MS } from './thresholds';

/** Enough to gain speed at 4 m/s² for half of an interval and lose it again in the other half. */
const MAX_ACCELERATION_MS2 = 2;

/**
 * Whether the device can travel between two fixes in `intervalS`, accelerating from the greatest of
 * their speeds and `observedSpeedMs`, which is a speed derived from neighbouring positions.
 */
export function isReachable(
  from: NormalizedFix,
  to: NormalizedFix,
  intervalS: number,
  observedSpeedMs = 0,
): boolean {
  const speedMs = Math.max(from.speedMs ?? 0, to.speedMs ?? 0, observedSpeedMs);
  const travelM = speedMs * intervalS + (MAX_ACCELERATION_MS2 * intervalS ** 2) / 2;
  const rangeM = Math.min(travelM + computeUncertaintyM(from, to), MAX_SPEED_MS * intervalS);
  return computeDistanceM(from, to) <= rangeM;
}
