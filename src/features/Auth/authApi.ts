import type { ApiClient, ApiRequest, ApiResponse } from '~/common/api/ApiClient';

import type { Session } from './Session';

export type Credentials = ApiRequest<'post', '/auth/login'>['body'];

function toSession({ user, ...tokens }: ApiResponse<'post', '/auth/login'>): Session {
  const { id, email, displayName, role, customerId } = user;
  return { ...tokens, user: { id, email, displayName, role, customerId } };
}

export async function createSession(api: ApiClient, credentials: Credentials): Promise<Session> {
  return toSession(await api.post('/auth/login', { body: credentials }));
}

export async function refreshSession(api: ApiClient, refreshToken: string): Promise<Session> {
  return toSession(await api.post('/auth/refresh', { body: { refreshToken } }));
}

/** Revokes the refresh token and unregisters the device. */
export async function revokeSession(api: ApiClient, session: Session): Promise<void> {
  const { refreshToken, deviceToken } = session;
  await api.post('/auth/logout', { body: { refreshToken, deviceToken } });
}

export async function requestPasswordReset(api: ApiClient, email: string): Promise<void> {
  await api.post('/auth/forgot', { body: { email } });
}
