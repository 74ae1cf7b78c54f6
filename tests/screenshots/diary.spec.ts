import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { getUserKeyPrefix } from '../../services/storage/RecordRepository';
import { getTodayDate } from '../../utils/calendarDates';
import { getDemoPhotoPath } from '../acceptance/support/BrowserDevice';
import { chooseOption, pressButton } from '../acceptance/support/controlSteps';
import {
  holdShutter,
  openMyPage,
  openSnapCamera,
  openToday,
  saveSnap,
} from '../acceptance/support/diarySteps';
import { expect, test } from '../acceptance/support/fixtures';
import { buildSnap } from '../support/app/builders';
import { breakCollection } from './support/breakCollection';
import { captureScreen } from './support/captureScreen';

async function captureWithHeading(page: Page, heading: string | RegExp, name: string) {
  await expect(page.getByRole('heading', { name: heading }).first()).toBeVisible();
  await captureScreen(page, `diary-${name}`);
}

async function openDayWithTwoSnaps(page: Page) {
  await chooseOption(page, 'Calendar');
  const previousMonthButton = page.getByRole('button', { name: 'Previous month' });
  const dayWithTwoSnaps = page.getByRole('button', { name: /, 2 snaps$/ });
  await expect(previousMonthButton).toBeVisible();
  if (!(await dayWithTwoSnaps.isVisible())) await previousMonthButton.click();
  await dayWithTwoSnaps.click();
  await expect(page.getByRole('button', { name: 'Add a snap', exact: true })).toBeVisible();
}

test('diary: My Page, a day, a snap and the poster', async ({ page, openApp }) => {
  await openApp({ hasDemoData: true, planTokens: 170, permanentTokens: 50 });
  await openMyPage(page);
  await captureWithHeading(page, 'My Page', 'calendar');

  await chooseOption(page, 'List');
  await captureWithHeading(page, 'My Page', 'list');
  await pressButton(page, /^Yesterday, /);
  await expect(page.getByRole('img', { name: 'Your film' })).toBeVisible();
  await captureScreen(page, 'diary-detail');
  await pressButton(page, 'Edit snap');
  await page.getByLabel('Caption').fill('Red knit kind of day');
  await captureWithHeading(page, 'Edit snap', 'edit');
  await pressButton(page, 'Save');
  await pressButton(page, 'Delete');
  await captureWithHeading(page, 'Delete this snap?', 'delete');
  await pressButton(page, 'Keep it');
  await pressButton(page, 'Back');

  await openDayWithTwoSnaps(page);
  await captureScreen(page, 'diary-day');
  await pressButton(page, 'Close');

  if (new Date().getDate() < 20) await pressButton(page, 'Previous month');
  await pressButton(page, 'Make a poster');
  await captureWithHeading(page, 'Monthly poster', 'poster');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share poster');
  await (await download).saveAs('screenshots/diary-poster-export.png');
});

test('diary: the camera and the review', async ({ page, openApp }) => {
  await openApp({ hasDemoData: true });
  await openSnapCamera(page);
  await captureScreen(page, 'diary-camera');

  await pressButton(page, 'Take snap');
  await captureWithHeading(page, 'Today’s snap', 'review');
  await pressButton(page, 'Today, change day');
  await captureWithHeading(page, 'Which day?', 'date');
  await pressButton(page, 'Close');
  await pressButton(page, 'Choose an outfit');
  await captureWithHeading(page, 'What did you wear?', 'outfit-picker');
  await chooseOption(page, 'Items');
  await page.getByRole('checkbox').first().click();
  await captureWithHeading(page, 'What did you wear?', 'item-picker');
  await pressButton(page, 'Done');
  await saveSnap(page);

  await openSnapCamera(page);
  await holdShutter(page);
  await expect(page.getByRole('timer')).toHaveText(/^0:(0[4-9]|1)/);
  await page.screenshot({ path: 'screenshots/diary-recording.png' });
  await page.mouse.up();
  await captureWithHeading(page, 'Today’s snap', 'video-review');
  await saveSnap(page);
  await chooseOption(page, 'List');
  await captureWithHeading(page, 'My Page', 'video-list');
  await pressButton(page, /^Today, Video/);
  await expect(page.getByRole('button', { name: 'Pause video' })).toBeVisible();
  await captureScreen(page, 'diary-video-detail');
});

test('diary: AI Film', async ({ page, openApp, device }) => {
  await openApp({ hasDemoData: true, aiMode: 'real' });
  await openSnapCamera(page);
  await chooseOption(page, 'AI Film');
  await pressButton(page, 'From this photo, change outfit');
  await pressButton(page, 'Dress on the spot');
  await captureWithHeading(page, 'Dress on the spot', 'film-composer');
  await pressButton(page, 'Close');
  await chooseOption(page, 'Gallery day');
  await pressButton(page, 'Gallery day, change outfit');
  await captureWithHeading(page, 'Pick your outfit', 'film-outfit');
  await pressButton(page, 'Wear what’s in the photo');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'diary-film-camera');

  const galleryButton = page.getByRole('button', { name: 'Pick from photos' });
  await device.pickFiles(galleryButton, getDemoPhotoPath('full-body.jpg'));
  await captureWithHeading(page, 'Make an AI Film', 'film-from-gallery');
  await pressButton(page, 'Make film, 10 tokens');
  await captureWithHeading(page, 'Today’s film', 'film-review');
  await chooseOption(page, 'Your scene');
  await captureScreen(page, 'diary-film-own-scene');
  await pressButton(page, 'See the whole film');
  await captureWithHeading(page, 'The whole film', 'film-whole');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await captureWithHeading(page, 'Leave without saving?', 'film-leave');
  await pressButton(page, 'Back to my film');
  await saveSnap(page);
  await chooseOption(page, 'List');
  await captureWithHeading(page, 'My Page', 'film-list');
});

test('diary: AI Film of a close-up without clothes', async ({ page, openApp, device }) => {
  await openApp({ aiMode: 'real' });
  await openSnapCamera(page);
  await chooseOption(page, 'AI Film');
  const closeUp = sharp(getDemoPhotoPath('face.jpg')).extract({
    left: 250,
    top: 200,
    width: 400,
    height: 450,
  });
  const photoPath = test.info().outputPath('close-up.jpg');
  await closeUp.toFile(photoPath);
  await device.pickFiles(page.getByRole('button', { name: 'Pick from photos' }), photoPath);
  await pressButton(page, 'Make film, 10 tokens');
  await expect(page.getByText('Step back to get your own scene.')).toBeVisible();
  await captureScreen(page, 'diary-film-close-up');
});

test('diary: Wear today, and a denied camera', async ({ page, openApp }) => {
  await openApp({ hasDemoData: true, permissions: { camera: 'denied' } });
  await chooseOption(page, 'Outfits');
  await pressButton(page, /^Gallery day/);
  await pressButton(page, 'Wear today');
  await pressButton(page, 'View');
  await expect(page.getByRole('img', { name: 'Your photo' })).toBeVisible();
  await captureScreen(page, 'diary-wear-today');

  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await openMyPage(page);
  await captureWithHeading(page, 'My Page', 'wear-today-calendar');
  await openToday(page);
  await pressButton(page, 'Open camera');
  await captureWithHeading(page, 'The camera is off', 'camera-denied');
});

test('diary: a dismissed camera prompt and a denied microphone', async ({
  page,
  openApp,
  device,
}) => {
  await openApp({ permissions: { camera: 'requestable', microphone: 'denied' } });
  await page.evaluate(() => {
    const { permissions } = window.devEnvironment!.services;
    permissions.requestPermission = permissions.getStatus;
  });
  await openToday(page);
  await pressButton(page, 'Open camera');
  await expect(page.getByRole('button', { name: 'Allow camera' })).toBeVisible();
  await captureScreen(page, 'diary-camera-requestable');

  await device.setPermissions({ camera: 'granted' });
  await pressButton(page, 'Allow camera');
  await expect(page.getByRole('button', { name: 'Turn on sound in Settings' })).toBeVisible();
  await captureScreen(page, 'diary-camera-silent');
});

test('diary: a new user’s failed camera, empty pickers and failed film', async ({
  page,
  openApp,
  device,
}) => {
  await openApp({ aiMode: 'fail' });
  await page.evaluate(() => {
    window.devEnvironment!.services.camera.Preview = function FailingPreview({ onError }) {
      queueMicrotask(() => onError?.());
      return null;
    };
  });
  await openToday(page);
  await pressButton(page, 'Open camera');
  await captureWithHeading(page, 'The camera didn’t start', 'camera-failed');

  const galleryButton = page.getByRole('button', { name: 'Pick from photos' });
  await device.pickFiles(galleryButton, getDemoPhotoPath('full-body.jpg'));
  await captureWithHeading(page, 'Today’s snap', 'review-portrait');
  await pressButton(page, 'Choose an outfit');
  await captureWithHeading(page, 'No items yet', 'item-picker-empty');
  await pressButton(page, 'Done');

  await pressButton(page, 'Make an AI Film');
  await pressButton(page, 'From this photo, change outfit');
  await captureWithHeading(page, 'No outfits yet', 'outfit-picker-empty');
  await pressButton(page, 'Dress on the spot');
  await pressButton(page, 'Wear this');
  await pressButton(page, 'Make film, 10 tokens');
  await captureWithHeading(page, 'That didn’t work', 'film-failed');
});

test('diary: a film while offline, and in progress', async ({ page, openApp, device }) => {
  await openApp({ hasDemoData: true, aiMode: 'stall' });
  await openSnapCamera(page);
  await device.setOffline(true);
  await chooseOption(page, 'AI Film');
  await captureWithHeading(page, 'You’re offline', 'film-offline');

  await device.setOffline(false);
  await device.restartApp();
  await openSnapCamera(page);
  await chooseOption(page, 'AI Film');
  await pressButton(page, 'Take film, 10 tokens');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'diary-film-progress');
});

test('diary: an empty diary, offline, with the longest names', async ({
  page,
  openApp,
  device,
}) => {
  await openApp({
    displayName: 'Maximiliana Wolfeschlegelstein',
    handle: `maximiliana_${String(Date.now()).slice(-8)}`,
    planTokens: 3000,
    permanentTokens: 12_000,
  });
  await device.setOffline(true);
  await openMyPage(page);
  await captureWithHeading(page, 'My Page', 'empty-calendar');
  await chooseOption(page, 'List');
  await captureWithHeading(page, 'Start your outfit diary', 'empty');
});

for (const [name, listKeysBehavior, expectedRole] of [
  ['loading', 'stall', 'progressbar'],
  ['failed', 'reject', 'alert'],
] as const) {
  test(`diary: ${name}`, async ({ page, device, server }) => {
    await device.launchApp();
    await breakCollection(page, 'snaps', listKeysBehavior);
    await device.signIn(await server.createUser({}));
    await openMyPage(page);
    await expect(page.getByRole(expectedRole)).toBeVisible();
    await captureScreen(page, `diary-${name}`);
  });
}

test('diary: damaged snaps, the longest outfit name and a denied gallery', async ({
  page,
  openApp,
  device,
}) => {
  const { uid } = await openApp({ permissions: { galleryWrite: 'denied' } });
  const snapWithoutFiles = buildSnap({
    date: getTodayDate(),
    outfitName: 'Wednesday’s wonderfully warm woollen mix',
  });
  await page.evaluate(
    async ([keyPrefix, snapJson]) => {
      const { keyValueStore } = window.devEnvironment!.services;
      await keyValueStore.writeValue(`${keyPrefix}snap-1`, snapJson);
      await keyValueStore.writeValue(`${keyPrefix}corrupt`, '{');
    },
    [`${getUserKeyPrefix(uid)}snaps/`, JSON.stringify(snapWithoutFiles)],
  );
  await device.restartApp();
  await openMyPage(page);
  await expect(page.getByText('1 snap can’t be read.')).toBeVisible();
  await captureScreen(page, 'diary-unreadable');

  await pressButton(page, /, 1 snap$/);
  await pressButton(page, /^Open snap/);
  await expect(page.getByText('It may be damaged.')).toBeVisible();
  await captureScreen(page, 'diary-damaged');

  await pressButton(page, 'Back');
  await pressButton(page, 'Make a poster');
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await captureScreen(page, 'diary-poster-denied');
});
