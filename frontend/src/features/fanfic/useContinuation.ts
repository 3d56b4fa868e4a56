import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { useAppDispatch } from '@/hooks/useAppStore';
import { useStreamedText } from '@/hooks/useStreamedText';
import { isApiError, type ApiError } from '@/integrations/apiResult';
import { useContinueFanficMutation } from '@/services/fanfics';
import { useStopTextStreamMutation } from '@/services/textStreams';
import type { FanficDraft } from '@/store/fanfic/fanficDrafts';
import { syncDraft } from '@/store/fanfic/fanficDraftThunks';
import { playLightHaptic } from '@/utils/haptics';

import type { PageChannel } from './pageChannel';

const MAX_ATTEMPT_COUNT = 5;

/** missing_context: the cursor has no text before it, and the user gave no instruction. */
export type ContinuationError = ApiError | { code: 'missing_context' };

export type Continuation = ReturnType<typeof useContinuation>;

/** Requests continuations and keeps their attempts. The editor page owns the pending range. */
export function useContinuation(draft: FanficDraft, channel: PageChannel) {
  const dispatch = useAppDispatch();
  const [continueFanfic] = useContinueFanficMutation();
  const [stopTextStream, stopResult] = useStopTextStreamMutation();
  const httpRequestRef = useRef<{ abort(): void }>(null);
  const [activeRequestId, setActiveRequestId] = useState<string | null>(null);
  const [instruction, setInstruction] = useState('');
  const [error, setError] = useState<ContinuationError | null>(null);
  const [attempts, setAttempts] = useState(draft.pendingContinuation ? [draft.pendingContinuation.text] : []);
  const [attemptIndex, setAttemptIndex] = useState(0);
  // True until the page reports the first attempt, which gives the draft its pendingContinuation.
  const [hasUnreportedAttempt, setHasUnreportedAttempt] = useState(false);
  const streamedText = useStreamedText(activeRequestId);
  const isPending = draft.pendingContinuation !== null;

  /** Resolves with an empty string if there is nothing to insert. */
  async function fetchText(clientRequestId: string): Promise<string> {
    channel.sendCommand({ type: 'start-continuation' });
    const { precedingText } = (await channel.waitForEvent('continuation-started')).payload;
    if (!precedingText.trim() && !instruction.trim()) {
      setError({ code: 'missing_context' });
      return '';
    }
    // The server reads the title and the tags from the saved story.
    await dispatch(syncDraft(draft.id));
    const httpRequest = continueFanfic({ fanficId: draft.id, clientRequestId, precedingText, instruction });
    httpRequestRef.current = httpRequest;
    return (await httpRequest.unwrap()).text;
  }

  function addAttempt(text: string): void {
    const nextAttempts = [...(isPending ? attempts : []), text].slice(-MAX_ATTEMPT_COUNT);
    setAttempts(nextAttempts);
    setAttemptIndex(nextAttempts.length - 1);
    setHasUnreportedAttempt(!isPending);
    channel.sendCommand({ type: 'finish-continuation', payload: text });
    AccessibilityInfo.announceForAccessibility(text);
  }

  async function requestAttempt(): Promise<void> {
    const clientRequestId = randomUUID();
    Keyboard.dismiss();
    setError(null);
    setActiveRequestId(clientRequestId);
    const text = await fetchText(clientRequestId).catch((failure: unknown) => {
      // An aborted request is not an ApiError, and needs no message.
      if (isApiError(failure)) setError(failure);
    });
    if (text) addAttempt(text);
    else channel.sendCommand({ type: 'cancel-continuation' });
    setActiveRequestId(null);
  }

  async function stopRequest(): Promise<void> {
    if (!activeRequestId) return;
    const result = await stopTextStream(activeRequestId);
    // Without the server, the story would stay read-only until the request times out.
    if (result.error) httpRequestRef.current?.abort();
  }

  function selectAttempt(index: number): void {
    const text = attempts[index];
    if (text === undefined) return;
    setAttemptIndex(index);
    channel.sendCommand({ type: 'finish-continuation', payload: text });
  }

  function acceptAttempt(): void {
    playLightHaptic();
    setInstruction('');
    channel.sendCommand({ type: 'accept-continuation' });
  }

  function undoAttempt(): void {
    channel.sendCommand({ type: 'undo-continuation' });
  }

  useEffect(() => {
    if (streamedText) channel.sendCommand({ type: 'stream-continuation', payload: streamedText });
  }, [channel, streamedText]);

  useEffect(
    () =>
      channel.onEvent((event) => {
        if (event.type === 'story-change-scheduled') setError(null);
        if (event.type === 'story-changed' || event.type === 'story-limit-reached') setHasUnreportedAttempt(false);
      }),
    [channel],
  );

  const stopRequestOnUnmount = useEffectEvent(stopRequest);
  useEffect(() => () => void stopRequestOnUnmount(), []);

  return {
    isPending,
    isRequestActive: activeRequestId !== null || hasUnreportedAttempt,
    isStopping: stopResult.originalArgs === activeRequestId && !stopResult.isError,
    instruction,
    error,
    attemptIndex,
    attemptCount: attempts.length,
    setInstruction,
    requestAttempt,
    stopRequest,
    selectAttempt,
    acceptAttempt,
    undoAttempt,
    dismissError: () => setError(null),
  };
}
