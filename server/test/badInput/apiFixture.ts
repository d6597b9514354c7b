import { beforeAll, expect } from 'vitest';
import { RateLimit } from '../../src/modules/auth/rateLimit.entity.js';
import { User } from '../../src/modules/user/user.entity.js';
import { ROUTE_REQUESTS, type RequestInput } from '../scope/routeRequests.js';
import { createMuteBody, createTargets, type Target } from '../scope/scopeFixture.js';
import { PASSWORD_HASH } from '../support/accounts.js';
import { checkOffline } from '../support/checkOffline.js';
import { createDevice } from '../support/delivery.js';
import type { TestServer } from '../support/testServer.js';
import { encodeUrlValue } from './oddValues.js';
import type { Field, Operation } from './openApi.js';

/** Each value is as it is sent: percent-encoded in `path` and `query`, and JSON text in `body`. */
export type RequestFields = Record<Field['location'], Record<string, string>>;

export interface Reply {
  status: number;
  body: { errors?: { field: string }[] } | undefined;
}

export function encodeValue(location: Field['location'], value: unknown): string {
  return location === 'body' ? JSON.stringify(value) : encodeUrlValue(String(value));
}

function encodeFields(location: Field['location'], entries: Iterable<[string, unknown]>) {
  return Object.fromEntries(
    [...entries].map(([name, value]) => [name, encodeValue(location, value)])
  );
}

export function formatJsonObject(fields: Record<string, string>): string {
  return `{${Object.entries(fields).map(([name, json]) => `"${name}":${json}`)}}`;
}

/** Expects a status below 500 that openapi.json lists, and a body that fits its schema there. */
export function expectDocumentedReply(operation: Operation, { status, body }: Reply) {
  expect(status, JSON.stringify(body)).toBeLessThan(500);
  expect([...operation.responseValidators.keys()]).toContain(status);
  expect(operation.responseValidators.get(status)?.safeParse(body).error?.issues).toBeUndefined();
}

export function listErrorFields({ body }: Reply): string[] {
  return body?.errors?.map(error => error.field) ?? [];
}

/** A manager who owns one record of each kind, and sends requests that no client library would. */
export function useApiFixture(server: TestServer) {
  let target: Target;
  let user: User;

  beforeAll(async () => {
    target = (await createTargets(server)).ownRoom;
    const id = target.device.userId;
    await server.manager.update(User, id, {
      role: 'manager',
      scopeRoomIds: [],
      passwordHash: PASSWORD_HASH,
    });
    user = await server.manager.findOneByOrFail(User, { id });
    await checkOffline(server);
  });

  async function createInput(operationId: string): Promise<RequestInput> {
    if (operationId === 'createMute') return { body: createMuteBody(server) };
    if (operationId === 'requestTestAlarm') {
      return { body: { deviceToken: (await createDevice(server, user)).token } };
    }
    const routeRequest = ROUTE_REQUESTS[operationId];
    if (!routeRequest) throw new Error(`ROUTE_REQUESTS has no entry for ${operationId}.`);
    return routeRequest.createInput(target, user, server);
  }

  return {
    /** The fields of a request that succeeds. */
    async createValidFields({ operationId, path }: Operation): Promise<RequestFields> {
      // A 429 would keep the request from its service.
      if (path.startsWith('/auth/')) await server.manager.deleteAll(RateLimit);
      const { id, query, body = {} } = await createInput(operationId);
      return {
        path: id ? { id } : {},
        query: encodeFields('query', new URLSearchParams(query)),
        body: encodeFields('body', Object.entries(body)),
      };
    },

    async sendRequest(
      operation: Operation,
      fields: RequestFields,
      replacements: { headers?: Record<string, string>; body?: string } = {}
    ): Promise<Reply> {
      const isDevice = operation.authentication === 'deviceKey';
      const token = isDevice ? target.sensor.deviceKey : await server.createAccessToken(user);
      const path = operation.path.replace(/\{(\w+)\}/g, (_, name) => fields.path[name] ?? '');
      const query = Object.entries(fields.query).map(([name, value]) => `${name}=${value}`);
      const response = await fetch(`${server.url}${path}?${query.join('&')}`, {
        method: operation.method,
        headers: {
          authorization: `Bearer ${token}`,
          'content-type': 'application/json',
          ...replacements.headers,
        },
        body: operation.hasBody ? (replacements.body ?? formatJsonObject(fields.body)) : undefined,
      });
      const text = await response.text();
      return { status: response.status, body: text ? JSON.parse(text) : undefined };
    },
  };
}
