import { DEV_PASSWORD } from '../../dev/demo/demoAccounts';
import { openSettings } from '../acceptance/support/accountSteps';
import { pressButton } from '../acceptance/support/controlSteps';
import { expect, test } from '../acceptance/support/fixtures';
import { openSignIn, signUp, submitHandle } from '../acceptance/support/onboardingSteps';
import { createUniqueSuffix } from '../acceptance/support/TestServer';
import { captureScreen } from './support/captureScreen';

test('email: an unverified address, its change, and Apple', async ({ page, device }) => {
  await device.launchApp();
  const email = await signUp(page);
  await submitHandle(page, `kai_${createUniqueSuffix()}`);
  await openSettings(page);
  await pressButton(page, /^Profile:/);
  await expect(page.getByRole('button', { name: 'Send link' })).toBeVisible();
  await captureScreen(page, 'email-unverified');

  await pressButton(page, /^Email/);
  await page.getByRole('textbox', { name: 'New email' }).fill(`other.${email}`);
  await page.getByRole('textbox', { name: 'Password' }).fill(DEV_PASSWORD);
  await captureScreen(page, 'email-change');
  await pressButton(page, 'Send the link');
  await expect(page.getByText('Open the link we sent').first()).toBeVisible();
  await captureScreen(page, 'email-change-requested');

  await device.signOut();
  await page.evaluate(
    (subject) =>
      window.devEnvironment!.services.keyValueStore.writeValue(
        'pixdrobe-dev/deviceSubject',
        subject,
      ),
    email.split('@')[0],
  );
  await openSignIn(page);
  await pressButton(page, 'Continue with Apple');
  await expect(page.getByRole('heading', { name: 'You now sign in with Apple' })).toBeVisible();
  await captureScreen(page, 'email-password-removed');
});
