import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { Express } from 'express';
import { SECOND_MS } from '../clock.js';
import { installMessageClasses } from './installMessageClasses.js';

const HEADERS_TIMEOUT_MS = 20 * SECOND_MS;

/** Enough for 1 MB from a sensor on a 2G link. */
const REQUEST_TIMEOUT_MS = 180 * SECOND_MS;

/** Above the idle timeout of common proxies (up to 120 s), so that the proxy closes first. */
const KEEP_ALIVE_TIMEOUT_MS = 125 * SECOND_MS;

/** Node's default of 511 resets connections when a fleet reconnects at once. */
const CONNECTION_BACKLOG = 4096;

const DRAIN_TIMEOUT_MS = 10 * SECOND_MS;
const DRAIN_POLL_INTERVAL_MS = 50;

export async function startHttpServer(app: Express, host: string, port: number): Promise<Server> {
  const timeouts = {
    headersTimeout: HEADERS_TIMEOUT_MS,
    requestTimeout: REQUEST_TIMEOUT_MS,
    keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
  };
  const server = createServer({ ...timeouts, ...installMessageClasses(app) }, app);
  server.listen(port, host, CONNECTION_BACKLOG);
  await once(server, 'listening');
  return server;
}

/** Refuses new connections, and gives the requests in progress DRAIN_TIMEOUT_MS to finish. */
export async function stopHttpServer(server: Server): Promise<void> {
  // close() ends only the connections that are idle at that moment.
  server.prependListener('request', (_, response) => response.setHeader('Connection', 'close'));
  const pollTimer = setInterval(() => server.closeIdleConnections(), DRAIN_POLL_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(pollTimer);
  clearTimeout(deadlineTimer);
}
