import type { Core } from '../runtime/core';

const POLL_INTERVAL_MS = 3000;

/**
 * Rereads the permissions when the app returns from Settings. It also polls while no fix arrives,
 * because Android's quick settings switch location without sending the app to the background.
 */
export function monitorAccess({ services, access, recorder }: Core): void {
  const { clock, lifecycle } = services;

  function pollAccess(): void {
    clock.scheduleTimeout(pollAccess, POLL_INTERVAL_MS);
    if (lifecycle.isForeground() && recorder.store.getState().signal === 'none') {
      void access.refreshAccess();
    }
  }

  clock.scheduleTimeout(pollAccess, POLL_INTERVAL_MS);
  lifecycle.subscribe((isForeground) => {
    if (isForeground) void access.refreshAccess();
  });
}
