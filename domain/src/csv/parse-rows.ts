// The browser build brings its own Buffer and streams, which Hermes lacks.
import { type CsvError, type Options, parse } from 'csv-parse/browser/esm';

import { forEachInSlices } from '../common/time-slices';

/** Whole code points, and few, because the parser builds an `Error` for each row of another length. */
const CHUNK = /[\s\S]{1,256}/gu;

/** Returns up to `maxRowCount` rows, or those before the first `error`. Parses in time slices. */
export async function parseRows(
  csv: string,
  maxRowCount: number,
  options: Pick<Options, 'delimiter' | 'relax_quotes'>,
): Promise<{ rows: string[][]; error?: CsvError }> {
  const rows: string[][] = [];
  // The browser build throws a TypeError when its stream ends without a chunk.
  if (csv === '') return { rows };

  let error: CsvError | undefined;
  const parser = parse({
    bom: true,
    trim: true,
    relax_column_count: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    on_record(row) {
      rows.push(row);
      return null;
    },
    ...options,
  });
  parser.on('error', (parseError: CsvError) => (error = parseError));
  const ended = new Promise((resolve) => parser.on('end', resolve).on('error', resolve).resume());

  function* readChunks(): Generator<string> {
    for (const [chunk] of csv.matchAll(CHUNK)) {
      if (error || rows.length >= maxRowCount) return;
      yield chunk;
    }
  }

  await forEachInSlices(readChunks(), (chunk) => parser.write(chunk));
  parser.end();
  await ended;
  return rows.length >= maxRowCount ? { rows: rows.slice(0, maxRowCount) } : { rows, error };
}
