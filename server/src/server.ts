import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';
import { createApp } from './app.js';
import type { Config } from './config.js';
import type { ServerContext, ServerServices } from './context.js';
import { connectDatabase } from './database/dataSource.js';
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
  const dataSource = await connectDatabase(config.DATABASE_URL);
  const deliveryQueue = new DeliveryQueue(config.DATABASE_URL, services.clock);
  const context: ServerContext = { ...services, config, dataSource, deliveryQueue };
  const httpServer = createServer(createListener(context)).listen(config.PORT, config.HOST);
  await once(httpServer, 'listening');

  return {
    context,
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      await promisify(httpServer.close.bind(httpServer))();
      await dataSource.destroy();
    },
  };
}
