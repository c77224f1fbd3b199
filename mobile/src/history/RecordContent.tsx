import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { QueryContent } from '../components/QueryContent';
import { navigateBack } from '../navigation/navigateBack';
import { HISTORY_QUERY_KEY } from '../runtime/QueryProvider';
import type { RecordReader } from '../storage/recordTable';
import type { RecordKind } from './recordKind';

/** Reads the record that the route's `id` parameter names. */
export function useRouteRecord<Row>(
  kind: RecordKind,
  reader: RecordReader<Row>,
): UseQueryResult<Row | null> {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useQuery({ queryKey: [HISTORY_QUERY_KEY, kind, id], queryFn: () => reader.getById(id) });
}

interface RecordContentProps<Row> {
  kind: RecordKind;
  query: UseQueryResult<Row | null>;
  children(record: Row): ReactNode;
}

/** The body of a detail screen, whose record another device can delete while it is open. */
export function RecordContent<Row>({
  kind,
  query,
  children,
}: RecordContentProps<Row>): ReactElement {
  const deletedState = (
    <EmptyState icon="trash-outline" message={`This ${kind} has been deleted.`}>
      <Button label="Go back" variant="outlined" onPress={navigateBack} />
    </EmptyState>
  );
  return (
    <QueryContent query={query} errorMessage={`This ${kind} could not be read.`}>
      {(record) => (record ? children(record) : deletedState)}
    </QueryContent>
  );
}
