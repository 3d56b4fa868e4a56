import { expect, test, type Page } from '@playwright/test';

import { createAccount, generateHandle, openApp, signInWithCode } from './support/accounts';

async function completeFirstSignIn(page: Page, email: string, handle: string) {
  await signInWithCode(page, email);
  await page.getByLabel('Display name').fill('Sam');
  await page.getByLabel('Handle').fill(handle);
  await page.getByRole('button', { name: "Let's go" }).click();
}

test('a first sign-in leads through Profile Setup to Home', async ({ page }) => {
  const handle = generateHandle();
  await page.goto('/');

  await completeFirstSignIn(page, ` ${handle}@Example.com `, handle);

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('an invite link opened while signed out continues after Profile Setup', async ({ page }) => {
  const handle = generateHandle();
  await page.goto('/invite/ABCD2345');

  await completeFirstSignIn(page, `${handle}@example.com`, handle);

  await expect(page).toHaveURL('/invite/ABCD2345');
});

test('saving Edit Profile returns to Home', async ({ page }) => {
  await openApp(page, await createAccount(), '/profile');
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByLabel('Bio').fill('Front row');

  await page.getByRole('button', { name: 'Save profile' }).click();

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

for (const buttonName of ['Close', 'Save profile']) {
  test(`${buttonName} leads to Home when a link opened Edit Profile`, async ({ page }) => {
    await openApp(page, await createAccount(), '/edit-profile');

    await page.getByRole('button', { name: buttonName }).click();

    await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  });
}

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
