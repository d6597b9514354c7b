import type { ApiSchema } from '~/common/api/ApiClient';

export type History = ApiSchema<'History'>;

export type Bucket = ApiSchema<'Bucket'>;

export type LimitPeriod = ApiSchema<'LimitPeriod'>;

export const METRICS = ['temperature', 'humidity'] as const;
export type Metric = (typeof METRICS)[number];

/** The server's limit for one history, and so for a chart and a report. */
export const MAX_PERIOD_DAYS = 366;

/** Epoch milliseconds. */
export interface Period {
  from: number;
  to: number;
}

export function parsePeriod({ from, to }: { from: string; to: string }): Period {
  return { from: Date.parse(from), to: Date.parse(to) };
}

export function serializePeriod({ from, to }: Period): { from: string; to: string } {
  return { from: new Date(from).toISOString(), to: new Date(to).toISOString() };
}
