import { generateKeyPairSync } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import type { ProviderReply } from '../../../dev/pushMocks/mockProvider.js';
import { createMockEndpoints } from '../../../dev/pushMocks/createMockEndpoints.js';
import { createFcmSender } from '../../../src/modules/push/fcmSender.js';
import { ALERT_FACTS, createPush, EXPECTED_PUSH } from '../../support/pushFixtures.js';
import { useTestProviders } from '../../support/pushProviders.js';

const providers = useTestProviders();

async function sendPush(reply: ProviderReply | Promise<ProviderReply>, push = createPush()) {
  providers.mocks.fcm.getReply = () => reply;
  return (await providers.createSender()).send(push);
}

function getSentBody() {
  return JSON.parse(providers.mocks.fcm.requests[0]?.body ?? '');
}

function createErrorReply(status: number, errorCode: string, message = errorCode, field?: string) {
  const details = [
    { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode },
    ...(field
      ? [{ '@type': 'type.googleapis.com/google.rpc.BadRequest', fieldViolations: [{ field }] }]
      : []),
  ];
  return { status, body: { error: { code: status, message, details } } };
}

describe('FCM request', () => {
  it('Acceptance check 4: a closed Android app gets a high-priority data message on the alarm channel', async () => {
    expect(await sendPush({ status: 200 })).toEqual({ status: 'sent' });
    expect(getSentBody()).toEqual({
      message: {
        token: 'token-1',
        android: { priority: 'HIGH', ttl: '14400s' },
        data: {
          title: EXPECTED_PUSH.title,
          message: EXPECTED_PUSH.body,
          channelId: 'alarms-v1',
          tag: ALERT_FACTS.id,
          body: JSON.stringify(EXPECTED_PUSH.data),
        },
      },
    });
  });

  it("goes to the service account's project", async () => {
    await sendPush({ status: 200 });
    expect(providers.mocks.fcm.requests[0]?.path).toBe('/v1/projects/frostline-test/messages:send');
  });

  it('puts a warning on the ordinary channel', async () => {
    await sendPush({ status: 200 }, createPush({}, { severity: 'warning' }));
    expect(getSentBody().message.data.channelId).toBe('warnings-v1');
  });

  it('shares one access token between concurrent and later pushes', async () => {
    const sender = await providers.createSender();
    await Promise.all([sender.send(createPush()), sender.send(createPush())]);
    await sender.send(createPush());
    expect(providers.mocks.fcm.tokenRequestCount).toBe(1);
  });
});

describe('FCM errors', () => {
  const invalidTokenMessage = 'The registration token is not a valid FCM registration token';

  it.each([
    ['404 UNREGISTERED', 'invalid_token', createErrorReply(404, 'UNREGISTERED')],
    [
      '400 whose message names the token',
      'invalid_token',
      createErrorReply(400, 'INVALID_ARGUMENT', invalidTokenMessage),
    ],
    [
      '400 whose field is the token',
      'invalid_token',
      createErrorReply(400, 'INVALID_ARGUMENT', 'Invalid argument', 'message.token'),
    ],
    [
      '400 about the payload',
      'configuration_error',
      createErrorReply(400, 'INVALID_ARGUMENT', 'Message is too big', 'message'),
    ],
    ['401 about the access token', 'temporary_error', { status: 401 }],
    [
      '401 about other credentials',
      'configuration_error',
      createErrorReply(401, 'THIRD_PARTY_AUTH_ERROR'),
    ],
    ['403', 'configuration_error', createErrorReply(403, 'SENDER_ID_MISMATCH')],
    [
      '404 of an unknown project',
      'configuration_error',
      { status: 404, body: { error: { message: 'Not found' } } },
    ],
    ['429', 'temporary_error', createErrorReply(429, 'QUOTA_EXCEEDED')],
    ['500', 'temporary_error', createErrorReply(500, 'INTERNAL')],
    ['502 in HTML', 'temporary_error', { status: 502, body: '<!DOCTYPE html>' }],
    ['503', 'temporary_error', createErrorReply(503, 'UNAVAILABLE')],
  ])('classifies %s as %s', async (_name, status, reply) => {
    expect(await sendPush(reply)).toMatchObject({
      status,
      detail: expect.stringMatching(`^${reply.status} `),
    });
  });

  it('requests a new access token after FCM has refused one', async () => {
    const { fcm } = providers.mocks;
    const sender = await providers.createSender();
    fcm.getReply = () => ({ status: fcm.tokenRequestCount === 1 ? 401 : 200 });
    await sender.send(createPush());
    expect(await sender.send(createPush())).toEqual({ status: 'sent' });
  });

  it('passes on Retry-After', async () => {
    const reply = { ...createErrorReply(503, 'UNAVAILABLE'), headers: { 'retry-after': '90' } };
    expect((await sendPush(reply)).retryAfterSeconds).toBe(90);
  });

  it('asks for 60 s after a 429 without Retry-After', async () => {
    expect((await sendPush(createErrorReply(429, 'QUOTA_EXCEEDED'))).retryAfterSeconds).toBe(60);
  });

  it('abandons a request that hangs, as a temporary error', async () => {
    expect(await sendPush(new Promise(() => undefined))).toMatchObject({
      status: 'temporary_error',
      detail: expect.stringContaining('timeout'),
    });
  });

  it('classifies a key that Google refuses as a configuration error', async () => {
    const { fcm, addresses } = providers.mocks;
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
    const private_key = privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
    const { fcmFetch } = createMockEndpoints(addresses);
    const sender = createFcmSender({ ...fcm.serviceAccount, private_key }, fcmFetch);
    expect(await sender.send(createPush())).toMatchObject({
      status: 'configuration_error',
      detail: expect.stringContaining('invalid_grant'),
    });
  });

  it('leaves the retry of a failed token request to the queue', async () => {
    let requestCount = 0;
    const sender = createFcmSender(providers.mocks.fcm.serviceAccount, async () => {
      requestCount++;
      return Response.json({}, { status: 503 });
    });
    const { status } = await sender.send(createPush());
    expect({ status, requestCount }).toEqual({ status: 'temporary_error', requestCount: 1 });
  });
});
