import { maintainAccount } from './account/accountEffects';
import { autosaveFanficDrafts, persistFanficDrafts } from './fanfic/fanficDraftEffects';
import { synchronizeGenJobs } from './genJobEffects';
import { applyLanguagePreference } from './languageEffects';
import { persistApiCache } from './network/apiCachePersistence';
import { monitorConnectivity } from './network/connectivityEffects';
import { maintainRealtimeConnection } from './network/realtimeEffects';
import { synchronizeNotifications } from './notificationEffects';
import { synchronizeOcList } from './oc-chat/ocEffects';
import { deliverOutbox } from './outbox/outboxEffects';
import { applyPartyEvents } from './party/partyEffects';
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
