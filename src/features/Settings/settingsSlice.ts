import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_LANGUAGE, type Language } from '~/common/translations/languages';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: { language: DEFAULT_LANGUAGE, isRestored: false },
  reducers: {
    settingsRestored(state, action: PayloadAction<{ language: Language }>) {
      state.language = action.payload.language;
      state.isRestored = true;
    },
    languageChanged(state, action: PayloadAction<Language>) {
      state.language = action.payload;
    },
  },
  selectors: {
    selectLanguage: state => state.language,
    selectAreSettingsRestored: state => state.isRestored,
  },
});

export const { settingsRestored, languageChanged } = settingsSlice.actions;
export const { selectLanguage, selectAreSettingsRestored } = settingsSlice.selectors;
