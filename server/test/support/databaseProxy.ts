import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** Forwards loopback connections to PostgreSQL, so that a test can interrupt its own connections. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const databaseSocketsByClient = new Map<Socket, Socket>();
  let isAvailable = true;

  const server = createServer(client => {
    if (!isAvailable) return void client.resetAndDestroy();
    const database = connect(Number(target.port || 5432), target.hostname);
    databaseSocketsByClient.set(client, database);
    for (const socket of [client, database]) {
      socket.on('error', () => socket.destroy());
      socket.on('close', () => {
        if (!databaseSocketsByClient.delete(client)) return;
        client.destroy();
        database.destroy();
      });
    }
    client.pipe(database).pipe(client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url: url.href,
    interrupt() {
      isAvailable = false;
      for (const socket of databaseSocketsByClient.keys()) socket.destroy();
    },
    /** As in a failover: the open connections never answer or close, and new ones work. */
    blackholeConnections() {
      for (const [client, database] of databaseSocketsByClient) {
        client.unpipe(database).resume();
        database.unpipe(client).destroy();
      }
      databaseSocketsByClient.clear();
    },
    resume: () => void (isAvailable = true),
    stop: () => void server.close(),
  };
}
