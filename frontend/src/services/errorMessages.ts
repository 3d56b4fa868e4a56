import { i18n } from '@/i18n';
import { isApiError } from '@/integrations/apiResult';

/** Returns the translation of the error's code, else the server's message. */
export function getErrorMessage(error: unknown): string {
  if (!isApiError(error)) return i18n.t('errors.unknown');
  // This message names the field and its limit.
  if (error.code === 'validation_failed') return error.message;
  return i18n.t(`errors.${error.code}`, { defaultValue: error.message });
}
