import { MockProblem, type ApiMock } from '../ApiMock';
import { createSessionFixture, DISABLED_EMAIL, MOCK_PASSWORD, USERS } from '../fixtures/users';

export function mockAuthRoutes(apiMock: ApiMock): void {
  const sessions = Object.values(USERS).map(createSessionFixture);

  apiMock.on('post', '/auth/login', ({ body }) => {
    if (body.email === DISABLED_EMAIL) throw new MockProblem(403, 'account_disabled');
    const session = sessions.find(({ user }) => user.email === body.email);
    if (!session || body.password !== MOCK_PASSWORD) {
      throw new MockProblem(401, 'invalid_credentials');
    }
    return session;
  });

  apiMock.on('post', '/auth/refresh', ({ body }) => {
    const session = sessions.find(({ refreshToken }) => refreshToken === body.refreshToken);
    if (!session) throw new MockProblem(401, 'invalid_token');
    return session;
  });

  apiMock.on('post', '/auth/logout', () => undefined);
  apiMock.on('post', '/auth/forgot', () => undefined);
}
