import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { changeAppState } from '@test/appState';
import { setOnline } from '@test/createFakeIntegrations';
import { buildPage } from '@test/factories/pages';
import { buildPartyMessage } from '@test/factories/party';
import { renderPartyRoom, sendMessage } from '@test/renderPartyRoom';
import { advanceTime } from '@test/renderScreen';

import { READ_INTERVAL_MS } from './hooks/useReadTracking';
import { TYPING_EXPIRY_MS } from './hooks/useTypingNames';

const RUE_TYPING = { roomId: 'room-1', userId: 'user-rue', displayName: 'Rue' };

afterEach(() => act(async () => changeAppState('active')));

describe('messages', () => {
  test("shows a published message with its persona and its owner's handle", async () => {
    const { realtimeClient } = await renderPartyRoom();
    const message = buildPartyMessage(2, { persona: { name: 'Juno', image: null } });

    await act(async () => realtimeClient.publishEvent('message', message));

    expect(await screen.findByText('Juno · played by @rue')).toBeOnTheScreen();
  });

  test('shows the messages missed during a disconnection', async () => {
    const { httpClient, realtimeClient } = await renderPartyRoom();
    httpClient.stubResponse('GET /rooms/room-1/messages/after/message-1', buildPage([buildPartyMessage(2)]));
    realtimeClient.disconnect();

    await act(async () => realtimeClient.connect());

    expect(await screen.findByText('Message 2')).toBeOnTheScreen();
  });

  test('sends an offline message once, after reconnecting', async () => {
    const { user, ...integrations } = await renderPartyRoom();
    await act(async () => setOnline(integrations, false));
    await sendMessage(user, 'Queued');

    await act(async () => setOnline(integrations, true));
    await advanceTime(2000);

    expect(integrations.realtimeClient.getClientPayloads('message')).toMatchObject([
      { roomId: 'room-1', body: 'Queued' },
    ]);
  });

  test('returns a blocked message to the composer', async () => {
    const { realtimeClient, user } = await renderPartyRoom();
    realtimeClient.stubAcknowledgement('message', () => ({ error: { status: 422, code: 'content_blocked' } }));

    await sendMessage(user, 'Flagged');

    expect(await screen.findByText(/community rules/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Flagged')).toBeOnTheScreen();
  });

  test('shows the support card for a message that suggests self-harm', async () => {
    const { realtimeClient, user } = await renderPartyRoom();
    realtimeClient.stubAcknowledgement('message', () => ({ error: { status: 422, code: 'self_harm_support' } }));

    await sendMessage(user, 'Flagged');

    expect(await screen.findByRole('button', { name: 'findahelpline.com' })).toBeOnTheScreen();
  });

  test('reports a message from its menu', async () => {
    const { user, getSearchParams } = await renderPartyRoom();

    fireEvent(await screen.findByText('Message 1'), 'longPress');
    await user.press(screen.getByRole('button', { name: 'Report' }));

    await waitFor(() => expect(getSearchParams()).toMatchObject({ targetType: 'room_message', targetId: 'message-1' }));
  });
});

describe('unread messages', () => {
  test('shows the divider for messages from before the room opened', async () => {
    await renderPartyRoom({ messages: [buildPartyMessage(2), buildPartyMessage(1)] });

    expect(await screen.findByText('New messages')).toBeOnTheScreen();
  });

  test('shows no divider for a message that arrives on screen', async () => {
    const { realtimeClient } = await renderPartyRoom();

    await act(async () => realtimeClient.publishEvent('message', buildPartyMessage(2)));

    await screen.findByText('Message 2');
    expect(screen.queryByText('New messages')).toBeNull();
  });

  test('loads the older page on which the unread messages begin', async () => {
    const messages = Array.from({ length: 30 }, (_, index) => buildPartyMessage(40 - index));

    const { httpClient } = await renderPartyRoom({ messages, nextCursor: 'older' });

    await waitFor(() =>
      expect(httpClient.getRequests('GET /rooms/room-1/messages').at(-1).params).toEqual({ cursor: 'older' }),
    );
  });

  test('marks a burst of messages as read with one event', async () => {
    const { realtimeClient } = await renderPartyRoom();

    await act(async () => realtimeClient.publishEvent('message', buildPartyMessage(2)));
    await act(async () => realtimeClient.publishEvent('message', buildPartyMessage(3)));
    await advanceTime(2 * READ_INTERVAL_MS);

    expect(realtimeClient.getClientPayloads('read')).toEqual([{ roomId: 'room-1' }]);
  });

  test('leaves a message unread while the app is in the background', async () => {
    const { realtimeClient } = await renderPartyRoom();
    await act(async () => changeAppState('background'));

    await act(async () => realtimeClient.publishEvent('message', buildPartyMessage(2)));
    await advanceTime(READ_INTERVAL_MS);

    expect(realtimeClient.getClientPayloads('read')).toEqual([]);
  });
});

describe('typing', () => {
  test('the indicator expires', async () => {
    const { realtimeClient } = await renderPartyRoom();
    await act(async () => realtimeClient.publishEvent('typing', RUE_TYPING));
    expect(screen.getByText('Rue is typing')).toBeOnTheScreen();

    await advanceTime(TYPING_EXPIRY_MS);

    expect(screen.queryByText('Rue is typing')).toBeNull();
  });

  test('another event extends the indicator', async () => {
    const { realtimeClient } = await renderPartyRoom();
    await act(async () => realtimeClient.publishEvent('typing', RUE_TYPING));
    await advanceTime(TYPING_EXPIRY_MS - 1);

    await act(async () => realtimeClient.publishEvent('typing', RUE_TYPING));
    await advanceTime(TYPING_EXPIRY_MS - 1);

    expect(screen.getByText('Rue is typing')).toBeOnTheScreen();
  });

  test("the member's message ends the indicator", async () => {
    const { realtimeClient } = await renderPartyRoom();
    await act(async () => realtimeClient.publishEvent('typing', RUE_TYPING));

    await act(async () => realtimeClient.publishEvent('message', buildPartyMessage(2)));

    expect(screen.queryByText('Rue is typing')).toBeNull();
  });

  test('an event of another room shows no indicator', async () => {
    const { realtimeClient } = await renderPartyRoom();

    await act(async () => realtimeClient.publishEvent('typing', { ...RUE_TYPING, roomId: 'room-2' }));

    expect(screen.queryByText('Rue is typing')).toBeNull();
  });

  test('a burst of keystrokes emits one event', async () => {
    const { realtimeClient, user } = await renderPartyRoom();

    await user.type(screen.getByPlaceholderText('Message the room'), 'Hello');

    expect(realtimeClient.getClientPayloads('typing')).toEqual([{ roomId: 'room-1' }]);
  });
});

test.each([
  ['removed', 'The host removed you'],
  ['room_deleted', 'This room has closed'],
])('replaces the conversation after the departure "%s"', async (reason, expectedTitle) => {
  const { realtimeClient } = await renderPartyRoom();

  await act(async () =>
    realtimeClient.publishEvent('room_departure', { roomId: 'room-1', roomName: 'Encore', reason }),
  );

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
});
