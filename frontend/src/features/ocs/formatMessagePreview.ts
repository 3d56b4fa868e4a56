import { i18n } from '@/i18n';
import type { OcLastMessage } from '@/services/generated/schema';
import { stripMarkup } from '@/utils/messageMarkup';

/** Returns `message` as one paragraph, without the asterisks around its actions. */
export function formatMessagePreview(message: OcLastMessage | null): string {
  if (!message) return i18n.t('ocs.list.noMessages');
  const body = stripMarkup(message.body);
  return message.sender === 'user' ? i18n.t('ocs.list.ownMessage', { body }) : body;
}
