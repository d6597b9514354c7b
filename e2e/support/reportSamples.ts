import { createAlert } from '~dev/api/fixtures/alerts';
import { createReadings, READING_INTERVAL_MS } from '~dev/api/fixtures/history';
import {
  createNote,
  createPeriod,
  createReportContext,
  createSensorSummary,
} from '~dev/api/fixtures/reports';
import { createSensorDetail, createSensorStatus } from '~dev/api/fixtures/sensors';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '~/common/constants/time';
import type { Language } from '~/common/translations/languages';
import type { Alert } from '~/features/Alert/Alert';
import type { Period } from '~/features/History/History';
import type { ReportContext } from '~/features/Report/Report';
import type { SensorSummary } from '~/features/Report/summarizeSensor';
import type { SensorDetail } from '~/features/Sensor/Sensor';

export type ReportSample = [context: ReportContext, sensors: SensorSummary[]];

export const NOTES = {
  en: 'Door was ajar. Closed it and moved the top shelf to the second cold room.',
  ar: 'كان الباب مواربًا. أغلقته ونقلت محتويات الرف العلوي إلى غرفة التبريد الثانية.',
};

const WORDS = {
  en: 'Warehouse MMM <b>&" refrigerated goods ',
  ar: 'مستودع الشمس <b>&" للصيدليات والمستشفيات ',
};

const formatIsoTime = (time: number): string => new Date(time).toISOString();

export const createLongText = (language: Language, length: number): string =>
  WORDS[language].repeat(length).slice(0, length);

function createExcursionAlert(startedAt: number, notes: string[]): Alert {
  return createAlert({
    id: `alert-${startedAt}`,
    startedAt: formatIsoTime(startedAt),
    endedAt: formatIsoTime(startedAt + 50 * MINUTE_MS),
    endReason: 'recovered',
    status: 'resolved',
    acknowledgedAt: formatIsoTime(startedAt + 4 * MINUTE_MS),
    acknowledgedByName: 'Warehouse operator',
    actions: notes.map((note, index) => createNote(note, startedAt + (10 + index) * MINUTE_MS)),
  });
}

/** Compressor cycles, 50 min at 10.4 °C from 13:40 of the first day, and a gap from 04:00 to 06:00. */
function createFridge(period: Period, alerts: Alert[], detail?: SensorDetail): SensorSummary {
  const isBetween = (time: number, startHour: number, durationMs: number): boolean =>
    time >= period.from + startHour * HOUR_MS &&
    time < period.from + startHour * HOUR_MS + durationMs;
  const readings = createReadings(period, index => {
    const isWarm = isBetween(period.from + index * READING_INTERVAL_MS, 13 + 2 / 3, 50 * MINUTE_MS);
    return isWarm
      ? 10.4
      : Math.round(50 + 12 * Math.sin(index / 4) + 5 * Math.sin(index / 900)) / 10;
  }).filter(({ time }) => !isBetween(time, 4, 2 * HOUR_MS));
  return createSensorSummary(period, { readings, alerts, detail });
}

function createFridgeSample(language: Language, dayCount: number): ReportSample {
  const period = createPeriod(dayCount);
  const alert = createExcursionAlert(period.from + 820 * MINUTE_MS, [NOTES[language]]);
  return [createReportContext(period, { language }), [createFridge(period, [alert])]];
}

/** Limits of −25 to −15 °C, and one reading of −0.4 °C. */
function createFreezerSample(language: Language): ReportSample {
  const period = createPeriod(1);
  const sensor = { sensorId: 'sensor-3', roomId: 'room-2', name: 'Upper rack' };
  const limits = { tempMin: -25, tempMax: -15, humMin: 35, humMax: 60 };
  const detail = createSensorDetail(createSensorStatus({ ...sensor, ...limits }));
  const readings = createReadings(period, index => (index === 100 ? -0.4 : -20 + (index % 3)));
  return [
    createReportContext(period, { language }),
    [createSensorSummary(period, { readings, detail })],
  ];
}

function createEmptySample(language: Language): ReportSample {
  const period = createPeriod(7);
  return [
    createReportContext(period, { language }),
    [createSensorSummary(period, { readings: [] })],
  ];
}

function createOfflineSample(language: Language): ReportSample {
  const period = createPeriod(7);
  const loadedPeriod = { from: period.to - DAY_MS, to: period.to };
  const summary = createSensorSummary(period, {
    readings: createReadings(loadedPeriod),
    loadedPeriod,
  });
  return [createReportContext(period, { language, isFromCache: true }), [summary]];
}

function createSeveralSensorsSample(language: Language): ReportSample {
  const [context, fridge] = createFridgeSample(language, 1);
  const detail = createSensorDetail(
    createSensorStatus({ sensorId: 'sensor-2', name: 'Back shelf' })
  );
  const steadyFridge = createSensorSummary(context.period, { detail });
  return [context, [...fridge, steadyFridge, ...createFreezerSample(language)[1]]];
}

/** Names of 200 characters, and notes of 500: in words, in one word, and in 250 lines. */
function createLongTextSample(language: Language): ReportSample {
  const period = createPeriod(1);
  const name = createLongText(language, 200);
  const { customer, site, room } = createSensorDetail();
  const detail = createSensorDetail(createSensorStatus({ name, model: name }), {
    customer: { ...customer, name },
    site: { ...site, name },
    room: { ...room, name },
  });
  const wideLetter = language === 'ar' ? 'ش' : 'W';
  const notes = ['x\n'.repeat(250), wideLetter.repeat(500), createLongText(language, 500)];
  const alerts = [1, 2, 3, 4, 5].map(hour =>
    createExcursionAlert(period.from + hour * HOUR_MS, hour === 1 ? notes : notes.slice(1))
  );
  const context = createReportContext(period, { language, authorName: name });
  return [context, [createFridge(period, alerts, detail)]];
}

export const REPORT_SAMPLES = {
  '1 day': (language: Language) => createFridgeSample(language, 1),
  '7 days': (language: Language) => createFridgeSample(language, 7),
  '366 days': (language: Language) => createFridgeSample(language, 366),
  'a freezer': createFreezerSample,
  'an empty period': createEmptySample,
  'cached data': createOfflineSample,
  'several sensors': createSeveralSensorsSample,
  'long names and notes': createLongTextSample,
};
