import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ConversationLayout } from '@/components/chat/ConversationLayout';
import { MessageListSkeleton } from '@/components/chat/MessageListSkeleton';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryBoundary } from '@/components/states/QueryBoundary';
import { hasErrorCode } from '@/integrations/apiResult';
import { ocsApi, useGetOcQuery } from '@/services/ocs';
import { flattenPages } from '@/services/pagination';

import { OcChat } from './components/OcChat';

export function OcChatScreen() {
  const { t } = useTranslation();
  const { ocId } = useLocalSearchParams<{ ocId: string }>();
  const ocQuery = useGetOcQuery(ocId);
  // The cached Characters list lets a chat open at once, and offline.
  const { data: ownOcs } = ocsApi.endpoints.listOcs.useInfiniteQueryState();
  const oc = ocQuery.currentData ?? flattenPages(ownOcs).find(({ id }) => id === ocId);
  const isAccessible = ocQuery.currentData?.isOwn !== false && !hasErrorCode(ocQuery.error, 'not_found');

  if (oc && isAccessible) return <OcChat key={oc.id} oc={oc} />;
  return (
    <Screen>
      <ScreenHeader />
      <ConversationLayout>
        <QueryBoundary query={ocQuery} skeleton={<MessageListSkeleton />} notFoundTitle={t('ocs.notFound')}>
          {({ name }) => (
            <EmptyState
              icon="lock-closed-outline"
              title={t('ocs.detail.creatorOnly', { name })}
              action={{ label: t('chat.viewProfile'), onPress: () => router.replace(`/oc/${ocId}`) }}
            />
          )}
        </QueryBoundary>
      </ConversationLayout>
    </Screen>
  );
}
