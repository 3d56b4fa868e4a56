import { readFile } from 'node:fs/promises';

import { expect, test, type Page } from '@playwright/test';

import { createAccount, openApp, type Account } from './support/accounts';
import { uploadArtwork } from './support/artwork';
import { createOc } from './support/ocs';

const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;
const SAVED_CARD_SIZE = { width: 1080, height: 1512 };

async function createOcWithImage(account: Account) {
  return createOc(account, { mainMediaId: await uploadArtwork(account, 'characters/mira-space.webp') });
}

/** Presses Save to device and returns the size of the saved PNG file. */
async function saveToDevice(page: Page) {
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save to device' }).click();
  const png = await readFile(await (await downloadPromise).path());
  return { width: png.readUInt32BE(PNG_WIDTH_OFFSET), height: png.readUInt32BE(PNG_HEIGHT_OFFSET) };
}

test('acceptance check 7: a card made from a result appears on the Creator Profile and in Discover', async ({
  page,
}) => {
  const [creator, fan] = await Promise.all([createAccount(), createAccount('Robin')]);
  const quote = `Every star sings for ${creator.handle}`;
  const card = page.getByText(quote).filter({ visible: true });
  await openApp(page, creator, `/generate?ocId=${await createOc(creator)}`);
  await page.getByLabel('What should we make?').fill('Floating in space');
  await page.getByRole('button', { name: 'Generate 2 images' }).click();
  await page.getByRole('link', { name: /Floating in space.*Ready/ }).click();

  await page.getByRole('button', { name: 'Make Card' }).click();
  await page.getByRole('textbox', { name: 'Quote' }).fill(quote);
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByRole('button', { name: 'View post' })).toBeVisible();

  await openApp(page, fan, `/users/${creator.id}`);
  await expect(page.getByRole('article').filter({ has: card })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Discover' }).click();
  await expect(page.getByRole('article').filter({ has: card })).toBeVisible();
});

test('a kept card is in the library after a restart', async ({ page }) => {
  const account = await createAccount();
  await createOcWithImage(account);
  await openApp(page, account, '/cards');
  await page.getByRole('button', { name: 'Make a card' }).click();
  await page.getByRole('radio', { name: 'Mira' }).click();
  await page.getByRole('button', { name: 'Ticket template' }).click();
  await page.getByRole('button', { name: 'Keep' }).click();
  await expect(page.getByText('Kept in your cards')).toBeVisible();

  await page.goto('/cards');

  await expect(page.getByRole('button', { name: 'Mira, Ticket, Only you' })).toBeVisible();
});

test('a card is saved to the device as a full-size image', async ({ page }) => {
  const account = await createAccount();
  await openApp(page, account, `/cards/new?ocId=${await createOcWithImage(account)}`);

  const savedSize = await saveToDevice(page);

  expect(savedSize).toEqual(SAVED_CARD_SIZE);
});

test('the viewer of a card post saves the card with its frame', async ({ page }) => {
  const account = await createAccount();
  await openApp(page, account, `/cards/new?ocId=${await createOcWithImage(account)}`);
  await page.getByRole('button', { name: 'Publish' }).click();
  await page.getByRole('button', { name: 'View post' }).click();
  await page.getByRole('button', { name: /^Holo card/ }).click();

  const savedSize = await saveToDevice(page);

  expect(savedSize).toEqual(SAVED_CARD_SIZE);
});
