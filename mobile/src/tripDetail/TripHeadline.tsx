import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ThemedText } from '../components/ThemedText';
import { describeGapEstimate } from '../history/rowText';
import { useSettings } from '../settings/useSettings';
import { hasGapEstimate, type Trip } from '../trips/trip';
import { joinQuantity } from '../units/numberFormat';
import { formatDistance } from '../units/quantityFormat';
import { formatTimeRange } from '../units/timeFormat';

export function TripHeadline({ trip }: { trip: Trip }): ReactElement {
  const settings = useSettings();
  const totalDistance = formatDistance(trip.distanceM + trip.gapDistanceM, settings);
  return (
    <View>
      <ThemedText variant="detail" color="secondaryText">
        {formatTimeRange(trip.startedAt, trip.endedAt)}
      </ThemedText>
      <ThemedText variant="metric" color="accent">
        {joinQuantity(formatDistance(trip.distanceM, settings))}
      </ThemedText>
      {hasGapEstimate(trip) && (
        <>
          <ThemedText variant="detail" color="secondaryText">
            {describeGapEstimate(trip, settings)}
          </ThemedText>
          <ThemedText variant="detail" color="secondaryText">
            {joinQuantity(totalDistance)} in total
          </ThemedText>
        </>
      )}
    </View>
  );
}
