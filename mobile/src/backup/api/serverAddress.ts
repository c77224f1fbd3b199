import { z } from 'zod';
import type { Services } from '../../platform/services';
import { createApiCaller } from './apiClient';
import { ApiError, hasErrorCode, isRejection } from './apiError';

const SUPPORTED_API_VERSION = 1;
/** The user waits for this check, and a mistyped host often never responds. */
const CHECK_TIMEOUT_MS = 8000;
const MAX_ADDRESS_LENGTH = 300;
const SCHEME_PATTERN = /^[a-z]+:\//i;

/** A server that has identified itself as compatible. Credentials go only to such a server. */
export interface CheckedServer {
  origin: string;
  isRegistrationOpen: boolean;
  isMailEnabled: boolean;
}

/** Reads an address as people type or paste it, and gives its origin. */
export function createAddressSchema(developmentOrigin: string | null): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .min(1, 'Enter your server’s address.')
    .max(MAX_ADDRESS_LENGTH, `Use at most ${MAX_ADDRESS_LENGTH} characters.`)
    .regex(/^\S*$/, 'An address cannot contain spaces.')
    .transform((address) => (SCHEME_PATTERN.test(address) ? address : `https://${address}`))
    .pipe(z.url('Enter an address such as backup.example.com.'))
    .transform((address) => new URL(address))
    .refine(
      (url) => url.username === '' && url.password === '',
      'Enter only the server’s address, without a name or password.',
    )
    .refine(
      (url) => url.protocol === 'https:' || url.origin === developmentOrigin,
      'Use an https:// address, so that your password and routes travel encrypted.',
    )
    .transform((url) => url.origin.toLowerCase());
}

/** Asks `origin` what it is, without sending any credential. */
export async function checkServer(services: Services, origin: string): Promise<CheckedServer> {
  const callApi = createApiCaller(services, { origin });
  const version = await callApi((client) => client.GET('/api/v1/version'), CHECK_TIMEOUT_MS).catch(
    (error: unknown) => {
      if (hasErrorCode(error, 'unexpected_response') || isRejection(error)) return null;
      throw error;
    },
  );
  if (version?.service !== 'waymeter') {
    throw new ApiError('wrong_service', `${origin} is not a Waymeter server`);
  }
  if (version.apiVersion !== SUPPORTED_API_VERSION) {
    throw new ApiError('incompatible_version', `${origin} has apiVersion ${version.apiVersion}`);
  }
  return {
    origin,
    isRegistrationOpen: version.registrationOpen,
    isMailEnabled: version.mailEnabled,
  };
}

/** Example: `backup.example.com`. */
export function formatOrigin(origin: string): string {
  return new URL(origin).host;
}
