import type { ApiClient, ApiResponse } from '~/common/api/ApiClient';
import { HOUR_MS, MINUTE_MS } from '~/common/constants/time';
import type { History } from '~/features/History/History';
import { fetchHistory } from '~/features/History/historyApi';

import type { Alert, AlertSeverity, AlertStatus } from './Alert';

export type AlertPage = ApiResponse<'get', '/alerts'>;

export interface AlertFilter {
  status: AlertStatus;
  severity?: AlertSeverity;
}

/** The id of a page in `alertPageSlice`. */
export function getAlertPageId({ status, severity }: AlertFilter, page: number): string {
  return JSON.stringify({ status, severity, page });
}

export function fetchAlertPage(api: ApiClient, pageId: string): Promise<AlertPage> {
  return api.get('/alerts', { query: JSON.parse(pageId) });
}

export function fetchAlert(api: ApiClient, alertId: string): Promise<Alert> {
  return api.get('/alerts/{id}', { path: { id: alertId } });
}

/** The id of an alert's chart data in `alertChartSlice`. */
export function getAlertChartId({ sensorId, startedAt }: Alert): string {
  return JSON.stringify({ sensorId, startedAt });
}

/** The 2 h around the alert's start. For a recent alert they end now instead of in the future. */
export function fetchAlertChart(
  api: ApiClient,
  chartId: string,
  serverNow: number
): Promise<History> {
  const { sensorId, startedAt }: Pick<Alert, 'sensorId' | 'startedAt'> = JSON.parse(chartId);
  const start = Date.parse(startedAt);
  const to = Math.min(start + HOUR_MS, Math.max(serverNow, start + MINUTE_MS));
  return fetchHistory(api, sensorId, { from: to - 2 * HOUR_MS, to }, 'reading');
}
