import { useTranslation } from 'react-i18next';

import { useGetPolicyQuery } from '@/services/policy';

import { ExternalLinkRow } from '../ExternalLinkRow';
import { ErrorNotice } from '../states/ErrorNotice';
import { RowListSkeleton } from '../states/Skeleton';

/** The operator's contact address, with its own loading and error states. */
export function ContactRow() {
  const { t } = useTranslation();
  const { data: policy, error, refetch } = useGetPolicyQuery();
  if (!policy) return error ? <ErrorNotice error={error} onRetry={refetch} /> : <RowListSkeleton rowCount={1} />;

  return (
    <ExternalLinkRow
      icon="mail-outline"
      label={t('rules.contact')}
      detail={policy.contactEmail}
      url={`mailto:${policy.contactEmail}`}
    />
  );
}
