import { useRef } from 'react';

import { useIntegrations } from '@/hooks/useIntegrations';

import { TYPING_EXPIRY_MS } from './useTypingNames';

const TYPING_INTERVAL_MS = TYPING_EXPIRY_MS / 2;

/** Returns a function to call on each keystroke. It emits at most one typing event per TYPING_INTERVAL_MS. */
export function useTypingEmitter(roomId: string): () => void {
  const { realtimeClient } = useIntegrations();
  const lastEmitTimeMsRef = useRef(0);

  return () => {
    if (Date.now() - lastEmitTimeMsRef.current < TYPING_INTERVAL_MS) return;
    lastEmitTimeMsRef.current = Date.now();
    void realtimeClient.emitEvent('typing', { roomId });
  };
}
