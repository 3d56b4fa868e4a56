import { screen } from '@testing-library/react-native';

import { createFakeIntegrations } from '@test/createFakeIntegrations';
import { buildMedia } from '@test/factories/media';
import { buildOc } from '@test/factories/ocs';
import { buildPage } from '@test/factories/pages';
import { renderScreen } from '@test/renderScreen';

import { OcGalleryScreen } from './OcGalleryScreen';

function renderGallery(media, oc = buildOc()) {
  const integrations = createFakeIntegrations();
  integrations.httpClient.stubResponse('GET /oc/:id', oc);
  integrations.httpClient.stubResponse('GET /oc/:id/gallery', { ...buildPage(media), totalCount: media.length });
  return renderScreen(OcGalleryScreen, { integrations, params: { ocId: oc.id } });
}

test('opens Generate from the empty state', async () => {
  const { user, getPathname } = await renderGallery([]);

  await user.press(screen.getByRole('button', { name: 'Generate' }));

  expect(getPathname()).toBe('/generate');
});

test('sets the opened picture as the main image', async () => {
  const { httpClient, user } = await renderGallery([buildMedia(), buildMedia({ id: 'media-2' })]);
  await user.press(screen.getByRole('button', { name: 'Picture 2' }));

  await user.press(screen.getByRole('button', { name: 'Set as OC image' }));

  expect(httpClient.getRequests('PATCH /oc/oc-1')).toMatchObject([{ body: { mainMediaId: 'media-2' } }]);
});

test("offers no owner actions on another user's picture", async () => {
  const { user } = await renderGallery([buildMedia()], buildOc({ isOwn: false }));

  await user.press(screen.getByRole('button', { name: 'Picture 1' }));

  expect(screen.getByRole('button', { name: 'Save to device' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Set as OC image' })).toBeNull();
});
