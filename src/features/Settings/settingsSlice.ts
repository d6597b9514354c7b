import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_LANGUAGE, type Language } from '~/common/translations/languages';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: { language: DEFAULT_LANGUAGE },
  reducers: {
    languageChanged(state, action: PayloadAction<Language>) {
      state.language = action.payload;
    },
  },
  selectors: {
    selectLanguage: state => state.language,
  },
});

export const { languageChanged } = settingsSlice.actions;
export const { selectLanguage } = settingsSlice.selectors;
