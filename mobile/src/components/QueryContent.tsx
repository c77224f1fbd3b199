import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { Spinner } from './Spinner';

interface QueryContentProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch(): unknown };
  errorMessage: string;
  children(data: Data): ReactNode;
}

/** Shows a query's data, a spinner while it loads, or its failure with Retry. */
export function QueryContent<Data>({
  query,
  errorMessage,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.isError) return <ErrorState message={errorMessage} onRetry={query.refetch} />;
  return query.data === undefined ? <Spinner /> : children(query.data);
}
