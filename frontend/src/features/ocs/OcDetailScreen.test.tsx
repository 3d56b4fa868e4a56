import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeIntegrations, setOnline } from '@test/createFakeIntegrations';
import { buildOc } from '@test/factories/ocs';
import { advanceTime, renderScreen } from '@test/renderScreen';

import { OcDetailScreen } from './OcDetailScreen';

const SHEET_CLOSE_MS = 300;

function renderOcDetail(overrides = {}) {
  const integrations = createFakeIntegrations();
  integrations.httpClient.stubResponse('GET /oc/:id', buildOc(overrides));
  return renderScreen(OcDetailScreen, { integrations, params: { ocId: 'oc-1' } });
}

/** Presses each of `names` in turn. A sheet's button follows the screen's button of the same name. */
async function pressButtons(user, ...names) {
  for (const name of names) {
    await user.press(screen.getAllByRole('button', { name }).at(-1));
    await advanceTime(SHEET_CLOSE_MS);
  }
}

test('opens the chat of an own OC', async () => {
  const { user, getPathname } = await renderOcDetail();

  await pressButtons(user, 'Chat');

  expect(getPathname()).toBe('/oc/oc-1/chat');
});

test("replaces Chat with an explanation on another user's OC", async () => {
  await renderOcDetail({ isOwn: false });

  expect(screen.getByText('Only their creator can chat with Mira')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Chat' })).toBeNull();
});

test('opens the editor from an OC without a description', async () => {
  const { user, getPathname } = await renderOcDetail({ appearance: '', speakingStyle: '', greeting: '' });

  await pressButtons(user, /Bring them to life/);

  expect(getPathname()).toBe('/oc/oc-1/edit');
});

test("reports another user's OC", async () => {
  const { user, getSearchParams } = await renderOcDetail({ isOwn: false });

  await pressButtons(user, 'More options', 'Report');

  expect(getSearchParams()).toMatchObject({ targetType: 'oc', targetId: 'oc-1' });
});

test('offers Unpublish after publishing', async () => {
  const { httpClient, user } = await renderOcDetail();
  httpClient.stubHandler('PATCH /oc/:id', ({ body }) => ({ data: buildOc(body) }));

  await pressButtons(user, 'Publish', 'Publish');

  expect(await screen.findByRole('button', { name: 'Unpublish' })).toBeOnTheScreen();
});

test('explains a publication that the safety filter blocks', async () => {
  const { httpClient, user } = await renderOcDetail();
  httpClient.stubError('PATCH /oc/:id', 422, 'content_blocked');

  await pressButtons(user, 'Publish', 'Publish');

  expect(await screen.findByText(/community rules/)).toBeOnTheScreen();
});

test('disables Publish while offline', async () => {
  const integrations = await renderOcDetail();

  await act(async () => setOnline(integrations, false));

  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

test('shows no gallery error while offline', async () => {
  const integrations = createFakeIntegrations();
  integrations.httpClient.stubResponse('GET /oc/:id', buildOc());
  integrations.httpClient.stubError('GET /oc/:id/gallery', 503, 'service_unavailable');
  await renderScreen(OcDetailScreen, { integrations, params: { ocId: 'oc-1' } });
  await screen.findByRole('button', { name: 'Retry' });

  await act(async () => setOnline(integrations, false));

  expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
});

test('tells the owner that a moderator hid the OC', async () => {
  await renderOcDetail({ isHidden: true });

  expect(screen.getByText(/A moderator hid this character/)).toBeOnTheScreen();
});

test('labels a public OC that a moderator hid as Hidden', async () => {
  await renderOcDetail({ isHidden: true, visibility: 'public' });

  expect(screen.getByText(/^Hidden · by/)).toBeOnTheScreen();
});

test('opens the Characters tab after a confirmed deletion', async () => {
  const { httpClient, user, getPathname } = await renderOcDetail();
  httpClient.stubResponse('DELETE /oc/:id');

  await pressButtons(user, 'More options', 'Delete', 'Delete');

  await waitFor(() => expect(getPathname()).toBe('/characters'));
});

test('deletes nothing after a cancelled confirmation', async () => {
  const { httpClient, user } = await renderOcDetail();

  await pressButtons(user, 'More options', 'Delete', 'Cancel');

  expect(httpClient.getRequests('DELETE /oc/:id')).toEqual([]);
});

test('expands a long backstory', async () => {
  const { user } = await renderOcDetail({ backstory: `${'She hears the stars. '.repeat(10)}The end.` });

  await user.press(screen.getByRole('button', { expanded: false }));

  expect(screen.getByText(/The end/)).toBeOnTheScreen();
});

test('shows that a deleted OC is unavailable', async () => {
  const integrations = createFakeIntegrations();
  integrations.httpClient.stubError('GET /oc/:id', 404, 'not_found');

  await renderScreen(OcDetailScreen, { integrations, params: { ocId: 'oc-1' } });

  expect(screen.getByText('This character is no longer available')).toBeOnTheScreen();
});
