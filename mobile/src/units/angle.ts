/** Returns the equivalent angle that is nearest to `referenceDeg`: 1° near 359° is 361°. */
export function unwrapAngle(angleDeg: number, referenceDeg: number): number {
  return angleDeg - 360 * Math.round((angleDeg - referenceDeg) / 360);
}

/** Returns the equivalent angle from -180° up to, but not including, 180°. */
export function wrapAngle(angleDeg: number): number {
  return unwrapAngle(angleDeg, 0);
}
