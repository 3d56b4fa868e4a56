import { isApiError } from '@/integrations/apiResult';

import type { MediaUploads } from './useMediaUploads';
import { ErrorNotice } from '../states/ErrorNotice';

// The server refused the file itself, so sending it again cannot succeed.
const FILE_REJECTION_STATUSES = [413, 422];

/** Renders nothing unless an upload has failed. */
export function UploadFailureNotice({ uploads }: { uploads: MediaUploads }) {
  const failures = uploads.items.filter((item) => item.status === 'failed');
  const retryableFailures = failures.filter(
    ({ error }) => !(isApiError(error) && FILE_REJECTION_STATUSES.includes(error.status)),
  );

  function retryUploads(): void {
    retryableFailures.forEach(({ key, file }) => uploads.uploadFile(key, file));
  }

  if (retryableFailures[0]) return <ErrorNotice error={retryableFailures[0].error} onRetry={retryUploads} />;
  return failures[0] ? <ErrorNotice error={failures[0].error} /> : null;
}
