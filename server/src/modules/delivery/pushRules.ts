import { SECOND_MS } from '../../clock.js';
import type { AlertFacts } from './alertFacts.js';
import type { SkipReason } from './deliveryAttempt.entity.js';
import type { PushJob } from './jobs.js';

/** An iOS sound must be under 30 s, so four pushes make up the alarm's 2 min. */
const IOS_REPEAT_INTERVAL_MS = 30 * SECOND_MS;
const IOS_REPEAT_COUNT = 3;

export interface RecipientState {
  isMuted: boolean;
  /** When the alert was last opened on this device. */
  openedAt: Date | null;
  /** Whether a provider has accepted a push of the alert for this device. */
  hasBeenSent: boolean;
}

/** Returns why a due push of an alert is not sent, or undefined to send it. */
export function getSkipReason(
  job: PushJob,
  alert: AlertFacts,
  { isMuted, openedAt, hasBeenSent }: RecipientState
): SkipReason | undefined {
  const ringStartedAt = new Date(job.createdAt);
  if (isMuted) return 'muted';
  const hasNewerRing = alert.lastReminderAt !== null && alert.lastReminderAt > ringStartedAt;
  // A reminder is dropped when its alert ends, so it replaces the first push only once it is sent.
  if (hasNewerRing && (job.reason === 'reminder' || hasBeenSent)) return 'superseded';
  if (job.repeatIndex > 0) {
    if (openedAt && openedAt >= ringStartedAt) return 'opened';
    if (alert.status === 'acknowledged') return 'acknowledged';
    if (alert.status === 'resolved') return 'ended';
  }
  if (job.reason === 'reminder') {
    if (alert.endedAt) return 'ended';
    if (alert.acknowledgedAt && alert.acknowledgedAt >= ringStartedAt) return 'acknowledged';
  }
  return undefined;
}

/** Returns the repeat that follows a push sent at `sentAt`, or undefined after the last one. */
export function createNextRepeat(job: PushJob, sentAt: Date): PushJob | undefined {
  if (!job.isRepeated || job.repeatIndex === IOS_REPEAT_COUNT) return undefined;
  const dueAt = new Date(sentAt.getTime() + IOS_REPEAT_INTERVAL_MS).toISOString();
  return { ...job, dueAt, attemptNumber: 1, repeatIndex: job.repeatIndex + 1 };
}
