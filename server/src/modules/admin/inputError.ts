import type { z } from 'zod';

export interface InputIssue {
  /** In camel case. The CLI shows it as an option, the import as a column. */
  field: string;
  value: unknown;
  message: string;
}

export class InputError extends Error {
  constructor(readonly issues: InputIssue[]) {
    super(issues.map(issue => formatIssue(issue.field, issue)).join('\n'));
  }
}

const MAX_QUOTED_LENGTH = 120;

export function formatIssue(label: string, { value, message }: InputIssue): string {
  if (value === undefined) return `${label}: ${message}`;
  return `${label} ${JSON.stringify(String(value).slice(0, MAX_QUOTED_LENGTH))}: ${message}`;
}

export function rejectInput(field: string, value: unknown, message: string): never {
  throw new InputError([{ field, value, message }]);
}

/** Throws an InputError with every invalid field. */
export function parseFields<Schema extends z.ZodObject>(
  schema: Schema,
  values: Record<string, unknown>
): z.output<Schema> {
  const result = schema.safeParse(values);
  if (result.success) return result.data;
  throw new InputError(
    result.error.issues.map(({ path: [key, index], message }) => {
      const field = String(key);
      const value = values[field];
      if (value === undefined) return { field, value, message: 'A value is required' };
      return { field, value: Array.isArray(value) ? value[Number(index)] : value, message };
    })
  );
}
