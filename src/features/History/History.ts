import type { ApiSchema } from '~/common/api/ApiClient';

export type History = ApiSchema<'History'>;

export type Bucket = ApiSchema<'Bucket'>;

export type LimitPeriod = ApiSchema<'LimitPeriod'>;

export type Metric = 'temperature' | 'humidity';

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
