import type { Logger } from 'pino';
import type { DataSource } from 'typeorm';
import type { BackgroundTasks } from './backgroundTasks.js';
import type { Clock } from './clock.js';
import type { Config } from './config.js';
import type { DeliveryQueue } from './modules/delivery/deliveryQueue.js';
import type { Mailer } from './modules/mail/mailer.js';
import type { PushSender } from './modules/push/pushSender.js';

/** What an entry point hands in: the real implementations, or stand-ins. */
export interface ServerServices {
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  pushSender: PushSender;
}

export interface ServerContext extends ServerServices {
  config: Config;
  dataSource: DataSource;
  /** A second pool, so that slow requests of phones cannot delay a reading or its alarm. */
  alarmDataSource: DataSource;
  deliveryQueue: DeliveryQueue;
  backgroundTasks: BackgroundTasks;
}

/** The context for ingest, the offline check and delivery: its `dataSource` is their own pool. */
export function createAlarmContext(context: ServerContext): ServerContext {
  return { ...context, dataSource: context.alarmDataSource };
}
