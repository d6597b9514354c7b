import { createReportContext } from '~dev/api/fixtures/reports';
import type { ApiClient } from '~/common/api/ApiClient';
import { getDeviceTimeZone } from '~/common/format/dates';
import type { Period } from '~/features/History/History';
import { fetchSensorData } from '~/features/Report/fetchSensorData';
import type { ReportContext } from '~/features/Report/Report';
import { summarizeSensor, type SensorSummary } from '~/features/Report/summarizeSensor';

export interface LoadedReport {
  context: ReportContext;
  summary: SensorSummary;
}

/** Loads and summarises one sensor with the app's own code, in the time zone of this process. */
export async function loadReport(
  api: ApiClient,
  sensorId: string,
  period: Period
): Promise<LoadedReport> {
  const context = createReportContext(period, { timeZone: getDeviceTimeZone() });
  return { context, summary: summarizeSensor(await fetchSensorData(api, sensorId, context)) };
}
