import type { ReactElement } from 'react';
import { View, type TextProps } from 'react-native';
import { TYPOGRAPHY } from '../theme/tokens';
import { joinQuantity, type Quantity } from '../units/numberFormat';
import { ThemedText } from './ThemedText';

/** Keeps a label at 11 dp or more. */
const MIN_LABEL_SCALE = 11 / TYPOGRAPHY.caption.fontSize;

interface StatProps {
  label: string;
  quantity: Quantity;
  /** Replaces the system's font scale, for a stat that must fit a computed space. */
  textScale?: number;
}

function getScaleProps(variant: keyof typeof TYPOGRAPHY, textScale?: number): TextProps {
  if (textScale === undefined) return {};
  const { fontSize, lineHeight } = TYPOGRAPHY[variant];
  const style = { fontSize: fontSize * textScale, lineHeight: lineHeight * textScale };
  return { allowFontScaling: false, style };
}

/** A labelled measurement, which a screen reader reads as one phrase. */
export function Stat({ label, quantity, textScale }: StatProps): ReactElement {
  const labelScale = textScale && Math.max(textScale, MIN_LABEL_SCALE);
  return (
    <View accessible role="group" aria-label={`${label}: ${joinQuantity(quantity)}`}>
      <ThemedText variant="caption" color="secondaryText" {...getScaleProps('caption', labelScale)}>
        {label}
      </ThemedText>
      <ThemedText variant="measurement" {...getScaleProps('measurement', textScale)}>
        {quantity.value}
        {quantity.unit !== undefined && (
          <ThemedText
            variant="caption"
            color="secondaryText"
            {...getScaleProps('caption', textScale)}
          >
            {` ${quantity.unit}`}
          </ThemedText>
        )}
      </ThemedText>
    </View>
  );
}
