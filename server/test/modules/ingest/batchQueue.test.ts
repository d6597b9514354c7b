import { describe, expect, it } from 'vitest';
import { BatchQueue } from '../../../src/modules/ingest/batchQueue.js';

/** The result of an item is its double. A batch with a negative item throws `error`. */
function createQueue(error = new Error('The item is negative.')) {
  const batches: number[][] = [];
  const queue = new BatchQueue<number, number>({
    maxBatchCost: 4,
    maxPendingCost: 6,
    async processBatch(items) {
      batches.push(items);
      if (items.some(item => item < 0)) throw error;
      return new Map(items.map(item => [item, item * 2]));
    },
  });
  async function addItems(items: number[]) {
    const results = await Promise.allSettled(items.map(item => queue.addItem(item, 1)));
    return results.map(result => (result.status === 'fulfilled' ? result.value : result.reason));
  }
  return { batches, addItems, error };
}

describe('BatchQueue', () => {
  it('groups waiting items, in order, up to maxBatchCost', async () => {
    const { batches, addItems } = createQueue();
    await addItems([1, 2, 3, 4, 5]);
    expect(batches).toEqual([[1, 2, 3, 4], [5]]);
  });

  it('rejects only the item that makes its batch fail', async () => {
    const { addItems, error } = createQueue();
    expect(await addItems([1, 2, -3, 4])).toEqual([2, 4, error, 8]);
  });

  it('does not repeat a batch while the database is unreachable', async () => {
    const { batches, addItems } = createQueue(new Error('Connection terminated unexpectedly'));
    await addItems([1, -2]);
    expect(batches).toEqual([[1, -2]]);
  });

  it('refuses an item beyond maxPendingCost with 503 and Retry-After', async () => {
    const results = await createQueue().addItems([1, 2, 3, 4, 5, 6, 7]);
    expect(results.slice(5)).toMatchObject([
      12,
      { code: 'service_unavailable', options: { retryAfterSeconds: 5 } },
    ]);
  });

  it('frees the capacity of failed items', async () => {
    const { addItems } = createQueue();
    await addItems([-1, -2, -3, -4, -5, -6]);
    expect(await addItems([1, 2, 3, 4, 5, 6])).toEqual([2, 4, 6, 8, 10, 12]);
  });
});
