import { z } from 'zod';

export const PROBLEM_STATUSES = {
  invalid_request: 400,
  invalid_credentials: 401,
  invalid_token: 401,
  account_disabled: 403,
  forbidden: 403,
  not_found: 404,
  duplicate_id: 409,
  sensor_not_normal: 409,
  payload_too_large: 413,
  too_many_readings: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ProblemCode = keyof typeof PROBLEM_STATUSES;

/** An RFC 9457 problem. Clients branch on `code`; `detail` is for developers. */
export const problemSchema = z
  .object({
    title: z.string(),
    status: z.int(),
    code: z.enum(Object.keys(PROBLEM_STATUSES) as ProblemCode[]),
    detail: z.string(),
    errors: z.array(z.object({ field: z.string(), message: z.string() })).optional(),
  })
  .meta({ id: 'Problem' });

export type Problem = z.output<typeof problemSchema>;

export class ProblemError extends Error {
  constructor(
    readonly code: ProblemCode,
    detail: string,
    readonly options: { errors?: Problem['errors']; retryAfterSeconds?: number } = {}
  ) {
    super(detail);
  }
}

export function createFieldProblem(
  errors: NonNullable<Problem['errors']>,
  code: ProblemCode = 'invalid_request'
): ProblemError {
  const detail = errors.map(({ field, message }) => `${field}: ${message}`).join('; ');
  return new ProblemError(code, detail, { errors });
}
