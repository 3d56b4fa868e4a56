import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { GenJobRow } from '@/components/genJobs/GenJobRow';
import { Panel } from '@/components/Panel';
import { SectionHeader } from '@/components/SectionHeader';
import type { GenJobResponse } from '@/services/generated/schema';
import { formatRelativeTime } from '@/utils/formatDates';
import { isGenJobActive } from '@/utils/genJobs';

const RECENT_JOB_COUNT = 3;

/** The latest of `jobs`, and any older one that is still active. */
export function RecentJobs({ jobs }: { jobs: GenJobResponse[] }) {
  const { t } = useTranslation();
  const recentJobs = jobs.filter((job, index) => index < RECENT_JOB_COUNT || isGenJobActive(job));

  if (recentJobs.length === 0) return null;
  return (
    <View className="gap-2.5">
      <SectionHeader
        title={t('generation.form.recent')}
        action={
          <Button
            label={t('generation.form.seeAll')}
            variant="text"
            size="small"
            onPress={() => router.navigate('/generations')}
            className="-my-3 -mr-4"
          />
        }
      />
      <Panel className="py-1">
        {recentJobs.map((job) => (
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
