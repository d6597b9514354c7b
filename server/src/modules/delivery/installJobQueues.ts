import PgBoss from 'pg-boss';
import type { QueueName } from './jobs.js';

/** After this time the job of a terminated server is released. It exceeds the send timeouts. */
const JOB_EXPIRY_SECONDS: Record<QueueName, number> = {
  'push-android': 30,
  'push-ios': 30,
  'escalation-mail': 120,
};

/** pg-boss counts only expiries. A failed attempt is queued again as a new job. */
const MAX_EXPIRY_COUNT = 100;

/** Creates or upgrades pg-boss's schema and the queues. */
export async function installJobQueues(databaseUrl: string): Promise<void> {
  const boss = new PgBoss({ connectionString: databaseUrl, supervise: false, schedule: false });
  await boss.start();
  try {
    for (const [name, expireInSeconds] of Object.entries(JOB_EXPIRY_SECONDS)) {
      await boss.createQueue(name, { name, expireInSeconds, retryLimit: MAX_EXPIRY_COUNT });
    }
  } finally {
    await boss.stop({ graceful: false });
  }
}
