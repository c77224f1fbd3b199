import type { Fix } from '@waymeter/mobile/src/tracking/fix';
import type { Coordinate } from '@waymeter/mobile/src/tracking/geodesy';

const METRES_PER_DEGREE = 111_195.08;
const DEFAULT_START: Coordinate = { lat: 54.3271, lon: 10.18094 };

export interface Motion {
  speedMs: number;
  headingDeg?: number;
  accuracyM?: number;
}

/** Moves for `intervalS`, by default 1, and returns the fix at the new position, stamped `t`. */
export type FixGenerator = (t: number, motion: Motion, intervalS?: number) => Fix;

export function createFixGenerator(start: Coordinate = DEFAULT_START): FixGenerator {
  let { lat, lon } = start;
  return (t, { speedMs, headingDeg = 47, accuracyM = 4 }, intervalS = 1) => {
    const headingRad = (headingDeg * Math.PI) / 180;
    const stepDeg = (speedMs * intervalS) / METRES_PER_DEGREE;
    lat += stepDeg * Math.cos(headingRad);
    lon += (stepDeg * Math.sin(headingRad)) / Math.cos((lat * Math.PI) / 180);
    lon = ((lon + 540) % 360) - 180;
    return { t, lat, lon, altM: 24, speedMs, accuracyM, headingDeg };
  };
}
