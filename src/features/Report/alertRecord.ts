import { MINUTE_MS } from '~/common/constants/time';
import { formatDateTime } from '~/common/format/dates';
import { isolateText, joinWithDots } from '~/common/format/text';
import { i18n } from '~/common/translations/i18n';
import type { Language } from '~/common/translations/languages';

import type { Alert } from '../Alert/Alert';
import { buildAlertTimeline, type TimelineEntry } from '../Alert/alertTimeline';
import { formatTimelineEntry } from '../Alert/describeAlert';
import { getTranslator } from './reportFormat';

export interface AlertRecordEntry {
  at: string;
  /** Who did what. */
  title: string;
  note?: string;
}

/** A note that waited this long in the offline queue also states when the server received it. */
const LATE_NOTE_MS = 5 * MINUTE_MS;

/** Null for the start, the end and an automatic resolution, which the alert's own row shows. */
function formatAction(language: Language, alert: Alert, entry: TimelineEntry): string | null {
  const { type, userName } = entry;
  if (type === 'raised' || type === 'ended') return null;
  if (type !== 'note' && type !== 'acknowledged' && type !== 'resolved') {
    return formatTimelineEntry(language, alert, entry);
  }
  return userName
    ? getTranslator(language)(`alerts.${type}`, { name: isolateText(userName) })
    : null;
}

function formatDelivery(language: Language, alert: Alert, entry: TimelineEntry): string | null {
  if (entry.isPending) return i18n.t('waitingToSend', { lng: language, ns: 'alert' });
  const action = alert.actions.find(
    ({ createdAt, note }) => createdAt === entry.at && note === entry.note
  );
  if (!action || Date.parse(action.receivedAt) - Date.parse(action.createdAt) < LATE_NOTE_MS) {
    return null;
  }
  const time = formatDateTime(language, action.receivedAt);
  return getTranslator(language)('alerts.received', { time });
}

/** What people and the server did about an alert, oldest first. */
export function getAlertRecord(language: Language, alert: Alert): AlertRecordEntry[] {
  return buildAlertTimeline(alert).flatMap(entry => {
    const action = formatAction(language, alert, entry);
    if (action === null) return [];
    const title = joinWithDots([action, formatDelivery(language, alert, entry)]);
    return [{ at: entry.at, title, note: entry.note }];
  });
}

export function getAlertDurationMs({ startedAt, endedAt }: Alert, now: number): number {
  return (endedAt === null ? now : Date.parse(endedAt)) - Date.parse(startedAt);
}
