import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/Icon';
import { ThemedText } from '../components/ThemedText';
import { formatNumber } from '../units/numberFormat';
import type { Size } from '../units/size';
import { useWalkState } from './useWalkState';

/** The width of a semibold tabular digit in either system font is below this, in em. */
const CHARACTER_WIDTH_EM = 0.66;
/** Room for `9,999`, so that the digits keep their size during most walks. */
const MIN_CHARACTER_COUNT = 5;

export function StepReadout({ area }: { area: Size }): ReactElement {
  const stepCount = useWalkState((state) => state.walk?.steps ?? 0);
  const text = formatNumber(stepCount);
  const widthEm = Math.max(text.length, MIN_CHARACTER_COUNT) * CHARACTER_WIDTH_EM;
  const fontSize = Math.min(area.width / widthEm, area.height * 0.4);

  return (
    <View accessible role="group" aria-label={`Steps: ${text}`} style={styles.readout}>
      <Icon name="footsteps-outline" size={44} color="accent" />
      <ThemedText
        variant="metric"
        color="accent"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.2 }}
      >
        {text}
      </ThemedText>
      <ThemedText variant="heading" color="secondaryText">
        {stepCount === 1 ? 'step' : 'steps'}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { alignItems: 'center' },
});
