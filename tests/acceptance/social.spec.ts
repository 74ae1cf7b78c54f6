import type { Page } from '@playwright/test';
import { createFriendLink } from '../../utils/social/friendLinks';
import { createFriendship, readLikes } from '../support/server/socialFixtures';
import { chooseOption, pressButton } from './support/controlSteps';
import { openSnapCamera, saveSnap } from './support/diarySteps';
import { DISCONNECTED_MODES, expect, test as baseTest } from './support/fixtures';
import {
  captureFriendCode,
  openFriends,
  openTodaysSnap,
  takeNormalSnap,
  waitForSharedPhoto,
} from './support/socialSteps';

const test = baseTest.extend<{ friendship: { ownerId: string; friendPage: Page } }>({
  /** Mia on `page`, and her friend Zuri looking at Mia's feed on `friendPage`. */
  friendship: async ({ openApp, openSecondDevice, server }, provide) => {
    const [mia, zuri] = await Promise.all([openApp(), server.createUser({ displayName: 'Zuri' })]);
    await createFriendship(server.context, mia.uid, zuri.uid);
    const { page: friendPage } = await openSecondDevice(zuri);
    await openFriends(friendPage);
    await pressButton(friendPage, /^Mia/);
    await provide({ ownerId: mia.uid, friendPage });
  },
});

const getEmptyFeedTitle = (page: Page) => page.getByRole('heading', { name: 'No snaps yet' });

test('check 8: a Normal snap is private and absent from a friend’s feed', async ({
  page,
  server,
  friendship: { ownerId, friendPage },
}) => {
  await takeNormalSnap(page);
  await openTodaysSnap(page);

  await expect(page.getByRole('radio', { name: 'Private' })).toBeChecked();
  await expect(page.getByText('Only you. It stays on this phone.')).toBeVisible();
  await expect(getEmptyFeedTitle(friendPage)).toBeVisible();
  const uploads = await server.context.firestore.collection(`users/${ownerId}/uploads`).get();
  expect(uploads.size).toBe(0);
});

test('check 9: a friend likes a shared snap, which vanishes when it goes private', async ({
  page,
  server,
  friendship: { ownerId, friendPage },
}) => {
  await takeNormalSnap(page);
  await openTodaysSnap(page);
  await chooseOption(page, 'Friends');
  await expect(page.getByText('Your friends can see and like this snap.')).toBeVisible();

  await waitForSharedPhoto(friendPage);
  await pressButton(friendPage, 'Like, 0 likes');

  await expect(page.getByText('Zuri liked your snap')).toBeVisible();
  await expect(page.getByRole('button', { name: /^1 like\s*Zuri/ })).toBeVisible();
  const [snap] = (await server.context.firestore.collection(`users/${ownerId}/snaps`).get()).docs;
  expect((await readLikes(server.context, ownerId, snap.id)).likeCount).toBe(1);

  await chooseOption(page, 'Private');
  await pressButton(page, 'Make private');

  await expect(getEmptyFeedTitle(friendPage)).toBeVisible();
  expect((await readLikes(server.context, ownerId, snap.id)).likerIds).toEqual([]);
});

test('check 10: scanning the code on a user’s screen and accepting makes friends', async ({
  page,
  server,
  openApp,
  openSecondDevice,
}) => {
  await openApp();
  const zuriDevice = await openSecondDevice(await server.createUser({ displayName: 'Zuri' }));
  await openFriends(page);
  const screenshot = await captureFriendCode(page);

  await openFriends(zuriDevice.page);
  await pressButton(zuriDevice.page, 'Scan');
  await zuriDevice.pickFiles(zuriDevice.page.getByLabel('Sample photo: from a file'), screenshot);
  await expect(zuriDevice.page.getByText('Waiting for a reply')).toBeVisible();
  await pressButton(page, 'Accept Zuri');

  await expect(page.getByText('1 friend', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Zuri/ })).toBeVisible();
  await expect(zuriDevice.page.getByRole('button', { name: /^Mia/ })).toBeVisible();
});

test('a shared video plays for a friend', async ({ page, friendship: { friendPage } }) => {
  await openSnapCamera(page);
  await page.getByRole('button', { name: 'Take snap' }).click({ delay: 4000 });
  await chooseOption(page, 'Friends');

  await saveSnap(page);

  await expect
    .poll(() =>
      friendPage.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime),
    )
    .toBeGreaterThan(0);
});

for (const networkMode of DISCONNECTED_MODES) {
  test(`an offline withdrawal survives a restart and is sent on reconnection (${networkMode})`, async ({
    page,
    device,
    friendship: { friendPage },
  }) => {
    await takeNormalSnap(page);
    await openTodaysSnap(page);
    await chooseOption(page, 'Friends');
    await expect(page.getByText('Your friends can see and like this snap.')).toBeVisible();
    await device.setNetworkMode(networkMode);
    await chooseOption(page, 'Private');
    await pressButton(page, 'Make private');
    await expect(page.getByText('Friends can still see this snap')).toBeVisible();
    await device.restartApp();
    await waitForSharedPhoto(friendPage);

    await device.setNetworkMode('online');

    await expect(getEmptyFeedTitle(friendPage)).toBeVisible();
  });
}

test('a friend link opened before sign-in asks, then sends the request', async ({
  page,
  device,
  server,
}) => {
  const [mia, zuri] = await Promise.all([server.createUser(), server.createUser()]);
  await device.launchApp(`/?link=${encodeURIComponent(createFriendLink(zuri.handle))}`);

  await page.evaluate((login) => window.devEnvironment!.signIn(login), mia);
  await pressButton(page, 'Send request');

  await expect(page.getByText(`Request sent to @${zuri.handle}`)).toBeVisible();
});
