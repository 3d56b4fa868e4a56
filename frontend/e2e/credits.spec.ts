import { expect, test } from '@playwright/test';

import { createAccount, openApp } from './support/accounts';
import { completeGenJob } from './support/genJobs';

const DAILY_VIDEO_LIMIT = 3;

test('a purchase adds its credits once, also after Restore', async ({ page }) => {
  await openApp(page, await createAccount(), '/credits');
  await page.getByRole('button', { name: 'Buy 60 credits' }).click();
  await expect(page.getByText('60 credits added')).toBeVisible();

  await page.getByRole('button', { name: 'Restore purchases' }).click();

  await expect(page.getByText('Your credits are up to date')).toBeVisible();
  await expect(page.getByLabel('You have 60 credits')).toBeVisible();
});

test('a job beyond the allowance spends purchased credits', async ({ page }) => {
  const account = await createAccount();
  await Promise.all(Array.from({ length: DAILY_VIDEO_LIMIT }, () => completeGenJob(account, { kind: 'video' })));
  await openApp(page, account, '/generate?kind=video&prompt=Waving');
  await page.getByRole('button', { name: 'Generate video' }).click();
  await page.getByRole('button', { name: 'Get credits' }).click();
  await page.getByRole('button', { name: 'Buy 20 credits' }).click();
  await expect(page.getByLabel('You have 20 credits')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Generate video' }).click();
  await page.getByRole('button', { name: 'Use 5 credits' }).click();

  await page.getByRole('button', { name: 'Open Credits' }).click();
  await expect(page.getByLabel('You have 15 credits')).toBeVisible();
});
