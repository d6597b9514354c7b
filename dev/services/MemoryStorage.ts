import type { KeyValueStorage } from '~/common/services/KeyValueStorage';
import type { TokenStorage } from '~/common/services/TokenStorage';

export class MemoryStorage implements KeyValueStorage, TokenStorage {
  items = new Map<string, string>();

  /** The limit on the total length of the values. Lower it to simulate a full storage. */
  capacity = Infinity;

  async getItem(key: string): Promise<string | null> {
    return this.items.get(key) ?? null;
  }

  async setItems(entries: [string, string][]): Promise<void> {
    const items = new Map([...this.items, ...entries]);
    const totalLength = [...items.values()].reduce((sum, value) => sum + value.length, 0);
    if (totalLength > this.capacity) throw new Error('database or disk is full');
    this.items = items;
  }

  async removeItems(keys: string[]): Promise<void> {
    keys.forEach(key => this.items.delete(key));
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.items.keys()];
  }

  setItem(key: string, value: string): Promise<void> {
    return this.setItems([[key, value]]);
  }

  removeItem(key: string): Promise<void> {
    return this.removeItems([key]);
  }
}
