import { readFileSync } from 'node:fs';
import { expect, type Locator, type Page } from '@playwright/test';
import sharp from 'sharp';
import { getDemoPhotoPath, type BrowserDevice } from './BrowserDevice';
import { pressButton } from './controlSteps';

export const CORRUPT_PHOTO = {
  name: 'corrupt.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from('not an image'),
};

export function readDemoPhoto(name: string) {
  return { name, mimeType: 'image/jpeg', buffer: readFileSync(getDemoPhotoPath(name)) };
}

/** Opens Add Item from a tab and picks `photos` for AI. */
export async function pickPhotosForAi(device: BrowserDevice, photos: (typeof CORRUPT_PHOTO)[]) {
  await pressButton(device.page, 'Add item');
  await device.pickFiles(device.page.getByRole('button', { name: 'Pick photos' }), photos);
  if (photos.length > 1) await pressButton(device.page, 'Find my clothes');
}

/** Opens Add Item from a tab and picks the image at `sourcePath`, as a PNG with an alpha channel. */
export async function pickPngWithoutAi(device: BrowserDevice, sourcePath: string) {
  const buffer = await sharp(sourcePath).ensureAlpha().png().toBuffer();
  await pressButton(device.page, 'Add item');
  await pressButton(device.page, /^Add without AI/);
  await device.pickFiles(device.page.getByRole('button', { name: 'Pick from photos' }), {
    name: 'photo.png',
    mimeType: 'image/png',
    buffer,
  });
}

/** The Closet's card of an item or outfit. */
export function getClosetCard(page: Page, name: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${name},`) });
}

export async function readCardImage(card: Locator): Promise<Buffer> {
  const image = card.locator('img[src^="blob:"]').first();
  await expect(image).toBeVisible();
  const bytes = await image.evaluate(async ({ src }: HTMLImageElement) => [
    ...new Uint8Array(await (await fetch(src)).arrayBuffer()),
  ]);
  return Buffer.from(bytes);
}

/** Resolves to whether the image that `card` displays is free of transparency. */
export async function isCardImageOpaque(card: Locator): Promise<boolean> {
  return (await sharp(await readCardImage(card)).stats()).isOpaque;
}

/**
 * Lets the server run every job, but withholds its replies after the first `deliveredCount`.
 * Returns a function that counts the withheld replies.
 */
export async function withholdJobReplies(page: Page, deliveredCount = 0) {
  let requestCount = 0;
  let withheldCount = 0;
  await page.route('**/startAiJob', async (route) => {
    requestCount += 1;
    if (requestCount <= deliveredCount) return route.continue();
    await route.fetch({ timeout: 0 });
    withheldCount += 1;
  });
  return () => withheldCount;
}

/** Kills the app, then lets job replies through again. */
export async function restartWithJobReplies(device: BrowserDevice): Promise<void> {
  await device.page.goto('about:blank');
  await device.page.unroute('**/startAiJob');
  await device.launchApp();
}
