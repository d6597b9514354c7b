import type { ApiClient } from '~/common/api/ApiClient';
import { toApiError, type ApiError } from '~/common/api/ApiError';
import { createAuthenticatedApiClient, createPublicApiClient } from '~/common/api/createApiClient';
import type { Services } from '~/common/services/Services';

import { refreshSession } from './authApi';
import type { Session, SessionUser } from './Session';
import { writeStoredSession } from './sessionStorage';

interface SessionListeners {
  onRefreshed(user: SessionUser): void;
  onExpired(error: ApiError): void;
}

export interface SessionHandle {
  /** Bound to this session, so a late retry is never sent as the next user. */
  api: ApiClient;
  updateSession(changes: Partial<Session>): Promise<void>;
  /** Stops storing refreshed tokens, and returns the latest session. */
  close(): Session;
}

/** Keeps a session's tokens fresh, in memory and in the token storage. */
export function openSession(
  { httpTransport, tokenStorage }: Services,
  initialSession: Session,
  { onRefreshed, onExpired }: SessionListeners
): SessionHandle {
  const publicApi = createPublicApiClient(httpTransport);
  let session = initialSession;
  let isClosed = false;

  async function updateSession(changes: Partial<Session>): Promise<void> {
    session = { ...session, ...changes };
    if (!isClosed) await writeStoredSession(tokenStorage, { session, isSignOutPending: false });
  }

  async function refreshTokens(): Promise<void> {
    try {
      await updateSession(await refreshSession(publicApi, session.refreshToken));
      onRefreshed(session.user);
    } catch (caught) {
      const error = toApiError(caught);
      if (error.status === 401 || error.status === 403) onExpired(error);
      // The status belongs to the refresh. Callers must not take it as a refusal of their request.
      throw { ...error, status: null } satisfies ApiError;
    }
  }

  return {
    api: createAuthenticatedApiClient(httpTransport, {
      getAccessToken: () => session.accessToken,
      refreshTokens,
    }),
    updateSession,
    close: () => {
      isClosed = true;
      return session;
    },
  };
}
