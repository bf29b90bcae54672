import { setTimeout } from 'node:timers/promises';

import { systemClock } from '@yonkoma/domain/common/instants';
import { describe, expect, test, vi } from 'vitest';

import { deleteDemoRecords, openDemoStore } from '@/lib/demo/database';
import {
  MAX_CACHE_ENTRY_COUNT,
  MAX_CACHE_ENTRY_LENGTH,
  MAX_CACHE_LENGTH,
  openResponseCache,
} from '@/lib/offline/response-cache';
import { createRecordStore, FORMAT_VERSION, StorageWriteError } from '@/lib/storage/record-store';

import { FakeStorage } from '../fakes/fake-storage';
import { createDemoTeam } from '../support/demo-team';
import { createDraftVersion } from '../support/fixtures';

describe('the record store', () => {
  test('reports a record in a newer format and leaves it in place', async () => {
    const storage = new FakeStorage();
    const newerEntry = JSON.stringify({ formatVersion: FORMAT_VERSION + 1, value: 'newer' });
    storage.entries.set('notes/a', newerEntry);
    expect((await createRecordStore(storage, 'notes/').load()).unreadableKeys).toEqual(['a']);
    expect(storage.entries.get('notes/a')).toBe(newerEntry);
  });

  test('reads the other records when one entry fails the whole batch', async () => {
    const storage = new FakeStorage();
    const store = createRecordStore(storage, 'notes/');
    await store.write([
      ['a', 1],
      ['b', 2],
    ]);
    const multiGet = storage.multiGet.bind(storage);
    storage.multiGet = (keys) =>
      keys.includes('notes/a') ? Promise.reject(new Error('row too big')) : multiGet(keys);
    expect(await store.load()).toEqual({ records: new Map([['b', 2]]), unreadableKeys: ['a'] });
  });

  test('treats a record as deleted when only its marker was written', async () => {
    const storage = new FakeStorage();
    const store = createRecordStore(storage, 'notes/');
    await store.write([['a', 1]]);
    storage.multiRemove = () => Promise.reject(new Error('interrupted'));
    await store.write([['a', null]]);
    expect(await store.load()).toEqual({ records: new Map(), unreadableKeys: [] });
  });
});

describe('the demo database', () => {
  const putBrand = (store, id, name) =>
    store.runTransaction((database) => database.put('brands', { id, name }));
  const listNames = (store) =>
    store.runTransaction((database) => database.list('brands').map(({ name }) => name));

  test('writes only the version when its text is edited', async () => {
    const team = await createDemoTeam();
    const { id, revision } = await createDraftVersion(team);
    team.services.storage.writtenKeys = [];
    const body = { text: 'Edited', baseRevision: revision, updatedAt: team.clock.now() };
    await team.editor.client.versions.update({ params: { id }, body });
    expect(team.services.storage.writtenKeys).toEqual([`demo/versions/${id}`]);
  });

  test('undoes a transaction that throws, in its indexes too', async () => {
    const store = await openDemoStore(new FakeStorage());
    await putBrand(store, 'a', 'Emberlark');
    const renaming = store.runTransaction((database) => {
      database.listBy('brands', 'name', 'Emberlark');
      database.put('brands', { id: 'a', name: 'Kitefoot' });
      throw new Error('refused');
    });
    await expect(renaming).rejects.toThrow('refused');
    expect(
      await store.runTransaction((database) => database.listBy('brands', 'name', 'Emberlark')),
    ).toEqual([{ id: 'a', name: 'Emberlark' }]);
  });

  test('reports full storage and keeps what it had', async () => {
    const storage = new FakeStorage();
    const store = await openDemoStore(storage);
    await putBrand(store, 'a', 'Emberlark');
    storage.isFull = true;
    await expect(putBrand(store, 'a', 'Kitefoot')).rejects.toThrow(StorageWriteError);
    expect(await listNames(store)).toEqual(['Emberlark']);
  });

  test('takes back a write that failed after its first entry', async () => {
    const storage = new FakeStorage();
    const store = await openDemoStore(storage);
    vi.spyOn(storage, 'multiSet').mockImplementationOnce(async ([[key, value]]) => {
      storage.entries.set(key, value);
      throw new Error('disk is full');
    });
    const writing = store.runTransaction((database) => {
      for (const id of ['a', 'b']) database.put('brands', { id, name: id });
    });
    await expect(writing).rejects.toThrow(StorageWriteError);
    expect(await listNames(await openDemoStore(storage))).toEqual([]);
  });

  test('counts a corrupt record and opens the rest', async () => {
    const storage = new FakeStorage();
    await putBrand(await openDemoStore(storage), 'a', 'Emberlark');
    storage.entries.set('demo/brands/b', 'not JSON');
    const store = await openDemoStore(storage);
    expect(store.unreadableRecordCount).toBe(1);
    expect(await listNames(store)).toEqual(['Emberlark']);
  });

  describe('during a transaction that yields, as an import does', () => {
    const putBrandAfterYield = (store) =>
      store.runTransaction(async (database) => {
        await setTimeout(0);
        database.put('brands', { id: 'a', name: 'Emberlark' });
      });

    test('is deleted with the records of that transaction', async () => {
      const storage = new FakeStorage();
      const store = await openDemoStore(storage);
      await Promise.all([putBrandAfterYield(store), deleteDemoRecords(storage)]);
      expect(await listNames(await openDemoStore(storage))).toEqual([]);
    });

    test('reopens with the records of that transaction', async () => {
      const storage = new FakeStorage();
      void putBrandAfterYield(await openDemoStore(storage));
      expect(await listNames(await openDemoStore(storage))).toEqual(['Emberlark']);
    });
  });
});

describe('the response cache', () => {
  async function openCache({ isActive = true } = {}) {
    const storage = new FakeStorage();
    const cache = await openResponseCache({
      recordStore: createRecordStore(storage, 'cache/'),
      clock: systemClock,
      isActive: () => isActive,
      onWriteSettled: () => undefined,
    });
    return { cache, storage };
  }
  /** The fake storage settles within the microtask queue. */
  const waitForWrites = () => new Promise((resolve) => setImmediate(resolve));

  test('evicts the least recently used reply past its entry count', async () => {
    const { cache, storage } = await openCache();
    for (let index = 0; index < MAX_CACHE_ENTRY_COUNT; index += 1) cache.set(`key${index}`, index);
    cache.get('key0');
    cache.set('newest', 1);
    await waitForWrites();
    expect([cache.get('key0'), cache.get('key1')]).toEqual([0, undefined]);
    expect(storage.entries.size).toBe(MAX_CACHE_ENTRY_COUNT);
  });

  test('stays within its total length', async () => {
    const { cache, storage } = await openCache();
    for (let index = 0; index < 30; index += 1) cache.set(`key${index}`, 'x'.repeat(150_000));
    await waitForWrites();
    expect([...storage.entries.values()].join('').length).toBeLessThan(MAX_CACHE_LENGTH);
  });

  test('drops the old reply when the new one is too large to store', async () => {
    const { cache } = await openCache();
    cache.set('key', 'small');
    cache.set('key', 'x'.repeat(MAX_CACHE_ENTRY_LENGTH));
    expect(cache.get('key')).toBeUndefined();
  });

  test('stores no reply that arrives after sign-out', async () => {
    const { cache, storage } = await openCache({ isActive: false });
    cache.set('key', 'late');
    await waitForWrites();
    expect(storage.entries.size).toBe(0);
  });
});
