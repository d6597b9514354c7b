import { select, type SagaGenerator } from 'typed-redux-saga';

import { createApiError } from '~/common/api/ApiError';
import { readCache } from '~/common/saga/context';

import type { Alert } from '../Alert/Alert';
import { selectAlertsById } from '../Alert/alertSelectors';
import { parsePeriod, type History, type Period } from '../History/History';
import { getHistoryCacheEntry } from '../History/historyCache';
import { clipHistory } from './clipHistory';
import type { ReportOptions, SensorData } from './Report';
import { selectReportSensors } from './reportSensors';

function getCoveredPeriod(cached: History, period: Period): Period | null {
  const cachedPeriod = parsePeriod(cached);
  const from = Math.max(cachedPeriod.from, period.from);
  const to = Math.min(cachedPeriod.to, period.to);
  return from < to ? { from, to } : null;
}

function overlapsPeriod({ startedAt, endedAt }: Alert, { from, to }: Period): boolean {
  return Date.parse(startedAt) <= to && (endedAt === null || Date.parse(endedAt) >= from);
}

/** What this phone knows about a sensor, including the responses that it has not sent yet. */
export function* readCachedSensorData(
  sensorId: string,
  { period }: ReportOptions
): SagaGenerator<SensorData> {
  const sensors = yield* select(selectReportSensors);
  const reportSensor = sensors.find(({ sensor }) => sensor.sensorId === sensorId);
  if (!reportSensor) throw createApiError('not_found', null, `Sensor ${sensorId} is not cached`);

  const cached = (yield* readCache(getHistoryCacheEntry(sensorId)))?.data;
  const currentLimits = { ...reportSensor.sensor, validFrom: new Date(period.from).toISOString() };
  // Also without includeAlerts: a cached alert can be the only evidence of an excursion.
  const alerts = [...(yield* select(selectAlertsById)).values()]
    .filter(alert => alert.sensorId === sensorId && overlapsPeriod(alert, period))
    .sort((a, b) => Date.parse(a.startedAt) - Date.parse(b.startedAt));

  return {
    ...reportSensor,
    history: clipHistory(cached ?? { items: [], limits: [currentLimits] }, period),
    alerts,
    loadedPeriod: cached ? getCoveredPeriod(cached, period) : null,
  };
}
