import type { CancelTimeout } from '../platform/clock';
import type { Services } from '../platform/services';
import type { Unsubscribe } from '../platform/subscription';

const KEEP_AWAKE_TAG = 'walk';
/** A working subscription reports as soon as the app returns, or at most 10 s after a step. */
const REPORT_TIMEOUT_MS = 12_000;

/**
 * Reports the step total on a phone that counts only while the app is on screen, and keeps that
 * screen awake. It keeps its subscription while the app is hidden, because the next report then
 * includes any steps that the sensor counted meanwhile. Android ends the subscription without
 * notice when it destroys the activity, so one that stays silent after a return is replaced.
 */
export function watchForegroundSteps(
  { clock, lifecycle, screen, stepCounter }: Services,
  listener: (stepCount: number) => void,
): Unsubscribe {
  let totalCount = 0;
  let cancelTimeout: CancelTimeout | undefined;

  function subscribeToSteps(): Unsubscribe {
    const baseCount = totalCount;
    return stepCounter.watchSteps((stepCount) => {
      cancelTimeout?.();
      totalCount = baseCount + stepCount;
      listener(totalCount);
    });
  }

  let unsubscribeFromSteps = subscribeToSteps();

  function replaceSubscription(): void {
    unsubscribeFromSteps();
    unsubscribeFromSteps = subscribeToSteps();
  }

  screen.setKeepAwake(KEEP_AWAKE_TAG, true);
  const unsubscribeFromLifecycle = lifecycle.subscribe((isForeground) => {
    // A new activity does not inherit the previous one's keep-awake flag.
    screen.setKeepAwake(KEEP_AWAKE_TAG, isForeground);
    cancelTimeout?.();
    if (isForeground) cancelTimeout = clock.scheduleTimeout(replaceSubscription, REPORT_TIMEOUT_MS);
  });

  return () => {
    cancelTimeout?.();
    unsubscribeFromSteps();
    unsubscribeFromLifecycle();
    screen.setKeepAwake(KEEP_AWAKE_TAG, false);
  };
}
