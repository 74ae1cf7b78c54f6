import type { Page } from '@playwright/test';
import { getDemoPhotoPath } from './support/BrowserDevice';
import { chooseOption, getButton, pressButton } from './support/controlSteps';
import { expect, test } from './support/fixtures';

async function openDressUp(page: Page) {
  await page.getByRole('tab', { name: 'Dress-Up' }).click();
}

test('check 3: a low balance blocks Generate and offers the Plan screen', async ({
  page,
  openApp,
  server,
}) => {
  const user = await openApp({ planTier: 'none', permanentTokens: 5 });
  await openDressUp(page);

  await pressButton(page, 'Generate, 10 tokens');

  await expect(page.getByRole('heading', { name: 'Your first week is free' })).toBeVisible();
  await pressButton(page, 'See plans and packs');
  await expect(getButton(page, 'Start my free week')).toBeVisible();
  expect(await server.readBalance(user.uid)).toBe(5);
});

test('check 4: the Avatar Builder needs a plan', async ({ page, openApp, server }) => {
  const user = await openApp({ planTier: 'none', permanentTokens: 100 });
  await openDressUp(page);

  await pressButton(page, 'Make it you');

  await expect(page.getByText('You need a plan to make your avatar.')).toBeVisible();
  await expect(getButton(page, 'Make my avatar, 10 tokens')).toHaveCount(0);
  expect(await server.readBalance(user.uid)).toBe(100);
});

test('check 7: a failed dress-up is refunded', async ({ page, openApp, server }) => {
  const user = await openApp({ hasDemoData: true, aiMode: 'fail', planTokens: 100 });
  await openDressUp(page);
  await pressButton(page, 'Shuffle');

  await pressButton(page, 'Generate, 10 tokens');

  await expect(page.getByRole('heading', { name: 'That didn’t work' })).toBeVisible();
  await expect(page.getByText('Your 10 tokens are back')).toBeVisible();
  await expect(getButton(page, 'Balance: 100 tokens')).toBeVisible();
  expect(await server.readBalance(user.uid)).toBe(100);
});

test('avatar journey: trial, face photo, touch-up, Keep, From photo, Save', async ({
  page,
  device,
  openApp,
  server,
}) => {
  const user = await openApp({ planTier: 'none', aiConsentVersion: null, aiMode: 'real' });
  await openDressUp(page);
  await pressButton(page, 'Make it you');
  await pressButton(page, 'Start my free week');

  await device.pickFiles(getButton(page, 'Pick from photos'), getDemoPhotoPath('face.jpg'));
  await expect(getButton(page, 'Retake the selfie')).toBeVisible();
  await pressButton(page, 'Make my avatar, 10 tokens');
  await pressButton(page, 'Agree');
  await expect(page.getByRole('radio', { name: /^Look \d$/ })).toHaveCount(3);
  await chooseOption(page, 'Umber');
  await pressButton(page, 'Retry, 10 tokens');
  await expect.poll(() => server.readBalance(user.uid)).toBe(80);
  await chooseOption(page, 'Look 3');
  await expect(page.getByRole('radio', { name: 'Umber' })).toBeChecked();
  await chooseOption(page, 'Hair');
  await chooseOption(page, 'Box braids');
  await pressButton(page, 'Keep');

  await chooseOption(page, 'From photo');
  await device.pickFiles(getButton(page, 'Pick one'), getDemoPhotoPath('full-body.jpg'));
  await pressButton(page, 'Generate, 10 tokens');
  await page.getByRole('textbox', { name: 'Outfit name' }).fill('First look');
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'First look' }).first()).toBeVisible();
  expect(await server.readBalance(user.uid)).toBe(70);
});

test('From photo refunds a photo without a person', async ({ page, device, openApp, server }) => {
  const user = await openApp({ aiMode: 'real' });
  await openDressUp(page);
  await chooseOption(page, 'From photo');
  await device.pickFiles(getButton(page, 'Pick one'), getDemoPhotoPath('two-garments.jpg'));

  await pressButton(page, 'Generate, 10 tokens');

  await expect(page.getByRole('heading', { name: 'Nobody in this photo' })).toBeVisible();
  await expect(page.getByText('Your 10 tokens are back')).toBeVisible();
  expect(await server.readBalance(user.uid)).toBe(100);
});
