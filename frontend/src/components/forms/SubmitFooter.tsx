import { useIsOnline } from '@/hooks/useIsOnline';

import { Button, type ButtonProps } from '../Button';
import { ErrorNotice } from '../states/ErrorNotice';
import { OfflineNotice } from '../states/OfflineNotice';

type Props = ButtonProps & { offlineMessage: string; error: unknown };

/** A button that sends a request, below the reason why it is disabled or why the last request failed. */
export function SubmitFooter({ offlineMessage, error, isDisabled, ...buttonProps }: Props) {
  const isOnline = useIsOnline();

  return (
    <>
      <OfflineNotice message={offlineMessage} />
      {isOnline && error ? <ErrorNotice error={error} /> : null}
      <Button {...buttonProps} isDisabled={isDisabled || !isOnline} />
    </>
  );
}
