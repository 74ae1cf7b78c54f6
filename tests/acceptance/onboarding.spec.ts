import { DEV_PROJECT_ID, getEmulatorPorts } from '../../dev/ports';
import { APP_PORT } from './support/appPort';
import { DISCONNECTED_MODES, expect, test } from './support/fixtures';
import { openSignIn, signUp, submitCredentials, submitHandle } from './support/onboardingSteps';
import { createUniqueSuffix } from './support/TestServer';

const AUTH_EMULATOR_URL = `http://127.0.0.1:${getEmulatorPorts(APP_PORT).auth}`;

test.beforeEach(({ device }) => device.launchApp());

test('sign-up stores the normalised ID and opens the Closet', async ({ page, server }) => {
  const suffix = createUniqueSuffix();
  const email = await signUp(page);

  await submitHandle(page, ` @Mia_${suffix} `);

  await expect(page.getByRole('tab', { name: 'Closet', selected: true })).toBeVisible();
  const account = await server.readAccount(await server.findUid(email));
  expect(account.handle).toBe(`mia_${suffix}`);
});

test('a taken ID is refused', async ({ page, server }) => {
  const owner = await server.createUser();
  await signUp(page);

  await submitHandle(page, owner.handle.toUpperCase());

  await expect(page.getByText('That ID is taken')).toBeVisible();
});

test('an interrupted onboarding resumes at the ID', async ({ page, device }) => {
  await signUp(page);

  await device.restartApp();

  await expect(page.getByRole('heading', { name: 'Pick your ID' })).toBeVisible();
});

test('a wrong password is refused', async ({ page, server }) => {
  const user = await server.createUser();
  await openSignIn(page);

  await submitCredentials(page, 'Sign in', user.email, 'wrong-password');

  await expect(page.getByText('That email and password don’t match')).toBeVisible();
});

test('a password reset link sets a password that signs in', async ({ page, server, request }) => {
  const user = await server.createUser();
  await openSignIn(page);
  await page.getByRole('textbox', { name: 'Email' }).fill(user.email);
  await page.getByRole('button', { name: 'Forgot your password?' }).click();
  await page.getByRole('button', { name: 'Send the link' }).click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();

  const response = await request.get(
    `${AUTH_EMULATOR_URL}/emulator/v1/projects/${DEV_PROJECT_ID}/oobCodes`,
  );
  const { oobCodes }: { oobCodes: { email: string; oobLink: string }[] } = await response.json();
  const resetLink = oobCodes.find(({ email }) => email === user.email)?.oobLink;
  await request.get(`${resetLink}&newPassword=changed-password`);
  await page.getByRole('button', { name: 'Back to sign in' }).click();
  await submitCredentials(page, 'Sign in', user.email, 'changed-password');

  await expect(page.getByRole('tab', { name: 'Closet', selected: true })).toBeVisible();
});

test('the session persists across a restart', async ({ page, server, device }) => {
  await device.signIn(await server.createUser());

  await device.restartApp();

  await expect(page.getByRole('tab', { name: 'Closet', selected: true })).toBeVisible();
});

for (const networkMode of DISCONNECTED_MODES) {
  test(`the session persists across a restart (${networkMode})`, async ({
    page,
    server,
    device,
  }) => {
    await device.signIn(await server.createUser());

    await device.setNetworkMode(networkMode);
    await device.restartApp();

    await expect(page.getByRole('tab', { name: 'Closet', selected: true })).toBeVisible();
  });
}
