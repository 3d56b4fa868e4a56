import { expect, test } from '@playwright/test';

import { authenticateAccount, createAccount, openApp, signInWithCode } from './support/accounts';

const DELETION_NOTICE = 'Your account is waiting to be deleted';

async function requestDeletion(page, account) {
  await openApp(page, account, '/settings');
  await page.getByRole('button', { name: 'Request Data Deletion' }).click();
  await page.getByRole('button', { name: 'Delete my data' }).click();
  await page.getByRole('button', { name: 'Delete and sign out' }).click();
  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
}

async function createPendingAccount() {
  const account = await createAccount();
  await account.api.post('/me/deletion');
  return authenticateAccount(account.email);
}

test('acceptance check 12: a deletion request signs out, and the next sign-in shows the notice', async ({ page }) => {
  const account = await createAccount();

  await requestDeletion(page, account);
  await signInWithCode(page, account.email);

  await expect(page.getByText(DELETION_NOTICE)).toBeVisible();
  await expect(page.getByText(/^Will be erased on \w+ \d+, \d{4}$/)).toBeVisible();
});

test("a deletion request erases the account's data on the device", async ({ page }) => {
  const account = await createAccount();

  await requestDeletion(page, account);

  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(account.id);
});

test('an account that is scheduled for deletion reaches no other screen', async ({ page }) => {
  await openApp(page, await createPendingAccount(), '/notifications');

  await expect(page.getByText(DELETION_NOTICE)).toBeVisible();
});

test('Cancel deletion returns to Home', async ({ page }) => {
  await openApp(page, await createPendingAccount());

  await page.getByRole('button', { name: 'Cancel deletion' }).click();

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('a deletion request on another device signs this one out', async ({ page }) => {
  const account = await createAccount();
  await openApp(page, account, '/notifications');
  await expect(page.getByText('All quiet for now')).toBeVisible();

  await account.api.post('/me/deletion');

  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
});

test('Japanese stays selected after a restart', async ({ page }) => {
  await openApp(page, await createAccount(), '/settings');
  await page.getByRole('button', { name: 'Language' }).click();

  await page.getByRole('radio', { name: '日本語' }).click();
  await page.waitForFunction(() => localStorage.getItem('preferences')?.includes('"ja"'));
  await page.goto('/settings');

  await expect(page.getByRole('button', { name: 'データの削除をリクエスト' })).toBeVisible();
});

test('Sign-in links to the rules and the contact address', async ({ page }) => {
  await page.goto('/');

  await page.getByText('Community rules and safety').click();

  await expect(page.getByRole('link', { name: /Email the Penlight team.*@/ })).toBeVisible();
});
