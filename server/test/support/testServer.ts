import { pino } from 'pino';
import supertest from 'supertest';
import { afterAll, beforeAll, beforeEach, inject } from 'vitest';
import { createTemporaryDatabaseUrl } from '../../dev/createTemporaryDatabaseUrl.js';
import { dropDatabase, ensureDatabase } from '../../dev/databases.js';
import { RecordingPushSender } from '../../dev/recordingPushSender.js';
import { configSchema, parseSettings } from '../../src/config.js';
import { signAccessToken } from '../../src/modules/auth/accessToken.js';
import type { MailMessage } from '../../src/modules/mail/mailer.js';
import { startServer, type RunningServer } from '../../src/server.js';
import { TEST_START_TIME, TestClock } from './testClock.js';

export class TestServer {
  readonly clock = new TestClock();
  readonly sentMails: MailMessage[] = [];
  readonly pushSender = new RecordingPushSender();
  readonly databaseUrl = createTemporaryDatabaseUrl('test');
  private server!: RunningServer;

  get context() {
    return this.server.context;
  }

  get manager() {
    return this.context.dataSource.manager;
  }

  get url() {
    return `http://127.0.0.1:${this.server.port}`;
  }

  /** An HTTP client, which sends `bearerToken` if it is given. */
  createClient(bearerToken?: string) {
    const client = supertest.agent(this.url);
    return bearerToken ? client.auth(bearerToken, { type: 'bearer' }) : client;
  }

  /** An access token that is valid for 15 min from the test clock's time. */
  createAccessToken(user: { id: string }) {
    return signAccessToken(user.id, this.context.config.JWT_SECRET, this.clock.now());
  }

  async sendAs(
    user: { id: string },
    method: 'get' | 'post' | 'delete',
    path: string,
    body?: object
  ) {
    const client = this.createClient(await this.createAccessToken(user));
    return client[method](path).send(body);
  }

  async start(settings: NodeJS.ProcessEnv) {
    await ensureDatabase(this.databaseUrl, inject('templateDatabaseUrl'));
    const config = parseSettings(configSchema, {
      DATABASE_URL: this.databaseUrl,
      PORT: '0',
      PUBLIC_URL: 'https://frostline.example.com',
      JWT_SECRET: 'test-secret-of-32-or-more-characters',
      ...settings,
    });
    this.server = await startServer(config, {
      clock: this.clock,
      logger: pino({ level: 'error' }),
      mailer: { send: async message => void this.sentMails.push(message) },
      pushSender: this.pushSender,
    });
    // Tests run the loops' steps themselves, at the test clock's time.
    await this.server.stopBackgroundLoops();
  }

  async stop() {
    await this.server.stop();
    await dropDatabase(this.databaseUrl);
  }
}

/** Runs a server on a database of its own for the enclosing file or describe block. */
export function useTestServer(settings: NodeJS.ProcessEnv = {}) {
  const server = new TestServer();
  beforeAll(() => server.start(settings));
  beforeEach(() => {
    server.clock.setTime(TEST_START_TIME);
    server.sentMails.length = 0;
    server.pushSender.pushes.length = 0;
  });
  afterAll(() => server.stop());
  return server;
}
