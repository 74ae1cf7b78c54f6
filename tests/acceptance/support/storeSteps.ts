import { expect, type Page } from '@playwright/test';
import type { FakeBilling, FakeStoreMode } from '../../../dev/billing/createDevBillingServices';
import type { StoreEvent } from '../../../dev/billing/fakeStoreCallable';

export async function openPlanScreen(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Balance/ }).click();
  await expect(page.getByRole('heading', { name: 'Plan and Tokens' })).toBeVisible();
}

export function simulateStoreEvent(page: Page, event: StoreEvent): Promise<void> {
  return page.evaluate(
    (value) => (window.devEnvironment!.services.billing as FakeBilling).simulateEvent(value),
    event,
  );
}

export async function setStoreMode(page: Page, mode: FakeStoreMode): Promise<void> {
  await page.evaluate((value) => {
    (window.devEnvironment!.services.billing as FakeBilling).state.setState({ mode: value });
  }, mode);
}
