// The browser build brings its own Buffer, which Hermes lacks.
import { CsvError, type Options, parse } from 'csv-parse/browser/esm/sync';

import { DomainError } from '../common/errors';
import { requireCsvText } from './encoding';
import {
  countFields,
  type CsvRecord,
  findLayout,
  hasExtraCells,
  isFilled,
  type Layout,
} from './layout';
import { MAX_CSV_CELLS, MAX_CSV_ROWS } from './schemas';

const DELIMITERS = [',', ';', '\t', '|'];
/** How much of a file decides its delimiter and layout. */
const SAMPLE_LENGTH = 120_000;
const SAMPLE_ROW_COUNT = 30;
/** Bounds the work on a file of empty rows, which do not count toward `MAX_CSV_ROWS`. */
const MAX_RECORD_COUNT = 3 * MAX_CSV_ROWS;

export interface Table {
  layout: Layout;
  /** The rows below the header that hold anything. */
  records: CsvRecord[];
}

function parseRows(csv: string, options: Options): string[][] {
  return parse(csv, {
    bom: true,
    trim: true,
    relax_column_count: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    ...options,
  });
}

function toRecords(rows: string[][]): CsvRecord[] {
  return rows
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .filter(({ cells }) => cells.some(isFilled));
}

/** Chooses the delimiter under which the most fields are named and the fewest rows overflow. */
function detectFormat(csv: string): { delimiter: string; layout: Layout } | undefined {
  const sample = csv.slice(0, SAMPLE_LENGTH);
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const records = toRecords(
      parseRows(sample, {
        delimiter,
        to: SAMPLE_ROW_COUNT,
        relax_quotes: true,
        skip_records_with_error: true,
      }),
    );
    const layout = findLayout(records);
    if (!layout) return [];
    return {
      delimiter,
      layout,
      overflowCount: records.filter((record) => hasExtraCells(record, layout)).length,
    };
  });
  return candidates.sort(
    (a, b) => countFields(b.layout) - countFields(a.layout) || a.overflowCount - b.overflowCount,
  )[0];
}

/**
 * Relaxed quoting lets an unclosed quote merge rows, so it is used only for a file that needs it:
 * one with a quote inside an unquoted cell.
 */
function parseFile(csv: string, delimiter: string, isQuotingRelaxed = false): string[][] {
  try {
    return parseRows(csv, { delimiter, to: MAX_RECORD_COUNT + 1, relax_quotes: isQuotingRelaxed });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    if (error.code === 'INVALID_OPENING_QUOTE' && !isQuotingRelaxed)
      return parseFile(csv, delimiter, true);
    const rowNumber = Number(error.records) + 1;
    throw new DomainError('csv_malformed', `csv has an unbalanced quote (rowNumber=${rowNumber})`, {
      rowNumber,
    });
  }
}

/** Parsing time grows with the cell count, so it is bounded first, by counting every delimiter. */
function requireCellCount(csv: string, delimiter: string): void {
  if (csv.split(delimiter, MAX_CSV_CELLS + 1).length > MAX_CSV_CELLS) {
    throw new DomainError('csv_too_many_cells', `csv must have at most ${MAX_CSV_CELLS} cells`, {
      limit: MAX_CSV_CELLS,
    });
  }
}

function createNoPostsError(): DomainError {
  return new DomainError('csv_no_posts', 'csv must have a text column and at least one row');
}

export function readTable(csv: string): Table {
  requireCsvText(csv);
  const format = detectFormat(csv);
  if (!format) throw createNoPostsError();
  const { delimiter, layout } = format;
  requireCellCount(csv, delimiter);
  const rows = parseFile(csv, delimiter);
  const records = toRecords(rows).filter(({ rowNumber }) => rowNumber >= layout.firstRowNumber);
  if (rows.length > MAX_RECORD_COUNT || records.length > MAX_CSV_ROWS) {
    throw new DomainError('csv_too_many_rows', `csv must have at most ${MAX_CSV_ROWS} rows`, {
      limit: MAX_CSV_ROWS,
    });
  }
  if (records.length === 0) throw createNoPostsError();
  return { layout, records };
}
