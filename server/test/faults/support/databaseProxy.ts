import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

/** Forwards connections from a loopback port to the test's database, for the current test. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const connections: { client: Socket; upstream: Socket }[] = [];
  const proxy = createServer(client => {
    const upstream = connect(target);
    client.on('error', () => upstream.destroy());
    upstream.on('error', () => client.destroy());
    client.pipe(upstream).pipe(client);
    connections.push({ client, upstream });
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  onTestFinished(() => {
    for (const { client, upstream } of connections) [client, upstream].forEach(s => s.destroy());
    proxy.close();
  });

  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  return {
    databaseUrl: url.href,

    /** As in a failover: the open connections never answer or close, and new ones work. */
    blackholeConnections() {
      for (const { client, upstream } of connections) {
        client.unpipe(upstream).resume();
        upstream.unpipe(client).destroy();
      }
    },
  };
}
