import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';

import { AppText } from '../AppText';
import type { MediaUploads } from '../media/useMediaUploads';
import { ErrorNotice } from '../states/ErrorNotice';
import { OfflineNotice } from '../states/OfflineNotice';

/** Returns the message that says why a form cannot be published, or null if it can. */
export function usePublishingBlocker(uploads: MediaUploads, missingInputMessage: string | null): string | null {
  const { t } = useTranslation();

  if (!useIsOnline()) return t('common.offlinePublishing');
  return uploads.media.length < uploads.items.length ? t('media.uploadIncomplete') : missingInputMessage;
}

type Props = { blocker: string | null; error: unknown };

/** Shown above a Publish button: why it is disabled, else why its last attempt failed. */
export function PublishingNotice({ blocker, error }: Props) {
  const isOnline = useIsOnline();

  if (blocker && !isOnline) return <OfflineNotice message={blocker} />;
  if (blocker) {
    return (
      <AppText variant="caption" color="muted" aria-live="polite" className="text-center">
        {blocker}
      </AppText>
    );
  }
  return error ? <ErrorNotice error={error} /> : null;
}
