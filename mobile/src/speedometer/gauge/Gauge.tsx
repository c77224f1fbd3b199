import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useSettings } from '../../settings/useSettings';
import { useColors } from '../../theme/useColors';
import { convertFromSi, getSpeedUnit } from '../../units/units';
import { SpeedDigits } from '../speed/SpeedDigits';
import { createTicksPath, DIAL_SIZE, DIAL_VIEW_BOX, TRACK } from './gaugeGeometry';
import { GaugeLabels } from './GaugeLabels';
import { getLabelValues, type GaugeRange } from './gaugeRange';
import { LimitMarks } from './LimitMarks';
import { SpeedArc } from './SpeedArc';

/** In dp. A smaller dial gives the room of its labels to the digits. */
const MIN_LABELLED_DIAMETER = 250;

/** The box of the digits and their unit, in dial units. */
const LABELLED_DIGITS_BOX = { top: 31, width: 59, height: 44 };
const UNLABELLED_DIGITS_BOX = { top: 27, width: 72, height: 53 };

interface GaugeProps {
  speedMs: number;
  range: GaugeRange;
  diameter: number;
}

export function Gauge({ speedMs, range, diameter }: GaugeProps): ReactElement {
  const colors = useColors();
  const speed = convertFromSi(speedMs, getSpeedUnit(useSettings()));
  const dpPerUnit = diameter / DIAL_SIZE.width;
  const hasLabels = diameter >= MIN_LABELLED_DIAMETER;
  const box = hasLabels ? LABELLED_DIGITS_BOX : UNLABELLED_DIGITS_BOX;
  const digitsSize = { width: box.width * dpPerUnit, height: box.height * dpPerUnit };
  const notchesPath = createTicksPath(
    getLabelValues(range).map((value) => value / range.max),
    TRACK.radius - TRACK.width,
    TRACK.radius + TRACK.width,
  );

  return (
    <View>
      <View aria-hidden testID="gauge-dial">
        <Svg width={diameter} height={DIAL_SIZE.height * dpPerUnit} viewBox={DIAL_VIEW_BOX}>
          <SpeedArc fraction={Math.min(1, speed / range.max)} />
          <Path d={notchesPath} stroke={colors.page} strokeWidth={0.6} />
          <LimitMarks range={range} />
        </Svg>
        {hasLabels && <GaugeLabels range={range} dpPerUnit={dpPerUnit} />}
      </View>
      <View style={[styles.digits, { top: box.top * dpPerUnit, height: digitsSize.height }]}>
        <SpeedDigits speedMs={speedMs} size={digitsSize} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  digits: { position: 'absolute', left: 0, right: 0, justifyContent: 'center' },
});
