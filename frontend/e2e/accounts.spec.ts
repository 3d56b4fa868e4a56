import { expect, test } from '@playwright/test';

import { createAccount, generateHandle, openApp, signInWithCode } from './support/accounts';

test('a first sign-in leads through Profile Setup to Home', async ({ page }) => {
  const handle = generateHandle();
  await page.goto('/');

  await signInWithCode(page, ` ${handle}@Example.com `);
  await page.getByLabel('Display name').fill('Sam');
  await page.getByLabel('Handle').fill(handle);
  await page.getByRole('button', { name: "Let's go" }).click();

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('the session survives a restart', async ({ page }) => {
  const account = await createAccount();
  await page.goto('/');
  await signInWithCode(page, account.email);

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a token that the server rejects signs the user out', async ({ page }) => {
  const account = await createAccount();

  await openApp(page, { ...account, accessToken: `${account.accessToken}invalid` });

  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
});
