import { maintainAccount } from './accountEffects';
import { persistApiCache } from './apiCachePersistence';
import { monitorConnectivity } from './connectivityEffects';
import { autosaveFanficDrafts, persistFanficDrafts } from './fanficDraftEffects';
import { synchronizeGenJobs } from './genJobEffects';
import { applyLanguagePreference } from './languageEffects';
import { synchronizeNotifications } from './notificationEffects';
import { synchronizeOcList } from './ocEffects';
import { deliverOutbox } from './outboxEffects';
import { applyPartyEvents } from './partyEffects';
import { maintainRealtimeConnection } from './realtimeEffects';
import type { StoreEffect } from './types';

/** Run whether or not a user is signed in. */
export const DEVICE_EFFECTS: StoreEffect[] = [applyLanguagePreference, monitorConnectivity];

/** Run while a user is signed in. */
export const ACCOUNT_EFFECTS: StoreEffect[] = [
  maintainAccount,
  persistApiCache,
  persistFanficDrafts,
  autosaveFanficDrafts,
  synchronizeOcList,
  synchronizeGenJobs,
  synchronizeNotifications,
  applyPartyEvents,
  deliverOutbox,
  // Last, so that every event handler is registered before the socket connects.
  maintainRealtimeConnection,
];
