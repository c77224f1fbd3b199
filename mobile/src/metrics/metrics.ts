import type { RecorderState } from '../trips/tripRecorder';
import { formatHeading, formatLatitude, formatLongitude } from '../units/angleFormat';
import type { Quantity } from '../units/numberFormat';
import {
  formatAccuracy,
  formatDistance,
  formatShortDistance,
  formatSpeed,
} from '../units/quantityFormat';
import { formatDuration } from '../units/timeFormat';
import type { UnitPreferences } from '../units/units';

interface MetricSource extends RecorderState {
  odometerM: number;
}

type ValueFormatter = (value: number, preferences: UnitPreferences) => Quantity;

interface MetricDefinition {
  label: string;
  /** Returns null or undefined while the value is unknown. */
  getValue(source: MetricSource): number | null | undefined;
  formatValue: ValueFormatter;
}

function defineMetric(
  label: string,
  formatValue: ValueFormatter,
  getValue: MetricDefinition['getValue'],
): MetricDefinition {
  return { label, formatValue, getValue };
}

function defineUnitlessMetric(
  label: string,
  formatText: (value: number) => string,
  getValue: MetricDefinition['getValue'],
): MetricDefinition {
  return defineMetric(label, (value) => ({ value: formatText(value) }), getValue);
}

/** Every live value that a screen can show. Trip values read 0 while no trip is running. */
export const METRICS = {
  speed: defineMetric('Speed', formatSpeed, ({ speedMs }) => speedMs),
  averageSpeed: defineMetric('Average', formatSpeed, ({ trip }) => trip?.avgSpeedMs ?? 0),
  movingSpeed: defineMetric('Moving speed', formatSpeed, ({ trip }) => trip?.movingAvgMs ?? 0),
  maxSpeed: defineMetric('Maximum', formatSpeed, ({ trip }) => trip?.maxSpeedMs ?? 0),
  distance: defineMetric('Distance', formatDistance, ({ trip }) => trip?.distanceM ?? 0),
  gapDistance: defineMetric(
    'No signal (estimated)',
    formatDistance,
    ({ trip }) => trip?.gapDistanceM ?? 0,
  ),
  odometer: defineMetric('Odometer', formatDistance, ({ odometerM }) => odometerM),
  stopwatch: defineUnitlessMetric('Time', formatDuration, ({ stopwatchS }) => stopwatchS),
  movingTime: defineUnitlessMetric('Moving time', formatDuration, ({ trip }) => trip?.movingS ?? 0),
  idleTime: defineUnitlessMetric('Idle time', formatDuration, ({ trip }) => trip?.idleS ?? 0),
  pauseTime: defineUnitlessMetric('Pause time', formatDuration, ({ trip }) => trip?.pausedS ?? 0),
  latitude: defineUnitlessMetric('Latitude', formatLatitude, ({ fix }) => fix?.lat),
  longitude: defineUnitlessMetric('Longitude', formatLongitude, ({ fix }) => fix?.lon),
  heading: defineUnitlessMetric('Heading', formatHeading, ({ fix }) => fix?.headingDeg),
  altitude: defineMetric('Altitude', formatShortDistance, ({ fix }) => fix?.altM),
  accuracy: defineMetric('Accuracy', formatAccuracy, ({ fix, signal }) =>
    signal === 'none' ? null : fix?.accuracyM,
  ),
};

export type MetricId = keyof typeof METRICS;

export function formatMetric(
  id: MetricId,
  source: MetricSource,
  preferences: UnitPreferences,
): Quantity {
  const value = METRICS[id].getValue(source) ?? null;
  return value === null ? { value: '—' } : METRICS[id].formatValue(value, preferences);
}
