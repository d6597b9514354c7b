import { join } from 'node:path';
import supertest from 'supertest';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { getLinkPath, PASSWORD, postNewPassword, postSignIn } from './support/accounts.js';
import { createInstallation, runProgram } from './support/productionInstallation.js';

const TIMEOUT_MS = 300_000;
const EMAIL = 'manager@example.com';

const cleanups: (() => Promise<void>)[] = [];

/** The steps of docs/deployment.md and docs/administration.md, up to a reading of 12 °C. */
async function onboardCustomer() {
  const installation = await createInstallation(cleanUp => cleanups.unshift(cleanUp));
  const { runAdmin } = installation;
  await installation.migrate();
  const server = await installation.startServer();

  const customer = await runAdmin('customer create --name Nile');
  const subscription = await runAdmin(
    `subscription create --customer-id ${customer.id} --plan Standard --start-date 2027-01-01 --end-date 2027-12-31`
  );
  const { sensors } = await runAdmin(
    `sensor import samples/sensors.csv --subscription-id ${subscription.id}`
  );
  await runAdmin(
    `user create --email ${EMAIL} --display-name Manager --role manager --customer-id ${customer.id}`
  );
  await runAdmin(`user invite ${EMAIL}`);
  const linkPath = getLinkPath(installation.mails[0]?.text);
  await supertest(server.url).get(linkPath).expect(200);
  await postNewPassword(server, linkPath, PASSWORD).expect(200);
  await supertest(server.url)
    .post('/ingest/readings')
    .auth(sensors[0].deviceKey, { type: 'bearer' })
    .send({ readings: [{ at: new Date(), temperature: 12, battery: 90, signal: 3 }] })
    .expect(200);
  return { installation, server, sensor: sensors[0] };
}

async function fetchItems(server: { url: string }, path: string) {
  const { accessToken } = (await postSignIn(server, EMAIL).expect(200)).body;
  const response = await supertest(server.url)
    .get(path)
    .auth(accessToken, { type: 'bearer' })
    .expect(200);
  return response.body.items;
}

function runServerToExit(env: NodeJS.ProcessEnv) {
  return runProgram(process.execPath, ['dist/main.js'], { env, timeout: TIMEOUT_MS / 2 });
}

let onboarded: Awaited<ReturnType<typeof onboardCustomer>>;

beforeAll(async () => {
  await runProgram('npm', ['run', 'build', '--', '--noCheck']);
  onboarded = await onboardCustomer();
}, 2 * TIMEOUT_MS);

afterAll(async () => {
  for (const cleanUp of cleanups) await cleanUp();
});

describe('the production build', { timeout: TIMEOUT_MS }, () => {
  it('takes an import, an invitation, a sign-in and a reading that raises an alert', async () => {
    const { server, sensor } = onboarded;

    expect(await fetchItems(server, '/alerts')).toMatchObject([
      { sensorId: sensor.id, severity: 'critical', value: 12 },
    ]);
  });

  it('serves the same data from a dump restored into another database', async () => {
    const { installation, server, sensor } = onboarded;
    const paths = [
      '/sensors/status',
      '/alerts',
      '/subscriptions',
      `/sensors/${sensor.id}/readings`,
    ];
    const fetchAll = (target: { url: string }) =>
      Promise.all(paths.map(path => fetchItems(target, path)));
    const original = await fetchAll(server);
    const copy = await createInstallation();
    const dumpFile = join(installation.directory, 'frostline.dump');

    await runProgram('pg_dump', [
      '--format=custom',
      `--file=${dumpFile}`,
      installation.settings.DATABASE_URL,
    ]);
    await runProgram('pg_restore', [
      '--no-owner',
      '--single-transaction',
      `--dbname=${copy.settings.DATABASE_URL}`,
      dumpFile,
    ]);

    expect(original.map(items => items.length)).toEqual([5, 1, 1, 1]);
    expect(await fetchAll(await copy.startServer())).toEqual(original);
  });

  it('has no account but the one that was created', async () => {
    expect(await onboarded.installation.runAdmin('user list')).toMatchObject([{ email: EMAIL }]);
  });

  it('stops on SIGTERM with exit code 0', async () => {
    const server = await onboarded.installation.startServer();

    expect(await server.stop()).toBe(0);
    expect(server.logLines.at(-1)).toContain('Server stopped');
  });

  it('refuses to start with neither FCM nor APNs', async () => {
    const { settingsWithoutPush } = await createInstallation();

    await expect(runServerToExit(settingsWithoutPush)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^Neither FCM nor APNs is configured.*\n$/),
    });
  });

  it('refuses to start with pending migrations', async () => {
    const { settings } = await createInstallation();

    await expect(runServerToExit(settings)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^The database has pending migrations.*\n$/),
    });
  });
});
