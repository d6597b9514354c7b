import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { generate as generateCertificate } from 'selfsigned';
import type { PushSettings } from '../../src/modules/push/createPushSender.js';
import { APNS_KEY, APNS_KEY_ID, APNS_TEAM_ID, MockApnsServer } from './mockApnsServer.js';
import { MockFcmServer } from './mockFcmServer.js';

/** Plain JSON, so that it can be passed to a server in another process. */
export interface MockAddresses {
  fcmPort: number;
  apnsPort: number;
  apnsSandboxPort: number;
  certificate: string;
}

export interface PushMocks {
  fcm: MockFcmServer;
  apns: MockApnsServer;
  apnsSandbox: MockApnsServer;
  /** Environment variables that name newly generated key files. */
  settings: Required<PushSettings>;
  addresses: MockAddresses;
  stop(): Promise<void>;
}

export async function startPushMocks(): Promise<PushMocks> {
  const { private: key, cert } = await generateCertificate(undefined, {
    keyType: 'ec',
    algorithm: 'sha256',
    // Type 7 is an IP address.
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  const fcm = await new MockFcmServer().start();
  const apns = await new MockApnsServer({ key, cert }).start();
  const apnsSandbox = await new MockApnsServer({ key, cert }).start();

  const keyDirectory = await mkdtemp(join(tmpdir(), 'frostline-push-'));
  const settings = {
    FCM_SERVICE_ACCOUNT_FILE: join(keyDirectory, 'service-account.json'),
    APNS_KEY_FILE: join(keyDirectory, 'apns.p8'),
    APNS_KEY_ID,
    APNS_TEAM_ID,
    APNS_TOPIC: 'com.example.frostline',
  };
  await writeFile(settings.FCM_SERVICE_ACCOUNT_FILE, JSON.stringify(fcm.serviceAccount));
  await writeFile(settings.APNS_KEY_FILE, APNS_KEY);

  return {
    fcm,
    apns,
    apnsSandbox,
    settings,
    addresses: {
      fcmPort: fcm.port,
      apnsPort: apns.port,
      apnsSandboxPort: apnsSandbox.port,
      certificate: cert,
    },
    async stop() {
      await Promise.all([fcm.stop(), apns.stop(), apnsSandbox.stop()]);
      await rm(keyDirectory, { recursive: true });
    },
  };
}
