import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { ThemedText } from '../components/ThemedText';
import { useColors } from '../theme/useColors';
import { getCompassPoint } from '../units/angleFormat';

// Lengths are in hundredths of the diameter, measured from the centre.
const VIEW_BOX = '-50 -50 100 100';
const TICK_OUTER_RADIUS = 48;
const LABEL_RADIUS = 35.5;
const LABEL_BOX_SIZE = 14;

function listAngles(intervalDeg: number): number[] {
  return Array.from({ length: 360 / intervalDeg }, (_, index) => index * intervalDeg);
}

function computePosition(angleDeg: number, radius: number): { x: number; y: number } {
  const angleRad = (angleDeg * Math.PI) / 180;
  return { x: radius * Math.sin(angleRad), y: -radius * Math.cos(angleRad) };
}

function buildTickPath(anglesDeg: number[], length: number): string {
  const commands = anglesDeg.map((angleDeg) => {
    const outer = computePosition(angleDeg, TICK_OUTER_RADIUS);
    const inner = computePosition(angleDeg, TICK_OUTER_RADIUS - length);
    return `M${outer.x} ${outer.y}L${inner.x} ${inner.y}`;
  });
  return commands.join('');
}

const LABEL_ANGLES_DEG = listAngles(30);
const MINOR_TICK_PATH = buildTickPath(listAngles(5), 2.5);
const MAJOR_TICK_PATH = buildTickPath(LABEL_ANGLES_DEG, 5);
const NORTH_TICK_PATH = buildTickPath([0], 6);

interface CompassRoseProps {
  diameter: number;
  /** The bearing at the top of the rose. */
  angleDeg: SharedValue<number>;
}

/** Rotates against the rose, so that the text stays upright. */
function BearingLabel({
  diameter,
  angleDeg,
  bearingDeg,
}: CompassRoseProps & { bearingDeg: number }): ReactElement {
  const rotation = useAnimatedStyle(() => ({ transform: [{ rotate: `${angleDeg.get()}deg` }] }));
  const scale = diameter / 100;
  const { x, y } = computePosition(bearingDeg, LABEL_RADIUS * scale);
  const size = LABEL_BOX_SIZE * scale;
  const offset = (diameter - size) / 2;
  const box = { left: offset + x, top: offset + y, width: size, height: size };

  const isCardinal = bearingDeg % 90 === 0;
  const cardinalColor = bearingDeg === 0 ? 'danger' : 'text';
  const fontSize = (isCardinal ? 8 : 4.6) * scale;
  return (
    <Animated.View style={[styles.label, box, rotation]}>
      <ThemedText
        variant="label"
        color={isCardinal ? cardinalColor : 'secondaryText'}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: size }}
      >
        {isCardinal ? getCompassPoint(bearingDeg) : bearingDeg}
      </ThemedText>
    </Animated.View>
  );
}

/** The rotating part of the dial. A new heading animates it without a render. */
export const CompassRose = memo(function CompassRose(props: CompassRoseProps): ReactElement {
  const { diameter, angleDeg } = props;
  const colors = useColors();
  const rotation = useAnimatedStyle(() => ({ transform: [{ rotate: `${-angleDeg.get()}deg` }] }));
  return (
    <Animated.View testID="compass-rose" style={rotation}>
      <Svg width={diameter} height={diameter} viewBox={VIEW_BOX}>
        <Path d={MINOR_TICK_PATH} stroke={colors.outline} strokeWidth={0.3} />
        <Path d={MAJOR_TICK_PATH} stroke={colors.text} strokeWidth={0.8} />
        <Path d={NORTH_TICK_PATH} stroke={colors.danger} strokeWidth={1.4} />
      </Svg>
      {LABEL_ANGLES_DEG.map((bearingDeg) => (
        <BearingLabel key={bearingDeg} bearingDeg={bearingDeg} {...props} />
      ))}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  label: { position: 'absolute', alignItems: 'center' },
});
