import type { Settings } from '../settings/settings';
import { getPeakStepsPerS, type Cadence } from './cadence';
import type { WalkSession } from './walkRepository';

const KCAL_PER_STEP_PER_KG = 0.0005;

interface WalkProgress {
  startEpochMs: number;
  elapsedMs: number;
  stepCount: number;
  cadence: Cadence;
}

export function computeWalkTotals(
  { startEpochMs, elapsedMs, stepCount, cadence }: WalkProgress,
  { stepLengthM, weightKg }: Pick<Settings, 'stepLengthM' | 'weightKg'>,
): Omit<WalkSession, 'id' | 'state'> {
  return {
    startedAt: new Date(startEpochMs).toISOString(),
    endedAt: new Date(startEpochMs + elapsedMs).toISOString(),
    elapsedS: Math.floor(elapsedMs / 1000),
    steps: stepCount,
    distanceM: stepCount * stepLengthM,
    kcal: stepCount * weightKg * KCAL_PER_STEP_PER_KG,
    maxSpeedMs: getPeakStepsPerS(cadence) * stepLengthM,
  };
}
