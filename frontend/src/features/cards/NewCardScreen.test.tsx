import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeIntegrations, setOnline } from '@test/createFakeIntegrations';
import { buildCard } from '@test/factories/cards';
import { buildMedia } from '@test/factories/media';
import { buildOc } from '@test/factories/ocs';
import { buildPage } from '@test/factories/pages';
import { CAPTURED_VIEW_URI } from '@test/fakes/fakeViewCapturer';
import { loadImages } from '@test/loadImages';
import { renderScreen } from '@test/renderScreen';

import { NewCardScreen } from './NewCardScreen';

const MIRA = buildOc({ id: 'oc-mira', name: 'Mira', traits: ['curious', 'gentle', 'night owl', 'clumsy'] });
const JUNO = buildOc({ id: 'oc-juno', name: 'Juno', traits: ['brave'], image: buildMedia({ id: 'media-juno' }) });
const RESULT_PARAMS = { ocId: MIRA.id, mediaId: 'media-1' };
const PREFILLED_FIELDS = { title: 'Mira', subtitle: '', quote: '', traits: ['curious', 'gentle', 'night owl'] };
const CREATED_CARD = buildCard({ ocId: MIRA.id, fields: PREFILLED_FIELDS });

function renderBuilder(params: Record<string, string> = RESULT_PARAMS, integrations = createFakeIntegrations()) {
  const { httpClient } = integrations;
  httpClient.stubResponse('GET /oc', buildPage([MIRA, JUNO]));
  httpClient.stubResponse('GET /oc/oc-mira', MIRA);
  httpClient.stubResponse('GET /oc/oc-juno', JUNO);
  httpClient.stubResponse('GET /media/media-1', buildMedia());
  httpClient.stubResponse('POST /cards', CREATED_CARD);
  httpClient.stubResponse('POST /cards/:id/publish', { ...CREATED_CARD, publishedPostId: 'post-1' });
  return renderScreen(NewCardScreen, { integrations, params });
}

const getButton = (name) => screen.getByRole('button', { name });

test('publishes the content of the preview', async () => {
  const { httpClient, user } = await renderBuilder();

  await user.press(getButton('Publish'));

  expect(await screen.findByText('Your card is published')).toBeOnTheScreen();
  expect(httpClient.getRequests('POST /cards')).toMatchObject([
    { body: { ...RESULT_PARAMS, template: 'holo', fields: PREFILLED_FIELDS } },
  ]);
});

test('offers the post once the card is published', async () => {
  const { user, getPathname } = await renderBuilder();
  await user.press(getButton('Publish'));

  await user.press(await screen.findByRole('button', { name: 'View post' }));

  expect(getPathname()).toBe('/posts/post-1');
});

test('keeps a card without publishing it', async () => {
  const { httpClient, user } = await renderBuilder();

  await user.press(getButton('Keep'));

  expect(await screen.findByText('Kept in your cards')).toBeOnTheScreen();
  expect(httpClient.getRequests('POST /cards/:id/publish')).toEqual([]);
});

test('updates the card if a retried creation returns earlier content', async () => {
  const { httpClient, user } = await renderBuilder();
  await user.paste(screen.getByLabelText('Title'), 'Stargazer');

  await user.press(getButton('Publish'));

  expect(httpClient.getRequests('PUT /cards/:id')).toMatchObject([{ body: { fields: { title: 'Stargazer' } } }]);
});

test('keeps the text when the safety filter blocks the card', async () => {
  const { httpClient, user } = await renderBuilder();
  httpClient.stubError('POST /cards', 422, 'content_blocked');
  await user.paste(screen.getByLabelText('Quote'), 'Blocked words');

  await user.press(getButton('Publish'));

  expect(await screen.findByText(/doesn't fit our community rules/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Blocked words')).toBeOnTheScreen();
});

test('previews typed text', async () => {
  const { user } = await renderBuilder();

  await user.paste(screen.getByLabelText('Quote'), 'Look up');

  expect(screen.getByText('“Look up”')).toBeOnTheScreen();
});

test('previews the selected template', async () => {
  const { user } = await renderBuilder();

  await user.press(getButton('Ticket template'));

  expect(screen.getByLabelText(/^Ticket card: Mira/)).toBeOnTheScreen();
});

test('offers the remaining traits of the OC in place of a removed trait', async () => {
  const { user } = await renderBuilder();
  await user.press(getButton('Remove gentle'));

  await user.press(getButton('Add clumsy'));

  expect(screen.getByLabelText('Holo card: Mira, curious, night owl, clumsy')).toBeOnTheScreen();
});

test('fills the card from the selected OC', async () => {
  const { user } = await renderBuilder({});

  await user.press(await screen.findByRole('radio', { name: 'Juno' }));

  expect(await screen.findByLabelText('Holo card: Juno, brave')).toBeOnTheScreen();
  expect(getButton('Publish')).toBeEnabled();
});

test('keeps an edited title when another OC is selected', async () => {
  const { user } = await renderBuilder();
  await user.paste(screen.getByLabelText('Title'), 'Stargazer');

  await user.press(await screen.findByRole('radio', { name: 'Juno' }));

  expect(await screen.findByLabelText('Holo card: Stargazer, brave')).toBeOnTheScreen();
});

test('uses an uploaded picture', async () => {
  const { httpClient, user } = await renderBuilder();
  httpClient.stubResponse('POST /media', buildMedia({ id: 'media-uploaded' }));
  await user.press(getButton('Add picture'));

  await user.press(getButton('Publish'));

  expect(httpClient.getRequests('POST /cards')).toMatchObject([{ body: { mediaId: 'media-uploaded' } }]);
});

test('enables publishing when another picture is selected after a failed upload', async () => {
  const { httpClient, user } = await renderBuilder();
  httpClient.stubError('POST /media', 422, 'media_corrupt');
  await user.press(getButton('Add picture'));
  await screen.findByText(/That file is damaged/);

  await user.press(screen.getByRole('radio', { name: 'Picture 1' }));

  expect(getButton('Publish')).toBeEnabled();
});

test('requires a picture', async () => {
  await renderBuilder({});

  expect(getButton('Publish')).toBeDisabled();
  expect(screen.getByText('Choose a picture for your card')).toBeOnTheScreen();
});

test.each([
  ['Title', ' ', 'Give your card a title'],
  ['Quote', 'a'.repeat(81), "There's more text than fits on a card"],
])('says why an invalid %s disables publishing', async (label, text, expectedMessage) => {
  const { user } = await renderBuilder();

  await user.paste(screen.getByLabelText(label), text);

  expect(getButton('Publish')).toBeDisabled();
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('disables publishing while offline', async () => {
  const integrations = await renderBuilder();

  await act(async () => setOnline(integrations, false));

  expect(getButton('Publish')).toBeDisabled();
  expect(screen.getByText("You're offline. Reconnect to publish.")).toBeOnTheScreen();
});

test('disables Save to device until a newly selected picture has loaded', async () => {
  const { httpClient, user } = await renderBuilder();
  loadImages();
  httpClient.stubResponse('POST /media', buildMedia({ id: 'media-uploaded' }));

  await user.press(getButton('Add picture'));

  await waitFor(() => expect(getButton('Save to device')).toBeDisabled());
});

test('saves the captured card to the photo library', async () => {
  const { photoLibrary, user } = await renderBuilder();
  loadImages();

  await user.press(getButton('Save to device'));

  expect(photoLibrary.savedUris).toEqual([CAPTURED_VIEW_URI]);
});

test('replaces Save with a link to the settings if the photo permission is denied', async () => {
  const integrations = createFakeIntegrations();
  integrations.photoLibrary.permission = 'denied';

  await renderBuilder(RESULT_PARAMS, integrations);

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save to device' })).not.toBeOnTheScreen();
});

test('asks before discarding an edit', async () => {
  const { user } = await renderBuilder();
  await user.paste(screen.getByLabelText('Quote'), 'Look up');

  await user.press(getButton('Back'));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('reports a deleted picture', async () => {
  const integrations = createFakeIntegrations();
  integrations.httpClient.stubError('GET /media/:id', 404, 'not_found');

  await renderBuilder({ mediaId: 'media-deleted' }, integrations);

  expect(screen.getByText('This is no longer available')).toBeOnTheScreen();
});
