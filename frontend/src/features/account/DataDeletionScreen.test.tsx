import { screen, waitFor } from '@testing-library/react-native';

import { sessionExpired } from '@/services/actions';
import { selectIsSignedIn } from '@/store/account/session';
import { createIntegrationsWithPolicy } from '@test/factories/policy';
import { buildMe, CURRENT_USER_ID } from '@test/factories/users';
import { renderScreen } from '@test/renderScreen';

import { DataDeletionScreen } from './DataDeletionScreen';

const renderDataDeletion = () => renderScreen(DataDeletionScreen, { integrations: createIntegrationsWithPolicy() });

async function confirmDeletion(user) {
  await user.press(await screen.findByRole('button', { name: 'Delete my data' }));
  await user.press(await screen.findByRole('button', { name: 'Delete and sign out' }));
}

test('sends no request before the confirmation', async () => {
  const { user, httpClient } = await renderDataDeletion();

  await user.press(await screen.findByRole('button', { name: 'Delete my data' }));

  expect(httpClient.getRequests('POST /me/deletion')).toEqual([]);
});

test('signs out after the request', async () => {
  const { user, httpClient, store } = await renderDataDeletion();
  httpClient.stubResponse('POST /me/deletion', buildMe());

  await confirmDeletion(user);

  await waitFor(() => expect(selectIsSignedIn(store.getState())).toBe(false));
});

test('erases the drafts when a 401 ends the session before the response arrives', async () => {
  const { user, httpClient, keyValueStorage, store } = await renderDataDeletion();
  const draftKey = `account:${CURRENT_USER_ID}:draft`;
  await keyValueStorage.setItem(draftKey, 'Once upon a time');
  httpClient.stubHandler('POST /me/deletion', () => {
    store.dispatch(sessionExpired());
    return { data: buildMe() };
  });

  await confirmDeletion(user);

  await waitFor(async () => expect(await keyValueStorage.getItem(draftKey)).toBeNull());
});

test('stays signed in when the request fails', async () => {
  const { user, httpClient, store } = await renderDataDeletion();
  httpClient.stubError('POST /me/deletion', 503, 'service_unavailable');

  await confirmDeletion(user);

  await screen.findByText(/having trouble/);
  expect(selectIsSignedIn(store.getState())).toBe(true);
});
