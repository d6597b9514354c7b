import type { ApiSchema } from '~/common/api/ApiClient';

export type Mute = ApiSchema<'Mute'>;
export type MuteKind = ApiSchema<'MuteKind'>;

export const MUTE_KINDS = ['alarms', 'notifications'] as const satisfies MuteKind[];

export function getMuteKind(severity: ApiSchema<'AlertSeverity'>): MuteKind {
  return severity === 'warning' ? 'notifications' : 'alarms';
}

/** `time` is in epoch milliseconds. Both ends of the period are included. */
export function coversTime({ from, until }: Mute, time: number): boolean {
  return Date.parse(from) <= time && time <= Date.parse(until);
}
