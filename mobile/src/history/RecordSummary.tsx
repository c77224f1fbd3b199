import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { ThemedText } from '../components/ThemedText';
import { createStylesHook } from '../theme/createStylesHook';
import { SIZE, SPACING } from '../theme/tokens';
import type { RowText } from './rowText';

export function RecordSummary({ text }: { text: RowText }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.summary}>
      <View style={styles.fill}>
        <View style={styles.line}>
          <ThemedText variant="subheading" numberOfLines={2} style={styles.fill}>
            {text.title}
          </ThemedText>
          <ThemedText variant="subheading">{text.distance}</ThemedText>
        </View>
        {text.gapEstimate !== undefined && (
          <ThemedText variant="caption" color="secondaryText" style={styles.estimate}>
            {text.gapEstimate}
          </ThemedText>
        )}
        <View style={[styles.line, styles.wrapping]}>
          <ThemedText variant="caption" color="secondaryText">
            {text.date}
          </ThemedText>
          <ThemedText variant="caption" color="secondaryText">
            {text.durationAndSpeed}
          </ThemedText>
        </View>
      </View>
      <Icon name="chevron-forward" size={18} color="secondaryText" />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZE.row,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  fill: { flex: 1 },
  line: { flexDirection: 'row', justifyContent: 'space-between', columnGap: SPACING.sm },
  wrapping: { flexWrap: 'wrap' },
  estimate: { textAlign: 'right' },
}));
