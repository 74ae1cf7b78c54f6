import { readFile } from 'node:fs/promises';
import { expect, type Locator, type Page } from '@playwright/test';
import sharp from 'sharp';
import { getButton, pressButton } from './controlSteps';
import type { BrowserDevice } from './BrowserDevice';

interface Point {
  x: number;
  y: number;
}

export async function decodeDownload(page: Page, trigger: Locator) {
  const [download] = await Promise.all([page.waitForEvent('download'), trigger.click()]);
  const bytes = await readFile(await download.path());
  const { width, height } = await sharp(bytes).metadata();
  const pixels = await sharp(bytes).ensureAlpha().raw().toBuffer();
  const getPixel = (x: number, y: number) => {
    const offset = (Math.floor(y) * width + Math.floor(x)) * 4;
    return [...pixels.subarray(offset, offset + 4)];
  };
  return { width, height, getPixel };
}

async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Moves each finger from its first point to its second, all at once. */
async function moveFingers(page: Page, fingers: [Point, Point][]) {
  const stepCount = 20;
  const devTools = await page.context().newCDPSession(page);
  for (let step = 0; step <= stepCount; step++) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: fingers.map(([start, end], id) => ({
        id,
        x: start.x + ((end.x - start.x) * step) / stepCount,
        y: start.y + ((end.y - start.y) * step) / stepCount,
      })),
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Measures a portrait sticker on screen, relative to a portrait photo. */
export async function measurePlacement(sticker: Locator) {
  const canvas = (await sticker.page().getByTestId('editor-canvas').boundingBox())!;
  const center = await getCenter(sticker);
  const { height, rotation } = await sticker.evaluate((element) => {
    const style = getComputedStyle(element);
    const { a, b } = new DOMMatrix(style.transform);
    return { height: parseFloat(style.height) * Math.hypot(a, b), rotation: Math.atan2(b, a) };
  });
  return {
    x: (center.x - canvas.x) / canvas.width,
    y: (center.y - canvas.y) / canvas.height,
    size: height / canvas.width,
    rotation,
  };
}

/** From the tray, opens the editor on a green 4000 × 3000 photo with EXIF orientation 6. */
export async function decorateRotatedPhoto(device: BrowserDevice): Promise<void> {
  const photo = sharp({ create: { width: 4000, height: 3000, channels: 3, background: 'lime' } });
  await pressButton(device.page, /Decorate a photo/);
  await device.pickFiles(getButton(device.page, 'Pick from Photos'), {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: await photo.withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  });
}

/** Moves two fingers on `sticker` to the right, apart and clockwise at once. */
export async function transformWithTwoFingers(sticker: Locator): Promise<void> {
  const { x, y } = await getCenter(sticker);
  await moveFingers(sticker.page(), [
    [
      { x: x - 30, y },
      { x: x - 30, y: y - 70 },
    ],
    [
      { x: x + 30, y },
      { x: x + 110, y: y + 70 },
    ],
  ]);
  await expect(sticker).not.toHaveAccessibleName(/size 45%/);
}

/** Resolves once the handle is on the bottom right corner of the unrotated `sticker`. */
export async function waitForHandleOnCorner(sticker: Locator): Promise<void> {
  await expect(async () => {
    expect((await measurePlacement(sticker)).rotation).toBe(0);
    const { x, y, width, height } = (await sticker.boundingBox())!;
    const corner = { x: expect.closeTo(x + width, 0), y: expect.closeTo(y + height, 0) };
    expect(await getCenter(sticker.page().getByTestId('transform-handle'))).toEqual(corner);
  }).toPass();
}

/** Rotates `sticker` by 90° clockwise and scales it by 1.5. */
export async function transformWithHandle(sticker: Locator): Promise<void> {
  await waitForHandleOnCorner(sticker);
  const center = await getCenter(sticker);
  const start = await getCenter(sticker.page().getByTestId('transform-handle'));
  const end = {
    x: center.x - 1.5 * (start.y - center.y),
    y: center.y + 1.5 * (start.x - center.x),
  };
  await moveFingers(sticker.page(), [[start, end]]);
  await expect(sticker).not.toHaveAccessibleName(/size 45%/);
}

/** Drags a vertically centred `sticker` by `offset`, in points. */
export async function dragSticker(sticker: Locator, offset: Point): Promise<void> {
  const center = await getCenter(sticker);
  await moveFingers(sticker.page(), [[center, { x: center.x + offset.x, y: center.y + offset.y }]]);
  await expect(sticker).not.toHaveAccessibleName(/50% down/);
}

type DecodedImage = Awaited<ReturnType<typeof decodeDownload>>;

/** The fraction of sprite pixels that `exported` shows at `placement`, over the green photo. */
export function measurePixelMatchRatio(
  exported: DecodedImage,
  sticker: DecodedImage,
  placement: Awaited<ReturnType<typeof measurePlacement>>,
): number {
  const { x, y, size, rotation } = placement;
  const scale = (size * exported.width) / sticker.height;
  const [cosine, sine] = [Math.cos(rotation), Math.sin(rotation)];
  const matches: boolean[] = [];
  // Each sample is the centre of a sprite pixel. A transparent one must show the photo.
  for (let row = 4; row < sticker.height; row += 8) {
    for (let column = 4; column < sticker.width; column += 8) {
      const offsetX = (column - sticker.width / 2) * scale;
      const offsetY = (row - sticker.height / 2) * scale;
      const pixel = exported.getPixel(
        x * exported.width + offsetX * cosine - offsetY * sine,
        y * exported.height + offsetX * sine + offsetY * cosine,
      );
      const stickerPixel = sticker.getPixel(column, row);
      const expectedPixel = stickerPixel[3] === 0 ? [0, 255, 0, 255] : stickerPixel;
      matches.push(pixel.every((value, index) => Math.abs(value - expectedPixel[index]) < 40));
    }
  }
  return matches.filter(Boolean).length / matches.length;
}
