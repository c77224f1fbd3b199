import type { TrackPoint } from '../tracking/trackPoint';
import { splitIntoSegments } from '../trips/storedPoints';

/** Returns the first point of `run` and the one that deviates most from steady, straight motion. */
function selectRunPoints(run: TrackPoint[]): TrackPoint[] {
  const first = run[0];
  const last = run.at(-1);
  if (!first || !last) return [];

  const latStep = (last.lat - first.lat) / (run.length - 1);
  const lonStep = (last.lon - first.lon) / (run.length - 1);
  let { lat: expectedLat, lon: expectedLon } = first;
  let farthest = first;
  let maxDeviation = 0;
  for (const point of run) {
    const x = point.lon - expectedLon;
    const y = point.lat - expectedLat;
    const deviation = x * x + y * y;
    if (deviation > maxDeviation && point !== last) {
      farthest = point;
      maxDeviation = deviation;
    }
    expectedLat += latStep;
    expectedLon += lonStep;
  }
  return farthest === first ? [first] : [first, farthest];
}

function downsampleSegment(segment: TrackPoint[], runLength: number): TrackPoint[] {
  const keptPoints: TrackPoint[] = [];
  for (let index = 0; index < segment.length - 1; index += runLength) {
    keptPoints.push(...selectRunPoints(segment.slice(index, index + runLength + 1)));
  }
  return keptPoints.concat(segment.slice(-1));
}

/** Reduces `points` to about `targetCount` in one pass, and keeps turns and the ends of segments. */
export function downsampleRoute(points: TrackPoint[], targetCount: number): TrackPoint[] {
  if (points.length <= targetCount) return points;
  const runLength = Math.ceil((2 * points.length) / targetCount);
  return splitIntoSegments(points).flatMap((segment) => downsampleSegment(segment, runLength));
}
