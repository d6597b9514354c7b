import { EventEmitter } from 'node:events';
import type PgBoss from 'pg-boss';
import type { EntityManager } from 'typeorm';
import type { ServerContext } from '../../context.js';
import { isConnectionError } from '../../database/isConnectionError.js';
import type { PushResult } from '../push/pushSender.js';
import { DeliveryAttempt, type AttemptStatus } from './deliveryAttempt.entity.js';
import type { DeliveryJob, QueuedJob, QueueName } from './jobs.js';
import { getRetryTime } from './retryPolicy.js';

/** Small enough that preparing one batch does not block requests. */
const BATCH_SIZE = 100;

export interface AttemptResult extends Omit<PushResult, 'status'> {
  status: AttemptStatus;
}

export interface Attempt<Job> extends AttemptResult {
  jobId: string;
  job: Job;
  /** When the attempt began. */
  at: Date;
}

export interface JobHandler<Job> {
  queueName: QueueName;
  maxInFlightCount: number;
  /** Loads what a batch needs, and returns the function that makes the attempt for one job. */
  prepareBatch(jobs: Job[]): Promise<(job: Job, index: number) => Promise<AttemptResult>>;
  /** Runs in the transaction that records the attempts. */
  applyAttempts(manager: EntityManager, attempts: Attempt<Job>[]): Promise<void>;
}

/**
 * Processes one queue. Jobs are fetched and recorded in batches, but each is sent on its own, so a
 * request that hangs blocks no other. (pg-boss's own worker waits for a whole batch.) A job is
 * deleted only with the record of its attempt; if that fails, the job expires and runs again.
 */
export class JobWorker<Job extends DeliveryJob> extends EventEmitter<{ stepDue: [] }> {
  private readonly attemptsInFlight = new Set<Promise<void>>();
  private readonly finishedAttempts: Attempt<Job>[] = [];

  constructor(
    private readonly context: ServerContext,
    readonly handler: JobHandler<Job>
  ) {
    super();
  }

  /** Starts the due jobs and records the finished ones. Returns the number of jobs started. */
  async runStep(): Promise<number> {
    const startedCount = await this.startDueJobs();
    await this.recordFinishedAttempts();
    return startedCount;
  }

  /** Waits for the attempts in flight, and records them. */
  async drain(): Promise<void> {
    await Promise.all(this.attemptsInFlight);
    await this.recordFinishedAttempts();
  }

  private async startDueJobs(): Promise<number> {
    const { queueName, maxInFlightCount } = this.handler;
    const batchSize = Math.min(BATCH_SIZE, maxInFlightCount - this.attemptsInFlight.size);
    if (batchSize === 0) return 0;
    const { dataSource, deliveryQueue } = this.context;
    const jobs = await deliveryQueue.fetchJobs<Job>(dataSource.manager, queueName, batchSize);
    if (jobs.length === 0) return 0;
    const attemptJob = await this.handler.prepareBatch(jobs.map(job => job.data));
    jobs.forEach((job, index) => this.trackAttempt(job, attemptJob(job.data, index)));
    if (jobs.length === batchSize) this.emit('stepDue');
    return jobs.length;
  }

  private trackAttempt({ id, data }: PgBoss.Job<Job>, pendingResult: Promise<AttemptResult>): void {
    const at = this.context.clock.now();
    const attempt = pendingResult
      .catch((error): AttemptResult => ({ status: 'temporary_error', detail: String(error) }))
      .then(result => {
        this.attemptsInFlight.delete(attempt);
        this.finishedAttempts.push({ ...result, jobId: id, job: data, at });
        this.emit('stepDue');
      });
    this.attemptsInFlight.add(attempt);
  }

  private async recordFinishedAttempts(): Promise<void> {
    const attempts = this.finishedAttempts.splice(0);
    if (attempts.length === 0) return;
    try {
      await this.recordAttempts(attempts);
    } catch (error) {
      // Kept for the next step, so that a short database outage sends nothing twice.
      if (isConnectionError(error)) this.finishedAttempts.push(...attempts);
      throw error;
    }
    this.logFailures(attempts);
  }

  private async recordAttempts(attempts: Attempt<Job>[]): Promise<void> {
    const { dataSource, deliveryQueue } = this.context;
    const { queueName } = this.handler;
    const jobIds = attempts.map(attempt => attempt.jobId);
    const records = attempts.map(({ job, at, status, detail }) => ({
      ...job,
      queueName,
      at,
      status,
      detail,
    }));
    const retries = attempts.flatMap(attempt => this.createRetry(attempt) ?? []);
    await dataSource.transaction(async manager => {
      await deliveryQueue.deleteJobs(manager, queueName, jobIds);
      await manager.insert(DeliveryAttempt, records);
      await deliveryQueue.enqueueJobs(manager, retries);
      await this.handler.applyAttempts(manager, attempts);
    });
  }

  private createRetry({ job, status, retryAfterSeconds }: Attempt<Job>): QueuedJob | undefined {
    if (status !== 'temporary_error') return undefined;
    const dueAt = getRetryTime(job, this.context.clock.now(), Math.random(), retryAfterSeconds);
    if (!dueAt) return undefined;
    return {
      queueName: this.handler.queueName,
      job: { ...job, dueAt: dueAt.toISOString(), attemptNumber: job.attemptNumber + 1 },
    };
  }

  private logFailures(attempts: Attempt<Job>[]): void {
    const { logger } = this.context;
    for (const { job, status, detail } of attempts) {
      const { alertId, userId, attemptNumber } = job;
      const fields = { queueName: this.handler.queueName, alertId, userId, attemptNumber, detail };
      if (status === 'configuration_error') logger.error(fields, 'Delivery is misconfigured');
      if (status === 'temporary_error') logger.warn(fields, 'Delivery attempt failed');
    }
  }
}
