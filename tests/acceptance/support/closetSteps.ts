import type { Page } from '@playwright/test';

export async function editField(page: Page, label: string, text: string): Promise<void> {
  await page.getByRole('button', { name: `Edit ${label}` }).click();
  await page.getByRole('textbox', { name: label }).fill(text);
  await page.getByRole('button', { name: `Save ${label}` }).click();
}
