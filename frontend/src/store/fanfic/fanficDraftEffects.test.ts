import { changeAppState } from '@test/appState';
import { createFakeIntegrations, setOnline } from '@test/createFakeIntegrations';
import { buildFanfic, buildSaveResponse } from '@test/factories/fanfics';
import { buildMe } from '@test/factories/users';
import { openTestStore } from '@test/openTestStore';

import { draftEdited, fanficOpened, selectDraft, selectDraftsById } from './fanficDrafts';
import { syncBeforeSignOut } from '../account/unsyncedData';

const SAVE_ROUTE = 'PUT /fanfic/:id';

async function openEditedDraft() {
  const integrations = createFakeIntegrations();
  integrations.httpClient.stubResponse(SAVE_ROUTE, buildSaveResponse());
  const { store, closeStore } = await openTestStore(integrations);
  await jest.advanceTimersByTimeAsync(0);
  store.dispatch(fanficOpened(buildFanfic()));
  store.dispatch(draftEdited('fanfic-1', { title: 'Edited' }));

  return {
    integrations,
    store,
    getSavedTitles: () => integrations.httpClient.getRequests(SAVE_ROUTE).map(({ body }) => body.title),
    /** Resolves with the restored drafts. */
    async restartApp(currentUser = buildMe()) {
      closeStore();
      const handle = await openTestStore(integrations, currentUser);
      await jest.advanceTimersByTimeAsync(0);
      return selectDraftsById(handle.store.getState());
    },
  };
}

test('saves once after a pause in typing', async () => {
  const { store, getSavedTitles } = await openEditedDraft();
  await jest.advanceTimersByTimeAsync(1000);
  store.dispatch(draftEdited('fanfic-1', { title: 'Edited again' }));

  await jest.advanceTimersByTimeAsync(60_000);

  expect(getSavedTitles()).toEqual(['Edited again']);
});

test('saves at once when the app enters the background', async () => {
  const { getSavedTitles } = await openEditedDraft();

  changeAppState('background');
  await jest.advanceTimersByTimeAsync(0);

  expect(getSavedTitles()).toEqual(['Edited']);
});

test('retries a failed save', async () => {
  const { integrations, getSavedTitles } = await openEditedDraft();
  integrations.httpClient.stubError(SAVE_ROUTE, 503, 'service_unavailable');

  await jest.advanceTimersByTimeAsync(25_000);

  expect(getSavedTitles()).toEqual(['Edited', 'Edited']);
});

test('an edit made during a save is saved next', async () => {
  const { integrations, store, getSavedTitles } = await openEditedDraft();
  integrations.httpClient.stubHandler(
    SAVE_ROUTE,
    () => new Promise((resolve) => setTimeout(() => resolve({ data: buildSaveResponse() }), 1000)),
  );
  await jest.advanceTimersByTimeAsync(2000);

  store.dispatch(draftEdited('fanfic-1', { title: 'Edited again' }));
  await jest.advanceTimersByTimeAsync(2000);

  expect(getSavedTitles()).toEqual(['Edited', 'Edited again']);
});

test('stores each story under its own key', async () => {
  const { integrations, store } = await openEditedDraft();

  store.dispatch(fanficOpened(buildFanfic({ id: 'fanfic-2' })));

  expect(await integrations.keyValueStorage.getAllKeys()).toEqual(
    expect.arrayContaining(['account:user-sam:fanficDraft:fanfic-1', 'account:user-sam:fanficDraft:fanfic-2']),
  );
});

test('sends unsaved edits after a restart', async () => {
  const { restartApp, getSavedTitles } = await openEditedDraft();

  await restartApp();

  expect(getSavedTitles()).toEqual(['Edited']);
});

test('an unreadable storage entry does not prevent restoring the other drafts', async () => {
  const { integrations, restartApp } = await openEditedDraft();
  await integrations.keyValueStorage.setItem('account:user-sam:fanficDraft:fanfic-2', '{"id":');

  expect(Object.keys(await restartApp())).toEqual(['fanfic-1']);
});

test('another account does not see the draft', async () => {
  const { restartApp } = await openEditedDraft();

  expect(await restartApp(buildMe({ id: 'user-alex' }))).toEqual({});
});

test('a restart keeps every unsent draft and the 10 latest synced drafts', async () => {
  const { store, restartApp } = await openEditedDraft();
  const syncedIds = Array.from({ length: 12 }, (_, index) => `synced-${index}`);
  for (const id of syncedIds) {
    jest.advanceTimersByTime(1);
    store.dispatch(fanficOpened(buildFanfic({ id })));
  }

  expect(Object.keys(await restartApp())).toEqual(['fanfic-1', ...syncedIds.slice(2)]);
});

test("the server's newer version does not replace unsent edits", async () => {
  const { store } = await openEditedDraft();

  store.dispatch(fanficOpened(buildFanfic({ version: 5, title: 'From the tablet' })));

  expect(selectDraft(store.getState(), 'fanfic-1')).toMatchObject({ title: 'Edited', version: 1 });
});

test('a stored draft without characterCount receives it from the same server version', async () => {
  const { store } = await openEditedDraft();
  store.dispatch(fanficOpened(buildFanfic({ id: 'fanfic-2', characterCount: undefined })));

  store.dispatch(fanficOpened(buildFanfic({ id: 'fanfic-2', characterCount: 9 })));

  expect(selectDraft(store.getState(), 'fanfic-2')).toMatchObject({ characterCount: 9 });
});

test.each([
  [true, 0],
  [false, 1],
])('before a sign-out with isOnline %s, %i drafts remain unsent', async (isOnline, expectedCount) => {
  const { integrations, store } = await openEditedDraft();
  setOnline(integrations, isOnline);

  expect(await store.dispatch(syncBeforeSignOut())).toBe(expectedCount);
});
