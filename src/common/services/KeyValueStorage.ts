export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  /** Rejects when the storage is full. */
  setItems(entries: [key: string, value: string][]): Promise<void>;
  removeItems(keys: string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}
