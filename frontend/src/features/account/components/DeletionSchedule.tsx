import { addDays } from 'date-fns';
import { useTranslation } from 'react-i18next';

import { InfoRow } from '@/components/InfoRow';
import { Panel } from '@/components/Panel';
import { useGetPolicyQuery } from '@/services/policy';
import { formatDate } from '@/utils/formatDates';

/** Renders nothing until the policy has loaded; ContactRow shows the loading and error states of the same query. */
export function DeletionSchedule({ requestedAt }: { requestedAt: string }) {
  const { t } = useTranslation();
  const { data: policy } = useGetPolicyQuery();
  if (!policy) return null;

  return (
    <Panel className="p-4">
      <InfoRow
        icon="calendar-outline"
        color="danger"
        title={t('account.purgeDate', { date: formatDate(addDays(requestedAt, policy.deletionGraceDays)) })}
        description={t('account.requestDate', { date: formatDate(requestedAt) })}
      />
    </Panel>
  );
}
