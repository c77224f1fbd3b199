import type { TrackPoint } from '../tracking/trackPoint';
import { getKnownSpeedMs } from '../trips/storedPoints';
import { formatLatitude, formatLongitude } from '../units/angleFormat';
import { joinQuantity } from '../units/numberFormat';
import { formatAccuracy, formatShortDistance, formatSpeed } from '../units/quantityFormat';
import { formatTimeOfDay } from '../units/timeFormat';
import type { UnitPreferences } from '../units/units';

/** Example: `36.00 km/h at 17:21:30`. */
export function describePointSpeed(point: TrackPoint, preferences: UnitPreferences): string {
  const speedMs = getKnownSpeedMs(point);
  const speed = speedMs === null ? 'Weak signal' : joinQuantity(formatSpeed(speedMs, preferences));
  return `${speed} at ${formatTimeOfDay(point.t, { hasSeconds: true })}`;
}

/** Two lines: the altitude and the accuracy, then the coordinates. */
export function describePointPosition(point: TrackPoint, preferences: UnitPreferences): string {
  const { altM, accuracyM, lat, lon } = point;
  const altitude = altM === null ? 'unknown' : joinQuantity(formatShortDistance(altM, preferences));
  const accuracy = joinQuantity(formatAccuracy(accuracyM, preferences));
  const coordinates = `${formatLatitude(lat)}, ${formatLongitude(lon)}`;
  return `Altitude ${altitude} · Accuracy ${accuracy}\n${coordinates}`;
}
