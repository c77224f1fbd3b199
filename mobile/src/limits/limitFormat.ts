import { convertFromSi, getSpeedUnit, type UnitPreferences } from '../units/units';
import type { SpeedLimit } from './speedLimit';

export type SpeedPreferences = Pick<UnitPreferences, 'unit'>;

/** Returns `speedMs` in the user's unit, rounded to the two decimals that a limit can have. */
export function roundLimitValue(speedMs: number, preferences: SpeedPreferences): number {
  return Number(convertFromSi(speedMs, getSpeedUnit(preferences)).toFixed(2));
}

/** Formats a limit as it is typed, whatever the decimals setting. Examples: `100`, `37.28`. */
export function formatLimitValue(speedMs: number, preferences: SpeedPreferences): string {
  return String(roundLimitValue(speedMs, preferences));
}

/** Example: `100 km/h`. */
export function formatLimitSpeed(speedMs: number, preferences: SpeedPreferences): string {
  return `${formatLimitValue(speedMs, preferences)} ${getSpeedUnit(preferences).symbol}`;
}

/** Examples: `Maximum 50 km/h`, `Minimum 60 km/h`, `60 to 100 km/h`. */
export function describeRange({ minMs, maxMs }: SpeedLimit, preferences: SpeedPreferences): string {
  if (maxMs === null) return `Minimum ${formatLimitSpeed(minMs ?? 0, preferences)}`;
  if (minMs === null) return `Maximum ${formatLimitSpeed(maxMs, preferences)}`;
  return `${formatLimitValue(minMs, preferences)} to ${formatLimitSpeed(maxMs, preferences)}`;
}

/** The label, if there is one, and the range. Example: `Town: Maximum 50 km/h`. */
export function describeLimit(limit: SpeedLimit, preferences: SpeedPreferences): string {
  const range = describeRange(limit, preferences);
  return limit.label ? `${limit.label}: ${range}` : range;
}
