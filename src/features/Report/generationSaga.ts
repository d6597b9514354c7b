import type { PayloadAction } from '@reduxjs/toolkit';
import uuid from 'react-native-uuid';
import { call, put, race, select, take, takeLeading, type SagaGenerator } from 'typed-redux-saga';

import { isApiError } from '~/common/api/ApiError';
import { HOUR_MS } from '~/common/constants/time';
import { getDeviceTimeZone } from '~/common/format/dates';
import { callApi, getServices } from '~/common/saga/context';

import { selectUser } from '../Auth/authSlice';
import { getServerNow } from '../Sensor/sensorSaga';
import { selectLanguage } from '../Settings/settingsSlice';
import { buildReportCsv } from './csv/buildReportCsv';
import { fetchSensorData } from './fetchSensorData';
import {
  generationDismissed,
  generationEnded,
  generationProgressed,
  reportRequested,
  type GenerationResult,
} from './generationSlice';
import { updatePastReports } from './pastReportsSaga';
import { buildReportHtml } from './pdf/buildReportHtml';
import { readCachedSensorData } from './readCachedSensorData';
import type { ReportContext, ReportOptions } from './Report';
import { fetchReadingCount } from './reportApi';
import {
  getReportDirectory,
  getReportFileName,
  getReportPath,
  getReportTitle,
} from './reportFiles';
import { isHourly, MAX_TABLE_ROW_COUNT } from './reportLimits';
import { summarizeSensor, type SensorSummary } from './summarizeSensor';

interface RenderedReport {
  context: ReportContext;
  title: string;
  pdfUri: string;
  csv: string;
}

/** An upper bound for an hourly table, which leaves out the hours without readings. */
function* countSensorRows(sensorId: string, options: ReportOptions): SagaGenerator<number> {
  const { period } = options;
  if (options.isFromCache) {
    return (yield* readCachedSensorData(sensorId, options)).history.items.length;
  }
  if (isHourly(period)) return Math.ceil((period.to - period.from) / HOUR_MS);
  return yield* callApi(fetchReadingCount, sensorId, period);
}

function* countTableRows(options: ReportOptions): SagaGenerator<number> {
  let rowCount = 0;
  for (const sensorId of options.isDailyOnly ? [] : options.sensorIds) {
    rowCount += yield* countSensorRows(sensorId, options);
  }
  return rowCount;
}

/** One sensor at a time, because a year's history is several megabytes. */
function* loadSensors(options: ReportOptions): SagaGenerator<SensorSummary[]> {
  const sensors: SensorSummary[] = [];
  for (const sensorId of options.sensorIds) {
    const data = options.isFromCache
      ? yield* readCachedSensorData(sensorId, options)
      : yield* callApi(fetchSensorData, sensorId, options);
    sensors.push(summarizeSensor(data));
    yield* put(generationProgressed({ loadedSensorCount: sensors.length }));
  }
  return sensors;
}

function* renderReport(options: ReportOptions): SagaGenerator<RenderedReport> {
  const { fontReader, printer } = yield* getServices();
  const context: ReportContext = {
    ...options,
    language: yield* select(selectLanguage),
    authorName: (yield* select(selectUser))?.displayName ?? '',
    generatedAt: yield* getServerNow(),
    timeZone: getDeviceTimeZone(),
  };
  const sensors = yield* loadSensors(options);

  yield* put(generationProgressed({ step: 'layout' }));
  const csv = yield* call(buildReportCsv, context, sensors);
  const html = yield* call(buildReportHtml, context, sensors, fontReader);

  yield* put(generationProgressed({ step: 'printing' }));
  const pdfUri = yield* call(() => printer.printToFile(html));
  return { context, title: getReportTitle(sensors), pdfUri, csv };
}

/** Returns the report's id. Leaves no files behind when it fails. */
function* saveReport(
  { sensorIds, period, isFromCache }: ReportOptions,
  { context, title, pdfUri, csv }: RenderedReport
): SagaGenerator<string> {
  const { files } = yield* getServices();
  const id = uuid.v4();
  const fileName = getReportFileName(title, period);
  const pdfPath = getReportPath({ id, fileName }, 'pdf');
  try {
    yield* call(() => files.moveFile(pdfUri, pdfPath));
    yield* call(() => files.writeText(getReportPath({ id, fileName }, 'csv'), csv));
    const sizeBytes = yield* call(() => files.getSize(pdfPath));
    const createdAt = context.generatedAt;
    const report = { id, title, sensorIds, period, createdAt, fileName, sizeBytes, isFromCache };
    yield* updatePastReports(reports => [report, ...reports]);
    return id;
  } catch (error) {
    yield* call(() => files.removeDirectory(getReportDirectory(id)));
    throw error;
  }
}

/** Returns undefined when the user cancelled. Saving is brief and cannot be cancelled. */
function* generateReport(options: ReportOptions): SagaGenerator<GenerationResult | undefined> {
  const { rowCount } = yield* race({
    rowCount: call(countTableRows, options),
    dismissal: take(generationDismissed),
  });
  if (rowCount === undefined) return undefined;
  if (rowCount > MAX_TABLE_ROW_COUNT) return { status: 'tooLarge', options, rowCount };

  const { report } = yield* race({
    report: call(renderReport, options),
    dismissal: take(generationDismissed),
  });
  return report && { status: 'completed', reportId: yield* saveReport(options, report) };
}

function* handleRequest({ payload }: PayloadAction<ReportOptions>): SagaGenerator<void> {
  // Time that has not passed yet is not missing data.
  const { from, to } = payload.period;
  const period = { from, to: Math.max(from, Math.min(to, yield* getServerNow())) };
  const options = { ...payload, period };
  try {
    const result = yield* generateReport(options);
    if (result) yield* put(generationEnded(result));
  } catch (error) {
    if (!isApiError(error)) console.warn('Generating a report failed', error);
    yield* put(
      generationEnded({ status: 'failed', options, error: isApiError(error) ? error : null })
    );
  }
}

export function* watchReportGeneration(): SagaGenerator<void> {
  yield* takeLeading(reportRequested, handleRequest);
}
