import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { GenJobProgress } from '@/components/genJobs/GenJobProgress';
import { GenJobStatusIcon } from '@/components/genJobs/GenJobStatusIcon';
import { useCancelGenJob } from '@/components/genJobs/useCancelGenJob';
import { MediaImage } from '@/components/MediaImage';
import { Panel } from '@/components/Panel';
import type { GenJobResponse } from '@/services/generated/schema';

import { JobDetailLayout } from './JobDetailLayout';

export function ActiveJobView({ job }: { job: GenJobResponse }) {
  const { t } = useTranslation();
  const { cancelJob, isCancelling } = useCancelGenJob(job.id);
  const isQueued = job.status === 'queued';

  return (
    <JobDetailLayout
      job={job}
      footer={
        isQueued && (
          <Button label={t('generation.cancelJob')} variant="secondary" isBusy={isCancelling} onPress={cancelJob} />
        )
      }
    >
      <Panel>
        {job.oc?.image && <MediaImage media={job.oc.image} blurRadius={40} className="absolute inset-0 opacity-20" />}
        <View className="min-h-[420px] items-center justify-center gap-5 p-8">
          <GenJobStatusIcon job={job} size={80} />
          <AppText variant="heading" className="text-center">
            {isQueued ? t('generation.results.queuedTitle') : t(`generation.results.runningTitle.${job.kind}`)}
          </AppText>
          <GenJobProgress job={job} isStacked />
          <AppText variant="caption" color="muted" className="text-center">
            {t('generation.results.leaveHint')}
          </AppText>
        </View>
      </Panel>
    </JobDetailLayout>
  );
}
