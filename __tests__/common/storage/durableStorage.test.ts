import { createCacheStorage, type CacheStorage } from '~/common/storage/cacheStorage';
import { createDurableStorage, type DurableStorage } from '~/common/storage/durableStorage';
import type { StorageEntry } from '~/common/storage/StorageEntry';
import { MemoryStorage } from '~dev/services/MemoryStorage';
import { silenceConsole } from '~tests/support/silenceConsole';

const ENTRY: StorageEntry<string[]> = { key: 'queue', version: 1 };

let storage: MemoryStorage;
let cache: CacheStorage;
let durableStorage: DurableStorage;

beforeEach(() => {
  storage = new MemoryStorage();
  cache = createCacheStorage(storage, 'user-1');
  durableStorage = createDurableStorage(storage, 'user-1', cache);
});

beforeEach(() => silenceConsole('warn'));

describe('durableStorage', () => {
  it('keeps a value when the cache is cleared', async () => {
    await durableStorage.update(ENTRY, () => ['note']);
    await cache.clear();
    expect(await durableStorage.read(ENTRY)).toEqual(['note']);
  });

  it("does not read another user's value", async () => {
    await durableStorage.update(ENTRY, () => ['note']);
    expect(await createDurableStorage(storage, 'user-2', cache).read(ENTRY)).toBeUndefined();
  });

  it('applies concurrent updates in call order', async () => {
    await Promise.all(
      ['a', 'b', 'c'].map(note => durableStorage.update(ENTRY, (notes = []) => [...notes, note]))
    );
    expect(await durableStorage.read(ENTRY)).toEqual(['a', 'b', 'c']);
  });

  it('frees the cache for a write when the storage is full', async () => {
    storage.capacity = 1500;
    await cache.write({ key: 'sensors', version: 1 }, 'a'.repeat(1000));
    await durableStorage.update(ENTRY, () => ['b'.repeat(1000)]);
    expect(await durableStorage.read(ENTRY)).toEqual(['b'.repeat(1000)]);
  });

  it('rejects a write that does not fit, and keeps the previous value', async () => {
    storage.capacity = 100;
    await durableStorage.update(ENTRY, () => ['note']);
    await expect(durableStorage.update(ENTRY, () => ['b'.repeat(1000)])).rejects.toThrow('full');
    expect(await durableStorage.read(ENTRY)).toEqual(['note']);
  });

  it('rejects an update when the storage is unreadable, and keeps the value', async () => {
    await durableStorage.update(ENTRY, () => ['note']);
    jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('disk I/O error'));
    await expect(durableStorage.update(ENTRY, () => [])).rejects.toThrow('disk I/O error');
    expect(await durableStorage.read(ENTRY)).toEqual(['note']);
  });

  it.each([
    ['corrupt', '{"version":1,"value":["no'],
    ['of another version', '{"version":2,"value":["note"]}'],
  ])('keeps a backup of an entry that is %s', async (_cause, json) => {
    await storage.setItem('durable:user-1:queue', json);
    expect(await durableStorage.update(ENTRY, (notes = []) => notes)).toEqual([]);
    expect([...storage.items.values()]).toContain(json);
  });
});
