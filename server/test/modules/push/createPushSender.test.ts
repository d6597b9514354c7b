import { describe, expect, it } from 'vitest';
import { createPushSender } from '../../../src/modules/push/createPushSender.js';
import { createPush } from '../../support/pushFixtures.js';
import { useTestProviders } from '../../support/pushProviders.js';

const providers = useTestProviders();

describe('createPushSender', () => {
  it('returns undefined when neither provider is configured', async () => {
    expect(await createPushSender({})).toBeUndefined();
  });

  it('names the missing APNs setting', async () => {
    const settings = { ...providers.mocks.settings, APNS_TOPIC: undefined };
    await expect(providers.createSender(settings)).rejects.toThrow('APNS_TOPIC');
  });

  it('names the setting whose file is missing', async () => {
    const FCM_SERVICE_ACCOUNT_FILE = `${providers.mocks.settings.APNS_KEY_FILE}.missing`;
    await expect(providers.createSender({ FCM_SERVICE_ACCOUNT_FILE })).rejects.toThrow(
      'FCM_SERVICE_ACCOUNT_FILE cannot be read: ENOENT'
    );
  });

  it('refuses a file that is not a service account', async () => {
    const FCM_SERVICE_ACCOUNT_FILE = providers.mocks.settings.APNS_KEY_FILE;
    await expect(providers.createSender({ FCM_SERVICE_ACCOUNT_FILE })).rejects.toThrow(
      'is not a service account key'
    );
  });

  it('refuses a file that is not an APNs key', async () => {
    const { settings } = providers.mocks;
    const APNS_KEY_FILE = settings.FCM_SERVICE_ACCOUNT_FILE;
    await expect(providers.createSender({ ...settings, APNS_KEY_FILE })).rejects.toThrow(
      'is not an APNs signing key'
    );
  });

  it('reports a configuration error for a phone whose provider is not configured', async () => {
    const { FCM_SERVICE_ACCOUNT_FILE } = providers.mocks.settings;
    const sender = await providers.createSender({ FCM_SERVICE_ACCOUNT_FILE });
    expect(await sender.send(createPush({ platform: 'ios' }))).toEqual({
      status: 'configuration_error',
      detail: 'No push provider is configured for ios.',
    });
  });
});
