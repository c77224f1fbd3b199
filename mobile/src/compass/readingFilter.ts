import type { CompassReading } from '../platform/compassSensors';
import { computeLength, interpolateNumber, interpolateVector } from './vector';

/** Long enough to damp a hand's tremor and an engine's vibration, short enough to follow a turn. */
const TIME_CONSTANT_MS = 250;

/** The Earth's field is about 22 to 67 µT at the surface. */
const MIN_FIELD_UT = 20;
const MAX_FIELD_UT = 70;
/** Keeps the calibration hint from flickering when the field is near a bound. */
const HYSTERESIS_UT = 2;

export interface FilteredReading extends CompassReading {
  monotonicMs: number;
  /** Smoothed separately, because the smoothed `fieldUt` shortens during a turn. */
  strengthUt: number;
  isFieldPlausible: boolean;
}

function isPlausibleStrength(strengthUt: number, wasPlausible: boolean): boolean {
  const marginUt = wasPlausible ? 0 : HYSTERESIS_UT;
  return strengthUt >= MIN_FIELD_UT + marginUt && strengthUt <= MAX_FIELD_UT - marginUt;
}

/** A low-pass filter whose response depends on elapsed time, not on the sensor's rate. */
export function filterReading(
  previous: FilteredReading | null,
  reading: CompassReading,
  monotonicMs: number,
): FilteredReading {
  const rawStrengthUt = computeLength(reading.fieldUt);
  // An uncalibrated iPhone reports a zero field. That is no measurement, so it is never averaged.
  if (!previous || previous.strengthUt === 0 || rawStrengthUt === 0) {
    const isFieldPlausible = isPlausibleStrength(rawStrengthUt, true);
    return { ...reading, monotonicMs, strengthUt: rawStrengthUt, isFieldPlausible };
  }

  const weight = 1 - Math.exp((previous.monotonicMs - monotonicMs) / TIME_CONSTANT_MS);
  const strengthUt = interpolateNumber(previous.strengthUt, rawStrengthUt, weight);
  return {
    fieldUt: interpolateVector(previous.fieldUt, reading.fieldUt, weight),
    upG: interpolateVector(previous.upG, reading.upG, weight),
    monotonicMs,
    strengthUt,
    isFieldPlausible: isPlausibleStrength(strengthUt, previous.isFieldPlausible),
  };
}
