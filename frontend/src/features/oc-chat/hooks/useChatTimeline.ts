import { useMemo } from 'react';

import { useAppSelector } from '@/hooks/useAppStore';
import { useChatGenJobs } from '@/hooks/useChatGenJobs';
import { useOutboxMessages } from '@/hooks/useOutboxMessages';
import type { OcMessageResponse } from '@/services/generated/schema';
import { selectComposerDraft } from '@/store/composerDrafts';
import { selectRegeneration } from '@/store/ocRegenerations';

import { buildChatTimeline, type ChatRow } from '../chatTimeline';

type ChatTimeline = {
  rows: ChatRow[];
  /** The clientRequestId of the request that is streaming a reply. */
  activeRequestId: string | undefined;
};

/** `messages` are oldest first. */
export function useChatTimeline(ocId: string, messages: OcMessageResponse[], hasOlderMessages: boolean): ChatTimeline {
  const outboxMessages = useOutboxMessages(ocId, messages);
  const genJobs = useChatGenJobs(ocId, hasOlderMessages ? messages[0]?.createdAt : undefined);
  const regeneration = useAppSelector((state) => selectRegeneration(state, ocId));
  const isDraftFlagged = useAppSelector(
    (state) => selectComposerDraft(state, ocId).refusal?.code === 'self_harm_support',
  );
  const rows = useMemo(
    () => buildChatTimeline({ messages, outboxMessages, genJobs, regeneration, isDraftFlagged }),
    [messages, outboxMessages, genJobs, regeneration, isDraftFlagged],
  );
  const activeRequest = regeneration ?? outboxMessages.find(({ status }) => status === 'sending');

  return { rows, activeRequestId: activeRequest?.clientRequestId };
}
