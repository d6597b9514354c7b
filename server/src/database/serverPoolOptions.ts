import { Socket } from 'node:net';
import type { PoolConfig } from 'pg';
import { SECOND_MS } from '../clock.js';

/** Above idle_in_transaction_session_timeout, so that a wait for a frozen server's lock succeeds. */
const SOCKET_TIMEOUT_MS = 60 * SECOND_MS;

function createSocket(): Socket {
  const socket = new Socket();
  return socket.setTimeout(SOCKET_TIMEOUT_MS, () => socket.destroy());
}

/**
 * Closes a connection that stops answering, as after a failover. TCP alone would block its query,
 * and so a writer or a worker, for about 15 min. Migrations and the CLI may run longer statements.
 */
export const SERVER_POOL_OPTIONS = {
  connectionTimeoutMillis: 5 * SECOND_MS,
  stream: createSocket,
} satisfies PoolConfig;
