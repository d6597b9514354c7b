import type { LimitColumns } from '../sensor/limitColumns.js';
import {
  addReadingDuration,
  addReadingValues,
  createBucket,
  serializeBucket,
  type Bucket,
} from './bucket.js';
import { listDayStarts, listHourStarts } from './bucketStarts.js';
import type { History, HistoryQuery } from './history.schemas.js';
import type { HistoryReading } from './historyReadings.js';

/** Distributes readings, added oldest first, over the buckets and gaps of a period. */
export class HistoryAccumulator {
  private readonly items: History['items'] = [];
  private openBucket: Bucket | undefined;
  private readonly gaps: History['gaps'] = [];
  private readonly fromMs: number;
  private readonly toMs: number;

  /** Durations are split at these times: each hour at resolution hour, otherwise each midnight. */
  private readonly boundaries: number[];
  private boundaryIndex = 0;
  private coveredUntilMs: number;

  constructor(
    private readonly query: HistoryQuery,
    private readonly nowMs: number
  ) {
    const dayStarts = listDayStarts(query.from, query.to, query.timeZone);
    this.boundaries = query.resolution === 'hour' ? listHourStarts(dayStarts) : dayStarts;
    this.fromMs = query.from.getTime();
    this.toMs = query.to.getTime();
    this.coveredUntilMs = this.fromMs;
  }

  /** A reading outside the period contributes only the part of its duration that is inside. */
  addReading(reading: HistoryReading, durationMs: number, limits: LimitColumns): void {
    if (reading.atMs >= this.fromMs && reading.atMs <= this.toMs) {
      addReadingValues(this.getBucket(reading.atMs), reading);
    }

    const startMs = Math.max(reading.atMs, this.fromMs);
    const endMs = Math.min(reading.atMs + durationMs, this.toMs, this.nowMs);
    if (startMs >= endMs) return;

    this.addGapUntil(startMs);
    while (this.coveredUntilMs < endMs) {
      const bucket = this.getBucket(this.coveredUntilMs);
      const partEndMs = Math.min(endMs, this.getNextBoundary());
      addReadingDuration(bucket, reading, limits, partEndMs - this.coveredUntilMs);
      this.coveredUntilMs = partEndMs;
    }
  }

  finish(): Pick<History, 'items' | 'gaps'> {
    this.addGapUntil(this.toMs);
    this.closeBucket();
    return { items: this.items, gaps: this.gaps };
  }

  private closeBucket(): void {
    if (this.openBucket) this.items.push(serializeBucket(this.openBucket));
    this.openBucket = undefined;
  }

  private addGapUntil(timeMs: number): void {
    if (timeMs <= this.coveredUntilMs) return;
    this.gaps.push({ from: new Date(this.coveredUntilMs), to: new Date(timeMs) });
    this.coveredUntilMs = timeMs;
  }

  private getNextBoundary(): number {
    return this.boundaries[this.boundaryIndex + 1] ?? Infinity;
  }

  /** `timeMs` never decreases between calls, so the bucket is the open one or a new one. */
  private getBucket(timeMs: number): Bucket {
    while (timeMs >= this.getNextBoundary()) this.boundaryIndex += 1;
    const boundaryMs = this.boundaries[this.boundaryIndex] ?? this.fromMs;
    const startMs = this.query.resolution === 'reading' ? timeMs : boundaryMs;

    if (this.openBucket?.start !== startMs) this.closeBucket();
    this.openBucket ??= createBucket(startMs);
    return this.openBucket;
  }
}
