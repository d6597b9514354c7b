import supertest from 'supertest';
import { hashPassword } from '../../src/modules/auth/password.js';
import type { User } from '../../src/modules/user/user.entity.js';
import { createOrganisation, createUser } from './factories.js';
import type { TestServer } from './testServer.js';

type Server = Pick<TestServer, 'url'>;

export const PASSWORD = 'correct horse battery';
export const PASSWORD_HASH = await hashPassword(PASSWORD);

/** A manager of a new organisation, whose password is PASSWORD. */
export async function createAccount(server: TestServer, values: Partial<User> = {}) {
  return createUser(server, await createOrganisation(server), {
    passwordHash: PASSWORD_HASH,
    ...values,
  });
}

export function postSignIn(server: Server, email: string, password = PASSWORD) {
  return supertest(server.url).post('/auth/login').send({ email, password });
}

export function postRefresh(server: Server, refreshToken: string) {
  return supertest(server.url).post('/auth/refresh').send({ refreshToken });
}

/** Returns the path and query of the password link in the text of an e-mail. */
export function getLinkPath(mailText = '') {
  const linkPath = /\/auth\/password\?\S+/.exec(mailText)?.[0];
  if (!linkPath) throw new Error(`The e-mail has no password link: ${mailText}`);
  return linkPath;
}

export function postNewPassword(server: Server, linkPath: string, password: string) {
  const token = new URL(linkPath, server.url).searchParams.get('token');
  return supertest(server.url).post('/auth/password').type('form').send({ token, password });
}
