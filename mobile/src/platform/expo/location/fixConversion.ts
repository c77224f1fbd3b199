import type { LocationObject, LocationObjectCoords } from 'expo-location';
import type { Fix } from '../../../tracking/fix';
import { IDLE_SPEED_MS } from '../../../tracking/thresholds';
import { getGeoidHeightM } from './geoid';

type AltitudeDatum = 'ellipsoid' | 'seaLevel';

/** iOS reports a missing speed or heading as -1. */
function discardNegative(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

function getAltitudeM(coords: LocationObjectCoords, datum: AltitudeDatum): number | null {
  const { altitude, altitudeAccuracy, latitude: lat, longitude: lon } = coords;
  // Android 7 omits altitudeAccuracy, so there only the value 0 marks a missing altitude.
  const isMeasured = typeof altitudeAccuracy === 'number' ? altitudeAccuracy > 0 : altitude !== 0;
  if (altitude === null || !isMeasured) return null;
  return datum === 'seaLevel' ? altitude : altitude - getGeoidHeightM({ lat, lon });
}

/** Android reports a missing heading as 0, so 0 means north only while the phone moves. */
function getHeadingDeg({ heading, speed }: LocationObjectCoords): number | null {
  return heading === 0 && (speed ?? 0) < IDLE_SPEED_MS ? null : discardNegative(heading);
}

/**
 * Converts `locations` whose altitudes refer to `datum`, and omits those without a valid position.
 * Android's speed of 0 is kept: only consecutive fixes can show that it means "missing".
 */
export function convertLocations(locations: LocationObject[], datum: AltitudeDatum): Fix[] {
  return locations
    .filter(({ coords }) => (coords.accuracy ?? 0) > 0)
    .map(({ coords, timestamp }) => ({
      t: Math.round(timestamp),
      lat: coords.latitude,
      lon: coords.longitude,
      altM: getAltitudeM(coords, datum),
      speedMs: discardNegative(coords.speed),
      accuracyM: coords.accuracy,
      headingDeg: getHeadingDeg(coords),
    }));
}
