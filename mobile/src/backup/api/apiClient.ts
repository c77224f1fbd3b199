import createClient, { type Client } from 'openapi-fetch';
import type { Services } from '../../platform/services';
import { ApiError, createResponseError } from './apiError';
import type { components, paths } from './schema.generated';

export type Schemas = components['schemas'];

/** Long enough for a small request on a poor mobile connection. */
export const REQUEST_TIMEOUT_MS = 30_000;

export type ApiOperation<Data> = (
  client: Client<paths>,
) => Promise<{ data?: Data; error?: Schemas['ErrorResponse']; response: Response }>;

/** Resolves to the operation's response body. Any failure rejects with an `ApiError`. */
export type CallApi = <Data>(operation: ApiOperation<Data>, timeoutMs?: number) => Promise<Data>;

interface ApiOptions {
  origin: string;
  /** Replaces `sendRequest`, to add credentials. */
  fetch?(request: Request): Promise<Response>;
  /** Aborts every current and later call. */
  signal?: AbortSignal;
}

/** Follows no redirect, which could take a password or token to an unchecked origin. */
export function sendRequest({ serverTransport }: Services, request: Request): Promise<Response> {
  // React Native's Request drops `redirect`, so it has to be passed to fetch itself.
  return serverTransport.fetch(request, { redirect: 'error', credentials: 'omit' });
}

export function createApiCaller(
  services: Services,
  { origin, signal, fetch = (request) => sendRequest(services, request) }: ApiOptions,
): CallApi {
  function convertFailure(cause: unknown): ApiError {
    if (cause instanceof ApiError) return cause;
    if (cause instanceof SyntaxError) {
      return new ApiError('unexpected_response', `${origin} returned invalid JSON`, { cause });
    }
    const code = services.network.isOnline() ? 'unreachable' : 'offline';
    return new ApiError(code, `${origin} did not respond`, { cause });
  }

  return async <Data>(operation: ApiOperation<Data>, timeoutMs = REQUEST_TIMEOUT_MS) => {
    const controller = new AbortController();
    const abortCall = (): void => controller.abort();
    const cancelTimeout = services.clock.scheduleTimeout(abortCall, timeoutMs);
    signal?.addEventListener('abort', abortCall);
    try {
      signal?.throwIfAborted();
      const client = createClient<paths>({ baseUrl: origin, fetch, signal: controller.signal });
      const { data, error, response } = await operation(client);
      if (!response.ok) throw createResponseError(response, error);
      return data as Data;
    } catch (error) {
      throw convertFailure(error);
    } finally {
      cancelTimeout();
      signal?.removeEventListener('abort', abortCall);
    }
  };
}
