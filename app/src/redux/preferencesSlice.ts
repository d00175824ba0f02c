import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '../i18n';
import type { ThemePreference } from '../theme';
import { signedOut } from './authSlice';

export interface PreferencesState {
  /** Null follows the system's language. */
  language: Language | null;
  theme: ThemePreference;
  isSpeechEnabled: boolean;
  selectedBusinessId: string | null;
  selectedOutletId: string | null;
}

const initialState: PreferencesState = {
  language: null,
  theme: 'system',
  isSpeechEnabled: true,
  selectedBusinessId: null,
  selectedOutletId: null,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    languageSelected(state, { payload }: PayloadAction<Language>) {
      state.language = payload;
    },
    themeSelected(state, { payload }: PayloadAction<ThemePreference>) {
      state.theme = payload;
    },
    speechToggled(state, { payload }: PayloadAction<boolean>) {
      state.isSpeechEnabled = payload;
    },
    businessSelected(state, { payload }: PayloadAction<string>) {
      state.selectedBusinessId = payload;
      state.selectedOutletId = null;
    },
    outletSelected(state, { payload }: PayloadAction<string | null>) {
      state.selectedOutletId = payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, (state) => {
      state.selectedBusinessId = null;
      state.selectedOutletId = null;
    });
  },
  selectors: {
    selectLanguage: (state) => state.language,
    selectThemePreference: (state) => state.theme,
    selectIsSpeechEnabled: (state) => state.isSpeechEnabled,
    selectSelectedOutletId: (state) => state.selectedOutletId,
  },
});

export const { businessSelected, languageSelected, outletSelected, speechToggled, themeSelected } =
  preferencesSlice.actions;
export const {
  selectIsSpeechEnabled,
  selectLanguage,
  selectSelectedOutletId,
  selectThemePreference,
} = preferencesSlice.selectors;
