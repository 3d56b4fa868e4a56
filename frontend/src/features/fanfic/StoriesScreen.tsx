import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { PaginatedList } from '@/components/PaginatedList';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { EmptyState } from '@/components/states/EmptyState';
import { useAppSelector } from '@/hooks/useAppStore';
import { useListFanficsInfiniteQuery } from '@/services/fanfics';
import { selectDraftsById } from '@/store/fanfic/fanficDrafts';

import { ConflictNotice } from './components/ConflictNotice';
import { StoriesSkeleton } from './components/StoriesSkeleton';
import { StoryRow } from './components/StoryRow';
import { mergeDraftsIntoPages } from './mergeDraftsIntoPages';

function openNewStory(): void {
  router.navigate('/stories/new');
}

export function StoriesScreen() {
  const { t } = useTranslation();
  const fanficsQuery = useListFanficsInfiniteQuery();
  const draftsById = useAppSelector(selectDraftsById);
  const { currentData, fulfilledTimeStamp = 0 } = fanficsQuery;
  const mergedData = useMemo(
    () => mergeDraftsIntoPages(Object.values(draftsById), currentData, fulfilledTimeStamp),
    [draftsById, currentData, fulfilledTimeStamp],
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('fanfic.library.title')}
        actions={
          <IconButton
            icon="add"
            accessibilityLabel={t('fanfic.library.newStory')}
            variant="filled"
            onPress={openNewStory}
          />
        }
      />
      <PaginatedList
        query={{ ...fanficsQuery, currentData: mergedData }}
        renderItem={({ item }) => <StoryRow story={item} />}
        ListHeaderComponent={
          <View className="pt-2">
            {Object.values(draftsById).map((draft) => (
              <ConflictNotice key={draft.id} draft={draft} />
            ))}
          </View>
        }
        skeleton={<StoriesSkeleton />}
        emptyState={
          <EmptyState
            icon="book-outline"
            title={t('fanfic.library.emptyTitle')}
            description={t('fanfic.library.emptyDescription')}
            action={{ label: t('fanfic.library.write'), icon: 'create-outline', onPress: openNewStory }}
          />
        }
      />
    </Screen>
  );
}
