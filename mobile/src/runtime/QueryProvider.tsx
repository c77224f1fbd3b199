import { QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import type { Services } from '../platform/services';
import { useRuntime } from './useRuntime';

/** Queries whose key starts with this are read again when a trip or walk changes. */
export const HISTORY_QUERY_KEY = 'history';

function createQueryClient({ logError }: Services): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, query) => logError(`Query ${query.queryHash} failed`, error),
    }),
    // The default network mode would suspend SQLite reads while the phone is offline.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

export function QueryProvider({ children }: PropsWithChildren): ReactElement {
  const { services, events } = useRuntime();
  const [client] = useState(() => createQueryClient(services));

  useEffect(
    () =>
      events.on('historyChanged', () =>
        client.invalidateQueries({ queryKey: [HISTORY_QUERY_KEY] }),
      ),
    [client, events],
  );

  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
