import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TouchTarget } from '../components/TouchTarget';
import { createStylesHook } from '../theme/createStylesHook';
import { RADIUS, SIZE, SPACING } from '../theme/tokens';
import { findNearestSwatch, HUE_SWATCHES, SWATCHES } from './swatches';

interface SwatchButtonProps {
  label: string;
  color: string;
  shape: 'circle' | 'bar';
  isSelected: boolean;
  onSelect(color: string): void;
}

function SwatchButton({
  label,
  color,
  shape,
  isSelected,
  onSelect,
}: SwatchButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <TouchTarget
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onSelect(color)}
      style={styles.cell}
    >
      <View style={[styles.ring, styles[`${shape}Ring`], isSelected && styles.selected]}>
        <View style={[styles.fill, styles[`${shape}Fill`], { backgroundColor: color }]} />
      </View>
    </TouchTarget>
  );
}

interface SwatchPickerProps {
  color: string;
  onChange(color: string): void;
}

/** Chooses a colour in two taps: a hue, then one of its shades. */
export function SwatchPicker({ color, onChange }: SwatchPickerProps): ReactElement {
  const styles = useStyles();
  const { hueName } = findNearestSwatch(color);
  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label="Hue" style={styles.grid}>
        {HUE_SWATCHES.map((swatch) => (
          <SwatchButton
            key={swatch.hueName}
            label={swatch.hueName}
            color={swatch.color}
            shape="circle"
            isSelected={swatch.hueName === hueName}
            onSelect={onChange}
          />
        ))}
      </View>
      <View role="radiogroup" aria-label="Shade" style={styles.grid}>
        {SWATCHES.filter((swatch) => swatch.hueName === hueName).map((swatch) => (
          <SwatchButton
            key={swatch.shadeName}
            label={`${swatch.shadeName} ${hueName.toLowerCase()}`}
            color={swatch.color}
            shape="bar"
            isSelected={swatch.color === color}
            onSelect={onChange}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  picker: { gap: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '16.66%' },
  ring: { height: SIZE.touchTarget, padding: 2, borderWidth: 2, borderColor: 'transparent' },
  circleRing: { width: SIZE.touchTarget, borderRadius: SIZE.touchTarget / 2 },
  barRing: { alignSelf: 'stretch', borderRadius: RADIUS.control },
  selected: { borderColor: colors.text },
  fill: { flex: 1, borderWidth: 1, borderColor: colors.outline },
  circleFill: { borderRadius: SIZE.touchTarget / 2 },
  barFill: { borderRadius: RADIUS.segment },
}));
