import { i18n } from '@/i18n';
import { isApiError } from '@/integrations/apiResult';

import { MAX_UPLOAD_BYTES } from './generated/constraints';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const UPLOAD_LIMITS = {
  maxImageMegabytes: MAX_UPLOAD_BYTES.image / BYTES_PER_MEGABYTE,
  maxVideoMegabytes: MAX_UPLOAD_BYTES.video / BYTES_PER_MEGABYTE,
};

/** Returns the translation of the error's code, else the server's message. */
export function getErrorMessage(error: unknown): string {
  if (!isApiError(error)) return i18n.t('errors.unknown');
  // This message names the field and its limit.
  if (error.code === 'validation_failed') return error.message;
  return i18n.t(`errors.${error.code}`, { defaultValue: error.message, ...UPLOAD_LIMITS });
}
