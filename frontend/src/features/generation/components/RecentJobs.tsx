import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { GenJobRow } from '@/components/genJobs/GenJobRow';
import { Panel } from '@/components/Panel';
import { SectionHeader } from '@/components/SectionHeader';
import { useListGenJobsInfiniteQuery } from '@/services/genJobs';
import { flattenPages } from '@/services/pagination';
import { formatRelativeTime } from '@/utils/formatDates';
import { isGenJobActive } from '@/utils/genJobs';

const RECENT_JOB_COUNT = 3;

/** The latest jobs, and any older one that is still active. */
export function RecentJobs() {
  const { t } = useTranslation();
  const { data } = useListGenJobsInfiniteQuery({});
  const jobs = flattenPages(data).filter((job, index) => index < RECENT_JOB_COUNT || isGenJobActive(job));

  if (jobs.length === 0) return null;
  return (
    <View className="gap-2.5">
      <SectionHeader
        title={t('generation.form.recent')}
        action={
          <Button
            label={t('generation.form.seeAll')}
            variant="text"
            size="small"
            onPress={() => router.push('/generations')}
            className="-my-3 -mr-4"
          />
        }
      />
      <Panel className="py-1">
        {jobs.map((job) => (
          <GenJobRow
            key={job.id}
            job={job}
            successTitle={job.prompt}
            successDetail={[
              t('generation.form.ready'),
              t(`generation.resultCount.${job.kind}`, { count: job.results.length }),
              formatRelativeTime(job.createdAt),
            ].join(' · ')}
          />
        ))}
      </Panel>
    </View>
  );
}
