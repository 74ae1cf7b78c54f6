import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';
import { chooseOption, getButton, pressButton } from './support/controlSteps';
import { expect, test } from './support/fixtures';

interface Point {
  x: number;
  y: number;
}

async function decodeDownload(page: Page, trigger: Locator) {
  const [download] = await Promise.all([page.waitForEvent('download'), trigger.click()]);
  const bytes = await readFile(await download.path());
  const { format, width, height } = await sharp(bytes).metadata();
  const pixels = await sharp(bytes).ensureAlpha().raw().toBuffer();
  const getPixel = (x: number, y: number) => {
    const offset = (Math.floor(y) * width + Math.floor(x)) * 4;
    return [...pixels.subarray(offset, offset + 4)];
  };
  return { bytes, format, width, height, getPixel };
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
async function measurePlacement(sticker: Locator) {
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

test.use({ hasTouch: true });

test('sticker journey', async ({ page, device, openApp }) => {
  await openApp({ hasDemoData: true });
  await device.setOffline(true);
  await chooseOption(page, 'Stickers');

  await test.step('makes a sticker from each source', async () => {
    const choices = [
      ['Avatar sticker 5', 'Face', 'Wink', 'Pink'],
      ['Item sticker 6', 'Item'],
      ['Outfit sticker 7', 'Outfit', 'Weekend errands', 'Yellow'],
    ];
    for (const [stickerName, ...optionNames] of choices) {
      await pressButton(page, 'New sticker');
      for (const optionName of optionNames) await chooseOption(page, optionName);
      await pressButton(page, 'Save sticker');
      await expect(getButton(page, stickerName)).toBeVisible();
    }
  });

  const sticker = await test.step('shares a PNG with transparent corners', async () => {
    await pressButton(page, 'Outfit sticker 7');
    const image = await decodeDownload(page, getButton(page, 'Share'));
    const [right, bottom] = [image.width - 1, image.height - 1];
    const corners = [
      image.getPixel(0, 0),
      image.getPixel(right, 0),
      image.getPixel(0, bottom),
      image.getPixel(right, bottom),
    ];
    expect(image.format).toBe('png');
    expect(corners.map(([, , , alpha]) => alpha)).toEqual([0, 0, 0, 0]);
    await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
    return image;
  });

  await test.step('adds the shared file to the tray, as its recipient would', async () => {
    await pressButton(page, 'Add from a friend');
    await device.pickFiles(page.getByRole('button', { name: /From Files/ }), {
      name: 'sticker.png',
      mimeType: 'image/png',
      buffer: sticker.bytes,
    });
    await expect(getButton(page, 'Received sticker 8')).toBeVisible();
  });

  const placedSticker = page.getByRole('img', { name: /^Outfit sticker 7, / });
  await test.step('places it on a large photo that is stored sideways', async () => {
    const photo = sharp({ create: { width: 4000, height: 3000, channels: 3, background: 'lime' } });
    await page.getByRole('button', { name: /Decorate a photo/ }).click();
    await device.pickFiles(getButton(page, 'Pick from Photos'), {
      name: 'photo.jpg',
      mimeType: 'image/jpeg',
      buffer: await photo.withMetadata({ orientation: 6 }).jpeg().toBuffer(),
    });
    await pressButton(page, 'Add Outfit sticker 7');
  });

  await test.step('drags, pinches and rotates at once, as one undo step', async () => {
    const { x, y } = await getCenter(placedSticker);
    await moveFingers(page, [
      [
        { x: x - 30, y },
        { x: x - 30, y: y - 70 },
      ],
      [
        { x: x + 30, y },
        { x: x + 110, y: y + 70 },
      ],
    ]);
    await expect(placedSticker).not.toHaveAccessibleName(/size 45%/);
    const placement = await measurePlacement(placedSticker);
    expect(placement.x).toBeGreaterThan(0.55);
    expect(placement.size).toBeGreaterThan(0.55);
    expect(placement.rotation).toBeGreaterThan(0.35);

    await pressButton(page, 'Undo');
    await expect(placedSticker).toHaveAccessibleName(/50% across, 50% down, size 45%, turned 0°/);
  });

  await test.step('enlarges and turns it with the handle, then drags it', async () => {
    const handle = page.getByTestId('transform-handle');
    await expect(async () => {
      expect((await measurePlacement(placedSticker)).rotation).toBe(0);
      const { x, y, width, height } = (await placedSticker.boundingBox())!;
      const corner = { x: expect.closeTo(x + width, 0), y: expect.closeTo(y + height, 0) };
      expect(await getCenter(handle)).toEqual(corner);
    }).toPass();
    const center = await getCenter(placedSticker);
    const start = await getCenter(handle);
    // A quarter turn clockwise, at 1.5 times the distance from the centre.
    const end = {
      x: center.x - 1.5 * (start.y - center.y),
      y: center.y + 1.5 * (start.x - center.x),
    };
    await moveFingers(page, [[start, end]]);
    await expect(placedSticker).not.toHaveAccessibleName(/size 45%/);
    await moveFingers(page, [[center, { x: center.x - 36, y: center.y - 96 }]]);
    await expect(placedSticker).not.toHaveAccessibleName(/50% down/);
  });

  await test.step('finds the sticker’s pixels in the exported file', async () => {
    const { x, y, size, rotation } = await measurePlacement(placedSticker);
    expect([x, y, size]).toEqual([0.4, 0.3, 0.675].map((value) => expect.closeTo(value, 1)));
    expect(Math.abs(rotation - Math.PI / 2)).toBeLessThan(0.15);

    const exported = await decodeDownload(page, getButton(page, 'Export to Photos'));
    expect([exported.width, exported.height]).toEqual([1536, 2048]);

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
    expect(matches.filter(Boolean).length / matches.length).toBeGreaterThan(0.9);
  });

  await pressButton(page, 'Close');
  await expect(getButton(page, 'New sticker')).toBeVisible();
});
