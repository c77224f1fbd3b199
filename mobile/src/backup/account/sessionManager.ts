import pLimit from 'p-limit';
import type { Core } from '../../runtime/core';
import { ApiError } from '../api/apiError';
import type { BackupStore } from '../backupStore';
import { INITIAL_SYNC_STATUS } from '../sync/syncContext';
import { deletePartialTrips } from '../sync/tripRestore';
import { openConnection, type Connection } from './connection';
import { sendRevocations } from './revocations';
import { isSignedIn, selectSession, updateSessionState, type Session } from './sessionTable';
import type { TokenStore } from './tokenStore';

/** Keeps the connection and the published state in step with the session in the database. */
export interface SessionManager {
  /** Never rejects: a failure sets `hasLoadFailed`. */
  loadSession(): Promise<void>;
  /** Runs `writeSession` after earlier changes, then reconnects. If it rejects, nothing changes. */
  changeSession(writeSession: () => Promise<void>): Promise<void>;
  /** Resolves once the changes requested so far have been applied. */
  waitUntilIdle(): Promise<void>;
  /** Throws while signed out. */
  getConnection(): Connection;
}

export function createSessionManager(
  core: Core,
  store: BackupStore,
  tokenStore: TokenStore,
): SessionManager {
  const { database, services, toasts } = core;
  const enqueue = pLimit(1);
  let connection: Connection | null = null;

  /** The token store logs its own failures, and the next foreground tries again. */
  function startRevocations(): void {
    sendRevocations(services, tokenStore).catch(() => {});
  }

  async function applyStoredSession(): Promise<void> {
    const session = await database.read(selectSession);
    await connection?.close();
    connection = null;
    store.setState({ ...INITIAL_SYNC_STATUS, session, hasLoadFailed: false });
    if (session && isSignedIn(session)) {
      connection = openConnection(core, {
        session,
        tokenStore,
        updateStatus: store.setState,
        onExpired: () => void enqueue(() => expireSession(session)),
      });
    } else {
      await removeSessionData().catch((error) =>
        services.logError('Sign-out cleanup failed', error),
      );
    }
    startRevocations();
  }

  /** Also runs at a signed-out launch, which completes a sign-out that a kill interrupted. */
  async function removeSessionData(): Promise<void> {
    await tokenStore.queueRevocation();
    await deletePartialTrips(database);
  }

  async function expireSession(session: Session): Promise<void> {
    if (store.getState().session !== session) return;
    try {
      await database.write((sql) => updateSessionState(sql, 'expired'));
      await applyStoredSession();
      toasts.showToast({ message: 'Backup has stopped. Sign in again in Settings to continue.' });
    } catch (error) {
      services.logError('Storing the expired session failed', error);
    }
  }

  services.lifecycle.subscribe((isForeground) => isForeground && startRevocations());
  services.network.subscribe((isOnline) => isOnline && startRevocations());

  return {
    loadSession: () =>
      enqueue(applyStoredSession).catch((error: unknown) => {
        services.logError('Reading the backup session failed', error);
        store.setState({ hasLoadFailed: true });
      }),
    changeSession: (writeSession) =>
      enqueue(async () => {
        await writeSession();
        await applyStoredSession();
      }),
    waitUntilIdle: () => enqueue(() => {}),
    getConnection() {
      if (!connection) throw new ApiError('invalid_token', 'No account is signed in');
      return connection;
    },
  };
}
