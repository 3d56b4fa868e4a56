import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/Button';
import { ErrorNotice } from '@/components/states/ErrorNotice';
import { OfflineNotice } from '@/components/states/OfflineNotice';
import { useIsOnline } from '@/hooks/useIsOnline';

type Props = ButtonProps & { error: unknown };

/** A button that sends a request, below the reason why it is disabled or why the last request failed. */
export function SubmitFooter({ error, ...buttonProps }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <>
      <OfflineNotice message={t('party.needsConnection')} />
      {isOnline && error ? <ErrorNotice error={error} /> : null}
      <Button isDisabled={!isOnline} {...buttonProps} />
    </>
  );
}
