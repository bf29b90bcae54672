import { DomainError } from '../common/errors';
import { MEGABYTE } from '../common/limits';
import { MAX_CSV_BYTES } from './schemas';

/** NUL shows UTF-16 or a binary file; a lone surrogate has no UTF-8 form. */
const NON_TEXT_CHARACTER = /[\0\p{Surrogate}]/u;

function createEncodingError(): DomainError {
  return new DomainError('csv_not_utf8', 'csv must be UTF-8 text');
}

export function requireCsvSize(byteCount: number): void {
  if (byteCount > MAX_CSV_BYTES) {
    throw new DomainError(
      'csv_too_large',
      `csv must be at most ${MAX_CSV_BYTES} bytes (byteCount=${byteCount})`,
      { limit: MAX_CSV_BYTES / MEGABYTE },
    );
  }
}

export function requireCsvText(csv: string): void {
  requireCsvSize(new TextEncoder().encode(csv).length);
  if (NON_TEXT_CHARACTER.test(csv)) throw createEncodingError();
}

export function decodeCsvFile(bytes: Uint8Array): string {
  requireCsvSize(bytes.length);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw createEncodingError();
  }
}
