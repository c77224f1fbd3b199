import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DisplayText } from '../DisplayText';
import { estimateWidthEm, LINE_HEIGHT_EM } from '../textMetrics';
import { DIAL_RADIUS, getDialPoint } from './gaugeGeometry';
import { getLabelValues, type GaugeRange } from './gaugeRange';

/** In dial units, as is `OUTER_RADIUS`, which the outer edge of each label touches. */
const FONT_SIZE = 4.2;
const OUTER_RADIUS = 40.5;

interface GaugeLabelsProps {
  range: GaugeRange;
  dpPerUnit: number;
}

export const GaugeLabels = memo(function GaugeLabels({
  range,
  dpPerUnit,
}: GaugeLabelsProps): ReactElement[] {
  return getLabelValues(range).map((value) => {
    const width = estimateWidthEm(String(value)) * FONT_SIZE;
    const height = LINE_HEIGHT_EM * FONT_SIZE;
    const [centreX] = getDialPoint(value / range.max, OUTER_RADIUS - width / 2);
    const [, centreY] = getDialPoint(value / range.max, OUTER_RADIUS - height / 2);
    const box = {
      left: (DIAL_RADIUS + centreX - width / 2) * dpPerUnit,
      top: (DIAL_RADIUS + centreY - height / 2) * dpPerUnit,
      minWidth: width * dpPerUnit,
    };
    return (
      <DisplayText
        key={value}
        fontSize={FONT_SIZE * dpPerUnit}
        color="secondaryText"
        style={[styles.label, box]}
      >
        {value}
      </DisplayText>
    );
  });
});

const styles = StyleSheet.create({
  label: { position: 'absolute', fontWeight: '600', textAlign: 'center' },
});
