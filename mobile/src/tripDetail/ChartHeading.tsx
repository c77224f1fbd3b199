import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../components/ThemedText';
import { useSettings } from '../settings/useSettings';
import { SPACING } from '../theme/tokens';
import type { TrackPoint } from '../tracking/trackPoint';
import { getSpeedUnit } from '../units/units';
import { describePointPosition, describePointSpeed } from './pointText';

/** Two lines, like the values that replace it, so that the chart stays under the finger. */
const HINT = 'Drag along the chart to see\nyour speed and position at any time.';

/** The chart's title and the selected point's values, above the finger that selects. */
export function ChartHeading({ point }: { point: TrackPoint | undefined }): ReactElement {
  const settings = useSettings();
  return (
    <View>
      <View style={styles.titleRow}>
        <ThemedText variant="section" role="heading">
          Speed
          <ThemedText variant="label" color="secondaryText">
            {` ${getSpeedUnit(settings).symbol}`}
          </ThemedText>
        </ThemedText>
        {point && (
          <ThemedText variant="label" color="warning" style={styles.figures}>
            {describePointSpeed(point, settings)}
          </ThemedText>
        )}
      </View>
      <ThemedText variant="caption" color="secondaryText" style={styles.figures}>
        {point ? describePointPosition(point, settings) : HINT}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  figures: { fontVariant: ['tabular-nums'] },
});
