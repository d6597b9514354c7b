import apn from '@parse/node-apn';
import { getUnixTime } from 'date-fns/getUnixTime';
import type { ApnsEnvironment } from '../device/device.schemas.js';
import { PUSH_TIMEOUT_MS, type Push, type PushResult, type PushSender } from './pushSender.js';

/** The app bundles this file. */
const ALARM_SOUND = 'alarm.wav';

export interface ApnsCredentials extends apn.ProviderToken {
  /** The app's bundle identifier. */
  topic: string;
}

/** Replaces Apple's host for one environment. */
export type ApnsEndpoints = Record<
  ApnsEnvironment,
  Pick<apn.ProviderOptions, 'address' | 'port' | 'ca'>
>;

function buildSoundFields({ isAlarm, device }: Push): object {
  if (!isAlarm) return { sound: 'default', 'interruption-level': 'active' };
  return device.allowsCriticalAlerts
    ? { sound: { critical: 1, name: ALARM_SOUND, volume: 1 }, 'interruption-level': 'critical' }
    : { sound: ALARM_SOUND, 'interruption-level': 'time-sensitive' };
}

/** With 0, APNs tries once and does not store the push. */
function getExpirationTime({ data, timeToLiveSeconds }: Push): number {
  return timeToLiveSeconds === 0 ? 0 : getUnixTime(data.sentAt) + timeToLiveSeconds;
}

function buildNotification(push: Push, topic: string): apn.Notification {
  return new apn.Notification({
    topic,
    pushType: 'alert',
    priority: 10,
    collapseId: push.tag,
    expiry: getExpirationTime(push),
    rawPayload: {
      aps: { alert: { title: push.title, body: push.body }, ...buildSoundFields(push) },
      // expo-notifications hands this object to the app as `content.data`.
      body: push.data,
    },
  });
}

function classifyFailure({ status, response, error }: apn.ResponseFailure): PushResult {
  // node-apn gives `error` for a network failure, a 500 and an expired provider token.
  if (!response) return { status: 'temporary_error', detail: error?.message };
  const detail = `${status} ${response.reason}`;
  if (status === 410 || response.reason === 'BadDeviceToken') {
    return { status: 'invalid_token', detail };
  }
  const isTemporary =
    status === 408 || status === 429 || Number(status) >= 500 || response.reason === 'IdleTimeout';
  return { status: isTemporary ? 'temporary_error' : 'configuration_error', detail };
}

export function createApnsSender(
  { topic, ...token }: ApnsCredentials,
  endpoints?: ApnsEndpoints
): PushSender {
  function createProvider(environment: ApnsEnvironment): apn.Provider {
    return new apn.Provider({
      token,
      production: environment === 'production',
      requestTimeout: PUSH_TIMEOUT_MS,
      // The queue retries with backoff; node-apn would retry at once.
      connectionRetryLimit: 0,
      ...endpoints?.[environment],
    });
  }

  const providers = {
    production: createProvider('production'),
    development: createProvider('development'),
  };

  return {
    async send(push) {
      const environment = push.device.apnsEnvironment;
      const provider = providers[environment];
      const { failed } = await provider.send(buildNotification(push, topic), push.device.token);
      const [failure] = failed;
      if (!failure) return { status: 'sent' };
      // node-apn keeps a connection that has stopped answering, and every retry would time out too.
      if (failure.status === undefined && providers[environment] === provider) {
        providers[environment] = createProvider(environment);
        void provider.shutdown();
      }
      return classifyFailure(failure);
    },
    async close() {
      await Promise.all(Object.values(providers).map(provider => provider.shutdown()));
    },
  };
}
