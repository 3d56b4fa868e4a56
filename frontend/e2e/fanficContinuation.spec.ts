import { expect, test } from '@playwright/test';

import { openApp } from './support/accounts';
import { locateEditor, openStory } from './support/fanfics';
import { buildDocument } from '../test/factories/storyDocuments';

test('acceptance check 8: Undo of a continuation restores a 500-character story exactly', async ({ page }) => {
  const original = buildDocument(`${'Aria sang. '.repeat(45)}Done.`);
  const story = await openStory(page, original);
  await story.requestAttempt();
  await story.waitUntilSaved();
  expect((await story.fetchStory()).bodyJson).not.toEqual(original);

  await story.getButton('Undo').click();

  await expect.poll(async () => (await story.fetchStory()).bodyJson).toEqual(original);
});

test('Undo keeps text typed at the start and at both edges of the continuation', async ({ page }) => {
  const story = await openStory(page);
  await story.requestAttempt();
  await story.body.press('Control+End');
  await page.keyboard.type(' End.');
  await story.body.press('Control+Home');
  await page.keyboard.type('Oh. ');
  for (let index = 0; index < 'She left.'.length; index++) await page.keyboard.press('ArrowRight');
  await page.keyboard.type(' Edge.');

  await story.getButton('Undo').click();

  await expect(story.body).toHaveText('Oh. She left. Edge. End.');
});

for (const buttonName of ['Accept', 'Undo']) {
  test(`${buttonName} during an IME composition keeps the composed text once`, async ({ page, context }) => {
    const story = await openStory(page);
    await story.requestAttempt();
    await story.body.press('Control+End');
    const cdpSession = await context.newCDPSession(page);
    await cdpSession.send('Input.imeSetComposition', { text: 'あめ', selectionStart: 2, selectionEnd: 2 });

    // Like a press of a native button, a dispatched click leaves the focus in the editor page.
    await story.getButton(buttonName).dispatchEvent('click');
    await expect(story.highlights).toHaveCount(0);
    await cdpSession.send('Input.insertText', { text: 'あめ' });

    expect((await story.body.innerText()).match(/あめ/g)).toHaveLength(1);
  });
}

test('Regenerate replaces the attempt, and the earlier attempt can be restored', async ({ page }) => {
  const story = await openStory(page);
  await story.requestAttempt();
  const firstText = (await story.body.textContent())!;
  await page.getByLabel('Try another direction (optional)').fill('A comet lands');
  await story.requestAttempt('Regenerate');
  await expect(story.body).toContainText(/comet lands/i);

  await story.getButton('Previous attempt').click();

  await expect(page.getByText('1 of 2')).toBeVisible();
  await expect(story.body).toHaveText(firstText);
});

test('a refused Regenerate restores the previous attempt', async ({ page }) => {
  const story = await openStory(page);
  await story.requestAttempt();
  const highlightedTexts = await story.highlights.allTextContents();
  await page.getByLabel('Try another direction (optional)').fill('nsfw');

  await story.requestAttempt('Regenerate');

  await expect(page.getByText("The AI can't write that.")).toBeVisible();
  await expect(story.highlights).toHaveText(highlightedTexts);
});

test('Continue after a 503 sends the same precedingText', async ({ page }) => {
  const story = await openStory(page);
  const precedingTexts: string[] = [];
  await page.route('**/continue', async (route) => {
    precedingTexts.push(route.request().postDataJSON().precedingText);
    if (precedingTexts.length > 1) await route.continue();
    else await route.fulfill({ status: 503, json: { code: 'model_unavailable', message: '' } });
  });
  await story.getButton('Continue with AI').click();
  await expect(page.getByText("The AI didn't answer this time.")).toBeVisible();

  await story.requestAttempt();

  expect(precedingTexts).toEqual(['She left.', 'She left.']);
});

test('a pending continuation survives a restart', async ({ page }) => {
  const story = await openStory(page);
  await story.requestAttempt();

  await page.reload();
  await story.getButton('Undo').click();

  await expect(story.body).toHaveText('She left.');
});

test('a pending continuation can be undone on another device', async ({ page, browser }) => {
  const story = await openStory(page);
  await story.requestAttempt();
  await story.waitUntilSaved();
  const otherPage = await browser.newPage();
  await openApp(otherPage, story.account, `/stories/${story.id}`);

  await locateEditor(otherPage).getButton('Undo').click();

  await expect(locateEditor(otherPage).body).toHaveText('She left.');
  await otherPage.close();
});

test("the toolbar's undo reverts an accepted continuation", async ({ page }) => {
  const story = await openStory(page);
  await story.requestAttempt();
  await story.getButton('Accept').click();
  await expect(story.highlights).toHaveCount(0);

  await story.getButton('Undo edit').click();

  await expect(story.body).toHaveText('She left.');
});
