import { isAccurate, type NormalizedFix } from './fix';

/**
 * A stored fix. Every number is finite, `speedMs` is at least 0 and `headingDeg` is in [0, 360).
 */
export interface TrackPoint {
  t: number;
  lat: number;
  lon: number;
  altM: number | null;
  speedMs: number;
  accuracyM: number;
  headingDeg: number | null;
  /** Increases after a pause, a gap or a position jump. */
  segmentIndex: number;
}

export function createTrackPoint(fix: NormalizedFix, segmentIndex: number): TrackPoint {
  const { t, lat, lon, altM, speedMs, accuracyM, headingDeg } = fix;
  return { t, lat, lon, altM, speedMs: speedMs ?? 0, accuracyM, headingDeg, segmentIndex };
}

/** True for an inaccurate fix, which only the gap estimate uses. */
export function isEstimatedPoint(point: Pick<TrackPoint, 'accuracyM'>): boolean {
  return !isAccurate(point);
}
