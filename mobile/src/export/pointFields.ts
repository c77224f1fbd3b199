import type { Fix } from '../tracking/fix';
import type { TrackPoint } from '../tracking/trackPoint';
import { getKnownSpeedMs } from '../trips/storedPoints';

/** About a millimetre, so that rounding does not change a replayed distance. */
const COORDINATE_DECIMALS = 8;
const MEASUREMENT_DECIMALS = 2;
const SPEED_DECIMALS = 3;

/** GPX excludes the upper end of an angle's range, which rounding can reach. */
function formatAngle(angleDeg: number, decimals: number, endDeg: number): string {
  const text = angleDeg.toFixed(decimals);
  return Number(text) < endDeg ? text : (endDeg - 360).toFixed(decimals);
}

/**
 * Returns a point's values as plain decimals, whatever the locale and never with an exponent.
 * An unknown value is undefined.
 */
export function formatPointFields(point: TrackPoint): Record<keyof Fix, string | undefined> {
  return {
    t: point.t.toFixed(0),
    lat: point.lat.toFixed(COORDINATE_DECIMALS),
    lon: formatAngle(point.lon, COORDINATE_DECIMALS, 180),
    altM: point.altM?.toFixed(MEASUREMENT_DECIMALS),
    speedMs: getKnownSpeedMs(point)?.toFixed(SPEED_DECIMALS),
    accuracyM: point.accuracyM.toFixed(MEASUREMENT_DECIMALS),
    headingDeg:
      point.headingDeg === null
        ? undefined
        : formatAngle(point.headingDeg, MEASUREMENT_DECIMALS, 360),
  };
}
