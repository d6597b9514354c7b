import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { createRequestSlice } from '~/common/api/createRequestSlice';

import type { Mute, MuteKind } from './Mute';
import type { MutePeriod, MutePreset } from './mutePeriod';

/** The mutes that the server has. Changes that have not reached it are in the offline queue. */
export const serverMutesSlice = createRequestSlice<'serverMutes', Mute[]>('serverMutes');

interface MuteFormState {
  /** The kind whose duration the user is choosing. */
  kind: MuteKind | null;
  isSaving: boolean;
  hasSaveFailed: boolean;
}

const initialState: MuteFormState = { kind: null, isSaving: false, hasSaveFailed: false };

export const muteFormSlice = createSlice({
  name: 'muteForm',
  initialState,
  reducers: {
    muteFormOpened: (_state, action: PayloadAction<MuteKind>) => ({
      ...initialState,
      kind: action.payload,
    }),
    muteFormClosed: () => initialState,
    muteRequested(
      state,
      _action: PayloadAction<{ kind: MuteKind; duration: MutePreset | MutePeriod }>
    ) {
      state.isSaving = true;
    },
    /** The payload is the ids of the mutes. */
    muteCancelRequested(state, _action: PayloadAction<string[]>) {
      state.hasSaveFailed = false;
    },
    muteSaveFailed(state) {
      state.isSaving = false;
      state.hasSaveFailed = true;
    },
  },
  selectors: { selectMuteForm: state => state },
});

export const {
  muteFormOpened,
  muteFormClosed,
  muteRequested,
  muteCancelRequested,
  muteSaveFailed,
} = muteFormSlice.actions;
export const { selectMuteForm } = muteFormSlice.selectors;
