import { expect, type Page } from '@playwright/test';
import { pressButton } from './controlSteps';

export async function openSettings(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'My Page' }).click();
  await pressButton(page, 'Settings');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
}

/** From "Your backup is ready", saves the ZIP and resolves to its path. */
export async function saveBackup(page: Page): Promise<string> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Save or share'),
  ]);
  return download.path();
}
