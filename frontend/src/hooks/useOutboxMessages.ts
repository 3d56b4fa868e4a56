import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { selectOutbox, type OutboxMessage } from '@/store/outbox/outbox';

import { useAppSelector } from './useAppStore';

/** Returns the outbox messages of a conversation, oldest first, except those that are in `confirmedMessages`. */
export function useOutboxMessages(
  conversationId: string,
  confirmedMessages: { clientRequestId: string | null }[],
): OutboxMessage[] {
  const confirmedIds = useMemo(
    () => new Set(confirmedMessages.map(({ clientRequestId }) => clientRequestId)),
    [confirmedMessages],
  );

  return useAppSelector(
    (state) =>
      selectOutbox(state).filter(
        (message) => message.conversationId === conversationId && !confirmedIds.has(message.clientRequestId),
      ),
    shallowEqual,
  );
}
