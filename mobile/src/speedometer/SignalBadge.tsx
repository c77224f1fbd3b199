import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ThemedText } from '../components/ThemedText';
import { useMetric } from '../metrics/useMetric';
import { useRecorderState } from '../runtime/useRecorderState';
import { createStylesHook } from '../theme/createStylesHook';
import { RADIUS, SPACING } from '../theme/tokens';
import type { SignalQuality } from '../tracking/signal';
import { joinQuantity } from '../units/numberFormat';
import { MAX_DISPLAY_FONT_SCALE } from './DisplayText';

const BAR_HEIGHTS = [4, 7, 10, 13];

const SIGNAL_LEVELS: Record<SignalQuality, { label: string; barCount: number }> = {
  none: { label: 'No signal', barCount: 0 },
  weak: { label: 'Weak', barCount: 2 },
  good: { label: 'Good', barCount: 4 },
};

export function SignalBadge(): ReactElement {
  const styles = useStyles();
  const signal = useRecorderState((state) => state.signal);
  const accuracy = useMetric('accuracy');
  const { label, barCount } = SIGNAL_LEVELS[signal];
  const text = accuracy.unit ? `${label} · ${joinQuantity(accuracy)}` : label;
  return (
    <View accessible role="group" aria-label={`GPS: ${text}`} style={styles.badge}>
      <View style={styles.bars}>
        {BAR_HEIGHTS.map((height, index) => (
          <View
            key={height}
            style={[styles.bar, styles[index < barCount ? signal : 'none'], { height }]}
          />
        ))}
      </View>
      <ThemedText
        variant="caption"
        maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </ThemedText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 28,
    paddingHorizontal: SPACING.sm + 2,
    borderRadius: RADIUS.card,
    backgroundColor: colors.track,
  },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 1.5 },
  bar: { width: 2.5, borderRadius: 1 },
  none: { backgroundColor: colors.outline },
  weak: { backgroundColor: colors.warning },
  good: { backgroundColor: colors.text },
  text: { flexShrink: 1, fontWeight: '600', fontVariant: ['tabular-nums'] },
}));
