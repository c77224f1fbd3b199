import type { ReactElement } from 'react';
import { View, type TextProps } from 'react-native';
import { TYPOGRAPHY } from '../theme/tokens';
import { joinQuantity, type Quantity } from '../units/numberFormat';
import { ThemedText } from './ThemedText';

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
  const captionProps = getScaleProps('caption', textScale);
  return (
    <View accessible role="group" aria-label={`${label}: ${joinQuantity(quantity)}`}>
      <ThemedText variant="caption" color="secondaryText" {...captionProps}>
        {label}
      </ThemedText>
      <ThemedText variant="measurement" {...getScaleProps('measurement', textScale)}>
        {quantity.value}
        {quantity.unit !== undefined && (
          <ThemedText variant="caption" color="secondaryText" {...captionProps}>
            {` ${quantity.unit}`}
          </ThemedText>
        )}
      </ThemedText>
    </View>
  );
}
