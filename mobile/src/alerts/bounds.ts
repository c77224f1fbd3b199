import type { SpeedLimit } from '../limits/speedLimit';

/** One speed that must not be crossed: a rule's minimum or maximum, or the top speed. */
export interface Bound {
  kind: 'under' | 'over' | 'top';
  /** Null for the top speed. */
  limitId: string | null;
  speedMs: number;
}

/** Above the rounding error of a 32-bit speed, and below the last digit that the display shows. */
const SPEED_TOLERANCE_MS = 0.001;

/** The caution starts at this fraction of a maximum. */
const CAUTION_RATIO = 0.95;

/** Lists the enabled bounds by priority: top speed, maxima descending, then minima ascending. */
export function listBounds(limits: SpeedLimit[], topSpeedMs: number | null): Bound[] {
  const maxima: Bound[] = [];
  const minima: Bound[] = [];
  for (const { id, minMs, maxMs } of limits.filter((limit) => limit.enabled)) {
    if (maxMs !== null) maxima.push({ kind: 'over', limitId: id, speedMs: maxMs });
    if (minMs !== null) minima.push({ kind: 'under', limitId: id, speedMs: minMs });
  }
  maxima.sort((a, b) => b.speedMs - a.speedMs);
  minima.sort((a, b) => a.speedMs - b.speedMs);
  if (topSpeedMs !== null) maxima.unshift({ kind: 'top', limitId: null, speedMs: topSpeedMs });
  return [...maxima, ...minima];
}

export function isSameBound(a: Bound, b: Bound): boolean {
  return a.kind === b.kind && a.limitId === b.limitId && a.speedMs === b.speedMs;
}

export function includesBound(bounds: Bound[], bound: Bound): boolean {
  return bounds.some((other) => isSameBound(other, bound));
}

export function isAbove(speedMs: number, thresholdMs: number): boolean {
  return speedMs > thresholdMs + SPEED_TOLERANCE_MS;
}

function isBelow(speedMs: number, thresholdMs: number): boolean {
  return speedMs < thresholdMs - SPEED_TOLERANCE_MS;
}

/** Returns the first of `bounds` that `speedMs` breaches. A minimum must be in `armedMinima`. */
export function findBreachedBound(
  bounds: Bound[],
  armedMinima: Bound[],
  speedMs: number,
): Bound | undefined {
  return bounds.find((bound) =>
    bound.kind === 'under'
      ? isBelow(speedMs, bound.speedMs) && includesBound(armedMinima, bound)
      : isAbove(speedMs, bound.speedMs),
  );
}

/** Returns the lowest maximum or top speed if `speedMs` has reached its caution range. */
export function findCautionSpeedMs(bounds: Bound[], speedMs: number): number | null {
  const maxima = bounds.filter((bound) => bound.kind !== 'under');
  const lowestMaxMs = Math.min(...maxima.map((bound) => bound.speedMs));
  return isBelow(speedMs, lowestMaxMs * CAUTION_RATIO) ? null : lowestMaxMs;
}
