import type { TokenStorage } from '~/common/services/TokenStorage';

import type { Session } from './Session';

// The suffix is the format version.
const SESSION_KEY = 'session.v1';

export interface StoredSession {
  session: Session;
  /** The user has signed out, and the server has not been told yet. */
  isSignOutPending: boolean;
}

/** An unreadable session counts as none: the user signs in again. */
export async function readStoredSession(storage: TokenStorage): Promise<StoredSession | null> {
  try {
    return JSON.parse((await storage.getItem(SESSION_KEY)) ?? 'null');
  } catch (error) {
    console.warn(`Reading ${SESSION_KEY} failed`, error);
    return null;
  }
}

/** Never rejects: the session in memory stays valid until the app closes. */
export async function writeStoredSession(
  storage: TokenStorage,
  storedSession: StoredSession | null
): Promise<void> {
  try {
    if (storedSession) await storage.setItem(SESSION_KEY, JSON.stringify(storedSession));
    else await storage.removeItem(SESSION_KEY);
  } catch (error) {
    console.warn(`Writing ${SESSION_KEY} failed`, error);
  }
}
