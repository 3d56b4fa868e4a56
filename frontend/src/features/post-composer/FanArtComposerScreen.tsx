import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { QueryBoundary } from '@/components/states/QueryBoundary';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { useGetOwnMediaQuery } from '@/services/media';

import { FanArtForm } from './components/FanArtForm';

/** With a mediaId, it publishes that existing picture or video, such as a generated result. */
export function FanArtComposerScreen() {
  const { t } = useTranslation();
  const { mediaId, idolId } = useLocalSearchParams<{ mediaId?: string; idolId?: string }>();
  const mediaQuery = useGetOwnMediaQuery(mediaId || skipToken);

  return (
    <Screen>
      <ScreenHeader title={t(mediaId ? 'composers.fanArt.resultTitle' : 'composers.fanArt.title')} backKind="close" />
      {mediaId ? (
        <QueryBoundary
          query={mediaQuery}
          skeleton={
            <Skeleton className="gap-5 px-4 pt-2">
              <SkeletonBlock className="h-[300px] w-60 self-center rounded-card" />
              <SkeletonBlock className="h-20 rounded-card" />
              <SkeletonBlock className="h-24 rounded-card" />
            </Skeleton>
          }
        >
          {(media) => <FanArtForm existingMedia={media} initialIdolId={idolId} />}
        </QueryBoundary>
      ) : (
        <FanArtForm initialIdolId={idolId} />
      )}
    </Screen>
  );
}
