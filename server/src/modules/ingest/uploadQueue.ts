import { ProblemError } from '../../http/problem.js';
import { BatchQueue, RETRY_AFTER_SECONDS } from './batchQueue.js';
import type { IngestResult } from './ingest.schemas.js';
import type { Upload } from './upload.js';

// The unit of cost is one reading.
const REQUEST_COST = 20;
const MAX_BATCH_COST = 5000;
const MAX_PENDING_COST_PER_SENSOR = 20_000;
const MAX_PENDING_COST_PER_WRITER = 150_000;

/** Large uploads get only this part of a writer's queue, so that backlogs block no live reading. */
const MAX_PENDING_COST_FOR_LARGE_UPLOADS = 100_000;
const MAX_SMALL_UPLOAD_READING_COUNT = 100;

type Writer = BatchQueue<Upload, IngestResult>;

/**
 * Groups concurrent uploads into transactions on two writers: one batch is computed while the
 * other waits for the database. A sensor always has the same writer, so its uploads keep their
 * order and the writers never wait for each other's locks.
 */
export class UploadQueue {
  private readonly writers: [Writer, Writer];
  private readonly pendingCostBySensorId = new Map<string, number>();

  constructor(storeUploads: (uploads: Upload[]) => Promise<Map<Upload, IngestResult>>) {
    const options = {
      maxBatchCost: MAX_BATCH_COST,
      maxPendingCost: MAX_PENDING_COST_PER_WRITER,
      processBatch: storeUploads,
    };
    this.writers = [new BatchQueue(options), new BatchQueue(options)];
  }

  /** Throws 429 when the sensor has used its share of the queue, and 503 when the queue is full. */
  assertCapacity(sensorId: string, readingCount: number): void {
    if ((this.pendingCostBySensorId.get(sensorId) ?? 0) >= MAX_PENDING_COST_PER_SENSOR) {
      throw new ProblemError('rate_limited', 'The sensor has too many uploads in progress.', {
        retryAfterSeconds: RETRY_AFTER_SECONDS,
      });
    }
    const isLarge = readingCount > MAX_SMALL_UPLOAD_READING_COUNT;
    this.getWriter(sensorId).assertCapacity(
      isLarge ? MAX_PENDING_COST_FOR_LARGE_UPLOADS : MAX_PENDING_COST_PER_WRITER
    );
  }

  async addUpload(upload: Upload): Promise<IngestResult | undefined> {
    const { sensorId, readings } = upload;
    const cost = REQUEST_COST + readings.length;
    this.assertCapacity(sensorId, readings.length);
    this.changePendingCost(sensorId, cost);
    try {
      return await this.getWriter(sensorId).addItem(upload, cost);
    } finally {
      this.changePendingCost(sensorId, -cost);
    }
  }

  /** Sensor ids are random, so half of them start with a hexadecimal digit below 8. */
  private getWriter(sensorId: string): Writer {
    return this.writers[sensorId < '8' ? 0 : 1];
  }

  private changePendingCost(sensorId: string, change: number): void {
    const pendingCost = this.pendingCostBySensorId.get(sensorId) ?? 0;
    this.pendingCostBySensorId.set(sensorId, pendingCost + change);
  }
}
