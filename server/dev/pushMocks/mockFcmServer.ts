import { generateKeyPairSync } from 'node:crypto';
import { createServer, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import { MockProvider, writeReply, type ProviderReply } from './mockProvider.js';

const ACCESS_TOKEN = 'mock-access-token';
const CLIENT_EMAIL = 'sender@example.com';
const SIGNING_KEYS = generateKeyPairSync('rsa', { modulusLength: 2048 });

/** Serves Google's OAuth token endpoint and FCM's messages:send. It verifies the credentials. */
export class MockFcmServer extends MockProvider {
  tokenRequestCount = 0;

  /** The content of FCM_SERVICE_ACCOUNT_FILE. */
  readonly serviceAccount = {
    project_id: 'frostline-test',
    client_email: CLIENT_EMAIL,
    private_key: SIGNING_KEYS.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  };

  protected readonly server = createServer((request, response) => {
    this.handleRequest(request).then(
      reply => writeReply(response, reply),
      () => response.destroy()
    );
  });

  private async handleRequest(request: IncomingMessage): Promise<ProviderReply> {
    const { url: path = '', headers } = request;
    const body = await text(request);
    if (path === '/token') return this.issueAccessToken(new URLSearchParams(body));
    if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`) return { status: 401 };
    return this.receivePush({ path, headers, body, deviceToken: JSON.parse(body).message.token });
  }

  private async issueAccessToken(form: URLSearchParams): Promise<ProviderReply> {
    this.tokenRequestCount++;
    const assertion = await jwtVerify(form.get('assertion') ?? '', SIGNING_KEYS.publicKey, {
      issuer: CLIENT_EMAIL,
    }).catch(() => undefined);
    return assertion?.payload.scope === 'https://www.googleapis.com/auth/firebase.messaging'
      ? { status: 200, body: { access_token: ACCESS_TOKEN, expires_in: 3600 } }
      : { status: 400, body: { error: 'invalid_grant', error_description: 'Invalid JWT.' } };
  }
}
