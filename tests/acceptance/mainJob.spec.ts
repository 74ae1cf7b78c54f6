import type { Page } from '@playwright/test';
import { getClosetCard, isCardImageOpaque } from './support/addItemSteps';
import { chooseOption, pressButton } from './support/controlSteps';
import { expect, test } from './support/fixtures';
import { signUp, submitHandle } from './support/onboardingSteps';
import { createUniqueSuffix } from './support/TestServer';

/** Resolves to the name that AI suggested for the candidate of a category. */
async function readCandidateName(page: Page, categoryLabel: string): Promise<string> {
  const labelPattern = new RegExp(`^Edit (.+): ${categoryLabel} `);
  const label = await page.getByRole('button', { name: labelPattern }).getAttribute('aria-label');
  return labelPattern.exec(label!)![1];
}

// An account that signs up through the screens uses the real embedded provider.
test('main job: from sign-up to an outfit of photographed clothes', async ({
  page,
  device,
  server,
}) => {
  await device.launchApp();
  const email = await signUp(page);
  await submitHandle(page, `mia_${createUniqueSuffix()}`);

  await pressButton(page, 'Take a photo');
  await pressButton(page, 'Sample photo: two garments');
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Done');
  await pressButton(page, 'Start free week and continue');
  await pressButton(page, 'Agree');
  await expect(page.getByRole('heading', { name: 'We found 2 pieces' })).toBeVisible({
    timeout: 130_000,
  });
  const topName = await readCandidateName(page, 'Top');
  const bottomName = await readCandidateName(page, 'Bottom');
  await pressButton(page, 'Keep 2 items, 20 tokens');
  expect(await isCardImageOpaque(getClosetCard(page, topName))).toBe(false);

  await page.getByRole('tab', { name: 'Dress-Up' }).click();
  await chooseOption(page, topName);
  await chooseOption(page, 'Bottoms');
  await chooseOption(page, bottomName);
  await pressButton(page, 'Generate, 10 tokens');
  await page.getByRole('textbox', { name: 'Outfit name' }).fill('First look');
  await pressButton(page, 'Save');
  await expect(getClosetCard(page, 'First look')).toBeVisible();

  await device.restartApp();

  await chooseOption(page, 'Outfits');
  await getClosetCard(page, 'First look').click();
  await expect(page.getByRole('button', { name: topName })).toBeVisible();
  await expect(page.getByRole('button', { name: bottomName })).toBeVisible();
  expect(await server.readBalance(await server.findUid(email))).toBe(70);
});
