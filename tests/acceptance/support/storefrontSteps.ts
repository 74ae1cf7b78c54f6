import { expect, type Page } from '@playwright/test';
import type {
  FakeBilling,
  FakeStorefrontMode,
} from '../../../dev/billing/createDevBillingServices';
import type { StorefrontEvent } from '../../../dev/billing/fakeStorefrontCallable';

export async function openPlanScreen(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Balance/ }).click();
  await expect(page.getByRole('heading', { name: 'Plan and Tokens' })).toBeVisible();
}

export function simulateStorefrontEvent(page: Page, event: StorefrontEvent): Promise<void> {
  return page.evaluate(
    (value) => (window.devEnvironment!.services.billing as FakeBilling).simulateEvent(value),
    event,
  );
}

export async function setStorefrontMode(page: Page, mode: FakeStorefrontMode): Promise<void> {
  await page.evaluate((value) => {
    (window.devEnvironment!.services.billing as FakeBilling).state.setState({ mode: value });
  }, mode);
}
