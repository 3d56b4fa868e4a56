import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/services/errorMessages';

import { Button } from '../Button';
import { Notice } from '../Notice';

type Props = { error: unknown; onRetry?: () => void };

/** The inline counterpart of ErrorState, for a failure in one part of a screen. */
export function ErrorNotice({ error, onRetry }: Props) {
  const { t } = useTranslation();

  return (
    <Notice
      message={getErrorMessage(error)}
      action={onRetry && <Button label={t('common.retry')} variant="secondary" size="small" onPress={onRetry} />}
    />
  );
}
