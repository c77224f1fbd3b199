import type { Services } from '../../platform/services';
import { createApiCaller } from '../api/apiClient';
import type { Revocation, TokenStore } from './tokenStore';

/** After this time the server refuses the token anyway. */
const REFRESH_TOKEN_LIFETIME_MS = 30 * 24 * 3600_000;

/** Tells each server of the sign-outs that it has missed. One that fails stays queued. */
export async function sendRevocations(services: Services, tokenStore: TokenStore): Promise<void> {
  async function sendRevocation(revocation: Revocation): Promise<void> {
    const { origin, refreshToken, queuedAtMs } = revocation;
    if (services.clock.now() - queuedAtMs < REFRESH_TOKEN_LIFETIME_MS) {
      const callApi = createApiCaller(services, { origin });
      await callApi((client) => client.POST('/api/v1/auth/sign-out', { body: { refreshToken } }));
    }
    await tokenStore.removeRevocation(revocation);
  }

  const revocations = await tokenStore.listRevocations();
  await Promise.allSettled(revocations.map(sendRevocation));
}
