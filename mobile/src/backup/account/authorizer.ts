import type { Services } from '../../platform/services';
import { createApiCaller, sendRequest } from '../api/apiClient';
import { ApiError, hasErrorCode } from '../api/apiError';
import type { AccountIdentity } from './sessionTable';
import type { Tokens, TokenStore } from './tokenStore';

export interface Authorizer {
  getAccessToken(): Promise<string>;
  /** Resolves to a successor of `refusedToken`. Concurrent callers share one refresh. */
  renewAccessToken(refusedToken: string): Promise<string>;
  /** Sends `request` with the access token, and after a 401 once more with a new one. */
  sendAuthorizedRequest(request: Request): Promise<Response>;
}

interface AuthorizerOptions {
  account: AccountIdentity;
  tokenStore: TokenStore;
  /** Called if the tokens are missing or the server refuses the refresh token. */
  onExpired(): void;
}

export function createAuthorizer(
  services: Services,
  { account, tokenStore, onExpired }: AuthorizerOptions,
): Authorizer {
  const callApi = createApiCaller(services, { origin: account.origin });
  let runningRefresh: Promise<string> | null = null;

  async function getTokens(): Promise<Tokens> {
    const tokens = await tokenStore.getTokens(account);
    if (tokens) return tokens;
    onExpired();
    throw new ApiError('invalid_token', `No tokens are stored for account ${account.accountId}`);
  }

  async function refreshTokens(tokens: Tokens): Promise<string> {
    try {
      const tokenPair = await callApi((client) =>
        client.POST('/api/v1/auth/refresh', { body: { refreshToken: tokens.refreshToken } }),
      );
      await tokenStore.replaceTokens(tokens, { ...tokens, ...tokenPair });
      return tokenPair.accessToken;
    } catch (error) {
      if (hasErrorCode(error, 'invalid_token')) onExpired();
      throw error;
    } finally {
      runningRefresh = null;
    }
  }

  async function getAccessToken(): Promise<string> {
    return (await getTokens()).accessToken;
  }

  async function renewAccessToken(refusedToken: string): Promise<string> {
    const tokens = await getTokens();
    if (tokens.accessToken !== refusedToken) return tokens.accessToken;
    runningRefresh ??= refreshTokens(tokens);
    return runningRefresh;
  }

  function sendWithToken(request: Request, accessToken: string): Promise<Response> {
    request.headers.set('Authorization', `Bearer ${accessToken}`);
    return sendRequest(services, request);
  }

  async function sendAuthorizedRequest(request: Request): Promise<Response> {
    const accessToken = await getAccessToken();
    const response = await sendWithToken(request.clone(), accessToken);
    if (response.status !== 401) return response;
    return sendWithToken(request, await renewAccessToken(accessToken));
  }

  return { getAccessToken, renewAccessToken, sendAuthorizedRequest };
}
