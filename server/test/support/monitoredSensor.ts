import { Alert } from '../../src/modules/alert/alert.entity.js';
import type { AlertSeverity } from '../../src/modules/alert/alert.schemas.js';
import { Reading } from '../../src/modules/reading/reading.entity.js';
import { RejectedReading } from '../../src/modules/reading/rejectedReading.entity.js';
import type { NewSensor } from '../../src/modules/sensor/insertSensor.js';
import { createDevice, deliverDueJobs, getPushes } from './delivery.js';
import { createOrganisation, createSensor, createUser } from './factories.js';
import { postReadings } from './postReadings.js';
import type { TestServer } from './testServer.js';
import { formatTime } from './timeOfDay.js';

type Readings = Parameters<typeof postReadings>[2];

/** A sensor of a new customer, whose manager has a phone. */
export async function createMonitoredSensor(server: TestServer, values: Partial<NewSensor> = {}) {
  const organisation = await createOrganisation(server);
  const sensor = await createSensor(server, organisation, values);
  const user = await createUser(server, organisation);
  const device = await createDevice(server, user);
  const sensorId = sensor.id;

  return {
    ...sensor,
    user,
    /** Each argument is a reading or a series; together they are one request. */
    async upload(...parts: (Readings | Readings[number])[]) {
      return (await postReadings(server, sensor, parts.flat())).body;
    },
    async getStatus() {
      return (await server.sendAs(user, 'get', `/sensors/${sensorId}`)).body;
    },
    /** Oldest first, with `startedAt` and `endedAt` as `HH:mm`. */
    async getAlerts(severity?: AlertSeverity) {
      const where = { sensorId, ...(severity && { severity }) };
      const alerts = await server.manager.find(Alert, { where, order: { startedAt: 'ASC' } });
      return alerts.map(alert => ({
        ...alert,
        startedAt: formatTime(alert.startedAt),
        endedAt: formatTime(alert.endedAt),
      }));
    },
    getReadings() {
      return server.manager.find(Reading, { where: { sensorId }, order: { at: 'ASC' } });
    },
    getRejectedReadings() {
      return server.manager.find(RejectedReading, { where: { sensorId }, order: { id: 'ASC' } });
    },
    async deliverAlarms() {
      await deliverDueJobs(server);
      return getPushes(server, device).filter(push => push.isAlarm);
    },
  };
}
