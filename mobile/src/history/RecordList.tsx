import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { QueryContent } from '../components/QueryContent';
import { HISTORY_QUERY_KEY } from '../runtime/QueryProvider';
import { useIsScreenVisible } from '../runtime/useVisibleStore';
import { useSettings } from '../settings/useSettings';
import type { HistoryRecord, PageCursor, RecordReader } from '../storage/recordTable';
import type { UnitPreferences } from '../units/units';
import { DeleteRecordDialog } from './DeleteRecordDialog';
import { loadHistoryPage, type HistoryItem } from './historyPage';
import { MonthHeading } from './MonthHeading';
import type { RecordKind } from './recordKind';
import { RecordSummary } from './RecordSummary';
import type { RowText } from './rowText';
import { SwipeToDeleteRow } from './SwipeToDeleteRow';

interface RecordListProps<Row> {
  kind: RecordKind;
  reader: RecordReader<Row>;
  describeRecord(record: Row, preferences: UnitPreferences): RowText;
  emptyState: ReactElement;
}

function getItemKey(item: HistoryItem<HistoryRecord>): string {
  return item.type === 'month' ? item.start.toISOString() : item.record.id;
}

/** Trips or walks, newest first and grouped by month. */
export function RecordList<Row extends HistoryRecord>({
  kind,
  reader,
  describeRecord,
  emptyState,
}: RecordListProps<Row>): ReactElement {
  const settings = useSettings();
  const [deletingId, setDeletingId] = useState<string | null>(null);
  const query = useInfiniteQuery({
    queryKey: [HISTORY_QUERY_KEY, kind],
    queryFn: ({ pageParam }) => loadHistoryPage(reader, pageParam),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    enabled: useIsScreenVisible(),
  });

  function renderItem({ item }: { item: HistoryItem<Row> }): ReactElement {
    if (item.type === 'month') return <MonthHeading month={item} kind={kind} />;
    const { id } = item.record;
    const text = describeRecord(item.record, settings);
    return (
      <SwipeToDeleteRow
        recordId={id}
        title={text.title}
        onOpen={() => router.navigate(`/${kind}s/${id}`)}
        onDelete={() => setDeletingId(id)}
      >
        <RecordSummary text={text} />
      </SwipeToDeleteRow>
    );
  }

  function renderList(items: HistoryItem<Row>[]): ReactElement {
    if (items.length === 0) return emptyState;
    return (
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={(item) => item.type}
        // The default would hide a new record above the visible ones.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
      />
    );
  }

  return (
    <>
      <QueryContent query={query} errorMessage={`Your ${kind}s could not be read.`}>
        {renderList}
      </QueryContent>
      {deletingId !== null && (
        <DeleteRecordDialog kind={kind} id={deletingId} onClose={() => setDeletingId(null)} />
      )}
    </>
  );
}
