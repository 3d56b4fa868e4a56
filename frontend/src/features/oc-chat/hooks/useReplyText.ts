import { useState } from 'react';

import { useStreamedText } from '@/hooks/useStreamedText';

type Reveal = { requestId: string; previousBody: string };

/**
 * Returns the stream of `activeRequestId`, or else the stored `body`. The last sentence of a reply arrives
 * together with its response, so the word-by-word reveal continues after the request has ended.
 */
export function useReplyText(body: string, activeRequestId: string | null): { text: string; isStreaming: boolean } {
  const [reveal, setReveal] = useState<Reveal | null>(null);
  const revealedText = useStreamedText(reveal?.requestId ?? null, reveal && !activeRequestId ? body : undefined);

  if (activeRequestId) {
    if (activeRequestId !== reveal?.requestId) setReveal({ requestId: activeRequestId, previousBody: body });
  } else if (reveal && (body === revealedText || body === reveal.previousBody)) {
    setReveal(null);
  }

  return reveal ? { text: revealedText, isStreaming: true } : { text: body, isStreaming: false };
}
