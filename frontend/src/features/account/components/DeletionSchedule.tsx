import { useTranslation } from 'react-i18next';

import { InfoRow } from '@/components/InfoRow';
import { Panel } from '@/components/Panel';
import type { PolicyResponse } from '@/services/generated/schema';
import { formatDate } from '@/utils/formatDates';

import { formatPurgeDate } from '../formatPurgeDate';

type Props = { policy: PolicyResponse; requestedAt: string };

export function DeletionSchedule({ policy, requestedAt }: Props) {
  const { t } = useTranslation();

  return (
    <Panel className="p-4">
      <InfoRow
        icon="calendar-outline"
        color="danger"
        title={t('account.purgeDate', { date: formatPurgeDate(policy, requestedAt) })}
        description={t('account.requestDate', { date: formatDate(requestedAt) })}
      />
    </Panel>
  );
}
