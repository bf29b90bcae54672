/** AsyncStorage in memory. `writtenKeys` records writes; `isFull` makes them fail. */
export class FakeStorage {
  entries = new Map<string, string>();
  writtenKeys: string[] = [];
  isFull = false;

  async getAllKeys() {
    return [...this.entries.keys()];
  }

  async multiGet(keys: readonly string[]) {
    return keys.map((key) => [key, this.entries.get(key) ?? null] as const);
  }

  async multiSet(entries: [string, string][]) {
    if (this.isFull) throw new Error('database or disk is full');
    for (const [key, value] of entries) {
      this.entries.set(key, value);
      this.writtenKeys.push(key);
    }
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) this.entries.delete(key);
  }
}
