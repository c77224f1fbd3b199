import type { WalkSession } from '../pedometer/walkRepository';
import type { HistoryRecord } from '../storage/recordTable';
import { getRecordingS, hasGapEstimate, type Trip } from '../trips/trip';
import { formatCount, joinQuantity } from '../units/numberFormat';
import { formatDistance, formatSpeed } from '../units/quantityFormat';
import { formatDuration, formatShortDateTime } from '../units/timeFormat';
import type { UnitPreferences } from '../units/units';

export interface RowText {
  title: string;
  date: string;
  distance: string;
  durationAndSpeed: string;
  gapEstimate?: string;
}

function describeRecord(
  record: HistoryRecord,
  durationS: number,
  preferences: UnitPreferences,
): Omit<RowText, 'title'> {
  const maxSpeed = joinQuantity(formatSpeed(record.maxSpeedMs, preferences));
  return {
    date: formatShortDateTime(record.startedAt),
    distance: joinQuantity(formatDistance(record.distanceM, preferences)),
    durationAndSpeed: `${formatDuration(durationS)} · max ${maxSpeed}`,
  };
}

export function describeGapEstimate(trip: Trip, preferences: UnitPreferences): string {
  const distance = joinQuantity(formatDistance(trip.gapDistanceM, preferences));
  return `+ ${distance} without signal (estimated)`;
}

export function describeTrip(trip: Trip, preferences: UnitPreferences): RowText {
  return {
    title: trip.name,
    ...describeRecord(trip, getRecordingS(trip), preferences),
    gapEstimate: hasGapEstimate(trip) ? describeGapEstimate(trip, preferences) : undefined,
  };
}

export function describeWalk(walk: WalkSession, preferences: UnitPreferences): RowText {
  return {
    title: formatCount(walk.steps, 'step'),
    ...describeRecord(walk, walk.elapsedS, preferences),
  };
}
