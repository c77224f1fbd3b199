import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook';
import type { Size } from '../../units/size';
import { LIMIT_BAR_THICKNESS } from '../controls/LimitSwitches';
import { MAX_DISPLAY_FONT_SCALE } from '../DisplayText';
import { planStats, STATS_PADDING, type StatsPlan } from '../stats/statsPlan';
import type { Layout } from './layouts';

interface LayoutFrameProps {
  layout: Layout;
  size: Size;
  /** Placed between the speed and the stats. */
  limitRow?: ReactElement | null;
  renderSpeed(size: Size): ReactElement;
  renderStats(plan: StatsPlan): ReactElement;
}

/** Gives the stats the part of `size` that they need, and the speed the rest. */
export function LayoutFrame({
  layout,
  size,
  limitRow,
  renderSpeed,
  renderStats,
}: LayoutFrameProps): ReactElement {
  const styles = useStyles();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_DISPLAY_FONT_SCALE);
  const { width } = size;
  const height = size.height - (limitRow ? LIMIT_BAR_THICKNESS : 0);
  const plan = planStats(layout, { width, height }, fontScale);
  const hasSideStats = layout.statsPlacement === 'side';
  const speedSize = hasSideStats
    ? { width: width - plan.width, height }
    : { width, height: height - plan.height };

  return (
    <View style={hasSideStats && styles.row}>
      {renderSpeed(speedSize)}
      {limitRow}
      <View style={{ width: plan.width, height: plan.height }}>
        {!hasSideStats && (
          <View
            style={[styles.divider, layout.orientation === 'landscape' && styles.insetDivider]}
          />
        )}
        {renderStats(plan)}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row' },
  divider: { height: 1, backgroundColor: colors.divider },
  insetDivider: { marginHorizontal: STATS_PADDING.horizontal },
}));
