import {
  type Clock,
  getMillisecondsBetween,
  type Instant,
  MINUTE_MS,
} from '@yonkoma/domain/common/instants';

import type { UntypedRequest } from '../api/derive-client';
import { createSerialQueue } from '../serial-queue';
import type { RecordStore } from '../storage/record-store';

export const MAX_CACHE_ENTRY_COUNT = 1_000;
export const MAX_CACHE_LENGTH = 2_000_000;
/** At three bytes per UTF-16 unit, this stays under the 2 MB that Android can read back. */
export const MAX_CACHE_ENTRY_LENGTH = 500_000;

/** The reply stays serialized, so that a cold start parses only what it shows. */
export interface CacheEntry {
  json: string;
  savedAt: Instant;
}

/** The last reply to each read. The least recently used replies make room for new ones. */
export interface ResponseCache {
  get<Response>(key: string): Response | undefined;
  /** The replies to one operation, such as `assets.list`, whatever its request. */
  list<Response>(operationName: string): Response[];
  set(key: string, response: unknown): void;
  delete(key: string): void;
  getLastSavedAt(): Instant | null;
}

export interface CacheOptions {
  recordStore: RecordStore<CacheEntry>;
  clock: Clock;
  /** False once the account has signed out, after which a late reply must not be stored. */
  isActive: () => boolean;
  onWriteSettled: (isStored: boolean) => void;
}

export function createCacheKey(operationName: string, request: UntypedRequest): string {
  const { params = {}, query = {}, body = {} } = request;
  return `${operationName} ${JSON.stringify([params, query, body])}`;
}

export async function openResponseCache(options: CacheOptions): Promise<ResponseCache> {
  const { recordStore, clock, isActive, onWriteSettled } = options;
  const { records, unreadableKeys } = await recordStore.load();
  await recordStore.remove(unreadableKeys);
  const enqueueWrite = createSerialQueue();
  // A Map keeps insertion order, so its first key is the least recently used.
  const entries = new Map(
    [...records].sort(([, left], [, right]) => getMillisecondsBetween(right.savedAt, left.savedAt)),
  );

  function persist(key: string): void {
    enqueueWrite(async () => {
      const entry = entries.get(key);
      if (!entry) return recordStore.remove([key]);
      if (!isActive()) return;
      await recordStore.write([[key, entry]]);
      onWriteSettled(true);
    }).catch(() => onWriteSettled(false));
  }

  function deleteEntry(key: string): void {
    if (entries.delete(key)) persist(key);
  }

  function markUsed(key: string, entry: CacheEntry): void {
    entries.delete(key);
    entries.set(key, entry);
  }

  function evictEntries(): void {
    let totalLength = 0;
    for (const [key, { json }] of entries) totalLength += key.length + json.length;
    for (const [key, { json }] of entries) {
      if (totalLength <= MAX_CACHE_LENGTH && entries.size <= MAX_CACHE_ENTRY_COUNT) return;
      totalLength -= key.length + json.length;
      deleteEntry(key);
    }
  }

  return {
    get<Response>(key: string) {
      const entry = entries.get(key);
      if (!entry) return undefined;
      markUsed(key, entry);
      return JSON.parse(entry.json) as Response;
    },
    list: <Response>(operationName: string) =>
      [...entries]
        .filter(([key]) => key.startsWith(`${operationName} `))
        .map(([, { json }]) => JSON.parse(json) as Response),
    set(key, response) {
      const entry = { json: JSON.stringify(response), savedAt: clock.now() };
      const previous = entries.get(key);
      const isRecentRepeat =
        previous?.json === entry.json &&
        getMillisecondsBetween(previous.savedAt, entry.savedAt) < MINUTE_MS;
      if (key.length + entry.json.length > MAX_CACHE_ENTRY_LENGTH) {
        deleteEntry(key);
      } else if (isRecentRepeat) {
        // Polling repeats the same reply every few seconds, which is not worth a write.
        markUsed(key, previous);
      } else {
        markUsed(key, entry);
        evictEntries();
        persist(key);
      }
    },
    delete: deleteEntry,
    getLastSavedAt: () =>
      [...entries.values()]
        .map(({ savedAt }) => savedAt)
        .sort()
        .at(-1) ?? null,
  };
}
