import { formatNumber } from '../units/numberFormat';
import {
  convertFromSi,
  convertToSi,
  getLongDistanceUnit,
  getShortDistanceUnit,
  type UnitPreferences,
} from '../units/units';

const MAX_BAR_WIDTH_DP = 140;

export interface MapScale {
  widthDp: number;
  label: string;
}

/** Returns the longest scale bar that fits and stands for 1, 2 or 5 times a power of ten. */
export function computeMapScale(metresPerDp: number, preferences: UnitPreferences): MapScale {
  const maxDistanceM = MAX_BAR_WIDTH_DP * metresPerDp;
  const longUnit = getLongDistanceUnit(preferences);
  const isLong = convertFromSi(maxDistanceM, longUnit) >= 1;
  const unit = isLong ? longUnit : getShortDistanceUnit(preferences);

  const maxValue = convertFromSi(maxDistanceM, unit);
  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  const value = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxValue) ?? 1);
  return {
    widthDp: convertToSi(value, unit) / metresPerDp,
    label: `${formatNumber(value, value < 1 ? 1 : 0)} ${unit.symbol}`,
  };
}
