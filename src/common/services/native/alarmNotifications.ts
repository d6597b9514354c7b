import { requireNativeModule } from 'expo';

/** Implemented in modules/alarm-notifications, for Android only. */
interface AlarmNotificationsModule {
  forwardForegroundPushes(): void;
}

/** Until this call, the module presents a push in the foreground as it does in the background. */
export function forwardForegroundPushes(): void {
  requireNativeModule<AlarmNotificationsModule>('AlarmNotifications').forwardForegroundPushes();
}
