import type { KeyValueStorage } from '../services/KeyValueStorage';
import type { CacheStorage } from './cacheStorage';
import { createSerialQueue } from './createSerialQueue';
import type { StorageEntry } from './StorageEntry';

export type ValueUpdater<Value> = (value: Value | undefined) => Value;

/** One user's data that exists nowhere else. Signing out does not clear it. */
export interface DurableStorage {
  /** Rejects when the storage is unreadable, so that the caller does not overwrite the entry. */
  read<Value>(entry: StorageEntry<Value>): Promise<Value | undefined>;
  /**
   * Reads, changes and writes the value with no other access in between. Resolves to the result
   * once it is on disk, and rejects when it cannot be stored.
   */
  update<Value>(entry: StorageEntry<Value>, changeValue: ValueUpdater<Value>): Promise<Value>;
}

interface VersionedValue<Value> {
  version: number;
  value: Value;
}

function parseValue<Value>(json: string, expectedVersion: number): Value {
  const { version, value }: VersionedValue<Value> = JSON.parse(json);
  if (version !== expectedVersion) {
    throw new Error(`Expected version ${expectedVersion}, received ${version}`);
  }
  return value;
}

export function createDurableStorage(
  storage: KeyValueStorage,
  userId: string,
  cache: CacheStorage
): DurableStorage {
  const enqueue = createSerialQueue();
  const getStorageKey = (key: string): string => `durable:${userId}:${key}`;

  async function writeItem(storageKey: string, json: string): Promise<void> {
    try {
      await storage.setItems([[storageKey, json]]);
    } catch {
      // In a full storage, durable data has priority over the cache.
      await cache.clear();
      await storage.setItems([[storageKey, json]]);
    }
  }

  async function readValue<Value>(entry: StorageEntry<Value>): Promise<Value | undefined> {
    const storageKey = getStorageKey(entry.key);
    const json = await storage.getItem(storageKey);
    if (json === null) return undefined;
    try {
      return parseValue<Value>(json, entry.version);
    } catch (error) {
      const backupKey = `${storageKey}:unreadable:${Date.now()}`;
      console.warn(`Durable entry "${entry.key}" is unreadable; moving it to ${backupKey}`, error);
      await writeItem(backupKey, json);
      await storage.removeItems([storageKey]);
      return undefined;
    }
  }

  function writeValue<Value>({ key, version }: StorageEntry<Value>, value: Value): Promise<void> {
    return writeItem(getStorageKey(key), JSON.stringify({ version, value }));
  }

  return {
    read: entry => enqueue(() => readValue(entry)),
    update: (entry, changeValue) =>
      enqueue(async () => {
        const value = changeValue(await readValue(entry));
        await writeValue(entry, value);
        return value;
      }),
  };
}
