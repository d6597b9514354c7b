import type { DataSource } from 'typeorm';
import { expect, inject, onTestFailed, onTestFinished } from 'vitest';
import { createTemporaryDatabaseUrl } from '../../../dev/createTemporaryDatabaseUrl.js';
import { dropDatabase, ensureDatabase } from '../../../dev/databases.js';
import {
  MOCKED_SERVER_JWT_SECRET,
  ServerProcess,
} from '../../../dev/mockedServer/serverProcess.js';
import { MINUTE_MS } from '../../../src/clock.js';
import { connectDatabase } from '../../../src/database/dataSource.js';
import { Alert } from '../../../src/modules/alert/alert.entity.js';
import { signAccessToken } from '../../../src/modules/auth/accessToken.js';
import type { NewSensor } from '../../../src/modules/sensor/insertSensor.js';
import { createDevice } from '../../support/delivery.js';
import { createOrganisation, createSensor, createUser } from '../../support/factories.js';
import { TestClock } from '../../support/testClock.js';
import { FaultyProviders } from './faultyProviders.js';
import { TestSensor } from './testSensor.js';
import { waitUntil } from './waitUntil.js';

async function createDatabase(): Promise<string> {
  const databaseUrl = createTemporaryDatabaseUrl('faults');
  await ensureDatabase(databaseUrl, inject('templateDatabaseUrl'));
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

async function createRecords({ manager }: DataSource) {
  const database = { manager, clock: new TestClock() };
  database.clock.setTime(new Date());
  const organisation = await createOrganisation(database);
  const user = await createUser(database, organisation);
  return {
    user,
    androidPhone: await createDevice(database, user, { platform: 'android' }),
    iosPhone: await createDevice(database, user, { platform: 'ios' }),
    insertSensor: (values: Partial<NewSensor>) => createSensor(database, organisation, values),
  };
}

/**
 * A manager with an Android phone and an iPhone, and the providers that reach them, for the
 * current test. `migratedDatabaseUrl` defaults to a new database on the server of DATABASE_URL.
 */
export async function createScenario(migratedDatabaseUrl?: string) {
  const databaseUrl = migratedDatabaseUrl ?? (await createDatabase());
  const dataSource = await connectDatabase(databaseUrl);
  const providers = new FaultyProviders();
  await providers.start();
  const { user, insertSensor, ...phones } = await createRecords(dataSource);
  const servers: ServerProcess[] = [];
  const sensors: TestSensor[] = [];
  let clockOffsetMs = 0;

  onTestFailed(() => servers.forEach(server => console.error(server.output.slice(-10_000))));
  onTestFinished(async () => {
    await Promise.all(servers.map(server => server.kill()));
    await Promise.all([providers.stop(), dataSource.destroy()]);
  });

  const listServers = () => servers.filter(server => server.isRunning);

  /** The servers' time, moved by `minutes`. */
  const getTime = (minutes = 0) => new Date(Date.now() + clockOffsetMs + minutes * MINUTE_MS);

  return {
    ...phones,
    databaseUrl,
    dataSource,
    providers,
    sensors,
    listServers,
    getTime,

    async startServer(serverDatabaseUrl = databaseUrl) {
      const server = await ServerProcess.start({
        databaseUrl: serverDatabaseUrl,
        smtpUrl: providers.smtp.url,
        pushMocks: providers.pushMocks,
        clockOffsetMs,
      });
      servers.push(server);
      return server;
    },

    async killServer(server: ServerProcess) {
      await server.kill();
      providers.dropPushesInFlight();
    },

    async advanceMinutes(minutes: number) {
      clockOffsetMs += minutes * MINUTE_MS;
      await Promise.all(listServers().map(server => server.setClockOffset(clockOffsetMs)));
    },

    /** By default they take a day to go offline, so that advancing the clock raises no alert. */
    async createSensors(sensorCount: number, values: Partial<NewSensor> = {}) {
      const created = await Promise.all(
        Array.from({ length: sensorCount }, async () => {
          const { id, deviceKey } = await insertSensor({ offlineAfterMin: 1440, ...values });
          return new TestSensor(id, deviceKey);
        })
      );
      sensors.push(...created);
      return created;
    },

    /** Each sensor uploads one reading, which must get a 200. */
    async uploadReadings(
      server: ServerProcess,
      senders: TestSensor[],
      temperature: number,
      at = getTime()
    ) {
      const replies = await Promise.all(
        senders.map(sensor => sensor.upload(server, [{ at, temperature }]))
      );
      expect(replies.map(reply => reply.status)).toEqual(senders.map(() => 200));
    },

    async fetchAsUser(server: ServerProcess, path: string) {
      const token = await signAccessToken(user.id, MOCKED_SERVER_JWT_SECRET, getTime());
      return fetch(server.url + path, { headers: { authorization: `Bearer ${token}` } });
    },

    /** The server is healthy once the offline check has run at the current time. */
    waitUntilHealthy: (server: ServerProcess) =>
      waitUntil(async () => (await fetch(`${server.url}/health`)).ok),

    findAlerts: (severity: Alert['severity']) => dataSource.manager.findBy(Alert, { severity }),

    listPushes: (phone: { token: string }) =>
      providers.acceptedPushes.filter(push => push.deviceToken === phone.token),

    /** Runs `lockStatement` in a transaction, and returns the function that releases its locks. */
    async holdLocks(lockStatement: string) {
      const queryRunner = dataSource.createQueryRunner();
      await queryRunner.startTransaction();
      await queryRunner.query('SET LOCAL idle_in_transaction_session_timeout = 0');
      await queryRunner.query(lockStatement);
      return async () => {
        await queryRunner.rollbackTransaction();
        await queryRunner.release();
      };
    },
  };
}

export type Scenario = Awaited<ReturnType<typeof createScenario>>;
