import { setImmediate } from 'node:timers/promises';
import { isConnectionError } from '../../database/isConnectionError.js';
import { ProblemError } from '../../http/problem.js';

export const RETRY_AFTER_SECONDS = 5;

export interface BatchQueueOptions<Item, Result> {
  maxBatchCost: number;
  /** Includes the batch in progress. */
  maxPendingCost: number;
  /** Must be all or nothing, because the items of a failed batch run again. */
  processBatch(items: Item[]): Promise<Map<Item, Result>>;
}

interface Entry<Item, Result> {
  item: Item;
  cost: number;
  resolve(result: Result | undefined): void;
  reject(error: unknown): void;
}

/** A bounded queue that runs one batch at a time, so it holds at most one database connection. */
export class BatchQueue<Item, Result> {
  private readonly entries: Entry<Item, Result>[] = [];
  private pendingCost = 0;
  private isDraining = false;

  constructor(private readonly options: BatchQueueOptions<Item, Result>) {}

  assertCapacity(maxPendingCost = this.options.maxPendingCost): void {
    if (this.pendingCost < maxPendingCost) return;
    throw new ProblemError('service_unavailable', 'The ingest queue is full.', {
      retryAfterSeconds: RETRY_AFTER_SECONDS,
    });
  }

  /** Resolves with the item's entry in the result of its batch. */
  addItem(item: Item, cost: number): Promise<Result | undefined> {
    return new Promise((resolve, reject) => {
      this.assertCapacity();
      this.pendingCost += cost;
      this.entries.push({ item, cost, resolve, reject });
      if (!this.isDraining) void this.drainEntries();
    });
  }

  private async drainEntries(): Promise<void> {
    this.isDraining = true;
    while (this.entries.length > 0) {
      // Lets the requests that have already arrived join the batch.
      await setImmediate();
      const batch = this.takeBatch();
      await this.runBatch(batch);
      for (const { cost } of batch) this.pendingCost -= cost;
    }
    this.isDraining = false;
  }

  private takeBatch(): Entry<Item, Result>[] {
    let batchCost = 0;
    let entryCount = 0;
    for (const { cost } of this.entries) {
      if (batchCost >= this.options.maxBatchCost) break;
      batchCost += cost;
      entryCount += 1;
    }
    return this.entries.splice(0, entryCount);
  }

  /** Bisects a failed batch, so that only the item that causes the failure is rejected. */
  private async runBatch(batch: Entry<Item, Result>[]): Promise<void> {
    try {
      const results = await this.options.processBatch(batch.map(({ item }) => item));
      for (const { item, resolve } of batch) resolve(results.get(item));
    } catch (error) {
      if (batch.length === 1 || isConnectionError(error)) {
        for (const { reject } of batch) reject(error);
        return;
      }
      const middleIndex = Math.floor(batch.length / 2);
      await this.runBatch(batch.slice(0, middleIndex));
      await this.runBatch(batch.slice(middleIndex));
    }
  }
}
