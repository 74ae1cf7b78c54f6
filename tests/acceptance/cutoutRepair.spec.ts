import type { Locator } from '@playwright/test';
import sharp from 'sharp';
import { pickPhotosForAi, readCardImage, readDemoPhoto } from './support/addItemSteps';
import { chooseOption, pressButton } from './support/controlSteps';
import { openCutoutEditor, paintStroke, saveCutoutEdit } from './support/cutoutEditorSteps';
import { expect, test } from './support/fixtures';

const DETECTION_TIMEOUT_MS = 130_000;

async function measureImage(card: Locator) {
  const image = sharp(await readCardImage(card));
  const { width, height, hasAlpha } = await image.metadata();
  const { channels } = await image.stats();
  // A WebP file has no alpha channel when every pixel is opaque.
  return { aspectRatio: width / height, meanAlpha: hasAlpha ? channels[3].mean : 255 };
}

test('cut-out repair journey: a rejected photo, a box, keep, erase, rotate, restart', async ({
  page,
  device,
  openApp,
  server,
}) => {
  const user = await openApp({ planTokens: 100, aiMode: 'real' });
  const card = page.getByRole('button', { name: /, Not worn yet/ });
  await pickPhotosForAi(device, [readDemoPhoto('no-garment.jpg')]);
  await expect(page.getByRole('heading', { name: 'No clothing found' })).toBeVisible({
    timeout: DETECTION_TIMEOUT_MS,
  });
  await pressButton(page, 'Use the whole photo');
  await pressButton(page, 'Cut out this item, 10 tokens');
  await pressButton(page, 'Keep 1 item, 10 tokens');
  const kept = await measureImage(card);

  await card.click();
  await openCutoutEditor(page);
  await paintStroke(page, [
    [0.4, 0.45],
    [0.6, 0.45],
    [0.6, 0.55],
    [0.4, 0.55],
  ]);
  await pressButton(page, 'Rotate');
  await pressButton(page, 'Turn right');
  await saveCutoutEdit(page);
  await device.restartApp();

  const erased = await measureImage(card);
  expect(erased.aspectRatio).toBeCloseTo(1 / kept.aspectRatio, 1);
  expect(erased.meanAlpha).toBeLessThan(kept.meanAlpha - 5);

  // The erased pixels come back from the source photo.
  await card.click();
  await openCutoutEditor(page);
  await chooseOption(page, 'Restore');
  await paintStroke(page, [
    [0.45, 0.4],
    [0.45, 0.6],
    [0.55, 0.6],
    [0.55, 0.4],
  ]);
  await saveCutoutEdit(page);
  await device.restartApp();

  expect((await measureImage(card)).meanAlpha).toBeGreaterThan(erased.meanAlpha + 3);
  expect(await server.readBalance(user.uid)).toBe(90);
});
