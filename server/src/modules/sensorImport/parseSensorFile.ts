import { isUtf8 } from 'node:buffer';
import Papa from 'papaparse';
import { convertToSnakeCase } from '../../database/snakeCaseNamingStrategy.js';
import { normalizeText } from '../admin/field.schemas.js';
import { ImportError } from './importError.js';
import { IMPORT_FIELDS, REQUIRED_IMPORT_FIELDS, type ImportField } from './importRow.schemas.js';

const MAX_ROW_COUNT = 20_000;
const DELIMITERS = [',', ';', '\t', '|'];

/** The header may follow a title and empty rows. */
const HEADER_SEARCH_ROW_COUNT = 50;

/** Digits with at most a short unit, such as "60 %RH". */
const NUMERIC_CELL = /^\P{L}*\p{Nd}\P{L}*\p{L}{0,3}$/u;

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

/** Ignores case, separators and the expected units. "Temp min (°F)" stays unknown. */
function normalizeHeading(heading: string): string {
  return normalizeText(heading)
    .toLowerCase()
    .replace(/[([](°?c|%|min)[)\]]$/, '')
    .replace(/[\s_.-]/g, '');
}

function findField(heading: string): ImportField | undefined {
  const normalizedHeading = normalizeHeading(heading);
  return IMPORT_FIELDS.find(field => field.toLowerCase() === normalizedHeading);
}

/**
 * Returns the delimiter and the row that give the most known columns. A title row or decimal
 * commas would mislead a guess by cell counts.
 */
function findHeader(text: string): { delimiter: string; headerIndex: number } {
  const candidates = DELIMITERS.flatMap(delimiter =>
    Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT }).data.map(
      (row, headerIndex) => ({ delimiter, headerIndex, fieldCount: row.filter(findField).length })
    )
  );
  const [header] = candidates.sort((first, second) => second.fieldCount - first.fieldCount);
  if (header?.fieldCount) return header;
  const columnNames = REQUIRED_IMPORT_FIELDS.map(convertToSnakeCase).join(', ');
  throw new ImportError([`The file has no header row with the columns ${columnNames}.`]);
}

function listHeaderErrors(headings: string[]): string[] {
  const fields = headings.map(findField);
  const missingFields = REQUIRED_IMPORT_FIELDS.filter(field => !fields.includes(field));
  const repeatedFields = IMPORT_FIELDS.filter(
    field => fields.indexOf(field) !== fields.lastIndexOf(field)
  );
  return [
    ...missingFields.map(field => `The column ${convertToSnakeCase(field)} is missing`),
    ...repeatedFields.map(field => `The column ${convertToSnakeCase(field)} occurs more than once`),
  ];
}

/**
 * An unknown column of text is a remark. One of numbers may be a misspelt hum_max, and to ignore it
 * would leave humidity unmonitored.
 */
function listUnknownColumnErrors(
  headings: string[],
  rows: string[][],
  ignoredColumns: string[]
): string[] {
  const ignoredHeadings = ignoredColumns.map(normalizeHeading);
  const hasNumber = (index: number): boolean =>
    rows.some(row => NUMERIC_CELL.test(row[index] ?? ''));
  return headings
    .filter((heading, index) => isUnknownHeading(heading) && hasNumber(index))
    .filter(heading => !ignoredHeadings.includes(normalizeHeading(heading)))
    .map(
      heading =>
        `The column ${JSON.stringify(heading)} is unknown and holds numbers. Correct its name, or pass it to --ignore-column`
    );
}

function isUnknownHeading(heading: string): boolean {
  return !isBlank(heading) && !findField(heading);
}

function isBlank(cell = ''): boolean {
  return normalizeText(cell) === '';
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
