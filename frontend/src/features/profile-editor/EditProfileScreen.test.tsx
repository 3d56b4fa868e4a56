import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { sessionExpired } from '@/services/actions';
import { selectFormDraftCount } from '@/store/formDrafts';
import { createFakeIntegrations, setOnline } from '@test/createFakeIntegrations';
import { buildMe } from '@test/factories/users';
import { advanceTime, renderScreen } from '@test/renderScreen';

import { EditProfileScreen } from './EditProfileScreen';

async function saveField(user, label, text) {
  await user.paste(screen.getByLabelText(label), text);
  await user.press(screen.getByRole('button', { name: 'Save profile' }));
}

test('returns to Home after saving', async () => {
  const { httpClient, user, getPathname } = await renderScreen(EditProfileScreen);
  httpClient.stubResponse('PATCH /me', buildMe());

  await saveField(user, 'Bio', 'Front row');

  await waitFor(() => expect(getPathname()).toBe('/'));
});

test.each([' @kiki ', 'ｋｉｋｉ'])('sends the handle "%s" as kiki', async (typedHandle) => {
  const { httpClient, user } = await renderScreen(EditProfileScreen);

  await saveField(user, 'Handle', typedHandle);

  expect(httpClient.getRequests('PATCH /me').at(-1).body).toMatchObject({ handle: 'kiki' });
});

test('reports a taken handle', async () => {
  const { httpClient, user } = await renderScreen(EditProfileScreen);
  httpClient.stubError('PATCH /me', 409, 'handle_taken');

  await saveField(user, 'Handle', 'kiki');

  expect(await screen.findByText('Someone already has that handle')).toBeOnTheScreen();
});

test('reports a failed save and keeps the text', async () => {
  const { httpClient, user } = await renderScreen(EditProfileScreen);
  httpClient.stubError('PATCH /me', 503, 'service_unavailable');

  await saveField(user, 'Bio', 'Front row');

  expect(await screen.findByText(/having trouble/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Front row');
});

test('disables Save offline and gives the reason', async () => {
  const context = await renderScreen(EditProfileScreen);

  await act(async () => setOnline(context, false));

  expect(screen.getByRole('button', { name: 'Save profile' })).toBeDisabled();
  expect(screen.getByText(/Reconnect to save/)).toBeOnTheScreen();
});

test('does not navigate when a save completes after the user has left', async () => {
  const { httpClient, user, getPathname } = await renderScreen(EditProfileScreen);
  httpClient.stubHandler('PATCH /me', () => new Promise((resolve) => setTimeout(resolve, 5000, { data: buildMe() })));
  await saveField(user, 'Bio', 'Front row');
  await act(async () => router.push('/notifications'));

  await advanceTime(5000);

  expect(getPathname()).toBe('/notifications');
});

test('names the limit of a display name that is too long', async () => {
  const { user } = await renderScreen(EditProfileScreen);

  await saveField(user, 'Display name', '🎤'.repeat(41));

  expect(await screen.findByText('Use 40 characters or fewer')).toBeOnTheScreen();
});

test('closes an edited form only after confirmation', async () => {
  const { user, getPathname } = await renderScreen(EditProfileScreen);
  await user.paste(screen.getByLabelText('Bio'), 'Front row');

  await user.press(screen.getByRole('button', { name: 'Close' }));
  await user.press(await screen.findByRole('button', { name: 'Discard' }));

  await waitFor(() => expect(getPathname()).toBe('/'));
});

test('restores unsaved text after a forced sign-out', async () => {
  const integrations = createFakeIntegrations();
  const { user, store } = await renderScreen(EditProfileScreen, { integrations });
  await user.paste(screen.getByLabelText('Bio'), 'Front row');
  await act(async () => store.dispatch(sessionExpired()));
  await advanceTime(1000);
  screen.unmount();

  await renderScreen(EditProfileScreen, { integrations });

  expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Front row');
});

test('deletes the draft after saving', async () => {
  const { httpClient, user, store } = await renderScreen(EditProfileScreen);
  httpClient.stubResponse('PATCH /me', buildMe());

  await saveField(user, 'Bio', 'Front row');

  await screen.findByText('Profile saved');
  expect(selectFormDraftCount(store.getState())).toBe(0);
});

test('deletes the draft on Discard', async () => {
  const { user, store } = await renderScreen(EditProfileScreen);
  await user.paste(screen.getByLabelText('Bio'), 'Front row');

  await user.press(screen.getByRole('button', { name: 'Close' }));
  await user.press(await screen.findByRole('button', { name: 'Discard' }));

  await waitFor(() => expect(selectFormDraftCount(store.getState())).toBe(0));
});
