import type { DevicePlatform } from '../device/device.schemas.js';

/** One queue for each provider, so that a slow one blocks no other. */
export type QueueName = `push-${DevicePlatform}` | 'escalation-mail';

/** Times are ISO 8601 strings from the server's clock. */
export interface Job {
  userId: string;
  /** When the first attempt became due. */
  createdAt: string;
  /** When this attempt becomes due. */
  dueAt: string;
  /** Starts at 1. */
  attemptNumber: number;
}

/** One push to one device. A ring is one sounding of an alert, with its repeats and retries. */
export interface PushJob extends Job {
  reason: 'alert' | 'reminder' | 'test';
  /** Null for a test alarm. */
  alertId: string | null;
  ringId: string;
  deviceToken: string;
  /** True for an alert's alarm on iOS, where one sound cannot last 2 min. */
  isRepeated: boolean;
  /** 0 for the first push of a ring, then 1 to 3 for the iOS repeats. */
  repeatIndex: number;
}

export interface MailJob extends Job {
  reason: 'escalation';
  alertId: string;
}

export type DeliveryJob = PushJob | MailJob;

export interface QueuedJob {
  queueName: QueueName;
  job: DeliveryJob;
}

export function createFirstAttempt(userId: string, dueAt: Date): Job {
  return { userId, createdAt: dueAt.toISOString(), dueAt: dueAt.toISOString(), attemptNumber: 1 };
}
