import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PaginatedList } from '@/components/PaginatedList';
import { POST_CARD_LAYOUT } from '@/components/posts/postListLayouts';
import { FloatingHeader } from '@/components/screen/FloatingHeader';
import { Screen } from '@/components/screen/Screen';
import { EmptyState } from '@/components/states/EmptyState';
import { UnderlineTabs } from '@/components/UnderlineTabs';
import type { IdolResponse } from '@/services/generated/schema';
import { useListPostsInfiniteQuery } from '@/services/posts';

import { FAN_ART_GRID_LAYOUT } from './fanArtGridLayout';
import { IdolProfileHeader } from './IdolProfileHeader';

const POST_KINDS = ['idol_post', 'fan_art'] as const;
// The scroll offset at which the avatar reaches the header.
const BANNER_SCROLL_RANGE = 120;

export function IdolProfile({ idol, onRefresh }: { idol: IdolResponse; onRefresh: () => void }) {
  const { t } = useTranslation();
  const [kind, setKind] = useState<(typeof POST_KINDS)[number]>('idol_post');
  const [isBannerVisible, setIsBannerVisible] = useState(true);
  const insets = useSafeAreaInsets();
  const postsQuery = useListPostsInfiniteQuery({ path: `/idols/${idol.id}/posts`, kind });

  function openFanArtComposer(): void {
    router.navigate({ pathname: '/compose/fan-art', params: { idolId: idol.id } });
  }

  return (
    <Screen isFullBleed>
      <FloatingHeader title={idol.name} isOverArtwork={isBannerVisible} />
      <PaginatedList
        {...(kind === 'fan_art' ? FAN_ART_GRID_LAYOUT : POST_CARD_LAYOUT)}
        query={postsQuery}
        onRefresh={onRefresh}
        onScroll={({ nativeEvent }) => setIsBannerVisible(nativeEvent.contentOffset.y < BANNER_SCROLL_RANGE)}
        progressViewOffset={insets.top}
        ListHeaderComponent={
          <>
            <IdolProfileHeader idol={idol} onShareFanArt={openFanArtComposer} />
            <UnderlineTabs
              options={POST_KINDS.map((value) => ({ value, label: t(`idols.tabs.${value}`) }))}
              value={kind}
              onChange={setKind}
            />
          </>
        }
        emptyState={
          kind === 'fan_art' ? (
            <EmptyState
              icon="color-palette-outline"
              title={t('idols.fanArtEmpty', { name: idol.name })}
              action={{ label: t('posts.create.fan_art'), icon: 'add', onPress: openFanArtComposer }}
            />
          ) : (
            <EmptyState
              icon="mic-outline"
              title={t('idols.postsEmpty', { name: idol.name })}
              description={t('idols.postsEmptyDescription')}
            />
          )
        }
      />
    </Screen>
  );
}
