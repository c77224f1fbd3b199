import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { ThemedText } from '../components/ThemedText';
import { createStylesHook } from '../theme/createStylesHook';
import { SPACING } from '../theme/tokens';
import { formatDegrees, formatHeading, getCompassPoint } from '../units/angleFormat';
import type { Size } from '../units/size';
import { CompassRose } from './CompassRose';
import { useDialAngle } from './useDialAngle';

const MAX_DIAMETER = 520;
/** The height of the pointer above the rose and the caption below it. */
const SURROUND_HEIGHT = 56;

interface CompassDialProps {
  headingDeg: number | null;
  area: Size;
}

/** Without a heading the face is blank, because a rose would appear to point north. */
export function CompassDial({ headingDeg, area }: CompassDialProps): ReactElement {
  const styles = useStyles();
  const angleDeg = useDialAngle(headingDeg);
  const diameter = Math.min(area.width, area.height - SURROUND_HEIGHT, MAX_DIAMETER);
  const hasHeading = headingDeg !== null;
  const label = `Magnetic heading: ${hasHeading ? formatHeading(headingDeg) : 'unknown'}`;

  return (
    <View accessible role="img" aria-label={label} style={styles.dial}>
      <Icon name="caret-down" color="accent" />
      <View style={[styles.face, { width: diameter, height: diameter }]}>
        {hasHeading && <CompassRose diameter={diameter} angleDeg={angleDeg} />}
        <View style={styles.readout}>
          <ThemedText
            variant="metric"
            allowFontScaling={false}
            style={{ fontSize: diameter * 0.18, lineHeight: diameter * 0.21 }}
          >
            {hasHeading ? formatDegrees(headingDeg) : '—'}
          </ThemedText>
          {hasHeading && (
            <ThemedText
              variant="title"
              color="accent"
              allowFontScaling={false}
              style={{ fontSize: diameter * 0.09, lineHeight: diameter * 0.11 }}
            >
              {getCompassPoint(headingDeg)}
            </ThemedText>
          )}
        </View>
      </View>
      <ThemedText
        variant="detail"
        color="secondaryText"
        maxFontSizeMultiplier={1.2}
        style={styles.caption}
      >
        Magnetic north
      </ThemedText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  dial: { alignItems: 'center' },
  face: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: MAX_DIAMETER / 2,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  readout: { position: 'absolute', alignItems: 'center' },
  caption: { marginTop: SPACING.sm },
}));
