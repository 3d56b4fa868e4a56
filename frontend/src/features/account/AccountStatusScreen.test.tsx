import { act, screen, waitFor } from '@testing-library/react-native';

import { selectIsAccountActive } from '@/store/account/currentUser';
import { setOnline } from '@test/createFakeIntegrations';
import { createIntegrationsWithPolicy, POLICY } from '@test/factories/policy';
import { buildMe } from '@test/factories/users';
import { renderScreen } from '@test/renderScreen';

import { AccountStatusScreen } from './AccountStatusScreen';

const TIMESTAMP = new Date(2030, 0, 1, 12).toISOString();

function renderAccountStatus(overrides) {
  return renderScreen(AccountStatusScreen, {
    integrations: createIntegrationsWithPolicy(),
    currentUser: buildMe(overrides),
  });
}

test('shows the date of a pending deletion', async () => {
  await renderAccountStatus({ deletionRequestedAt: TIMESTAMP });

  expect(await screen.findByText('Will be erased on Jan 29, 2030')).toBeOnTheScreen();
});

test('reactivates the account on Cancel deletion', async () => {
  const { user, httpClient, store } = await renderAccountStatus({ deletionRequestedAt: TIMESTAMP });
  httpClient.stubResponse('DELETE /me/deletion', buildMe());

  await user.press(screen.getByRole('button', { name: 'Cancel deletion' }));

  await waitFor(() => expect(selectIsAccountActive(store.getState())).toBe(true));
});

test('reports a cancellation after the grace period', async () => {
  const { user, httpClient } = await renderAccountStatus({ deletionRequestedAt: TIMESTAMP });
  httpClient.stubError('DELETE /me/deletion', 409, 'deletion_pending');

  await user.press(screen.getByRole('button', { name: 'Cancel deletion' }));

  expect(await screen.findByText(/already being erased/)).toBeOnTheScreen();
});

test('disables Cancel deletion offline', async () => {
  const context = await renderAccountStatus({ deletionRequestedAt: TIMESTAMP });

  await act(async () => setOnline(context, false));

  expect(screen.getByRole('button', { name: 'Cancel deletion' })).toBeDisabled();
});

test('lets a suspended user read the rules', async () => {
  const { user, getPathname } = await renderAccountStatus({ suspendedAt: TIMESTAMP });

  await user.press(screen.getByRole('button', { name: 'Community rules and safety' }));

  expect(getPathname()).toBe('/rules');
});

test('gives a suspended user the contact address', async () => {
  await renderAccountStatus({ suspendedAt: TIMESTAMP });

  expect(screen.getByText('Your account is suspended')).toBeOnTheScreen();
  expect(await screen.findByText(POLICY.contactEmail)).toBeOnTheScreen();
});

test('lets a suspended user request deletion', async () => {
  const { user, httpClient } = await renderAccountStatus({ suspendedAt: TIMESTAMP });

  await user.press(await screen.findByRole('button', { name: 'Delete my data' }));
  await user.press(await screen.findByRole('button', { name: 'Delete and sign out' }));

  await waitFor(() => expect(httpClient.getRequests('POST /me/deletion')).toHaveLength(1));
});
