/** Keeps one insert under PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 1_000;

export function* splitIntoBatches<Row>(rows: Row[]): Generator<Row[]> {
  for (let start = 0; start < rows.length; start += INSERT_BATCH_SIZE) {
    yield rows.slice(start, start + INSERT_BATCH_SIZE);
  }
}
