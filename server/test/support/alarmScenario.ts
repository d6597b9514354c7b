import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { MINUTE_MS } from '../../src/clock.js';
import type { ServerServices } from '../../src/context.js';
import { Alert } from '../../src/modules/alert/alert.entity.js';
import { DeliveryAttempt } from '../../src/modules/delivery/deliveryAttempt.entity.js';
import { Device } from '../../src/modules/device/device.entity.js';
import type { MuteKind } from '../../src/modules/mute/mute.schemas.js';
import type { NewSensor } from '../../src/modules/sensor/insertSensor.js';
import { createDevice, deliverDueJobs, getPushes } from './delivery.js';
import { postReadings } from './postReadings.js';
import { createSensorFixture } from './sensorFixture.js';
import type { TestServer } from './testServer.js';

interface ScenarioOptions {
  sensor?: Partial<NewSensor>;
  device?: Partial<Device>;
  /** Replace the test server's stand-ins while jobs are delivered. */
  services?: Partial<ServerServices>;
}

/** A new customer with a sensor of 2 to 8 °C and a manager who has one phone. */
export async function createAlarmScenario(server: TestServer, options: ScenarioOptions = {}) {
  const { organisation, sensor, user, getBody } = await createSensorFixture(server, options.sensor);
  const device = await createDevice(server, user, options.device);
  // Otherwise the ongoing alerts of this test would send reminders during each later one.
  onTestFinished(async () => void (await server.manager.deleteAll(Device)));

  const deliverJobs = () => deliverDueJobs({ context: { ...server.context, ...options.services } });

  const findAlerts = () =>
    server.manager.find(Alert, { where: { sensorId: sensor.id }, order: { startedAt: 'ASC' } });

  /** Posts a reading, and returns the sensor's newest alert. It delivers nothing. */
  async function raiseAlert(temperature = 9) {
    await postReadings(server, sensor, [{ temperature }]);
    return server.manager.findOneOrFail(Alert, {
      where: { sensorId: sensor.id },
      order: { startedAt: 'DESC' },
    });
  }

  /** Advances the clock, and delivers what is then due. */
  async function advanceMinutes(minutes: number) {
    server.clock.advanceMinutes(minutes);
    await deliverJobs();
  }

  return {
    organisation,
    sensor,
    user,
    device,
    deliverJobs,
    findAlerts,
    raiseAlert,
    advanceMinutes,
    getPushes: () => getPushes(server, device),

    /** Minutes from `start` to each push that the phone received. */
    getPushMinutes: (start: Date) =>
      getPushes(server, device).map(push => (Number(push.data.sentAt) - Number(start)) / MINUTE_MS),

    async soundAlarm(temperature = 9) {
      const alert = await raiseAlert(temperature);
      await deliverJobs();
      return alert;
    },

    async postReadingAfter(minutes: number, temperature: number) {
      server.clock.advanceMinutes(minutes);
      await postReadings(server, sensor, [{ temperature }]);
      await deliverJobs();
    },

    postResponse: (alert: { id: string }, action: string, body?: object) =>
      server.sendAs(user, 'post', `/alerts/${alert.id}/${action}`, body),

    fetchAlert: (alert: { id: string }) => getBody(`/alerts/${alert.id}`),

    createMute: (kind: MuteKind, until: string, from: Date | string = server.clock.now()) =>
      server.sendAs(user, 'post', '/mutes', { id: randomUUID(), kind, from, until }),

    findAttempts: (reason: DeliveryAttempt['reason'] = 'alert') =>
      server.manager.find(DeliveryAttempt, {
        where: { userId: user.id, reason },
        order: { id: 'ASC' },
      }),
  };
}

export type AlarmScenario = Awaited<ReturnType<typeof createAlarmScenario>>;
