import type { ApiClient } from '~/common/api/ApiClient';

import { fetchHistory } from '../History/historyApi';
import type { SensorDetail } from '../Sensor/Sensor';
import { fetchSensorDetail } from '../Sensor/sensorApi';
import type { ReportOptions, ReportSensor, SensorData } from './Report';
import { fetchPeriodAlerts } from './reportApi';
import { getResolution } from './reportLimits';

export function toReportSensor(detail: SensorDetail): ReportSensor {
  const { customer, site, room, retiredAt } = detail;
  return { sensor: detail, customer, site, room, retiredAt };
}

/** Rejects when any request fails, so that no report is built from part of the data. */
export async function fetchSensorData(
  api: ApiClient,
  sensorId: string,
  options: Pick<ReportOptions, 'period' | 'includeAlerts' | 'isDailyOnly'>
): Promise<SensorData> {
  const { period, includeAlerts } = options;
  const [detail, history, alerts] = await Promise.all([
    fetchSensorDetail(api, sensorId),
    fetchHistory(api, sensorId, period, getResolution(options)),
    includeAlerts ? fetchPeriodAlerts(api, sensorId, period) : [],
  ]);
  return { ...toReportSensor(detail), history, alerts, loadedPeriod: period };
}
