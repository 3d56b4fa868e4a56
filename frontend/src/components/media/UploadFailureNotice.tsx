import { useTranslation } from 'react-i18next';

import { isApiError } from '@/integrations/apiResult';
import { getErrorMessage } from '@/services/errorMessages';

import { Button } from '../Button';
import { Notice } from '../Notice';
import type { MediaUploads } from './useMediaUploads';

// The server refused the file itself, so sending it again cannot succeed.
const FILE_REJECTION_STATUSES = [413, 422];

/** Renders nothing unless an upload has failed. */
export function UploadFailureNotice({ uploads }: { uploads: MediaUploads }) {
  const { t } = useTranslation();
  const failures = uploads.items.filter((item) => item.status === 'failed');
  const retryableFailures = failures.filter(
    ({ error }) => !(isApiError(error) && FILE_REJECTION_STATUSES.includes(error.status)),
  );
  const displayedFailure = retryableFailures[0] ?? failures[0];
  if (!displayedFailure) return null;

  return (
    <Notice
      message={getErrorMessage(displayedFailure.error)}
      action={
        retryableFailures.length > 0 && (
          <Button
            label={t('common.retry')}
            accessibilityLabel={t('media.retryUpload')}
            variant="secondary"
            size="small"
            onPress={() => retryableFailures.forEach(({ key, file }) => uploads.uploadFile(key, file))}
          />
        )
      }
    />
  );
}
