import { useRef } from 'react';

import { playLightHaptic } from '@/utils/haptics';

import { useToast } from './overlays/useToast';

/**
 * The press handler of an optimistic toggle. It ignores presses during a request, which a second one could overtake.
 * In a recycled list row, `itemKey` keeps the request of the previous item from blocking the current one.
 */
export function useToggleRequest(sendRequest: () => Promise<unknown>, itemKey = ''): () => Promise<void> {
  const { showErrorToast } = useToast();
  const pendingKeysRef = useRef(new Set<string>());

  return async () => {
    if (pendingKeysRef.current.has(itemKey)) return;
    pendingKeysRef.current.add(itemKey);
    playLightHaptic();
    await sendRequest().catch(showErrorToast);
    pendingKeysRef.current.delete(itemKey);
  };
}
