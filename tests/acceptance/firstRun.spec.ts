import { getDemoPhotoPath } from './support/BrowserDevice';
import { chooseOption, getButton, pressButton } from './support/controlSteps';
import { expect, test } from './support/fixtures';

test('first run journey: the free week, an avatar, three items and an outfit', async ({
  page,
  device,
  openApp,
}) => {
  await openApp({ planTier: 'none', planTokens: 0, trialUsed: false });

  await pressButton(page, 'Free week');
  await pressButton(page, 'Start my free week');
  await expect(page.getByText('You got 100 tokens')).toBeVisible();
  await pressButton(page, 'Close');

  await pressButton(page, 'Your avatar');
  await device.pickFiles(getButton(page, 'Pick from photos'), getDemoPhotoPath('face.jpg'));
  await expect(getButton(page, 'Retake the selfie')).toBeVisible();
  await pressButton(page, 'Make my avatar, 10 tokens');
  await pressButton(page, 'Keep');
  await page.getByRole('tab', { name: 'Closet' }).click();

  await pressButton(page, 'Three items');
  await pressButton(page, /^Add without AI/);
  await device.pickFiles(
    getButton(page, 'Pick from photos'),
    Array(3).fill(getDemoPhotoPath('one-garment.jpg')),
  );
  await pressButton(page, 'Add 3 items');
  await expect(page.getByText('3 of 4').first()).toBeVisible();

  await pressButton(page, 'First outfit');
  await pressButton(page, 'Shuffle');
  await pressButton(page, 'Save without generating');
  await page.getByRole('tab', { name: 'Closet' }).click();
  await chooseOption(page, 'Items');
  await expect(page.getByText('3 items', { exact: true })).toBeVisible();
  await expect(page.getByText('Getting started')).toBeHidden();
});
