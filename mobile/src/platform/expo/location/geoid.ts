import type { Coordinate } from '../../../tracking/geodesy';
import geoid from './geoid.generated.json';

/** Interpolates linearly between the two items around the fractional `index`. */
function interpolateAt<Item>(
  items: Item[],
  index: number,
  getValue: (item: Item) => number,
): number {
  const lower = items[Math.floor(index)];
  const upper = items[Math.ceil(index)];
  if (lower === undefined || upper === undefined) return NaN;
  const fraction = index % 1;
  return getValue(lower) * (1 - fraction) + getValue(upper) * fraction;
}

/** Returns the height of sea level above the WGS84 ellipsoid, or NaN for an invalid coordinate. */
export function getGeoidHeightM({ lat, lon }: Coordinate): number {
  const rowIndex = (lat + 90) / geoid.stepDeg;
  const columnIndex = (lon + 180) / geoid.stepDeg;
  return interpolateAt(geoid.heightsM, rowIndex, (row) =>
    interpolateAt(row, columnIndex, (heightM) => heightM),
  );
}
