import type { Page } from '@playwright/test';
import { expect, test } from '../acceptance/support/fixtures';
import { openPlanScreen, setStoreMode, simulateStoreEvent } from '../acceptance/support/storeSteps';
import { captureScreen } from './support/captureScreen';

async function captureWithText(page: Page, text: string, name: string) {
  await page.getByText(text).last().scrollIntoViewIfNeeded();
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
}

test('billing: before a subscription', async ({ page, openApp }) => {
  await openApp({ planTier: 'none' });
  await openPlanScreen(page);
  await captureWithText(page, 'Monthly plans', 'billing-new');

  await page.getByRole('button', { name: 'Token history' }).click();
  await captureWithText(page, 'No tokens yet', 'billing-history-empty');
  await page.getByRole('button', { name: 'Back' }).click();
  await captureWithText(page, 'Privacy', 'billing-invitations');

  await page.getByRole('button', { name: 'Enter a friend’s code' }).click();
  await page.getByRole('textbox', { name: 'Invite code' }).fill('000 000');
  await page.getByRole('button', { name: 'Use this code' }).click();
  await captureWithText(page, 'We don’t know that code', 'billing-invite-error');
});

test('billing: the free week without a store', async ({ page, openApp }) => {
  await openApp({ planTier: 'trial' });
  await setStoreMode(page, 'unavailable');
  await openPlanScreen(page);
  await captureWithText(page, 'The store isn’t available', 'billing-trial-no-store');
});

test('billing: a subscriber', async ({ page, device, openApp }) => {
  await openApp({ planTier: 'proPlus', planTokens: 2840, permanentTokens: 1230 });
  await openPlanScreen(page);
  await captureWithText(page, 'You’re on Pro Plus', 'billing-pro-plus');

  await simulateStoreEvent(page, 'cancel');
  await setStoreMode(page, 'refuse');
  await page.getByRole('button', { name: 'Buy 100 tokens' }).click();
  await expect(page.getByText('declined the payment')).toBeVisible();
  await captureWithText(page, 'Cancelled.', 'billing-cancelled-refused');

  await setStoreMode(page, 'pending');
  await page.getByRole('button', { name: 'Buy 300 tokens' }).click();
  await captureWithText(page, 'Payment pending.', 'billing-pending');

  await simulateStoreEvent(page, 'lapse');
  await page.getByRole('button', { name: 'Token history' }).click();
  await captureWithText(page, 'Plan tokens expired', 'billing-history');
  await page.getByRole('button', { name: 'Back' }).click();

  await device.setOffline(true);
  await captureWithText(page, 'Your plan has ended', 'billing-lapsed-offline');
});
