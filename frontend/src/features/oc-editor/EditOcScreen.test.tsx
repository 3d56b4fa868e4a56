import { screen } from '@testing-library/react-native';

import { TRANSITION_DURATION_MS } from '@/constants/theme';
import { createFakeIntegrations } from '@test/createFakeIntegrations';
import { buildMedia } from '@test/factories/media';
import { buildOc } from '@test/factories/ocs';
import { advanceTime, renderScreen } from '@test/renderScreen';

import { EditOcScreen } from './EditOcScreen';

function renderEditor(overrides) {
  const integrations = createFakeIntegrations();
  integrations.httpClient.stubResponse('GET /oc/:id', buildOc(overrides));
  return renderScreen(EditOcScreen, { integrations, params: { ocId: 'oc-1' } });
}

test('saves an edit together with the existing values', async () => {
  const { httpClient, user } = await renderEditor({ traits: ['shy'], referenceImages: [buildMedia()] });
  await user.press(screen.getByRole('radio', { name: 'Public' }));

  await user.press(screen.getByRole('button', { name: 'Save character' }));

  expect(httpClient.getRequests('PATCH /oc/oc-1')[0].body).toMatchObject({
    name: 'Mira',
    traits: ['shy'],
    referenceMediaIds: ['media-1'],
    visibility: 'public',
  });
});

test.each([
  ['Remove photo', null],
  ['Choose another photo', 'media-2'],
])('"%s" saves %s as mainMediaId', async (actionLabel, expectedMediaId) => {
  const { httpClient, user } = await renderEditor({ mainImage: buildMedia() });
  httpClient.stubResponse('POST /media', buildMedia({ id: 'media-2' }));
  await user.press(screen.getByRole('button', { name: 'Main picture' }));
  await user.press(screen.getByRole('button', { name: actionLabel }));
  await advanceTime(TRANSITION_DURATION_MS);

  await user.press(screen.getByRole('button', { name: 'Save character' }));

  expect(httpClient.getRequests('PATCH /oc/oc-1')[0].body.mainMediaId).toBe(expectedMediaId);
});

test('explains under Visibility that a moderator hid the OC', async () => {
  await renderEditor({ isHidden: true, visibility: 'public' });

  expect(screen.getByText(/A moderator hid this character/)).toBeOnTheScreen();
});

test("shows no form for another user's OC", async () => {
  await renderEditor({ isOwn: false });

  expect(screen.getByText('This character is no longer available')).toBeOnTheScreen();
});

test('prompts for the push permission when proactive messages are switched on', async () => {
  const { pushService, user } = await renderEditor({ proactiveEnabled: false });

  await user.press(screen.getByRole('switch', { name: 'Proactive messages' }));

  expect(pushService.promptCount).toBe(1);
});
