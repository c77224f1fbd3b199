import { addMonths } from 'date-fns/addMonths';
import { isSameMonth } from 'date-fns/isSameMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import type {
  HistoryRecord,
  PageCursor,
  PeriodSummary,
  RecordReader,
} from '../storage/recordTable';

const PAGE_SIZE = 50;

export interface MonthItem extends PeriodSummary {
  type: 'month';
  start: Date;
}

export type HistoryItem<Row> = MonthItem | { type: 'record'; record: Row };

interface HistoryPage<Row> {
  items: HistoryItem<Row>[];
  nextCursor: PageCursor | null;
}

/** Loads the records after `cursor`. A heading precedes each month and totals all of it. */
export async function loadHistoryPage<Row extends HistoryRecord>(
  reader: RecordReader<Row>,
  cursor: PageCursor | null,
): Promise<HistoryPage<Row>> {
  const records = await reader.listPage(cursor, PAGE_SIZE);
  const items: HistoryItem<Row>[] = [];
  let previous = cursor;
  for (const record of records) {
    if (!previous || !isSameMonth(previous.startedAt, record.startedAt)) {
      const start = startOfMonth(record.startedAt);
      const summary = await reader.summarizePeriod(start, addMonths(start, 1));
      items.push({ type: 'month', start, ...summary });
    }
    items.push({ type: 'record', record });
    previous = record;
  }
  return { items, nextCursor: records.length === PAGE_SIZE ? previous : null };
}
