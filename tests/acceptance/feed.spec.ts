import { readFile } from 'node:fs/promises';
import { runModerationCommand } from '../../functions/src/social/moderation/runModerationCommand';
import { publishSnap } from '../../functions/src/social/snaps/snapVisibility';
import { createFriendship, prepareSnap, SNAP_DESCRIPTION } from '../support/server/socialFixtures';
import { getDemoPhotoPath } from './support/BrowserDevice';
import { chooseOption, pressButton } from './support/controlSteps';
import { openSnapCamera, saveSnap } from './support/diarySteps';
import { expect, test } from './support/fixtures';
import { openTodaysSnap, waitForSharedPhoto } from './support/socialSteps';

test('feed journey: two friends’ snaps merge, and are liked, edited, reported and suspended', async ({
  page,
  server,
  openApp,
  openSecondDevice,
}) => {
  const { context } = server;
  const [mia, zuri, theo] = await Promise.all([
    openApp(),
    server.createUser({ displayName: 'Zuri' }),
    server.createUser({ displayName: 'Theo' }),
  ]);
  await createFriendship(context, mia.uid, zuri.uid);
  await createFriendship(context, theo.uid, zuri.uid);
  const photoBytes = await readFile(getDemoPhotoPath('full-body.jpg'));
  await publishSnap(context, theo.uid, {
    ...(await prepareSnap(context, theo.uid, 'snap', photoBytes)),
    description: { ...SNAP_DESCRIPTION, date: '2020-12-31', caption: 'Party suit' },
  });
  const { page: feedPage } = await openSecondDevice(zuri);
  await feedPage.getByRole('tab', { name: 'Today' }).click();
  await expect(
    feedPage.getByText('31 Dec 2020').or(feedPage.getByText('Dec 31, 2020')),
  ).toBeVisible();

  await test.step('Mia shares a snap, which leads Zuri’s feed and gets a like', async () => {
    await openSnapCamera(page);
    await pressButton(page, 'Take snap');
    await page.getByRole('textbox', { name: 'Caption' }).fill('New cardigan');
    await chooseOption(page, 'Friends');
    await expect(page.getByText('Your friends can see this caption.').last()).toBeVisible();
    await saveSnap(page);

    await expect(feedPage.getByText('New cardigan')).toBeVisible();
    await waitForSharedPhoto(feedPage);
    const getTop = async (text: string) => (await feedPage.getByText(text).boundingBox())!.y;
    await expect
      .poll(async () => (await getTop('New cardigan')) < (await getTop('Party suit')))
      .toBe(true);
    await feedPage
      .locator('div', { has: feedPage.getByText('New cardigan') })
      .filter({ has: feedPage.getByRole('button', { name: 'Like, 0 likes' }) })
      .last()
      .getByRole('button', { name: 'Like, 0 likes' })
      .click();
    await expect(page.getByText('Zuri liked your snap')).toBeVisible();
  });

  await test.step('Mia’s new caption arrives, filtered', async () => {
    await openTodaysSnap(page);
    await pressButton(page, /^Edit/);
    await page.getByRole('textbox', { name: 'Caption' }).fill('Shit weather');
    await pressButton(page, 'Save');

    await expect(feedPage.getByText('**** weather')).toBeVisible();
    await expect(feedPage.getByRole('button', { name: 'Unlike, 1 like' })).toBeVisible();
  });

  await test.step('Zuri reports Theo’s snap, which disappears', async () => {
    await pressButton(feedPage, 'Options for this snap by Theo');
    await pressButton(feedPage, 'Report this snap');
    await chooseOption(feedPage, 'Spam or a fake account');
    await pressButton(feedPage, 'Send report');

    await expect(feedPage.getByText('Party suit')).toBeHidden();
  });

  await test.step('the operator suspends Mia', async () => {
    await runModerationCommand(context, ['suspend', mia.uid]);

    await expect(feedPage.getByText('Nothing shared yet')).toBeVisible();
  });
});
