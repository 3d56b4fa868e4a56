import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { createAccount, openApp } from './support/accounts';
import { completeGenJob, FAILING_PROMPT, HANGING_PROMPT, submitGenJob } from './support/genJobs';
import { createOc } from './support/ocs';

const MAX_ACTIVE_JOBS = 3;

test('acceptance check 6: a fourth job is blocked while three are active', async ({ page }) => {
  const account = await createAccount();
  await Promise.all(Array.from({ length: MAX_ACTIVE_JOBS }, () => submitGenJob(account, { prompt: HANGING_PROMPT })));
  await openApp(page, account, '/generate');
  await page.getByLabel('What should we make?').fill('One more');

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

test('a failed job shows its reason and is refunded', async ({ page }) => {
  await openApp(page, await createAccount(), '/generate');
  await page.getByLabel('What should we make?').fill(FAILING_PROMPT);

  await page.getByRole('button', { name: 'Generate 2 images' }).click();

  await expect(page.getByText("The AI didn't answer this time.")).toBeVisible();
  await expect(page.getByText('20 of 20 free images left')).toBeVisible();
});

test('the edited prompt of a failed chat job produces a result in that chat', async ({ page }) => {
  const account = await createAccount();
  const ocId = await createOc(account);
  await submitGenJob(account, { ocId, source: 'chat', prompt: FAILING_PROMPT });
  await openApp(page, account, `/oc/${ocId}/chat`);
  await page.getByRole('link', { name: /The AI didn't answer this time/ }).click();
  await page.getByRole('button', { name: 'Edit prompt' }).click();
  await page.getByLabel('What should we make?').fill('First snow');

  await page.getByRole('button', { name: 'Generate 1 image' }).click();

  await expect(page.getByRole('link', { name: /Your scene is ready.*First snow/ })).toBeVisible();
});

test('the results of a listed job open while offline', async ({ page, context }) => {
  const account = await createAccount();
  await completeGenJob(account, { prompt: 'First snow' });
  await openApp(page, account, '/generations');
  const jobLink = page.getByRole('link', { name: 'First snow' });
  await jobLink.waitFor();
  await context.setOffline(true);

  await jobLink.click();

  await expect(page.getByRole('button', { name: 'View full screen' })).toBeVisible();
});

test('an image that failed to load is shown after reconnection', async ({ page, context }) => {
  const account = await createAccount();
  await completeGenJob(account, { prompt: 'First snow' });
  await page.route('**/media/**', (route) => route.abort());
  const failedRequestPromise = page.waitForEvent('requestfailed', (request) => request.url().includes('/media/'));
  await openApp(page, account, '/generations');
  await failedRequestPromise;
  await context.setOffline(true);
  await page.getByText('Offline', { exact: true }).filter({ visible: true }).waitFor();
  await page.unrouteAll();

  await context.setOffline(false);

  const image = page.getByRole('link', { name: 'First snow' }).locator('img');
  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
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
