import { computeDistanceM } from './geodesy';
import { IDLE_SPEED_MS, MAX_ACCURACY_M, MAX_SPEED_MS } from './thresholds';

/**
 * One position report. `t` is in epoch milliseconds; null means that the device reported no value.
 */
export interface Fix {
  t: number;
  lat: number;
  lon: number;
  altM: number | null;
  speedMs: number | null;
  accuracyM: number | null;
  headingDeg: number | null;
}

/** A fix whose values are all finite and in range. */
export interface NormalizedFix extends Fix {
  accuracyM: number;
}

function isInRange(value: number | null, min: number, max: number): value is number {
  return value !== null && value >= min && value <= max;
}

/**
 * Replaces out-of-range optional values with null. Returns null for a fix without a usable time or
 * position.
 */
export function normalizeFix(fix: Fix): NormalizedFix | null {
  // An unreported accuracy does not exceed the limit, so the fix counts as the least accurate valid
  // one.
  const accuracyM = fix.accuracyM ?? MAX_ACCURACY_M;
  const hasPosition = isInRange(fix.lat, -90, 90) && isInRange(fix.lon, -180, 180);
  const hasAccuracy = Number.isFinite(accuracyM) && accuracyM > 0;
  if (!Number.isFinite(fix.t) || !hasPosition || !hasAccuracy) {
    return null;
  }
  return {
    t: fix.t,
    lat: fix.lat,
    lon: fix.lon,
    altM: Number.isFinite(fix.altM) ? fix.altM : null,
    speedMs: isInRange(fix.speedMs, 0, MAX_SPEED_MS) ? fix.speedMs : null,
    accuracyM,
    headingDeg: isInRange(fix.headingDeg, 0, 360) ? fix.headingDeg % 360 : null,
  };
}

/** One uncertainty: the distance between two fixes that their position errors can explain. */
export function computeUncertaintyM(from: NormalizedFix, to: NormalizedFix): number {
  return from.accuracyM + to.accuracyM;
}

/** Whether two fixes are more than `multiple` times their uncertainty apart. */
export function exceedsUncertainty(
  from: NormalizedFix,
  to: NormalizedFix,
  multiple: number,
): boolean {
  return computeDistanceM(from, to) > multiple * computeUncertaintyM(from, to);
}

export function reportsMovement(fix: Fix): boolean {
  return fix.speedMs !== null && fix.speedMs >= IDLE_SPEED_MS;
}

export function isAccurate(fix: Pick<NormalizedFix, 'accuracyM'>): boolean {
  return fix.accuracyM <= MAX_ACCURACY_M;
}
