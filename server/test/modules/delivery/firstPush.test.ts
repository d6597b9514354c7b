import { afterEach, describe, expect, it } from 'vitest';
import { Device } from '../../../src/modules/device/device.entity.js';
import { User } from '../../../src/modules/user/user.entity.js';
import { createAlarmScenario } from '../../support/alarmScenario.js';
import { checkOffline } from '../../support/checkOffline.js';
import { createDevice, getPushes } from '../../support/delivery.js';
import { createOrganisation, createRoom, createUser } from '../../support/factories.js';
import { postReadings } from '../../support/postReadings.js';
import { insertAlert } from '../../support/storedRecords.js';
import { TEST_START_TIME } from '../../support/testClock.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();

// An owner's phone would receive the alerts of later tests.
afterEach(() => server.manager.deleteAll(Device));

describe('the first push of an alert', () => {
  it('Acceptance check 3: 7.5 °C sends a warning notification without the alarm sound', async () => {
    const scenario = await createAlarmScenario(server);
    await scenario.soundAlarm(7.5);
    expect(scenario.getPushes()).toMatchObject([
      { isAlarm: false, title: 'Getting warm: Door side', data: { severity: 'warning' } },
    ]);
  });

  it('Acceptance check 5: a last reading 31 min old sends an offline alert as an alarm', async () => {
    const scenario = await createAlarmScenario(server);
    await scenario.postReadingAfter(0, 5);
    server.clock.advanceMinutes(31);
    await checkOffline(server);
    await scenario.deliver();
    expect(scenario.getPushes()).toMatchObject([
      {
        isAlarm: true,
        body: expect.stringContaining('No readings since 12:00'),
        data: { severity: 'offline' },
      },
    ]);
  });

  it('names the sensor, room, value and limit of a critical alert', async () => {
    const scenario = await createAlarmScenario(server);
    const alert = await scenario.soundAlarm(9.4);
    expect(scenario.getPushes()).toMatchObject([
      {
        isAlarm: true,
        title: 'Too warm: Door side',
        body: expect.stringMatching(/9\.4\s°C.* 8\s°C.*\nVaccine cold room/),
        data: { alertId: alert.id, userId: scenario.user.id, value: 9.4, threshold: 8 },
      },
    ]);
  });

  it('is an ordinary notification for a low battery', async () => {
    const scenario = await createAlarmScenario(server);
    await postReadings(server, scenario.sensor, [{ temperature: 5, battery: 15 }]);
    await scenario.deliver();
    expect(scenario.getPushes()).toMatchObject([
      { isAlarm: false, body: expect.stringContaining('down to 15%') },
    ]);
  });

  it('sounds once, in the past tense, for an excursion from 02:00 to 03:00 that is uploaded at 06:00', async () => {
    const scenario = await createAlarmScenario(server);
    server.clock.setTime('2027-01-11T06:00:00Z');
    const readings = Array.from({ length: 25 }, (_, index) => ({
      at: new Date(Date.UTC(2027, 0, 11, 2, index * 10)),
      temperature: index < 6 ? 9 : 5,
    }));
    await postReadings(server, scenario.sensor, readings);
    await scenario.deliver();
    await scenario.advanceMinutes(15);
    expect(scenario.getPushes()).toMatchObject([
      {
        isAlarm: true,
        title: 'Was too warm: Door side',
        body: expect.stringContaining('from 02:00 to 03:00'),
      },
    ]);
  });

  it('waits for the first out-of-range reading at or after the alarm delay', async () => {
    const scenario = await createAlarmScenario(server, { sensor: { alarmDelayMin: 20 } });
    await scenario.soundAlarm();
    await scenario.postReadingAfter(16, 9);
    await scenario.postReadingAfter(4, 9);
    expect(scenario.getPushMinutes(TEST_START_TIME)).toEqual([20]);
  });

  it("is not sent when the alert's transaction rolls back", async () => {
    const scenario = await createAlarmScenario(server);
    const alert = await insertAlert(server, scenario.sensor);
    const transaction = server.manager.transaction(async manager => {
      await server.context.deliveryQueue.enqueueAlerts(manager, [alert.id]);
      throw new Error('Rollback');
    });
    await expect(transaction).rejects.toThrow('Rollback');
    await scenario.deliver();
    expect(scenario.getPushes()).toEqual([]);
  });
});

describe('recipients', () => {
  it('sends to each device in its own language', async () => {
    const scenario = await createAlarmScenario(server);
    const arabicDevice = await createDevice(server, scenario.user, { locale: 'ar' });
    await scenario.soundAlarm();
    expect(scenario.getPushes()[0]?.title).toContain('Too warm');
    expect(getPushes(server, arabicDevice)[0]?.title).toContain('ارتفاع درجة الحرارة');
  });

  it('sends to exactly the enabled users who have the sensor in scope', async () => {
    const { organisation, soundAlarm } = await createAlarmScenario(server);
    const { room, site } = organisation;
    const otherRoom = await createRoom(server, site, { name: 'Freezer' });
    const otherCustomerId = (await createOrganisation(server)).customer.id;
    const users: Record<string, Partial<User>> = {
      owner: { role: 'owner' },
      siteOperator: { role: 'operator', scopeSiteIds: [site.id] },
      roomOperator: { role: 'operator', scopeRoomIds: [room.id] },
      otherRoomOperator: { role: 'operator', scopeRoomIds: [otherRoom.id] },
      otherCustomerManager: { customerId: otherCustomerId },
      disabledManager: { disabledAt: TEST_START_TIME },
    };
    for (const [token, values] of Object.entries(users)) {
      await createDevice(server, await createUser(server, organisation, values), { token });
    }
    await soundAlarm();
    const reachedTokens = Object.keys(users).filter(
      token => getPushes(server, { token }).length > 0
    );
    expect(reachedTokens).toEqual(['owner', 'siteOperator', 'roomOperator']);
  });

  it.each<[string, Partial<User>]>([
    ['disabled', { disabledAt: TEST_START_TIME }],
    ['removed from the scope', { role: 'operator' }],
  ])('skips a user who was %s after the push was queued', async (_name, change) => {
    const scenario = await createAlarmScenario(server);
    await scenario.raiseAlert();
    await server.manager.update(User, scenario.user.id, change);
    await scenario.deliver();
    expect(scenario.getPushes()).toEqual([]);
    expect(await scenario.findAttempts()).toMatchObject([{ status: 'not_recipient' }]);
  });

  it('skips a phone on which another user signed in after the push was queued', async () => {
    const scenario = await createAlarmScenario(server);
    await scenario.raiseAlert();
    const nextUser = await createUser(server, await createOrganisation(server));
    await server.sendAs(nextUser, 'post', '/devices', scenario.device);
    await scenario.deliver();
    expect(scenario.getPushes()).toEqual([]);
  });
});

describe('mutes', () => {
  const END_OF_DAY = '2027-01-10T23:59:59.999Z';

  async function raiseMutedAlarm() {
    const scenario = await createAlarmScenario(server);
    await scenario.createMute('alarms', END_OF_DAY);
    server.clock.setTime('2027-01-10T15:00:00Z');
    return { scenario, alert: await scenario.soundAlarm() };
  }

  it('Acceptance check 6: with alarms muted today, an alert at 15:00 is silent and tagged as muted', async () => {
    const { scenario, alert } = await raiseMutedAlarm();
    expect(scenario.getPushes()).toEqual([]);
    expect((await scenario.fetchAlert(alert)).muted).toBe(true);
  });

  it('Acceptance check 6: after midnight the muted alarm sounds again', async () => {
    const { scenario } = await raiseMutedAlarm();
    for (const time of [END_OF_DAY, '2027-01-11T00:00:00Z']) {
      server.clock.setTime(time);
      await scenario.deliver();
    }
    expect(scenario.getPushes()).toMatchObject([
      { isAlarm: true, data: { sentAt: new Date('2027-01-11T00:00:00Z') } },
    ]);
  });

  it.each([
    ['notifications', 7.5, 'muted'],
    ['notifications', 9, 'sent'],
    ['alarms', 7.5, 'sent'],
    ['alarms', 9, 'muted'],
  ] as const)(
    'with %s muted after it was queued, the push for %d °C is %s',
    async (kind, temperature, status) => {
      const scenario = await createAlarmScenario(server);
      await scenario.raiseAlert(temperature);
      await scenario.createMute(kind, END_OF_DAY);
      await scenario.deliver();
      expect(await scenario.findAttempts()).toMatchObject([{ status }]);
    }
  );

  it("does not silence a colleague's phone", async () => {
    const scenario = await createAlarmScenario(server);
    const device = await createDevice(server, await createUser(server, scenario.organisation));
    await scenario.createMute('alarms', END_OF_DAY);
    await scenario.soundAlarm();
    expect(getPushes(server, device)).toHaveLength(1);
  });
});
