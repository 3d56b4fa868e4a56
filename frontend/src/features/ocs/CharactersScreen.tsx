import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { router, useScrollToTop } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { PaginatedList } from '@/components/PaginatedList';
import { Screen } from '@/components/screen/Screen';
import { TabHeader } from '@/components/screen/TabHeader';
import { EmptyState } from '@/components/states/EmptyState';
import { PhotoFan } from '@/components/states/PhotoFan';
import { RowListSkeleton, Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { CHARACTERS_PHOTOS } from '@/constants/emptyStatePhotos';
import type { OcListItem } from '@/services/generated/schema';
import { useListOcsInfiniteQuery } from '@/services/ocs';

import { FeaturedOcCard } from './components/FeaturedOcCard';
import { OcRow } from './components/OcRow';
import { SuggestionCard } from './components/SuggestionCard';

function openOcEditor(): void {
  router.navigate('/oc/new');
}

function renderOc({ item, index }: ListRenderItemInfo<OcListItem>) {
  return index === 0 ? <FeaturedOcCard oc={item} /> : <OcRow oc={item} />;
}

function CreateOcFooter() {
  const { t } = useTranslation();

  return (
    <View className="px-4 pt-3">
      <SuggestionCard
        title={t('ocs.list.createTitle')}
        description={t('ocs.list.createDescription')}
        onPress={openOcEditor}
      />
    </View>
  );
}

function CharactersSkeleton() {
  return (
    <>
      <Skeleton className="px-4 pb-1">
        <SkeletonBlock className="h-[216px] rounded-card" />
      </Skeleton>
      <RowListSkeleton rowCount={3} />
    </>
  );
}

export function CharactersScreen() {
  const { t } = useTranslation();
  const ocsQuery = useListOcsInfiniteQuery();
  const listRef = useRef<FlashListRef<OcListItem>>(null);
  useScrollToTop(listRef);
  const hasOcs = Boolean(ocsQuery.data?.pages[0]?.items.length);

  return (
    <Screen>
      <TabHeader
        title={t('navigation.tabs.characters')}
        actions={
          <IconButton icon="add" variant="filled" accessibilityLabel={t('ocs.newCharacter')} onPress={openOcEditor} />
        }
      />
      <PaginatedList
        ref={listRef}
        query={ocsQuery}
        renderItem={renderOc}
        getItemType={(_oc, index) => (index === 0 ? 'featured' : 'row')}
        skeleton={<CharactersSkeleton />}
        emptyState={
          <EmptyState
            illustration={<PhotoFan sources={CHARACTERS_PHOTOS} />}
            title={t('ocs.list.emptyTitle')}
            description={t('ocs.list.emptyDescription')}
            action={{ label: t('ocs.list.emptyAction'), icon: 'sparkles', onPress: openOcEditor }}
          />
        }
        {...(hasOcs && !ocsQuery.hasNextPage && { ListFooterComponent: CreateOcFooter })}
      />
    </Screen>
  );
}
