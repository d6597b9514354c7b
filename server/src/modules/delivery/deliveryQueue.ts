import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { EntityManager } from 'typeorm';
import { SECOND_MS, type Clock } from '../../clock.js';
import { SERVER_POOL_OPTIONS } from '../../database/serverPoolOptions.js';
import type { AlertSeverity } from '../alert/alert.schemas.js';
import type { DevicePlatform } from '../device/device.schemas.js';
import {
  createFirstAttempt,
  type DeliveryJob,
  type PushJob,
  type QueuedJob,
  type QueueName,
} from './jobs.js';
import { RECIPIENT_CONDITION } from './recipients.js';

interface Recipient {
  alertId: string;
  userId: string;
  deviceToken: string;
  platform: DevicePlatform;
  severity: AlertSeverity;
}

const RECIPIENTS_SQL = `
  SELECT alert.id AS "alertId", app_user.id AS "userId", device.token AS "deviceToken",
    device.platform, alert.severity
  FROM alert
  JOIN sensor ON sensor.id = alert.sensor_id
  JOIN room ON room.id = sensor.room_id
  JOIN app_user ON ${RECIPIENT_CONDITION}
  JOIN device ON device.user_id = app_user.id
  WHERE alert.id = ANY ($1)`;

/** Makes pg-boss run its statement through the manager, and so in the manager's transaction. */
function createConnectionOptions(manager: EntityManager): PgBoss.ConnectionOptions {
  const executeSql: PgBoss.Db['executeSql'] = async (sql, values) => {
    const result = await manager.query(sql, values);
    // TypeORM returns [rows, rowCount] for an UPDATE, and the rows alone for other statements.
    return { rows: Array.isArray(result[0]) ? result[0] : result };
  };
  return { db: { executeSql } };
}

function isFirstAttempt(job: DeliveryJob): boolean {
  return job.dueAt === job.createdAt;
}

/**
 * The durable queue of pushes and e-mails. It opens no connection until `start`, which only
 * a server calls, so the CLI can enqueue with it and has nothing to close.
 */
export class DeliveryQueue extends EventEmitter<{ wake: [] }> {
  private readonly boss: PgBoss;

  constructor(
    databaseUrl: string,
    private readonly clock: Clock
  ) {
    super();
    this.boss = new PgBoss({
      ...SERVER_POOL_OPTIONS,
      connectionString: databaseUrl,
      // Only pg-boss's maintenance uses its own connection.
      max: 1,
      migrate: false,
      schedule: false,
      maintenanceIntervalSeconds: 5,
      deleteAfterDays: 7,
    });
  }

  /** Starts the maintenance that releases the jobs of a terminated server. */
  async start(logger: Logger): Promise<void> {
    this.boss.on('error', error => logger.error({ err: error }, 'Job maintenance failed'));
    await this.boss.start();
  }

  stop(): Promise<void> {
    return this.boss.stop({ graceful: false });
  }

  /** Queues a ring of each alert for each device in scope, in the manager's transaction. */
  async enqueueAlerts(
    manager: EntityManager,
    alertIds: string[],
    reason: Exclude<PushJob['reason'], 'test'> = 'alert'
  ): Promise<void> {
    if (alertIds.length === 0) return;
    const now = this.clock.now();
    const recipients: Recipient[] = await manager.query(RECIPIENTS_SQL, [alertIds]);
    const jobs = recipients.map(
      ({ alertId, userId, deviceToken, platform, severity }): QueuedJob => ({
        queueName: `push-${platform}`,
        job: {
          ...createFirstAttempt(userId, now),
          reason,
          alertId,
          deviceToken,
          ringId: randomUUID(),
          isRepeated: platform === 'ios' && severity !== 'warning',
          repeatIndex: 0,
        },
      })
    );
    await this.enqueueJobs(manager, jobs);
  }

  async enqueueJobs(manager: EntityManager, jobs: QueuedJob[]): Promise<void> {
    if (jobs.length === 0) return;
    const now = this.clock.now().getTime();
    const inserts = jobs.map(({ queueName, job }) => ({
      name: queueName,
      data: job,
      // A backlog of retries and iOS repeats never delays a new alarm.
      priority: isFirstAttempt(job) ? 1 : 0,
      // A delay in seconds, because pg-boss compares with the database's clock.
      startAfter: String(Math.max(0, Date.parse(job.dueAt) - now) / SECOND_MS),
    }));
    await this.boss.insert(inserts, createConnectionOptions(manager));
  }

  /** Takes due jobs that no other worker holds. */
  fetchJobs<Job>(
    manager: EntityManager,
    queueName: QueueName,
    batchSize: number
  ): Promise<PgBoss.Job<Job>[]> {
    return this.boss.fetch(queueName, { batchSize, ...createConnectionOptions(manager) });
  }

  /** Finished jobs are deleted, not archived: delivery_attempt is the record. */
  async deleteJobs(manager: EntityManager, queueName: QueueName, jobIds: string[]): Promise<void> {
    await this.boss.deleteJob(queueName, jobIds, createConnectionOptions(manager));
  }

  /** Call after the commit, so that this server's workers need not wait for their next poll. */
  wake(): void {
    this.emit('wake');
  }
}
