import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useIntegrations } from './useIntegrations';

const WORD_INTERVAL_MS = 35;
// Each step also reveals this fraction of the remaining text, so that the display keeps up with a fast model.
const BACKLOG_RATIO_PER_STEP = 0.03;
// Japanese has no spaces, so each of its characters is one step.
const NEXT_WORD_PATTERN = /^\s*([\u3000-\u9fff]|[^\s\u3000-\u9fff]*)/;

function getNextRevealedLength(text: string, revealedLength: number): number {
  const startIndex = revealedLength + Math.floor((text.length - revealedLength) * BACKLOG_RATIO_PER_STEP);
  const [nextWord = ''] = NEXT_WORD_PATTERN.exec(text.slice(startIndex)) ?? [];
  return startIndex + nextWord.length;
}

/**
 * Returns the approved text of the request clientRequestId, revealed word by word.
 * Pass the request's result as `finalText` to continue revealing after it has returned.
 */
export function useStreamedText(clientRequestId: string | null, finalText?: string): string {
  const { realtimeClient } = useIntegrations();
  const isMotionReduced = useReducedMotion();
  const [stream, setStream] = useState({ clientRequestId, text: '', revealedLength: 0 });
  if (stream.clientRequestId !== clientRequestId) setStream({ clientRequestId, text: '', revealedLength: 0 });
  const text = finalText ?? stream.text;

  useEffect(() => {
    if (!clientRequestId) return;
    return realtimeClient.onEvent('text_progress', (event) => {
      if (event.clientRequestId === clientRequestId) setStream((current) => ({ ...current, text: event.text }));
    });
  }, [realtimeClient, clientRequestId]);

  useEffect(() => {
    if (stream.revealedLength >= text.length || isMotionReduced) return;
    const revealedLength = getNextRevealedLength(text, stream.revealedLength);
    const timeoutId = setTimeout(() => setStream((current) => ({ ...current, revealedLength })), WORD_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [text, stream.revealedLength, isMotionReduced]);

  return isMotionReduced ? text : text.slice(0, stream.revealedLength);
}
