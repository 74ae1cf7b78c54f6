import type { Page } from '@playwright/test';
import { getDemoPhotoPath } from '../acceptance/support/BrowserDevice';
import { chooseOption, pressButton } from '../acceptance/support/controlSteps';
import { expect, test } from '../acceptance/support/fixtures';
import { captureScreen } from './support/captureScreen';

async function openBuilder(page: Page) {
  await page.getByRole('tab', { name: 'Dress-Up' }).click();
  await pressButton(page, 'Make it you');
}

test('avatar: the builder without a plan', async ({ page, openApp }) => {
  await openApp({ planTier: 'none' });
  await openBuilder(page);
  await pressButton(page, 'Close');
  await expect(page.getByRole('button', { name: 'See plans' })).toBeVisible();
  await captureScreen(page, 'avatar-builder-no-plan');
});

test('avatar: builder and result', async ({ page, device, openApp }) => {
  const pickButton = page.getByRole('button', { name: 'Pick from photos' });
  await openApp({ aiMode: 'real' });
  await openBuilder(page);
  await device.pickFiles(pickButton, getDemoPhotoPath('no-garment.jpg'));
  await expect(page.getByRole('button', { name: 'Retake the selfie' })).toBeVisible();
  await pressButton(page, 'Make my avatar, 10 tokens');
  await expect(page.getByRole('heading', { name: 'No face found' })).toBeVisible();
  await captureScreen(page, 'avatar-no-face');

  await pressButton(page, 'Try another photo');
  await device.pickFiles(pickButton, getDemoPhotoPath('face.jpg'));
  await captureScreen(page, 'avatar-builder');

  await pressButton(page, 'Make my avatar, 10 tokens');
  await expect(page.getByRole('heading', { name: 'Meet pixel you' })).toBeVisible();
  await captureScreen(page, 'avatar-result');

  await chooseOption(page, 'Look 2');
  for (const tab of ['Hair', 'Eyes', 'Glasses']) {
    await chooseOption(page, tab);
    await captureScreen(page, `avatar-result-${tab.toLowerCase()}`);
  }
});

test('avatar: later touch-up, then an invalid form offline', async ({ page, device, openApp }) => {
  await openApp({ hasDemoData: true });
  await page.getByRole('tab', { name: 'My Page' }).click();
  await pressButton(page, 'Edit your avatar');
  await chooseOption(page, 'Hair');
  await pressButton(page, 'Short, jump to another group');
  await captureScreen(page, 'avatar-hair-groups');
  await chooseOption(page, 'Covered');
  await chooseOption(page, 'Headscarf');
  await captureScreen(page, 'avatar-touch-up');

  await device.setOffline(true);
  await pressButton(page, 'Make a new avatar');
  await chooseOption(page, 'ft, lb');
  await page.getByRole('textbox', { name: 'Height' }).fill('8 ft');
  await pressButton(page, 'Make my avatar, 10 tokens');
  await expect(page.getByText('Enter a height from 3′4″ to 7′2″.')).toBeVisible();
  await captureScreen(page, 'avatar-builder-errors');
});
