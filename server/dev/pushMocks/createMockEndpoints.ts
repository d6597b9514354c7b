import type { PushEndpoints } from '../../src/modules/push/createPushSender.js';
import type { MockAddresses } from './pushMocks.js';

/** For `createPushSender(settings, endpoints)`: sends every request to the mocks on loopback. */
export function createMockEndpoints(addresses: MockAddresses): PushEndpoints {
  const { fcmPort, apnsPort, apnsSandboxPort, certificate } = addresses;
  const ca = [Buffer.from(certificate)];
  return {
    fcmFetch: (url, options) =>
      fetch(`http://127.0.0.1:${fcmPort}${new URL(String(url)).pathname}`, options),
    apns: {
      production: { address: `127.0.0.1:${apnsPort}`, port: apnsPort, ca },
      development: { address: `127.0.0.1:${apnsSandboxPort}`, port: apnsSandboxPort, ca },
    },
  };
}
