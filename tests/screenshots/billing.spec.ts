import type { Page } from '@playwright/test';
import type { AppError } from '../../common/errors';
import { pressButton } from '../acceptance/support/controlSteps';
import { expect, test } from '../acceptance/support/fixtures';
import {
  openPlanScreen,
  setStorefrontMode,
  simulateStorefrontEvent,
} from '../acceptance/support/storefrontSteps';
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
  await setStorefrontMode(page, 'unavailable');
  await openPlanScreen(page);
  await captureWithText(page, 'The store isn’t available', 'billing-trial-no-store');
});

test('billing: too few tokens without a store', async ({ page, device, openApp }) => {
  await openApp({ planTier: 'none', permanentTokens: 5, trialUsed: true });
  await setStorefrontMode(page, 'unavailable');
  await device.restartApp();
  await page.getByRole('tab', { name: 'Dress-Up' }).click();
  await pressButton(page, 'Generate, 10 tokens');
  await captureWithText(page, 'inviting a friend earns tokens', 'billing-insufficient-no-store');
});

test('billing: an upgrade that ends plan tokens', async ({ page, openApp }) => {
  await openApp();
  await openPlanScreen(page);
  await page.getByRole('radio', { name: /Pro Plus/ }).click();
  await captureWithText(page, 'you have left expire', 'billing-upgrade-warning');
});

test('billing: a subscriber', async ({ page, device, openApp }) => {
  await openApp({ planTier: 'proPlus', planTokens: 2840, permanentTokens: 1230 });
  await openPlanScreen(page);
  await captureWithText(page, 'You’re on Pro Plus', 'billing-pro-plus');

  await simulateStorefrontEvent(page, 'cancel');
  await setStorefrontMode(page, 'refuse');
  await page.getByRole('button', { name: 'Buy 100 tokens' }).click();
  await expect(page.getByText('declined the payment')).toBeVisible();
  await captureWithText(page, 'Cancelled.', 'billing-cancelled-refused');

  await setStorefrontMode(page, 'pending');
  await page.getByRole('button', { name: 'Buy 300 tokens' }).click();
  await captureWithText(page, 'Payment pending.', 'billing-pending');

  await simulateStorefrontEvent(page, 'lapse');
  await page.getByRole('button', { name: 'Token history' }).click();
  await captureWithText(page, 'Plan tokens expired', 'billing-history');
  await page.getByRole('button', { name: 'Back' }).click();

  await device.setOffline(true);
  await captureWithText(page, 'Your plan has ended', 'billing-lapsed-offline');
});

test('billing: a purchase that awaits verification', async ({ page, openApp }) => {
  await openApp();
  await openPlanScreen(page);
  await page.route('**/verifyReceipt', (route) => route.abort());
  await page.getByRole('button', { name: 'Buy 100 tokens' }).click();
  await captureWithText(page, 'Your purchase is safe.', 'billing-unverified');
});

test('billing: loading prices while a renewal is overdue', async ({ page, server, openApp }) => {
  const { uid } = await openApp();
  await server.context.firestore.doc(`users/${uid}`).update({ planRenewsAt: Date.now() });
  await page.evaluate(() => {
    window.devEnvironment!.services.billing.getProducts = () => new Promise(() => undefined);
  });
  await openPlanScreen(page);
  await expect(page.getByLabel('Loading prices')).toBeVisible();
  await captureWithText(page, 'Waiting for your renewal', 'billing-renewal-loading');
});

test('billing: a history that does not load', async ({ page, device, openApp }) => {
  await openApp();
  await openPlanScreen(page);
  await page.evaluate(() => {
    let hasFailed = false;
    // The first ledger listener fails, and later ones never deliver.
    window.devEnvironment!.services.database.watchCollection = ({ path }, _schema, observer) => {
      if (path.endsWith('/ledger') && !hasFailed) {
        hasFailed = true;
        observer.onError(new Error('Test failure') as AppError);
      }
      return () => undefined;
    };
  });
  await pressButton(page, 'Token history');
  await captureWithText(page, 'We couldn’t load your history', 'billing-history-failed');

  await pressButton(page, 'Try again');
  await expect(page.getByLabel('Loading your history')).toBeVisible();
  await captureScreen(page, 'billing-history-loading');

  await device.setOffline(true);
  await captureWithText(page, 'Your history will appear', 'billing-history-offline');
});
