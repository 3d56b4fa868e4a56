import { combineSlices } from '@reduxjs/toolkit';

import { api } from '@/services/api';

import { currentUserSlice } from './account/currentUser';
import { sessionSlice } from './account/session';
import { fanficDraftsSlice } from './fanfic/fanficDrafts';
import { formDraftsSlice } from './formDrafts';
import { connectivitySlice } from './network/connectivity';
import { breakReminderSlice } from './oc-chat/breakReminder';
import { ocRegenerationsSlice } from './oc-chat/ocRegenerations';
import { composerDraftsSlice } from './outbox/composerDrafts';
import { outboxSlice } from './outbox/outbox';
import { partyPersonasSlice } from './party/partyPersonas';
import { preferencesSlice } from './preferences';

export const rootReducer = combineSlices(
  api,
  breakReminderSlice,
  composerDraftsSlice,
  connectivitySlice,
  currentUserSlice,
  fanficDraftsSlice,
  formDraftsSlice,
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
  'formDrafts',
  'outbox',
  'partyPersonas',
  'preferences',
];
