import { combineSlices } from '@reduxjs/toolkit';

import { api } from '@/services/api';

import { connectivitySlice } from './connectivity';
import { currentUserSlice } from './currentUser';
import { fanficDraftsSlice } from './fanficDrafts';
import { partyPersonasSlice } from './partyPersonas';
import { preferencesSlice } from './preferences';
import { sessionSlice } from './session';

export const rootReducer = combineSlices(
  api,
  connectivitySlice,
  currentUserSlice,
  fanficDraftsSlice,
  partyPersonasSlice,
  preferencesSlice,
  sessionSlice,
);

export type RootState = ReturnType<typeof rootReducer>;

export const PERSISTED_SLICE_NAMES: (keyof RootState)[] = ['currentUser', 'partyPersonas', 'preferences'];
