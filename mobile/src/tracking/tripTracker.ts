import { addDistance, createDistanceState, type DistanceState } from './distance';
import {
  filterFirstFix,
  INITIAL_FIRST_FIX,
  RESOLVED_FIRST_FIX,
  type FirstFixState,
} from './firstFix';
import { isAccurate, normalizeFix, type Fix } from './fix';
import { closeGap, createGapState, extendGap, type GapState, type GapUpdate } from './gapEstimate';
import { createMaxSpeedState, updateMaxSpeed, type MaxSpeedState } from './maxSpeed';
import { INITIAL_SPEED, resolveSpeed, type SpeedState } from './speed';
import { IDLE_SPEED_MS } from './thresholds';
import { advanceTimeline, INITIAL_TIMELINE, type TimedFix, type TimelineState } from './timeline';
import { createTrackPoint, type TrackPoint } from './trackPoint';
import {
  INITIAL_VALIDATION,
  isInGap,
  validateFix,
  type ValidationState,
  type ValidFix,
} from './validation';

export interface TrackTotals {
  distanceM: number;
  gapDistanceM: number;
  maxSpeedMs: number;
  movingS: number;
}

/** Opaque outside this directory: read it with `getTrackTotals`. */
export interface TrackerState {
  readonly timeline: TimelineState;
  readonly firstFix: FirstFixState;
  readonly validation: ValidationState;
  readonly speed: SpeedState;
  readonly distance: DistanceState;
  readonly gap: GapState;
  readonly maxSpeed: MaxSpeedState;
  readonly movingS: number;
  /** The segment of the newest point; -1 before the first point. */
  readonly segmentIndex: number;
  readonly isSegmentEstimated: boolean;
}

interface TrackerUpdate {
  state: TrackerState;
  /** The points to store, oldest first. */
  points: TrackPoint[];
}

const ZERO_TOTALS: TrackTotals = { distanceM: 0, gapDistanceM: 0, maxSpeedMs: 0, movingS: 0 };

function createStateFromTotals(totals: TrackTotals): TrackerState {
  return {
    timeline: INITIAL_TIMELINE,
    firstFix: INITIAL_FIRST_FIX,
    validation: INITIAL_VALIDATION,
    speed: INITIAL_SPEED,
    distance: createDistanceState(totals.distanceM),
    gap: createGapState(totals.gapDistanceM),
    maxSpeed: createMaxSpeedState(totals.maxSpeedMs),
    movingS: totals.movingS,
    segmentIndex: -1,
    isSegmentEstimated: false,
  };
}

function trackEach<T>(
  initialState: TrackerState,
  fixes: readonly T[],
  track: (state: TrackerState, fix: T) => TrackerUpdate,
): TrackerUpdate {
  let state = initialState;
  const points: TrackPoint[] = [];
  for (const fix of fixes) {
    const update = track(state, fix);
    state = update.state;
    points.push(...update.points);
  }
  return { state, points };
}

/** The estimated points of one gap form a segment of their own. */
function applyGapUpdate(state: TrackerState, { state: gap, usedFixes }: GapUpdate): TrackerUpdate {
  if (usedFixes.length === 0) {
    return { state: { ...state, gap }, points: [] };
  }
  const segmentIndex = state.segmentIndex + (state.isSegmentEstimated ? 0 : 1);
  return {
    state: { ...state, gap, segmentIndex, isSegmentEstimated: true },
    points: usedFixes.map((fix) => createTrackPoint(fix, segmentIndex)),
  };
}

function trackValidFix(previous: TrackerState, fix: ValidFix): TrackerUpdate {
  const { state, points } = applyGapUpdate(previous, closeGap(previous.gap, fix));
  const { state: speed, sample } = resolveSpeed(state.speed, fix);
  const segmentIndex = state.segmentIndex + (fix.transition === 'continuous' ? 0 : 1);
  return {
    state: {
      ...state,
      speed,
      distance: addDistance(state.distance, sample),
      maxSpeed: updateMaxSpeed(state.maxSpeed, sample),
      movingS: state.movingS + (sample.speedMs >= IDLE_SPEED_MS ? sample.intervalS : 0),
      segmentIndex,
      isSegmentEstimated: false,
    },
    points: [...points, createTrackPoint(sample, segmentIndex)],
  };
}

function trackTimedFix(state: TrackerState, fix: TimedFix): TrackerUpdate {
  if (isAccurate(fix)) {
    const { state: validation, validFixes } = validateFix(state.validation, fix);
    return trackEach({ ...state, validation }, validFixes, trackValidFix);
  }
  // Outside a gap, the next valid fix measures this stretch.
  return isInGap(state.validation, fix)
    ? applyGapUpdate(state, extendGap(state.gap, fix))
    : { state, points: [] };
}

export function createTrackerState(): TrackerState {
  return createStateFromTotals(ZERO_TOTALS);
}

/**
 * Adds one fix to a trip. Its point is returned at once, except for a fix that later ones must
 * confirm, such as the first after Start or Resume.
 */
export function trackFix(state: TrackerState, fix: Fix): TrackerUpdate {
  const normalizedFix = normalizeFix(fix);
  if (normalizedFix === null) {
    return { state, points: [] };
  }
  const { state: timeline, timedFix } = advanceTimeline(state.timeline, normalizedFix);
  if (timedFix === null) {
    return { state: { ...state, timeline }, points: [] };
  }
  const { state: firstFix, fixes } = filterFirstFix(state.firstFix, timedFix);
  return trackEach({ ...state, timeline, firstFix }, fixes, trackTimedFix);
}

/** The totals never decrease and need no flush: they are final after every fix. */
export function getTrackTotals(state: TrackerState): TrackTotals {
  return {
    distanceM: state.distance.totalM,
    gapDistanceM: state.gap.totalM,
    maxSpeedMs: state.maxSpeed.maxSpeedMs,
    movingS: state.movingS,
  };
}

/**
 * For Pause: the next fix starts a new segment and adds no distance, gap distance or moving time.
 */
export function endSegment(state: TrackerState): TrackerState {
  const { timeline, segmentIndex } = state;
  return { ...createStateFromTotals(getTrackTotals(state)), timeline, segmentIndex };
}

/** Continues a trip from its last stored point after the process has restarted. */
export function restoreTrackerState(
  totals: TrackTotals,
  lastPoint: TrackPoint | null,
): TrackerState {
  const state = createStateFromTotals(totals);
  if (lastPoint === null) {
    return state;
  }
  const update = trackFix({ ...state, firstFix: RESOLVED_FIRST_FIX }, lastPoint);
  return { ...update.state, segmentIndex: lastPoint.segmentIndex };
}
