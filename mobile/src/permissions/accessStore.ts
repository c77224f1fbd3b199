import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { LocationAccess } from '../platform/location';
import type { Services } from '../platform/services';
import type { MotionAccess } from '../platform/stepCounter';
import type { ReadonlyStore } from '../storage/readonlyStore';

interface AccessState {
  location: LocationAccess;
  motion: MotionAccess;
}

/** The app's current permissions. No method rejects: a failure is logged and changes nothing. */
export interface AccessStore extends ReadonlyStore<AccessState> {
  refreshAccess(): Promise<void>;
  requestLocation(): Promise<void>;
  requestBackgroundLocation(): Promise<void>;
  requestMotion(): Promise<void>;
}

export async function openAccessStore(services: Services): Promise<AccessStore> {
  const { location, stepCounter, logError } = services;

  async function readAccess(): Promise<AccessState> {
    return { location: await location.getAccess(), motion: await stepCounter.getAccess() };
  }

  const initialAccess = await readAccess();
  const { setState, ...store } = createStore(() => initialAccess);
  const enqueue = pLimit(1);

  function refreshAccess(): Promise<void> {
    return enqueue(readAccess).then(setState, (error) => logError('getAccess failed', error));
  }

  async function awaitPrompt(prompt: Promise<void>): Promise<void> {
    await prompt.catch((error) => logError('The permission request failed', error));
    await refreshAccess();
  }

  return {
    ...store,
    refreshAccess,
    requestLocation: () => awaitPrompt(location.requestForegroundAccess()),
    requestBackgroundLocation: () => awaitPrompt(location.requestBackgroundAccess()),
    requestMotion: () => awaitPrompt(stepCounter.requestAccess()),
  };
}
