import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useToast } from '@/components/overlays/useToast';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { getLanguage } from '@/i18n';
import { useSendSignInCodeMutation } from '@/services/auth';
import { formatDuration } from '@/utils/formatDates';

const RESEND_DELAY_SECONDS = 30;

type Props = { email: string; onResent: () => void };

export function ResendCodeButton({ email, onResent }: Props) {
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useToast();
  const [sendSignInCode, { isLoading }] = useSendSignInCodeMutation();
  const currentTimeMs = useCurrentTime(1000);
  const [sentAtMs, setSentAtMs] = useState(currentTimeMs);
  const remainingSeconds = RESEND_DELAY_SECONDS - Math.round((currentTimeMs - sentAtMs) / 1000);

  async function resendCode(): Promise<void> {
    const { error } = await sendSignInCode({ email, language: getLanguage() });
    if (error) return showErrorToast(error);
    setSentAtMs(currentTimeMs);
    showToast(t('auth.resent'));
    onResent();
  }

  return (
    <Button
      label={
        remainingSeconds > 0
          ? t('auth.resendCountdown', { duration: formatDuration(remainingSeconds) })
          : t('auth.resend')
      }
      variant="secondary"
      size="small"
      className="self-center"
      isBusy={isLoading}
      isDisabled={remainingSeconds > 0}
      onPress={resendCode}
    />
  );
}
