import { SIZE, SPACING, TYPOGRAPHY } from '../../theme/tokens';
import type { Size } from '../../units/size';
import { getStatIds, type Layout } from '../layouts/layouts';
import { getStatWidth, type StatId } from './statWidths';

export const STATS_PADDING = { horizontal: SPACING.lg, vertical: 2 };
export const STATS_COLUMN_GAP = 6;

const ROW_HEIGHT = TYPOGRAPHY.caption.lineHeight + TYPOGRAPHY.measurement.lineHeight + SPACING.md;
/** The share of the display's height or width that stats may take from the speed. */
const MAX_SHARE = 0.48;
const MAX_SINGLE_COLUMN_SHARE = 0.44;
/** Beside the speed, one column is used when two would need a smaller text scale than this. */
const MIN_TWO_COLUMN_SCALE = 0.75;
/** Beside the speed, up to this many stats form one column. */
const MAX_SINGLE_COLUMN_COUNT = 4;
/** A tablet gets larger stats: their scale grows once the display's short side exceeds this. */
const PHONE_MAX_SIDE = 440;

export interface StatsPlan extends Size {
  rows: StatId[][];
  /** The widths at a text scale of 1, which serve as the columns' flex factors. */
  columnWidths: number[];
  textScale: number;
}

type TablePlan = Pick<StatsPlan, 'rows' | 'columnWidths' | 'textScale' | 'width'>;

/** Arranges `ids` in columns at the largest text scale, up to `maxScale`, that fits `maxWidth`. */
function fitTable(
  ids: StatId[],
  columnCount: number,
  maxWidth: number,
  maxScale: number,
): TablePlan {
  const rows = Array.from({ length: Math.ceil(ids.length / columnCount) }, (_, rowIndex) =>
    ids.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
  const columnWidths = Array.from({ length: columnCount }, (_, columnIndex) =>
    Math.max(...ids.filter((_id, index) => index % columnCount === columnIndex).map(getStatWidth)),
  );
  const contentWidth = columnWidths.reduce((sum, width) => sum + width, 0);
  const padding = 2 * STATS_PADDING.horizontal + (columnCount - 1) * STATS_COLUMN_GAP;
  const textScale = Math.min(maxScale, (maxWidth - padding) / contentWidth);
  return { rows, columnWidths, textScale, width: contentWidth * textScale + padding };
}

/** Keeps the rows that fit `maxHeight`, and always the first. */
function fitRows({ rows, textScale }: TablePlan, maxHeight: number): StatId[][] {
  const rowCount = Math.floor((maxHeight - 2 * STATS_PADDING.vertical) / (ROW_HEIGHT * textScale));
  return rows.slice(0, Math.max(1, rowCount));
}

function planSideStats(ids: StatId[], size: Size, maxScale: number): StatsPlan {
  const twoColumns = fitTable(ids, 2, size.width * MAX_SHARE, maxScale);
  const hasTwoColumns =
    ids.length > MAX_SINGLE_COLUMN_COUNT && twoColumns.textScale >= MIN_TWO_COLUMN_SCALE;
  const table = hasTwoColumns
    ? twoColumns
    : fitTable(ids, 1, size.width * MAX_SINGLE_COLUMN_SHARE, maxScale);
  return { ...table, rows: fitRows(table, size.height), height: size.height };
}

/**
 * Chooses which stats of `layout` to show and how large, in the `size` that they share with the
 * speed. They follow `fontScale` as far as they fit.
 */
export function planStats(layout: Layout, size: Size, fontScale: number): StatsPlan {
  const ids = getStatIds(layout);
  const maxScale = Math.max(fontScale, Math.min(size.width, size.height) / PHONE_MAX_SIDE);
  if (layout.statsPlacement === 'side') return planSideStats(ids, size, maxScale);

  const columnCount = layout.statsPlacement === 'strip' ? ids.length : 2;
  const table = fitTable(ids, columnCount, size.width, maxScale);
  const rows = fitRows(table, size.height * MAX_SHARE);
  const height = rows.length * ROW_HEIGHT * table.textScale + 2 * STATS_PADDING.vertical;
  return { ...table, rows, width: size.width, height: Math.max(SIZE.touchTarget, height) };
}
