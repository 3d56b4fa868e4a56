import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useDisplayedPushTarget } from '@/hooks/useDisplayedPushTarget';
import type { GenJobResponse } from '@/services/generated/schema';
import { isGenJobActive } from '@/utils/genJobs';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { MediaImage } from '../MediaImage';
import { GenJobProgress } from './GenJobProgress';
import { GenJobStatusIcon } from './GenJobStatusIcon';
import { RetryGenJobButton } from './RetryGenJobButton';
import { useCancelGenJob } from './useCancelGenJob';
import { useOpenGenJob } from './useOpenGenJob';

type Props = {
  job: GenJobResponse;
  /** The two lines of a job that has results. Other jobs show their prompt and their status. */
  successTitle: string;
  successDetail: string;
};

/** Opens the job's results, and offers to cancel a queued job or retry a failed one. */
export function GenJobRow({ job, successTitle, successDetail }: Props) {
  const { t } = useTranslation();
  const { cancelJob, isCancelling } = useCancelGenJob(job.id);
  const openJob = useOpenGenJob(job);
  useDisplayedPushTarget(job.id);
  const [firstResult] = job.results;

  return (
    <View>
      <View className="flex-row items-center pr-1">
        <Pressable
          role="link"
          onPress={openJob}
          className="flex-1 flex-row items-center gap-3 py-2 pl-3 pr-2 active:opacity-70"
        >
          {firstResult ? (
            <MediaImage media={firstResult} className="h-12 w-12 rounded-thumbnail" />
          ) : (
            <GenJobStatusIcon job={job} size={48} />
          )}
          <View className="flex-1 gap-0.5">
            <AppText font="semibold" numberOfLines={2}>
              {firstResult ? successTitle : job.prompt}
            </AppText>
            {isGenJobActive(job) && <GenJobProgress job={job} />}
            {job.status === 'succeeded' && (
              <AppText variant="caption" color="muted" numberOfLines={1}>
                {firstResult ? successDetail : t('generation.results.hidden')}
              </AppText>
            )}
            {job.status === 'failed' && job.error && (
              <AppText variant="caption" color="muted">
                {t(`generation.failureReasons.${job.error}`)}
              </AppText>
            )}
          </View>
          {!isGenJobActive(job) && <Icon name="chevron-forward" size={16} color="muted" />}
        </Pressable>
        {job.status === 'queued' && (
          <IconButton
            icon="close"
            color="muted"
            accessibilityLabel={t('generation.cancelJob')}
            isBusy={isCancelling}
            onPress={cancelJob}
          />
        )}
      </View>
      {job.status === 'failed' && job.error !== 'cancelled' && (
        <RetryGenJobButton job={job} variant="secondary" size="small" className="mx-3 mb-2" />
      )}
    </View>
  );
}
