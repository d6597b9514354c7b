import type { AlertSeverity } from '../../src/modules/alert/alert.schemas.js';
import { Reading } from '../../src/modules/reading/reading.entity.js';
import { RejectedReading } from '../../src/modules/reading/rejectedReading.entity.js';
import type { NewSensor } from '../../src/modules/sensor/insertSensor.js';
import { createAlarmScenario } from './alarmScenario.js';
import { postReadings } from './postReadings.js';
import type { TestServer } from './testServer.js';
import { formatTime } from './timeOfDay.js';

type Readings = Parameters<typeof postReadings>[2];

/** The sensor of an alarm scenario, with access to what ingest and the alert engine store for it. */
export async function createMonitoredSensor(server: TestServer, values: Partial<NewSensor> = {}) {
  const { sensor, user, ...scenario } = await createAlarmScenario(server, { sensor: values });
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
      const alerts = await scenario.findAlerts();
      return alerts
        .filter(alert => !severity || alert.severity === severity)
        .map(alert => ({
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
      await scenario.deliverJobs();
      return scenario.getPushes().filter(push => push.isAlarm);
    },
  };
}
