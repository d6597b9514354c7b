function formatValue(value: unknown): string {
  if (value === null) return '-';
  if (value instanceof Date) return value.toISOString();
  if (Array.isArray(value)) return value.join(', ') || '-';
  return typeof value === 'object' ? JSON.stringify(value) : String(value);
}

function alignColumns(rows: string[][]): string {
  const widths: number[] = [];
  for (const row of rows) {
    row.forEach((cell, index) => (widths[index] = Math.max(widths[index] ?? 0, cell.length)));
  }
  return rows
    .map(row =>
      row
        .map((cell, index) => cell.padEnd(widths[index] ?? 0))
        .join('  ')
        .trimEnd()
    )
    .join('\n');
}

/** `columns` defaults to every field. */
export function formatTable(records: object[], columns?: string[]): string {
  if (!records[0]) return 'None.';
  const header = columns ?? Object.keys(records[0]);
  const rows = records.map(record => header.map(field => formatValue(Reflect.get(record, field))));
  return alignColumns([header, ...rows]);
}

/** A list is a table, and a record is one line a field. */
export function formatResult(result: object): string {
  if (Array.isArray(result)) return formatTable(result);
  return alignColumns(Object.entries(result).map(([field, value]) => [field, formatValue(value)]));
}
