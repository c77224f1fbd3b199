import { startAlertMonitor, type AlertMonitor } from '../alerts/alertMonitor';
import { controlAutomaticTrips } from '../autoTrip/automaticTrips';
import { startBackup, type Backup } from '../backup/backup';
import { createWalkRecorder, type WalkRecorder } from '../pedometer/walkRecorder';
import { monitorAccess } from '../permissions/accessMonitor';
import type { Services } from '../platform/services';
import { openCore, type Core } from './core';
import { controlLocationUpdates } from './locationUpdates';
import { showTripToasts } from './tripToasts';

/** The app without its screens. It also runs when the OS starts the process to deliver fixes. */
export interface Runtime extends Core {
  alerts: AlertMonitor;
  walkRecorder: WalkRecorder;
  backup: Backup;
}

/** Resolves to the one runtime of this process. After a rejection, the next call tries again. */
export type RuntimeLoader = () => Promise<Runtime>;

async function startRuntime(services: Services): Promise<Runtime> {
  const core = await openCore(services);
  showTripToasts(core);
  monitorAccess(core);
  controlLocationUpdates(core);
  controlAutomaticTrips(core);
  return {
    ...core,
    alerts: startAlertMonitor(core),
    walkRecorder: createWalkRecorder(core),
    backup: startBackup(core),
  };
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
