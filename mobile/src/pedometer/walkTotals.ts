import type { Settings } from '../settings/settings';
import { computeStepsPerS } from './cadence';
import type { WalkSession } from './walkRepository';

const KCAL_PER_STEP_PER_KG = 0.0005;

interface WalkProgress {
  startEpochMs: number;
  elapsedMs: number;
  stepCount: number;
  peakStepsPerS: number;
}

export function computeWalkTotals(
  { startEpochMs, elapsedMs, stepCount, peakStepsPerS }: WalkProgress,
  { stepLengthM, weightKg }: Pick<Settings, 'stepLengthM' | 'weightKg'>,
): Omit<WalkSession, 'id' | 'state'> {
  // The average is the maximum of a walk that is too short to have a peak.
  const averageStepsPerS = computeStepsPerS(stepCount, elapsedMs) ?? 0;
  return {
    startedAt: new Date(startEpochMs).toISOString(),
    endedAt: new Date(startEpochMs + elapsedMs).toISOString(),
    elapsedS: Math.floor(elapsedMs / 1000),
    steps: stepCount,
    distanceM: stepCount * stepLengthM,
    kcal: stepCount * weightKg * KCAL_PER_STEP_PER_KG,
    maxSpeedMs: Math.max(peakStepsPerS, averageStepsPerS) * stepLengthM,
  };
}
