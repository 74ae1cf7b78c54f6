import { expect, type Page } from '@playwright/test';
import { pressButton } from './controlSteps';

export function openToday(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Today' }).click();
}

export async function openSnapCamera(page: Page): Promise<void> {
  await openToday(page);
  await pressButton(page, 'Open camera');
  await expect(page.getByRole('button', { name: 'Take snap' })).toBeEnabled();
}

export function openMyPage(page: Page): Promise<void> {
  return page.getByRole('tab', { name: /My Page/ }).click();
}

/** Presses the shutter down. `page.mouse.up()` releases it. */
export async function holdShutter(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Take snap' }).hover();
  await page.mouse.down();
}

/** Saves the snap on the review screen, and resolves once My Page is open. */
export async function saveSnap(page: Page): Promise<void> {
  await pressButton(page, 'Save snap');
  await expect(page.getByRole('heading', { name: 'My Page' })).toBeVisible();
}
