import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { GenJobProgress } from '@/components/genJobs/GenJobProgress';
import { GenJobStatusIcon } from '@/components/genJobs/GenJobStatusIcon';
import { useCancelGenJob } from '@/components/genJobs/useCancelGenJob';
import { useOpenGenJob } from '@/components/genJobs/useOpenGenJob';
import { IconButton } from '@/components/IconButton';
import { MediaThumbnail } from '@/components/media/MediaThumbnail';
import { useDialogs } from '@/components/overlays/useDialogs';
import { OverlayBadge } from '@/components/posts/OverlayBadge';
import { useDisplayedPushTarget } from '@/hooks/useDisplayedPushTarget';
import type { GenJobResponse } from '@/services/generated/schema';
import { formatRelativeTime } from '@/utils/formatDates';
import { isGenJobActive } from '@/utils/genJobs';

import { getMissingResultsTitle } from '../getMissingResultsTitle';
import { useGenJobActions } from '../useGenJobActions';

function JobCover({ job }: { job: GenJobResponse }) {
  const [firstResult] = job.results;

  if (firstResult) {
    return (
      <View>
        <MediaThumbnail media={firstResult} className="aspect-[4/5] rounded-tile" />
        {job.results.length > 1 && <OverlayBadge corner="right" icon="images" label={String(job.results.length)} />}
      </View>
    );
  }
  return (
    <View className="aspect-[4/5] items-center justify-center gap-3 rounded-tile border border-border bg-card-background p-3">
      <GenJobStatusIcon job={job} size={56} />
      {isGenJobActive(job) ? (
        <GenJobProgress job={job} isStacked />
      ) : (
        <AppText variant="caption" color="muted" className="text-center">
          {getMissingResultsTitle(job)}
        </AppText>
      )}
    </View>
  );
}

export const GenJobTile = memo(function GenJobTile({ job }: { job: GenJobResponse }) {
  const { t } = useTranslation();
  const { showActionMenu } = useDialogs();
  const { reusePrompt, deleteJob } = useGenJobActions(job);
  const { cancelJob } = useCancelGenJob(job.id);
  const openJob = useOpenGenJob(job);
  useDisplayedPushTarget(job.id);
  const details = [job.oc?.name, formatRelativeTime(job.createdAt)].filter(Boolean).join(' · ');

  function openMenu(): void {
    showActionMenu({
      preview: { text: job.prompt, caption: details },
      actions: [
        { label: t('generation.results.reusePrompt'), icon: 'refresh', onPress: reusePrompt },
        job.status === 'queued' && { label: t('generation.cancelJob'), icon: 'close', onPress: cancelJob },
        !isGenJobActive(job) && {
          label: t('common.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: deleteJob,
        },
      ],
    });
  }

  return (
    <View className="px-1.5 pb-3">
      <Pressable role="link" onPress={openJob} onLongPress={openMenu} className="gap-1 active:opacity-80">
        <JobCover job={job} />
        <View className="min-h-11 justify-center pl-1 pr-8">
          <AppText variant="label" numberOfLines={1}>
            {job.prompt}
          </AppText>
          <AppText variant="caption" color="muted" numberOfLines={1}>
            {details}
          </AppText>
        </View>
      </Pressable>
      <View className="absolute bottom-3 right-0">
        <IconButton
          icon="ellipsis-vertical"
          color="muted"
          accessibilityLabel={t('generation.history.options', { prompt: job.prompt })}
          onPress={openMenu}
        />
      </View>
    </View>
  );
});
