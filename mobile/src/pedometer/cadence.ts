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
  /** The highest rate of any window, or null until the first window is complete. */
  windowPeakStepsPerS: number | null;
  /** The samples at which a later window can start, oldest first. */
  samples: StepSample[];
}

export const INITIAL_CADENCE: Cadence = {
  windowPeakStepsPerS: null,
  samples: [{ elapsedMs: 0, stepCount: 0 }],
};

/** Returns steps per second: Infinity for a count that rises in no time. */
function computeRate(start: StepSample, end: StepSample): number {
  return (1000 * (end.stepCount - start.stepCount)) / (end.elapsedMs - start.elapsedMs);
}

/**
 * Tracks the highest step rate over `WINDOW_MS`. A window starts and ends at a sample, so a batch
 * of steps is spread over the whole time since the previous sample.
 */
export function updateCadence(cadence: Cadence, sample: StepSample): Cadence {
  const candidates = cadence.samples.filter(
    (start) => computeRate(start, sample) <= MAX_STEPS_PER_S,
  );
  const windowStart = candidates.findLast(
    (start) => sample.elapsedMs - start.elapsedMs >= WINDOW_MS,
  );
  if (!windowStart) return { ...cadence, samples: [...candidates, sample] };
  return {
    windowPeakStepsPerS: Math.max(
      cadence.windowPeakStepsPerS ?? 0,
      computeRate(windowStart, sample),
    ),
    samples: [...candidates.slice(candidates.indexOf(windowStart)), sample],
  };
}

/** Until the samples span one window, their average rate is the peak. */
export function getPeakStepsPerS({ windowPeakStepsPerS, samples }: Cadence): number {
  const [firstSample, ...laterSamples] = samples;
  const lastSample = laterSamples.at(-1);
  const averageStepsPerS = firstSample && lastSample ? computeRate(firstSample, lastSample) : 0;
  return windowPeakStepsPerS ?? averageStepsPerS;
}
