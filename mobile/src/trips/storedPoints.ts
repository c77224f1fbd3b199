import { isEstimatedPoint, type TrackPoint } from '../tracking/trackPoint';

/** Groups consecutive points that have the same `segmentIndex`. */
export function splitIntoSegments(points: TrackPoint[]): TrackPoint[][] {
  const segments: TrackPoint[][] = [];
  let startIndex = 0;
  points.forEach((point, index) => {
    if (point.segmentIndex === points[index + 1]?.segmentIndex) return;
    segments.push(points.slice(startIndex, index + 1));
    startIndex = index + 1;
  });
  return segments;
}

/** Null for an estimated point without a reported speed, which is stored as 0. */
export function getKnownSpeedMs(point: TrackPoint): number | null {
  return point.speedMs === 0 && isEstimatedPoint(point) ? null : point.speedMs;
}
