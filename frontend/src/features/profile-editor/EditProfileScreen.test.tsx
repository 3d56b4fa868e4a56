import { screen, waitFor } from '@testing-library/react-native';

import { buildMe } from '@test/factories/users';
import { renderScreen } from '@test/renderScreen';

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
