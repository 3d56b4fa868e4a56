import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Dimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { draftEdited } from '@/store/fanfic/fanficDrafts';
import { changeAppState } from '@test/appState';
import { createFakeIntegrations, setOnline } from '@test/createFakeIntegrations';
import { buildFanfic, buildSaveResponse } from '@test/factories/fanfics';
import { buildIdol } from '@test/factories/idols';
import { buildDocument } from '@test/factories/storyDocuments';
import { PENDING_CONTINUATION, renderFanficEditor } from '@test/renderFanficEditor';
import { advanceTime, renderScreen } from '@test/renderScreen';

import { FanficEditorScreen } from './FanficEditorScreen';

const SAVE_ROUTE = 'PUT /fanfic/:id';
const params = { fanficId: 'fanfic-1' };

test('embeds a story that contains a closing script tag in the page', async () => {
  const bodyJson = buildDocument('</script><img onerror=alert(1)> $&');

  const { editorPage } = await renderFanficEditor({ bodyJson });

  expect(editorPage.getConfig().bodyJson).toEqual(bodyJson);
});

test('saves nothing if the story fails to load', async () => {
  const integrations = createFakeIntegrations();
  integrations.httpClient.stubError('GET /fanfic/:id', 503, 'service_unavailable');
  const { httpClient } = await renderScreen(FanficEditorScreen, { integrations, params });

  await advanceTime(30_000);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(httpClient.getRequests(SAVE_ROUTE)).toEqual([]);
});

test('retries a failed load on reconnect', async () => {
  const integrations = createFakeIntegrations();
  integrations.httpClient.stubError('GET /fanfic/:id', 503, 'service_unavailable');
  await renderScreen(FanficEditorScreen, { integrations, params });
  await act(async () => setOnline(integrations, false));
  integrations.httpClient.stubResponse('GET /fanfic/:id', buildFanfic());

  await act(async () => setOnline(integrations, true));

  expect(await screen.findByDisplayValue('Encore')).toBeOnTheScreen();
});

test('disables Continue with AI while the WebView reloads the page', async () => {
  const { editorPage } = await renderFanficEditor();

  await act(async () => editorPage.startReload());

  expect(screen.getByRole('button', { name: 'Continue with AI' })).toBeDisabled();
});

test('keeps the body if an autosave fires before the page is ready', async () => {
  const integrations = createFakeIntegrations();
  integrations.httpClient.stubResponse('GET /fanfic/:id', buildFanfic());
  const { httpClient, user } = await renderScreen(FanficEditorScreen, { integrations, params });

  await user.type(screen.getByLabelText('Title'), '!');
  await advanceTime(2000);

  expect(httpClient.getRequests(SAVE_ROUTE)).toMatchObject([
    { body: { title: 'Encore!', bodyJson: buildDocument('She left.') } },
  ]);
});

test('shows the save state and the word count', async () => {
  const { reportStory } = await renderFanficEditor();

  await reportStory('She left early.');
  expect(screen.getByText('Saving · 3 words')).toBeOnTheScreen();

  await advanceTime(2000);
  expect(screen.getByText('Saved · 3 words')).toBeOnTheScreen();
});

test('shows "Not saved" if both the phone and the server fail', async () => {
  const { reportStory, httpClient, keyValueStorage } = await renderFanficEditor();
  httpClient.stubError(SAVE_ROUTE, 503, 'service_unavailable');
  keyValueStorage.setItem = () => Promise.reject(new Error('The disk is full'));

  await reportStory('She left early.');
  await advanceTime(2000);

  expect(screen.getByText('Not saved · 3 words')).toBeOnTheScreen();
});

test('leaving waits for the last keystrokes and saves them', async () => {
  const { publishPageEvent, pressButton, reportStory, httpClient, getPathname } = await renderFanficEditor();
  await publishPageEvent({ type: 'story-change-scheduled' });

  await pressButton('Back');
  await reportStory('She left early.');

  expect(getPathname()).toBe('/');
  expect(httpClient.getRequests(SAVE_ROUTE)).toMatchObject([{ body: { bodyJson: buildDocument('She left early.') } }]);
});

test('reloads the page with the latest draft after its process is terminated', async () => {
  const { editorPage, reportStory } = await renderFanficEditor();
  await reportStory('She left early.');

  await act(async () => editorPage.terminateProcess());

  expect(editorPage.getConfig().bodyJson).toEqual(buildDocument('She left early.'));
});

test('reloads the page after a second editor on the stack has changed the story', async () => {
  const { editorPage, store } = await renderFanficEditor();
  await act(async () => router.push('/stories/fanfic-1'));
  await act(async () => store.dispatch(draftEdited('fanfic-1', { bodyJson: buildDocument('She stayed.') })));

  await act(async () => router.back());

  expect(editorPage.getConfig().bodyJson).toEqual(buildDocument('She stayed.'));
});

test("loads another device's version on returning to the foreground", async () => {
  const { editorPage, httpClient } = await renderFanficEditor();
  httpClient.stubResponse('GET /fanfic/:id', buildFanfic({ version: 2, bodyJson: buildDocument('Tablet.') }));

  await act(async () => changeAppState('active'));

  expect(editorPage.getConfig().bodyJson).toEqual(buildDocument('Tablet.'));
});

test("links to the copy of another device's text after a conflict", async () => {
  const { httpClient, reportStory, pressButton, getPathname } = await renderFanficEditor();
  httpClient.stubResponse(SAVE_ROUTE, buildSaveResponse({ conflictCopyId: 'fanfic-copy' }));
  await reportStory('She left early.');
  await advanceTime(2000);

  await pressButton('Open');

  expect(getPathname()).toBe('/stories/fanfic-copy');
});

test('saves a tag chosen in the picker', async () => {
  const { httpClient, pressButton } = await renderFanficEditor();
  httpClient.stubResponse('GET /idols', { items: [buildIdol({ id: 'idol-aria', name: 'Aria' })] });
  await pressButton('Tag characters');

  await pressButton('Aria');
  await advanceTime(2000);

  expect(httpClient.getRequests(SAVE_ROUTE)).toMatchObject([{ body: { tags: ['idol-aria'] } }]);
});

describe('with a pending continuation in a short window', () => {
  const defaultWindow = Dimensions.get('window');
  beforeEach(() => Dimensions.set({ window: { width: 320, height: 640, scale: 2, fontScale: 1 } }));
  afterEach(() => act(() => Dimensions.set({ window: defaultWindow })));

  test('the title is hidden', async () => {
    await renderFanficEditor({ pendingContinuation: PENDING_CONTINUATION });

    expect(screen.queryByLabelText('Title')).toBeNull();
  });

  test('the title returns after Accept', async () => {
    const { pressButton, reportStory } = await renderFanficEditor({ pendingContinuation: PENDING_CONTINUATION });

    await pressButton('Accept');
    await reportStory('She left.');

    expect(screen.getByLabelText('Title')).toBeOnTheScreen();
  });

  test('Publish shows a missing title', async () => {
    const { pressButton } = await renderFanficEditor({ title: '', pendingContinuation: PENDING_CONTINUATION });

    await pressButton('Publish');

    expect(screen.getByText('Give your story a title to publish it')).toBeOnTheScreen();
  });
});

describe('with the keyboard open', () => {
  beforeEach(() => jest.mocked(useKeyboardState).mockReturnValue(true));
  afterEach(() => jest.mocked(useKeyboardState).mockReturnValue(false));

  test('focusing the body hides the title', async () => {
    const { publishPageEvent } = await renderFanficEditor();

    await publishPageEvent({ type: 'page-focused' });

    expect(screen.queryByLabelText('Title')).toBeNull();
  });

  test('typing an instruction hides the format toolbar', async () => {
    const { publishPageEvent, pressButton, user } = await renderFanficEditor();
    await publishPageEvent({ type: 'page-focused' });
    await pressButton('Give the AI a direction');

    await user.type(screen.getByLabelText('What should happen next?'), 'A storm');

    expect(screen.queryByRole('button', { name: 'Bold' })).toBeNull();
  });

  test('the tag picker opens after the title has lost the focus', async () => {
    const { pressButton, user } = await renderFanficEditor();
    await user.type(screen.getByLabelText('Title'), '!');

    await pressButton('Tag characters');

    expect(screen.getByText('Your characters')).toBeOnTheScreen();
  });

  test('Done removes the focus from the page', async () => {
    const { editorPage, pressButton } = await renderFanficEditor();

    await pressButton('Done');

    expect(editorPage.commands.at(-1)).toEqual({ type: 'blur' });
  });
});
