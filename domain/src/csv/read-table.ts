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
import { parseRows } from './parse-rows';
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

function toRecords(rows: string[][]): CsvRecord[] {
  return rows
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .filter(({ cells }) => cells.some(isFilled));
}

/** Chooses the delimiter under which the most fields are named and the fewest rows overflow. */
async function detectFormat(
  csv: string,
): Promise<{ delimiter: string; layout: Layout } | undefined> {
  const sample = csv.slice(0, SAMPLE_LENGTH);
  const candidates = [];
  for (const delimiter of DELIMITERS) {
    // The sample can end inside a quoted cell, so an error here says nothing about the file.
    const { rows } = await parseRows(sample, SAMPLE_ROW_COUNT, { delimiter, relax_quotes: true });
    const records = toRecords(rows);
    const layout = await findLayout(records);
    if (!layout) continue;
    const overflowCount = records.filter((record) => hasExtraCells(record, layout)).length;
    candidates.push({ delimiter, layout, overflowCount });
  }
  return candidates.sort(
    (a, b) => countFields(b.layout) - countFields(a.layout) || a.overflowCount - b.overflowCount,
  )[0];
}

/**
 * Relaxed quoting lets an unclosed quote merge rows, so it is used only for a file that needs it:
 * one with a quote inside an unquoted cell.
 */
async function parseFile(
  csv: string,
  delimiter: string,
  isQuotingRelaxed = false,
): Promise<string[][]> {
  const options = { delimiter, relax_quotes: isQuotingRelaxed };
  const { rows, error } = await parseRows(csv, MAX_RECORD_COUNT + 1, options);
  if (!error) return rows;
  if (error.code === 'INVALID_OPENING_QUOTE' && !isQuotingRelaxed)
    return parseFile(csv, delimiter, true);
  const rowNumber = rows.length + 1;
  throw new DomainError('csv_malformed', `csv has an unbalanced quote (rowNumber=${rowNumber})`, {
    rowNumber,
  });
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

export async function readTable(csv: string): Promise<Table> {
  requireCsvText(csv);
  const format = await detectFormat(csv);
  if (!format) throw createNoPostsError();
  const { delimiter, layout } = format;
  requireCellCount(csv, delimiter);
  const rows = await parseFile(csv, delimiter);
  const records = toRecords(rows).filter(({ rowNumber }) => rowNumber >= layout.firstRowNumber);
  if (rows.length > MAX_RECORD_COUNT || records.length > MAX_CSV_ROWS) {
    throw new DomainError('csv_too_many_rows', `csv must have at most ${MAX_CSV_ROWS} rows`, {
      limit: MAX_CSV_ROWS,
    });
  }
  if (records.length === 0) throw createNoPostsError();
  return { layout, records };
}
