import { OC_LIST_TAG, ocsApi } from '@/services/ocs';
import { onAppForeground } from '@/utils/subscriptions';

import type { StoreEffect } from '../types';

/** Refetches the last messages and unread counts when a proactive message may have arrived. */
export const synchronizeOcList: StoreEffect = ({ dispatch, integrations }) => {
  const invalidateOcList = () => dispatch(ocsApi.util.invalidateTags([OC_LIST_TAG]));

  return [
    integrations.realtimeClient.onEvent('proactive_message', invalidateOcList),
    // A suspended app receives no events.
    onAppForeground(invalidateOcList),
  ];
};
