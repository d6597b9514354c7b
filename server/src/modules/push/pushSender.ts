import type { PushData } from '../delivery/delivery.schemas.js';
import type { Device } from '../device/device.entity.js';

/** A request to a provider that takes longer is abandoned and retried. */
export const PUSH_TIMEOUT_MS = 10_000;

export interface Push {
  device: Pick<Device, 'token' | 'platform' | 'allowsCriticalAlerts' | 'apnsEnvironment'>;
  title: string;
  body: string;
  data: PushData;
  /** True for the loud alarm, false for an ordinary notification. */
  isAlarm: boolean;
  /** A push replaces the phone's earlier notification with the same tag. */
  tag: string;
  /** How long the provider keeps the push for a phone that is offline. */
  timeToLiveSeconds: number;
}

export interface PushResult {
  status: 'sent' | 'invalid_token' | 'temporary_error' | 'configuration_error';
  /** The provider's HTTP status and reason, or the network error. */
  detail?: string;
  retryAfterSeconds?: number;
}

export interface PushSender {
  /** Makes one attempt. A rejection counts as a temporary error. */
  send(push: Push): Promise<PushResult>;
  /** Closes connections that would keep the process alive. The server calls it when it stops. */
  close?(): Promise<void>;
}
