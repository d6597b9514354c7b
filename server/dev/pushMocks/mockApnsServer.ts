import { generateKeyPairSync } from 'node:crypto';
import { createSecureServer, type Http2SecureServer, type Http2ServerRequest } from 'node:http2';
import { text } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import { MockProvider, writeReply, type ProviderReply } from './mockProvider.js';

export const APNS_KEY_ID = 'KEY1234567';
export const APNS_TEAM_ID = 'TEAM123456';

const SIGNING_KEYS = generateKeyPairSync('ec', { namedCurve: 'P-256' });

/** The content of APNS_KEY_FILE. */
export const APNS_KEY = SIGNING_KEYS.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();

/** Serves one APNs environment over HTTP/2 with TLS. It verifies the provider token. */
export class MockApnsServer extends MockProvider {
  protected readonly server: Http2SecureServer;

  constructor(tls: { key: string; cert: string }) {
    super();
    this.server = createSecureServer(tls, (request, response) => {
      this.handleRequest(request)
        .then(reply => writeReply(response, reply))
        .catch(() => response.destroy());
    });
  }

  private async handleRequest(request: Http2ServerRequest): Promise<ProviderReply> {
    const { url: path, headers } = request;
    const body = await text(request);
    const providerToken = await jwtVerify(
      headers.authorization?.replace('bearer ', '') ?? '',
      SIGNING_KEYS.publicKey,
      { issuer: APNS_TEAM_ID }
    ).catch(() => undefined);
    if (providerToken?.protectedHeader.kid !== APNS_KEY_ID) {
      return { status: 403, body: { reason: 'InvalidProviderToken' } };
    }
    return this.receivePush({ path, headers, body, deviceToken: path.replace('/3/device/', '') });
  }
}
