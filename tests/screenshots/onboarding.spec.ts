import type { AppError } from '../../common/errors';
import { DEV_PASSWORD } from '../../dev/demo/demoAccounts';
import { pressButton } from '../acceptance/support/controlSteps';
import { expect, test } from '../acceptance/support/fixtures';
import { openSignIn, signUp, submitCredentials } from '../acceptance/support/onboardingSteps';
import { captureScreen } from './support/captureScreen';

test.beforeEach(({ device }) => device.launchApp());

test('onboarding: welcome and sign-up', async ({ page }) => {
  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
  await captureScreen(page, 'onboarding-welcome');

  await page.getByRole('button', { name: 'Get started' }).click();
  await expect(page.getByRole('heading', { name: 'Create your account' })).toBeVisible();
  await captureScreen(page, 'onboarding-sign-up');

  await submitCredentials(page, 'Create account', 'mia@', 'short');
  await expect(page.getByText('Use at least 8 characters.')).toBeVisible();
  await captureScreen(page, 'onboarding-sign-up-error');
});

test('onboarding: choosing an ID', async ({ page }) => {
  await signUp(page);
  await page.getByRole('textbox', { name: 'Your ID' }).fill('maximiliana_wears_26');
  await expect(page.getByText('Available')).toBeVisible();
  await captureScreen(page, 'onboarding-choose-id');

  await pressButton(page, 'Delete my account');
  await page.getByRole('textbox', { name: 'Password' }).fill(DEV_PASSWORD);
  await captureScreen(page, 'onboarding-delete');
  await pressButton(page, 'Delete forever');
  await expect(page.getByRole('heading', { name: 'Your data is deleted' })).toBeVisible();
});

test('onboarding: an account that does not load', async ({ page, device, server }) => {
  const user = await server.createUser();
  await page.evaluate((login) => {
    window.devEnvironment!.services.database.watchDocument = () => () => undefined;
    return window.devEnvironment!.signIn(login);
  }, user);
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  await captureScreen(page, 'onboarding-account-loading');

  await device.setOffline(true);
  await expect(page.getByRole('heading', { name: 'You’re offline' })).toBeVisible();
  await captureScreen(page, 'onboarding-account-offline');
});

test('onboarding: an account whose listener fails', async ({ page, server }) => {
  const user = await server.createUser();
  await page.evaluate((login) => {
    window.devEnvironment!.services.database.watchDocument = (_path, _schema, observer) => {
      observer.onError(new Error('Test failure') as AppError);
      return () => undefined;
    };
    return window.devEnvironment!.signIn(login);
  }, user);
  await expect(page.getByRole('heading', { name: 'We couldn’t open your account' })).toBeVisible();
  await captureScreen(page, 'onboarding-account-failed');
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
