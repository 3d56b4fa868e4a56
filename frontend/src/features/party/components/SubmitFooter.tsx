import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/services/errorMessages';

type Props = ButtonProps & { error: unknown };

/** A button that sends a request, below the reason why it is disabled or why the last request failed. */
export function SubmitFooter({ error, ...buttonProps }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <>
      {!isOnline && <Notice tone="warning" icon="cloud-offline-outline" message={t('party.needsConnection')} />}
      {isOnline && error ? <Notice message={getErrorMessage(error)} /> : null}
      <Button isDisabled={!isOnline} {...buttonProps} />
    </>
  );
}
