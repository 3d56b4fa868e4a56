import type { Page } from '@playwright/test';

/** Waits until the app has persisted an object that contains `fields`, in their order. */
export async function waitUntilPersisted(page: Page, fields: object) {
  const fieldsJson = JSON.stringify(fields).slice(1, -1);
  await page.waitForFunction((json) => Object.values(localStorage).join().includes(json), fieldsJson);
}
