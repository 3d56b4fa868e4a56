import { act, screen } from '@testing-library/react-native';

import { FanficEditorScreen } from '@/features/fanfic/FanficEditorScreen';
import type { FanficResponse, PendingContinuation } from '@/services/generated/schema';
import type { PageEvent } from '@editor/protocol';

import { createFakeIntegrations } from './createFakeIntegrations';
import { buildFanfic, buildSaveResponse } from './factories/fanfics';
import { buildDocument } from './factories/storyDocuments';
import { advanceTime, renderScreen } from './renderScreen';

const SHEET_ANIMATION_MS = 300;

export const PENDING_CONTINUATION = { from: 4, to: 10, text: ' left.' };

/** Renders the editor with a loaded story and a page that is ready. */
export async function renderFanficEditor(overrides: Partial<FanficResponse> = {}) {
  const integrations = createFakeIntegrations();
  const fanfic = buildFanfic(overrides);
  integrations.httpClient.stubResponse('GET /fanfic/:id', fanfic);
  integrations.httpClient.stubResponse('PUT /fanfic/:id', buildSaveResponse());
  const result = await renderScreen(FanficEditorScreen, { integrations, params: { fanficId: fanfic.id } });
  const publishPageEvent = (event: PageEvent) => act(async () => integrations.editorPage.publishEvent(event));
  await publishPageEvent({ type: 'page-ready' });

  return {
    ...result,
    publishPageEvent,
    reportStory: (text: string, pendingContinuation: PendingContinuation | null = null) =>
      publishPageEvent({
        type: 'story-changed',
        payload: {
          bodyJson: buildDocument(text),
          pendingContinuation,
          excerpt: text,
          wordCount: text.split(' ').length,
          characterCount: text.length,
        },
      }),
    async pressButton(name: string) {
      await result.user.press(await screen.findByRole('button', { name }));
      await advanceTime(SHEET_ANIMATION_MS);
    },
  };
}
