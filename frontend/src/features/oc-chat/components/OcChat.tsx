import { useCallback, useMemo, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ConversationLayout } from '@/components/chat/ConversationLayout';
import { MessageList, type MessageListHandle } from '@/components/chat/MessageList';
import { Screen } from '@/components/screen/Screen';
import type { OcSummary } from '@/services/generated/schema';
import { flattenPages } from '@/services/pagination';

import type { ChatRow } from '../chatTimeline';
import { ChatBackdrop } from './ChatBackdrop';
import { ChatComposer } from './ChatComposer';
import { ChatHeader } from './ChatHeader';
import { EmptyChat } from './EmptyChat';
import { MemoriesSheet, type MemoriesSheetHandle } from './MemoriesSheet';
import { TimelineRow } from './TimelineRow';
import { useChatTimeline } from '../hooks/useChatTimeline';
import { useMarkMessagesRead } from '../hooks/useMarkMessagesRead';
import { useOcMessagesQuery } from '../hooks/useOcMessagesQuery';
import { useRememberMessage } from '../hooks/useRememberMessage';

// The share of the window's height that the latest messages occupy, so that the OC's face stays visible.
const LATEST_MESSAGES_HEIGHT_RATIO = 0.4;

export function OcChat({ oc }: { oc: OcSummary }) {
  const windowHeight = useWindowDimensions().height;
  const listRef = useRef<MessageListHandle>(null);
  const memoriesSheetRef = useRef<MemoriesSheetHandle>(null);
  const [isReadingHistory, setIsReadingHistory] = useState(false);
  const messagesQuery = useOcMessagesQuery(oc.id);
  const messages = useMemo(() => flattenPages(messagesQuery.currentData).reverse(), [messagesQuery.currentData]);
  const { rows, activeRequestId } = useChatTimeline(oc.id, messages, {
    isLoaded: messagesQuery.currentData !== undefined,
    hasOlderMessages: messagesQuery.hasNextPage,
  });
  const rememberMessage = useRememberMessage(oc.name, memoriesSheetRef);
  useMarkMessagesRead(oc.id, messages);

  const fadeDistance = oc.image ? windowHeight * LATEST_MESSAGES_HEIGHT_RATIO : undefined;
  // Rows fade only in a list that can scroll, so the spacer makes it scroll before they cover the OC's face.
  const spacer = useMemo(() => <View style={{ height: fadeDistance }} />, [fadeDistance]);
  // With large text the starter prompts fill fadeDistance, and the greeting above them must stay visible.
  const hasStarters = rows.at(-1)?.type === 'starters';

  const renderRow = useCallback(
    (row: ChatRow) => <TimelineRow ocId={oc.id} row={row} onRemember={rememberMessage} />,
    [oc.id, rememberMessage],
  );

  return (
    <Screen isFullBleed>
      <ChatBackdrop oc={oc} isDimmed={isReadingHistory} />
      <ChatHeader oc={oc} onOpenMemories={() => memoriesSheetRef.current?.openSheet()} />
      <ConversationLayout>
        <MessageList
          ref={listRef}
          query={messagesQuery}
          rows={rows}
          renderRow={renderRow}
          header={spacer}
          fadeDistance={hasStarters ? undefined : fadeDistance}
          onFarFromEndChange={setIsReadingHistory}
          emptyState={<EmptyChat oc={oc} />}
        />
        <ChatComposer oc={oc} activeRequestId={activeRequestId} onSubmit={() => listRef.current?.scrollToLatest()} />
      </ConversationLayout>
      <MemoriesSheet ref={memoriesSheetRef} oc={oc} />
    </Screen>
  );
}
