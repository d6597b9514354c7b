import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiError } from '~/common/api/ApiError';

import type { Credentials } from './authApi';
import type { SessionUser } from './Session';

interface AuthState {
  status: 'restoring' | 'signedOut' | 'signingIn' | 'signedIn' | 'signingOut';
  user: SessionUser | null;
  /** Why signing in failed, or why the server ended the previous session. */
  signInError: ApiError | null;
  isSignOutPending: boolean;
}

const initialState: AuthState = {
  status: 'restoring',
  user: null,
  signInError: null,
  isSignOutPending: false,
};

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    signInRequested(state, _action: PayloadAction<Credentials>) {
      state.status = 'signingIn';
      state.signInError = null;
    },
    signInFailed(state, action: PayloadAction<ApiError>) {
      state.status = 'signedOut';
      state.signInError = action.payload;
    },
    signInErrorDismissed(state) {
      state.signInError = null;
    },
    signedIn: (_state, action: PayloadAction<SessionUser>) => ({
      ...initialState,
      status: 'signedIn' as const,
      user: action.payload,
    }),
    userRefreshed(state, action: PayloadAction<SessionUser>) {
      state.user = action.payload;
    },
    signOutRequested(state) {
      state.status = 'signingOut';
    },
    /** The root reducer resets every user-specific slice on this action. */
    signedOut: (
      _state,
      action: PayloadAction<Partial<Pick<AuthState, 'signInError' | 'isSignOutPending'>>>
    ) => ({ ...initialState, ...action.payload, status: 'signedOut' as const }),
    pendingSignOutSent(state) {
      state.isSignOutPending = false;
    },
  },
  selectors: {
    selectAuth: state => state,
    selectAuthStatus: state => state.status,
    selectIsRestored: state => state.status !== 'restoring',
    selectUser: state => state.user,
    selectUserRole: state => state.user?.role,
    /** Managers and owners also get Subscriptions and Overview. */
    selectIsManagerOrOwner: state => state.user !== null && state.user.role !== 'operator',
  },
});

/** Dispatch it before registering the token, so that signing out always unregisters it. */
export const pushTokenObtained = createAction<string>('auth/pushTokenObtained');

/** The server refused the refresh token. */
export const sessionExpired = createAction<ApiError>('auth/sessionExpired');

export const {
  signInRequested,
  signInFailed,
  signInErrorDismissed,
  signedIn,
  userRefreshed,
  signOutRequested,
  signedOut,
  pendingSignOutSent,
} = authSlice.actions;

export const {
  selectAuth,
  selectAuthStatus,
  selectIsRestored,
  selectUser,
  selectUserRole,
  selectIsManagerOrOwner,
} = authSlice.selectors;
