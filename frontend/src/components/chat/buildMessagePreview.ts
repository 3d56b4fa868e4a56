import { stripMarkup } from '@/utils/messageMarkup';

import { formatMessageTime } from './TimeSeparator';
import type { ActionMenu } from '../overlays/useDialogs';

export function buildMessagePreview({ body, createdAt }: { body: string; createdAt: string }): ActionMenu['preview'] {
  return { text: stripMarkup(body), caption: formatMessageTime(createdAt) };
}
