import {
  createCacheStorage,
  MAX_CACHE_LENGTH,
  MAX_CHUNK_LENGTH,
  type CacheStorage,
} from '~/common/storage/cacheStorage';
import type { StorageEntry } from '~/common/storage/StorageEntry';
import { createSensorStatus } from '~dev/api/fixtures/sensors';
import { MemoryStorage } from '~dev/services/MemoryStorage';
import { silenceConsole } from '~tests/support/silenceConsole';

const ANDROID_ROW_LIMIT_BYTES = 2_000_000;

const createEntry = (key: string): StorageEntry<unknown> => ({ key, version: 1 });
const ENTRY = createEntry('sensors');

function createSensors(length: number): unknown[] {
  return Array.from({ length }, (_, index) =>
    createSensorStatus({ sensorId: `sensor-${index}`, name: `حساس غرفة تبريد اللقاحات ${index}` })
  );
}

let storage: MemoryStorage;
let cache: CacheStorage;

beforeEach(() => {
  storage = new MemoryStorage();
  cache = createCacheStorage(storage, 'user-1');
});

beforeEach(() => silenceConsole('warn'));

describe('cacheStorage', () => {
  it('reads a value after a restart', async () => {
    await cache.write(ENTRY, { count: 1 });
    expect(await createCacheStorage(storage, 'user-1').read(ENTRY)).toEqual({ count: 1 });
  });

  it("does not read another user's value", async () => {
    await cache.write(ENTRY, 'value');
    expect(await createCacheStorage(storage, 'user-2').read(ENTRY)).toBeUndefined();
  });

  it('does not read a value of another version', async () => {
    await cache.write(ENTRY, 'value');
    expect(await cache.read({ ...ENTRY, version: 2 })).toBeUndefined();
  });

  it("stores 5,000 sensors in rows within Android's limit", async () => {
    await cache.write(ENTRY, createSensors(5000));
    const rowSizes = [...storage.items.values()].map(row => Buffer.byteLength(row));
    expect(Math.max(...rowSizes)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
  });

  it('reads a value that spans several rows', async () => {
    const sensors = createSensors(5000);
    await cache.write(ENTRY, sensors);
    expect(await cache.read(ENTRY)).toEqual(sensors);
  });

  it('keeps a surrogate pair at a chunk boundary in one row', async () => {
    await cache.write(ENTRY, `${'a'.repeat(MAX_CHUNK_LENGTH - 2)}🧊`);
    expect([...storage.items.values()]).toContain('🧊"');
  });

  it('removes the surplus chunks of a value that has shrunk', async () => {
    await cache.write(ENTRY, 'a'.repeat(MAX_CHUNK_LENGTH * 2));
    await cache.write(ENTRY, 'short');
    expect(await storage.getAllKeys()).toEqual(['cache:user-1:sensors:0', 'cache:user-1:index']);
  });

  it('evicts the least recently written entry beyond MAX_CACHE_LENGTH', async () => {
    const largeValue = 'a'.repeat(MAX_CACHE_LENGTH * 0.4);
    for (const key of ['first', 'second', 'first', 'third']) {
      await cache.write(createEntry(key), largeValue);
    }
    const keys = (await storage.getAllKeys()).map(key => key.split(':')[2]);
    expect(new Set(keys)).toEqual(new Set(['index', 'first', 'third']));
  });

  it('keeps the other entries when one value exceeds MAX_CACHE_LENGTH', async () => {
    await cache.write(ENTRY, 'value');
    await cache.write(createEntry('huge'), 'a'.repeat(MAX_CACHE_LENGTH));
    expect(await cache.read(ENTRY)).toBe('value');
  });

  it.each(['{"cou', '{"count":1]'])('treats the corrupt chunk %s as missing', async chunk => {
    await cache.write(ENTRY, { count: 1 });
    await storage.setItem('cache:user-1:sensors:0', chunk);
    expect(await cache.read(ENTRY)).toBeUndefined();
  });

  it.each(['not json', '{}', '[null]'])('writes again after the corrupt index %s', async index => {
    await storage.setItem('cache:user-1:index', index);
    await cache.write(ENTRY, 'value');
    expect(await cache.read(ENTRY)).toBe('value');
  });

  it('resolves a write when the storage is full', async () => {
    storage.capacity = 0;
    await expect(cache.write(ENTRY, 'value')).resolves.toBeUndefined();
  });

  it('frees older entries for a write when the storage is full', async () => {
    storage.capacity = 1500;
    await cache.write(createEntry('older'), 'a'.repeat(1000));
    await cache.write(ENTRY, 'b'.repeat(1000));
    expect(await cache.read(ENTRY)).toBe('b'.repeat(1000));
  });

  it('clears a write that is still pending', async () => {
    void cache.write(ENTRY, 'value');
    await cache.clear();
    expect(await storage.getAllKeys()).toEqual([]);
  });
});
