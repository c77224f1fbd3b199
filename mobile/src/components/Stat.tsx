import type { ReactElement } from 'react';
import { View } from 'react-native';
import { joinQuantity, type Quantity } from '../units/numberFormat';
import { ThemedText } from './ThemedText';

interface StatProps {
  label: string;
  quantity: Quantity;
}

/** A labelled measurement, which a screen reader reads as one phrase. */
export function Stat({ label, quantity }: StatProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${joinQuantity(quantity)}`}>
      <ThemedText variant="caption" color="secondaryText">
        {label}
      </ThemedText>
      <ThemedText variant="measurement">
        {quantity.value}
        {quantity.unit !== undefined && (
          <ThemedText variant="caption" color="secondaryText">
            {` ${quantity.unit}`}
          </ThemedText>
        )}
      </ThemedText>
    </View>
  );
}
