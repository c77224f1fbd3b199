import type { Core } from '../../runtime/core';
import { createApiCaller, type ApiOperation, type CallApi, type Schemas } from '../api/apiClient';
import { getDeviceName } from '../api/deviceName';
import { checkServer } from '../api/serverAddress';
import type { BackupStore } from '../backupStore';
import type { SessionManager } from './sessionManager';
import {
  activateSession,
  deleteSessionAccount,
  replaceSession,
  updateSessionState,
} from './sessionTable';
import type { TokenStore } from './tokenStore';

interface Credentials {
  email: string;
  password: string;
}

/** A refused or failed request rejects with an `ApiError`. */
export interface AccountActions {
  /** Checks `origin` and makes it the server for signing in, registering and resetting. */
  selectServer(origin: string): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  createAccount(credentials: Credentials): Promise<void>;
  requestResetCode(email: string): Promise<void>;
  resetPassword(reset: { email: string; code: string; newPassword: string }): Promise<void>;
  verifyEmail(code: string): Promise<void>;
  /** Works offline: the server is told later. */
  signOut(): Promise<void>;
  deleteAccount(password: string): Promise<void>;
}

interface AccountDependencies {
  store: BackupStore;
  sessions: SessionManager;
  tokenStore: TokenStore;
}

export function createAccountActions(
  { services, database }: Core,
  { store, sessions, tokenStore }: AccountDependencies,
): AccountActions {
  const deviceName = getDeviceName(services);

  function getSelectedServer(): { origin: string; callApi: CallApi } {
    const origin = store.getState().server?.origin;
    if (origin === undefined) throw new Error('selectServer must succeed before this request');
    return { origin, callApi: createApiCaller(services, { origin }) };
  }

  function startSession(operation: ApiOperation<Schemas['SignInResponse']>): Promise<void> {
    return sessions.changeSession(async () => {
      const { origin, callApi } = getSelectedServer();
      const { account, tokens } = await callApi(operation);
      const identity = { origin, accountId: account.id };
      await tokenStore.saveTokens({ ...identity, ...tokens });
      await database.write(async (sql) => {
        await replaceSession(sql, identity, account.email);
        if (account.emailVerified) await activateSession(sql);
      });
    });
  }

  return {
    async selectServer(origin) {
      store.setState({ server: null });
      store.setState({ server: await checkServer(services, origin) });
    },
    signIn: (credentials) =>
      startSession((client) =>
        client.POST('/api/v1/auth/sign-in', { body: { ...credentials, deviceName } }),
      ),
    createAccount: (credentials) =>
      startSession((client) =>
        client.POST('/api/v1/auth/register', { body: { ...credentials, deviceName } }),
      ),
    async requestResetCode(email) {
      const { callApi } = getSelectedServer();
      await callApi((client) =>
        client.POST('/api/v1/auth/password-reset-code', { body: { email } }),
      );
    },
    async resetPassword(body) {
      const { callApi } = getSelectedServer();
      await callApi((client) => client.POST('/api/v1/auth/reset-password', { body }));
    },
    verifyEmail: (code) =>
      sessions.changeSession(async () => {
        const { callApi } = sessions.getConnection();
        await callApi((client) => client.POST('/api/v1/account/verify-email', { body: { code } }));
        await database.write(activateSession);
      }),
    signOut: () =>
      sessions.changeSession(() => database.write((sql) => updateSessionState(sql, 'signedOut'))),
    deleteAccount: (password) =>
      sessions.changeSession(async () => {
        const { callApi } = sessions.getConnection();
        await callApi((client) => client.POST('/api/v1/account/delete', { body: { password } }));
        await database.write(deleteSessionAccount);
      }),
  };
}
