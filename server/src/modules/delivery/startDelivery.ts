import { startBackgroundLoop, type BackgroundLoop } from '../../backgroundLoop.js';
import { HOUR_MS, SECOND_MS } from '../../clock.js';
import type { ServerContext } from '../../context.js';
import { deleteExpiredRecords } from './deleteExpiredRecords.js';
import { enqueueDueEscalations } from './escalations.js';
import type { MailJob, PushJob } from './jobs.js';
import { JobWorker } from './jobWorker.js';
import { createMailJobHandler } from './mailJobHandler.js';
import { createPushJobHandler } from './pushJobHandler.js';
import { enqueueDueReminders } from './reminders.js';

/** Polling finds delayed jobs and those of other processes. This server's own jobs wake it. */
const POLL_INTERVAL_MS = SECOND_MS / 2;

const PERIODIC_TASKS = [
  { name: 'Reminder check', intervalMs: 5 * SECOND_MS, run: enqueueDueReminders },
  { name: 'Escalation check', intervalMs: 5 * SECOND_MS, run: enqueueDueEscalations },
  { name: 'Delivery clean-up', intervalMs: HOUR_MS, run: deleteExpiredRecords },
];

type Stoppable = Pick<BackgroundLoop, 'stop'>;

type DeliveryWorker = JobWorker<PushJob> | JobWorker<MailJob>;

export function createJobWorkers(context: ServerContext): DeliveryWorker[] {
  return [
    new JobWorker(context, createPushJobHandler(context, 'android')),
    new JobWorker(context, createPushJobHandler(context, 'ios')),
    new JobWorker(context, createMailJobHandler(context)),
  ];
}

function startWorker({ deliveryQueue, logger }: ServerContext, worker: DeliveryWorker): Stoppable {
  const name = `Worker of ${worker.handler.queueName}`;
  const runStep = (): Promise<number> => worker.runStep();
  const loop = startBackgroundLoop({ name, intervalMs: POLL_INTERVAL_MS, logger, runStep });
  worker.on('stepDue', loop.wake);
  deliveryQueue.on('wake', loop.wake);
  return {
    async stop() {
      await loop.stop();
      await worker.drain().catch(error => logger.error({ err: error }, `${name} failed`));
    },
  };
}

/** Starts the workers and the periodic checks. */
export function startDelivery(context: ServerContext): Stoppable[] {
  const { logger } = context;
  return [
    ...createJobWorkers(context).map(worker => startWorker(context, worker)),
    ...PERIODIC_TASKS.map(({ name, intervalMs, run }) =>
      startBackgroundLoop({ name, intervalMs, logger, runStep: () => run(context) })
    ),
  ];
}
