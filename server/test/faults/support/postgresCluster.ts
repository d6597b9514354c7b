import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';
import { migrateDatabase } from '../../../src/database/migrateDatabase.js';

const runFile = promisify(execFile);

/** PostgreSQL refuses to run as root. These are the ids of the account `nobody`. */
const UNPRIVILEGED_ACCOUNT = process.getuid?.() === 0 ? { uid: 65534, gid: 65534 } : undefined;

/** Debian keeps initdb and pg_ctl out of PATH. Other installations can lack pg_config. */
async function getSearchPath(): Promise<string> {
  const configured = await runFile('pg_config', ['--bindir']).catch(() => undefined);
  return [process.env.PATH, configured?.stdout.trim()].filter(Boolean).join(delimiter);
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Runs a migrated PostgreSQL cluster in a temporary directory for the current test. */
export async function startPostgresCluster() {
  const directory = await mkdtemp(join(tmpdir(), 'frostline-postgres-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  if (UNPRIVILEGED_ACCOUNT) {
    await chown(directory, UNPRIVILEGED_ACCOUNT.uid, UNPRIVILEGED_ACCOUNT.gid);
  }
  const port = await findFreePort();
  const env = { PATH: await getSearchPath(), PGDATA: join(directory, 'data'), LC_ALL: 'C' };
  const runProgram = (name: string, ...parameters: string[]) =>
    runFile(name, parameters, { ...UNPRIVILEGED_ACCOUNT, cwd: directory, env });

  let isRunning = false;
  async function startCluster() {
    const settings = `-h 127.0.0.1 -p ${port} -k ${directory}`;
    await runProgram('pg_ctl', 'start', '--log=postgres.log', `--options=${settings}`);
    isRunning = true;
  }

  /** After `immediate`, as after a crash, the next start recovers from the write-ahead log. */
  async function stopCluster(mode: 'fast' | 'immediate') {
    if (isRunning) await runProgram('pg_ctl', 'stop', `--mode=${mode}`);
    isRunning = false;
  }

  await runProgram('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync');
  await startCluster();
  onTestFinished(() => stopCluster('immediate'));
  const databaseUrl = `postgres://postgres@127.0.0.1:${port}/postgres`;
  await migrateDatabase(databaseUrl);
  return { databaseUrl, start: startCluster, stop: stopCluster };
}
