import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { ThemedText } from '../components/ThemedText';
import { useLayoutSize } from '../components/useLayoutSize';
import { useSettings } from '../settings/useSettings';
import { SPACING, TYPOGRAPHY } from '../theme/tokens';
import { formatNumber } from '../units/numberFormat';
import { formatTimeOfDay } from '../units/timeFormat';
import { getSpeedUnit } from '../units/units';
import { ChartHeading } from './ChartHeading';
import { computeSpeedAxis, PLOT_INSET_DP } from './chartScales';
import { describePointSpeed } from './pointText';
import { SpeedPlot } from './SpeedPlot';
import { getChartPoint, getTimeRange } from './speedSeries';
import type { TripTrack } from './tripTrack';

const PLOT_HEIGHT = 120;
/** On a shorter trip, two time labels could name the same minute. */
const MIN_MINUTE_LABEL_DURATION_MS = 120_000;
/** Larger time labels would overlap on a narrow phone. */
const MAX_LABEL_FONT_SCALE = 1.2;
/** A screen reader crosses the trip in this many swipes. */
const ACCESSIBILITY_STEP_COUNT = 20;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SpeedChartProps {
  track: TripTrack;
  maxSpeedMs: number;
  selectedIndex: number | null;
  onSelect(pointIndex: number): void;
}

function listTimeLabels(times: number[]): string[] {
  const [startT, endT] = getTimeRange(times);
  const hasSeconds = endT - startT < MIN_MINUTE_LABEL_DURATION_MS;
  return [startT, (startT + endT) / 2, endT].map((t) => formatTimeOfDay(t, { hasSeconds }));
}

function AxisLabels({ labels }: { labels: string[] }): ReactElement[] {
  return labels.map((label, index) => (
    <ThemedText
      key={index}
      variant="caption"
      color="secondaryText"
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
    >
      {label}
    </ThemedText>
  ));
}

/** Speed over time. For a screen reader it is a slider over the trip's points. */
export function SpeedChart(props: SpeedChartProps): ReactElement {
  const { track, maxSpeedMs, selectedIndex, onSelect } = props;
  const { points, speedSeries: series } = track;
  const settings = useSettings();
  const unit = getSpeedUnit(settings);
  const [size, handleLayout] = useLayoutSize();
  const axis = useMemo(
    () => computeSpeedAxis(series, maxSpeedMs, unit),
    [series, maxSpeedMs, unit],
  );
  const timeLabels = useMemo(() => listTimeLabels(series.times), [series]);
  const point =
    selectedIndex === null ? undefined : getChartPoint(points, series.times, selectedIndex);
  const lastIndex = points.length - 1;

  function stepSelection({ nativeEvent }: AccessibilityActionEvent): void {
    const step = Math.ceil(lastIndex / ACCESSIBILITY_STEP_COUNT);
    if (selectedIndex === null) onSelect(0);
    else if (nativeEvent.actionName === 'decrement') onSelect(Math.max(selectedIndex - step, 0));
    else onSelect(Math.min(selectedIndex + step, lastIndex));
  }

  return (
    <View style={styles.chart}>
      <ChartHeading point={point} />
      <View style={styles.row}>
        <View style={styles.speedLabels}>
          <AxisLabels labels={axis.ticks.map(({ value }) => formatNumber(value))} />
        </View>
        <View style={styles.plotColumn}>
          <View
            accessible
            role="slider"
            aria-label="Speed over time"
            aria-valuemin={0}
            aria-valuemax={lastIndex}
            aria-valuenow={selectedIndex ?? 0}
            aria-valuetext={point ? describePointSpeed(point, settings) : 'No point selected'}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={stepSelection}
            onLayout={handleLayout}
            style={styles.plot}
          >
            {size && (
              <SpeedPlot
                series={series}
                axis={axis}
                size={size}
                selectedPoint={point}
                onSelect={onSelect}
              />
            )}
          </View>
          <View style={styles.timeLabels}>
            <AxisLabels labels={timeLabels} />
          </View>
        </View>
      </View>
    </View>
  );
}

/** Centres the first and the last speed label on their grid lines. */
const LABEL_OVERHANG = TYPOGRAPHY.caption.lineHeight / 2 - PLOT_INSET_DP;

const styles = StyleSheet.create({
  chart: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.xs },
  speedLabels: {
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    height: PLOT_HEIGHT + 2 * LABEL_OVERHANG,
    marginTop: -LABEL_OVERHANG,
  },
  plotColumn: { flex: 1 },
  plot: { height: PLOT_HEIGHT },
  timeLabels: { flexDirection: 'row', justifyContent: 'space-between' },
});
