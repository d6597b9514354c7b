import { isUtf8 } from 'node:buffer';
import Papa from 'papaparse';
import { isBlank } from '../admin/field.schemas.js';
import {
  findField,
  findHeader,
  isUnknownHeading,
  listHeaderErrors,
  listUnknownColumnErrors,
} from './fileHeader.js';
import { ImportError } from './importError.js';
import type { ImportField } from './importRow.schemas.js';

const MAX_ROW_COUNT = 20_000;

export interface FileRow {
  /** As the spreadsheet shows it: from 1, counting the header and empty rows. */
  rowNumber: number;
  /** The non-empty cells. */
  cells: Partial<Record<ImportField, string>>;
}

export interface SensorFile {
  rows: FileRow[];
  ignoredHeadings: string[];
}

/** An unquoted delimiter in a cell shifts the later values, which may all still look valid. */
function listShapeErrors(headings: string[], row: string[]): string[] {
  const hasValueWithoutHeading = row.some(
    (cell, index) => !isBlank(cell) && isBlank(headings[index])
  );
  if (row.length > headings.length)
    return [
      `Has ${row.length} cells, but the header has ${headings.length}. Quote each value that contains the delimiter`,
    ];
  return hasValueWithoutHeading ? ['Has a value in a column without a name'] : [];
}

function decodeText(bytes: Buffer): string {
  // UTF-16 without a byte order mark is valid UTF-8, with a NUL in every other byte.
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw new ImportError([
      'The file is not UTF-8 text. In the spreadsheet, save it as "CSV UTF-8".',
    ]);
  }
  return new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
}

export function parseSensorFile(bytes: Buffer, ignoredColumns: string[] = []): SensorFile {
  const text = decodeText(bytes);
  const { delimiter, headerIndex } = findHeader(text);
  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  const headings = data[headerIndex] ?? [];
  const rows = data
    .map((values, index) => ({ values, rowNumber: index + 1 }))
    .slice(headerIndex + 1)
    .filter(({ values }) => !values.every(isBlank));
  if (rows.length > MAX_ROW_COUNT) {
    throw new ImportError([
      `The file has ${rows.length} rows. Split it into files of at most ${MAX_ROW_COUNT}.`,
    ]);
  }

  const headerErrors = [
    ...listHeaderErrors(headings),
    ...listUnknownColumnErrors(
      headings,
      rows.map(({ values }) => values),
      ignoredColumns
    ),
  ];
  const causes = [
    ...errors.map(({ row = 0, message }) => `Row ${row + 1}: ${message}`),
    ...headerErrors.map(cause => `Row ${headerIndex + 1}: ${cause}`),
    ...rows.flatMap(({ values, rowNumber }) =>
      listShapeErrors(headings, values).map(cause => `Row ${rowNumber}: ${cause}`)
    ),
  ];
  if (causes.length > 0) throw new ImportError(causes);
  if (rows.length === 0) throw new ImportError(['The file has no rows after its header.']);

  const fields = headings.map(findField);
  const fileRows = rows.map(({ values, rowNumber }) => {
    const entries = values.map((value, index) => [fields[index], value] as const);
    return {
      rowNumber,
      cells: Object.fromEntries(entries.filter(([field, value]) => field && !isBlank(value))),
    };
  });
  return { rows: fileRows, ignoredHeadings: headings.filter(isUnknownHeading) };
}
