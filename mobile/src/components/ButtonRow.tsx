import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { useWindowLayout } from '../theme/useWindowLayout';

/** Lays buttons out at equal widths, or stacks them when the system text is large. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  const { hasLargeText } = useWindowLayout();
  if (hasLargeText) return <View style={styles.stack}>{children}</View>;
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  cell: { flex: 1 },
});
