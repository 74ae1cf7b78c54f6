import type { Page } from '@playwright/test';
import { openSettings, saveBackup } from './support/accountSteps';
import { pressButton } from './support/controlSteps';
import { expect, test } from './support/fixtures';
import { openSignIn, signUp, submitHandle } from './support/onboardingSteps';
import { createUniqueSuffix } from './support/TestServer';

/** Reads the user's records, and the SHA-256 hash of each of their files. */
function readDeviceData(page: Page, uid: string) {
  return page.evaluate(async (userId) => {
    const { keyValueStore, fileStore } = window.devEnvironment!.services;
    const keys = (await keyValueStore.listKeys(`pixdrobe/v1/${userId}/`))
      .filter((key) => /\/(items|outfits|avatars|snaps|stickers)\//.test(key))
      .sort();
    const records = (await keyValueStore.readValues(keys)).map((json) => JSON.parse(json!));
    const fileHashes: Record<string, string> = {};
    for (const { path } of await fileStore.listFiles(`users/${userId}`)) {
      const bytes = await fileStore.readBytes(fileStore.getUri(path));
      const hash = await crypto.subtle.digest('SHA-256', bytes as Uint8Array<ArrayBuffer>);
      fileHashes[path.replace(userId, '')] = new Uint8Array(hash).join();
    }
    return { records, fileHashes };
  }, uid);
}

test('backup journey: export, delete all data, new account, restore', async ({
  page,
  device,
  server,
  openApp,
}) => {
  const user = await openApp({ hasDemoData: true });
  await openSettings(page);
  await pressButton(page, /^Export all data/);
  await pressButton(page, 'Make a backup');
  const backupPath = await saveBackup(page);
  const dataBefore = await readDeviceData(page, user.uid);
  expect(dataBefore.records.length).toBeGreaterThan(30);
  await pressButton(page, 'Done');

  await pressButton(page, 'Delete all data');
  await pressButton(page, 'Delete my account');
  await page.getByRole('textbox', { name: 'Password' }).fill(user.password);
  await pressButton(page, 'Delete forever');
  await expect(page.getByRole('heading', { name: 'Your data is deleted' })).toBeVisible();
  await pressButton(page, 'Done');

  const email = await signUp(page);
  await submitHandle(page, user.handle);
  await openSettings(page);
  await pressButton(page, 'Restore from a backup');
  await device.pickFiles(page.getByRole('button', { name: 'Choose a backup' }), backupPath);
  await pressButton(page, 'Open my closet');

  await expect(page.getByRole('heading', { name: 'Closet', exact: true })).toBeVisible();
  const uid = await server.findUid(email);
  expect(await readDeviceData(page, uid)).toEqual(dataBefore);
  expect(await server.readAccount(uid)).toMatchObject({ planTier: 'none', planTokens: 0 });
});

test('device sign-in creates an account, and confirms its deletion', async ({ page, device }) => {
  await device.launchApp();
  await openSignIn(page);
  await pressButton(page, 'Continue with Apple');
  await submitHandle(page, `kai_${createUniqueSuffix()}`);
  await openSettings(page);

  await pressButton(page, 'Delete all data');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete forever');

  await expect(page.getByRole('heading', { name: 'Your data is deleted' })).toBeVisible();
});
