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

test('purchase journey', async ({ page, device, openApp }) => {
  const pressButton = (name: string) => page.getByRole('button', { name }).click();
  const expectText = (text: string) => expect(page.getByText(text)).toBeVisible();
  await openApp({ planTier: 'none' });
  await openPlanScreen(page);

  await test.step('subscribe', async () => {
    await pressButton('Subscribe to Pro');
    await expectText('7 free days left');
    await expectText('100 plan · 0 permanent');
  });

  await test.step('convert', async () => {
    await simulateStorefrontEvent(page, 'renew');
    await expectText('You’re on Pro');
    await expectText('300 plan · 0 permanent');
  });

  await test.step('buy a pack', async () => {
    await pressButton('Buy 300 tokens');
    await expectText('300 plan · 300 permanent');
  });

  await test.step('buy a pack and lose the app before its verification', async () => {
    await page.route('**/verifyReceipt', (route) => route.abort());
    await pressButton('Buy 100 tokens');
    await expectText('Your purchase is safe.');
    await page.goto('about:blank');
    await page.unroute('**/verifyReceipt');
    await device.launchApp();
    await openPlanScreen(page);
    await expectText('300 plan · 400 permanent');
  });

  await test.step('restore', async () => {
    await pressButton('Restore purchases');
    await expectText('Your purchases are up to date.');
    await expectText('300 plan · 400 permanent');
  });

  await test.step('cancel', async () => {
    page.once('dialog', (dialog) => dialog.accept());
    await pressButton('Manage subscription');
    await expectText('Cancelled. You keep your plan');
    await expectText('300 plan · 400 permanent');
  });

  await test.step('lapse', async () => {
    await simulateStorefrontEvent(page, 'lapse');
    await expectText('Your plan has ended');
    await expect(page.getByText('0 plan · 400 permanent', { exact: true })).toBeVisible();
  });
});
