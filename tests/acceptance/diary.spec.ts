import sharp from 'sharp';
import { chooseOption, downloadFile, pressButton } from './support/controlSteps';
import { holdShutter, openMyPage, openSnapCamera, saveSnap } from './support/diarySteps';
import { expect, test } from './support/fixtures';

test('check 11: holding the shutter for 20 s saves a 15 s video', async ({ page, openApp }) => {
  await openApp();
  await openSnapCamera(page);

  await page.getByRole('button', { name: 'Take snap' }).click({ delay: 20_000 });
  await saveSnap(page);

  await chooseOption(page, 'List');
  const snapCards = page.getByRole('button', { name: /^(Today|Yesterday), / });
  await expect(snapCards).toHaveText([/0:15.*Video/]);
  await snapCards.click();
  const video = page.locator('video');
  await expect(video).toHaveJSProperty('paused', false);
  await expect
    .poll(() => video.evaluate((element: HTMLVideoElement) => element.duration))
    .toBeCloseTo(15, -0.5);
});

test('check 12: AI Film while offline charges nothing', async ({
  page,
  openApp,
  device,
  server,
}) => {
  const user = await openApp();
  await device.setOffline(true);
  await openSnapCamera(page);

  await chooseOption(page, 'AI Film');

  await expect(page.getByRole('dialog', { name: 'You’re offline' })).toBeVisible();
  await device.setOffline(false);
  expect(await server.readBalance(user.uid)).toBe(100);
});

test('the shutter works after the app was in the background during a recording', async ({
  page,
  openApp,
}) => {
  const setVisibilityState = (value: DocumentVisibilityState) =>
    page.evaluate((visibilityState) => {
      Object.defineProperty(document, 'visibilityState', {
        value: visibilityState,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  await openApp();
  await openSnapCamera(page);
  await holdShutter(page);
  await expect(page.getByRole('timer')).toHaveText(/^0:(0[1-9]|1)/);

  await setVisibilityState('hidden');
  await expect(page.getByRole('timer')).toBeHidden();
  await setVisibilityState('visible');
  await page.mouse.up();
  await pressButton(page, 'Retake');
  await pressButton(page, 'Discard');
  await pressButton(page, 'Take snap');

  await expect(page.getByRole('img', { name: 'Your photo' })).toBeVisible();
});

test('diary journey: photo, film, calendar, detail, poster and an offline restart', async ({
  page,
  openApp,
  device,
  server,
}) => {
  const user = await openApp({ hasDemoData: true, aiMode: 'real' });

  await test.step('a photo with an outfit is saved', async () => {
    await openSnapCamera(page);
    await pressButton(page, 'Take snap');
    await pressButton(page, 'Choose an outfit');
    await chooseOption(page, 'Gig night');
    await saveSnap(page);
  });

  await test.step('a film dressed on the spot costs 10 tokens', async () => {
    await openSnapCamera(page);
    await pressButton(page, 'Sample photo: full body');
    await chooseOption(page, 'AI Film');
    await pressButton(page, 'Gig night, change outfit');
    await pressButton(page, 'Dress on the spot');
    await page.getByRole('radio', { name: /striped/i }).click();
    await pressButton(page, 'Wear this');
    await pressButton(page, 'Take film, 10 tokens');
    await page.getByRole('heading', { name: 'Today’s film' }).waitFor({ timeout: 130_000 });
    await saveSnap(page);
    expect(await server.readBalance(user.uid)).toBe(90);
  });

  await test.step('the poster is one image', async () => {
    await pressButton(page, 'Make a poster');
    const poster = await sharp(await downloadFile(page, 'Share poster')).metadata();
    expect(poster).toMatchObject({ format: 'png', width: 1080, height: 1440 });
  });

  await test.step('after an offline restart the day opens both snaps', async () => {
    await device.setOffline(true);
    await device.restartApp();
    await expect(page.getByRole('heading', { name: 'Closet' })).toBeVisible();
    await openMyPage(page);
    await page
      .getByRole('button', { name: /, 2 snaps$/ })
      .last()
      .click();
    await expect(page.getByRole('button', { name: /^Open snap, Photo/ })).toBeVisible();
    await pressButton(page, /^Open snap, AI Film/);
    const film = await sharp(await downloadFile(page, 'Share')).metadata();
    expect(film).toMatchObject({ format: 'png', width: 960, height: 1280 });
  });
});
