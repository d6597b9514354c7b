import type { ApiSchema } from '../api/ApiClient';
import type { Unsubscribe } from './Unsubscribe';

export type PushData = ApiSchema<'PushData'>;
export type AlertPushData = ApiSchema<'AlertPushData'>;

/**
 * - `normal`: banner and sound.
 * - `alarm`: the alarm player sounds. iOS adds the banner and the push's own sound.
 * - `silent`: only in the notification list, for a warning while an alarm rings.
 * - `hidden`: dropped.
 */
export type PushPresentation = 'normal' | 'alarm' | 'silent' | 'hidden';

/** A push that arrives while the app is open. */
export interface PushMessage {
  data: PushData;
  /** Must be called within 3 s; after that the system drops the notification. */
  present(presentation: PushPresentation): void;
}

/** `silenced`: notifications are allowed, but the alarm channel or its sound is switched off. */
export type NotificationPermission = 'granted' | 'denied' | 'silenced';

/** The names that Android's settings show. */
export interface ChannelNames {
  alarms: string;
  warnings: string;
}

export type PushDeviceInfo = Required<
  Pick<ApiSchema<'DeviceRegistration'>, 'platform' | 'allowsCriticalAlerts' | 'apnsEnvironment'>
>;

export interface PushGateway {
  /** Creates or renames the channels. Call it before `register`. */
  configureChannels(names: ChannelNames): Promise<void>;
  requestPermission(): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  /** Resolves to the FCM or APNs token, whatever the permission. */
  register(): Promise<string>;
  getDeviceInfo(): Promise<PushDeviceInfo>;
  /** `register` also causes a call, with an unchanged token. */
  onTokenChange(listener: (token: string) => void): Unsubscribe;
  /** Takes one listener. Without it, every push is presented as `normal`. */
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  /** Also reports, once, a notification that was opened before the subscription. */
  onOpen(listener: (data: PushData) => void): Unsubscribe;
  /** Removes the matching notifications. On Android that stops their sound. */
  dismiss(isMatch: (data: PushData) => boolean): Promise<void>;
  dismissAll(): Promise<void>;
}
