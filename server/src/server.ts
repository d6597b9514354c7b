import type { AddressInfo } from 'node:net';
import type { Express } from 'express';
import { createApp } from './app.js';
import { BackgroundTasks } from './backgroundTasks.js';
import type { Config } from './config.js';
import { createAlarmContext, type ServerContext, type ServerServices } from './context.js';
import { connectDatabase, connectMigratedDatabase } from './database/dataSource.js';
import { SERVER_POOL_OPTIONS } from './database/serverPoolOptions.js';
import { startHttpServer, stopHttpServer } from './http/httpServer.js';
import { DeliveryQueue } from './modules/delivery/deliveryQueue.js';
import { startDelivery } from './modules/delivery/startDelivery.js';
import { startOfflineCheck } from './modules/offlineCheck/runOfflineCheck.js';

export interface RunningServer {
  context: ServerContext;
  port: number;
  /** The server goes on answering requests. */
  stopBackgroundLoops(): Promise<void>;
  stop(): Promise<void>;
}

export async function startServer(
  config: Config,
  services: ServerServices,
  createListener: (context: ServerContext) => Express = createApp
): Promise<RunningServer> {
  const dataSource = await connectMigratedDatabase(config.DATABASE_URL, SERVER_POOL_OPTIONS);
  const alarmDataSource = await connectDatabase(config.DATABASE_URL, SERVER_POOL_OPTIONS);
  const deliveryQueue = new DeliveryQueue(config.DATABASE_URL, services.clock);
  const backgroundTasks = new BackgroundTasks(services.logger);
  const context: ServerContext = {
    ...services,
    config,
    dataSource,
    alarmDataSource,
    deliveryQueue,
    backgroundTasks,
  };
  const httpServer = await startHttpServer(createListener(context), config.HOST, config.PORT);
  await deliveryQueue.start(services.logger);
  const alarmContext = createAlarmContext(context);
  const backgroundLoops = [startOfflineCheck(alarmContext), ...startDelivery(alarmContext)];

  async function stopBackgroundLoops(): Promise<void> {
    await Promise.all(backgroundLoops.map(loop => loop.stop()));
    await deliveryQueue.stop();
  }

  return {
    context,
    port: (httpServer.address() as AddressInfo).port,
    stopBackgroundLoops,
    async stop() {
      await stopHttpServer(httpServer);
      await backgroundTasks.waitUntilIdle();
      await stopBackgroundLoops();
      await services.pushSender.close?.();
      await Promise.all([dataSource.destroy(), alarmDataSource.destroy()]);
    },
  };
}
