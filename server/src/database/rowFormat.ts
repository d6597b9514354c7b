import type { Statement } from './runStatements.js';
import { convertToSnakeCase } from './snakeCaseNamingStrategy.js';

/** `time` is a timestamptz column whose JavaScript value is milliseconds since the epoch. */
type ColumnType = 'uuid' | 'text' | 'float8' | 'integer' | 'time';

export function buildEpochExpression(timeExpression: string): string {
  return `round(date_part('epoch', ${timeExpression}) * 1000)`;
}

/** Builds the SQL that reads and writes any number of rows of one shape in a single statement. */
export class RowFormat<Row> {
  private readonly columns: { field: keyof Row & string; name: string; type: ColumnType }[];

  /** The column names, for an INSERT. */
  readonly columnList: string;

  /** A FROM item with the alias `input`, which takes the result of `createParameters`. */
  readonly input: string;

  constructor(columnTypes: Record<keyof Row & string, ColumnType>) {
    const fields = Object.keys(columnTypes) as (keyof Row & string)[];
    this.columns = fields.map(field => ({
      field,
      name: convertToSnakeCase(field),
      type: columnTypes[field],
    }));
    this.columnList = this.columns.map(({ name }) => name).join(', ');
    const values = this.columns.map(({ name, type }, index) =>
      type === 'time'
        ? `to_timestamp(unnest($${index + 1}::float8[]) / 1000) AS ${name}`
        : `unnest($${index + 1}::${type}[]) AS ${name}`
    );
    this.input = `(SELECT ${values.join(', ')}) AS input`;
  }

  get columnCount(): number {
    return this.columns.length;
  }

  /** Returns a select list whose result rows are of type Row. */
  buildSelectList(tableAlias: string): string {
    const values = this.columns.map(({ field, name, type }) => {
      const column = `${tableAlias}.${name}`;
      return `${type === 'time' ? buildEpochExpression(column) : column} AS "${field}"`;
    });
    return values.join(', ');
  }

  /** Returns an UPDATE's assignments of these fields from `input`. */
  buildAssignments(fields: (keyof Row & string)[]): string {
    return fields
      .map(field => `${convertToSnakeCase(field)} = input.${convertToSnakeCase(field)}`)
      .join(', ');
  }

  /** Returns one array a column. */
  createParameters(rows: Row[]): unknown[] {
    return this.columns.map(({ field, type }) =>
      type === 'text'
        ? rows.map(row => row[field])
        : // Numbers and UUIDs need no escaping, which node-postgres would apply to each element.
          `{${rows.map(row => row[field] ?? 'NULL').join()}}`
    );
  }

  /** Returns the statement for a `text` that reads `input`, or none when `rows` is empty. */
  createStatements(text: string, rows: Row[], extraValues: unknown[] = []): Statement[] {
    if (rows.length === 0) return [];
    return [{ text, values: [...this.createParameters(rows), ...extraValues] }];
  }
}
