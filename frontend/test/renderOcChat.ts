import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { OcChatScreen } from '@/features/oc-chat/OcChatScreen';

import { createFakeIntegrations } from './createFakeIntegrations';
import { buildOcMessage } from './factories/ocMessages';
import { buildOc } from './factories/ocs';
import { buildPage } from './factories/pages';
import { advanceTime, renderScreen } from './renderScreen';

const VIEWPORT_SIZE = { width: 390, height: 844 };
const SCROLL_TO_TOP_EVENT = {
  nativeEvent: { contentOffset: { x: 0, y: 0 }, contentSize: VIEWPORT_SIZE, layoutMeasurement: VIEWPORT_SIZE },
};

export const USER_MESSAGE = buildOcMessage(1, { sender: 'user', body: 'Good morning', clientRequestId: 'request-1' });
export const REPLY = buildOcMessage(2, { body: 'Morning, Sam. Tea?', clientRequestId: 'request-1' });

/** Renders the chat with Mira. `messages` are oldest first. */
export async function renderOcChat({
  messages = [USER_MESSAGE, REPLY],
  memories = [] as string[],
  integrations = createFakeIntegrations(),
} = {}) {
  const { httpClient, realtimeClient } = integrations;
  httpClient.stubResponse('GET /oc/oc-1', buildOc());
  httpClient.stubResponse('GET /oc/oc-1/messages', buildPage([...messages].reverse()));
  httpClient.stubResponse('GET /oc/oc-1/memories', { memories });
  const view = await renderScreen(OcChatScreen, { integrations, params: { ocId: 'oc-1' } });
  await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());
  await advanceTime(100);
  // The test renderer emits no scroll event, without which FlashList mounts only the last row.
  for (const list of screen.queryAllByTestId('message-list')) fireEvent.scroll(list, SCROLL_TO_TOP_EVENT);
  await advanceTime(100);

  /** Also waits for a sheet to close. */
  async function pressButton(name: string) {
    await view.user.press(screen.getByRole('button', { name }));
    await advanceTime(250);
    await advanceTime(20);
  }

  return {
    ...view,
    pressButton,
    async sendMessage(text: string) {
      await view.user.paste(screen.getByPlaceholderText('Message Mira'), text);
      await pressButton('Send');
    },
    async selectMessageAction(body: string, actionName: string) {
      // A timer triggers the long press, so it must advance inside act.
      const user = userEvent.setup({ advanceTimers: (durationMs) => act(() => jest.advanceTimersByTime(durationMs)) });
      await user.longPress(screen.getByText(body));
      await pressButton(actionName);
    },
    /** Keeps the next request to `route` open until resolveRequest is called. */
    stubStream(route: string) {
      let resolveResponse;
      httpClient.stubHandler(route, () => new Promise((resolve) => (resolveResponse = resolve)));
      const getRequestBody = () => httpClient.getRequests(route)[0]?.body as { clientRequestId: string };
      return {
        getRequestBody,
        publishText: (text: string) =>
          act(async () =>
            realtimeClient.publishEvent('text_progress', { clientRequestId: getRequestBody().clientRequestId, text }),
          ),
        resolveRequest: (buildResponse) => act(async () => resolveResponse({ data: buildResponse(getRequestBody()) })),
      };
    },
  };
}

export async function revealWords(wordCount: number) {
  for (let index = 0; index < wordCount; index += 1) await advanceTime(35);
}
