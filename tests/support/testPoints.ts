export const START_T = Date.parse('2027-01-08T17:21:00Z');
/** Degrees of latitude, or of longitude at the equator, in one metre. */
export const DEGREES_PER_METRE = 1 / 111_195.08;

/** One point a second, eastwards along the equator at 10 m/s, with the fields of `getOverrides`. */
export function createPoints(pointCount, getOverrides = () => ({})) {
  return Array.from({ length: pointCount }, (_, index) => ({
    sequence: index,
    t: START_T + index * 1000,
    lat: 0,
    lon: index * 10 * DEGREES_PER_METRE,
    altM: 24,
    speedMs: 10,
    accuracyM: 4,
    headingDeg: 90,
    segmentIndex: 0,
    ...getOverrides(index),
  }));
}

export function listCoordinates(lines) {
  return lines.flatMap((line) => line.coordinates);
}
