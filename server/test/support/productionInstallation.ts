import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { generateKeyPairSync, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';
import { createTemporaryDatabaseUrl } from '../../dev/createTemporaryDatabaseUrl.js';
import { dropDatabase, ensureDatabase } from '../../dev/databases.js';
import { startSmtpServer } from './smtpServer.js';

export const runProgram = promisify(execFile);

async function stopProcess(child: ChildProcess, signal: NodeJS.Signals) {
  if (child.exitCode === null && child.signalCode === null) {
    child.kill(signal);
    await once(child, 'close');
  }
  return child.exitCode;
}

/** Registers a function that releases a resource. */
type AddCleanup = (cleanUp: () => Promise<void>) => void;

async function startProductionServer(env: NodeJS.ProcessEnv, addCleanup: AddCleanup) {
  const child = spawn(process.execPath, ['dist/main.js'], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  addCleanup(async () => void (await stopProcess(child, 'SIGKILL')));
  const logLines: string[] = [];
  const port = await new Promise<number>((resolve, reject) => {
    child.on('exit', exitCode => reject(new Error(`The server exited with ${exitCode}.`)));
    createInterface(child.stdout).on('line', line => {
      logLines.push(line);
      const entry = JSON.parse(line);
      if (entry.msg === 'Server listening') resolve(entry.port);
    });
  });
  return { url: `http://127.0.0.1:${port}`, logLines, stop: () => stopProcess(child, 'SIGTERM') };
}

/**
 * An empty database, a local SMTP server and a generated APNs key, by default for one test.
 * Register no device on it: a push would go to Apple.
 */
export async function createInstallation(addCleanup: AddCleanup = onTestFinished) {
  const databaseUrl = createTemporaryDatabaseUrl('production');
  await ensureDatabase(databaseUrl);
  addCleanup(() => dropDatabase(databaseUrl));
  const directory = await mkdtemp(join(tmpdir(), 'frostline-'));
  addCleanup(() => rm(directory, { recursive: true }));
  const smtpServer = await startSmtpServer();
  addCleanup(smtpServer.stop);

  const keyFile = join(directory, 'apns.p8');
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  await writeFile(keyFile, privateKey.export({ type: 'pkcs8', format: 'pem' }));
  const baseEnvironment = {
    PATH: process.env.PATH,
    DATABASE_URL: databaseUrl,
    npm_config_update_notifier: 'false',
  };
  const settingsWithoutPush = {
    ...baseEnvironment,
    PORT: '0',
    PUBLIC_URL: 'https://frostline.example.com',
    JWT_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: smtpServer.url,
    MAIL_FROM: 'Frostline <alerts@example.com>',
  };
  const settings = {
    ...settingsWithoutPush,
    APNS_KEY_FILE: keyFile,
    APNS_KEY_ID: 'KEY0000000',
    APNS_TEAM_ID: 'TEAM000000',
    APNS_TOPIC: 'app.frostline',
  };

  return {
    directory,
    settings,
    settingsWithoutPush,
    mails: smtpServer.messages,
    migrate: () => runProgram('npm', ['run', 'migrate'], { env: baseEnvironment }),
    startServer: () => startProductionServer(settings, addCleanup),
    /** Only an invitation gets more settings than DATABASE_URL. */
    async runAdmin(command: string) {
      const env = command.startsWith('user invite') ? settings : baseEnvironment;
      const args = ['run', '-s', 'admin', '--', ...command.split(' '), '--json'];
      return JSON.parse((await runProgram('npm', args, { env })).stdout);
    },
  };
}
