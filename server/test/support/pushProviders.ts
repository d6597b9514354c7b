import { afterEach, assert, beforeEach } from 'vitest';
import { createMockEndpoints } from '../../dev/pushMocks/createMockEndpoints.js';
import { startPushMocks, type PushMocks } from '../../dev/pushMocks/pushMocks.js';
import { createPushSender, type PushSettings } from '../../src/modules/push/createPushSender.js';
import type { PushSender } from '../../src/modules/push/pushSender.js';

class TestProviders {
  mocks!: PushMocks;
  readonly senders: PushSender[] = [];

  /** The real senders, pointed at the mocks. */
  async createSender(settings: PushSettings = this.mocks.settings) {
    const sender = await createPushSender(settings, createMockEndpoints(this.mocks.addresses));
    assert(sender, 'settings configure no provider');
    this.senders.push(sender);
    return sender;
  }
}

/** Runs new FCM and APNs mocks for each test. */
export function useTestProviders() {
  const providers = new TestProviders();
  beforeEach(async () => {
    providers.mocks = await startPushMocks();
  });
  afterEach(async () => {
    await providers.mocks.stop();
    await Promise.all(providers.senders.splice(0).map(sender => sender.close?.()));
  });
  return providers;
}
