import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { OfflineNotice } from '@/components/states/OfflineNotice';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/services/errorMessages';

import type { ContinuationError } from '../useContinuation';

/** Explains why a continuation is unavailable or has failed. */
export function ContinuationNotice({ error }: { error: ContinuationError | null }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline) return <OfflineNotice message={t('fanfic.continuation.offline')} />;
  switch (error?.code) {
    // FanficEditor shows the support card in a sheet.
    case 'self_harm_support':
    case undefined:
      return null;
    case 'missing_context':
      return <Notice tone="muted" icon="bulb-outline" message={t('fanfic.continuation.missingContext')} />;
    case 'ai_refused':
      return <Notice tone="warning" message={t('fanfic.continuation.refused')} />;
    default:
      return <Notice message={getErrorMessage(error)} />;
  }
}
