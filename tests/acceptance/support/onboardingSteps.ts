import { expect, type Page } from '@playwright/test';
import { DEV_PASSWORD } from '../../../dev/demo/demoAccounts';
import { createUniqueSuffix } from './TestServer';

export async function submitCredentials(
  page: Page,
  submitLabel: 'Create account' | 'Sign in',
  email: string,
  password: string,
): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: submitLabel }).click();
}

/** Goes from Welcome to "Pick your ID" with a new email address, and resolves to that address. */
export async function signUp(page: Page): Promise<string> {
  const email = `new.${createUniqueSuffix()}@pixdrobe.test`;
  await page.getByRole('button', { name: 'Get started' }).click();
  await submitCredentials(page, 'Create account', email, DEV_PASSWORD);
  await expect(page.getByRole('heading', { name: 'Pick your ID' })).toBeVisible();
  return email;
}

export async function submitHandle(page: Page, handle: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Your ID' }).fill(handle);
  await page.getByRole('button', { name: 'Open my closet' }).click();
}

export async function openSignIn(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'I already have an account' }).click();
}
