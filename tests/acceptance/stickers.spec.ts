import type { Locator } from '@playwright/test';
import { chooseOption, getButton, pressButton } from './support/controlSteps';
import { expect, test as baseTest } from './support/fixtures';
import {
  decodeDownload,
  decorateRotatedPhoto,
  dragSticker,
  measurePixelMatchRatio,
  measurePlacement,
  transformWithHandle,
  transformWithTwoFingers,
  waitForHandleOnCorner,
} from './support/stickerSteps';

const test = baseTest.extend<{ placedSticker: Locator }>({
  /** A new avatar sticker, in the middle of a photo in the Sticker Editor. */
  placedSticker: async ({ page, device, openApp }, provide) => {
    await openApp();
    await chooseOption(page, 'Stickers');
    await pressButton(page, 'Make a sticker');
    await pressButton(page, 'Save sticker');
    await decorateRotatedPhoto(device);
    await pressButton(page, 'Add Avatar sticker 1');
    await provide(page.getByRole('img', { name: /^Avatar sticker 1, / }));
  },
});

test.use({ hasTouch: true });

test('sticker journey', async ({ page, device, openApp }) => {
  await openApp({ hasDemoData: true });
  await device.setOffline(true);
  await chooseOption(page, 'Stickers');

  await pressButton(page, 'New sticker');
  await chooseOption(page, 'Item');
  await pressButton(page, 'Save sticker');
  await decorateRotatedPhoto(device);
  await pressButton(page, 'Add Item sticker 5');
  const exported = await decodeDownload(page, getButton(page, 'Save photo'));

  expect([exported.width, exported.height]).toEqual([1536, 2048]);
});

test('two fingers drag, pinch and rotate a sticker at once', async ({ placedSticker }) => {
  await transformWithTwoFingers(placedSticker);

  const placement = await measurePlacement(placedSticker);
  expect(placement.x).toBeGreaterThan(0.55);
  expect(placement.size).toBeGreaterThan(0.55);
  expect(placement.rotation).toBeGreaterThan(0.35);
});

test('Undo reverts a two-finger gesture in one step', async ({ page, placedSticker }) => {
  await transformWithTwoFingers(placedSticker);

  await pressButton(page, 'Undo');

  await expect(placedSticker).toHaveAccessibleName(/50% across, 50% down, size 45%, turned 0°/);
  await waitForHandleOnCorner(placedSticker);
});

test('the handle scales and rotates a sticker, and a finger drags it', async ({
  placedSticker,
}) => {
  await transformWithHandle(placedSticker);
  await dragSticker(placedSticker, { x: -36, y: -96 });

  const { x, y, size, rotation } = await measurePlacement(placedSticker);
  expect([x, y, size]).toEqual([0.4, 0.3, 0.675].map((value) => expect.closeTo(value, 1)));
  expect(Math.abs(rotation - Math.PI / 2)).toBeLessThan(0.15);
});

test('the exported file has a sticker’s pixels where the editor shows them', async ({
  page,
  placedSticker,
}) => {
  await transformWithHandle(placedSticker);
  await dragSticker(placedSticker, { x: -36, y: -96 });
  const placement = await measurePlacement(placedSticker);

  const exported = await decodeDownload(page, getButton(page, 'Save photo'));

  await pressButton(page, 'Close');
  await pressButton(page, 'Avatar sticker 1');
  const sticker = await decodeDownload(page, getButton(page, 'Share'));
  expect(measurePixelMatchRatio(exported, sticker, placement)).toBeGreaterThan(0.9);
});
