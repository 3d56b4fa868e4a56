import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { selectIsSignedIn } from '@/store/account/session';
import { formDraftChanged } from '@/store/formDrafts';
import { changeAppState } from '@test/appState';
import { createFakeIntegrations, setOnline } from '@test/createFakeIntegrations';
import { renderScreen } from '@test/renderScreen';

import { SettingsScreen } from './SettingsScreen';

const getJobsSwitch = () => screen.getByRole('switch', { name: 'Finished generations' });

function renderWithPermission(permission) {
  const integrations = createFakeIntegrations();
  integrations.pushService.permission = permission;
  return renderScreen(SettingsScreen, { integrations });
}

test('sends a changed switch to the server', async () => {
  const { user, httpClient } = await renderScreen(SettingsScreen);

  await user.press(getJobsSwitch());

  expect(httpClient.getRequests('PATCH /me').at(-1).body).toEqual({ notifyFinishedJobs: false });
});

test('moves a switch before the server responds', async () => {
  const { user } = await renderScreen(SettingsScreen);

  await user.press(getJobsSwitch());

  await waitFor(() => expect(getJobsSwitch()).not.toBeChecked());
});

test('restores a switch when the request fails', async () => {
  const { user, httpClient } = await renderScreen(SettingsScreen);
  httpClient.stubError('PATCH /me', 503, 'service_unavailable');

  await user.press(getJobsSwitch());

  await screen.findByText(/having trouble/);
  await waitFor(() => expect(getJobsSwitch()).toBeChecked());
});

test('disables the switches offline', async () => {
  const context = await renderScreen(SettingsScreen);

  await act(async () => setOnline(context, false));

  expect(getJobsSwitch()).toBeDisabled();
});

test('links to the system settings when the permission is denied', async () => {
  const { user } = await renderWithPermission('denied');

  await user.press(screen.getByRole('button', { name: /open settings/i }));

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('removes the note when the user returns with the permission granted', async () => {
  const { pushService } = await renderWithPermission('denied');
  const note = screen.getByText(/Notifications are turned off/);

  pushService.permission = 'granted';
  await act(async () => changeAppState('active'));

  expect(note).not.toBeOnTheScreen();
});

test('offers to prompt for an undetermined permission', async () => {
  const { user, pushService } = await renderWithPermission('undetermined');

  await user.press(screen.getByRole('button', { name: 'Allow' }));

  expect(pushService.promptCount).toBe(1);
});

test('signs out after a confirmation', async () => {
  const { user, store } = await renderScreen(SettingsScreen);
  await user.press(screen.getByText('Sign out'));
  await screen.findByText('Sign out of Penlight?');

  await user.press(screen.getByLabelText('Sign out'));

  await waitFor(() => expect(selectIsSignedIn(store.getState())).toBe(false));
});

test('warns that signing out loses an unsaved form', async () => {
  const { user, store } = await renderScreen(SettingsScreen);
  store.dispatch(formDraftChanged({ draftKey: 'profile', draft: { bio: 'Front row' } }));

  await user.press(screen.getByText('Sign out'));

  expect(await screen.findByText(/1 message or draft is only on this phone/)).toBeOnTheScreen();
});
