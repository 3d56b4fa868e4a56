import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SectionHeader } from '@/components/SectionHeader';
import { ErrorNotice } from '@/components/states/ErrorNotice';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { OcResponse } from '@/services/generated/schema';
import { useListOcGalleryInfiniteQuery } from '@/services/ocs';

import { GALLERY_COLUMN_COUNT, GallerySkeleton, GalleryTile } from './GalleryTile';
import { GalleryViewer } from './GalleryViewer';
import { SuggestionCard } from './SuggestionCard';

/** The first row of the gallery. */
export function GalleryPreview({ oc }: { oc: OcResponse }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { currentData, error, refetch } = useListOcGalleryInfiniteQuery(oc.id);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const firstPage = currentData?.pages[0];

  // The Offline banner explains the missing gallery, which loads on reconnection.
  if (!firstPage && !isOnline) return null;
  if (!firstPage) return error ? <ErrorNotice error={error} onRetry={refetch} /> : <GallerySkeleton rowCount={1} />;
  if (firstPage.totalCount === 0) {
    return oc.isOwn ? (
      <SuggestionCard
        title={t('ocs.gallery.emptyTitle')}
        description={t('ocs.gallery.emptyDescription')}
        onPress={() => router.navigate(`/generate?ocId=${oc.id}`)}
      />
    ) : null;
  }
  return (
    <View className="gap-1">
      <SectionHeader
        title={t('ocs.gallery.title')}
        action={
          <Pressable
            role="link"
            hitSlop={13}
            onPress={() => router.navigate(`/oc/${oc.id}/gallery`)}
            className="active:opacity-60"
          >
            <AppText variant="caption" color="muted">
              {t('ocs.gallery.seeAll', { total: firstPage.totalCount })}
            </AppText>
          </Pressable>
        }
      />
      <View className="-mx-1 flex-row">
        {firstPage.items.slice(0, GALLERY_COLUMN_COUNT).map((media, index) => (
          <View key={media.id} className="w-1/3">
            <GalleryTile media={media} index={index} onPress={setViewerIndex} />
          </View>
        ))}
      </View>
      <GalleryViewer oc={oc} media={firstPage.items} initialIndex={viewerIndex} onClose={() => setViewerIndex(null)} />
    </View>
  );
}
