import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PaginatedList } from '@/components/PaginatedList';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { EmptyState } from '@/components/states/EmptyState';
import { NotFoundState } from '@/components/states/NotFoundState';
import { hasErrorCode } from '@/integrations/apiResult';
import type { OcResponse } from '@/services/generated/schema';
import { useGetOcQuery, useListOcGalleryInfiniteQuery } from '@/services/ocs';
import { flattenPages } from '@/services/pagination';

import { GALLERY_COLUMN_COUNT, GallerySkeleton, GalleryTile } from './components/GalleryTile';
import { GalleryViewer } from './components/GalleryViewer';

function EmptyGallery({ oc }: { oc: OcResponse | undefined }) {
  const { t } = useTranslation();

  if (!oc?.isOwn) return <EmptyState icon="images-outline" title={t('ocs.gallery.emptyTitle')} />;
  return (
    <EmptyState
      icon="images-outline"
      title={t('ocs.gallery.emptyTitle')}
      description={t('ocs.gallery.emptyDescription')}
      action={{ label: t('ocs.generate'), icon: 'sparkles', onPress: () => router.navigate(`/generate?ocId=${oc.id}`) }}
    />
  );
}

export function OcGalleryScreen() {
  const { t } = useTranslation();
  const { ocId } = useLocalSearchParams<{ ocId: string }>();
  const oc = useGetOcQuery(ocId).currentData;
  const galleryQuery = useListOcGalleryInfiniteQuery(ocId);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  return (
    <Screen>
      <ScreenHeader title={t('ocs.gallery.title')} />
      {hasErrorCode(galleryQuery.error, 'not_found') ? (
        <NotFoundState title={t('ocs.notFound')} />
      ) : (
        <PaginatedList
          query={galleryQuery}
          numColumns={GALLERY_COLUMN_COUNT}
          renderItem={({ item, index }) => <GalleryTile media={item} index={index} onPress={setViewerIndex} />}
          contentContainerStyle={{ paddingHorizontal: 12 }}
          skeleton={<GallerySkeleton rowCount={3} />}
          emptyState={<EmptyGallery oc={oc} />}
        />
      )}
      <GalleryViewer
        oc={oc}
        media={flattenPages(galleryQuery.currentData)}
        initialIndex={viewerIndex}
        onClose={() => setViewerIndex(null)}
      />
    </Screen>
  );
}
