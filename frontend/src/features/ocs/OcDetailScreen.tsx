import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Screen } from '@/components/screen/Screen';
import { QueryBoundary } from '@/components/states/QueryBoundary';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { hasErrorCode } from '@/integrations/apiResult';
import { useGetOcQuery } from '@/services/ocs';

import { GalleryPreview } from './components/GalleryPreview';
import { OcAboutPanel } from './components/OcAboutPanel';
import { OcDetailFooter } from './components/OcDetailFooter';
import { OcDetailHeader } from './components/OcDetailHeader';
import { OcHero } from './components/OcHero';
import { OcIntroduction } from './components/OcIntroduction';

// The part of the hero's height above its fade, relative to its width.
const HERO_ARTWORK_RATIO = 0.6;

function OcDetailSkeleton() {
  return (
    <Skeleton className="gap-4">
      <SkeletonBlock className="aspect-square w-full" />
      <SkeletonBlock className="mx-4 h-9 w-2/5 rounded-full" />
      <SkeletonBlock className="mx-4 h-4 rounded-full" />
      <SkeletonBlock className="mx-4 h-4 w-3/5 rounded-full" />
      <View className="mx-4 mt-4 h-36 flex-row gap-2">
        <SkeletonBlock className="flex-1 rounded-thumbnail" />
        <SkeletonBlock className="flex-1 rounded-thumbnail" />
        <SkeletonBlock className="flex-1 rounded-thumbnail" />
      </View>
    </Skeleton>
  );
}

export function OcDetailScreen() {
  const { t } = useTranslation();
  const { ocId } = useLocalSearchParams<{ ocId: string }>();
  const ocQuery = useGetOcQuery(ocId);
  const { width } = useWindowDimensions();
  const [isHeroVisible, setIsHeroVisible] = useState(true);
  const displayedOc = hasErrorCode(ocQuery.error, 'not_found') ? undefined : ocQuery.currentData;

  return (
    <Screen isFullBleed>
      <OcDetailHeader oc={displayedOc} isOverArtwork={displayedOc !== undefined && isHeroVisible} />
      <QueryBoundary query={ocQuery} skeleton={<OcDetailSkeleton />} notFoundTitle={t('ocs.notFound')}>
        {(oc) => (
          <>
            <ScrollView
              showsVerticalScrollIndicator={false}
              scrollEventThrottle={32}
              onScroll={({ nativeEvent }) => setIsHeroVisible(nativeEvent.contentOffset.y < width * HERO_ARTWORK_RATIO)}
            >
              <OcHero oc={oc} />
              <View className="-mt-20 gap-4 px-4 pb-4">
                <OcIntroduction oc={oc} />
                <GalleryPreview oc={oc} />
                <OcAboutPanel oc={oc} />
              </View>
            </ScrollView>
            <OcDetailFooter oc={oc} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
