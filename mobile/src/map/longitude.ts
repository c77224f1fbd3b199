/** Returns the equivalent longitude from -180 up to, but not including, 180. */
export function wrapLongitude(lon: number): number {
  return lon - 360 * Math.round(lon / 360);
}

/** Returns the equivalent longitude that is nearest to `referenceLon`, which can exceed ±180. */
export function unwrapLongitude(lon: number, referenceLon: number): number {
  return lon - 360 * Math.round((lon - referenceLon) / 360);
}
