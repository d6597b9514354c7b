import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { Device } from '../../../src/modules/device/device.entity.js';
import { MAX_DEVICES_PER_USER } from '../../../src/modules/device/device.service.js';
import { createAlarmScenario, type AlarmScenario } from '../../support/alarmScenario.js';
import { createOrganisation, createUser } from '../../support/factories.js';
import { TEST_START_TIME } from '../../support/testClock.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();

async function registerForNewUser(values: { token: string } & Record<string, unknown>) {
  const user = await createUser(server, await createOrganisation(server));
  const body = { platform: 'ios', locale: 'en', ...values };
  const response = await server.sendAs(user, 'post', '/devices', body);
  return { user, response, devices: await server.manager.findBy(Device, { token: values.token }) };
}

function requestTestAlarm({ user, device }: Pick<AlarmScenario, 'user' | 'device'>) {
  return server.sendAs(user, 'post', '/devices/test-alarm', { deviceToken: device.token });
}

describe('POST /devices', () => {
  it("deletes the user's oldest registration beyond the limit", async () => {
    const user = await createUser(server, await createOrganisation(server));
    const tokens = Array.from({ length: MAX_DEVICES_PER_USER + 1 }, () => randomUUID());
    for (const token of tokens) {
      server.clock.advanceMinutes(1);
      await server.sendAs(user, 'post', '/devices', { token, platform: 'ios', locale: 'en' });
    }
    const devices = await server.manager.findBy(Device, { userId: user.id });
    expect(devices.map(device => device.token).sort()).toEqual(tokens.slice(1).sort());
  });

  it("stores the token with the phone's settings", async () => {
    const values = {
      token: randomUUID(),
      locale: 'ar',
      timeZone: 'Africa/Cairo',
      allowsCriticalAlerts: true,
      apnsEnvironment: 'development',
    };
    const { user, devices } = await registerForNewUser(values);
    expect(devices).toMatchObject([{ ...values, userId: user.id }]);
  });

  it('gives a token to the user who registered it last', async () => {
    const token = randomUUID();
    await registerForNewUser({ token });
    const { user, devices } = await registerForNewUser({ token, locale: 'ar' });
    expect(devices).toMatchObject([{ userId: user.id, locale: 'ar' }]);
  });

  it.each([
    ['ar-EG', 'ar'],
    ['AR_sa', 'ar'],
    ['en-US', 'en'],
    ['fr', 'en'],
  ])('registers a phone whose locale is %s in the language %s', async (locale, language) => {
    const { devices } = await registerForNewUser({ token: randomUUID(), locale });

    expect(devices).toMatchObject([{ locale: language }]);
  });

  it('registers a phone whose time zone is unknown, in UTC', async () => {
    const { devices } = await registerForNewUser({ token: randomUUID(), timeZone: 'GMT+03:00' });
    expect(devices).toMatchObject([{ timeZone: 'UTC' }]);
  });

  it('refuses a token with characters that no provider issues', async () => {
    const { response } = await registerForNewUser({ token: 'a/b' });
    expect(response).toMatchObject({ status: 400, body: { errors: [{ field: 'token' }] } });
  });
});

describe('POST /devices/test-alarm', () => {
  it('sends one alarm 10 s later', async () => {
    const scenario = await createAlarmScenario(server, { device: { platform: 'ios' } });
    expect((await requestTestAlarm(scenario)).status).toBe(202);
    for (const time of ['12:00:09', '12:00:10', '12:00:40']) {
      server.clock.setTime(`2027-01-10T${time}Z`);
      await scenario.deliverJobs();
    }
    expect(scenario.getPushes()).toMatchObject([
      {
        isAlarm: true,
        title: 'Test alarm',
        data: { kind: 'test', sentAt: new Date('2027-01-10T12:00:10Z') },
      },
    ]);
  });

  it('ignores mutes', async () => {
    const scenario = await createAlarmScenario(server);
    await scenario.createMute('alarms', '2027-01-11T00:00:00Z');
    await requestTestAlarm(scenario);
    await scenario.advanceMinutes(1);
    expect(scenario.getPushMinutes(TEST_START_TIME)).toEqual([1]);
  });

  it('answers 429 while a test alarm is pending', async () => {
    const scenario = await createAlarmScenario(server);
    await requestTestAlarm(scenario);
    expect(await requestTestAlarm(scenario)).toMatchObject({
      status: 429,
      headers: { 'retry-after': '10' },
    });
  });

  it("answers 404 for another user's phone", async () => {
    const { device, organisation } = await createAlarmScenario(server);
    const user = await createUser(server, organisation);
    expect((await requestTestAlarm({ user, device })).status).toBe(404);
  });
});
