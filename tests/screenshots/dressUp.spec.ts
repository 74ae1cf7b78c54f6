import type { Page } from '@playwright/test';
import { expect, test } from '../acceptance/support/fixtures';
import { getDemoPhotoPath } from '../acceptance/support/TestDevice';
import { captureScreen } from './support/captureScreen';

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const chooseOption = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).click();

test('dress-up: from items', async ({ page, openApp }) => {
  await openApp({ hasDemoData: true });
  await page.getByRole('tab', { name: 'Dress-Up' }).click();
  await getButton(page, 'Shuffle').click();
  await page.getByRole('checkbox', { name: /^Lock/ }).first().click();
  await chooseOption(page, 'Peace');
  await chooseOption(page, 'Wink');
  await captureScreen(page, 'dress-up-items');

  await getButton(page, /^Top:/).click();
  await expect(page.getByRole('radio', { name: 'None' })).toBeVisible();
  await captureScreen(page, 'dress-up-picker');

  await getButton(page, 'Close').click();
  await getButton(page, 'Generate, 10 tokens').click();
  await expect(page.getByRole('heading', { name: 'Looking good!' })).toBeVisible();
  await captureScreen(page, 'dress-up-result');

  await getButton(page, 'Make sticker').click();
  await expect(getButton(page, 'Save sticker')).toBeEnabled();
  await captureScreen(page, 'dress-up-sticker');
});

test('dress-up: an empty closet offline, then from a photo', async ({ page, device, openApp }) => {
  await openApp({ aiMode: 'real' });
  await page.getByRole('tab', { name: 'Dress-Up' }).click();
  await device.setOffline(true);
  await captureScreen(page, 'dress-up-empty-offline');

  await device.setOffline(false);
  await getButton(page, 'Top: empty').click();
  await captureScreen(page, 'dress-up-picker-empty');

  await getButton(page, 'Close').click();
  await chooseOption(page, 'From photo');
  await captureScreen(page, 'dress-up-photo-empty');

  await device.pickFiles(getButton(page, 'Pick one'), getDemoPhotoPath('full-body.jpg'));
  await expect(getButton(page, 'Pick another photo')).toBeVisible();
  await captureScreen(page, 'dress-up-photo');

  await getButton(page, 'Generate, 10 tokens').click();
  await expect(page.getByRole('heading', { name: 'Looking good!' })).toBeVisible();
  await captureScreen(page, 'dress-up-photo-result');
});

test('avatar: the builder without a plan', async ({ page, openApp }) => {
  await openApp({ planTier: 'none' });
  await page.getByRole('tab', { name: 'Dress-Up' }).click();
  await getButton(page, 'Make it you').click();
  await getButton(page, 'Close').click();
  await expect(getButton(page, 'See plans')).toBeVisible();
  await captureScreen(page, 'avatar-builder-no-plan');
});

test('avatar: builder and result', async ({ page, device, openApp }) => {
  await openApp({ aiMode: 'real' });
  await page.getByRole('tab', { name: 'Dress-Up' }).click();
  await getButton(page, 'Make it you').click();
  await device.pickFiles(getButton(page, 'Pick from photos'), getDemoPhotoPath('no-garment.jpg'));
  await expect(getButton(page, 'Retake the selfie')).toBeVisible();
  await getButton(page, 'Make my avatar, 10 tokens').click();
  await expect(page.getByRole('heading', { name: 'No face found' })).toBeVisible();
  await expect(page.getByText('Your 10 tokens are back')).toBeVisible();
  await getButton(page, 'Try another photo').click();

  await device.pickFiles(getButton(page, 'Pick from photos'), getDemoPhotoPath('face.jpg'));
  await captureScreen(page, 'avatar-builder');

  await getButton(page, 'Make my avatar, 10 tokens').click();
  await expect(page.getByRole('heading', { name: 'Meet pixel you' })).toBeVisible();
  await captureScreen(page, 'avatar-result');
});

test('avatar: later touch-up and an invalid height', async ({ page, openApp }) => {
  await openApp({ hasDemoData: true });
  await page.getByRole('tab', { name: 'My Page' }).click();
  await getButton(page, 'Edit your avatar').click();
  await chooseOption(page, 'Headscarf');
  await chooseOption(page, 'Shades');
  await captureScreen(page, 'avatar-touch-up');

  await getButton(page, 'Make a new avatar').click();
  await chooseOption(page, 'ft, lb');
  await page.getByRole('textbox', { name: 'Height' }).fill('8 ft');
  await getButton(page, 'Make my avatar, 10 tokens').click();
  await expect(page.getByText('Enter a height from 3′4″ to 7′2″.')).toBeVisible();
  await captureScreen(page, 'avatar-builder-errors');

  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Discard your changes?' })).toBeVisible();
  await captureScreen(page, 'avatar-builder-discard');
});

test('pixel look, then dressing up with the item', async ({ page, openApp }) => {
  await openApp({ hasDemoData: true });
  await getButton(page, /striped tee/i)
    .first()
    .click();
  await getButton(page, /Pixel look/).click();
  await expect(page.getByRole('switch', { name: 'Show the pattern' })).toBeChecked();
  await captureScreen(page, 'pixel-look');

  await page.getByRole('switch', { name: 'Show the pattern' }).click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Dress up with this').click();
  await expect(page.getByRole('checkbox', { name: /^Lock .*striped tee/i })).toBeChecked();
});
