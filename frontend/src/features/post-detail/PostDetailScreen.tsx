import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { PostSkeletonBlocks } from '@/components/posts/PostSkeletons';
import { usePostMenu } from '@/components/posts/usePostMenu';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { QueryBoundary } from '@/components/states/QueryBoundary';
import { Skeleton } from '@/components/states/Skeleton';
import { hasErrorCode } from '@/integrations/apiResult';
import { useGetPostQuery } from '@/services/posts';
import { navigateBack } from '@/utils/navigation';

import { PostThread } from './components/PostThread';

export function PostDetailScreen() {
  const { t } = useTranslation();
  const { postId, section } = useLocalSearchParams<{ postId: string; section?: 'comments' }>();
  const postQuery = useGetPostQuery(postId);
  const openMenu = usePostMenu(navigateBack);
  const menuTarget = hasErrorCode(postQuery.error, 'not_found') ? undefined : postQuery.currentData;

  return (
    <Screen>
      <ScreenHeader
        title={t('posts.title')}
        actions={
          menuTarget && (
            <IconButton
              icon="ellipsis-horizontal"
              variant="filled"
              accessibilityLabel={t('common.moreOptions')}
              onPress={() => openMenu(menuTarget)}
            />
          )
        }
      />
      <QueryBoundary
        query={postQuery}
        notFoundTitle={t('posts.notFound')}
        skeleton={
          <Skeleton className="px-4 pt-2">
            <PostSkeletonBlocks />
          </Skeleton>
        }
      >
        {(post) => <PostThread post={post} startsAtComments={section === 'comments'} onRefresh={postQuery.refetch} />}
      </QueryBoundary>
    </Screen>
  );
}
