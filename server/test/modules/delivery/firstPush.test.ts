import { describe, expect, it } from 'vitest';
import { createAlarmScenario } from '../../support/alarmScenario.js';
import { checkOffline } from '../../support/checkOffline.js';
import { postReadings } from '../../support/postReadings.js';
import { insertAlert } from '../../support/storedRecords.js';
import { TEST_START_TIME } from '../../support/testClock.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();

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
    await scenario.deliverJobs();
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
    await scenario.deliverJobs();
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
    await scenario.deliverJobs();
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
    await scenario.deliverJobs();
    expect(scenario.getPushes()).toEqual([]);
  });
});
