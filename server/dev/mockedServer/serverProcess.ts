import { execFile, fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import type { PushMocks } from '../pushMocks/pushMocks.js';
import type { LaunchOptions } from './runMockedServer.js';

export const MOCKED_SERVER_JWT_SECRET = 'mocked-server-secret-of-32-or-more-characters';

/** Those of `npm start`. */
const NODE_FLAGS = ['--enable-source-maps', '--max-old-space-size=1024'];

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export interface ServerProcessOptions {
  databaseUrl: string;
  smtpUrl: string;
  pushMocks: PushMocks;
  clockOffsetMs?: number;
  /** A compiled file under build/ that calls runMockedServer. */
  entryPath?: string;
}

/** Compiles the entries and the source into build/, with the production build's options. */
export async function buildMockedServer(): Promise<void> {
  await promisify(execFile)('npm', ['run', 'build:mocked'], { cwd: SERVER_DIRECTORY });
}

/** The compiled server in a process of its own, on a free loopback port. */
export class ServerProcess {
  url = '';
  /** Everything that the process has logged, from the level error. */
  output = '';

  private constructor(readonly child: ChildProcess) {
    for (const stream of [child.stdout, child.stderr]) {
      stream?.on('data', chunk => (this.output += chunk));
    }
  }

  /** Resolves once the server listens. It needs buildMockedServer and a migrated database. */
  static async start(options: ServerProcessOptions): Promise<ServerProcess> {
    const { pushMocks, clockOffsetMs = 0, entryPath = 'build/dev/mockedServer/main.js' } = options;
    const launchOptions: LaunchOptions = { mockAddresses: pushMocks.addresses, clockOffsetMs };
    const child = fork(entryPath, [JSON.stringify(launchOptions)], {
      cwd: SERVER_DIRECTORY,
      silent: true,
      execArgv: NODE_FLAGS,
      env: {
        ...pushMocks.settings,
        DATABASE_URL: options.databaseUrl,
        SMTP_URL: options.smtpUrl,
        MAIL_FROM: 'Frostline <frostline@example.com>',
        JWT_SECRET: MOCKED_SERVER_JWT_SECRET,
        PUBLIC_URL: 'https://frostline.example.com',
        PORT: '0',
        LOG_LEVEL: 'error',
        NODE_OPTIONS: process.env.NODE_OPTIONS,
      },
    });
    const server = new ServerProcess(child);
    server.url = `http://127.0.0.1:${await server.receiveMessage()}`;
    return server;
  }

  get isRunning(): boolean {
    return this.child.exitCode === null && this.child.signalCode === null;
  }

  async setClockOffset(clockOffsetMs: number): Promise<void> {
    this.child.send(clockOffsetMs);
    await this.receiveMessage();
  }

  /** Sends SIGKILL, and resolves once the process has exited. */
  async kill(): Promise<void> {
    if (!this.isRunning) return;
    this.child.kill('SIGKILL');
    await once(this.child, 'exit');
  }

  private receiveMessage(): Promise<unknown> {
    return new Promise((resolve, reject) => {
      const rejectWithOutput = (): void => reject(new Error(`The server exited: ${this.output}`));
      this.child.once('close', rejectWithOutput).once('message', message => {
        this.child.off('close', rejectWithOutput);
        resolve(message);
      });
    });
  }
}
