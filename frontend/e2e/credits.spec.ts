import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { createAccount, openApp, type Account } from './support/accounts';

const DAILY_IMAGE_LIMIT = 20;
const IMAGES_PER_JOB = 4;

async function exhaustImageAllowance({ api }: Account) {
  for (let imageCount = 0; imageCount < DAILY_IMAGE_LIMIT; imageCount += IMAGES_PER_JOB) {
    const data = {
      clientRequestId: randomUUID(),
      kind: 'image',
      prompt: 'On stage',
      style: 'anime',
      resultCount: IMAGES_PER_JOB,
    };
    // The server refuses a job while three are active.
    await expect(() => api.post('/gen', { data })).toPass();
  }
  await expect(async () => {
    const { items } = await (await api.get('/gen')).json();
    expect(items).toMatchObject(items.map(() => ({ status: 'succeeded' })));
  }).toPass();
}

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
  await exhaustImageAllowance(account);
  await openApp(page, account, '/generate?prompt=First snow');
  await page.getByRole('button', { name: 'Generate 2 images' }).click();
  await page.getByRole('button', { name: 'Get credits' }).click();
  await page.getByRole('button', { name: 'Buy 20 credits' }).click();
  await expect(page.getByLabel('You have 20 credits')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Generate 2 images' }).click();
  await page.getByRole('button', { name: 'Use 2 credits' }).click();

  await page.getByRole('button', { name: 'Open Credits' }).click();
  await expect(page.getByLabel('You have 18 credits')).toBeVisible();
});
