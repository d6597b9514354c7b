import supertest from 'supertest';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { connectDatabase } from '../../src/database/dataSource.js';
import { isConnectionError } from '../../src/database/isConnectionError.js';
import { createLogger } from '../../src/logger.js';
import { startServer, type RunningServer } from '../../src/server.js';
import { createAccount, PASSWORD, postSignIn } from '../support/accounts.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { useTestServer } from '../support/testServer.js';

const directServer = useTestServer();
let proxy: Awaited<ReturnType<typeof startDatabaseProxy>>;
let server: RunningServer;
let url: string;

beforeAll(async () => {
  const { config, ...services } = directServer.context;
  proxy = await startDatabaseProxy(config.DATABASE_URL);
  server = await startServer(
    { ...config, DATABASE_URL: proxy.url },
    { ...services, logger: createLogger('silent') }
  );
  url = `http://127.0.0.1:${server.port}`;
});

beforeEach(() => proxy.resume());

afterAll(async () => {
  proxy.resume();
  await server.stop();
  proxy.stop();
});

describe('while the database is unreachable', () => {
  it.each([
    ['get', '/health', undefined],
    ['post', '/auth/login', { email: 'a@example.com', password: PASSWORD }],
    ['post', '/auth/refresh', { refreshToken: 'token' }],
    ['post', '/auth/forgot', { email: 'a@example.com' }],
    ['post', '/ingest/readings', { readings: [] }],
  ] as const)('answers %s %s with 503 and Retry-After', async (method, path, body) => {
    proxy.interrupt();

    const response = await supertest(url)[method](path).auth('key', { type: 'bearer' }).send(body);

    expect(response.body).toMatchObject({ status: 503, code: 'service_unavailable' });
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('shows a failure page for a password link', async () => {
    proxy.interrupt();

    const response = await supertest(url).get('/auth/password?lang=en&token=token');

    expect(response).toMatchObject({
      status: 503,
      text: expect.stringContaining('Something went wrong'),
    });
  });

  it('says in one line to set DATABASE_URL', async () => {
    proxy.interrupt();
    await expect(connectDatabase(proxy.url)).rejects.toThrow(
      /^Cannot connect to PostgreSQL at 127\.0\.0\.1:.* Set DATABASE_URL .*$/
    );
  });

  it('keeps the password out of the connection error', async () => {
    proxy.interrupt();
    const databaseUrl = Object.assign(new URL(proxy.url), { password: 'hidden-password' }).href;
    const error = await connectDatabase(databaseUrl).catch(caught => caught);
    expect(error.message).not.toContain('hidden-password');
  });

  it('recovers without a restart', async () => {
    const { email } = await createAccount(directServer);
    proxy.interrupt();
    await postSignIn({ url }, email).expect(503);

    proxy.resume();

    expect((await postSignIn({ url }, email)).status).toBe(200);
  });
});

describe('isConnectionError', () => {
  it('is true when the connection breaks inside a transaction', async () => {
    const transaction = server.context.dataSource.transaction(async manager => {
      proxy.interrupt();
      await manager.query('SELECT 1');
    });

    await expect(transaction).rejects.toSatisfy(isConnectionError);
  });

  it('is true for a query runner that TypeORM has released', async () => {
    const queryRunner = directServer.context.dataSource.createQueryRunner();
    await queryRunner.release();

    await expect(queryRunner.manager.query('SELECT 1')).rejects.toSatisfy(isConnectionError);
  });

  it('is true when PostgreSQL ends the connection, as it does at shutdown', async () => {
    const dataSource = await connectDatabase(directServer.databaseUrl);
    onTestFinished(() => dataSource.destroy());

    const query = dataSource.query('SELECT pg_terminate_backend(pg_backend_pid())');

    await expect(query).rejects.toSatisfy(isConnectionError);
  });

  it('is false for an error in the statement', async () => {
    const error = await directServer.manager.query('SELECT 1 / 0').catch(caught => caught);

    expect([error.code, isConnectionError(error)]).toEqual(['22012', false]);
  });
});
