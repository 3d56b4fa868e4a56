import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { GenJobResponse } from '@/services/generated/schema';

import { Panel } from '../Panel';
import { GenJobRow } from './GenJobRow';

/** A job in a conversation, aligned with the OC's bubbles. */
export const GenJobCard = memo(function GenJobCard({ job }: { job: GenJobResponse }) {
  const { t } = useTranslation();

  return (
    <Panel className="w-[86%] py-1">
      <GenJobRow job={job} successTitle={t(`generation.ready.${job.kind}`)} successDetail={job.prompt} />
    </Panel>
  );
});
