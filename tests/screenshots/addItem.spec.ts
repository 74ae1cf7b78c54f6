import { getUserKeyPrefix } from '../../services/storage/RecordRepository';
import {
  CORRUPT_PHOTO,
  getClosetCard,
  pickPhotosForAi,
  readDemoPhoto,
  withholdJobReplies,
} from '../acceptance/support/addItemSteps';
import { pressButton } from '../acceptance/support/controlSteps';
import { expect, test } from '../acceptance/support/fixtures';
import { captureScreen } from './support/captureScreen';

const ONE_GARMENT = readDemoPhoto('one-garment.jpg');
const TWO_GARMENTS = readDemoPhoto('two-garments.jpg');
const FOUR_GARMENTS = readDemoPhoto('four-garments.jpg');
const NO_GARMENT = readDemoPhoto('no-garment.jpg');

test('add item: one photo', async ({ page, device, openApp }) => {
  await openApp({ aiMode: 'real', aiConsentVersion: null, planTokens: 230 });
  await pressButton(page, 'Add item');
  await captureScreen(page, 'add-item');

  await device.pickFiles(page.getByRole('button', { name: 'Pick photos' }), FOUR_GARMENTS);
  await expect(page.getByRole('button', { name: 'Agree' })).toBeEnabled();
  await captureScreen(page, 'add-item-consent');
  await pressButton(page, 'Cancel');
  await captureScreen(page, 'add-item-unsent-photo');
  await pressButton(page, 'Close');
  await captureScreen(page, 'add-item-leave-unsent');
  await pressButton(page, 'Decide later');
  await pressButton(page, 'View');

  await pressButton(page, 'Find my clothes');
  await pressButton(page, 'Agree');
  await page.getByRole('checkbox').last().click();
  await captureScreen(page, 'add-item-candidates');

  await pressButton(page, /^Edit .+: Bottom /);
  await captureScreen(page, 'add-item-edit');
  await page.getByRole('button', { name: 'Merge with' }).first().click();
  await expect(page.getByRole('button', { name: 'Undo merge' })).toBeVisible();
  await captureScreen(page, 'add-item-merged');

  await pressButton(page, 'Close');
  await captureScreen(page, 'add-item-leave');
});

test('add item: progress', async ({ page, device, openApp }) => {
  await openApp();
  const countWithheldReplies = await withholdJobReplies(page);
  await pickPhotosForAi(device, [FOUR_GARMENTS]);
  await expect.poll(countWithheldReplies).toBe(1);
  await captureScreen(page, 'add-item-progress');
});

test('add item: no clothing, then without AI', async ({ page, device, openApp, server }) => {
  const user = await openApp({ aiMode: 'real' });
  await pickPhotosForAi(device, [NO_GARMENT]);
  await expect(page.getByText('No clothing found')).toBeVisible();
  await captureScreen(page, 'add-item-no-clothing');

  await pressButton(page, 'Add without AI');
  await captureScreen(page, 'add-item-without-ai');

  await pressButton(page, 'Add to closet');
  await getClosetCard(page, 'Top').click();
  await pressButton(page, 'Replace photo');
  await device.pickFiles(page.getByRole('button', { name: 'Pick from photos' }), ONE_GARMENT);
  await expect(page.getByRole('heading', { name: 'Use this photo?' })).toBeVisible();
  await captureScreen(page, 'add-item-replace-photo');

  await pressButton(page, 'Use this photo');
  await pressButton(page, /^Remove background/);
  await expect(page.getByRole('button', { name: 'Use this cut-out' })).toBeVisible();
  await captureScreen(page, 'add-item-remove-background');
  expect(await server.readBalance(user.uid)).toBe(90);
});

test('add item: batch', async ({ page, device, openApp, server }) => {
  const user = await openApp({ aiMode: 'real', planTokens: 10 });
  await pickPhotosForAi(device, [
    TWO_GARMENTS,
    CORRUPT_PHOTO,
    NO_GARMENT,
    FOUR_GARMENTS,
    ONE_GARMENT,
  ]);
  await expect(page.getByText('You’re out of tokens')).toBeVisible();
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await captureScreen(page, 'add-item-batch-paused');
  await pressButton(page, 'Photo 5: Waiting');
  await captureScreen(page, 'add-item-batch-waiting');
  await pressButton(page, 'Close');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await server.updateAccount(user.uid, { planTokens: 200 });
  await expect(page.getByText('5 of 5 photos done', { exact: true })).toBeVisible();
  await captureScreen(page, 'add-item-batch-review');

  await page
    .getByRole('button', { name: /^Edit / })
    .first()
    .click();
  await page.getByText('More in this photo?').scrollIntoViewIfNeeded();
  await captureScreen(page, 'add-item-batch-missed-piece');
  await pressButton(page, 'Close');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await pressButton(page, /^Photo 3/);
  await captureScreen(page, 'add-item-batch-failure');
  await pressButton(page, 'Close');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await pressButton(page, 'Close');
  await expect(page.getByText('Your batch is ready to pick.')).toBeVisible();
  await captureScreen(page, 'add-item-batch-banner');
});

test('add item: running batch', async ({ page, device, openApp }) => {
  await openApp();
  const countWithheldReplies = await withholdJobReplies(page);
  await pickPhotosForAi(device, [TWO_GARMENTS, FOUR_GARMENTS, ONE_GARMENT]);
  await expect.poll(countWithheldReplies).toBe(2);
  await captureScreen(page, 'add-item-batch-running');

  await pressButton(page, 'Discard batch');
  await captureScreen(page, 'add-item-batch-discard');
});

test('add item: unreadable photos, then empty batch', async ({ page, device, openApp }) => {
  await openApp();
  await pickPhotosForAi(device, [CORRUPT_PHOTO]);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'add-item-unreadable-photo');

  await device.pickFiles(page.getByRole('button', { name: 'Pick photos' }), [
    CORRUPT_PHOTO,
    CORRUPT_PHOTO,
  ]);
  await pressButton(page, 'Find my clothes');
  await expect(page.getByText('2 of 2 photos done', { exact: true })).toBeVisible();
  await pressButton(page, 'Close');
  await expect(page.getByRole('heading', { name: 'Finished with this batch?' })).toBeVisible();
  await captureScreen(page, 'add-item-batch-leftover');

  await page.getByTestId('sheet-scrim').click({ position: { x: 1, y: 1 } });
  for (const photoNumber of [1, 2]) {
    await pressButton(page, `Photo ${photoNumber}: That photo won’t open`);
    await pressButton(page, 'Remove photo');
  }
  await expect(page.getByText('No photos are left in this batch.')).toBeVisible();
  await captureScreen(page, 'add-item-batch-empty');
});

test('add item: several photos', async ({ page, device, openApp }) => {
  await openApp({ planTier: 'trial', planTokens: 20 });
  await pressButton(page, 'Add item');
  await device.pickFiles(page.getByRole('button', { name: 'Pick photos' }), [
    TWO_GARMENTS,
    FOUR_GARMENTS,
    NO_GARMENT,
  ]);
  await expect(page.getByRole('button', { name: 'Find my clothes' })).toBeEnabled();
  await captureScreen(page, 'add-item-quote');

  await pressButton(page, /^Add without AI/);
  await captureScreen(page, 'add-item-several-without-ai');
});

test('add item: marking an item', async ({ page, device, openApp }) => {
  await openApp({ hasDemoData: true, aiMode: 'real' });
  await pickPhotosForAi(device, [TWO_GARMENTS]);
  await pressButton(page, 'Mark a piece we missed');
  await page
    .getByRole('img', { name: 'Your photo', exact: true })
    .click({ position: { x: 90, y: 90 } });
  await captureScreen(page, 'add-item-mark');

  await pressButton(page, 'Cut out this item');
  await expect(page.getByRole('heading', { name: 'We found 3 pieces' })).toBeVisible();
  await captureScreen(page, 'add-item-marked');

  await page
    .getByRole('button', { name: /^Enlarge/ })
    .first()
    .click();
  await captureScreen(page, 'add-item-enlarged');
});

test('add item: an interrupted pick', async ({ page, device, server }) => {
  await device.launchApp();
  await page.evaluate(() => {
    const photo = { uri: 'picked.jpg', width: 3, height: 4, mimeType: 'image/jpeg' };
    window.devEnvironment!.services.gallery.takeInterruptedPick = () => Promise.resolve([photo]);
  });
  await page.evaluate((login) => window.devEnvironment!.signIn(login), await server.createUser());
  await expect(page.getByRole('heading', { name: 'You picked 1 photo' })).toBeVisible();
  await captureScreen(page, 'add-item-interrupted-pick');
});

test('add item: a job restored from a backup', async ({ page, device, openApp }) => {
  const { uid } = await openApp({ aiMode: 'fail' });
  await pickPhotosForAi(device, [ONE_GARMENT]);
  await expect(page.getByText('Your 10 tokens are back')).toBeVisible();
  // A restore stores an unfinished job as failed, without an error code or a refund.
  await page.evaluate(
    async (keyPrefix) => {
      const { keyValueStore } = window.devEnvironment!.services;
      const [key] = await keyValueStore.listKeys(keyPrefix);
      const [json] = await keyValueStore.readValues([key]);
      const job = { ...(JSON.parse(json!) as object), errorCode: null, refundedTokens: 0 };
      await keyValueStore.writeValue(key, JSON.stringify(job));
    },
    `${getUserKeyPrefix(uid)}aiJobs/`,
  );
  await device.restartApp();
  await pressButton(page, 'View');
  await expect(page.getByText(/when the backup was made/)).toBeVisible();
  await captureScreen(page, 'add-item-restored-job');
});

test('add item: offline', async ({ page, device, openApp }) => {
  await openApp();
  await device.setOffline(true);
  await pressButton(page, 'Add item');
  await captureScreen(page, 'add-item-offline');

  await pressButton(page, /^Add without AI/);
  await captureScreen(page, 'add-item-photo-source');
});

test('add item: camera', async ({ page, openApp }) => {
  await openApp();
  await pressButton(page, 'Take a photo');
  await pressButton(page, 'Take photo');
  await expect(page.getByText('1 of 30 photos')).toBeVisible();
  await captureScreen(page, 'add-item-camera');
});

test('add item: camera denied', async ({ page, openApp }) => {
  await openApp({ permissions: { camera: 'denied' } });
  await pressButton(page, 'Take a photo');
  await expect(page.getByText('The camera is off')).toBeVisible();
  await captureScreen(page, 'add-item-camera-denied');
});
