import { monitorAccess } from '../permissions/accessMonitor';
import type { Services } from '../platform/services';
import { openCore, type Core } from './core';
import { controlLocationUpdates } from './locationUpdates';
import { showTripToasts } from './tripToasts';

/** The app without its screens. It also runs when the OS starts the process to deliver fixes. */
export type Runtime = Core;

/** Resolves to the one runtime of this process. After a rejection, the next call tries again. */
export type RuntimeLoader = () => Promise<Runtime>;

async function startRuntime(services: Services): Promise<Runtime> {
  const core = await openCore(services);
  showTripToasts(core);
  monitorAccess(core);
  controlLocationUpdates(core);
  return core;
}

/** Routes fixes to the recorder. The runtime starts with the first fix or the first screen. */
export function createRuntimeLoader(services: Services): RuntimeLoader {
  let runtimePromise: Promise<Runtime> | null = null;

  function loadRuntime(): Promise<Runtime> {
    runtimePromise ??= startRuntime(services).catch((error: unknown) => {
      runtimePromise = null;
      services.logError('Reading the stored data failed', error);
      throw error;
    });
    return runtimePromise;
  }

  services.location.setFixListener(async (fixes) => {
    const { recorder } = await loadRuntime();
    await recorder.handleFixes(fixes);
  });
  return loadRuntime;
}
