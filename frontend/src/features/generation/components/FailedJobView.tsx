import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { RetryGenJobButton } from '@/components/genJobs/RetryGenJobButton';
import { Notice } from '@/components/Notice';
import { OfflineNotice } from '@/components/states/OfflineNotice';
import type { GenJobResponse } from '@/services/generated/schema';

import { useGenJobActions } from '../useGenJobActions';
import { JobDetailLayout } from './JobDetailLayout';
import { MissingResultsPanel } from './MissingResultsPanel';

export function FailedJobView({ job }: { job: GenJobResponse }) {
  const { t } = useTranslation();
  const { reusePrompt } = useGenJobActions(job);

  return (
    <JobDetailLayout
      job={job}
      footer={
        <>
          <OfflineNotice message={t('generation.offline')} />
          <View className="flex-row flex-wrap gap-2.5">
            <Button
              label={t('generation.results.editPrompt')}
              icon="create-outline"
              variant="secondary"
              onPress={reusePrompt}
              className="grow"
            />
            <RetryGenJobButton
              job={job}
              onSubmitted={(newJob) => router.setParams({ jobId: newJob.id })}
              className="grow"
            />
          </View>
        </>
      }
    >
      <MissingResultsPanel job={job} />
      <Notice tone="success" icon="checkmark-circle-outline" message={t('generation.results.refunded')} />
    </JobDetailLayout>
  );
}
