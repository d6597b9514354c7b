import { once } from 'node:events';
import type { ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { describe, expect, it } from 'vitest';
import { startHttpServer, stopHttpServer } from '../../src/http/httpServer.js';

describe('stopHttpServer', () => {
  it('lets a request in progress finish', async () => {
    const server = await startHttpServer(
      express().use(() => {}),
      '127.0.0.1',
      0
    );
    const reply = fetch(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
    const [, response] = await once(server, 'request');

    const stopped = stopHttpServer(server);
    setImmediate(() => (response as ServerResponse).end('finished'));

    expect(await (await reply).text()).toBe('finished');
    await stopped;
  });
});
