import { screen } from '@testing-library/react-native';

import { buildOcMessage } from '@test/factories/ocMessages';
import { renderOcChat, USER_MESSAGE } from '@test/renderOcChat';

const ADD_ROUTE = 'POST /oc/oc-1/memories';
const REPLACE_ROUTE = 'PUT /oc/oc-1/memories';

async function openMemoriesSheet(memories) {
  const chat = await renderOcChat({ memories });
  chat.httpClient.stubHandler(REPLACE_ROUTE, ({ body }) => ({ data: body }));
  await chat.pressButton('Memories');
  return chat;
}

test('Remember saves a message with the name of its speaker', async () => {
  const { httpClient, selectMessageAction } = await renderOcChat();

  await selectMessageAction(USER_MESSAGE.body, 'Remember');

  expect(httpClient.getRequests(ADD_ROUTE)).toMatchObject([{ body: { text: 'Sam said: Good morning' } }]);
});

test('Remember opens a long message for shortening', async () => {
  const body = 'a'.repeat(200);
  const { selectMessageAction } = await renderOcChat({ messages: [buildOcMessage(1, { body })] });

  await selectMessageAction(body, 'Remember');

  expect(screen.getByDisplayValue(`Mira said: ${body}`)).toBeOnTheScreen();
  expect(screen.getByText('Use 200 characters or fewer')).toBeOnTheScreen();
});

test('keeps the text of a memory that the server refuses', async () => {
  const { httpClient, user, pressButton } = await openMemoriesSheet([]);
  httpClient.stubError(ADD_ROUTE, 422, 'content_blocked');
  await user.paste(screen.getByLabelText('New memory'), 'Unsafe');

  await pressButton('Add memory');

  expect(screen.getByText(/community rules/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Unsafe')).toBeOnTheScreen();
});

test('changing a refused memory clears the error', async () => {
  const { httpClient, user, pressButton } = await openMemoriesSheet([]);
  httpClient.stubError(ADD_ROUTE, 422, 'content_blocked');
  await user.paste(screen.getByLabelText('New memory'), 'Unsafe');
  await pressButton('Add memory');

  await user.paste(screen.getByLabelText('New memory'), 'Likes tea');

  expect(screen.queryByText(/community rules/)).not.toBeOnTheScreen();
});

test('edits a memory', async () => {
  const { user, pressButton } = await openMemoriesSheet(['Likes tea']);
  await pressButton('Edit: Likes tea');
  await user.paste(screen.getByLabelText('Edit memory'), 'Likes coffee');

  await pressButton('Save');

  expect(screen.getByText('Likes coffee')).toBeOnTheScreen();
});

test('removes a memory after a confirmation', async () => {
  const { httpClient, pressButton } = await openMemoriesSheet(['Likes tea', 'Has a cat']);

  await pressButton('Forget: Likes tea');
  await pressButton('Forget');

  expect(httpClient.getRequests(REPLACE_ROUTE)).toMatchObject([{ body: { memories: ['Has a cat'] } }]);
});

test('says that ten memories fill the list', async () => {
  await openMemoriesSheet(Array.from({ length: 10 }, (_, index) => `Fact ${index}`));

  expect(screen.getByText(/Memories are full/)).toBeOnTheScreen();
});
