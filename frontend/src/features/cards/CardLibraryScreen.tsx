import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { CARD_ASPECT_RATIO } from '@/components/cards/CharacterCard';
import { IconButton } from '@/components/IconButton';
import { PaginatedList } from '@/components/PaginatedList';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { EmptyState } from '@/components/states/EmptyState';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { GUTTER } from '@/constants/theme';
import { useListCardsInfiniteQuery } from '@/services/cards';

import { CardLibraryIllustration } from './components/CardLibraryIllustration';
import { CardTile } from './components/CardTile';

const COLUMN_COUNT = 2;

function openCardBuilder(): void {
  router.navigate('/cards/new');
}

export function CardLibraryScreen() {
  const { t } = useTranslation();
  const cardsQuery = useListCardsInfiniteQuery();
  const cardWidth = (useSafeAreaFrame().width - GUTTER) / COLUMN_COUNT - GUTTER;

  return (
    <Screen>
      <ScreenHeader
        title={t('cards.library.title')}
        actions={
          <IconButton
            icon="add"
            variant="filled"
            accessibilityLabel={t('cards.library.newCard')}
            onPress={openCardBuilder}
          />
        }
      />
      <PaginatedList
        query={cardsQuery}
        numColumns={COLUMN_COUNT}
        contentContainerStyle={{ paddingHorizontal: GUTTER / 2 }}
        renderItem={({ item }) => <CardTile card={item} width={cardWidth} />}
        skeleton={
          <Skeleton className="flex-row flex-wrap">
            {Array.from({ length: 4 }, (_, index) => (
              <View key={index} className="w-1/2 gap-3 p-2">
                <SkeletonBlock className="rounded-thumbnail" style={{ aspectRatio: CARD_ASPECT_RATIO }} />
                <SkeletonBlock className="h-3.5 w-1/2 rounded-full" />
              </View>
            ))}
          </Skeleton>
        }
        emptyState={
          <EmptyState
            illustration={<CardLibraryIllustration />}
            title={t('cards.library.emptyTitle')}
            description={t('cards.library.emptyDescription')}
            action={{ label: t('cards.library.makeCard'), icon: 'add', onPress: openCardBuilder }}
          />
        }
      />
    </Screen>
  );
}
