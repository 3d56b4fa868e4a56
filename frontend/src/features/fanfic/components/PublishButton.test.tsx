import { screen } from '@testing-library/react-native';

import { buildFanfic } from '@test/factories/fanfics';
import { PENDING_CONTINUATION, renderFanficEditor } from '@test/renderFanficEditor';

const PUBLISH_ROUTE = 'PUT /fanfic/:id/publication';
const PUBLICATION = { postId: 'post-1', hasUnpublishedChanges: false };

test('opens the post after a confirmed Publish', async () => {
  const { httpClient, pressButton, getPathname } = await renderFanficEditor();
  httpClient.stubResponse(PUBLISH_ROUTE, PUBLICATION);

  await pressButton('Publish');
  await pressButton('Publish story');

  expect(getPathname()).toBe('/posts/post-1');
});

test('asks for a missing title', async () => {
  const { pressButton } = await renderFanficEditor({ title: ' ' });

  await pressButton('Publish');

  expect(screen.getByText('Give your story a title to publish it')).toBeOnTheScreen();
});

test.each([
  ['Accept it and publish', 'accept-continuation'],
  ['Undo it and publish', 'undo-continuation'],
])('"%s" publishes the version that has the continuation resolved', async (label, commandType) => {
  const editor = await renderFanficEditor({ pendingContinuation: PENDING_CONTINUATION });
  await editor.pressButton('Publish');

  await editor.pressButton(label);
  await editor.reportStory('She left.');

  expect(editor.editorPage.commands.at(-1)).toEqual({ type: commandType });
  expect(editor.httpClient.getRequests(PUBLISH_ROUTE)).toMatchObject([{ body: { version: 2 } }]);
});

test('says why the safety filter blocked the story', async () => {
  const { httpClient, pressButton } = await renderFanficEditor();
  httpClient.stubError(PUBLISH_ROUTE, 422, 'content_blocked');

  await pressButton('Publish');
  await pressButton('Publish story');

  expect(screen.getByText(/doesn't fit our community rules/)).toBeOnTheScreen();
});

test("shows another device's version instead of publishing it unseen", async () => {
  const { httpClient, pressButton } = await renderFanficEditor();
  httpClient.stubError(PUBLISH_ROUTE, 409, 'version_conflict');
  httpClient.stubResponse('GET /fanfic/:id', buildFanfic({ version: 2, title: 'From the tablet' }));

  await pressButton('Publish');
  await pressButton('Publish story');

  expect(screen.getByDisplayValue('From the tablet')).toBeOnTheScreen();
});

test('Update publishes later edits', async () => {
  const { httpClient, pressButton, reportStory } = await renderFanficEditor({ publication: PUBLICATION });
  httpClient.stubResponse(PUBLISH_ROUTE, PUBLICATION);
  await reportStory('She stayed.');

  await pressButton('Update');
  await pressButton('Publish my edits');

  expect(screen.getByText('Readers now see your edits')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Published' })).toBeOnTheScreen();
});

test('Unpublish makes the story a draft', async () => {
  const { httpClient, pressButton } = await renderFanficEditor({ publication: PUBLICATION });
  httpClient.stubResponse('DELETE /fanfic/:id/publication');
  await pressButton('Published');

  await pressButton('Unpublish');
  await pressButton('Unpublish');

  expect(await screen.findByRole('button', { name: 'Publish' })).toBeOnTheScreen();
});
