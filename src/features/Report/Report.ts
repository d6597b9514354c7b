import type { Language } from '~/common/translations/languages';

import type { Alert } from '../Alert/Alert';
import type { History, Period } from '../History/History';
import type { LocatedSensor } from '../Sensor/Sensor';

export interface ReportOptions {
  sensorIds: string[];
  period: Period;
  includeChart: boolean;
  includeAlerts: boolean;
  /** Leaves the readings table out, for a report that exceeds MAX_TABLE_ROW_COUNT. */
  isDailyOnly: boolean;
  isFromCache: boolean;
}

export interface ReportSensor extends LocatedSensor {
  retiredAt: string | null;
}

export interface SensorData extends ReportSensor {
  history: History;
  /** Every alert that overlaps the period, oldest first. */
  alerts: Alert[];
  /** The part of the period that `history` was loaded for: all of it, except from the cache. */
  loadedPeriod: Period | null;
}

export interface ReportContext extends Omit<ReportOptions, 'sensorIds'> {
  language: Language;
  authorName: string;
  /** Epoch milliseconds. */
  generatedAt: number;
  /** The IANA name of the local time zone, in which all days and times are given. */
  timeZone: string;
}

/** A report on the phone. Its files are at the paths that `reportFiles.ts` derives from it. */
export interface ReportFile {
  id: string;
  title: string;
  sensorIds: string[];
  period: Period;
  createdAt: number;
  /** Without a directory and an extension. */
  fileName: string;
  sizeBytes: number;
  isFromCache: boolean;
}
