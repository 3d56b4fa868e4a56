import { act, screen } from '@testing-library/react-native';

import { setOnline } from '@test/createFakeIntegrations';
import { PENDING_CONTINUATION, renderFanficEditor } from '@test/renderFanficEditor';
import { advanceTime } from '@test/renderScreen';

const CONTINUE_ROUTE = 'POST /fanfic/:id/continue';
const STOP_ROUTE = 'POST /text-streams/:id/stop';

async function startRequest(editor, buttonName = 'Continue with AI', precedingText = 'She left.') {
  await editor.pressButton(buttonName);
  await editor.publishPageEvent({ type: 'continuation-started', payload: { precedingText } });
  await advanceTime(20);
  return editor.httpClient.getRequests(CONTINUE_ROUTE).at(-1)?.body;
}

test('streams approved text into the page word by word', async () => {
  const editor = await renderFanficEditor();
  const { clientRequestId } = await startRequest(editor);

  await act(async () => editor.realtimeClient.publishEvent('text_progress', { clientRequestId, text: 'It rained.' }));
  await advanceTime(40);
  await advanceTime(40);

  expect(editor.editorPage.commands.slice(-2)).toEqual([
    { type: 'stream-continuation', payload: 'It' },
    { type: 'stream-continuation', payload: 'It rained.' },
  ]);
});

test('shows progress until the page has reported the finished attempt', async () => {
  const editor = await renderFanficEditor();
  editor.httpClient.stubResponse(CONTINUE_ROUTE, { text: 'It rained.' });

  await startRequest(editor);

  expect(screen.getByText('Writing what comes next…')).toBeOnTheScreen();
});

test('offers Continue with AI again after an attempt that exceeds the length limit', async () => {
  const editor = await renderFanficEditor();
  editor.httpClient.stubResponse(CONTINUE_ROUTE, { text: 'It rained.' });
  await startRequest(editor);

  await editor.publishPageEvent({ type: 'story-limit-reached' });

  expect(screen.getByRole('button', { name: 'Continue with AI' })).toBeOnTheScreen();
});

test('saves an edited title before requesting a continuation', async () => {
  const editor = await renderFanficEditor();
  await editor.user.type(screen.getByLabelText('Title'), '!');

  await startRequest(editor);

  expect(editor.httpClient.getRequests('PUT /fanfic/:id')).toMatchObject([{ body: { title: 'Encore!' } }]);
});

test.each(['Stop', 'Back'])('%s stops the running request', async (buttonName) => {
  const editor = await renderFanficEditor();
  const { clientRequestId } = await startRequest(editor);

  await editor.pressButton(buttonName);

  expect(editor.httpClient.getRequests(STOP_ROUTE)).toMatchObject([{ path: `/text-streams/${clientRequestId}/stop` }]);
});

test('Stop shows progress until the request has returned', async () => {
  const editor = await renderFanficEditor();
  editor.httpClient.stubResponse(STOP_ROUTE);
  await startRequest(editor);

  await editor.pressButton('Stop');

  expect(screen.getByRole('button', { name: 'Stop' })).toBeBusy();
});

test('Stop restores the story if the server is unreachable', async () => {
  const editor = await renderFanficEditor();
  await startRequest(editor);
  await act(async () => setOnline(editor, false));

  await editor.pressButton('Stop');

  expect(editor.editorPage.commands.at(-1)).toEqual({ type: 'cancel-continuation' });
});

test('a refusal restores the story and keeps the instruction', async () => {
  const editor = await renderFanficEditor({ pendingContinuation: PENDING_CONTINUATION });
  editor.httpClient.stubError(CONTINUE_ROUTE, 422, 'ai_refused');
  await editor.user.type(screen.getByLabelText('Try another direction (optional)'), 'Darker');

  await startRequest(editor, 'Regenerate');

  expect(editor.editorPage.commands.at(-1)).toEqual({ type: 'cancel-continuation' });
  expect(screen.getByText(/The AI can't write that/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Darker')).toBeOnTheScreen();
});

test('keeps the last 5 attempts', async () => {
  const editor = await renderFanficEditor({ pendingContinuation: PENDING_CONTINUATION });
  for (const text of ['One.', 'Two.', 'Three.', 'Four.', 'Five.']) {
    editor.httpClient.stubResponse(CONTINUE_ROUTE, { text });
    await startRequest(editor, 'Regenerate');
  }

  for (let pressCount = 0; pressCount < 4; pressCount++) await editor.pressButton('Previous attempt');

  expect(screen.getByText('1 of 5')).toBeOnTheScreen();
  expect(editor.editorPage.commands.at(-1)).toEqual({ type: 'finish-continuation', payload: 'One.' });
});

test('an empty story asks for a first line or an instruction', async () => {
  const editor = await renderFanficEditor();

  const request = await startRequest(editor, 'Continue with AI', '');

  expect(screen.getByText('Write a first line, or tell the AI how to begin.')).toBeOnTheScreen();
  expect(request).toBeUndefined();
});

test('an empty story continues from an instruction', async () => {
  const editor = await renderFanficEditor();
  await editor.pressButton('Give the AI a direction');
  await editor.user.type(screen.getByLabelText('What should happen next?'), 'A storm');

  const request = await startRequest(editor, 'Continue with AI', '');

  expect(request).toMatchObject({ precedingText: '', instruction: 'A storm' });
});

test('offline, Continue with AI is disabled and says why', async () => {
  const editor = await renderFanficEditor();

  await act(async () => setOnline(editor, false));

  expect(screen.getByRole('button', { name: 'Continue with AI' })).toBeDisabled();
  expect(screen.getByText(/need a connection/)).toBeOnTheScreen();
});
