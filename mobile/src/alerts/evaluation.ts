import { SIGNAL_TIMEOUT_MS } from '../tracking/signal';
import type { LiveReading } from '../trips/liveReading';
import { isStationary } from '../trips/stationary';
import {
  findBreachedBound,
  findCautionSpeedMs,
  includesBound,
  isAbove,
  isSameBound,
  type Bound,
} from './bounds';

interface AlertState {
  /** Null for the top speed. */
  activeLimitId: string | null;
  kind: Bound['kind'];
  /** Epoch milliseconds. */
  since: number;
  limitSpeedMs: number;
}

export interface Evaluation {
  alert: AlertState | null;
  /** The maximum that the speed is approaching. Null during an alert. */
  cautionSpeedMs: number | null;
  /** The monotonic time at which `alert` ends. Null until the speed is back inside the limit. */
  clearAtMs: number | null;
  /** The minima that the speed has exceeded since Start or Resume. */
  armedMinima: Bound[];
  /** Whether the reading's speed of 0 may stand for a missing speed. */
  isSpeedUnknown: boolean;
  fixMonotonicMs: number;
}

interface EvaluationInput {
  reading: LiveReading;
  isRecording: boolean;
  /** In priority order. */
  bounds: Bound[];
  monotonicMs: number;
  epochMs: number;
}

/** An alert outlasts its breach by this time, so that a speed near the limit does not flicker. */
const CLEAR_DELAY_MS = 2000;

/** An older fix is from a late batch, and the driver may have corrected the speed since. */
const MAX_FIX_AGE_MS = 2000;

export const INITIAL_EVALUATION: Evaluation = {
  alert: null,
  cautionSpeedMs: null,
  clearAtMs: null,
  armedMinima: [],
  isSpeedUnknown: true,
  fixMonotonicMs: -Infinity,
};

const NO_ALERT = { alert: null, clearAtMs: null };

function getAlertBound({ kind, activeLimitId, limitSpeedMs }: AlertState): Bound {
  return { kind, limitId: activeLimitId, speedMs: limitSpeedMs };
}

function applySignalLoss({ armedMinima }: Evaluation): Evaluation {
  return { ...INITIAL_EVALUATION, armedMinima };
}

function updateAlert(
  { alert, clearAtMs }: Evaluation,
  breachedBound: Bound | undefined,
  { reading, bounds, monotonicMs, epochMs }: EvaluationInput,
): Pick<Evaluation, 'alert' | 'clearAtMs'> {
  if (breachedBound) {
    const isFixLate = monotonicMs - reading.fixMonotonicMs > MAX_FIX_AGE_MS;
    if (!alert && isFixLate) return NO_ALERT;
    const { kind, limitId: activeLimitId, speedMs: limitSpeedMs } = breachedBound;
    const since = alert && isSameBound(getAlertBound(alert), breachedBound) ? alert.since : epochMs;
    return { alert: { activeLimitId, kind, since, limitSpeedMs }, clearAtMs: null };
  }

  // Switching off, editing or deleting the rule ends its alert without the delay.
  if (!alert || !includesBound(bounds, getAlertBound(alert))) return NO_ALERT;
  const deadlineMs = clearAtMs ?? reading.fixMonotonicMs + CLEAR_DELAY_MS;
  return monotonicMs < deadlineMs ? { alert, clearAtMs: deadlineMs } : NO_ALERT;
}

function evaluateReading(previous: Evaluation, input: EvaluationInput): Evaluation {
  const { reading, bounds } = input;
  const { speedMs, fixMonotonicMs } = reading;
  const armedMinima = bounds
    .filter((bound) => bound.kind === 'under')
    .filter(
      (bound) => isAbove(speedMs, bound.speedMs) || includesBound(previous.armedMinima, bound),
    );
  // Network fixes in a tunnel, and the first satellite fixes after it, read 0 at any speed.
  const isSpeedUnknown = speedMs === 0 && (previous.isSpeedUnknown || !isStationary(reading));

  const breachedBound = findBreachedBound(bounds, isSpeedUnknown ? [] : armedMinima, speedMs);
  const { alert, clearAtMs } = updateAlert(previous, breachedBound, input);
  const cautionSpeedMs = alert || breachedBound ? null : findCautionSpeedMs(bounds, speedMs);
  return { alert, cautionSpeedMs, clearAtMs, armedMinima, isSpeedUnknown, fixMonotonicMs };
}

/** Applies the alert rules to the current reading. It may be called at any rate. */
export function evaluateAlert(previous: Evaluation, input: EvaluationInput): Evaluation {
  const { fixMonotonicMs, signal } = input.reading;
  if (!input.isRecording) return INITIAL_EVALUATION;
  if (signal === 'none' || input.monotonicMs - fixMonotonicMs >= SIGNAL_TIMEOUT_MS) {
    return applySignalLoss(previous);
  }

  // A locked Android phone runs no timers, so the fix after a signal loss may be its only evidence.
  const followsSignalLoss = fixMonotonicMs - previous.fixMonotonicMs >= SIGNAL_TIMEOUT_MS;
  return evaluateReading(followsSignalLoss ? applySignalLoss(previous) : previous, input);
}
