import supertest from 'supertest';
import { afterAll, beforeAll } from 'vitest';
import { startServer, type RunningServer } from '../../src/server.js';
import type { TestServer } from './testServer.js';

/** Runs another server on the database and the clock of `server`. Call it after useTestServer. */
export function useSecondServer(server: TestServer) {
  let second: RunningServer;
  beforeAll(async () => {
    second = await startServer(server.context.config, server.context);
    await second.stopBackgroundLoops();
  });
  afterAll(() => second.stop());
  return {
    clock: server.clock,
    createClient: (bearerToken = '') =>
      supertest.agent(`http://127.0.0.1:${second.port}`).auth(bearerToken, { type: 'bearer' }),
  };
}
