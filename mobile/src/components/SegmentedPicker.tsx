import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../theme/createStylesHook';
import { LARGE_FONT_SCALE, RADIUS, SPACING } from '../theme/tokens';
import { useWindowLayout } from '../theme/useWindowLayout';
import { ThemedText } from './ThemedText';
import { TouchTarget } from './TouchTarget';

export interface PickerOption<Value> {
  value: Value;
  label: string;
}

interface SegmentedPickerProps<Value> {
  label: string;
  options: readonly PickerOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedPicker<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedPickerProps<Value>): ReactElement {
  const styles = useStyles();
  const isStacked = useWindowLayout().hasLargeText && options.length > 2;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, !isStacked && styles.row]}>
      {options.map((option) => (
        <TouchTarget
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[
            styles.segment,
            !isStacked && styles.cell,
            option.value === value && styles.selected,
          ]}
        >
          <ThemedText
            variant="label"
            color={option.value === value ? 'accent' : 'text'}
            maxFontSizeMultiplier={LARGE_FONT_SCALE}
            style={styles.label}
          >
            {option.label}
          </ThemedText>
        </TouchTarget>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { padding: 3, borderRadius: RADIUS.control, backgroundColor: colors.track },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
  segment: { padding: SPACING.xs, borderRadius: RADIUS.segment },
  selected: { backgroundColor: colors.surface },
  label: { textAlign: 'center' },
}));
