import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSettings } from '../../settings/useSettings';
import { joinQuantity } from '../../units/numberFormat';
import { formatSpeed } from '../../units/quantityFormat';
import type { Size } from '../../units/size';
import { DisplayText } from '../DisplayText';
import {
  DIGITS_LINE_HEIGHT_EM,
  getDigitCount,
  getLeadingZeros,
  MIN_DIGIT_COUNT,
  planDigits,
} from './digitsPlan';

/** Without decimals to its right, a lone digit looks off centre unless the zeros show faintly. */
const LEADING_ZERO_OPACITY = 0.08;

function useDigitCount(integerValue: number): number {
  const [previousCount, setPreviousCount] = useState(MIN_DIGIT_COUNT);
  const digitCount = getDigitCount(previousCount, integerValue);
  if (digitCount !== previousCount) setPreviousCount(digitCount);
  return digitCount;
}

/** The speed at the largest size that fits. Transparent leading zeros keep each digit in place. */
export function SpeedDigits({ speedMs, size }: { speedMs: number; size: Size }): ReactElement {
  const speed = formatSpeed(speedMs, useSettings());
  const [integer = '', decimals] = speed.value.split('.');
  const fraction = decimals ? `.${decimals}` : '';
  const digitCount = useDigitCount(Number(integer.replaceAll(',', '')));
  const leadingZeros = getLeadingZeros(integer, digitCount);
  const plan = planDigits({ integer: leadingZeros + integer, fraction, unit: speed.unit }, size);
  const lineHeight = plan.integerFontSize * DIGITS_LINE_HEIGHT_EM;

  return (
    <View accessible role="group" aria-label={`Speed: ${joinQuantity(speed)}`} style={styles.speed}>
      <View style={[styles.line, { marginBottom: -plan.unusedDescent }]}>
        {leadingZeros !== '' && (
          <DisplayText
            aria-hidden
            fontSize={plan.integerFontSize}
            style={{ lineHeight, opacity: fraction === '' ? LEADING_ZERO_OPACITY : 0 }}
          >
            {leadingZeros}
          </DisplayText>
        )}
        <DisplayText fontSize={plan.integerFontSize} style={{ lineHeight }}>
          {integer}
        </DisplayText>
        {fraction !== '' && (
          <DisplayText fontSize={plan.fractionFontSize} color="secondaryText">
            {fraction}
          </DisplayText>
        )}
        {plan.isUnitBeside && (
          <DisplayText fontSize={plan.unitFontSize} color="secondaryText">
            {` ${speed.unit}`}
          </DisplayText>
        )}
      </View>
      {!plan.isUnitBeside && (
        <DisplayText fontSize={plan.unitFontSize} color="secondaryText">
          {speed.unit}
        </DisplayText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  speed: { alignItems: 'center' },
  line: { flexDirection: 'row', alignItems: 'baseline' },
});
