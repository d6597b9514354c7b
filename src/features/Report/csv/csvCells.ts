import Papa from 'papaparse';

import { MINUTE_MS } from '~/common/constants/time';
import { formatDatePattern, type DateInput } from '~/common/format/dates';

/** A number is written bare, so a negative temperature stays a number. Text is always quoted. */
export type CsvRow = (string | number | null)[];

/** Papa Parse's own pattern misses a formula that contains a line break or follows a space. */
const FORMULA_START = /^\s*[=+\-@]|^[\t\r]/;

/** Spreadsheets draw these as boxes. */
const DIRECTIONAL_ISOLATES = /[\u2066-\u2069]/g;

export const LINE_BREAK = '\r\n';

export function formatCsvLine(row: CsvRow): string {
  const cells = row.map(cell =>
    typeof cell === 'string' ? cell.replace(DIRECTIONAL_ISOLATES, '') : cell
  );
  return Papa.unparse([cells], {
    quotes: (cell: unknown) => typeof cell === 'string',
    escapeFormulae: FORMULA_START,
  });
}

/** The local time, in a form that spreadsheets of every language read as a date. */
export function formatCsvTime(time: DateInput | null): string | null {
  return time === null ? null : formatDatePattern('en', time, 'yyyy-MM-dd HH:mm:ss');
}

export function roundToHundredths(value: number | null): number | null {
  return value === null ? null : Number(value.toFixed(2));
}

export function convertToMinutes(durationMs: number): number | null {
  return roundToHundredths(durationMs / MINUTE_MS);
}
