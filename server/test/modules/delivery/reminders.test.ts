import { describe, expect, it } from 'vitest';
import { enqueueDueReminders } from '../../../src/modules/delivery/reminders.js';
import { createAlarmScenario } from '../../support/alarmScenario.js';
import { checkOffline } from '../../support/checkOffline.js';
import { createDevice } from '../../support/delivery.js';
import { createUser } from '../../support/factories.js';
import { TEST_START_TIME } from '../../support/testClock.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();

describe('reminders', () => {
  it('sound every 15 min while nobody acknowledges', async () => {
    const scenario = await createAlarmScenario(server);
    await scenario.soundAlarm();
    for (const minutes of [14, 1, 14, 1, 15]) await scenario.postReadingAfter(minutes, 9);
    expect(scenario.getPushMinutes(TEST_START_TIME)).toEqual([0, 15, 30, 45]);
  });

  it('sound every 4 h for 8.2 °C that is acknowledged and then rises for a day', async () => {
    const scenario = await createAlarmScenario(server);
    await scenario.postResponse(await scenario.soundAlarm(8.2), 'acknowledge');
    for (let step = 1; step <= 48; step++) await scenario.postReadingAfter(30, 8.2 + step / 10);
    const hours = scenario.getPushMinutes(TEST_START_TIME).map(minutes => minutes / 60);
    expect(hours).toEqual([0, 4, 8, 12, 16, 20, 24]);
  });

  it('sound for an offline alert', async () => {
    const scenario = await createAlarmScenario(server);
    await scenario.postReadingAfter(0, 5);
    server.clock.advanceMinutes(31);
    await checkOffline(server);
    await scenario.deliverJobs();
    await scenario.advanceMinutes(15);
    expect(scenario.getPushMinutes(TEST_START_TIME)).toEqual([31, 46]);
  });

  it('state the peak so far', async () => {
    const scenario = await createAlarmScenario(server);
    await scenario.soundAlarm(9);
    await scenario.postReadingAfter(15, 14.5);
    expect(scenario.getPushes()[1]).toMatchObject({
      title: 'Reminder · Too warm: Door side',
      body: expect.stringContaining('Reached 14.5'),
    });
  });

  it('have a new ringId, so that the open app rings again', async () => {
    const scenario = await createAlarmScenario(server);
    await scenario.soundAlarm();
    await scenario.advanceMinutes(15);
    expect(new Set(scenario.getPushes().map(push => push.data.ringId)).size).toBe(2);
  });

  it("appear in the alert's history", async () => {
    const scenario = await createAlarmScenario(server);
    const alert = await scenario.soundAlarm();
    await scenario.advanceMinutes(15);
    expect((await scenario.fetchAlert(alert)).events).toEqual([
      { type: 'sounded_again', at: '2027-01-10T12:15:00.000Z' },
    ]);
  });

  it("stay out of the alert's history while no phone would ring", async () => {
    const scenario = await createAlarmScenario(server);
    await scenario.createMute('alarms', '2027-01-11T00:00:00Z');
    const alert = await scenario.soundAlarm();
    await scenario.advanceMinutes(15);
    expect((await scenario.fetchAlert(alert)).events).toEqual([]);
  });

  it("reach a phone after its mute ends, while another user's phone rang throughout", async () => {
    const scenario = await createAlarmScenario(server);
    await createDevice(server, await createUser(server, scenario.organisation));
    await scenario.createMute('alarms', '2027-01-10T12:20:00Z');
    await scenario.soundAlarm();
    for (const minutes of [15, 10, 5]) await scenario.advanceMinutes(minutes);
    expect(scenario.getPushMinutes(TEST_START_TIME)).toEqual([30]);
  });

  it('never follow a warning', async () => {
    const scenario = await createAlarmScenario(server);
    await scenario.soundAlarm(7.5);
    await scenario.advanceMinutes(15);
    expect(scenario.getPushes()).toHaveLength(1);
  });

  it('stop when the alert ends', async () => {
    const scenario = await createAlarmScenario(server);
    await scenario.soundAlarm();
    for (const minutes of [1, 10, 10]) await scenario.postReadingAfter(minutes, 5);
    expect(scenario.getPushes()).toHaveLength(1);
  });

  it('are dropped when the alert is acknowledged while they are queued', async () => {
    const scenario = await createAlarmScenario(server);
    const alert = await scenario.soundAlarm();
    server.clock.advanceMinutes(15);
    await enqueueDueReminders(server.context);
    await scenario.postResponse(alert, 'acknowledge');
    await scenario.deliverJobs();
    expect(await scenario.findAttempts('reminder')).toMatchObject([{ status: 'acknowledged' }]);
  });

  it('are queued once by concurrent checks', async () => {
    const scenario = await createAlarmScenario(server);
    await scenario.soundAlarm();
    server.clock.advanceMinutes(15);
    await Promise.all(Array.from({ length: 8 }, () => enqueueDueReminders(server.context)));
    await scenario.deliverJobs();
    expect(await scenario.findAttempts('reminder')).toHaveLength(1);
  });
});
