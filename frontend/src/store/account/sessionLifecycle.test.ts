import { subMinutes } from 'date-fns';
import { Image } from 'expo-image';

import { api } from '@/services/api';
import { authApi } from '@/services/auth';
import { meApi } from '@/services/me';
import { CURSOR_PAGINATION, flattenPages } from '@/services/pagination';
import { createFakeIntegrations, setOnline } from '@test/createFakeIntegrations';
import { buildPage } from '@test/factories/pages';
import { buildAccessToken, buildMe } from '@test/factories/users';

import { selectCurrentUser } from './currentUser';
import { preferencesChanged, selectPreferences } from '../preferences';
import { selectIsSignedIn, signedOut } from './session';
import { runSessionLifecycle } from './sessionLifecycle';

const { listItems } = api.injectEndpoints({
  endpoints: (build) => ({
    listItems: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ path: '/items', params: { cursor: pageParam } }),
    }),
  }),
}).endpoints;

let integrations;
let store;
let controller;

beforeEach(() => {
  integrations = createFakeIntegrations();
  integrations.httpClient.stubHandler('GET /items', ({ params }) => ({
    data: params.cursor ? buildPage(['second']) : buildPage(['first'], 'cursor'),
  }));
});

afterEach(() => controller.abort());

const flushPersistence = () => jest.advanceTimersByTimeAsync(1000);

async function startApp() {
  controller?.abort();
  controller = new AbortController();
  void runSessionLifecycle(integrations, (openedStore) => (store = openedStore), controller.signal);
  await flushPersistence();
}

async function dispatchAndFlush(action) {
  store.dispatch(action);
  await flushPersistence();
}

async function signIn(userId) {
  integrations.httpClient.stubResponse('POST /auth/verify', {
    accessToken: buildAccessToken(userId),
    user: buildMe({ id: userId }),
  });
  await dispatchAndFlush(authApi.endpoints.verifySignInCode.initiate({ email: 'sam@example.com', code: '000000' }));
}

async function startSignedIn() {
  await startApp();
  await signIn('sam');
}

async function receiveUnauthenticatedResponse() {
  integrations.httpClient.stubError('GET /me', 401, 'unauthenticated');
  await dispatchAndFlush(meApi.endpoints.refreshMe.initiate());
}

const getAccountStorage = () => store.dispatch((_dispatch, _getState, { accountStorage }) => accountStorage);
const getCachedItems = () => flattenPages(listItems.select(undefined)(store.getState()).data);

test('starting offline restores the signed-in user', async () => {
  await startSignedIn();
  setOnline(integrations, false);

  await startApp();

  expect(selectCurrentUser(store.getState()).id).toBe('sam');
});

test('starting with an expired token is signed out', async () => {
  await integrations.tokenStorage.writeToken(buildAccessToken('sam', subMinutes(new Date(), 1)));

  await startApp();

  expect(selectIsSignedIn(store.getState())).toBe(false);
});

test('starting with an unreadable token is signed out', async () => {
  await startSignedIn();
  integrations.tokenStorage.readToken = () => Promise.reject(new Error('Could not decrypt the value'));

  await startApp();

  expect(selectIsSignedIn(store.getState())).toBe(false);
});

test('a restart restores only the first page of a list', async () => {
  await startSignedIn();
  await dispatchAndFlush(listItems.initiate(undefined));
  await dispatchAndFlush(listItems.initiate(undefined, { direction: 'forward' }));

  await startApp();

  expect(getCachedItems()).toEqual(['first']);
});

test('a 401 deletes the stored token', async () => {
  await startSignedIn();

  await receiveUnauthenticatedResponse();

  expect(await integrations.tokenStorage.readToken()).toBeNull();
});

test('local data survives a sign-out forced by a 401', async () => {
  await startSignedIn();
  await getAccountStorage().setItem('draft', 'Once upon a time');

  await receiveUnauthenticatedResponse();
  await signIn('sam');

  expect(await getAccountStorage().getItem('draft')).toBe('Once upon a time');
});

test("another account sees neither the previous account's local data nor its cache", async () => {
  await startSignedIn();
  await getAccountStorage().setItem('draft', 'Once upon a time');
  await dispatchAndFlush(listItems.initiate(undefined));

  await receiveUnauthenticatedResponse();
  await signIn('alex');

  expect([await getAccountStorage().getItem('draft'), getCachedItems()]).toEqual([null, []]);
});

test("a deliberate sign-out erases the account's data, including a late write", async () => {
  await startSignedIn();
  await dispatchAndFlush(listItems.initiate(undefined));
  const accountStorage = getAccountStorage();

  await dispatchAndFlush(signedOut());
  await accountStorage.setItem('draft', 'Once upon a time');

  expect(await accountStorage.getAllKeys()).toEqual([]);
});

test('a deliberate sign-out clears the image cache', async () => {
  await startSignedIn();
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');

  await dispatchAndFlush(signedOut());

  expect(clearDiskCache).toHaveBeenCalledTimes(1);
});

test('a deliberate sign-out deletes the copies of picked files', async () => {
  await startSignedIn();
  await integrations.mediaPicker.pickImages();

  await dispatchAndFlush(signedOut());

  expect(integrations.mediaPicker.hasCachedFiles).toBe(false);
});

test('signing in works after a sign-out that failed to delete a file', async () => {
  await startSignedIn();
  integrations.mediaPicker.deleteCachedFiles = () => Promise.reject(new Error('Permission denied'));
  await dispatchAndFlush(signedOut());

  await signIn('alex');

  expect(selectCurrentUser(store.getState()).id).toBe('alex');
});

test('preferences survive a sign-out', async () => {
  await startSignedIn();
  await dispatchAndFlush(preferencesChanged({ appearance: 'light' }));

  await dispatchAndFlush(signedOut());

  expect(selectPreferences(store.getState()).appearance).toBe('light');
});
