import { act, screen } from '@testing-library/react-native';

import { TRANSITION_DURATION_MS } from '@/constants/theme';
import { ocsApi } from '@/services/ocs';
import { syncBeforeSignOut } from '@/store/account/unsyncedData';
import { selectFormDraftCount } from '@/store/formDrafts';
import { createFakeIntegrations } from '@test/createFakeIntegrations';
import { buildOc } from '@test/factories/ocs';
import { buildMe } from '@test/factories/users';
import { advanceTime, renderScreen } from '@test/renderScreen';

import { EditOcScreen } from './EditOcScreen';
import { NewOcScreen } from './NewOcScreen';

const BACKSTORY = 'She hears the stars.';
const PERSISTENCE_DELAY_MS = 600;

/** Types BACKSTORY into an editor. `restartApp` opens the same editor with a new store and the same storage. */
async function renderEditedForm(EditorScreen = NewOcScreen, oc = buildOc()) {
  const integrations = createFakeIntegrations();
  integrations.httpClient.stubResponse('GET /oc/oc-1', oc);
  const options = { integrations, params: { ocId: 'oc-1' } };
  const view = await renderScreen(EditorScreen, options);
  await view.user.paste(screen.getByLabelText('Backstory'), BACKSTORY);

  return {
    ...view,
    async restartApp(currentUser = buildMe()) {
      await advanceTime(PERSISTENCE_DELAY_MS);
      screen.unmount();
      return renderScreen(EditorScreen, { ...options, currentUser });
    },
    async pressButton(name: string) {
      await view.user.press(screen.getByRole('button', { name }));
      await advanceTime(TRANSITION_DURATION_MS);
    },
  };
}

test('restores unsaved text after a restart', async () => {
  const { restartApp } = await renderEditedForm();

  await restartApp();

  expect(screen.getByDisplayValue(BACKSTORY)).toBeOnTheScreen();
  expect(screen.getByText(/We kept the changes/)).toBeOnTheScreen();
});

test('restores unsaved text after a save that got a 401', async () => {
  const { httpClient, pressButton, restartApp } = await renderEditedForm(EditOcScreen);
  httpClient.stubError('PATCH /oc/oc-1', 401, 'unauthenticated');
  await pressButton('Save character');

  await restartApp();

  expect(screen.getByDisplayValue(BACKSTORY)).toBeOnTheScreen();
});

test('asks before closing a restored form', async () => {
  const { restartApp, pressButton } = await renderEditedForm();
  await restartApp();

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('shows the draft to no other account', async () => {
  const { restartApp } = await renderEditedForm();

  await restartApp(buildMe({ id: 'other-user' }));

  expect(screen.getByLabelText('Backstory')).toHaveDisplayValue('');
});

test('a restored draft does not republish an OC that has become private', async () => {
  const { httpClient, store, restartApp } = await renderEditedForm(EditOcScreen, buildOc({ visibility: 'public' }));
  httpClient.stubResponse('GET /oc/oc-1', buildOc({ visibility: 'private' }));
  await act(async () => store.dispatch(ocsApi.util.invalidateTags(['Oc'])));

  await restartApp();

  expect(screen.getByRole('radio', { name: 'Private' })).toBeChecked();
});

test('deletes the draft after a save', async () => {
  const { httpClient, store, pressButton } = await renderEditedForm(EditOcScreen);
  httpClient.stubResponse('PATCH /oc/oc-1', buildOc({ backstory: BACKSTORY }));

  await pressButton('Save character');

  expect(selectFormDraftCount(store.getState())).toBe(0);
});

test('deletes a stored draft whose text the server already has', async () => {
  const { httpClient, store, restartApp } = await renderEditedForm(EditOcScreen);
  httpClient.stubResponse('GET /oc/oc-1', buildOc({ backstory: BACKSTORY }));
  await act(async () => store.dispatch(ocsApi.util.invalidateTags(['Oc'])));

  const { store: restartedStore } = await restartApp();

  expect(selectFormDraftCount(restartedStore.getState())).toBe(0);
});

test('deletes the draft after Discard', async () => {
  const { store, pressButton } = await renderEditedForm();

  await pressButton('Close');
  await pressButton('Discard');

  expect(selectFormDraftCount(store.getState())).toBe(0);
});

test('deletes the draft when the text returns to its saved value', async () => {
  const { store, user } = await renderEditedForm();

  await user.clear(screen.getByLabelText('Backstory'));

  expect(selectFormDraftCount(store.getState())).toBe(0);
});

test('deletes the draft of a deleted OC', async () => {
  const { httpClient, store } = await renderEditedForm(EditOcScreen);
  httpClient.stubResponse('DELETE /oc/oc-1');

  await act(() => store.dispatch(ocsApi.endpoints.deleteOc.initiate('oc-1')));

  expect(selectFormDraftCount(store.getState())).toBe(0);
});

test('counts the draft as a loss before a sign-out', async () => {
  const { store } = await renderEditedForm();

  expect(await act(() => store.dispatch(syncBeforeSignOut()))).toBe(1);
});
