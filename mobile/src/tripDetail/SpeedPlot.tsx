import { area } from 'd3-shape';
import { memo, useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
  type ComposedGesture,
  type PanGestureConfig,
  type TapGestureConfig,
} from 'react-native-gesture-handler';
import { Circle, G, Line, Path, Svg } from 'react-native-svg';
import { useColors } from '../theme/useColors';
import { isEstimatedPoint, type TrackPoint } from '../tracking/trackPoint';
import { getKnownSpeedMs } from '../trips/storedPoints';
import type { Size } from '../units/size';
import { createChartScales, type ChartScales, type SpeedAxis } from './chartScales';
import { findNearestIndex, type SpeedSeries } from './speedSeries';

/** A drag selects once it is this far sideways, unless it was twice as far up or down first. */
const DRAG_THRESHOLD_DP = 5;
const GESTURE_OPTIONS = { disableReanimated: true, touchAction: 'pan-y' } as const;

interface SpeedPlotProps {
  series: SpeedSeries;
  axis: SpeedAxis;
  size: Size;
  selectedPoint: TrackPoint | undefined;
  onSelect(pointIndex: number): void;
}

/** Reports a tap or a horizontal drag, and leaves a vertical drag to the scroll view. */
function useSelectionGesture(onTouch: (event: { x: number }) => void): ComposedGesture {
  // A new configuration object resets its handler, and a drag renders on every move.
  const { panConfig, tapConfig } = useMemo(
    (): { panConfig: PanGestureConfig; tapConfig: TapGestureConfig } => ({
      panConfig: {
        ...GESTURE_OPTIONS,
        testID: 'chart-pan',
        activeOffsetX: [-DRAG_THRESHOLD_DP, DRAG_THRESHOLD_DP],
        failOffsetY: [-2 * DRAG_THRESHOLD_DP, 2 * DRAG_THRESHOLD_DP],
        onActivate: onTouch,
        onUpdate: onTouch,
      },
      tapConfig: {
        ...GESTURE_OPTIONS,
        maxDistance: 2 * DRAG_THRESHOLD_DP,
        onActivate: onTouch,
      },
    }),
    [onTouch],
  );
  return useCompetingGestures(usePanGesture(panConfig), useTapGesture(tapConfig));
}

/** Memoized, so that a drag redraws only the cursor. */
const SpeedLines = memo(function SpeedLines({
  series,
  axis,
  scales,
}: Pick<SpeedPlotProps, 'series' | 'axis'> & { scales: ChartScales }): ReactElement {
  const colors = useColors();
  const buildArea = area<TrackPoint>()
    .x((vertex) => scales.time(vertex.t))
    .y0(scales.speed(0))
    .y1((vertex) => scales.speed(vertex.speedMs));
  const buildLine = buildArea.lineY1();
  const measuredLines = series.lines.filter((line) => !line.some(isEstimatedPoint));
  const estimatedLines = series.lines.filter((line) => line.some(isEstimatedPoint));
  return (
    <>
      {axis.ticks.map(({ value, speedMs }) => {
        const y = scales.speed(speedMs);
        return <Line key={value} x2="100%" y1={y} y2={y} stroke={colors.divider} />;
      })}
      <Path
        d={measuredLines.map((line) => buildArea(line)).join('')}
        fill={colors.accent}
        fillOpacity={0.12}
      />
      <G
        fill="none"
        stroke={colors.accent}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path testID="speed-line" d={measuredLines.map((line) => buildLine(line)).join('')} />
        <Path
          testID="estimated-speed-line"
          d={estimatedLines.map((line) => buildLine(line)).join('')}
          strokeDasharray={[0.1, 4]}
        />
      </G>
    </>
  );
});

function Cursor({ point, scales }: { point: TrackPoint; scales: ChartScales }): ReactElement {
  const colors = useColors();
  const x = scales.time(point.t);
  const y = scales.speed(point.speedMs);
  return (
    <>
      <Line x1={x} x2={x} y2="100%" stroke={colors.warning} />
      {getKnownSpeedMs(point) !== null && (
        <Circle cx={x} cy={y} r={5} fill={colors.warning} stroke={colors.page} strokeWidth={2} />
      )}
    </>
  );
}

export function SpeedPlot(props: SpeedPlotProps): ReactElement {
  const { series, axis, size, selectedPoint, onSelect } = props;
  const scales = useMemo(() => createChartScales(series, axis, size), [series, axis, size]);
  const handleTouch = useCallback(
    ({ x }: { x: number }) => onSelect(findNearestIndex(series.times, scales.time.invert(x))),
    [onSelect, scales, series],
  );
  const gesture = useSelectionGesture(handleTouch);
  return (
    <GestureDetector gesture={gesture}>
      <View style={StyleSheet.absoluteFill}>
        <Svg {...size} aria-hidden>
          <SpeedLines series={series} axis={axis} scales={scales} />
          {selectedPoint && <Cursor point={selectedPoint} scales={scales} />}
        </Svg>
      </View>
    </GestureDetector>
  );
}
