import { createURL } from 'expo-linking';

import { i18n } from '@/i18n';
import { hasErrorCode } from '@/integrations/apiResult';

export function buildInviteUrl(code: string): string {
  return createURL(`invite/${code}`);
}

/** Returns the code in `text`, which is a typed code, an invite URL or a message that contains one. */
export function parseInviteCode(text: string): string {
  const code = /\/invite\/(\w+)/.exec(text)?.[1] ?? text;
  return code.normalize('NFKC').replace(/[^0-9a-z]/gi, '');
}

/** ABCD 2345 */
export function formatInviteCode(code: string): string {
  const groupLength = code.length / 2;
  return `${code.slice(0, groupLength)} ${code.slice(groupLength)}`;
}

/** Returns the reason why an invite is unusable, or undefined if a retry may resolve `error`. */
export function getInviteRefusalMessage(error: unknown): string | undefined {
  if (hasErrorCode(error, 'room_access_denied')) return i18n.t('errors.room_access_denied');
  const isInvalidCode = hasErrorCode(error, 'invalid_invite_code') || hasErrorCode(error, 'validation_failed');
  return isInvalidCode ? i18n.t('errors.invalid_invite_code') : undefined;
}
