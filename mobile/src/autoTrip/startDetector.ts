import type { Fix } from '../tracking/fix';
import { SIGNAL_TIMEOUT_MS } from '../tracking/signal';
import type { LiveReading } from '../trips/liveReading';
import { isStationary } from '../trips/stationary';
import { UNOBSERVED_TIMEOUT_S } from './stopDetector';

type Motion = 'fast' | 'stationary' | 'other';

export interface StartDetector {
  motion: Motion;
  /** The fixes of the last `MIN_RUN_DURATION_MS` that show `motion` without a break. */
  fixes: Fix[];
  /** True from a Stop on the move until the phone has been idle. */
  isSuppressed: boolean;
}

/** Faster than a walk. */
const START_SPEED_MS = 3;

/** A speed spike, or a missing speed that reads 0, is shorter than this. */
const MIN_RUN_DURATION_MS = 5000;

export function createStartDetector({ isSuppressed }: { isSuppressed: boolean }): StartDetector {
  return { motion: 'other', fixes: [], isSuppressed };
}

function classifyMotion(reading: LiveReading): Motion {
  if (reading.speedMs > START_SPEED_MS) return 'fast';
  return isStationary(reading) ? 'stationary' : 'other';
}

function spansMinDuration(fixes: Fix[]): boolean {
  return (fixes.at(-1)?.t ?? 0) - (fixes[0]?.t ?? 0) >= MIN_RUN_DURATION_MS;
}

function appendFix(previousFixes: Fix[], fix: Fix): Fix[] {
  const fixes = [...previousFixes, fix];
  while (spansMinDuration(fixes.slice(1))) fixes.shift();
  return fixes;
}

/** Adds a reading that was taken without a trip. A repeated fix changes nothing. */
export function updateStartDetector(detector: StartDetector, reading: LiveReading): StartDetector {
  const { fix } = reading;
  const previousFix = detector.fixes.at(-1);
  if (!fix || fix === previousFix) return detector;

  const motion = classifyMotion(reading);
  const intervalMs = fix.t - (previousFix ?? fix).t;
  const continuesRun =
    motion === detector.motion && intervalMs > 0 && intervalMs < SIGNAL_TIMEOUT_MS;
  const fixes = continuesRun ? appendFix(detector.fixes, fix) : [fix];

  // The receiver is off while the app is closed, so the idle period may never have been observed.
  const hasBeenIdle =
    (motion === 'stationary' && spansMinDuration(fixes)) ||
    intervalMs >= UNOBSERVED_TIMEOUT_S * 1000;
  return { motion, fixes, isSuppressed: detector.isSuppressed && !hasBeenIdle };
}

export function shouldStartTrip({ motion, fixes, isSuppressed }: StartDetector): boolean {
  return !isSuppressed && motion === 'fast' && spansMinDuration(fixes);
}
