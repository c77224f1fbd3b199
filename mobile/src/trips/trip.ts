import { format } from 'date-fns/format';
import type { HistoryRecord } from '../storage/recordTable';

export interface Trip extends HistoryRecord {
  name: string;
  state: 'recording' | 'paused' | 'finished';
  /** The straight-line estimate over stretches without a usable signal. Not in `distanceM`. */
  gapDistanceM: number;
  avgSpeedMs: number;
  movingAvgMs: number;
  movingS: number;
  idleS: number;
  pausedS: number;
  pointCount: number;
}

/** A shorter estimate is within the error of the fixes around the gap. */
const MIN_SHOWN_GAP_DISTANCE_M = 50;

export function hasGapEstimate(trip: Trip): boolean {
  return trip.gapDistanceM >= MIN_SHOWN_GAP_DISTANCE_M;
}

/** The stopwatch time, which excludes pauses. */
export function getRecordingS(trip: Trip): number {
  return trip.movingS + trip.idleS;
}

function getDayPeriod(hour: number): string {
  if (hour < 5 || hour >= 22) return 'night';
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

/** Example: `Friday evening trip`. */
export function createTripName(start: Date): string {
  return `${format(start, 'EEEE')} ${getDayPeriod(start.getHours())} trip`;
}
