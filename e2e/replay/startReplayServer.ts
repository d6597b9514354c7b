import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;

export interface ReplayServer {
  url: string;
  stop(): Promise<void>;
}

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

function isHealthy(url: string): Promise<boolean> {
  return fetch(`${url}/health`).then(
    response => response.ok,
    () => false
  );
}

/** Starts the browser tests' server: the real one, on a temporary database. */
export async function startReplayServer(): Promise<ReplayServer> {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, ['--import', 'tsx', 'test/browser/main.ts'], {
    cwd: 'server',
    env: { ...process.env, PORT: String(port) },
    stdio: 'inherit',
  });
  const exited = once(child, 'exit');

  while (!(await isHealthy(url))) {
    if (child.exitCode !== null || child.signalCode) throw new Error('The server did not start.');
    await setTimeout(POLL_INTERVAL_MS);
  }
  return {
    url,
    async stop() {
      child.kill();
      await exited;
    },
  };
}
