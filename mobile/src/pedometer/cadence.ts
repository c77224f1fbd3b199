/** The peak rate is an average over at least this long, because steps are reported in bursts. */
const WINDOW_MS = 10_000;
/** A sprinter's cadence. A higher rate between two samples means that the first was out of date. */
const MAX_STEPS_PER_S = 5;

interface StepSample {
  elapsedMs: number;
  /** The total at `elapsedMs`. */
  stepCount: number;
}

export interface Cadence {
  peakStepsPerS: number;
  /** The samples at which a later window can start, oldest first. */
  samples: StepSample[];
}

export const INITIAL_CADENCE: Cadence = {
  peakStepsPerS: 0,
  samples: [{ elapsedMs: 0, stepCount: 0 }],
};

function isPlausibleInterval(start: StepSample, end: StepSample): boolean {
  const durationS = (end.elapsedMs - start.elapsedMs) / 1000;
  return end.stepCount - start.stepCount <= MAX_STEPS_PER_S * durationS;
}

/**
 * Tracks the highest step rate over `WINDOW_MS`. A window starts and ends at a sample, so a batch
 * of steps is spread over the whole time since the previous sample.
 */
export function updateCadence(cadence: Cadence, sample: StepSample): Cadence {
  const candidates = cadence.samples.filter((start) => isPlausibleInterval(start, sample));
  const windowStart =
    candidates.findLast((start) => sample.elapsedMs - start.elapsedMs >= WINDOW_MS) ??
    candidates[0] ??
    sample;
  const durationS = Math.max(WINDOW_MS, sample.elapsedMs - windowStart.elapsedMs) / 1000;
  const stepsPerS = (sample.stepCount - windowStart.stepCount) / durationS;
  return {
    peakStepsPerS: Math.max(cadence.peakStepsPerS, stepsPerS),
    samples: [...candidates.filter((start) => start.elapsedMs >= windowStart.elapsedMs), sample],
  };
}
