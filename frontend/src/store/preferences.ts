import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ColorScheme } from '@/constants/theme';
import type { Language } from '@/i18n';

/** Preferences belong to the device, not to an account. */
export type Preferences = { language: Language | 'system'; appearance: ColorScheme | 'system' };

const initialState: Preferences = { language: 'system', appearance: 'system' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({ ...state, ...payload }),
  },
  selectors: { selectPreferences: (state) => state },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const { selectPreferences } = preferencesSlice.selectors;
