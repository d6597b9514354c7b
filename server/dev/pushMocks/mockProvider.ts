import { once } from 'node:events';
import type { IncomingHttpHeaders } from 'node:http';
import type { AddressInfo, Server, Socket } from 'node:net';

export interface ProviderRequest {
  path: string;
  headers: IncomingHttpHeaders;
  deviceToken: string;
  body: string;
}

export interface ProviderReply {
  status: number;
  headers?: Record<string, string>;
  /** An object is sent as JSON. */
  body?: object | string;
}

/** What the FCM and APNs mocks share: they listen on loopback and keep each push request. */
export abstract class MockProvider {
  readonly requests: ProviderRequest[] = [];
  connectionCount = 0;

  /** Replace it to fail, or to hang with a promise that stays pending. */
  getReply: (request: ProviderRequest) => ProviderReply | Promise<ProviderReply> = () => ({
    status: 200,
  });

  protected abstract readonly server: Server;
  private readonly sockets = new Set<Socket>();

  get port(): number {
    return (this.server.address() as AddressInfo).port;
  }

  async start(): Promise<this> {
    this.server.on('connection', socket => {
      this.connectionCount++;
      this.sockets.add(socket);
      socket.on('close', () => this.sockets.delete(socket));
    });
    // The backlog holds a burst of the server's 500 concurrent requests.
    await once(this.server.listen({ port: 0, host: '127.0.0.1', backlog: 2048 }), 'listening');
    return this;
  }

  destroyConnections(): void {
    for (const socket of this.sockets) socket.destroy();
  }

  async stop(): Promise<void> {
    this.destroyConnections();
    await new Promise(resolve => this.server.close(resolve));
  }

  protected async receivePush(request: ProviderRequest): Promise<ProviderReply> {
    this.requests.push(request);
    return this.getReply(request);
  }
}

interface ReplyStream {
  writeHead(status: number, headers: Record<string, string>): unknown;
  end(body: string): unknown;
}

export function writeReply(response: ReplyStream, reply: ProviderReply): void {
  const { status, headers, body = '' } = reply;
  response.writeHead(status, { 'content-type': 'application/json', ...headers });
  response.end(typeof body === 'string' ? body : JSON.stringify(body));
}
