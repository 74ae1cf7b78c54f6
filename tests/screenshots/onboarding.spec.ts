import { expect, test } from '../acceptance/support/fixtures';
import { openSignIn, signUp, submitCredentials } from '../acceptance/support/onboardingSteps';
import { captureScreen } from './support/captureScreen';

test.beforeEach(({ device }) => device.launch());

test('onboarding: welcome and sign-up', async ({ page }) => {
  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
  await captureScreen(page, 'onboarding-welcome');

  await page.getByRole('button', { name: 'Get started' }).click();
  await expect(page.getByRole('heading', { name: 'Create your account' })).toBeVisible();
  await captureScreen(page, 'onboarding-sign-up');
});

test('onboarding: choosing an ID', async ({ page }) => {
  await signUp(page);
  await page.getByRole('textbox', { name: 'Your ID' }).fill('mia_wears');
  await expect(page.getByText('Available')).toBeVisible();
  await captureScreen(page, 'onboarding-choose-id');
});

test('onboarding: sign-in and password reset', async ({ page }) => {
  await openSignIn(page);
  await submitCredentials(page, 'Sign in', 'mia@example.test', 'wrong-password');
  await expect(page.getByText('That email and password don’t match')).toBeVisible();
  await captureScreen(page, 'onboarding-sign-in-error');

  await page.getByRole('button', { name: 'Forgot your password?' }).click();
  await expect(page.getByRole('heading', { name: 'Reset your password' })).toBeVisible();
  await captureScreen(page, 'onboarding-reset-password');

  await page.getByRole('button', { name: 'Send the link' }).click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  await captureScreen(page, 'onboarding-reset-sent');
});
