import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { VideoPlayer } from '@/components/media/VideoPlayer';
import { Notice } from '@/components/Notice';
import { OfflineNotice } from '@/components/states/OfflineNotice';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { GenJobResponse } from '@/services/generated/schema';

import { JobDetailLayout } from './JobDetailLayout';
import { MissingResultsPanel } from './MissingResultsPanel';
import { ResultActions } from './ResultActions';
import { ResultGrid } from './ResultGrid';

function PublishingButtons({ job: { kind, ocId }, mediaId }: { job: GenJobResponse; mediaId: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <>
      <OfflineNotice message={t('common.offlinePublishing')} />
      <View className="flex-row flex-wrap gap-2.5">
        {kind === 'image' && (
          <Button
            label={t('ocs.makeCard')}
            icon="id-card-outline"
            variant="secondary"
            onPress={() => router.navigate({ pathname: '/cards/new', params: { mediaId, ...(ocId && { ocId }) } })}
            className="grow"
          />
        )}
        <Button
          label={t('common.publish')}
          icon="paper-plane"
          isDisabled={!isOnline}
          onPress={() => router.navigate({ pathname: '/compose/fan-art', params: { mediaId } })}
          className="grow"
        />
      </View>
    </>
  );
}

export function SucceededJobView({ job }: { job: GenJobResponse }) {
  const { t } = useTranslation();
  const [selectedMediaId, setSelectedMediaId] = useState<string>();
  const selectedMedia = job.results.find((media) => media.id === selectedMediaId) ?? job.results[0];

  if (!selectedMedia) {
    return (
      <JobDetailLayout job={job}>
        <MissingResultsPanel job={job} />
      </JobDetailLayout>
    );
  }
  return (
    <JobDetailLayout job={job} footer={<PublishingButtons job={job} mediaId={selectedMedia.id} />}>
      {job.error && (
        <Notice
          tone="muted"
          icon="information-circle-outline"
          message={t('generation.results.partial', {
            completedCount: job.resultMediaIds.length,
            resultCount: job.resultCount,
            reason: t(`generation.failureReasons.${job.error}`),
          })}
        />
      )}
      {job.kind === 'video' ? (
        <View
          className="overflow-hidden rounded-tile"
          style={{ aspectRatio: selectedMedia.width / selectedMedia.height }}
        >
          <VideoPlayer media={selectedMedia} />
        </View>
      ) : (
        <ResultGrid results={job.results} selectedMedia={selectedMedia} onSelect={setSelectedMediaId} />
      )}
      <ResultActions job={job} media={selectedMedia} />
    </JobDetailLayout>
  );
}
