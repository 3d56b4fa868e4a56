import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { QueryBoundary } from '@/components/states/QueryBoundary';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { hasErrorCode } from '@/integrations/apiResult';
import type { GenJobResponse } from '@/services/generated/schema';
import { useGetGenJobQuery } from '@/services/genJobs';
import { isGenJobActive } from '@/utils/genJobs';

import { ActiveJobView } from './components/ActiveJobView';
import { FailedJobView } from './components/FailedJobView';
import { ResultsSkeleton } from './components/GenerationSkeletons';
import { SucceededJobView } from './components/SucceededJobView';
import { useGenJobActions } from './useGenJobActions';

function HeaderActions({ job }: { job: GenJobResponse }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { reusePrompt, deleteJob, isDeleting } = useGenJobActions(job, closeScreen);

  return (
    <>
      <IconButton
        icon="trash-outline"
        color="muted"
        accessibilityLabel={t('common.delete')}
        isBusy={isDeleting}
        onPress={deleteJob}
      />
      <IconButton
        icon="refresh"
        variant="filled"
        accessibilityLabel={t('generation.results.reusePrompt')}
        onPress={reusePrompt}
      />
    </>
  );
}

function renderJob(job: GenJobResponse) {
  if (isGenJobActive(job)) return <ActiveJobView job={job} />;
  return job.status === 'failed' ? <FailedJobView job={job} /> : <SucceededJobView job={job} />;
}

export function GenJobResultsScreen() {
  const { t } = useTranslation();
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const jobQuery = useGetGenJobQuery(jobId);
  const job = hasErrorCode(jobQuery.error, 'not_found') ? undefined : jobQuery.currentData;

  return (
    <Screen>
      <ScreenHeader
        title={t('generation.results.title')}
        actions={job && !isGenJobActive(job) && <HeaderActions job={job} />}
      />
      <QueryBoundary
        query={jobQuery}
        skeleton={<ResultsSkeleton />}
        notFoundTitle={t('generation.results.notFound')}
        notFoundDescription={t('generation.results.notFoundDetail')}
      >
        {renderJob}
      </QueryBoundary>
    </Screen>
  );
}
