import Papa from 'papaparse';
import { convertToSnakeCase } from '../../database/snakeCaseNamingStrategy.js';
import { isBlank, normalizeText } from '../admin/field.schemas.js';
import { ImportError } from './importError.js';
import { IMPORT_FIELDS, REQUIRED_IMPORT_FIELDS, type ImportField } from './importRow.schemas.js';

const DELIMITERS = [',', ';', '\t', '|'];

/** The header may follow a title and empty rows. */
const HEADER_SEARCH_ROW_COUNT = 50;

/** Digits with at most a short unit, such as "60 %RH". */
const NUMERIC_CELL = /^\P{L}*\p{Nd}\P{L}*\p{L}{0,3}$/u;

/** Ignores case, separators and the expected units. "Temp min (°F)" stays unknown. */
function normalizeHeading(heading: string): string {
  return normalizeText(heading)
    .toLowerCase()
    .replace(/[([](°?c|%|min)[)\]]$/, '')
    .replace(/[\s_.-]/g, '');
}

export function findField(heading: string): ImportField | undefined {
  const normalizedHeading = normalizeHeading(heading);
  return IMPORT_FIELDS.find(field => field.toLowerCase() === normalizedHeading);
}

/**
 * Returns the delimiter and the row that give the most known columns. A title row or decimal
 * commas would mislead a guess by cell counts.
 */
export function findHeader(text: string): { delimiter: string; headerIndex: number } {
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

export function listHeaderErrors(headings: string[]): string[] {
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
export function listUnknownColumnErrors(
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

export function isUnknownHeading(heading: string): boolean {
  return !isBlank(heading) && !findField(heading);
}
