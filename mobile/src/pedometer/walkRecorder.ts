import { createStore } from 'zustand/vanilla';
import type { CancelTimeout } from '../platform/clock';
import type { Core } from '../runtime/core';
import { showWriteToasts } from '../runtime/writeToasts';
import type { ReadonlyStore } from '../storage/readonlyStore';
import { createRetryingWriter } from '../storage/retryingWriter';
import { startRunningWalk, type RunningWalk } from './runningWalk';
import { recoverWalks } from './walkRecovery';
import type { WalkSession } from './walkRepository';

export interface WalkRecorderState {
  /** The running walk. Its time advances every second, also without steps. */
  walk: WalkSession | null;
  isWriteFailing: boolean;
}

/** Stores a walk as it grows. A command that does not apply in the current state does nothing. */
export interface WalkRecorder {
  store: ReadonlyStore<WalkRecorderState>;
  startWalk(): void;
  /** Returns the saved walk, or null if there was none or it is kept in memory for a retry. */
  stopWalk(): Promise<WalkSession | null>;
  /** Stores everything that is still in memory and returns whether that succeeded. */
  flushWrites(): Promise<boolean>;
}

export function createWalkRecorder(core: Core): WalkRecorder {
  const { access, services, toasts, walks } = core;
  const store = createStore<WalkRecorderState>(() => ({ walk: null, isWriteFailing: false }));
  const writer = createRetryingWriter<WalkSession>(services, {
    getRecord: (walk) => walk,
    mergeUpdates: (_pendingWalk, nextWalk) => nextWalk,
    saveUpdates: walks.saveWalks,
    onFailingChange: (isWriteFailing) => store.setState({ isWriteFailing }),
  });
  let runningWalk: RunningWalk | null = null;
  let cancelTick: CancelTimeout | undefined;

  function commitWalk(walk: WalkSession): void {
    void writer.writeUpdate(walk);
    store.setState({ walk });
  }

  /** Publishes `walk` at each whole second of its elapsed time. */
  function scheduleTick(walk: RunningWalk): void {
    const delayMs = 1000 - (walk.getElapsedMs() % 1000);
    cancelTick = services.clock.scheduleTimeout(() => {
      scheduleTick(walk);
      store.setState({ walk: walk.summarizeWalk() });
    }, delayMs);
  }

  function startWalk(): void {
    if (runningWalk || access.getState().motion !== 'granted') return;
    runningWalk = startRunningWalk(core, commitWalk);
    scheduleTick(runningWalk);
    commitWalk(runningWalk.summarizeWalk());
  }

  async function stopWalk(): Promise<WalkSession | null> {
    const stoppedWalk = runningWalk;
    if (!stoppedWalk) return null;
    runningWalk = null;
    cancelTick?.();
    store.setState({ walk: null });
    const walk = await stoppedWalk.finishWalk();
    return (await writer.writeUpdate(walk)) ? walk : null;
  }

  const recorder = { store, startWalk, stopWalk, flushWrites: writer.flushUpdates };
  showWriteToasts(toasts, 'walk', recorder);
  recoverWalks(core, writer).catch((error) => services.logError('recoverWalks failed', error));
  return recorder;
}
