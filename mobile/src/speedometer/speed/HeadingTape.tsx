import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../theme/useColors';
import { getCompassPoint } from '../../units/angleFormat';
import { DisplayText } from '../DisplayText';

export const HEADING_TAPE_HEIGHT = 48;

const SPAN_DEG = 130;
const TICK_STEP_DEG = 5;
const LABEL_STEP_DEG = 45;
const LABEL_WIDTH = 36;
const LABEL_FONT_SIZE = 15;
const TICK_BASELINE_Y = 35;
const TICK_LENGTH = { minor: 6, major: 13 };

/** The angles run below 0 or above 360 when `centreDeg` is near north. */
function getTickAngles(centreDeg: number): number[] {
  const firstIndex = Math.ceil((centreDeg - SPAN_DEG / 2) / TICK_STEP_DEG);
  const length = SPAN_DEG / TICK_STEP_DEG;
  return Array.from({ length }, (_, index) => (firstIndex + index) * TICK_STEP_DEG);
}

interface HeadingTapeProps {
  /** While this is null, the tape has no labels and no pointer. */
  headingDeg: number | null;
  width: number;
}

/** A strip of the compass, centred on the direction of travel. The Heading stat gives it in words. */
export function HeadingTape({ headingDeg, width }: HeadingTapeProps): ReactElement {
  const colors = useColors();
  const centreDeg = headingDeg ?? 0;
  const ticksDeg = getTickAngles(centreDeg);
  const labelsDeg = headingDeg === null ? [] : ticksDeg.filter((deg) => deg % LABEL_STEP_DEG === 0);

  function getX(angleDeg: number): number {
    return width / 2 + ((angleDeg - centreDeg) / SPAN_DEG) * (width - LABEL_WIDTH);
  }

  function createTicksPath(anglesDeg: number[], length: number): string {
    return anglesDeg.map((deg) => `M${getX(deg)} ${TICK_BASELINE_Y}v${-length}`).join('');
  }

  return (
    <View aria-hidden testID="heading-tape">
      <Svg width={width} height={HEADING_TAPE_HEIGHT}>
        <Path d={createTicksPath(ticksDeg, TICK_LENGTH.minor)} stroke={colors.outline} />
        {headingDeg !== null && (
          <>
            <Path
              d={createTicksPath(labelsDeg, TICK_LENGTH.major)}
              stroke={colors.text}
              strokeWidth={2}
            />
            <Path d={`M${width / 2} ${TICK_BASELINE_Y + 3}l7 10h-14z`} fill={colors.text} />
          </>
        )}
      </Svg>
      {labelsDeg.map((deg) => (
        <DisplayText
          key={deg}
          fontSize={LABEL_FONT_SIZE}
          style={[styles.label, { left: getX(deg) - LABEL_WIDTH / 2 }]}
        >
          {getCompassPoint((deg + 360) % 360)}
        </DisplayText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', top: 0, width: LABEL_WIDTH, textAlign: 'center' },
});
