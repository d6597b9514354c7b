import { MINUTE_MS } from '~/common/constants/time';
import type { AlertPushData, PushData } from '~/common/services/PushGateway';

export const RING_DURATION_MS = 2 * MINUTE_MS;

/** One sounding of an alarm. A test comes from the server or from the sound test in Settings. */
export type Ring = AlertPushData | { kind: 'test'; ringId: string };

export function isWarning(data: PushData): boolean {
  return data.kind === 'alert' && data.severity === 'warning';
}

/** The rings of one alert share a key, so that a reminder replaces the previous ring. */
export function getRingKey(ring: Ring): string {
  return ring.kind === 'alert' ? ring.alertId : ring.kind;
}

export function listAlertRings(rings: Ring[]): AlertPushData[] {
  return rings.filter(ring => ring.kind === 'alert');
}

export function listAlertIds(rings: Ring[]): string[] {
  return listAlertRings(rings).map(({ alertId }) => alertId);
}

function getUrgencyRank({ endedAt, severity }: AlertPushData): number {
  if (endedAt !== null) return 2;
  return severity === 'critical' ? 0 : 1;
}

/** Ongoing excursions, then sensors that are not reporting, then excursions that are over. */
export function sortByUrgency(rings: AlertPushData[]): AlertPushData[] {
  return [...rings].sort((first, second) => getUrgencyRank(first) - getUrgencyRank(second));
}
