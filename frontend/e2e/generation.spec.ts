import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { createAccount, openApp } from './support/accounts';
import { submitGenJob } from './support/genJobs';
import { createOc } from './support/ocs';

const MAX_ACTIVE_JOBS = 3;
const DAILY_VIDEO_LIMIT = 3;

test('acceptance check 6: a fourth job is blocked while three are active', async ({ page }) => {
  const account = await createAccount();
  await openApp(page, account, '/generate');
  await page.getByLabel('What should we make?').fill('One more');
  await Promise.all(Array.from({ length: MAX_ACTIVE_JOBS }, () => submitGenJob(account)));

  await page.getByRole('button', { name: 'Generate 2 images' }).click();

  await expect(page.getByText('Wait for a job to finish')).toBeVisible();
  expect((await (await account.api.get('/gen')).json()).items).toHaveLength(MAX_ACTIVE_JOBS);
});

test("a generated image becomes the OC's image", async ({ page }) => {
  const account = await createAccount();
  const ocId = await createOc(account, { appearance: 'Silver hair' });
  await openApp(page, account, `/oc/${ocId}`);
  await page.getByRole('button', { name: 'Generate', exact: true }).click();
  await page.getByRole('button', { name: 'On stage' }).click();
  await page.getByRole('button', { name: 'Generate 2 images' }).click();
  await page.getByRole('link', { name: /Singing on stage/ }).click();

  await page.getByRole('radio', { name: 'Picture 2' }).click();
  await page.getByRole('button', { name: 'Set as OC image' }).click();

  await expect(page.getByRole('button', { name: 'Current OC image' })).toBeVisible();
  const [job] = (await (await account.api.get('/gen')).json()).items;
  expect(job.oc).toMatchObject({ id: ocId, image: { id: job.resultMediaIds[1] } });
});

test('a video generates, plays and saves', async ({ page }) => {
  await openApp(page, await createAccount(), '/generate?kind=video&prompt=Waving');
  await page.getByRole('button', { name: 'Generate video' }).click();
  await page.getByRole('link', { name: /Waving.*Ready/ }).click();

  await page.getByRole('button', { name: 'Play video' }).click();
  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save to device' }).click();
  const content = await readFile(await (await download).path());
  expect(content.toString('ascii', 4, 8)).toBe('ftyp');
});

test('a video beyond the allowance spends purchased credits after confirmation', async ({ page }) => {
  const account = await createAccount();
  await account.api.post('/credits/purchases', {
    data: { store: 'app_store', productId: 'credits_20', token: randomUUID() },
  });
  await Promise.all(Array.from({ length: DAILY_VIDEO_LIMIT }, () => submitGenJob(account, { kind: 'video' })));
  await openApp(page, account, '/generate?kind=video&prompt=Waving');
  await expect(page.getByRole('link', { name: /Ready/ })).toHaveCount(DAILY_VIDEO_LIMIT);

  await page.getByRole('button', { name: 'Generate video' }).click();
  await page.getByRole('button', { name: 'Use 5 credits' }).click();

  await expect(page.getByRole('button', { name: '15 credits. Open Credits' })).toBeVisible();
});

test('a chat message becomes a picture, then a published card', async ({ page }) => {
  const account = await createAccount();
  const greeting = 'Meet me under the stars: 100% clear & cold?';
  await openApp(page, account, `/oc/${await createOc(account, { greeting })}/chat`);

  await page.getByRole('button', { name: 'Picture this' }).click();
  await expect(page.getByLabel('What should we make?')).toHaveValue(greeting);
  await page.getByRole('button', { name: 'Generate 2 images' }).click();
  await page.getByRole('link', { name: /Your scene is ready/ }).click();
  await page.getByRole('button', { name: 'Make Card' }).click();
  await page.getByRole('textbox', { name: 'Quote' }).fill('Clear skies');
  await page.getByRole('button', { name: 'Publish' }).click();

  await expect(page.getByRole('button', { name: 'View post' })).toBeVisible();
});
