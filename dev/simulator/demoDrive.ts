import { scaleLinear } from 'd3-scale';
import type { Motion } from '../fakes/fixGenerator';

type Keyframe = [elapsedS: number, speedKmh: number, headingDeg: number];

/** A town street, a red light, a roundabout and a winding country road. */
const KEYFRAMES: Keyframe[] = [
  [0, 0, 20],
  [10, 48, 20],
  [30, 52, 25],
  [38, 0, 25],
  [48, 0, 25],
  [55, 25, 110],
  [75, 50, 115],
  [85, 22, 115],
  [97, 24, -30],
  [115, 85, -20],
  [140, 97, 30],
  [165, 108, 60],
  [185, 70, 130],
  [205, 88, 70],
  [230, 0, 20],
];
const DURATION_S = 240;

const timesS = KEYFRAMES.map(([elapsedS]) => elapsedS);
const interpolateSpeedKmh = scaleLinear(
  timesS,
  KEYFRAMES.map(([, speedKmh]) => speedKmh),
).clamp(true);
const interpolateHeadingDeg = scaleLinear(
  timesS,
  KEYFRAMES.map(([, , headingDeg]) => headingDeg),
).clamp(true);

export function getDemoMotion(elapsedS: number): Motion {
  const loopS = elapsedS % DURATION_S;
  return {
    speedMs: interpolateSpeedKmh(loopS) / 3.6,
    headingDeg: (interpolateHeadingDeg(loopS) + 360) % 360,
  };
}
