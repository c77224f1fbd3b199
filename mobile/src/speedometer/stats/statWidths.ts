import type { MetricId } from '../../metrics/metrics';
import { TYPOGRAPHY } from '../../theme/tokens';
import type { Quantity } from '../../units/numberFormat';
import { estimateWidthEm } from '../textMetrics';

const WIDEST_SPEED = { value: '1,260.00', unit: 'km/h' };
const WIDEST_DURATION = { value: '99:59:59' };

/** Each stat has room for its widest value, so that the columns stay in place during a trip. */
const WIDEST_QUANTITIES = {
  distance: { value: '9,999.99', unit: 'km' },
  odometer: { value: '999,999.99', unit: 'km' },
  stopwatch: WIDEST_DURATION,
  movingTime: WIDEST_DURATION,
  clock: { value: '12:59 pm' },
  averageSpeed: WIDEST_SPEED,
  movingSpeed: WIDEST_SPEED,
  maxSpeed: WIDEST_SPEED,
  heading: { value: 'NW 315°' },
  altitude: { value: '45,000', unit: 'm' },
  latitude: { value: '89.99999° N' },
  longitude: { value: '179.99999° W' },
} satisfies Partial<Record<MetricId | 'clock', Quantity>>;

export type StatId = keyof typeof WIDEST_QUANTITIES;

export function isStatId(widget: string): widget is StatId {
  return widget in WIDEST_QUANTITIES;
}

/** Returns the width in dp that the stat needs at a text scale of 1. */
export function getStatWidth(id: StatId): number {
  const { value, unit }: Quantity = WIDEST_QUANTITIES[id];
  const unitWidth = unit ? estimateWidthEm(` ${unit}`) * TYPOGRAPHY.caption.fontSize : 0;
  return estimateWidthEm(value) * TYPOGRAPHY.measurement.fontSize + unitWidth;
}
