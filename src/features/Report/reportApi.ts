import type { ApiClient } from '~/common/api/ApiClient';

import type { Alert } from '../Alert/Alert';
import { serializePeriod, type Period } from '../History/History';
import type { SensorDetail } from '../Sensor/Sensor';

/** The server's largest page. */
const ALERT_PAGE_SIZE = 500;

export async function fetchRetiredSensors(api: ApiClient): Promise<SensorDetail[]> {
  return (await api.get('/sensors/retired')).items;
}

export async function fetchReadingCount(
  api: ApiClient,
  sensorId: string,
  period: Period
): Promise<number> {
  const { totalCount } = await api.get('/sensors/{id}/readings', {
    path: { id: sensorId },
    query: { ...serializePeriod(period), pageSize: 1 },
  });
  return totalCount;
}

/** Every alert that overlaps `period`, oldest first. */
export async function fetchPeriodAlerts(
  api: ApiClient,
  sensorId: string,
  period: Period
): Promise<Alert[]> {
  // An alert raised between two requests shifts the pages, so that one alert can arrive twice.
  const alertsById = new Map<string, Alert>();
  for (let page = 1, pageCount = 1; page <= pageCount; page++) {
    const { items, totalCount, pageSize } = await api.get('/alerts', {
      query: { sensorId, ...serializePeriod(period), page, pageSize: ALERT_PAGE_SIZE },
    });
    items.forEach(alert => alertsById.set(alert.id, alert));
    pageCount = Math.ceil(totalCount / pageSize);
  }
  return [...alertsById.values()].reverse();
}
