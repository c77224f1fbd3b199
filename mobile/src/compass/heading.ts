import type { CompassReading, Vector3 } from '../platform/compassSensors';
import type { ScreenOrientation } from '../platform/screenControl';
import {
  computeCrossProduct,
  computeDotProduct,
  computeLength,
  interpolateVector,
  scaleVector,
} from './vector';

const DEGREES_PER_RADIAN = 180 / Math.PI;

const SCREEN_TOP_AXES: Record<ScreenOrientation, Vector3> = {
  portraitUp: { x: 0, y: 1, z: 0 },
  portraitDown: { x: 0, y: -1, z: 0 },
  landscapeLeft: { x: -1, y: 0, z: 0 },
  landscapeRight: { x: 1, y: 0, z: 0 },
};
const BACK_AXIS: Vector3 = { x: 0, y: 0, z: -1 };

/** A phone in the hand tilts up to the first angle, and one in a mount from the second. */
const MAX_FLAT_TILT_DEG = 45;
const MIN_UPRIGHT_TILT_DEG = 65;

/** Below these lengths, sensor noise decides a vector's direction. */
const MIN_ACCELERATION_G = 0.1;
const MIN_HORIZONTAL_FIELD_UT = 1;

/**
 * A flat phone points with the top of its picture, and an upright one with its back. Between the
 * two the axes are blended, so that tilting never makes the heading jump.
 */
function computeForwardAxis(up: Vector3, orientation: ScreenOrientation): Vector3 {
  const tiltDeg = Math.atan2(Math.hypot(up.x, up.y), Math.abs(up.z)) * DEGREES_PER_RADIAN;
  const backWeight = (tiltDeg - MAX_FLAT_TILT_DEG) / (MIN_UPRIGHT_TILT_DEG - MAX_FLAT_TILT_DEG);
  // Once the screen faces the ground, its top points behind the user.
  const topAxis = scaleVector(SCREEN_TOP_AXES[orientation], Math.sign(up.z));
  return interpolateVector(topAxis, BACK_AXIS, Math.min(1, Math.max(0, backWeight)));
}

/** Returns degrees clockwise from magnetic north, or null if `reading` defines no direction. */
export function computeHeadingDeg(
  { fieldUt, upG }: CompassReading,
  orientation: ScreenOrientation,
): number | null {
  const accelerationG = computeLength(upG);
  if (accelerationG < MIN_ACCELERATION_G) return null;
  const up = scaleVector(upG, 1 / accelerationG);

  const east = computeCrossProduct(fieldUt, up);
  if (computeLength(east) < MIN_HORIZONTAL_FIELD_UT) return null;
  const north = computeCrossProduct(up, east);

  const forward = computeForwardAxis(up, orientation);
  const angleRad = Math.atan2(computeDotProduct(east, forward), computeDotProduct(north, forward));
  return (angleRad * DEGREES_PER_RADIAN + 360) % 360;
}
