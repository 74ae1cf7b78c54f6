import { pressButton } from './support/controlSteps';
import { expect, test } from './support/fixtures';
import { openPlanScreen, simulateStorefrontEvent } from './support/storefrontSteps';

test('check 5: the trial grants 100 plan tokens', async ({ page, openApp, server }) => {
  const { uid } = await openApp({ planTier: 'none' });
  await openPlanScreen(page);

  await page.getByRole('button', { name: 'Start my free week' }).click();

  await expect(page.getByText('100 plan · 0 permanent')).toBeVisible();
  expect(await server.readAccount(uid)).toMatchObject({ planTier: 'trial', planTokens: 100 });
});

test('check 6: a renewal resets the plan tokens', async ({ page, openApp }) => {
  await openApp({ planTier: 'pro', planTokens: 120, permanentTokens: 50 });
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');
  const app = page.frameLocator('iframe');
  await app.getByRole('button', { name: /^Balance/ }).click();
  await expect(app.getByText('120 plan · 50 permanent')).toBeVisible();

  await page.getByRole('button', { name: 'Renew', exact: true }).click();

  await expect(app.getByText('300 plan · 50 permanent')).toBeVisible();
});

test('purchase journey', async ({ page, openApp }) => {
  await openApp({ planTier: 'none' });
  await openPlanScreen(page);

  await pressButton(page, /^Subscribe to Pro/);
  await expect(page.getByText('7 free days left')).toBeVisible();
  await expect(page.getByText('100 plan · 0 permanent')).toBeVisible();

  await simulateStorefrontEvent(page, 'renew');
  await expect(page.getByText('You’re on Pro')).toBeVisible();
  await expect(page.getByText('300 plan · 0 permanent')).toBeVisible();

  await pressButton(page, /^Buy 300 tokens/);
  await expect(page.getByText('300 plan · 300 permanent')).toBeVisible();
});

test('a cancelled plan keeps its tokens until it lapses', async ({ page, openApp }) => {
  await openApp({ planTier: 'pro', planTokens: 300, permanentTokens: 400 });
  await openPlanScreen(page);
  page.once('dialog', (dialog) => dialog.accept());

  await pressButton(page, /^Manage subscription/);
  await expect(page.getByText('Cancelled. You keep your plan')).toBeVisible();
  await expect(page.getByText('300 plan · 400 permanent')).toBeVisible();

  await simulateStorefrontEvent(page, 'lapse');
  await expect(page.getByText('Your plan has ended')).toBeVisible();
  await expect(page.getByText('0 plan · 400 permanent', { exact: true })).toBeVisible();
});
