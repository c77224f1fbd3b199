import { formatNumber, type Quantity } from './numberFormat';
import {
  convertFromSi,
  getLongDistanceUnit,
  getShortDistanceUnit,
  getSpeedUnit,
  type UnitPreferences,
} from './units';

const LONG_DISTANCE_MIN_M = 1000;
/** 1,000 ft: readers of miles do not expect four-digit feet. */
const IMPERIAL_LONG_DISTANCE_MIN_M = 305;

export function formatSpeed(speedMs: number, preferences: UnitPreferences): Required<Quantity> {
  const unit = getSpeedUnit(preferences);
  const value = formatNumber(convertFromSi(speedMs, unit), preferences.decimals);
  return { value, unit: unit.symbol };
}

/** Whole metres or feet. */
export function formatShortDistance(distanceM: number, preferences: UnitPreferences): Quantity {
  const unit = getShortDistanceUnit(preferences);
  return { value: formatNumber(convertFromSi(distanceM, unit)), unit: unit.symbol };
}

/** Kilometres, miles or nautical miles, without an all-zero fraction. */
export function formatLongDistance(distanceM: number, preferences: UnitPreferences): Quantity {
  const unit = getLongDistanceUnit(preferences);
  const value = formatNumber(convertFromSi(distanceM, unit), preferences.decimals);
  return { value: value.replace(/\.0+$/, ''), unit: unit.symbol };
}

export function formatDistance(distanceM: number, preferences: UnitPreferences): Quantity {
  const showsMileFractions = preferences.distanceUnits === 'imperial' && preferences.decimals > 0;
  const longMinM = showsMileFractions ? IMPERIAL_LONG_DISTANCE_MIN_M : LONG_DISTANCE_MIN_M;
  return Math.round(distanceM) < longMinM
    ? formatShortDistance(distanceM, preferences)
    : formatLongDistance(distanceM, preferences);
}

export function formatAccuracy(accuracyM: number, preferences: UnitPreferences): Quantity {
  const { value, unit } = formatShortDistance(accuracyM, preferences);
  return { value: `±${value}`, unit };
}
