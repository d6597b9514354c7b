import { describe, expect, it } from 'vitest';
import { ALERT_FACTS, createPush, EXPECTED_PUSH } from '../../support/pushFixtures.js';
import { useTestProviders } from '../../support/pushProviders.js';

const providers = useTestProviders();
const iosPush = createPush({ platform: 'ios' });
const alert = { title: EXPECTED_PUSH.title, body: EXPECTED_PUSH.body };

async function sendPush(push = iosPush) {
  return (await providers.createSender()).send(push);
}

function getSentBody() {
  return JSON.parse(providers.mocks.apns.requests[0]?.body ?? '');
}

describe('APNs request', () => {
  it('Acceptance check 4: a closed iOS app with the permission gets a critical alert at full volume', async () => {
    await sendPush(createPush({ platform: 'ios', allowsCriticalAlerts: true }));
    expect(getSentBody()).toEqual({
      aps: {
        alert,
        sound: { critical: 1, name: 'alarm.wav', volume: 1 },
        'interruption-level': 'critical',
      },
      body: EXPECTED_PUSH.data,
    });
  });

  it('is time-sensitive, with the alarm sound, without the critical permission', async () => {
    await sendPush();
    expect(getSentBody().aps).toEqual({
      alert,
      sound: 'alarm.wav',
      'interruption-level': 'time-sensitive',
    });
  });

  it('gives a warning the default sound, even with the critical permission', async () => {
    await sendPush(
      createPush({ platform: 'ios', allowsCriticalAlerts: true }, { severity: 'warning' })
    );
    expect(getSentBody().aps).toMatchObject({ sound: 'default', 'interruption-level': 'active' });
  });

  it('has the headers of an immediate alert that collapses by alert id', async () => {
    expect(await sendPush()).toEqual({ status: 'sent' });
    expect(providers.mocks.apns.requests[0]?.headers).toMatchObject({
      ':method': 'POST',
      ':path': '/3/device/token-1',
      'apns-topic': 'com.example.frostline',
      'apns-push-type': 'alert',
      'apns-priority': '10',
      'apns-collapse-id': ALERT_FACTS.id,
      'apns-expiration': String(Date.parse('2027-01-10T16:00:00Z') / 1000),
    });
  });

  it('has the expiration 0 when it must not be stored', async () => {
    await sendPush({ ...createPush({ platform: 'ios' }), timeToLiveSeconds: 0 });
    expect(providers.mocks.apns.requests[0].headers['apns-expiration']).toBe('0');
  });

  it("goes to the sandbox for a development build's token", async () => {
    await sendPush(createPush({ platform: 'ios', apnsEnvironment: 'development' }));
    expect(providers.mocks.apnsSandbox.requests).toHaveLength(1);
    expect(providers.mocks.apns.requests).toEqual([]);
  });
});

describe('APNs errors', () => {
  const ERROR_REPLIES = [
    [410, 'Unregistered', 'invalid_token'],
    [410, 'ExpiredToken', 'invalid_token'],
    [400, 'BadDeviceToken', 'invalid_token'],
    [400, 'IdleTimeout', 'temporary_error'],
    [403, 'ExpiredProviderToken', 'temporary_error'],
    [429, 'TooManyRequests', 'temporary_error'],
    [500, 'InternalServerError', 'temporary_error'],
    [503, 'ServiceUnavailable', 'temporary_error'],
    [400, 'DeviceTokenNotForTopic', 'configuration_error'],
    [400, 'TopicDisallowed', 'configuration_error'],
    [403, 'InvalidProviderToken', 'configuration_error'],
    [413, 'PayloadTooLarge', 'configuration_error'],
  ] as const;

  it.each(ERROR_REPLIES)('classifies %i %s as %s', async (status, reason, expectedStatus) => {
    providers.mocks.apns.getReply = () => ({ status, body: { reason } });
    expect((await sendPush()).status).toBe(expectedStatus);
  });

  it.each(ERROR_REPLIES)('does not repeat the request after %i %s', async (status, reason) => {
    providers.mocks.apns.getReply = () => ({ status, body: { reason } });
    await sendPush();
    expect(providers.mocks.apns.requests).toHaveLength(1);
  });

  it('classifies a lost connection as a temporary error', async () => {
    const { apns } = providers.mocks;
    apns.getReply = () => new Promise(() => apns.destroyConnections());
    expect((await sendPush()).status).toBe('temporary_error');
  });

  it('opens a new connection after a request has timed out', async () => {
    const { apns } = providers.mocks;
    const sender = await providers.createSender();
    apns.getReply = () => new Promise(() => undefined);
    expect(await sender.send(iosPush)).toEqual({
      status: 'temporary_error',
      detail: 'apn write timeout',
    });

    apns.getReply = () => ({ status: 200 });
    expect(await sender.send(iosPush)).toEqual({ status: 'sent' });
    expect(apns.connectionCount).toBe(2);
  });
});
