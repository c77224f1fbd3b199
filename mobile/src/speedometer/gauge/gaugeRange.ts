import { convertFromSi, getSpeedUnit, type SpeedUnit } from '../../units/units';

/** A scale from 0 to `max` with a label at every `step`, both in the user's unit. */
export interface GaugeRange {
  max: number;
  step: number;
}

const RANGE_NAMES = ['walking', 'road', 'rail', 'flight'] as const;
type RangeName = (typeof RANGE_NAMES)[number];

export const GAUGE_RANGES: Record<SpeedUnit, Record<RangeName, GaugeRange>> = {
  kmh: {
    walking: { max: 16, step: 2 },
    road: { max: 160, step: 20 },
    rail: { max: 400, step: 50 },
    flight: { max: 1400, step: 200 },
  },
  mph: {
    walking: { max: 10, step: 2 },
    road: { max: 100, step: 10 },
    rail: { max: 240, step: 30 },
    flight: { max: 800, step: 100 },
  },
  ms: {
    walking: { max: 5, step: 1 },
    road: { max: 50, step: 5 },
    rail: { max: 120, step: 20 },
    flight: { max: 400, step: 50 },
  },
  kn: {
    walking: { max: 12, step: 2 },
    road: { max: 80, step: 10 },
    rail: { max: 200, step: 25 },
    flight: { max: 800, step: 100 },
  },
};

/** A smaller range is chosen only for speeds below this share of its maximum. */
const STEP_DOWN_RATIO = 0.85;
/** The moving time in a smaller range before it is chosen. It outlasts a queue at a junction. */
const STEP_DOWN_DELAY_MS = 180_000;
/** The same delay while the road range is only the initial guess, so that a walker need not wait. */
const INITIAL_DELAY_MS = 15_000;
/** A longer interval between samples is a gap, which says nothing about the speed during it. */
const MAX_SAMPLE_INTERVAL_MS = 2000;

interface RangeState {
  rangeName: RangeName;
  /** The moving time that remains until a smaller range is chosen. */
  stepDownDelayMs: number;
  /** The highest speed during that delay, which the smaller range must hold. */
  peakSpeedMs: number;
  fixMonotonicMs: number;
}

interface SpeedSample {
  speedMs: number;
  fixMonotonicMs: number;
}

export const INITIAL_RANGE_STATE: RangeState = {
  rangeName: 'road',
  stepDownDelayMs: INITIAL_DELAY_MS,
  peakSpeedMs: 0,
  fixMonotonicMs: -Infinity,
};

function findSmallestRange(speed: number, unit: SpeedUnit): RangeName {
  return RANGE_NAMES.find((name) => speed <= GAUGE_RANGES[unit][name].max) ?? 'flight';
}

/**
 * Steps up as soon as the speed leaves the range, and down only after sustained slower movement.
 * Standing still changes nothing. Returns `state` itself for a sample that it has already seen.
 */
export function updateRange(
  state: RangeState,
  { speedMs, fixMonotonicMs }: SpeedSample,
  unit: SpeedUnit,
): RangeState {
  if (fixMonotonicMs === state.fixMonotonicMs) return state;
  if (speedMs === 0) return { ...state, fixMonotonicMs };

  function selectRange(rangeName: RangeName): RangeState {
    return { rangeName, stepDownDelayMs: STEP_DOWN_DELAY_MS, peakSpeedMs: 0, fixMonotonicMs };
  }

  const peakSpeedMs = Math.max(state.peakSpeedMs, speedMs);
  const peakSpeed = convertFromSi(peakSpeedMs, getSpeedUnit({ unit }));
  const { max } = GAUGE_RANGES[unit][state.rangeName];
  if (peakSpeed > max) return selectRange(findSmallestRange(peakSpeed, unit));

  const candidateName = findSmallestRange(peakSpeed / STEP_DOWN_RATIO, unit);
  if (GAUGE_RANGES[unit][candidateName].max >= max) return selectRange(state.rangeName);

  const intervalMs = Math.min(fixMonotonicMs - state.fixMonotonicMs, MAX_SAMPLE_INTERVAL_MS);
  const stepDownDelayMs = state.stepDownDelayMs - intervalMs;
  return stepDownDelayMs > 0
    ? { ...state, stepDownDelayMs, peakSpeedMs, fixMonotonicMs }
    : selectRange(candidateName);
}

export function getLabelValues({ max, step }: GaugeRange): number[] {
  return Array.from({ length: max / step + 1 }, (_, index) => index * step);
}
