import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { getAccountPath } from '../../common/firestorePaths';
import { DEFAULT_AVATAR_TRAITS } from '../../common/sprite/defaultAvatar';
import type { FakeDeviceSignIn } from '../../dev/account/fakeDeviceSignIn';
import { openSettings, saveBackup } from '../acceptance/support/accountSteps';
import { pressButton } from '../acceptance/support/controlSteps';
import { expect, test } from '../acceptance/support/fixtures';
import { openSignIn, submitHandle } from '../acceptance/support/onboardingSteps';
import { createUniqueSuffix } from '../acceptance/support/TestServer';
import { captureScreen } from './support/captureScreen';

async function captureHeading(page: Page, heading: string, name: string) {
  await expect(page.getByRole('heading', { name: heading, exact: true })).toBeVisible();
  await captureScreen(page, `account-${name}`);
}

test('account: legal pages and a refused device sign-in', async ({ page, device }) => {
  await device.launchApp();
  await page.getByRole('link', { name: 'Terms' }).click();
  await captureHeading(page, 'Terms', 'terms');
  await pressButton(page, 'Back');
  await page.getByRole('link', { name: 'Privacy Policy' }).click();
  await captureHeading(page, 'Privacy Policy', 'privacy');
  await pressButton(page, 'Back');

  await page.evaluate(() => {
    const { outcomeStore } = window.devEnvironment!.services.deviceSignIn as FakeDeviceSignIn;
    outcomeStore.setState({ outcome: 'refuse' });
  });
  await openSignIn(page);
  await pressButton(page, 'Continue with Apple');
  await expect(page.getByText('We couldn’t sign you in')).toBeVisible();
  await captureScreen(page, 'account-sign-in-refused');
});

test('account: settings', async ({ page, device, openApp }) => {
  await openApp({
    displayName: 'Maximiliana Featherstonehaughs',
    handle: `maximiliana_w_${createUniqueSuffix()}`,
    planTier: 'proPlus',
  });
  await openSettings(page);
  await captureScreen(page, 'account-settings');
  await pressButton(page, /Appearance/);
  await captureHeading(page, 'Appearance', 'appearance');
  await pressButton(page, 'Close');
  await device.setOffline(true);
  await expect(page.getByText('Backups still work.')).toBeVisible();
  await captureScreen(page, 'account-settings-offline');
  await pressButton(page, 'Sign out');
  await captureHeading(page, 'Sign out?', 'sign-out');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Help, terms and privacy');
  await captureHeading(page, 'Help', 'help');
  await pressButton(page, 'Back');
  await pressButton(page, /^Profile:/);
  await captureHeading(page, 'Profile', 'profile');
  await pressButton(page, /Display name/);
  await captureHeading(page, 'What should friends call you?', 'display-name');
});

test('account: export and restore', async ({ page, device, openApp, openSecondDevice, server }) => {
  await openApp({ hasDemoData: true });
  await openSettings(page);
  await pressButton(page, /^Export all data/);
  await captureHeading(page, 'Take it all with you', 'export');
  const pendingRequest = page.waitForRequest('**/exportAccountData');
  await page.route('**/exportAccountData', () => undefined);
  await pressButton(page, 'Make a backup');
  await pendingRequest;
  await captureHeading(page, 'Packing your closet', 'export-progress');
  await pressButton(page, 'Back');
  await captureHeading(page, 'Stop and leave?', 'export-stop');
  await pressButton(page, 'Stop');
  await page.unroute('**/exportAccountData');
  await device.setOffline(true);
  await pressButton(page, /^Export all data/);
  await pressButton(page, 'Make a backup');
  await captureHeading(page, 'Your backup is ready', 'export-ready-offline');
  await pressButton(page, 'Done');
  await captureHeading(page, 'Leave without saving?', 'export-unsaved');
  await pressButton(page, 'Stay');
  const backupPath = await saveBackup(page);

  const newDevice = await openSecondDevice(await server.createUser());
  const chooseButton = newDevice.page.getByRole('button', { name: 'Choose a backup' });
  await openSettings(newDevice.page);
  await pressButton(newDevice.page, 'Restore from a backup');
  await newDevice.pickFiles(chooseButton, 'assets/icon.png');
  await expect(newDevice.page.getByText('isn’t a Pixdrobe backup')).toBeVisible();
  await captureScreen(newDevice.page, 'account-restore-refused');
  await newDevice.pickFiles(chooseButton, backupPath);
  await captureHeading(newDevice.page, 'Your closet is back', 'restore-done');
});

test('account: an export in two parts', async ({ page, openApp }) => {
  await openApp({ hasDemoData: true });
  await openSettings(page);
  await page.evaluate(() => {
    const { fileStore } = window.devEnvironment!.services;
    const { listFiles } = fileStore;
    fileStore.listFiles = async (directory) => {
      const files = await listFiles(directory);
      return files.map((file) => ({ ...file, byteCount: Math.round(3e9 / files.length) }));
    };
  });
  await pressButton(page, /^Export all data/);
  await pressButton(page, 'Make a backup');
  await captureHeading(page, 'Part 1 of 2 is ready', 'export-part');
  await saveBackup(page);
  await expect(page.getByRole('button', { name: 'Make part 2' })).toBeVisible();
  await captureScreen(page, 'account-export-part-saved');
});

test('account: two avatars, then a deletion on another phone', async ({
  page,
  device,
  openApp,
  server,
}) => {
  const user = await openApp({ hasDemoData: true });
  await openSettings(page);
  await pressButton(page, /^Export all data/);
  await pressButton(page, 'Make a backup');
  const entries = unzipSync(readFileSync(await saveBackup(page)));
  const editEntry = (name: string, edit: (value: any) => unknown) =>
    (entries[name] = strToU8(JSON.stringify(edit(JSON.parse(strFromU8(entries[name]))))));
  editEntry('records/avatars.json', ([avatar]) => [
    { ...avatar, id: 'other', traits: { ...DEFAULT_AVATAR_TRAITS, hairStyle: 'longCurls' } },
  ]);
  editEntry('manifest.json', (manifest) => ({ ...manifest, part: { ...manifest.part, count: 3 } }));
  await pressButton(page, 'Done');
  await pressButton(page, 'Restore from a backup');
  await device.pickFiles(page.getByRole('button', { name: 'Choose a backup' }), {
    name: 'backup.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from(zipSync(entries)),
  });
  await captureHeading(page, 'Which one is you?', 'restore-avatar');
  await pressButton(page, 'Use this avatar');
  await captureHeading(page, 'Parts 2 and 3 are still missing', 'restore-parts');

  await server.context.firestore.doc(getAccountPath(user.uid)).delete();
  await captureHeading(page, 'This account was deleted', 'closed');
  await server.context.auth.deleteUser(user.uid);
  await page.reload();
  await captureHeading(page, 'This account was deleted', 'closed-signed-out');
});

test('account: deletion', async ({ page, openApp }) => {
  const user = await openApp({ hasDemoData: true });
  await openSettings(page);
  await pressButton(page, 'Delete all data');
  await captureHeading(page, 'Delete all data', 'delete');
  await pressButton(page, 'Delete my account');
  await page.getByRole('textbox', { name: 'Password' }).fill('wrong-password');
  await pressButton(page, 'Delete forever');
  await expect(page.getByText('That’s not your password.')).toBeVisible();
  await captureScreen(page, 'account-delete-confirm');

  await page.route('**/checkAccountDeletion', (route) => route.abort());
  await page.route('**/deleteAccount', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await page.getByRole('textbox', { name: 'Password' }).fill(user.password);
  await pressButton(page, 'Delete forever');
  await captureHeading(page, 'We’re not quite finished', 'delete-interrupted');
  await page.unroute('**/checkAccountDeletion');
  await pressButton(page, 'Try again');
  await captureHeading(page, 'Your data is deleted', 'delete-done');
});

test('account: deletion while the sign-in provider loads', async ({ page, openApp }) => {
  await openApp();
  await openSettings(page);
  await page.evaluate(() => {
    window.devEnvironment!.services.auth.hasProvider = () => new Promise(() => undefined);
  });
  await pressButton(page, 'Delete all data');
  await pressButton(page, 'Delete my account');
  await expect(page.getByText('Checking how you sign in…')).toBeVisible();
  await captureScreen(page, 'account-delete-checking');
});

test('account: consent that names an outside service', async ({ page, openApp }) => {
  await openApp({ aiConsentVersion: null });
  await page.route('**/getAiRecipient', (route) =>
    route.fulfill({ json: { result: { recipientName: 'Example Vision' } } }),
  );
  await openSettings(page);
  await page.getByRole('switch', { name: /^Allow AI features/ }).click();
  await expect(page.getByText('passes your photos to Example Vision')).toBeVisible();
  await captureScreen(page, 'account-consent-service');
});

test('account: a restore in progress', async ({ page, device, openApp }) => {
  await openApp();
  await openSettings(page);
  await pressButton(page, 'Restore from a backup');
  await page.evaluate(() => {
    window.devEnvironment!.services.archiveFiles.readRange = () => new Promise(() => undefined);
  });
  await device.pickFiles(page.getByRole('button', { name: 'Choose a backup' }), 'assets/icon.png');
  await captureHeading(page, 'Unpacking your closet', 'restore-progress');
});

test('account: deletion of an Apple user', async ({ page, device }) => {
  await device.launchApp();
  await openSignIn(page);
  await pressButton(page, 'Continue with Apple');
  await submitHandle(page, `kai_${createUniqueSuffix()}`);
  await openSettings(page);
  await pressButton(page, 'Delete all data');
  await pressButton(page, 'Delete my account');
  await captureHeading(page, 'Delete everything?', 'delete-confirm-apple');

  await page.evaluate(() => {
    window.devEnvironment!.services.fileStore.deleteDirectory = () => new Promise(() => undefined);
  });
  await pressButton(page, 'Delete forever');
  await captureHeading(page, 'Deleting your data', 'delete-progress');
});

test('account: crash screen', async ({ page, openApp }) => {
  await openApp();
  await openSettings(page);
  await page.evaluate(() => {
    Object.defineProperty(window.devEnvironment!.services.appInfo, 'version', {
      get() {
        throw new Error('Test crash');
      },
    });
  });
  await pressButton(page, 'Help, terms and privacy');
  await captureHeading(page, 'Something came unstitched', 'crash');
});
