/** Builders of synthetic traces for the tests in this directory. */
import type { Fix } from './fix';
import type { TrackPoint } from './trackPoint';
import {
  createTrackerState,
  getTrackTotals,
  trackFix,
  type TrackerState,
  type TrackTotals,
} from './tripTracker';

const METRES_PER_DEGREE = 111_195.08;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const START_FIX: Fix = {
  t: Date.UTC(2026, 0, 1),
  lat: 48,
  lon: 11,
  altM: 500,
  speedMs: 0,
  accuracyM: 5,
  headingDeg: 90,
};

interface TraceOptions {
  durationS: number;
  /** The true speed, constant or by elapsed seconds. */
  speedMs: number | ((elapsedS: number) => number);
  /** The true heading by elapsed seconds; east by default. */
  getHeadingDeg?: (elapsedS: number) => number;
  intervalS?: number;
  /** Values that every fix reports instead of the true ones. */
  reported?: Partial<Fix>;
}

export function moveFix(fix: Fix, eastM: number, northM: number): Fix {
  return {
    ...fix,
    lat: fix.lat + northM / METRES_PER_DEGREE,
    lon: fix.lon + eastM / (METRES_PER_DEGREE * Math.cos(fix.lat * RADIANS_PER_DEGREE)),
  };
}

export function shiftFix(fix: Fix, offsetS: number): Fix {
  return { ...fix, t: fix.t + offsetS * 1000 };
}

/** Noise-free fixes from 0 to `durationS` inclusive. */
export function buildTrace(options: TraceOptions): Fix[] {
  const { durationS, getHeadingDeg, intervalS = 1, reported } = options;
  const fixes: Fix[] = [];
  let fix = START_FIX;
  for (let index = 0; index <= Math.round(durationS / intervalS); index += 1) {
    const elapsedS = index * intervalS;
    const speedMs =
      typeof options.speedMs === 'number' ? options.speedMs : options.speedMs(elapsedS);
    const headingDeg = (getHeadingDeg?.(elapsedS) ?? 90) % 360;
    fixes.push({ ...shiftFix(fix, elapsedS), speedMs, headingDeg, ...reported });
    const stepM = speedMs * intervalS;
    const heading = headingDeg * RADIANS_PER_DEGREE;
    fix = moveFix(fix, stepM * Math.sin(heading), stepM * Math.cos(heading));
  }
  return fixes;
}

/** Transforms the fixes from index `start` up to, but not including, index `end`. */
export function mapRange(
  fixes: Fix[],
  start: number,
  end: number,
  transform: (fix: Fix) => Fix,
): Fix[] {
  return fixes.map((fix, index) => (index >= start && index < end ? transform(fix) : fix));
}

export function removeRange(fixes: Fix[], start: number, end: number): Fix[] {
  return [...fixes.slice(0, start), ...fixes.slice(end)];
}

/** Repeatable standard normal values: a Lehmer generator and the Box-Muller transform. */
function createNormalGenerator(): () => number {
  const modulus = 2 ** 31 - 1;
  let value = 20_260_101;
  const drawUniform = (): number => {
    value = (value * 48_271) % modulus;
    return value / modulus;
  };
  return () => Math.sqrt(-2 * Math.log(drawUniform())) * Math.cos(2 * Math.PI * drawUniform());
}

/**
 * Adds a position error of `sigmaM` per axis that keeps the fraction `correlation` from fix to fix.
 */
export function addDrift(fixes: Fix[], sigmaM: number, correlation = 0.9): Fix[] {
  const drawNormal = createNormalGenerator();
  const stepSigmaM = sigmaM * Math.sqrt(1 - correlation ** 2);
  let eastM = 0;
  let northM = 0;
  return fixes.map((fix) => {
    eastM = correlation * eastM + stepSigmaM * drawNormal();
    northM = correlation * northM + stepSigmaM * drawNormal();
    return moveFix(fix, eastM, northM);
  });
}

interface TrackResult extends TrackTotals {
  totalDistanceM: number;
  points: TrackPoint[];
  state: TrackerState;
}

export function trackFixes(fixes: Fix[], initialState = createTrackerState()): TrackResult {
  let state = initialState;
  const points: TrackPoint[] = [];
  for (const fix of fixes) {
    const update = trackFix(state, fix);
    state = update.state;
    points.push(...update.points);
  }
  const totals = getTrackTotals(state);
  return { ...totals, totalDistanceM: totals.distanceM + totals.gapDistanceM, points, state };
}

export function computeErrorPercent(actual: number, expected: number): number {
  return Math.abs(actual / expected - 1) * 100;
}
