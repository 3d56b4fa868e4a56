import { expect, test, type FileChooser, type Page } from '@playwright/test';

import { createAccount, openApp } from './support/accounts';
import { getArtworkPath } from './support/artwork';
import { createOc } from './support/ocs';
import { waitUntilPersisted } from './support/storage';

async function addPictures(page: Page, files: Parameters<FileChooser['setFiles']>[0]) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add pictures' }).click();
  await (await fileChooserPromise).setFiles(files);
}

test('acceptance check 3: a new OC shows its traits and survives a restart', async ({ page }) => {
  await openApp(page, await createAccount(), '/characters');
  await page.getByRole('button', { name: 'Create a character' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Mira');
  await page.getByRole('button', { name: 'Add curious' }).click();
  await page.getByRole('button', { name: 'Add gentle' }).click();
  await page.getByRole('button', { name: 'Your own' }).click();
  await page.getByLabel('Your own trait').fill('night owl');
  await page.getByRole('button', { name: 'Add trait' }).click();

  await page.getByRole('button', { name: 'Save character' }).click();

  await expect(page.getByRole('heading', { name: 'Mira' })).toBeVisible();
  await expect(page.getByText(/^(curious|gentle|night owl)$/)).toHaveCount(3);

  await page.goto('/characters');
  await page.getByRole('button', { name: "Open Mira's profile" }).click();

  await expect(page.getByText(/^(curious|gentle|night owl)$/)).toHaveCount(3);
});

test('an unsaved backstory survives a restart', async ({ page }) => {
  await openApp(page, await createAccount(), '/oc/new');
  await page.getByLabel('Backstory').fill('She hears the stars.');
  await waitUntilPersisted(page, { backstory: 'She hears the stars.' });

  await page.reload();

  await expect(page.getByLabel('Backstory')).toHaveValue('She hears the stars.');
});

test('uploaded reference images appear in the gallery', async ({ page }) => {
  await openApp(page, await createAccount(), '/oc/new');
  await page.getByLabel('Name', { exact: true }).fill('Mira');

  await addPictures(page, ['characters/mira-stage.webp', 'characters/mira-cafe.webp'].map(getArtworkPath));
  await page.getByRole('button', { name: 'Save character' }).click();

  await expect(page.getByRole('link', { name: 'See all 2' })).toBeVisible();
});

test('a file that is not a picture is refused with the accepted formats', async ({ page }) => {
  await openApp(page, await createAccount(), '/oc/new');

  await addPictures(page, { name: 'notes.png', mimeType: 'image/png', buffer: Buffer.from('plain text') });

  await expect(page.getByText('Choose a JPEG, PNG or WebP picture')).toBeVisible();
});

test('an edit appears on OC Detail and in the Characters tab', async ({ page }) => {
  const account = await createAccount();
  await createOc(account);
  await openApp(page, account, '/characters');
  await page.getByRole('button', { name: "Open Mira's profile" }).click();
  await page.getByRole('button', { name: 'Edit character' }).click();

  await page.getByLabel('Name', { exact: true }).fill('Juno');
  await page.getByRole('button', { name: 'Save character' }).click();

  await expect(page.getByRole('heading', { name: 'Juno' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: "Open Juno's profile" })).toBeVisible();
});

test('another user can view a published OC but cannot chat with it', async ({ page }) => {
  const owner = await createAccount();
  const ocPath = `/oc/${await createOc(owner)}`;
  await openApp(page, owner, ocPath);

  await page.getByRole('button', { name: 'Publish' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByRole('button', { name: 'Unpublish' })).toBeVisible();

  await openApp(page, await createAccount(), ocPath);
  await expect(page.getByText('Only their creator can chat with Mira')).toBeVisible();
});

test('a deleted OC leaves the Characters tab', async ({ page }) => {
  const account = await createAccount();
  await openApp(page, account, `/oc/${await createOc(account)}`);

  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('dialog').filter({ hasText: 'Delete Mira?' }).getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('Meet your first character')).toBeVisible();
});
