import pLimit from 'p-limit';
import { shallow } from 'zustand/vanilla/shallow';
import type { CancelTimeout } from '../platform/clock';
import { canMeasureSpeed, type LocationService } from '../platform/location';
import type { Core } from './core';

const RETRY_DELAY_MS = 5000;

interface Conditions {
  isForeground: boolean;
  hasAccess: boolean;
  hasTrip: boolean;
}

async function applyConditions(location: LocationService, conditions: Conditions): Promise<void> {
  const canStartUpdates = conditions.isForeground && conditions.hasAccess;
  await location.setForegroundUpdates(canStartUpdates);
  if (!conditions.hasTrip) await location.setBackgroundUpdates(false);
  else if (canStartUpdates) await location.setBackgroundUpdates(true);
}

/** Keeps the receiver on while the app is visible or a trip is running, and off otherwise. */
export function controlLocationUpdates({ services, access, recorder }: Core): void {
  const { clock, lifecycle, location, logError } = services;
  const enqueue = pLimit(1);
  let appliedConditions: Conditions | null = null;
  let cancelRetry: CancelTimeout | undefined;

  async function applyCurrentConditions(): Promise<void> {
    const conditions: Conditions = {
      isForeground: lifecycle.isForeground(),
      hasAccess: canMeasureSpeed(access.getState().location),
      hasTrip: recorder.store.getState().trip !== null,
    };
    if (shallow(conditions, appliedConditions)) return;
    cancelRetry?.();
    try {
      await applyConditions(location, conditions);
      appliedConditions = conditions;
    } catch (error) {
      logError('Switching location updates failed', error);
      appliedConditions = null;
      cancelRetry = clock.scheduleTimeout(scheduleUpdate, RETRY_DELAY_MS);
    }
  }

  function scheduleUpdate(): void {
    void enqueue(applyCurrentConditions);
  }

  lifecycle.subscribe(scheduleUpdate);
  access.subscribe(scheduleUpdate);
  recorder.store.subscribe((state, previousState) => {
    if (state.trip?.id !== previousState.trip?.id) scheduleUpdate();
  });
  scheduleUpdate();
}
