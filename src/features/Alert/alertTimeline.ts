import type { Alert } from './Alert';

export type TimelineEntryType =
  'raised' | 'note' | 'acknowledged' | 'ended' | 'resolved' | Alert['events'][number]['type'];

export interface TimelineEntry {
  type: TimelineEntryType;
  at: string;
  userId?: string | null;
  userName?: string | null;
  note?: string;
  /** The entry is in the offline queue. */
  isPending?: boolean;
  /** For `sounded_again`: the number of consecutive reminders, of which `at` is the last. */
  repeatCount?: number;
}

function listEntries(alert: Alert): TimelineEntry[] {
  const entries: TimelineEntry[] = [{ type: 'raised', at: alert.startedAt }, ...alert.events];
  if (alert.acknowledgedAt) {
    entries.push({
      type: 'acknowledged',
      at: alert.acknowledgedAt,
      userId: alert.acknowledgedBy,
      userName: alert.acknowledgedByName,
      isPending: alert.isAcknowledgePending,
    });
  }
  for (const { createdAt, userId, userName, note, isPending } of alert.actions) {
    entries.push({ type: 'note', at: createdAt, userId, userName, note, isPending });
  }
  if (alert.endedAt && alert.endReason !== 'resolved_by_user') {
    entries.push({ type: 'ended', at: alert.endedAt });
  }
  if (alert.resolvedAt) {
    entries.push({
      type: 'resolved',
      at: alert.resolvedAt,
      userId: alert.resolvedBy,
      userName: alert.resolvedByName,
      isPending: alert.isResolvePending,
    });
  }
  return entries;
}

/** The alert's notes and events, oldest first, with consecutive reminders as one entry. */
export function buildAlertTimeline(alert: Alert): TimelineEntry[] {
  const timeline: TimelineEntry[] = [];
  for (const entry of listEntries(alert).sort((a, b) => Date.parse(a.at) - Date.parse(b.at))) {
    if (entry.type !== 'sounded_again') {
      timeline.push(entry);
      continue;
    }
    const previousReminder = timeline.at(-1)?.type === 'sounded_again' ? timeline.pop() : undefined;
    timeline.push({ ...entry, repeatCount: (previousReminder?.repeatCount ?? 0) + 1 });
  }
  return timeline;
}
