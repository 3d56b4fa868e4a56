import { stripMarkup } from '@/utils/messageMarkup';

import type { ActionMenu } from '../overlays/useDialogs';
import { formatMessageTime } from './TimeSeparator';

export function buildMessagePreview({ body, createdAt }: { body: string; createdAt: string }): ActionMenu['preview'] {
  return { text: stripMarkup(body), caption: formatMessageTime(createdAt) };
}
