export const SPEED_UNITS = ['mph', 'kmh', 'ms', 'kn'] as const;
export type SpeedUnit = (typeof SPEED_UNITS)[number];

export const DISTANCE_UNITS = ['auto', 'imperial', 'nautical'] as const;
export type DistanceUnits = (typeof DISTANCE_UNITS)[number];

export interface UnitPreferences {
  unit: SpeedUnit;
  distanceUnits: DistanceUnits;
  decimals: number;
}

/** A unit that the user sees. The app stores SI values: metres, metres per second, kilograms. */
export interface DisplayUnit {
  symbol: string;
  /** The number of these units in one SI unit. */
  perSiUnit: number;
}

export const METRE: DisplayUnit = { symbol: 'm', perSiUnit: 1 };
const KILOMETRE: DisplayUnit = { symbol: 'km', perSiUnit: 1 / 1000 };
const FOOT: DisplayUnit = { symbol: 'ft', perSiUnit: 1 / 0.3048 };
const MILE: DisplayUnit = { symbol: 'mi', perSiUnit: 1 / 1609.344 };
const NAUTICAL_MILE: DisplayUnit = { symbol: 'NM', perSiUnit: 1 / 1852 };

const SPEED_DISPLAY_UNITS: Record<SpeedUnit, DisplayUnit> = {
  mph: { symbol: 'mph', perSiUnit: 2.236936 },
  kmh: { symbol: 'km/h', perSiUnit: 3.6 },
  ms: { symbol: 'm/s', perSiUnit: 1 },
  kn: { symbol: 'kn', perSiUnit: 1.943844 },
};

export function convertFromSi(siValue: number, unit: DisplayUnit): number {
  return siValue * unit.perSiUnit;
}

export function convertToSi(value: number, unit: DisplayUnit): number {
  return value / unit.perSiUnit;
}

export function getSpeedUnit({ unit }: Pick<UnitPreferences, 'unit'>): DisplayUnit {
  return SPEED_DISPLAY_UNITS[unit];
}

/** The unit of trip distances and the odometer. */
export function getLongDistanceUnit({ unit, distanceUnits }: UnitPreferences): DisplayUnit {
  if (distanceUnits === 'nautical') return NAUTICAL_MILE;
  return distanceUnits === 'imperial' || unit === 'mph' ? MILE : KILOMETRE;
}

/** The unit of altitude, accuracy and short distances. */
export function getShortDistanceUnit({ distanceUnits }: UnitPreferences): DisplayUnit {
  return distanceUnits === 'imperial' ? FOOT : METRE;
}
