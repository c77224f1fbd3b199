import type { Core } from './core';

/** Tells the user when a trip was recovered, and when its writes fail and work again. */
export function showTripToasts({ recorder, recoveredTrip, toasts }: Core): void {
  function showWriteFailure(): void {
    toasts.showToast({
      message: 'Could not save the trip. Free some storage and keep Waymeter open.',
      action: { label: 'Retry', onPress: retryWrites },
    });
  }

  async function retryWrites(): Promise<void> {
    if (!(await recorder.flushWrites())) showWriteFailure();
  }

  if (recoveredTrip) {
    toasts.showToast({ message: 'Waymeter closed during a trip. The trip was saved to History.' });
  }
  recorder.store.subscribe((state, previousState) => {
    if (state.isWriteFailing === previousState.isWriteFailing) return;
    if (state.isWriteFailing) showWriteFailure();
    else toasts.showToast({ message: 'Saving works again. Nothing was lost.' });
  });
}
