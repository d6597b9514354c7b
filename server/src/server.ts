import type { RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from './app.js';
import { BackgroundTasks } from './backgroundTasks.js';
import type { Config } from './config.js';
import type { ServerContext, ServerServices } from './context.js';
import { connectMigratedDatabase } from './database/dataSource.js';
import { startHttpServer, stopHttpServer } from './http/httpServer.js';
import { DeliveryQueue } from './modules/delivery/deliveryQueue.js';

export interface RunningServer {
  context: ServerContext;
  port: number;
  stop(): Promise<void>;
}

export async function startServer(
  config: Config,
  services: ServerServices,
  createListener: (context: ServerContext) => RequestListener = createApp
): Promise<RunningServer> {
  const dataSource = await connectMigratedDatabase(config.DATABASE_URL);
  const deliveryQueue = new DeliveryQueue(config.DATABASE_URL, services.clock);
  const backgroundTasks = new BackgroundTasks(services.logger);
  const context: ServerContext = {
    ...services,
    config,
    dataSource,
    deliveryQueue,
    backgroundTasks,
  };
  const httpServer = await startHttpServer(createListener(context), config.HOST, config.PORT);

  return {
    context,
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      await stopHttpServer(httpServer);
      await backgroundTasks.waitUntilIdle();
      await dataSource.destroy();
    },
  };
}
