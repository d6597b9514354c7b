import { createPrivateKey } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { parseSettings, type Config } from '../../config.js';
import { createApnsSender, type ApnsEndpoints } from './apnsSender.js';
import { createFcmSender, serviceAccountSchema } from './fcmSender.js';
import type { PushSender } from './pushSender.js';

const apnsSettingsSchema = z.object({
  APNS_KEY_FILE: z.string().min(1),
  APNS_KEY_ID: z.string().min(1),
  APNS_TEAM_ID: z.string().min(1),
  APNS_TOPIC: z.string().min(1),
});

export type PushSettings = Pick<
  Config,
  'FCM_SERVICE_ACCOUNT_FILE' | keyof z.output<typeof apnsSettingsSchema>
>;

/** Replaces the providers' hosts. */
export interface PushEndpoints {
  fcmFetch: typeof fetch;
  apns: ApnsEndpoints;
}

/** A parser's message can quote the secret, so the error states only the expected content. */
async function readCredentialFile<Credentials>(
  settingName: keyof PushSettings,
  path: string,
  expectedContent: string,
  parse: (text: string) => Credentials
): Promise<Credentials> {
  const text = await readFile(path, 'utf8').catch((error: Error) => {
    throw new Error(`${settingName} cannot be read: ${error.message}`);
  });
  try {
    return parse(text);
  } catch {
    throw new Error(`${settingName} (${path}) is not ${expectedContent}.`);
  }
}

function normalizePrivateKey(pem: string): string {
  return createPrivateKey(pem).export({ type: 'pkcs8', format: 'pem' }).toString();
}

async function loadFcmSender(
  settings: PushSettings,
  endpoints?: PushEndpoints
): Promise<PushSender | undefined> {
  if (!settings.FCM_SERVICE_ACCOUNT_FILE) return undefined;
  const account = await readCredentialFile(
    'FCM_SERVICE_ACCOUNT_FILE',
    settings.FCM_SERVICE_ACCOUNT_FILE,
    'a service account key in JSON, with project_id, client_email and private_key',
    text => {
      const fields = serviceAccountSchema.parse(JSON.parse(text));
      return { ...fields, private_key: normalizePrivateKey(fields.private_key) };
    }
  );
  return createFcmSender(account, endpoints?.fcmFetch);
}

async function loadApnsSender(
  { APNS_KEY_FILE, APNS_KEY_ID, APNS_TEAM_ID, APNS_TOPIC }: PushSettings,
  endpoints?: PushEndpoints
): Promise<PushSender | undefined> {
  const givenSettings = { APNS_KEY_FILE, APNS_KEY_ID, APNS_TEAM_ID, APNS_TOPIC };
  if (!Object.values(givenSettings).some(Boolean)) return undefined;
  const settings = parseSettings(apnsSettingsSchema, givenSettings);
  const key = await readCredentialFile(
    'APNS_KEY_FILE',
    settings.APNS_KEY_FILE,
    'an APNs signing key (.p8)',
    normalizePrivateKey
  );
  const { APNS_KEY_ID: keyId, APNS_TEAM_ID: teamId, APNS_TOPIC: topic } = settings;
  return createApnsSender({ key, keyId, teamId, topic }, endpoints?.apns);
}

/**
 * Builds the real senders, or returns undefined when neither provider is configured. It throws on
 * incomplete settings and invalid key files, and contacts no provider.
 */
export async function createPushSender(
  settings: PushSettings,
  endpoints?: PushEndpoints
): Promise<PushSender | undefined> {
  const senders = {
    android: await loadFcmSender(settings, endpoints),
    ios: await loadApnsSender(settings, endpoints),
  };
  if (!senders.android && !senders.ios) return undefined;

  return {
    async send(push) {
      const { platform } = push.device;
      const detail = `No push provider is configured for ${platform}.`;
      return senders[platform]?.send(push) ?? { status: 'configuration_error', detail };
    },
    close: async () => senders.ios?.close?.(),
  };
}
