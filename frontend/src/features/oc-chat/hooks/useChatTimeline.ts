import { useMemo } from 'react';

import { useAppSelector } from '@/hooks/useAppStore';
import { useChatGenJobs } from '@/hooks/useChatGenJobs';
import { useOutboxMessages } from '@/hooks/useOutboxMessages';
import type { OcMessageResponse } from '@/services/generated/schema';
import { selectRegeneration } from '@/store/oc-chat/ocRegenerations';
import { selectComposerDraft } from '@/store/outbox/composerDrafts';

import { buildChatTimeline, type ChatRow } from '../chatTimeline';

type ChatTimeline = {
  rows: ChatRow[];
  /** The clientRequestId of the request that is streaming a reply. */
  activeRequestId: string | undefined;
};

type PagingState = { isLoaded: boolean; hasOlderMessages: boolean };

/** `messages` are oldest first. */
export function useChatTimeline(
  ocId: string,
  messages: OcMessageResponse[],
  { isLoaded, hasOlderMessages }: PagingState,
): ChatTimeline {
  const outboxMessages = useOutboxMessages(ocId, messages);
  const genJobs = useChatGenJobs(ocId, hasOlderMessages ? messages[0]?.createdAt : undefined);
  const regeneration = useAppSelector((state) => selectRegeneration(state, ocId));
  const hasSupportCard = useAppSelector(
    (state) => selectComposerDraft(state, ocId).refusal?.code === 'self_harm_support',
  );
  const rows = useMemo(
    // A job's row would replace the loading or error state of the messages.
    () =>
      buildChatTimeline({ messages, outboxMessages, genJobs: isLoaded ? genJobs : [], regeneration, hasSupportCard }),
    [messages, outboxMessages, isLoaded, genJobs, regeneration, hasSupportCard],
  );
  const activeRequest = regeneration ?? outboxMessages.find(({ status }) => status === 'sending');

  return { rows, activeRequestId: activeRequest?.clientRequestId };
}
