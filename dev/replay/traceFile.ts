import { CSV_COLUMNS } from '@waymeter/mobile/src/export/csv';
import type { Fix } from '@waymeter/mobile/src/tracking/fix';
import { parseDecimal } from '@waymeter/mobile/src/units/numberInput';
import Papa from 'papaparse';

/** A fault in a trace file. The message names the row, counted from 1 as in a spreadsheet. */
class TraceError extends Error {
  constructor(rowIndex: number, reason: string) {
    super(`row ${rowIndex + 1}: ${reason}`);
  }
}

type Column = keyof Fix;
type Range = [min: number, max: number];

/** From 1973 to 2286 in milliseconds, so that seconds and microseconds are refused. */
const EPOCH_MS_RANGE: Range = [1e11, 1e13];

function normalizeName(cell: string): string {
  return cell.trim().toLowerCase();
}

function isBlank(cells: string[]): boolean {
  return cells.every((cell) => cell.trim() === '');
}

/** Also reads an exponent, as in `1e-05`. */
function parseMeasurement(text: string): number | null {
  const [mantissaText = '', exponent = '0'] = text.split(/e(?=[-+]?\d{1,2}$)/i);
  const mantissa = parseDecimal(mantissaText);
  return mantissa === null ? null : mantissa * 10 ** Number(exponent);
}

function parseRow(cells: string[], header: string[], rowIndex: number): Fix {
  if (cells.length < header.findLastIndex(Boolean) + 1 || !isBlank(cells.slice(header.length))) {
    throw new TraceError(rowIndex, `expected ${header.length} cells, found ${cells.length}`);
  }

  function readOptional(column: Column): number | null {
    const text = cells[header.indexOf(normalizeName(column))]?.trim();
    if (!text) return null;
    // A spreadsheet that writes `t` with an exponent has dropped its last digits.
    const value = column === 't' ? parseDecimal(text) : parseMeasurement(text);
    if (value === null) {
      throw new TraceError(rowIndex, `${column} is "${text}", expected a plain decimal number`);
    }
    return value;
  }

  function readRequired(column: Column, [min, max]: Range, unit: string): number {
    const value = readOptional(column);
    if (value === null || value < min || value > max) {
      const expected = `${unit} from ${min} to ${max}`;
      throw new TraceError(rowIndex, `${column} is ${value ?? 'empty'}, expected ${expected}`);
    }
    return value;
  }

  return {
    t: Math.round(readRequired('t', EPOCH_MS_RANGE, 'epoch milliseconds')),
    lat: readRequired('lat', [-90, 90], 'degrees'),
    lon: readRequired('lon', [-180, 180], 'degrees'),
    altM: readOptional('altM'),
    speedMs: readOptional('speedMs'),
    accuracyM: readOptional('accuracyM'),
    headingDeg: readOptional('headingDeg'),
  };
}

/** Reads fixes in file order. Columns can be in any order, and unknown columns are ignored. */
export function parseTrace(csv: string): [Fix, ...Fix[]] {
  const { data: rows, errors } = Papa.parse<string[]>(csv.replaceAll('\r\n', '\n').trimEnd());
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError) throw new TraceError(quoteError.row ?? 0, quoteError.message);

  const headerIndex = Math.max(
    0,
    rows.findIndex((cells) => cells.map(normalizeName).includes('lat')),
  );
  const header = rows[headerIndex]?.map(normalizeName) ?? [];
  const missingColumns = CSV_COLUMNS.filter((column) => !header.includes(normalizeName(column)));
  if (missingColumns.length > 0) {
    throw new TraceError(headerIndex, `the header lacks ${missingColumns.join(', ')}`);
  }

  const [firstFix, ...otherFixes] = rows.flatMap((cells, rowIndex) =>
    rowIndex <= headerIndex || isBlank(cells) ? [] : [parseRow(cells, header, rowIndex)],
  );
  if (!firstFix) throw new TraceError(headerIndex + 1, 'expected at least one fix');
  return [firstFix, ...otherFixes];
}
