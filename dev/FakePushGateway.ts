import type {
  ChannelNames,
  NotificationPermission,
  PushData,
  PushDeviceInfo,
  PushGateway,
  PushMessage,
  PushPresentation,
} from '~/common/services/PushGateway';
import type { Unsubscribe } from '~/common/services/Unsubscribe';

/** A gateway that its caller scripts. `api/fixtures/pushes` has the messages. */
export class FakePushGateway implements PushGateway {
  permission: NotificationPermission = 'granted';
  /** Null makes `register` reject. */
  token: string | null = 'fake-push-token';
  channelNames: ChannelNames | null = null;
  /** The notifications that the phone lists. */
  notifications: PushData[] = [];
  permissionRequestCount = 0;
  settingsOpenCount = 0;

  private launchData: PushData | null = null;
  private listeners: {
    message?: (message: PushMessage) => void;
    open?: (data: PushData) => void;
    token?: (token: string) => void;
  } = {};

  /** Delivers a push, and resolves to the way in which the app has it presented. */
  async emitMessage(data: PushData): Promise<PushPresentation> {
    const presentation = await new Promise<PushPresentation>(present => {
      if (this.listeners.message) this.listeners.message({ data, present });
      else present('normal');
    });
    if (presentation !== 'hidden') this.notifications.push(data);
    return presentation;
  }

  /** Presses a notification. Before the launch, this is a cold start. */
  openNotification(data: PushData): void {
    if (this.listeners.open) this.listeners.open(data);
    else this.launchData = data;
  }

  changeToken(token: string): void {
    this.token = token;
    this.listeners.token?.(token);
  }

  // The members below are properties because sagas pass them on unbound.

  configureChannels = async (names: ChannelNames): Promise<void> => {
    this.channelNames = names;
  };

  requestPermission = async (): Promise<void> => {
    this.permissionRequestCount += 1;
  };

  getPermission = async (): Promise<NotificationPermission> => this.permission;

  openSettings = async (): Promise<void> => {
    this.settingsOpenCount += 1;
  };

  register = async (): Promise<string> => {
    if (this.token === null) throw new Error('The push provider is unavailable');
    this.changeToken(this.token);
    return this.token;
  };

  getDeviceInfo = async (): Promise<PushDeviceInfo> => ({
    platform: 'android',
    allowsCriticalAlerts: false,
    apnsEnvironment: 'production',
  });

  onTokenChange = (listener: (token: string) => void): Unsubscribe => {
    this.listeners.token = listener;
    return () => delete this.listeners.token;
  };

  onMessage = (listener: (message: PushMessage) => void): Unsubscribe => {
    this.listeners.message = listener;
    return () => delete this.listeners.message;
  };

  onOpen = (listener: (data: PushData) => void): Unsubscribe => {
    this.listeners.open = listener;
    if (this.launchData) listener(this.launchData);
    this.launchData = null;
    return () => delete this.listeners.open;
  };

  dismiss = async (isMatch: (data: PushData) => boolean): Promise<void> => {
    this.notifications = this.notifications.filter(data => !isMatch(data));
  };

  dismissAll = async (): Promise<void> => {
    this.notifications = [];
  };
}
