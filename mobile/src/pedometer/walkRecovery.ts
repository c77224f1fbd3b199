import type { Services } from '../platform/services';
import type { Core } from '../runtime/core';
import type { RetryingWriter } from '../storage/retryingWriter';
import { formatCount } from '../units/numberFormat';
import { formatTimeOfDay } from '../units/timeFormat';
import { INITIAL_CADENCE, updateCadence } from './cadence';
import { readHistoryStepCount } from './stepHistory';
import type { WalkSession } from './walkRepository';
import { computeWalkTotals } from './walkTotals';

const HISTORY_INTERVAL_MS = 60_000;
/** 40 steps a minute: below a slow walk, and above most movement around a room. */
const MIN_WALKING_STEPS_PER_MS = 40 / 60_000;
/** A wait at a crossing or in a shop is shorter. Walking after a longer rest is another walk. */
const MAX_REST_MS = 10 * 60_000;

interface Continuation {
  endEpochMs: number;
  peakStepsPerS: number;
}

/** Follows the OS's step history from `startEpochMs` to the first long rest or `limitEpochMs`. */
async function findContinuation(
  services: Services,
  startEpochMs: number,
  limitEpochMs: number,
): Promise<Continuation> {
  let endEpochMs = startEpochMs;
  let cadence = INITIAL_CADENCE;
  let stepCount = 0;
  let fromMs = startEpochMs;
  while (fromMs < limitEpochMs && fromMs - endEpochMs < MAX_REST_MS) {
    const toMs = Math.min(fromMs + HISTORY_INTERVAL_MS, limitEpochMs);
    // The instant `fromMs` belongs to the previous interval.
    const intervalCount = await readHistoryStepCount(services, fromMs + 1, toMs);
    if (intervalCount >= MIN_WALKING_STEPS_PER_MS * (toMs - fromMs)) endEpochMs = toMs;
    stepCount += intervalCount;
    cadence = updateCadence(cadence, { elapsedMs: toMs - startEpochMs, stepCount });
    fromMs = toMs;
  }
  return { endEpochMs, peakStepsPerS: cadence.peakStepsPerS };
}

/**
 * iOS often kills a suspended app while the walk goes on in a pocket, so the walk is extended for
 * as long as the history shows walking. Without further steps, it ends with its stored count.
 */
async function completeWalk(
  { services, settings }: Core,
  walk: WalkSession,
  limitEpochMs: number,
): Promise<WalkSession> {
  const startEpochMs = Date.parse(walk.startedAt);
  const storedEpochMs = Date.parse(walk.endedAt);
  const { endEpochMs, peakStepsPerS } = await findContinuation(
    services,
    storedEpochMs,
    limitEpochMs,
  );
  const stepCount = await readHistoryStepCount(services, startEpochMs, endEpochMs);
  if (stepCount <= walk.steps) return { ...walk, state: 'finished' };

  const progress = { startEpochMs, elapsedMs: endEpochMs - startEpochMs, stepCount, peakStepsPerS };
  const totals = computeWalkTotals(progress, settings.getState());
  const maxSpeedMs = Math.max(walk.maxSpeedMs, totals.maxSpeedMs);
  return { ...totals, id: walk.id, state: 'finished', maxSpeedMs };
}

function describeRecovery(walk: WalkSession, hasRecoveredTrip: boolean): string {
  const extent = `${formatCount(walk.steps, 'step')}, counted until ${formatTimeOfDay(walk.endedAt)}`;
  // This toast replaces the one about the trip, so it reports both.
  return hasRecoveredTrip
    ? `Waymeter closed during a trip and a walk. Both were saved to History, the walk with ${extent}.`
    : `Waymeter closed during a walk. It was saved to History with ${extent}.`;
}

/** Resolves to the time at which the user opens the app, which a launch by the OS can precede. */
function waitForOpeningTime({ clock, lifecycle }: Services): Promise<number> {
  if (lifecycle.isForeground()) return Promise.resolve(clock.now());
  return new Promise((resolve) => {
    const unsubscribe = lifecycle.subscribe(() => {
      unsubscribe();
      resolve(clock.now());
    });
  });
}

/**
 * Finishes the walks that an earlier process left running. The query is queued before this function
 * first yields, so its result cannot include a walk that starts after the call.
 */
export async function recoverWalks(core: Core, writer: RetryingWriter<WalkSession>): Promise<void> {
  const [unfinishedWalks, limitEpochMs] = await Promise.all([
    core.walks.listUnfinishedWalks(),
    waitForOpeningTime(core.services),
  ]);
  for (const unfinishedWalk of unfinishedWalks) {
    const walk = await completeWalk(core, unfinishedWalk, limitEpochMs);
    if (await writer.writeUpdate(walk)) {
      core.toasts.showToast({ message: describeRecovery(walk, core.recoveredTrip !== null) });
    }
  }
}
