/** The peak rate is an average over at least this long, because steps are reported in bursts. */
const WINDOW_MS = 10_000;
/** A sprinter's cadence. A higher rate between two samples means that the first was out of date. */
const MAX_STEPS_PER_S = 5;

interface StepSample {
  elapsedMs: number;
  /** The total at `elapsedMs`. */
  stepCount: number;
}

interface Cadence {
  peakStepsPerS: number;
  /** The samples at which a later window can start, oldest first. */
  samples: StepSample[];
}

export const INITIAL_CADENCE: Cadence = {
  peakStepsPerS: 0,
  samples: [{ elapsedMs: 0, stepCount: 0 }],
};

/** Returns null if `durationMs` is 0, or too short for anyone to take `stepCount` steps. */
export function computeStepsPerS(stepCount: number, durationMs: number): number | null {
  const stepsPerS = (1000 * stepCount) / durationMs;
  return stepsPerS <= MAX_STEPS_PER_S ? stepsPerS : null;
}

function computeRateBetween(start: StepSample, end: StepSample): number | null {
  return computeStepsPerS(end.stepCount - start.stepCount, end.elapsedMs - start.elapsedMs);
}

/**
 * Tracks the highest step rate over `WINDOW_MS`. A window starts and ends at a sample, so a batch
 * of steps is spread over the whole time since the previous sample.
 */
export function updateCadence({ peakStepsPerS, samples }: Cadence, sample: StepSample): Cadence {
  const candidates = samples.filter((start) => computeRateBetween(start, sample) !== null);
  const windowStart = candidates.findLast(
    (start) => sample.elapsedMs - start.elapsedMs >= WINDOW_MS,
  );
  if (!windowStart) return { peakStepsPerS, samples: [...candidates, sample] };
  return {
    peakStepsPerS: Math.max(peakStepsPerS, computeRateBetween(windowStart, sample) ?? 0),
    samples: [...candidates.slice(candidates.indexOf(windowStart)), sample],
  };
}
