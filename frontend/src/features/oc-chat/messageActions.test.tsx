import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { buildOcExchange, buildOcMessage } from '@test/factories/ocMessages';
import { buildPage } from '@test/factories/pages';
import { renderOcChat, REPLY, revealWords, USER_MESSAGE } from '@test/renderOcChat';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const REGENERATE_ROUTE = 'POST /oc/oc-1/messages/:id/regenerate';
const REGENERATED_REPLY = { ...REPLY, body: 'Coffee?', versions: [REPLY.body, 'Coffee?'], selectedVersionIndex: 1 };

test('Regenerate replaces the reply with a second version', async () => {
  const { stubStream, pressButton } = await renderOcChat();
  const stream = stubStream(REGENERATE_ROUTE);

  await pressButton('Regenerate');
  await stream.resolveRequest(() => ({ reply: REGENERATED_REPLY }));
  await revealWords(2);

  expect(screen.getByText('Coffee?')).toBeOnTheScreen();
  expect(screen.getByLabelText('Version 2 of 2')).toBeOnTheScreen();
});

test('a failed Regenerate keeps the reply', async () => {
  const { httpClient, pressButton } = await renderOcChat();
  httpClient.stubError(REGENERATE_ROUTE, 503, 'model_unavailable');

  await pressButton('Regenerate');

  expect(screen.getByText(REPLY.body)).toBeOnTheScreen();
  expect(screen.getByText(/The AI didn't answer/)).toBeOnTheScreen();
});

test('a Regenerate of an outdated reply loads the newer messages', async () => {
  const { httpClient, pressButton } = await renderOcChat();
  httpClient.stubError(REGENERATE_ROUTE, 409, 'message_not_latest');
  httpClient.stubResponse('GET /oc/oc-1/messages', buildPage([buildOcMessage(3), REPLY, USER_MESSAGE]));

  await pressButton('Regenerate');

  expect(screen.getByText('Message 3')).toBeOnTheScreen();
});

test('requests a reply to an unanswered message', async () => {
  const { stubStream, pressButton } = await renderOcChat({ messages: [USER_MESSAGE] });
  const stream = stubStream(REGENERATE_ROUTE);

  await pressButton('Get a reply');
  await stream.resolveRequest(() => ({ reply: REPLY }));
  await revealWords(4);

  expect(screen.getByText(REPLY.body)).toBeOnTheScreen();
});

test('an edit replaces the last exchange', async () => {
  const { stubStream, selectMessageAction, sendMessage } = await renderOcChat();
  const stream = stubStream('POST /oc/oc-1/messages');

  await selectMessageAction(USER_MESSAGE.body, 'Edit and resend');
  await sendMessage('Good evening');
  await stream.resolveRequest(buildOcExchange);

  expect(stream.getRequestBody()).toMatchObject({ body: 'Good evening', replacesMessageId: USER_MESSAGE.id });
  expect(screen.queryByText(/morning/i)).not.toBeOnTheScreen();
});

test('a refused edit keeps the last exchange', async () => {
  const { httpClient, selectMessageAction, sendMessage } = await renderOcChat();
  httpClient.stubError('POST /oc/oc-1/messages', 422, 'ai_refused');

  await selectMessageAction(USER_MESSAGE.body, 'Edit and resend');
  await sendMessage('Good evening');

  expect(screen.getByText(REPLY.body)).toBeOnTheScreen();
  expect(screen.getByText('Editing your last message')).toBeOnTheScreen();
});

test('cancelling an edit restores the previous draft', async () => {
  const { user, selectMessageAction, pressButton } = await renderOcChat();
  await user.paste(screen.getByPlaceholderText('Message Mira'), 'Unfinished');
  await selectMessageAction(USER_MESSAGE.body, 'Edit and resend');

  await pressButton('Cancel editing');

  expect(screen.getByDisplayValue('Unfinished')).toBeOnTheScreen();
});

test('the menu quotes its message without markup', async () => {
  const { user } = await renderOcChat({ messages: [buildOcMessage(1, { body: '*She waves.* Hello' })] });

  await user.longPress(screen.getByText('She waves.'));

  // One match is the bubble, and the other is the menu.
  expect(screen.getAllByText('She waves. Hello')).toHaveLength(2);
});

test('Copy writes the message to the clipboard', async () => {
  const { selectMessageAction } = await renderOcChat();

  await selectMessageAction(REPLY.body, 'Copy');

  expect(setStringAsync).toHaveBeenCalledWith(REPLY.body);
});

test('Report opens the report screen for the reply', async () => {
  const { selectMessageAction, getSearchParams } = await renderOcChat();

  await selectMessageAction(REPLY.body, 'Report');

  expect(getSearchParams()).toMatchObject({ targetType: 'oc_message', targetId: REPLY.id });
});

test('Delete removes the message after a confirmation', async () => {
  const { httpClient, selectMessageAction, pressButton } = await renderOcChat();
  httpClient.stubResponse(`DELETE /oc/oc-1/messages/${REPLY.id}`);

  await selectMessageAction(REPLY.body, 'Delete');
  await pressButton('Delete');

  expect(screen.queryByText(REPLY.body)).not.toBeOnTheScreen();
});

test('Clear chat returns to the empty state after a confirmation', async () => {
  const { httpClient, pressButton } = await renderOcChat();
  httpClient.stubResponse('DELETE /oc/oc-1/messages', buildPage());
  await pressButton('More options');

  await pressButton('Clear chat');
  await pressButton('Clear chat');

  expect(screen.getByText('Say hello to Mira')).toBeOnTheScreen();
});
