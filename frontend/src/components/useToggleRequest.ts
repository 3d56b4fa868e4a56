import { useRef } from 'react';

import { playLightHaptic } from '@/utils/haptics';

import { useToast } from './overlays/useToast';

/** The press handler of an optimistic toggle. It ignores presses during a request, which a second one could overtake. */
export function useToggleRequest(sendRequest: () => Promise<unknown>): () => Promise<void> {
  const { showErrorToast } = useToast();
  const isPendingRef = useRef(false);

  return async () => {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    playLightHaptic();
    await sendRequest().catch(showErrorToast);
    isPendingRef.current = false;
  };
}
