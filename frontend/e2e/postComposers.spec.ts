import { expect, test, type Page } from '@playwright/test';

import { authenticateAccount, createAccount, openApp } from './support/accounts';
import { getArtworkPath } from './support/artwork';

async function addPictures(page: Page, relativePaths: string[]) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add pictures' }).click();
  await (await fileChooserPromise).setFiles(relativePaths.map(getArtworkPath));
}

test('fan art is published with its pictures, idol and caption', async ({ page }) => {
  const artist = await createAccount();
  await openApp(page, artist, '/compose/fan-art');
  await page.getByRole('radio', { name: 'Yuna' }).click();
  await addPictures(page, ['fan-art/yuna-1.webp', 'fan-art/yuna-2.webp']);
  await page.getByRole('textbox', { name: 'Caption' }).fill('Two sketches from the train');

  await page.getByRole('button', { name: 'Publish' }).click();

  await expect(page).toHaveURL(/\/posts\//);
  const post = await (await artist.api.get(new URL(page.url()).pathname)).json();
  expect(post).toMatchObject({ kind: 'fan_art', idol: { name: 'Yuna' }, caption: 'Two sketches from the train' });
  expect(post.media).toHaveLength(2);
});

test("an idol post appears in a follower's feed", async ({ page }) => {
  const fan = await createAccount();
  const { items: idols } = await (await fan.api.get('/idols')).json();
  await fan.api.post(`/idols/${idols.find(({ name }: { name: string }) => name === 'Sol').id}/follow`);
  const message = `Soundcheck done. See you tonight, ${fan.handle}!`;
  await openApp(page, await authenticateAccount('operator@example.com'), '/compose/idol-post');
  await page.getByRole('radio', { name: 'Sol' }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill(message);
  await addPictures(page, ['idols/sol-stage.webp']);

  await page.getByRole('button', { name: 'Publish as Sol' }).click();
  await expect(page).toHaveURL(/\/posts\//);

  await openApp(page, fan);
  await expect(page.getByRole('link', { name: message })).toBeVisible();
});
