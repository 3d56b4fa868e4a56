import { expect, test, type Page } from '@playwright/test';

import { createAccount, openApp } from './support/accounts';
import { uploadArtwork } from './support/artwork';
import { createOc } from './support/ocs';

const VIEWPORT_WIDTH = 390;
const GESTURE_STEP_COUNT = 10;

type TouchPoint = { x: number; y: number };

test.use({ hasTouch: true });

test.beforeEach(async ({ page }) => {
  const account = await createAccount();
  const referenceMediaIds = [
    await uploadArtwork(account, 'characters/mira-stage.webp'),
    await uploadArtwork(account, 'characters/mira-cafe.webp'),
  ];
  await openApp(page, account, `/oc/${await createOc(account, { referenceMediaIds })}/gallery`);
  await page.getByRole('button', { name: 'Picture 1' }).click();
  await expect(page.getByRole('dialog').getByText('1 of 2')).toBeVisible();
});

/** `getTouchPoints` maps the progress of the gesture, from 0 to 1, to the position of each finger. */
async function performGesture(page: Page, getTouchPoints: (progress: number) => TouchPoint[]) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= GESTURE_STEP_COUNT; step++) {
    const touchPoints = getTouchPoints(step / GESTURE_STEP_COUNT);
    await session.send('Input.dispatchTouchEvent', { type: step === 0 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function getPictureScale(page: Page) {
  const boundingBox = await page.getByRole('dialog').getByRole('img', { name: 'Picture 1' }).boundingBox();
  return (boundingBox?.width ?? 0) / VIEWPORT_WIDTH;
}

test('a horizontal swipe shows the next picture', async ({ page }) => {
  await performGesture(page, (progress) => [{ x: 360 - 320 * progress, y: 420 }]);

  await expect(page.getByText('2 of 2')).toBeVisible();
});

test('a downward swipe closes the viewer', async ({ page }) => {
  await performGesture(page, (progress) => [{ x: 200, y: 300 + 300 * progress }]);

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a pinch zooms in', async ({ page }) => {
  await performGesture(page, (progress) => [-1, 1].map((side) => ({ x: 195 + side * (30 + 140 * progress), y: 420 })));

  await expect.poll(() => getPictureScale(page)).toBeGreaterThan(1.5);
});

test('a double tap zooms in', async ({ page }) => {
  await page.mouse.dblclick(195, 420);

  await expect.poll(() => getPictureScale(page)).toBeCloseTo(2.5);
});

test('Save to device saves the picture', async ({ page }) => {
  const downloadPromise = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Save to device' }).click();

  expect((await downloadPromise).suggestedFilename()).toMatch(/^penlight-.+\.webp$/);
});
