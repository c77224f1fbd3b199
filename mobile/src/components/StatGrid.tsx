import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';

/** Lays stats out in equal columns. A stat that needs more room moves its neighbour to a new row. */
export function StatGrid({
  columnCount,
  children,
}: PropsWithChildren<{ columnCount: number }>): ReactElement {
  const cellStyle = [styles.cell, { minWidth: `${Math.floor(100 / columnCount)}%` } as const];
  return (
    <View style={styles.grid}>
      {Children.map(children, (stat) => stat && <View style={cellStyle}>{stat}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.lg },
  cell: { paddingRight: SPACING.xs },
});
