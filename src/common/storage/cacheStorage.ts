import type { KeyValueStorage } from '../services/KeyValueStorage';
import { createSerialQueue } from './createSerialQueue';
import { splitIntoChunks } from './splitIntoChunks';
import type { StorageEntry } from './StorageEntry';

const CACHE_PREFIX = 'cache:';

// Lengths are UTF-16 code units, each at most 3 bytes in SQLite. Android reads about 2 MB a row,
// and app.config.ts raises its limit for the whole database to 64 MB.
export const MAX_CHUNK_LENGTH = 400_000;
export const MAX_CACHE_LENGTH = 12_000_000;

interface IndexRecord {
  key: string;
  version: number;
  length: number;
  chunkCount: number;
}

/** One user's copy of server data. No method rejects: the server can supply the data again. */
export interface CacheStorage {
  /** Resolves to undefined when the entry is missing, corrupt or of another version. */
  read<Value>(entry: StorageEntry<Value>): Promise<Value | undefined>;
  /** Evicts the least recently written entries to stay within MAX_CACHE_LENGTH. */
  write<Value>(entry: StorageEntry<Value>, value: Value): Promise<void>;
  clear(): Promise<void>;
}

/** Removes the cache of every user. */
export async function clearAllCaches(storage: KeyValueStorage): Promise<void> {
  try {
    const keys = await storage.getAllKeys();
    await storage.removeItems(keys.filter(key => key.startsWith(CACHE_PREFIX)));
  } catch (error) {
    console.warn('Clearing the cache failed', error);
  }
}

/** `index` is ordered from the most to the least recently written. */
function limitIndex(index: IndexRecord[]): IndexRecord[] {
  let totalLength = 0;
  return index.filter(record => (totalLength += record.length) <= MAX_CACHE_LENGTH);
}

export function createCacheStorage(storage: KeyValueStorage, userId: string): CacheStorage {
  const enqueue = createSerialQueue();
  const indexKey = `${CACHE_PREFIX}${userId}:index`;
  const getChunkKey = (key: string, chunkIndex: number): string =>
    `${CACHE_PREFIX}${userId}:${key}:${chunkIndex}`;
  const getChunkKeys = ({ key, chunkCount }: IndexRecord): string[] =>
    Array.from({ length: chunkCount }, (_, chunkIndex) => getChunkKey(key, chunkIndex));

  async function readIndex(): Promise<IndexRecord[]> {
    const index: unknown = JSON.parse((await storage.getItem(indexKey)) ?? '[]');
    if (!Array.isArray(index)) throw new Error(`${indexKey} is not an array`);
    return index;
  }

  async function readValue<Value>(entry: StorageEntry<Value>): Promise<Value | undefined> {
    const record = (await readIndex()).find(({ key }) => key === entry.key);
    if (record?.version !== entry.version) return undefined;
    const chunks = await Promise.all(getChunkKeys(record).map(key => storage.getItem(key)));
    const json = chunks.join('');
    if (json.length !== record.length) {
      throw new Error(`Expected length ${record.length}, received ${json.length}`);
    }
    return JSON.parse(json);
  }

  async function writeJson({ key, version }: StorageEntry<unknown>, json: string): Promise<void> {
    const chunks = splitIntoChunks(json, MAX_CHUNK_LENGTH);
    const previousIndex = await readIndex();
    const index = limitIndex([
      { key, version, length: json.length, chunkCount: chunks.length },
      ...previousIndex.filter(record => record.key !== key),
    ]);
    const retainedKeys = new Set(index.flatMap(getChunkKeys));
    await storage.removeItems(
      previousIndex.flatMap(getChunkKeys).filter(chunkKey => !retainedKeys.has(chunkKey))
    );
    await storage.setItems([
      ...chunks.map((chunk, chunkIndex): [string, string] => [getChunkKey(key, chunkIndex), chunk]),
      [indexKey, JSON.stringify(index)],
    ]);
  }

  async function writeValue<Value>(entry: StorageEntry<Value>, value: Value): Promise<void> {
    const json = JSON.stringify(value);
    if (json.length > MAX_CACHE_LENGTH) {
      throw new Error(`Length ${json.length} exceeds MAX_CACHE_LENGTH (${MAX_CACHE_LENGTH})`);
    }
    try {
      await writeJson(entry, json);
    } catch {
      // The storage is full or the index is corrupt. An empty cache remedies both.
      await clearAllCaches(storage);
      await writeJson(entry, json);
    }
  }

  return {
    read: entry =>
      enqueue(() => readValue(entry)).catch(error => {
        console.warn(`Reading cache entry "${entry.key}" failed`, error);
        return undefined;
      }),
    write: (entry, value) =>
      enqueue(() => writeValue(entry, value)).catch(error =>
        console.warn(`Writing cache entry "${entry.key}" failed`, error)
      ),
    clear: () => enqueue(() => clearAllCaches(storage)),
  };
}
