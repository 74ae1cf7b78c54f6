import type { Page, Route } from '@playwright/test';
import { getUserKeyPrefix } from '../../services/storage/RecordRepository';
import { getDemoPhotoPath } from '../acceptance/support/BrowserDevice';
import { chooseOption, getButton, pressButton } from '../acceptance/support/controlSteps';
import { expect, test } from '../acceptance/support/fixtures';
import { breakCollection } from './support/breakCollection';
import { captureScreen } from './support/captureScreen';
import { saveDownload } from './support/saveDownload';

const LONGEST_NAME = 'Wednesday at the Wonderful Winter Market';

function openDressUp(page: Page) {
  return page.getByRole('tab', { name: 'Dress-Up' }).click();
}

function waitForHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true }).waitFor();
}

test('dress-up: from items', async ({ page, openApp }) => {
  await openApp({ hasDemoData: true });
  await openDressUp(page);
  for (const name of [
    'Striped tee',
    'Bottoms',
    'Checked skirt',
    'Shoes',
    'Brown boots',
    'Accessories',
  ]) {
    await chooseOption(page, name);
  }
  await page.getByRole('checkbox', { name: 'Red beret' }).click();
  await chooseOption(page, 'Outer');
  await chooseOption(page, 'Green cardigan');
  await page.getByRole('checkbox', { name: /^Lock/ }).click();
  await pressButton(page, /^Expression:/);
  await chooseOption(page, 'Wink');
  await pressButton(page, /^Pose:/);
  await captureScreen(page, 'dress-up-poses');

  await chooseOption(page, 'Peace');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'dress-up-items');

  await pressButton(page, 'Generate, 10 tokens');
  await page.getByRole('textbox', { name: 'Outfit name' }).fill(LONGEST_NAME);
  await page.getByRole('textbox', { name: 'Outfit name' }).blur();
  await captureScreen(page, 'dress-up-result');

  await pressButton(page, 'Close');
  await waitForHeading(page, 'Discard this outfit?');
  await captureScreen(page, 'dress-up-discard');
});

test('dress-up: an empty closet offline, then from a photo', async ({ page, device, openApp }) => {
  await openApp({ aiMode: 'real' });
  await openDressUp(page);
  await device.setOffline(true);
  await captureScreen(page, 'dress-up-empty-offline');

  await pressButton(page, 'Generate, 10 tokens');
  await expect(page.getByText('AI needs a connection.')).toBeVisible();
  await captureScreen(page, 'ai-offline');

  await pressButton(page, 'OK');
  await device.setOffline(false);
  await chooseOption(page, 'From photo');
  await captureScreen(page, 'dress-up-photo-empty');

  const pickButton = page.getByRole('button', { name: 'Pick one' });
  await device.pickFiles(pickButton, getDemoPhotoPath('full-body.jpg'));
  await expect(page.getByRole('button', { name: 'Pick another photo' })).toBeVisible();
  await captureScreen(page, 'dress-up-photo');

  await pressButton(page, 'Generate, 10 tokens');
  await waitForHeading(page, 'Looking good!');
  await captureScreen(page, 'dress-up-photo-result');

  await pressButton(page, /(jeans|trousers|skirt)$/);
  await waitForHeading(page, 'Fix this piece');
  await captureScreen(page, 'dress-up-photo-correction');
});

test('dress-up: a photo outfit', async ({ page, device, openApp }) => {
  await openApp({ hasDemoData: true, aiMode: 'real' });
  await openDressUp(page);
  await chooseOption(page, 'From photo');
  await device.pickFiles(getButton(page, 'Pick one'), getDemoPhotoPath('full-body.jpg'));
  await pressButton(page, 'Generate, 10 tokens');
  await page.getByRole('group', { name: 'Bottom' }).getByRole('checkbox').first().click();
  await captureScreen(page, 'dress-up-photo-matches');

  await page.getByRole('textbox', { name: 'Outfit name' }).fill('From my photo');
  await pressButton(page, 'Save');
  await pressButton(page, /^From my photo/);
  await captureScreen(page, 'outfit-from-photo');

  await pressButton(page, 'Photo beside pixel me');
  await expect(getButton(page, 'Share card')).toBeEnabled();
  await captureScreen(page, 'outfit-photo-card');
  await saveDownload(page, 'Share card', 'export-photo-card.png');
});

test('dress-up: saved outfits', async ({ page, openApp }) => {
  await openApp({ hasDemoData: true });
  await chooseOption(page, 'Outfits');
  await pressButton(page, /^Coffee run/);
  await captureScreen(page, 'outfit-combination');

  await pressButton(page, 'Back');
  await pressButton(page, /^Gallery day/);
  await saveDownload(page, 'Share as picture', 'export-picture.png');
  await saveDownload(page, 'Share as animation', 'export-animation.gif');
  await pressButton(page, 'Edit');
  await pressButton(page, 'Shuffle');
  await pressButton(page, 'Generate, 10 tokens');
  await waitForHeading(page, 'Keep the old picture?');
  await captureScreen(page, 'dress-up-regenerate-picture');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Save without generating');
  await waitForHeading(page, 'Keep the old picture?');
  await captureScreen(page, 'dress-up-replace-picture');
});

test('dress-up: a search without matches', async ({ page, device, openApp }) => {
  const { uid } = await openApp({ hasDemoData: true });
  // The rail has a search from 12 items on, so each item gets two copies.
  await page.evaluate(
    async (keyPrefix) => {
      const { createId, keyValueStore } = window.devEnvironment!.services;
      const values = await keyValueStore.readValues(await keyValueStore.listKeys(keyPrefix));
      for (const json of [...values, ...values]) {
        const item = { ...(JSON.parse(json!) as object), id: createId() };
        await keyValueStore.writeValue(keyPrefix + item.id, JSON.stringify(item));
      }
    },
    `${getUserKeyPrefix(uid)}items/`,
  );
  await device.restartApp();
  await openDressUp(page);
  await pressButton(page, 'Search Tops');
  await page.getByRole('dialog').getByLabel('Search your closet').fill('tuxedo');
  await waitForHeading(page, 'No matches');
  await captureScreen(page, 'dress-up-picker-no-matches');
});

test('dress-up: a photo that is being decoded', async ({ page, device, openApp }) => {
  await openApp();
  await openDressUp(page);
  await chooseOption(page, 'From photo');
  await page.evaluate(() => {
    window.devEnvironment!.services.imageProcessor.resizeImage = () => new Promise(() => undefined);
  });
  const pickButton = page.getByRole('button', { name: 'Pick one' });
  await device.pickFiles(pickButton, getDemoPhotoPath('full-body.jpg'));
  await expect(page.getByLabel('Opening your photo')).toBeVisible();
  await captureScreen(page, 'dress-up-photo-decoding');
});

for (const [name, listKeysBehavior, expectedRole] of [
  ['loading', 'stall', 'progressbar'],
  ['failed', 'reject', 'alert'],
] as const) {
  test(`dress-up and avatar: ${name}`, async ({ page, device, server }) => {
    await device.launchApp();
    await breakCollection(page, 'avatars', listKeysBehavior);
    await device.signIn(await server.createUser());
    await openDressUp(page);
    await expect(page.getByRole(expectedRole)).toBeVisible();
    await captureScreen(page, `dress-up-${name}`);

    await page.getByRole('tab', { name: 'My Page' }).click();
    await pressButton(page, 'Edit your avatar');
    await waitForHeading(page, 'Your avatar');
    await expect(page.getByRole(expectedRole)).toBeVisible();
    await captureScreen(page, `avatar-${name}`);
  });
}

test('AI gate: the free week', async ({ page, openApp }) => {
  await openApp({ planTier: 'none' });
  await openDressUp(page);
  await pressButton(page, 'Generate, 10 tokens');
  await waitForHeading(page, 'Your first week is free');
  await captureScreen(page, 'ai-free-week');
});

test('AI gate: too few tokens', async ({ page, openApp }) => {
  await openApp({ planTier: 'none', permanentTokens: 5, trialUsed: true });
  await openDressUp(page);
  await pressButton(page, 'Generate, 10 tokens');
  await waitForHeading(page, 'You need 5 more tokens');
  await captureScreen(page, 'ai-insufficient-tokens');
});

test('AI job: consent, failure, progress and interruption', async ({
  page,
  device,
  server,
  openApp,
}) => {
  const user = await openApp({ hasDemoData: true, aiMode: 'fail', aiConsentVersion: null });
  await openDressUp(page);
  await pressButton(page, 'Shuffle');
  await pressButton(page, 'Generate, 10 tokens');
  await waitForHeading(page, 'OK to use AI?');
  await captureScreen(page, 'ai-consent');

  await pressButton(page, 'Agree');
  await expect(page.getByText('Your 10 tokens are back')).toBeVisible();
  await captureScreen(page, 'ai-job-failed');

  await server.updateAccount(user.uid, { aiMode: 'succeed' });
  const heldRequest = new Promise<Route>((resolve) => void page.route('**/startAiJob', resolve));
  await pressButton(page, 'Try again, 10 tokens');
  await waitForHeading(page, 'Getting you dressed');
  await captureScreen(page, 'ai-job-progress');

  await device.setOffline(true);
  await (await heldRequest).abort();
  await expect(page.getByText(/carry on when you reconnect/)).toBeVisible();
  await captureScreen(page, 'ai-job-interrupted');
});

test('pixel look', async ({ page, openApp }) => {
  await openApp({ hasDemoData: true });
  await pressButton(page, /^Striped tee,/);
  await pressButton(page, /Pixel look/);
  await expect(page.getByRole('radio', { name: 'From photo' })).toBeChecked();
  await captureScreen(page, 'pixel-look');
});
