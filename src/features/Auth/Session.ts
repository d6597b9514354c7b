import type { ApiSchema } from '~/common/api/ApiClient';

export type UserRole = ApiSchema<'User'>['role'];

/** The scope lists are left out: the server applies them, and the keychain holds about 2 KB. */
export type SessionUser = Pick<
  ApiSchema<'User'>,
  'id' | 'email' | 'displayName' | 'role' | 'customerId'
>;

export interface Session {
  accessToken: string;
  refreshToken: string;
  user: SessionUser;
  /** The push token that this session registered, to be unregistered at sign-out. */
  deviceToken?: string;
}
