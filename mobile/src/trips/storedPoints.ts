import { isEstimatedPoint, type TrackPoint } from '../tracking/trackPoint';

/** Groups consecutive points that have the same `segmentIndex`. */
export function splitIntoSegments(points: TrackPoint[]): TrackPoint[][] {
  const segments: TrackPoint[][] = [];
  for (const point of points) {
    const segment = segments.at(-1);
    if (segment?.[0]?.segmentIndex === point.segmentIndex) segment.push(point);
    else segments.push([point]);
  }
  return segments;
}

/** Null for an estimated point without a reported speed, which is stored as 0. */
export function getKnownSpeedMs(point: TrackPoint): number | null {
  return point.speedMs === 0 && isEstimatedPoint(point) ? null : point.speedMs;
}
