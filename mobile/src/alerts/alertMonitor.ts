import { createStore } from 'zustand/vanilla';
import type { CancelTimeout } from '../platform/clock';
import type { Core } from '../runtime/core';
import type { ReadonlyStore } from '../storage/readonlyStore';
import { listBounds } from './bounds';
import { evaluateAlert, INITIAL_EVALUATION, type Evaluation } from './evaluation';

export interface AlertMonitor {
  store: ReadonlyStore<Evaluation>;
  /** Plays the tone and vibrates, each if switched on, and resolves to whether neither failed. */
  playAlert(): Promise<boolean>;
}

const TONE_INTERVAL_MS = 3000;

/**
 * A locked Android phone runs no timers, so a tone plays with the fix nearest to its due time.
 * Otherwise a fix that is slightly early would delay the tone by a whole fix interval.
 */
const BACKGROUND_TONE_TOLERANCE_MS = 500;

/** Evaluates the limits whenever their inputs change, and repeats the tone during an alert. */
export function startAlertMonitor({ services, recorder, limits, settings }: Core): AlertMonitor {
  const { alertOutput, clock, lifecycle, logError } = services;
  const { setState, ...store } = createStore(() => INITIAL_EVALUATION);
  let nextToneMs = -Infinity;
  let cancelTimeout: CancelTimeout | undefined;

  async function playAlert(): Promise<boolean> {
    const { sound, vibrate } = settings.getState();
    try {
      await Promise.all([sound && alertOutput.playTone(), vibrate && alertOutput.vibrate()]);
      return true;
    } catch (error) {
      logError('The alert tone or vibration failed', error);
      return false;
    }
  }

  function playAlertIfDue(monotonicMs: number): void {
    const toleranceMs = lifecycle.isForeground() ? 0 : BACKGROUND_TONE_TOLERANCE_MS;
    if (monotonicMs < nextToneMs - toleranceMs) return;
    nextToneMs = Math.max(nextToneMs, monotonicMs) + TONE_INTERVAL_MS;
    void playAlert();
  }

  function checkLimits(): void {
    const recorderState = recorder.store.getState();
    const monotonicMs = clock.getMonotonicMs();
    const evaluation = evaluateAlert(store.getState(), {
      reading: recorderState,
      isRecording: recorderState.trip?.state === 'recording',
      bounds: listBounds(limits.getState(), settings.getState().topSpeedMs),
      monotonicMs,
      epochMs: clock.now(),
    });
    setState(evaluation);

    cancelTimeout?.();
    if (!evaluation.alert) return;
    playAlertIfDue(monotonicMs);
    const nextCheckMs = Math.min(nextToneMs, evaluation.clearAtMs ?? Infinity);
    cancelTimeout = clock.scheduleTimeout(checkLimits, nextCheckMs - monotonicMs);
  }

  // Listeners run synchronously, so React renders a speed and its alert in one commit.
  recorder.store.subscribe(checkLimits);
  limits.subscribe(checkLimits);
  settings.subscribe(checkLimits);
  return { store, playAlert };
}
