import { formatDatePattern } from '~/common/format/dates';
import type { FileFormat } from '~/common/services/Sharing';

import type { Period } from '../History/History';
import type { ReportFile, ReportSensor } from './Report';

const MAX_NAME_LENGTH = 40;

/** Everything but digits and Latin and Arabic letters. */
const UNSAFE_CHARACTERS = /[^A-Za-z0-9\u00C0-\u024F\u0620-\u0669]+/g;

/** The narrowest name that covers all of `sensors`: the sensor's, the room's or the sites'. */
export function getReportTitle(sensors: ReportSensor[]): string {
  const [first] = sensors;
  if (first && sensors.length === 1) return first.sensor.name;
  if (first && sensors.every(({ room }) => room.id === first.room.id)) return first.room.name;
  return [...new Set(sensors.map(({ site }) => site.name))].join(' · ');
}

/** "Frostline_Door-side_2027-01-03_2027-01-10": the name that a recipient sees. */
export function getReportFileName(title: string, { from, to }: Period): string {
  const name = title.replace(UNSAFE_CHARACTERS, ' ').slice(0, MAX_NAME_LENGTH).trim();
  const dates = [from, to].map(time => formatDatePattern('en', time, 'yyyy-MM-dd'));
  return ['Frostline', name.replaceAll(' ', '-'), ...dates].filter(Boolean).join('_');
}

export function getReportDirectory(reportId: string): string {
  return `reports/${reportId}`;
}

export function getReportPath(
  { id, fileName }: Pick<ReportFile, 'id' | 'fileName'>,
  format: FileFormat
): string {
  return `${getReportDirectory(id)}/${fileName}.${format}`;
}
