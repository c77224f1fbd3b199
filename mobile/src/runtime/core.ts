import { createNanoEvents, type Emitter } from 'nanoevents';
import { createToastStore, type ToastStore } from '../components/toastStore';
import { openLimitsStore, type SpeedLimit } from '../limits/speedLimit';
import { createWalkRepository, type WalkRepository } from '../pedometer/walkRepository';
import { openAccessStore, type AccessStore } from '../permissions/accessStore';
import type { Services } from '../platform/services';
import { openSettingsStore, type Settings } from '../settings/settings';
import { initializeDatabase, type Database } from '../storage/database';
import type { JsonStore } from '../storage/jsonStore';
import { openTripLog, type TripLog } from '../trips/tripLog';

interface CoreEvents {
  /** A finished trip or walk was added, renamed or deleted. */
  historyChanged(): void;
}

/** The stores and repositories that every feature builds on. */
export interface Core extends TripLog {
  services: Services;
  database: Database;
  events: Emitter<CoreEvents>;
  access: AccessStore;
  settings: JsonStore<Settings>;
  limits: JsonStore<SpeedLimit[]>;
  toasts: ToastStore;
  walks: WalkRepository;
}

/** Reads all stored state. It subscribes to nothing, so it can be called again after a failure. */
export async function openCore(services: Services): Promise<Core> {
  const events = createNanoEvents<CoreEvents>();
  const emitHistoryChanged = (): void => events.emit('historyChanged');

  const database = await initializeDatabase(await services.openDatabase());
  const [access, settings, limits] = await Promise.all([
    openAccessStore(services),
    openSettingsStore(services.keyValueStorage),
    openLimitsStore(services.keyValueStorage),
  ]);
  const tripLog = await openTripLog(services, database, emitHistoryChanged);
  const walks = createWalkRepository(database, emitHistoryChanged);
  const toasts = createToastStore();
  return { ...tripLog, services, database, events, access, settings, limits, toasts, walks };
}
