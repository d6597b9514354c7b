import { randomUUID } from 'node:crypto';
import { Device } from '../../src/modules/device/device.entity.js';
import { hashPassword } from '../../src/modules/auth/password.js';
import type { User } from '../../src/modules/user/user.entity.js';
import { createOrganisation, createUser } from './factories.js';
import type { TestServer } from './testServer.js';

export const PASSWORD = 'correct horse battery';

/** A manager of a new organisation, whose password is PASSWORD. */
export async function createAccount(server: TestServer, values: Partial<User> = {}) {
  const passwordHash = await hashPassword(PASSWORD);
  return createUser(server, await createOrganisation(server), { passwordHash, ...values });
}

export function postSignIn(server: TestServer, email: string, password = PASSWORD) {
  return server.createClient().post('/auth/login').send({ email, password });
}

export function postRefresh(server: TestServer, refreshToken: string) {
  return server.createClient().post('/auth/refresh').send({ refreshToken });
}

/** Returns the token of a new device of the user. */
export async function registerDevice(server: TestServer, user: { id: string }) {
  const token = randomUUID();
  await server.manager.insert(Device, {
    token,
    userId: user.id,
    platform: 'ios',
    locale: 'en',
    timeZone: 'UTC',
    allowsCriticalAlerts: false,
    apnsEnvironment: 'production',
    registeredAt: server.clock.now(),
  });
  return token;
}
