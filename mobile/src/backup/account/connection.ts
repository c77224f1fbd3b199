import type { Core } from '../../runtime/core';
import { createApiCaller, type CallApi } from '../api/apiClient';
import { watchLiveUpdates } from '../sync/liveUpdates';
import type { SyncContext } from '../sync/syncContext';
import { startSyncScheduler, type SyncScheduler } from '../sync/syncScheduler';
import { createAuthorizer } from './authorizer';
import type { Session } from './sessionTable';
import type { TokenStore } from './tokenStore';

/** Everything that talks to the server on behalf of one signed-in session. */
export interface Connection {
  callApi: CallApi;
  /** Null until the email is verified. */
  scheduler: SyncScheduler | null;
  /** Aborts all requests, and resolves once nothing writes to the database any more. */
  close(): Promise<void>;
}

interface ConnectionOptions extends Pick<SyncContext, 'updateStatus'> {
  session: Session;
  tokenStore: TokenStore;
  onExpired(): void;
}

export function openConnection(
  core: Core,
  { session, tokenStore, updateStatus, onExpired }: ConnectionOptions,
): Connection {
  const { services } = core;
  const { origin, accountKey } = session;
  const controller = new AbortController();
  const { signal } = controller;
  const authorizer = createAuthorizer(services, { account: session, tokenStore, onExpired });
  const fetch = authorizer.sendAuthorizedRequest;
  const callApi = createApiCaller(services, { origin, fetch, signal });

  let scheduler: SyncScheduler | null = null;
  if (session.state === 'active') {
    scheduler = startSyncScheduler({ ...core, accountKey, callApi, signal, updateStatus });
    watchLiveUpdates(services, { ...authorizer, origin, signal, onChange: scheduler.requestSync });
  }

  return {
    callApi,
    scheduler,
    async close() {
      controller.abort();
      await scheduler?.waitUntilIdle();
    },
  };
}
