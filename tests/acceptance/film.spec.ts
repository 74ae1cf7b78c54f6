import sharp from 'sharp';
import { chooseOption, downloadFile, pressButton } from './support/controlSteps';
import { openMyPage, openSnapCamera, saveSnap } from './support/diarySteps';
import { expect, test } from './support/fixtures';

test('film journey: outfit from the photo, another scene, a restart, saved Private', async ({
  page,
  openApp,
  device,
  server,
}) => {
  const user = await openApp({ aiMode: 'real' });
  const getOption = (name: string) => page.getByRole('radio', { name, exact: true });

  await test.step('the avatar wears the clothes of the photo', async () => {
    await openSnapCamera(page);
    await pressButton(page, 'Sample photo: full body');
    await chooseOption(page, 'AI Film');
    await pressButton(page, 'Take film, 10 tokens');
    await page.getByRole('heading', { name: 'Today’s film' }).waitFor({ timeout: 130_000 });
    await expect(
      page.getByRole('button', { name: 'From this photo, change outfit' }),
    ).toBeVisible();
  });

  await test.step('the scene and the visibility survive a restart', async () => {
    await expect(getOption('Your scene')).not.toBeChecked();
    await chooseOption(page, 'Your scene');
    await chooseOption(page, 'Private');
    await pressButton(page, 'Back');
    await pressButton(page, 'Keep it for later');
    await expect(page.getByRole('heading', { name: 'My Page' })).toBeVisible();
    await device.restartApp();
    await openMyPage(page);
    await pressButton(page, 'View');
    await expect(getOption('Your scene')).toBeChecked();
    await expect(getOption('Private')).toBeChecked();
  });

  await test.step('the film is saved Private for 10 tokens in all', async () => {
    await saveSnap(page);
    await chooseOption(page, 'List');
    await pressButton(page, /AI Film.*Private/);
    const film = await sharp(await downloadFile(page, 'Share')).metadata();
    expect(film).toMatchObject({ format: 'png', width: 960, height: 1280 });
    expect(await server.readBalance(user.uid)).toBe(90);
  });
});
