/** How far the device is turned anticlockwise within the plane of its screen. */
const DEVICE_ROTATIONS_DEG = {
  portraitUp: 0,
  landscapeRight: 90,
  portraitDown: 180,
  landscapeLeft: 270,
};

/** Expresses `vector` in axes that are rotated by `angleDeg` from `fromAxis` towards `toAxis`. */
function rotateAxes(vector, fromAxis, toAxis, angleDeg) {
  const cos = Math.cos((angleDeg * Math.PI) / 180);
  const sin = Math.sin((angleDeg * Math.PI) / 180);
  return {
    ...vector,
    [fromAxis]: vector[fromAxis] * cos + vector[toAxis] * sin,
    [toAxis]: vector[toAxis] * cos - vector[fromAxis] * sin,
  };
}

/**
 * Returns the `CompassReading` of a phone that lies face up with the top of its picture towards
 * `headingDeg`, and is then moved in this order: `pitchDeg` raises that top, `rollDeg` lowers the
 * picture's right edge, and `twistDeg` turns the phone within the plane of its screen.
 */
export function createReading({
  headingDeg = 0,
  pitchDeg = 0,
  rollDeg = 0,
  twistDeg = 0,
  orientation = 'portraitUp',
  strengthUt = 49,
  inclinationDeg = 65,
}) {
  function convertToDeviceAxes(eastNorthUp) {
    const afterHeading = rotateAxes(eastNorthUp, 'y', 'x', headingDeg);
    const afterPitch = rotateAxes(afterHeading, 'y', 'z', pitchDeg);
    const afterRoll = rotateAxes(afterPitch, 'z', 'x', rollDeg);
    return rotateAxes(afterRoll, 'x', 'y', twistDeg + DEVICE_ROTATIONS_DEG[orientation]);
  }

  const earthFieldUt = rotateAxes({ x: 0, y: strengthUt, z: 0 }, 'y', 'z', inclinationDeg);
  return {
    fieldUt: convertToDeviceAxes(earthFieldUt),
    upG: convertToDeviceAxes({ x: 0, y: 0, z: 1 }),
  };
}

/** The unsigned angle between two headings, from 0 to 180. */
export function computeAngleDifferenceDeg(firstDeg, secondDeg) {
  return Math.abs(((firstDeg - secondDeg + 540) % 360) - 180);
}
