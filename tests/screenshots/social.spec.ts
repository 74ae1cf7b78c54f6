import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import type { DevUser } from '../../dev/demo/demoAccounts';
import { createDemoFriendOf } from '../../dev/demo/server/seedFriends';
import { DEMO_FRIENDS } from '../../dev/social/demoFriends';
import { removeFriend } from '../../functions/src/social/friends/endFriendship';
import { setLike } from '../../functions/src/social/snaps/likes';
import { createFriendLink } from '../../utils/social/friendLinks';
import { getDemoPhotoPath } from '../acceptance/support/BrowserDevice';
import { chooseOption, pressButton } from '../acceptance/support/controlSteps';
import { openMyPage } from '../acceptance/support/diarySteps';
import { expect, test } from '../acceptance/support/fixtures';
import {
  captureFriendCode,
  openFriends,
  openTodaysSnap,
  takeNormalSnap,
  waitForSharedPhoto,
} from '../acceptance/support/socialSteps';
import { createUniqueSuffix, type TestServer } from '../acceptance/support/TestServer';
import { createFriendship, sendRequestTo, shareSnap } from '../support/server/socialFixtures';
import { captureScreen } from './support/captureScreen';

const LONGEST_NAME = 'Wilhelmina Featherstonehaugh-W';

/** Gives `user` their own copies of the demo friends. */
async function addDemoFriends(server: TestServer, user: DevUser) {
  const suffix = createUniqueSuffix();
  const friends = DEMO_FRIENDS.map((friend) => ({
    ...friend,
    uid: `${friend.uid}-${suffix}`,
    email: `${suffix}.${friend.email}`,
    handle: `${friend.handle}_${suffix}`,
  }));
  await Promise.all(friends.map((friend) => createDemoFriendOf(server.context, user, friend)));
  return friends;
}

/** Takes and shares the first snap of `user`, and resolves to its ID with its screen open. */
async function shareNormalSnap(page: Page, server: TestServer, user: DevUser) {
  await takeNormalSnap(page);
  await openTodaysSnap(page);
  await chooseOption(page, 'Friends');
  await expect(page.getByText('No likes yet')).toBeVisible();
  const [snap] = (await server.context.firestore.collection(`users/${user.uid}/snaps`).get()).docs;
  return snap.id;
}

/** Makes every later listener of a collection whose path ends with `pathEnd` stall or fail. */
function breakQuery(page: Page, pathEnd: string, behavior: 'stall' | 'reject') {
  return page.evaluate(
    (options) => {
      const { database } = window.devEnvironment!.services;
      const { watchCollection } = database;
      database.watchCollection = (query, schema, observer) => {
        if (!query.path.endsWith(options.pathEnd)) return watchCollection(query, schema, observer);
        if (options.behavior === 'reject') observer.onError(new Error('Unavailable') as never);
        return () => undefined;
      };
    },
    { pathEnd, behavior },
  );
}

test('social: the combined feed', async ({ page, server, openApp }) => {
  const user = await openApp({ hasDemoData: true });
  await page.getByRole('tab', { name: 'Today' }).click();
  await page.getByText('Add a friend, and the snaps').scrollIntoViewIfNeeded();
  await captureScreen(page, 'social-today-empty');

  await addDemoFriends(server, user);
  await page.getByRole('img', { name: 'Snap from Zuri' }).first().scrollIntoViewIfNeeded();
  await page.getByRole('button', { name: 'Like, 0 likes' }).first().click();
  await captureScreen(page, 'social-today');
  await page
    .getByRole('button', { name: /^Options for this snap/ })
    .first()
    .click();
  await captureScreen(page, 'social-snap-menu');
});

test('social: friends, feed and menu', async ({ page, server, openApp }) => {
  await addDemoFriends(server, await openApp({ hasDemoData: true }));
  await openFriends(page);
  await expect(page.getByText('New snap')).toHaveCount(2);
  await captureScreen(page, 'social-friends');
  await pressButton(page, 'My QR code');
  await captureScreen(page, 'social-code');
  await pressButton(page, 'Close');

  await pressButton(page, /^Zuri/);
  await waitForSharedPhoto(page);
  await page.getByRole('button', { name: 'Like, 0 likes' }).first().click();
  await captureScreen(page, 'social-feed');

  await pressButton(page, 'More');
  await captureScreen(page, 'social-menu');
  await pressButton(page, 'Report');
  await chooseOption(page, 'Spam or a fake account');
  await captureScreen(page, 'social-report');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'More');
  await pressButton(page, 'Block');
  await captureScreen(page, 'social-block');
  await page
    .getByRole('dialog', { name: 'Block Zuri?' })
    .getByText('Block', { exact: true })
    .click();
  await expect(page.getByText('2 friends')).toBeVisible();

  await pressButton(page, 'Back');
  await pressButton(page, 'Settings');
  await pressButton(page, /^Blocked people/);
  await captureScreen(page, 'social-blocked');
  await pressButton(page, /^Unblock/);
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
  await captureScreen(page, 'social-blocked-empty');
});

test('social: empty, long names, scanner, link and offline', async ({
  page,
  device,
  server,
  openApp,
}) => {
  const user = await openApp({ handle: `wwwwwwwwwwwwww${createUniqueSuffix()}` });
  await openFriends(page);
  await page.getByRole('textbox', { name: 'Add by ID' }).fill('nobody_at_all');
  await pressButton(page, 'Add');
  await expect(page.getByText('No user with that ID')).toBeVisible();
  await captureScreen(page, 'social-empty');

  const requester = await server.createUser({ displayName: LONGEST_NAME });
  const addressee = await server.createUser({ handle: `mmmmmmmmmmmmmm${createUniqueSuffix()}` });
  await sendRequestTo(server.context, requester.uid, user.uid);
  await sendRequestTo(server.context, user.uid, addressee.uid);
  await page.getByRole('textbox', { name: 'Add by ID' }).clear();
  await page.getByText('Waiting for a reply').scrollIntoViewIfNeeded();
  await captureScreen(page, 'social-requests');

  await pressButton(page, 'Scan');
  await expect(page.getByText('Point the camera')).toBeVisible();
  await captureScreen(page, 'social-scanner');

  await device.setOffline(true);
  await expect(page.getByText('Reconnect to add a friend.')).toBeVisible();
  await captureScreen(page, 'social-scanner-offline');
  await device.launchApp(`/?link=${encodeURIComponent(createFriendLink(addressee.handle))}`);
  await expect(page.getByRole('button', { name: 'Send request' })).toBeVisible();
  await captureScreen(page, 'social-link');
  await pressButton(page, 'Cancel');
  await openFriends(page);
  await captureScreen(page, 'social-offline');
});

test('social: the owner’s side', async ({ page, device, server, openApp }) => {
  const user = await openApp();
  const friends = await addDemoFriends(server, user);
  const snapId = await shareNormalSnap(page, server, user);
  for (const { uid } of friends.filter(({ isAccepted }) => isAccepted)) {
    await setLike(server.context, uid, { ownerId: user.uid, snapId, isLiked: true });
  }
  const photoBytes = await readFile(getDemoPhotoPath('full-body.jpg'));
  await shareSnap(server.context, user.uid, 'earlier-install', photoBytes);

  await page.getByRole('button', { name: /^3 likes/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'social-liked-snap');
  await pressButton(page, /^3 likes/);
  await captureScreen(page, 'social-likers');
  await pressButton(page, 'Back');

  await device.setOffline(true);
  await chooseOption(page, 'Private');
  await captureScreen(page, 'social-make-private');
  await pressButton(page, 'Make private');
  await page.getByText('Friends can still see this snap').scrollIntoViewIfNeeded();
  await captureScreen(page, 'social-queued');
  await device.setOffline(false);

  await pressButton(page, 'Back');
  await openMyPage(page);
  await pressButton(page, /^1 shared snap not on this phone/);
  await waitForSharedPhoto(page);
  await captureScreen(page, 'social-server-only');
});

test('social: the likers after the only like is removed', async ({ page, server, openApp }) => {
  const user = await openApp();
  const friend = await server.createUser({});
  await createFriendship(server.context, user.uid, friend.uid);
  const snapId = await shareNormalSnap(page, server, user);
  await setLike(server.context, friend.uid, { ownerId: user.uid, snapId, isLiked: true });
  await pressButton(page, /^1 like/);
  await setLike(server.context, friend.uid, { ownerId: user.uid, snapId, isLiked: false });
  await expect(page.getByRole('heading', { name: 'No likes yet' })).toBeVisible();
  await captureScreen(page, 'social-likers-empty');
});

test('social: a scanned code that is refused', async ({ page, device, openApp }) => {
  await openApp();
  await openFriends(page);
  const ownCode = await captureFriendCode(page);
  await pressButton(page, 'Scan');
  await device.pickFiles(page.getByLabel('Sample photo: from a file'), ownCode);
  await expect(page.getByRole('button', { name: 'Scan again' })).toBeVisible();
  await captureScreen(page, 'social-scanner-failed');
});

test('social: an upload that is refused, and one in progress', async ({ page, openApp }) => {
  await openApp();
  await takeNormalSnap(page);
  await openTodaysSnap(page);
  await page.evaluate(() => {
    const { mediaStore } = window.devEnvironment!.services;
    const { put } = mediaStore;
    mediaStore.put = (_fileUri, options) => put(URL.createObjectURL(new Blob(['text'])), options);
  });
  await chooseOption(page, 'Friends');
  await page.getByText('Not shared.').scrollIntoViewIfNeeded();
  await captureScreen(page, 'social-upload-refused');

  await page.evaluate(() => {
    window.devEnvironment!.services.mediaStore.put = (_fileUri, { onProgress }) =>
      new Promise(() => onProgress(0.6));
  });
  await chooseOption(page, 'Friends');
  await page.getByText('Sharing with friends… 60%').scrollIntoViewIfNeeded();
  await captureScreen(page, 'social-uploading');
});

test('social: the states of a feed', async ({ page, device, server, openApp }) => {
  const user = await openApp();
  const handle = `wwwwwwwwwwwwww${createUniqueSuffix()}`;
  const friend = await server.createUser({ displayName: LONGEST_NAME, handle });
  await createFriendship(server.context, user.uid, friend.uid);
  await openFriends(page);
  await pressButton(page, /^Wilhelmina/);
  await expect(page.getByText('No snaps yet')).toBeVisible();
  await captureScreen(page, 'social-feed-empty');

  await page.evaluate(() => {
    window.devEnvironment!.services.mediaStore.getUrl = () => Promise.reject(new Error('No token'));
  });
  await shareSnap(server.context, friend.uid);
  await expect(page.getByText('This snap didn’t load.')).toBeVisible();
  await device.setOffline(true);
  await expect(page.getByText('Likes need a connection.')).toBeVisible();
  await captureScreen(page, 'social-feed-offline');
  await device.setOffline(false);

  await pressButton(page, 'Back');
  await breakQuery(page, '/snaps', 'reject');
  await pressButton(page, /^Wilhelmina/);
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await captureScreen(page, 'social-feed-failed');

  await breakQuery(page, '/snaps', 'stall');
  await pressButton(page, 'Try again');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'social-feed-loading');

  await removeFriend(server.context, friend.uid, user.uid);
  await expect(page.getByText('You’re not friends any more')).toBeVisible();
  await captureScreen(page, 'social-feed-ended');
});

for (const [name, queryBehavior, expectedRole] of [
  ['loading', 'stall', 'progressbar'],
  ['failed', 'reject', 'alert'],
] as const) {
  test(`social: friends ${name}`, async ({ page, device, server }) => {
    await device.launchApp();
    await breakQuery(page, 'friendships', queryBehavior);
    await device.signIn(await server.createUser({}));
    await openFriends(page);
    await expect(page.getByRole(expectedRole)).toBeVisible();
    await captureScreen(page, `social-friends-${name}`);
  });
}
