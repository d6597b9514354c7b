import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiError } from '~/common/api/ApiError';

interface PasswordResetState {
  status: 'idle' | 'sending' | 'sent';
  error: ApiError | null;
}

const initialState: PasswordResetState = { status: 'idle', error: null };

export const passwordResetSlice = createSlice({
  name: 'passwordReset',
  initialState,
  reducers: {
    passwordResetRequested(state, _action: PayloadAction<{ email: string }>) {
      state.status = 'sending';
      state.error = null;
    },
    passwordResetSent(state) {
      state.status = 'sent';
    },
    passwordResetFailed(state, action: PayloadAction<ApiError>) {
      state.status = 'idle';
      state.error = action.payload;
    },
    passwordResetCleared: () => initialState,
  },
  selectors: { selectPasswordReset: state => state },
});

export const {
  passwordResetRequested,
  passwordResetSent,
  passwordResetFailed,
  passwordResetCleared,
} = passwordResetSlice.actions;

export const { selectPasswordReset } = passwordResetSlice.selectors;
