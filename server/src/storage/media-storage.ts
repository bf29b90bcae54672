import type { Readable } from 'node:stream';

/** Byte offsets, both inclusive, as in an HTTP `Range` header. */
export interface ByteRange {
  start: number;
  end: number;
}

export type FileContent = Buffer | { stream: Readable; sizeBytes: number };

export interface StoredFile {
  key: string;
  modifiedAt: Date;
}

/** Holds uploaded files. A key is a path whose segments are separated by `/`. */
export interface MediaStorage {
  /** The file appears under `key` whole or not at all. */
  write(key: string, content: FileContent): Promise<void>;
  /** Rejects when the file does not exist. */
  read(key: string, range?: ByteRange): Promise<Readable>;
  /** Returns null when the file does not exist. */
  getSize(key: string): Promise<number | null>;
  /** Deletes every file whose key begins with `prefix` and a `/`. */
  deletePrefix(prefix: string): Promise<void>;
  listFiles(): AsyncIterable<StoredFile>;
}
