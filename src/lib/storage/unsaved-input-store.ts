import {
  type Clock,
  DAY_MS,
  getMillisecondsBetween,
  type Instant,
} from '@yonkoma/domain/common/instants';
import type { Actor } from '@yonkoma/domain/common/permissions';

import { AUTOSAVE_DELAY_MS } from '../editor/draft-store';
import { createSerialQueue } from '../serial-queue';
import { createRecordStore, ignoreStorageWriteError, type KeyValueStorage } from './record-store';

export const UNSAVED_INPUT_LIFETIME_MS = 30 * DAY_MS;

/** What one member has typed in one form or field, and has not yet saved or sent. */
export interface UnsavedInput<Value> {
  get: () => Value | undefined;
  /** Serializes nothing: storage is written within `AUTOSAVE_DELAY_MS`. */
  set: (value: Value) => void;
  delete: () => void;
}

export interface UnsavedInputStore {
  /** `name` identifies the form and its record, as in `comment/<versionId>`. */
  getInput: <Value>(actor: Actor, name: string) => UnsavedInput<Value>;
  deleteUserInputs: (userId: string) => Promise<void>;
  /** Writes pending changes now. With full storage they last until the app closes. */
  flush: () => Promise<void>;
}

interface Entry {
  value: unknown;
  editedAt: Instant;
}

/** Loads the stored inputs, and deletes the expired and unreadable ones of every user. */
export async function openUnsavedInputStore(
  storage: KeyValueStorage,
  clock: Clock,
): Promise<UnsavedInputStore> {
  const recordStore = createRecordStore<Entry>(storage, 'unsaved/');
  const { records: entries, unreadableKeys } = await recordStore.load();
  const enqueueWrite = createSerialQueue();
  const unwrittenEntries = new Map<string, Entry>();
  let flushTimer: ReturnType<typeof setTimeout> | undefined;

  function flush(): Promise<void> {
    clearTimeout(flushTimer);
    flushTimer = undefined;
    const changes = [...unwrittenEntries];
    unwrittenEntries.clear();
    return enqueueWrite(() => recordStore.write(changes)).catch(ignoreStorageWriteError);
  }

  function setEntry(key: string, value: unknown): void {
    const entry = { value, editedAt: clock.now() };
    entries.set(key, entry);
    unwrittenEntries.set(key, entry);
    flushTimer ??= setTimeout(() => void flush(), AUTOSAVE_DELAY_MS);
  }

  function deleteEntries(keys: string[]): Promise<void> {
    for (const key of keys) {
      entries.delete(key);
      unwrittenEntries.delete(key);
    }
    return enqueueWrite(() => recordStore.remove(keys));
  }

  const isExpired = ({ editedAt }: Entry) =>
    getMillisecondsBetween(editedAt, clock.now()) > UNSAVED_INPUT_LIFETIME_MS;
  const expiredKeys = [...entries].filter(([, entry]) => isExpired(entry)).map(([key]) => key);
  await deleteEntries([...expiredKeys, ...unreadableKeys]);

  return {
    getInput<Value>({ userId, workspaceId }: Actor, name: string) {
      const key = `${userId}/${workspaceId}/${name}`;
      return {
        get: () => entries.get(key)?.value as Value | undefined,
        set: (value: Value) => setEntry(key, value),
        delete: () => {
          if (entries.has(key)) void deleteEntries([key]);
        },
      };
    },
    deleteUserInputs: (userId) =>
      deleteEntries([...entries.keys()].filter((key) => key.startsWith(`${userId}/`))),
    flush,
  };
}
