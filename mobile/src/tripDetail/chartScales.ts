import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { isEstimatedPoint } from '../tracking/trackPoint';
import type { Size } from '../units/size';
import { convertFromSi, convertToSi, type DisplayUnit } from '../units/units';
import { getTimeRange, type SpeedSeries } from './speedSeries';

/** d3 returns about this many intervals. */
const SPEED_TICK_COUNT = 3;
/** In the user's unit. A lower top would need fractional ticks. */
const MIN_AXIS_SPEED = 3;
/** A point further above the trip's confirmed maximum is a fault, and would flatten the chart. */
const MAX_PEAK_RATIO = 1.25;
/** Room for the line's width and the cursor at the edges of the plot. */
export const PLOT_INSET_DP = 6;

export interface SpeedAxis {
  topSpeedMs: number;
  ticks: { value: number; speedMs: number }[];
}

export interface ChartScales {
  /** From epoch milliseconds to dp. */
  time: ScaleLinear<number, number>;
  /** From m/s to dp. */
  speed: ScaleLinear<number, number>;
}

/** Returns an axis from 0 whose ticks are round numbers in `unit`. */
export function computeSpeedAxis(
  series: SpeedSeries,
  maxSpeedMs: number,
  unit: DisplayUnit,
): SpeedAxis {
  const limitMs = maxSpeedMs > 0 ? maxSpeedMs * MAX_PEAK_RATIO : Infinity;
  // The maximum does not cover estimated points, which can be most of a flight.
  const speedsMs = series.lines
    .flat()
    .map((point) => (isEstimatedPoint(point) ? point.speedMs : Math.min(point.speedMs, limitMs)));
  const peak = Math.max(convertFromSi(Math.max(...speedsMs), unit), MIN_AXIS_SPEED);
  const values = scaleLinear().domain([0, peak]).nice(SPEED_TICK_COUNT).ticks(SPEED_TICK_COUNT);
  return {
    topSpeedMs: convertToSi(Math.max(peak, ...values), unit),
    ticks: values.map((value) => ({ value, speedMs: convertToSi(value, unit) })),
  };
}

export function createChartScales(series: SpeedSeries, axis: SpeedAxis, size: Size): ChartScales {
  const right = size.width - PLOT_INSET_DP;
  const bottom = size.height - PLOT_INSET_DP;
  return {
    time: scaleLinear(getTimeRange(series.times), [PLOT_INSET_DP, right]),
    speed: scaleLinear([0, axis.topSpeedMs], [bottom, PLOT_INSET_DP]).clamp(true),
  };
}
