import { useIsOnline } from '@/hooks/useIsOnline';

import { Button, type ButtonProps } from '../Button';
import { ErrorNotice } from '../states/ErrorNotice';
import { OfflineNotice } from '../states/OfflineNotice';

type Props = Omit<ButtonProps, 'isDisabled'> & { offlineMessage: string; error: unknown };

/** A button that sends a request, below the reason why it is disabled or why the last request failed. */
export function SubmitFooter({ offlineMessage, error, ...buttonProps }: Props) {
  const isOnline = useIsOnline();

  return (
    <>
      <OfflineNotice message={offlineMessage} />
      {isOnline && error ? <ErrorNotice error={error} /> : null}
      <Button {...buttonProps} isDisabled={!isOnline} />
    </>
  );
}
