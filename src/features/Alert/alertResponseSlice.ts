import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ResponseKind } from './alertResponses';

export interface AlertResponse {
  kind: ResponseKind;
  alertId: string;
  note?: string;
}

interface AlertResponseState {
  /** The latest response, until it is in the offline queue. */
  unsaved: (AlertResponse & { hasFailed: boolean }) | null;
  /** The alert whose note editor is open. */
  editedAlertId: string | null;
  /** By alert id. Closing the editor keeps its text. */
  noteDrafts: Record<string, string>;
}

const initialState: AlertResponseState = { unsaved: null, editedAlertId: null, noteDrafts: {} };

export const alertResponseSlice = createSlice({
  name: 'alertResponse',
  initialState,
  reducers: {
    noteEditorOpened(state, action: PayloadAction<string>) {
      state.editedAlertId = action.payload;
    },
    noteEditorClosed(state, { payload }: PayloadAction<{ alertId: string; draft: string }>) {
      state.editedAlertId = null;
      state.noteDrafts[payload.alertId] = payload.draft;
    },
    responseSubmitted(state, action: PayloadAction<AlertResponse>) {
      state.unsaved = { ...action.payload, hasFailed: false };
    },
    responseSaved(state, { payload }: PayloadAction<AlertResponse>) {
      state.unsaved = null;
      if (payload.kind !== 'note') return;
      state.editedAlertId = null;
      delete state.noteDrafts[payload.alertId];
    },
    responseSaveFailed(state, action: PayloadAction<AlertResponse>) {
      state.unsaved = { ...action.payload, hasFailed: true };
    },
  },
  selectors: {
    selectUnsavedResponse: (state, alertId: string) =>
      state.unsaved?.alertId === alertId ? state.unsaved : null,
    selectIsEditingNote: (state, alertId: string) => state.editedAlertId === alertId,
    selectNoteDraft: (state, alertId: string) => state.noteDrafts[alertId] ?? '',
  },
});

export const {
  noteEditorOpened,
  noteEditorClosed,
  responseSubmitted,
  responseSaved,
  responseSaveFailed,
} = alertResponseSlice.actions;
export const { selectUnsavedResponse, selectIsEditingNote, selectNoteDraft } =
  alertResponseSlice.selectors;
