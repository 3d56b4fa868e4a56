import { router } from 'expo-router';

import { stripMarkup } from '@/utils/messageMarkup';

/** Opens Generate for a job that appears in the chat with `ocId`. `messageBody` becomes the editable prompt. */
export function openGenerateScreen(ocId: string, messageBody?: string): void {
  const params = { source: 'chat', ocId, ...(messageBody && { prompt: stripMarkup(messageBody) }) };
  router.navigate({ pathname: '/generate', params });
}
