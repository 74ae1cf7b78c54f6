import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { chooseOption, getButton, pressButton } from './support/controlSteps';
import { expect, test } from './support/fixtures';
import { decodeDownload } from './support/stickerSteps';

test('live dress-up journey', async ({ page, device, openApp, server }) => {
  const user = await openApp({ hasDemoData: true, aiMode: 'real', planTokens: 100 });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await device.setOffline(true);
  await device.restartApp();
  await page.getByRole('tab', { name: 'Dress-Up' }).click();
  const stage = page.getByRole('img', { name: /^Sketch of your avatar/ });

  await test.step('each tap changes the sketch, offline', async () => {
    for (const [section, itemName] of [
      ['Tops', 'Red cable knit'],
      ['Under', 'White shirt'],
      ['Bottoms', 'Gold pleated skirt'],
    ]) {
      const previousDrawing = await stage.innerHTML();
      await chooseOption(page, section);
      await chooseOption(page, itemName);
      await expect(stage).toHaveAccessibleName(new RegExp(itemName));
      expect(await stage.innerHTML()).not.toBe(previousDrawing);
    }
  });

  await test.step('the combination is saved for free', async () => {
    await pressButton(page, 'Save without generating');
    await pressButton(page, 'View');
    await expect(page.getByRole('img', { name: 'Sketch of Red cable knit look' })).toBeVisible();
    expect(await server.readBalance(user.uid)).toBe(100);
  });

  await test.step('Generate costs 10 tokens and upgrades it', async () => {
    await device.setOffline(false);
    await pressButton(page, 'Generate, 10 tokens');
    await pressButton(page, 'Save');
    await expect(getButton(page, /^Red cable knit look/)).toHaveCount(1);
    expect(await server.readBalance(user.uid)).toBe(90);
  });

  await test.step('the animation is a looping GIF', async () => {
    await pressButton(page, /^Red cable knit look/);
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      pressButton(page, 'Share as animation'),
    ]);
    expect(await sharp(await readFile(await download.path())).metadata()).toMatchObject({
      format: 'gif',
      width: 720,
      height: 960,
      pages: 12,
      loop: 0,
    });
  });

  await test.step('the picture is opaque at 1080 × 1440 px', async () => {
    const picture = await decodeDownload(page, getButton(page, 'Share as picture'));
    expect([picture.width, picture.height, picture.getPixel(1079, 1439)[3]]).toEqual([
      1080, 1440, 255,
    ]);
  });
});
