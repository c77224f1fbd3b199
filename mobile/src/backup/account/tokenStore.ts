import pLimit from 'p-limit';
import { z } from 'zod';
import type { Services } from '../../platform/services';
import { openJsonStore, type JsonStore } from '../../storage/jsonStore';
import { ApiError } from '../api/apiError';
import type { AccountIdentity } from './sessionTable';

const tokensSchema = z.object({
  origin: z.string(),
  accountId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
});

const revocationSchema = z.object({
  origin: z.string(),
  refreshToken: z.string(),
  queuedAtMs: z.number(),
});

const secretsSchema = z.object({
  installationId: z.string(),
  tokens: tokensSchema.nullable(),
  /** The tokens of sign-outs that have not reached their server yet. */
  revocations: z.array(revocationSchema),
});

export type Tokens = z.infer<typeof tokensSchema>;
export type Revocation = z.infer<typeof revocationSchema>;
type Secrets = z.infer<typeof secretsSchema>;

/** Keeps tokens in the keychain or keystore. A failure rejects with `token_storage_failed`. */
export interface TokenStore {
  getTokens(account: AccountIdentity): Promise<Tokens | null>;
  saveTokens(tokens: Tokens): Promise<void>;
  /** Does nothing if a sign-out has removed `previousTokens` in the meantime. */
  replaceTokens(previousTokens: Tokens, nextTokens: Tokens): Promise<void>;
  /** Moves the current tokens, if any, to the revocations. */
  queueRevocation(): Promise<void>;
  listRevocations(): Promise<Revocation[]>;
  removeRevocation(revocation: Revocation): Promise<void>;
}

export function createTokenStore(
  { secureStorage, clock, logError }: Services,
  installationId: string,
): TokenStore {
  const enqueue = pLimit(1);
  let openedStore: JsonStore<Secrets> | undefined;

  async function openStore(): Promise<JsonStore<Secrets>> {
    const initialValue: Secrets = { installationId, tokens: null, revocations: [] };
    const options = { key: 'backupSecrets', schema: secretsSchema, initialValue };
    const store = await openJsonStore(secureStorage, options);
    // The iOS keychain survives an uninstall.
    if (store.getState().installationId !== installationId) await store.update(() => initialValue);
    return store;
  }

  function accessStore<Result>(
    task: (store: JsonStore<Secrets>) => Result | Promise<Result>,
  ): Promise<Result> {
    return enqueue(async () => {
      try {
        openedStore ??= await openStore();
        return await task(openedStore);
      } catch (cause) {
        logError('Accessing secureStorage failed', cause);
        throw new ApiError('token_storage_failed', 'secureStorage is unavailable', { cause });
      }
    });
  }

  function updateSecrets(getChanges: (secrets: Secrets) => Partial<Secrets>): Promise<void> {
    return accessStore((store) =>
      store.update((secrets) => ({ ...secrets, ...getChanges(secrets) })),
    );
  }

  return {
    async getTokens({ origin, accountId }) {
      const { tokens } = await accessStore((store) => store.getState());
      return tokens?.origin === origin && tokens.accountId === accountId ? tokens : null;
    },
    saveTokens: (tokens) => updateSecrets(() => ({ tokens })),
    replaceTokens: (previousTokens, nextTokens) =>
      updateSecrets(({ tokens }) => ({
        tokens: tokens?.refreshToken === previousTokens.refreshToken ? nextTokens : tokens,
      })),
    async queueRevocation() {
      const { tokens } = await accessStore((store) => store.getState());
      if (!tokens) return;
      const { origin, refreshToken } = tokens;
      await updateSecrets(({ revocations }) => ({
        tokens: null,
        revocations: [...revocations, { origin, refreshToken, queuedAtMs: clock.now() }],
      }));
    },
    listRevocations: () => accessStore((store) => store.getState().revocations),
    removeRevocation: ({ refreshToken }) =>
      updateSecrets(({ revocations }) => ({
        revocations: revocations.filter((other) => other.refreshToken !== refreshToken),
      })),
  };
}
