import { setTimeout } from 'node:timers/promises';
import type { ProviderReply, ProviderRequest } from '../../../dev/pushMocks/mockProvider.js';
import { startPushMocks, type PushMocks } from '../../../dev/pushMocks/pushMocks.js';
import { startSmtpServer } from '../../support/smtpServer.js';

export type ProviderMode = 'accept' | 'fail' | 'hang';

const PUSH_LATENCY_MS = 100;

export interface AcceptedPush {
  deviceToken: string;
  alertId: string;
  acceptedAt: number;
}

function createPendingPromise() {
  return new Promise<never>(() => undefined);
}

function getAlertId({ body }: ProviderRequest): string {
  const { message, body: apnsData } = JSON.parse(body);
  return message ? message.data.tag : apnsData.alertId;
}

/** FCM, APNs and an SMTP server on loopback, which a test can make fail or hang. */
export class FaultyProviders {
  modes: Record<'fcm' | 'apns' | 'smtp', ProviderMode> = {
    fcm: 'accept',
    apns: 'accept',
    smtp: 'accept',
  };
  readonly acceptedPushes: AcceptedPush[] = [];
  readonly pushesInFlight = new Set<ProviderRequest>();
  smtpRequestCount = 0;
  pushMocks!: PushMocks;
  smtp!: Awaited<ReturnType<typeof startSmtpServer>>;

  async start() {
    this.pushMocks = await startPushMocks();
    for (const name of ['fcm', 'apns'] as const) {
      this.pushMocks[name].getReply = request => this.answerPush(this.modes[name], request);
    }
    this.smtp = await startSmtpServer({
      onMailFrom: (_address, _session, callback) => {
        this.smtpRequestCount++;
        if (this.modes.smtp === 'accept') callback();
        if (this.modes.smtp === 'fail') {
          callback(Object.assign(new Error('Local error'), { responseCode: 451 }));
        }
      },
    });
  }

  /** The pushes in flight are never accepted, as if their connection had broken in time. */
  dropPushesInFlight() {
    this.pushesInFlight.clear();
  }

  async stop() {
    await Promise.all([this.pushMocks.stop(), this.smtp.stop()]);
  }

  private async answerPush(mode: ProviderMode, request: ProviderRequest): Promise<ProviderReply> {
    if (mode === 'fail') return { status: 503, body: { reason: 'ServiceUnavailable' } };
    this.pushesInFlight.add(request);
    await (mode === 'hang' ? createPendingPromise() : setTimeout(PUSH_LATENCY_MS));
    if (!this.pushesInFlight.delete(request)) return createPendingPromise();
    const { deviceToken } = request;
    this.acceptedPushes.push({ deviceToken, alertId: getAlertId(request), acceptedAt: Date.now() });
    return { status: 200 };
  }
}
