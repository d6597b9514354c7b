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

export interface FileRow {
  /** As the spreadsheet shows it: from 1, counting the header and empty rows. */
  rowNumber: number;
  /** The non-empty cells. */
  cells: Partial<Record<ImportField, string>>;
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

/** An unknown column is an error, because a misspelt hum_max would leave humidity unmonitored. */
function listHeaderErrors(headings: string[], ignoredColumns: string[]): string[] {
  const fields = headings.map(findField);
  const ignoredHeadings = ['', ...ignoredColumns].map(normalizeHeading);
  const unknownHeadings = headings.filter(
    heading => !findField(heading) && !ignoredHeadings.includes(normalizeHeading(heading))
  );
  const missingFields = REQUIRED_IMPORT_FIELDS.filter(field => !fields.includes(field));
  const repeatedFields = IMPORT_FIELDS.filter(
    field => fields.indexOf(field) !== fields.lastIndexOf(field)
  );
  return [
    ...missingFields.map(field => `The column ${convertToSnakeCase(field)} is missing`),
    ...repeatedFields.map(field => `The column ${convertToSnakeCase(field)} occurs more than once`),
    ...unknownHeadings.map(
      heading =>
        `The column ${JSON.stringify(heading)} is unknown. Correct its name, or pass it to --ignore-column`
    ),
  ];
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

export function parseSensorFile(bytes: Buffer, ignoredColumns: string[] = []): FileRow[] {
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

  const causes = [
    ...errors.map(({ row = 0, message }) => `Row ${row + 1}: ${message}`),
    ...listHeaderErrors(headings, ignoredColumns).map(cause => `Row ${headerIndex + 1}: ${cause}`),
    ...rows.flatMap(({ values, rowNumber }) =>
      listShapeErrors(headings, values).map(cause => `Row ${rowNumber}: ${cause}`)
    ),
  ];
  if (causes.length > 0) throw new ImportError(causes);
  if (rows.length === 0) throw new ImportError(['The file has no rows after its header.']);

  const fields = headings.map(findField);
  return rows.map(({ values, rowNumber }) => {
    const entries = values.map((value, index) => [fields[index], value] as const);
    return {
      rowNumber,
      cells: Object.fromEntries(entries.filter(([field, value]) => field && !isBlank(value))),
    };
  });
}
