import { randomUUID } from 'node:crypto';

import { expect, request, type APIRequestContext, type Page } from '@playwright/test';

import { API_URL } from './environment';

const SIGN_IN_CODE = '123456';

export type Account = { id: string; email: string; handle: string; accessToken: string; api: APIRequestContext };

export function generateHandle() {
  return `fan_${randomUUID().slice(0, 8)}`;
}

/** Signs in through the API. */
export async function authenticateAccount(email: string): Promise<Account> {
  const anonymousApi = await request.newContext({ baseURL: API_URL, failOnStatusCode: true });
  await anonymousApi.post('/auth/code', { data: { email } });
  const response = await anonymousApi.post('/auth/verify', { data: { email, code: SIGN_IN_CODE } });
  const { accessToken, user } = await response.json();
  const api = await request.newContext({
    baseURL: API_URL,
    failOnStatusCode: true,
    extraHTTPHeaders: { Authorization: `Bearer ${accessToken}` },
  });
  return { id: user.id, email, handle: user.handle, accessToken, api };
}

/** Creates an account with a complete profile and no content. */
export async function createAccount(displayName = 'Sam'): Promise<Account> {
  const handle = generateHandle();
  const account = await authenticateAccount(`${handle}@example.com`);
  await account.api.patch('/me', { data: { handle, displayName } });
  return { ...account, handle };
}

/** Starts the app at `path` with the stored access token of `account`. */
export async function openApp(page: Page, account: Account, path = '/') {
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }), { times: 1 });
  await page.goto('/blank');
  await page.evaluate((accessToken) => localStorage.setItem('accessToken', accessToken), account.accessToken);
  await page.goto(path);
}

/** Completes the Sign-in screen, which must be open. */
export async function signInWithCode(page: Page, email: string) {
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByLabel('Six-digit code').fill(SIGN_IN_CODE);
  await expect(page.getByLabel('Six-digit code')).toBeHidden();
}
