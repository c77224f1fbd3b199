import type { Settings } from '../settings/settings';
import type { Quantity } from '../units/numberFormat';
import { convertFromSi, METRE, type DisplayUnit } from '../units/units';

export type MeasurementKey = 'weightKg' | 'stepLengthM';

/** A unit with the range that its form accepts. */
interface MeasurementUnit extends DisplayUnit {
  min: number;
  max: number;
  maxDecimals: number;
}

const METRIC_UNITS: Record<MeasurementKey, MeasurementUnit> = {
  weightKg: { symbol: 'kg', perSiUnit: 1, min: 10, max: 300, maxDecimals: 1 },
  stepLengthM: { ...METRE, min: 0.2, max: 2.5, maxDecimals: 3 },
};

const IMPERIAL_UNITS: Record<MeasurementKey, MeasurementUnit> = {
  weightKg: { symbol: 'lb', perSiUnit: 1 / 0.45359237, min: 22, max: 660, maxDecimals: 1 },
  stepLengthM: { symbol: 'in', perSiUnit: 1 / 0.0254, min: 8, max: 98, maxDecimals: 1 },
};

export function getMeasurementUnit(key: MeasurementKey, settings: Settings): MeasurementUnit {
  return settings.distanceUnits === 'imperial' ? IMPERIAL_UNITS[key] : METRIC_UNITS[key];
}

/** Formats the stored value in the user's unit, without trailing zeros. */
export function formatMeasurement(key: MeasurementKey, settings: Settings): Quantity {
  const unit = getMeasurementUnit(key, settings);
  const roundedValue = Number(convertFromSi(settings[key], unit).toFixed(unit.maxDecimals));
  return { value: String(roundedValue), unit: unit.symbol };
}
