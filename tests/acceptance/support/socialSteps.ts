import { expect, type Page } from '@playwright/test';
import { pressButton } from './controlSteps';
import { openMyPage, openSnapCamera, saveSnap } from './diarySteps';

export async function openFriends(page: Page): Promise<void> {
  await openMyPage(page);
  await pressButton(page, /^Friends/);
  await expect(page.getByRole('heading', { name: 'Friends', exact: true })).toBeVisible();
}

/** Shows the user's QR code, and resolves to a picture of it for the fake camera. */
export async function captureFriendCode(page: Page) {
  await pressButton(page, 'My QR code');
  const buffer = await page.getByRole('img', { name: 'Your friend QR code' }).screenshot();
  await pressButton(page, 'Close');
  return { name: 'screen.png', mimeType: 'image/png', buffer };
}

/** Takes and saves a Normal snap with its default visibility, and resolves on My Page. */
export async function takeNormalSnap(page: Page): Promise<void> {
  await openSnapCamera(page);
  await pressButton(page, 'Take snap');
  await saveSnap(page);
}

/** Opens the only snap of today from My Page. */
export async function openTodaysSnap(page: Page): Promise<void> {
  await page.getByRole('radio', { name: 'List' }).click();
  await pressButton(page, /^(Today|Yesterday), /);
  await expect(page.getByRole('radiogroup', { name: 'Who can see this?' })).toBeVisible();
}

/** Resolves once the feed's first photo has been downloaded and decoded. */
export async function waitForSharedPhoto(page: Page): Promise<void> {
  const photo = page.getByRole('img', { name: /^Snap from/ }).first();
  await expect
    .poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(0);
}
