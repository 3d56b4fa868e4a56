import { useTranslation } from 'react-i18next';

import { GenJobStatusIcon } from '@/components/genJobs/GenJobStatusIcon';
import { Panel } from '@/components/Panel';
import { EmptyState } from '@/components/states/EmptyState';
import type { GenJobResponse } from '@/services/generated/schema';

import { getMissingResultsTitle } from '../getMissingResultsTitle';

/** Replaces the results of a job that failed, or whose results a moderator hid. */
export function MissingResultsPanel({ job }: { job: GenJobResponse }) {
  const { t } = useTranslation();
  const failureReason = job.status === 'failed' ? job.error : null;

  return (
    <Panel>
      <EmptyState
        illustration={<GenJobStatusIcon job={job} size={80} />}
        title={getMissingResultsTitle(job)}
        description={t(
          failureReason ? `generation.failureReasons.${failureReason}` : 'generation.results.hiddenDetail',
        )}
      />
    </Panel>
  );
}
