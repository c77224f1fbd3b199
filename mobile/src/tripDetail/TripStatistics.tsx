import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Stat } from '../components/Stat';
import { StatGrid } from '../components/StatGrid';
import { useSettings } from '../settings/useSettings';
import { getRecordingS, type Trip } from '../trips/trip';
import { formatNumber } from '../units/numberFormat';
import { formatSpeed } from '../units/quantityFormat';
import { formatDuration } from '../units/timeFormat';

/** A narrower window cannot hold three three-digit speeds side by side. */
const THREE_COLUMN_MIN_WIDTH = 375;

export function TripStatistics({ trip }: { trip: Trip }): ReactElement {
  const settings = useSettings();
  const { width, fontScale } = useWindowDimensions();
  return (
    <StatGrid columnCount={width / fontScale >= THREE_COLUMN_MIN_WIDTH ? 3 : 2}>
      <Stat label="Average" quantity={formatSpeed(trip.avgSpeedMs, settings)} />
      <Stat label="Moving speed" quantity={formatSpeed(trip.movingAvgMs, settings)} />
      <Stat label="Maximum" quantity={formatSpeed(trip.maxSpeedMs, settings)} />
      <Stat label="Moving time" quantity={{ value: formatDuration(trip.movingS) }} />
      <Stat label="Idle time" quantity={{ value: formatDuration(trip.idleS) }} />
      <Stat label="Pause time" quantity={{ value: formatDuration(trip.pausedS) }} />
      <Stat label="Duration" quantity={{ value: formatDuration(getRecordingS(trip)) }} />
      <Stat label="Route points" quantity={{ value: formatNumber(trip.pointCount) }} />
    </StatGrid>
  );
}
