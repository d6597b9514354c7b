import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '../../src/clock.js';
import type { ServerServices } from '../../src/context.js';
import { Alert } from '../../src/modules/alert/alert.entity.js';
import { DeliveryAttempt } from '../../src/modules/delivery/deliveryAttempt.entity.js';
import type { Device } from '../../src/modules/device/device.entity.js';
import type { MuteKind } from '../../src/modules/mute/mute.schemas.js';
import type { NewSensor } from '../../src/modules/sensor/insertSensor.js';
import { createDevice, deliverDueJobs, getPushes } from './delivery.js';
import { createOrganisation, createSensor, createUser } from './factories.js';
import { postReadings } from './postReadings.js';
import type { TestServer } from './testServer.js';

interface ScenarioOptions {
  sensor?: Partial<NewSensor>;
  device?: Partial<Device>;
  /** Replace the test server's stand-ins while jobs are delivered. */
  services?: Partial<ServerServices>;
}

/** A new customer with a sensor of 2 to 8 °C and a manager who has one phone. */
export async function createAlarmScenario(server: TestServer, options: ScenarioOptions = {}) {
  const organisation = await createOrganisation(server);
  const sensor = await createSensor(server, organisation, options.sensor);
  const user = await createUser(server, organisation);
  const device = await createDevice(server, user, options.device);

  const deliver = () => deliverDueJobs({ context: { ...server.context, ...options.services } });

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
    await deliver();
  }

  return {
    organisation,
    sensor,
    user,
    device,
    deliver,
    findAlerts,
    raiseAlert,
    advanceMinutes,
    getPushes: () => getPushes(server, device),

    /** Minutes from `start` to each push that the phone received. */
    getPushMinutes: (start: Date) =>
      getPushes(server, device).map(push => (Number(push.data.sentAt) - Number(start)) / MINUTE_MS),

    async soundAlarm(temperature = 9) {
      const alert = await raiseAlert(temperature);
      await deliver();
      return alert;
    },

    async postReadingAfter(minutes: number, temperature: number) {
      server.clock.advanceMinutes(minutes);
      await postReadings(server, sensor, [{ temperature }]);
      await deliver();
    },

    respond: (alert: { id: string }, action: string, body?: object) =>
      server.sendAs(user, 'post', `/alerts/${alert.id}/${action}`, body),

    fetchAlert: async (alert: { id: string }) =>
      (await server.sendAs(user, 'get', `/alerts/${alert.id}`)).body,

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
