import type { Core } from './core';
import { showWriteToasts } from './writeToasts';

/** Tells the user when a trip was recovered, and when its writes fail and work again. */
export function showTripToasts({ recorder, recoveredTrip, toasts }: Core): void {
  if (recoveredTrip) {
    toasts.showToast({ message: 'Waymeter closed during a trip. The trip was saved to History.' });
  }
  showWriteToasts(toasts, 'trip', recorder);
}
