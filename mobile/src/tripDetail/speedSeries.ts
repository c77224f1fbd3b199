import { NOMINAL_INTERVAL_S } from '../tracking/thresholds';
import type { TrackPoint } from '../tracking/trackPoint';
import { getKnownSpeedMs, splitIntoSegments } from '../trips/storedPoints';

const MAX_VERTEX_COUNT = 600;
/** Each column keeps its first, slowest, fastest and last point. */
const COLUMN_COUNT = MAX_VERTEX_COUNT / 4;

export interface SpeedSeries {
  /** The time of every point, in increasing order: it runs on where the clock was set back. */
  times: number[];
  /** One line for each segment, so that the chart breaks at a pause or a gap. */
  lines: TrackPoint[][];
}

function computeIncreasingTimes(points: TrackPoint[]): number[] {
  let offsetMs = 0;
  let previousT = -Infinity;
  return points.map(({ t }) => {
    if (t <= previousT) offsetMs += previousT - t + NOMINAL_INTERVAL_S * 1000;
    previousT = t;
    return t + offsetMs;
  });
}

/** The points that the chart draws for one period, as indexes. */
interface Column {
  endT: number;
  firstIndex: number;
  slowestIndex: number;
  fastestIndex: number;
  lastIndex: number;
  minSpeedMs: number;
  maxSpeedMs: number;
}

function createColumn(endT: number, index: number, speedMs: number): Column {
  return {
    endT,
    firstIndex: index,
    slowestIndex: index,
    fastestIndex: index,
    lastIndex: index,
    minSpeedMs: speedMs,
    maxSpeedMs: speedMs,
  };
}

function extendColumn(column: Column, index: number, speedMs: number): void {
  column.lastIndex = index;
  if (speedMs < column.minSpeedMs) {
    column.minSpeedMs = speedMs;
    column.slowestIndex = index;
  } else if (speedMs > column.maxSpeedMs) {
    column.maxSpeedMs = speedMs;
    column.fastestIndex = index;
  }
}

/** Returns the indexes of the points to draw, in order. A point without a speed is not drawn. */
function selectIndexes(points: TrackPoint[], times: number[]): number[] {
  if (points.length <= MAX_VERTEX_COUNT) {
    return points.flatMap((point, index) => (getKnownSpeedMs(point) === null ? [] : [index]));
  }
  const [startT, endT] = getTimeRange(times);
  const columnMs = Math.floor((endT - startT) / COLUMN_COUNT) + 1;
  const columns: Column[] = [];
  let column: Column | undefined;
  points.forEach((point, index) => {
    if (getKnownSpeedMs(point) === null) return;
    const t = times[index] ?? endT;
    if (column && t < column.endT) {
      extendColumn(column, index, point.speedMs);
    } else {
      column = createColumn(t + columnMs - ((t - startT) % columnMs), index, point.speedMs);
      columns.push(column);
    }
  });
  return columns.flatMap(({ firstIndex, slowestIndex, fastestIndex, lastIndex }) =>
    [...new Set([firstIndex, slowestIndex, fastestIndex, lastIndex])].sort((a, b) => a - b),
  );
}

export function getTimeRange(times: number[]): [startT: number, endT: number] {
  return [times[0] ?? 0, times.at(-1) ?? 0];
}

/** Returns the point at `index`, with its time on the chart. */
export function getChartPoint(
  points: TrackPoint[],
  times: number[],
  index: number,
): TrackPoint | undefined {
  const point = points[index];
  return point && { ...point, t: times[index] ?? point.t };
}

/** Reduces a trip to at most 600 vertices and keeps its peaks and stops. */
export function buildSpeedSeries(points: TrackPoint[]): SpeedSeries {
  const times = computeIncreasingTimes(points);
  const vertices = selectIndexes(points, times).flatMap(
    (index) => getChartPoint(points, times, index) ?? [],
  );
  return { times, lines: splitIntoSegments(vertices) };
}

/** Returns the index of the time that is nearest to `t`, by binary search. */
export function findNearestIndex(times: number[], t: number): number {
  let low = 0;
  let high = times.length - 1;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const boundaryT = ((times[middle] ?? 0) + (times[middle + 1] ?? 0)) / 2;
    if (t <= boundaryT) high = middle;
    else low = middle + 1;
  }
  return low;
}
