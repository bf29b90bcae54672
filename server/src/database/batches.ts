/** Kysely compiles this many rows in milliseconds, and PostgreSQL takes 65,535 parameters. */
const MAX_BATCH_ROW_COUNT = 250;
const MAX_BATCH_TEXT_LENGTH = 500_000;

/** `getTextLength` is for rows that can hold long texts, which make a batch end earlier. */
export function* splitIntoBatches<Row>(
  rows: Row[],
  getTextLength: (row: Row) => number = () => 0,
): Generator<Row[]> {
  let batch: Row[] = [];
  let textLength = 0;
  for (const row of rows) {
    batch.push(row);
    textLength += getTextLength(row);
    if (batch.length >= MAX_BATCH_ROW_COUNT || textLength >= MAX_BATCH_TEXT_LENGTH) {
      yield batch;
      batch = [];
      textLength = 0;
    }
  }
  if (batch.length > 0) yield batch;
}
