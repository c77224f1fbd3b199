import type { Core } from '../runtime/core';
import { INITIAL_CADENCE, updateCadence } from './cadence';
import { watchForegroundSteps } from './foregroundSteps';
import { readHistoryStepCount } from './stepHistory';
import type { WalkSession } from './walkRepository';
import { computeWalkTotals } from './walkTotals';

export interface RunningWalk {
  getElapsedMs(): number;
  /** Returns the walk so far, with the current weight and step length. */
  summarizeWalk(): WalkSession;
  /** Stops counting, and resolves to the finished walk. */
  finishWalk(): Promise<WalkSession>;
}

/** Counts steps from now on. `onProgress` receives each state that is worth storing. */
export function startRunningWalk(
  { services, settings }: Core,
  onProgress: (walk: WalkSession) => void,
): RunningWalk {
  const { clock, lifecycle, stepCounter } = services;
  const id = services.createUuid();
  const startEpochMs = clock.now();
  const startMonotonicMs = clock.getMonotonicMs();
  let state: WalkSession['state'] = 'recording';
  let stepCount = 0;
  let cadence = INITIAL_CADENCE;

  function getElapsedMs(): number {
    return clock.getMonotonicMs() - startMonotonicMs;
  }

  function summarizeWalk(elapsedMs = getElapsedMs()): WalkSession {
    const progress = { startEpochMs, elapsedMs, stepCount, peakStepsPerS: cadence.peakStepsPerS };
    return { id, state, ...computeWalkTotals(progress, settings.getState()) };
  }

  /** Live reports and the history both give totals. Either can lag, so the higher one counts. */
  function recordStepCount(totalCount: number): void {
    if (totalCount <= stepCount) return;
    stepCount = totalCount;
    cadence = updateCadence(cadence, { elapsedMs: getElapsedMs(), stepCount });
    if (state === 'recording') onProgress(summarizeWalk());
  }

  async function reconcileWithHistory(): Promise<void> {
    const endEpochMs = startEpochMs + getElapsedMs();
    recordStepCount(await readHistoryStepCount(services, startEpochMs, endEpochMs));
  }

  const unsubscribeFromSteps = stepCounter.countsInBackground
    ? stepCounter.watchSteps(recordStepCount)
    : watchForegroundSteps(services, recordStepCount);
  const unsubscribeFromLifecycle = lifecycle.subscribe((isForeground) => {
    onProgress(summarizeWalk());
    if (isForeground) void reconcileWithHistory();
  });

  return {
    getElapsedMs,
    summarizeWalk,
    async finishWalk() {
      const elapsedMs = getElapsedMs();
      state = 'finished';
      unsubscribeFromSteps();
      unsubscribeFromLifecycle();
      await reconcileWithHistory();
      return summarizeWalk(elapsedMs);
    },
  };
}
