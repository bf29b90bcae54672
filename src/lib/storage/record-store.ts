/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Stored with every record. A record in another format is left as it is and reported. */
export const FORMAT_VERSION = 1;

/** The device refused a write, usually because its storage is full. */
export class StorageWriteError extends Error {
  constructor(prefix: string, cause: unknown) {
    super(`write to device storage failed (prefix=${prefix})`, { cause });
    this.name = 'StorageWriteError';
  }
}

export function ignoreStorageWriteError(error: unknown): void {
  if (!(error instanceof StorageWriteError)) throw error;
}

export interface LoadedRecords<Value> {
  records: Map<string, Value>;
  /** Keys whose entries are corrupt or in another format. They stay in storage. */
  unreadableKeys: string[];
}

/** JSON records under one key prefix, an entry each: Android cannot read an entry over 2 MB. */
export interface RecordStore<Value> {
  load(): Promise<LoadedRecords<Value>>;
  /** Applies the changes in one `multiSet`; a null value deletes. Throws `StorageWriteError`. */
  write(changes: [key: string, value: Value | null][]): Promise<void>;
  /** Deletes without writing, so it also works when the storage is full. */
  remove(keys: string[]): Promise<void>;
  clear(): Promise<void>;
}

/** Returns null for a deletion marker and undefined for an unreadable entry. */
function parseEntry<Value>(text: string | null): Value | null | undefined {
  try {
    const entry = JSON.parse(text ?? '') as { formatVersion?: number; value?: Value | null };
    return entry.formatVersion === FORMAT_VERSION ? entry.value : undefined;
  } catch {
    return undefined;
  }
}

type Entry = readonly [string, string | null];

/** One unreadable entry fails a whole `multiGet`, so a failed batch is read again key by key. */
async function readEntries(storage: KeyValueStorage, keys: string[]): Promise<readonly Entry[]> {
  try {
    return await storage.multiGet(keys);
  } catch {
    if (keys.length === 1) return keys.map((key) => [key, null]);
    const entries: Entry[] = [];
    for (const key of keys) entries.push(...(await readEntries(storage, [key])));
    return entries;
  }
}

export function createRecordStore<Value>(
  storage: KeyValueStorage,
  prefix: string,
): RecordStore<Value> {
  async function listKeys(): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  async function remove(keys: string[]): Promise<void> {
    if (keys.length > 0) await storage.multiRemove(keys.map((key) => prefix + key));
  }

  return {
    async load() {
      const loaded: LoadedRecords<Value> = { records: new Map(), unreadableKeys: [] };
      for (const [storageKey, text] of await readEntries(storage, await listKeys())) {
        const key = storageKey.slice(prefix.length);
        const value = parseEntry<Value>(text);
        if (value === undefined) loaded.unreadableKeys.push(key);
        else if (value !== null) loaded.records.set(key, value);
      }
      return loaded;
    },
    async write(changes) {
      if (changes.length === 0) return;
      // A deletion is first written as a marker, so that it commits with the other changes.
      const entries = changes.map(([key, value]): [string, string] => [
        prefix + key,
        JSON.stringify({ formatVersion: FORMAT_VERSION, value }),
      ]);
      await storage.multiSet(entries).catch((cause: unknown) => {
        throw new StorageWriteError(prefix, cause);
      });
      const deletedKeys = changes.filter(([, value]) => value === null).map(([key]) => key);
      // `load` skips a marker that stays behind.
      await remove(deletedKeys).catch(() => undefined);
    },
    remove,
    async clear() {
      await remove((await listKeys()).map((key) => key.slice(prefix.length)));
    },
  };
}
