import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../components/ThemedText';
import { useSettings } from '../settings/useSettings';
import { SPACING } from '../theme/tokens';
import { formatCount, joinQuantity } from '../units/numberFormat';
import { formatDistance } from '../units/quantityFormat';
import type { MonthItem } from './historyPage';
import type { RecordKind } from './recordKind';

export function MonthHeading({
  month,
  kind,
}: {
  month: MonthItem;
  kind: RecordKind;
}): ReactElement {
  const distance = joinQuantity(formatDistance(month.distanceM, useSettings()));
  return (
    <View style={styles.heading}>
      <ThemedText variant="section" role="heading">
        {format(month.start, 'MMMM yyyy')}
      </ThemedText>
      <ThemedText variant="caption" color="secondaryText" style={styles.total}>
        {formatCount(month.recordCount, kind)} · {distance}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
  },
  total: { fontWeight: '600' },
});
