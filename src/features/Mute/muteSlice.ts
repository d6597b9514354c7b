import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiError } from '~/common/api/ApiError';
import {
  INITIAL_REQUEST_STATE,
  type RequestState,
  type TimestampedData,
} from '~/common/api/RequestState';

import type { Mute } from './Mute';

interface MuteState {
  /** The mutes that the server has. Pending changes are in the offline queue. */
  request: RequestState<Mute[]>;
}

const initialState: MuteState = { request: INITIAL_REQUEST_STATE };

export const muteSlice = createSlice({
  name: 'mute',
  initialState,
  reducers: {
    mutesRequested(state) {
      state.request.isLoading = true;
    },
    mutesReceived(state, action: PayloadAction<TimestampedData<Mute[]>>) {
      state.request = { ...action.payload, isLoading: false, error: null };
    },
    mutesFailed(state, action: PayloadAction<ApiError>) {
      state.request.isLoading = false;
      state.request.error = action.payload;
    },
  },
  selectors: { selectMuteRequest: state => state.request },
});

export const { mutesRequested, mutesReceived, mutesFailed } = muteSlice.actions;
export const { selectMuteRequest } = muteSlice.selectors;
