import { combineSlices } from '@reduxjs/toolkit';

import { api } from '@/services/api';

import { breakReminderSlice } from './breakReminder';
import { composerDraftsSlice } from './composerDrafts';
import { connectivitySlice } from './connectivity';
import { currentUserSlice } from './currentUser';
import { fanficDraftsSlice } from './fanficDrafts';
import { ocRegenerationsSlice } from './ocRegenerations';
import { outboxSlice } from './outbox';
import { partyPersonasSlice } from './partyPersonas';
import { preferencesSlice } from './preferences';
import { sessionSlice } from './session';

export const rootReducer = combineSlices(
  api,
  breakReminderSlice,
  composerDraftsSlice,
  connectivitySlice,
  currentUserSlice,
  fanficDraftsSlice,
  ocRegenerationsSlice,
  outboxSlice,
  partyPersonasSlice,
  preferencesSlice,
  sessionSlice,
);

export type RootState = ReturnType<typeof rootReducer>;

export const PERSISTED_SLICE_NAMES: (keyof RootState)[] = [
  'breakReminder',
  'composerDrafts',
  'currentUser',
  'outbox',
  'partyPersonas',
  'preferences',
];
