import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../components/ThemedText';
import { useSettings } from '../settings/useSettings';
import { RADIUS, SPACING } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { getSpeedUnit } from '../units/units';
import type { ColorPair } from './colorPresets';

/** An example speed in the given colours. */
export function SpeedSample({ textColor, bgColor }: ColorPair): ReactElement {
  const { symbol } = getSpeedUnit(useSettings());
  const { outline } = useColors();
  return (
    <View style={[styles.sample, { backgroundColor: bgColor, borderColor: outline }]}>
      <ThemedText variant="metric" maxFontSizeMultiplier={1} style={{ color: textColor }}>
        48
      </ThemedText>
      <ThemedText variant="label" style={{ color: textColor }}>
        {symbol}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  sample: {
    alignSelf: 'stretch',
    alignItems: 'center',
    padding: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
