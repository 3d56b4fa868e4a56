import { expect, type Page } from '@playwright/test';

import { createAccount, openApp } from './accounts';
import { buildDocument } from '../../test/factories/storyDocuments';

export function locateEditor(page: Page) {
  const body = page.frameLocator('iframe:visible').getByRole('textbox');
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });

  return {
    body,
    highlights: body.locator('.continuation'),
    getButton,
    /** Presses `buttonName` and waits for the complete attempt. */
    async requestAttempt(buttonName = 'Continue with AI') {
      const response = page.waitForResponse((r) => r.url().endsWith('/continue') && r.request().method() === 'POST');
      await getButton(buttonName).click();
      await response;
      await expect(getButton('Accept')).toBeVisible();
    },
    waitUntilSaved: () => expect(page.getByText(/^Saved ·/)).toBeVisible(),
  };
}

/** Creates a story in a new account and opens it in the editor. */
export async function openStory(page: Page, bodyJson = buildDocument('She left.')) {
  const account = await createAccount();
  const { id } = await (await account.api.post('/fanfic', { data: { title: 'Encore', bodyJson } })).json();
  await openApp(page, account, `/stories/${id}`);
  const editor = locateEditor(page);
  await expect(editor.getButton('Continue with AI')).toBeEnabled();
  return { ...editor, account, id, fetchStory: async () => (await account.api.get(`/fanfic/${id}`)).json() };
}
