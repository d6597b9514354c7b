import { readFile } from 'node:fs/promises';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { ensureDatabase } from '../../dev/databases.js';
import { createDataSource } from '../../src/database/dataSource.js';
import { migrateDatabase } from '../../src/database/migrateDatabase.js';
import { CreateSchema1799569014558 } from '../../src/database/migrations/1799569014558-CreateSchema.js';
import { installJobQueues } from '../../src/modules/delivery/installJobQueues.js';
import { postRefresh, postSignIn } from '../support/accounts.js';
import { deliverDueJobs, getPushes } from '../support/delivery.js';
import { postReadings } from '../support/postReadings.js';
import { TestServer } from '../support/testServer.js';

// The ids in releasedData.sql, and the secrets whose hashes it holds.
const USER = { id: 'c20a243d-166c-4713-9dce-f0023157d238' };
const SENSOR_ID = '1399292a-3675-4125-aa9b-a69a4ba3192f';
const PASSWORD = 'correct horse battery';
const DEVICE_KEY = '265b3f9571e514ae87f82ce80edde5ba84d0cd655a8e8db39192c7e8c0c3864e';
const REFRESH_TOKEN =
  'b42eaf17-cc9b-4633-9ac0-308d54bd8860.a5024c26d5a9bca218424ee49249cae359d8c87de26c66396152f624c59766d3';

const server = new TestServer();

async function createReleasedDatabase(databaseUrl: string) {
  await ensureDatabase(databaseUrl);
  await installJobQueues(databaseUrl);
  const dataSource = await createDataSource(databaseUrl)
    .setOptions({ migrations: [CreateSchema1799569014558] })
    .initialize();
  try {
    await dataSource.runMigrations();
    await dataSource.query(await readFile(new URL('releasedData.sql', import.meta.url), 'utf8'));
  } finally {
    await dataSource.destroy();
  }
}

async function getBody(path: string) {
  return (await server.sendAs(USER, 'get', path)).body;
}

beforeAll(async () => {
  await createReleasedDatabase(server.databaseUrl);
  await migrateDatabase(server.databaseUrl);
  await server.start({});
});
afterAll(() => server.stop());

describe('a database of version 1.0.0, once migrated', () => {
  it('accepts its password', async () => {
    expect((await postSignIn(server, 'manager@example.com', PASSWORD)).status).toBe(200);
  });

  it('accepts its refresh token', async () => {
    expect((await postRefresh(server, REFRESH_TOKEN)).status).toBe(200);
  });

  it('accepts its device key', async () => {
    const reading = {
      at: '2027-01-10T11:55:00Z',
      temperature: 9.5,
      humidity: 52,
      battery: 88,
      signal: 3,
    };
    const { body } = await postReadings(server, { deviceKey: DEVICE_KEY }, [reading]);
    expect(body).toMatchObject({ duplicateCount: 1 });
  });

  it("serves its sensor's status", async () => {
    expect((await getBody('/sensors/status')).items).toMatchObject([
      { sensorId: SENSOR_ID, state: 'danger', temperature: 9.5, tempMax: 8 },
    ]);
  });

  it('counts its sensor in the overview', async () => {
    expect((await getBody('/overview')).items).toMatchObject([{ deviceCount: 1, dangerCount: 1 }]);
  });

  it.each(['hour', 'day'])('sums its readings by %s', async resolution => {
    const query = `from=2027-01-09T00:00:00Z&to=2027-01-11T00:00:00Z&resolution=${resolution}`;
    expect((await getBody(`/sensors/${SENSOR_ID}/history?${query}`)).items).toMatchObject([
      { temperature: { count: 3, min: 5, max: 9.5, durationAboveMs: 600_000 } },
    ]);
  });

  it('lists its alert with the note', async () => {
    expect(await getBody('/alerts')).toMatchObject({
      items: [{ severity: 'critical', peakValue: 9.5, actions: [{ note: 'Closed the door' }] }],
      totalCount: 1,
      openCount: 1,
    });
  });

  it('lists its mute', async () => {
    expect((await getBody('/mutes')).items).toMatchObject([
      { kind: 'notifications', until: '2027-01-11T00:00:00.000Z' },
    ]);
  });

  it('sends its queued push', async () => {
    await deliverDueJobs(server);
    expect(getPushes(server, { token: 'stored-push-token' })).toMatchObject([
      { isAlarm: true, title: 'Too warm: Door side' },
    ]);
  });
});
