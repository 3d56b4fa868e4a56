import { expect, test } from '@playwright/test';

import { createAccount, openApp } from './support/accounts';
import { locateEditor, openStory } from './support/fanfics';
import { buildDocument, buildList, buildParagraph, buildText } from '../test/factories/storyDocuments';

const MARKUP = '</script><img src=x onerror=alert(1)>';

test('a new story is published, and another user reads its markup as plain text', async ({ page }) => {
  await openApp(page, await createAccount(), '/stories/new');
  const editor = locateEditor(page);
  await page.getByLabel('Title').fill('Row Forty');
  await editor.body.pressSequentially(MARKUP);
  await editor.getButton('Publish').click();
  await editor.getButton('Publish story').click();
  await page.waitForURL('**/posts/*');

  await openApp(page, await createAccount(), page.url());

  await expect(page.getByRole('heading', { name: 'Row Forty' })).toBeVisible();
  await expect(page.getByText(MARKUP).filter({ visible: true })).toBeVisible();
});

test('markup in a story opens as plain text in the editor', async ({ page }) => {
  const story = await openStory(page, buildDocument(MARKUP));

  await expect(story.body).toHaveText(MARKUP);
});

test('formatting from the toolbar is saved', async ({ page }) => {
  const story = await openStory(page);
  await story.body.press('Control+a');

  await story.getButton('Bold').click();

  await expect
    .poll(async () => (await story.fetchStory()).bodyJson)
    .toEqual(buildDocument(buildParagraph(buildText('She left.', 'bold'))));
});

test('the line being typed stays above the faded bottom edge', async ({ page }) => {
  const fadeHeight = 12;
  const story = await openStory(page, buildDocument(...Array.from({ length: 30 }, () => 'She left.')));
  await story.body.press('Control+End');

  await page.keyboard.type(' The arena was empty when Aria heard the humming again.');

  const paragraph = story.body.locator('p').last();
  const gap = await paragraph.evaluate((element) => window.innerHeight - element.getBoundingClientRect().bottom);
  expect(gap).toBeGreaterThanOrEqual(fadeHeight);
});

test('the whole toolbar is visible at a width of 320', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });

  const story = await openStory(page);

  await expect(story.getButton('Redo edit')).toBeInViewport({ ratio: 1 });
});

for (const [name, html, expected] of [
  [
    'links, images, tables and numbered lists',
    '<p><a href="/x">Link</a><img src="x"></p><table><tr><td>Cell</td></tr></table><ol><li>Item</li></ol>',
    buildDocument('Link', 'Cell', buildList('Item')),
  ],
  ['30 nested quotes', `${'<blockquote>'.repeat(30)}<p>Deep</p>`, buildDocument('Deep')],
] as const) {
  test(`pasted ${name} are saved`, async ({ page }) => {
    const story = await openStory(page, buildDocument(buildParagraph()));

    await story.body.evaluate((element, pastedHtml) => {
      const clipboardData = new DataTransfer();
      clipboardData.setData('text/html', pastedHtml);
      element.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
    }, html);

    await expect.poll(async () => (await story.fetchStory()).bodyJson).toEqual(expected);
  });
}

test('text written offline reaches the server on reconnect', async ({ page, context }) => {
  const story = await openStory(page);
  await context.setOffline(true);
  await story.body.press('Control+End');
  await page.keyboard.type(' Offline.');
  await expect(page.getByText('Saved on phone · 3 words')).toBeVisible();

  await context.setOffline(false);

  await expect.poll(async () => (await story.fetchStory()).excerpt).toBe('She left. Offline.');
});

test('a conflict between two devices keeps both texts', async ({ page }) => {
  const story = await openStory(page);
  const tabletSave = { title: 'Encore', baseVersion: 1, draftId: crypto.randomUUID(), draftRevision: 1 };
  await story.account.api.put(`/fanfic/${story.id}`, { data: { ...tabletSave, bodyJson: buildDocument('Tablet.') } });

  await story.body.press('Control+End');
  await page.keyboard.type(' Phone.');

  await expect(page.getByText('“Encore” also changed on another device.')).toBeVisible();
  expect((await story.fetchStory()).excerpt).toBe('She left. Phone.');
  await story.getButton('Open').click();
  await expect(story.body).toHaveText('Tablet.');
});
