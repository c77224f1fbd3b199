import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { STATS_COLUMN_GAP, STATS_PADDING, type StatsPlan } from './statsPlan';
import type { StatId } from './statWidths';

interface StatsTableProps {
  plan: StatsPlan;
  renderStat(id: StatId): ReactElement;
}

export function StatsTable({ plan, renderStat }: StatsTableProps): ReactElement {
  return (
    <View style={styles.table}>
      {plan.rows.map((ids) => (
        <View key={ids.join()} style={styles.row}>
          {ids.map((id, columnIndex) => (
            <View key={id} style={{ flex: plan.columnWidths[columnIndex] }}>
              {renderStat(id)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: {
    flex: 1,
    justifyContent: 'space-evenly',
    paddingHorizontal: STATS_PADDING.horizontal,
    paddingVertical: STATS_PADDING.vertical,
    pointerEvents: 'none',
  },
  row: { flexDirection: 'row', gap: STATS_COLUMN_GAP },
});
