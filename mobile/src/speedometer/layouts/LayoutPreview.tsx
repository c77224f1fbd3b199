import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDisplayColors } from '../../displayColors/displayColors';
import { useSettings } from '../../settings/useSettings';
import { createStylesHook } from '../../theme/createStylesHook';
import { RADIUS, SPACING } from '../../theme/tokens';
import { ColorOverrideContext } from '../../theme/useColors';
import type { Size } from '../../units/size';
import { GAUGE_RANGES } from '../gauge/gaugeRange';
import { SpeedPanel } from '../speed/SpeedPanel';
import { StatsTable } from '../stats/StatsTable';
import { LayoutFrame } from './LayoutFrame';
import type { Layout, Orientation } from './layouts';

/** A preview is laid out at the size of a phone's display, then scaled down. */
const DISPLAY_SIZES: Record<Orientation, Size> = {
  portrait: { width: 360, height: 480 },
  landscape: { width: 640, height: 320 },
};
const SCALE = 0.24;
/** Stands for the toolbar. */
const TOP_PADDING = SPACING.sm;
const EXAMPLE_SPEED_MS = 24.283;
const EXAMPLE_HEADING_DEG = 47;

/** Stands for a stat, whose text would be too small to read. */
function StatSymbol(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.stat}>
      <View style={styles.statLabel} />
      <View style={styles.statValue} />
    </View>
  );
}

/** A picture of `layout` in the user's colours and unit. */
export function LayoutPreview({ layout }: { layout: Layout }): ReactElement {
  const styles = useStyles();
  const { unit, hudMirror } = useSettings();
  const colors = useDisplayColors(layout);
  const size = DISPLAY_SIZES[layout.orientation];
  const frame = {
    width: size.width * SCALE,
    height: size.height * SCALE + TOP_PADDING,
    backgroundColor: colors.page,
  };
  const transform = [{ scale: SCALE }, { scaleX: layout.isHud && hudMirror ? -1 : 1 }];

  function renderSpeed(speedSize: Size): ReactElement {
    return (
      <SpeedPanel
        layout={layout}
        size={speedSize}
        speedMs={EXAMPLE_SPEED_MS}
        headingDeg={EXAMPLE_HEADING_DEG}
        gaugeRange={GAUGE_RANGES[unit].road}
      />
    );
  }

  return (
    <View aria-hidden style={[styles.frame, frame]}>
      <ColorOverrideContext value={colors}>
        <View style={[size, { transform }]}>
          {layout.isHud ? (
            renderSpeed(size)
          ) : (
            <LayoutFrame
              layout={layout}
              size={size}
              renderSpeed={renderSpeed}
              renderStats={(plan) => <StatsTable plan={plan} renderStat={() => <StatSymbol />} />}
            />
          )}
        </View>
      </ColorOverrideContext>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    paddingTop: TOP_PADDING,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.segment,
  },
  stat: { gap: SPACING.sm },
  statLabel: { width: '40%', height: 7, borderRadius: 4, backgroundColor: colors.outline },
  statValue: { width: '70%', height: 14, borderRadius: 7, backgroundColor: colors.text },
}));
