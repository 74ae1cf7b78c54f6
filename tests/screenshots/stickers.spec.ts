import { getDemoPhotoPath } from '../acceptance/support/BrowserDevice';
import { chooseOption, pressButton } from '../acceptance/support/controlSteps';
import { openSnapCamera, saveSnap } from '../acceptance/support/diarySteps';
import { expect, test } from '../acceptance/support/fixtures';
import { breakCollection } from './support/breakCollection';
import { captureScreen } from './support/captureScreen';
import { saveDownload } from './support/saveDownload';

test('the tray and the Sticker Maker of a new user', async ({ page, openApp }) => {
  await openApp();
  await chooseOption(page, 'Stickers');
  await captureScreen(page, 'stickers-empty');
  await pressButton(page, 'Add one from a friend');
  await captureScreen(page, 'stickers-import');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await pressButton(page, 'Make a sticker');
  await captureScreen(page, 'sticker-maker-avatar');
  await chooseOption(page, 'Face');
  await chooseOption(page, 'Laugh');
  await captureScreen(page, 'sticker-maker-face');
  await chooseOption(page, 'Outfit');
  await captureScreen(page, 'sticker-maker-no-outfits');
});

test('the tray, the Sticker Maker and the Sticker Editor', async ({ page, device, openApp }) => {
  await openApp({ hasDemoData: true, permissions: { galleryWrite: 'granted' } });
  await chooseOption(page, 'Stickers');
  await pressButton(page, 'New sticker');
  await chooseOption(page, 'Outfit');
  await captureScreen(page, 'sticker-maker-outfit');
  await chooseOption(page, 'Item');
  await expect(page.getByRole('button', { name: 'Save sticker' })).toBeEnabled();
  await captureScreen(page, 'sticker-maker-item');
  await pressButton(page, 'Save sticker');
  await expect(page.getByText('Saved to Stickers')).toBeVisible();
  await expect(page.getByText('Saved to Stickers')).toBeHidden();
  await captureScreen(page, 'stickers-tray');
  await pressButton(page, 'Item sticker 5');
  await captureScreen(page, 'stickers-sheet');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'stickers-delete');
  await pressButton(page, 'Keep it');
  await page.getByRole('dialog', { name: 'Your sticker' }).getByLabel('Close').click();

  await pressButton(page, /Decorate a photo/);
  await captureScreen(page, 'sticker-editor-no-photo');
  await pressButton(page, 'Use one of my snaps');
  await captureScreen(page, 'sticker-editor-snaps');
  await device.pickFiles(
    page.getByRole('dialog').getByRole('button', { name: /Pick from Photos/ }),
    getDemoPhotoPath('four-garments.jpg'),
  );
  await expect(page.getByRole('button', { name: 'Add Item sticker 5' })).toBeVisible();
  await captureScreen(page, 'sticker-editor-photo');
  await pressButton(page, 'Add Item sticker 5');
  await pressButton(page, 'Add Pixel me: Wink');
  await page.getByRole('img', { name: /^Pixel me: Wink/ }).waitFor();
  await chooseOption(page, 'Words');
  await pressButton(page, 'Add Date stamp');
  for (const name of ['Add Speech bubble', 'Add Text']) {
    await pressButton(page, name);
    await page.getByRole('textbox', { name: 'Your words' }).fill('Best day at the market');
    await pressButton(page, 'Add to photo');
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await chooseOption(page, 'All');
  await captureScreen(page, 'sticker-editor');
  await saveDownload(page, 'Share', 'export-decorated-photo.jpg');

  await device.setPermissions({ galleryWrite: 'denied' });
  await pressButton(page, 'Save photo');
  await expect(page.getByRole('button', { name: 'Save photo' })).toBeDisabled();
  await captureScreen(page, 'sticker-editor-denied');
});

for (const [name, listKeysBehavior, expectedRole] of [
  ['loading', 'stall', 'progressbar'],
  ['failed', 'reject', 'alert'],
] as const) {
  test(`the tray: ${name}`, async ({ page, device, server }) => {
    await device.launchApp();
    await breakCollection(page, 'stickers', listKeysBehavior);
    await device.signIn(await server.createUser());
    await chooseOption(page, 'Stickers');
    await expect(page.getByRole(expectedRole)).toBeVisible();
    await captureScreen(page, `stickers-${name}`);
  });

  test(`the Sticker Maker: ${name}`, async ({ page, device, server }) => {
    await device.launchApp();
    await breakCollection(page, 'avatars', listKeysBehavior);
    await device.signIn(await server.createUser());
    await chooseOption(page, 'Stickers');
    await pressButton(page, 'Make a sticker');
    await expect(page.getByRole(expectedRole).first()).toBeVisible();
    await captureScreen(page, `sticker-maker-${name}`);
  });
}

test('the Sticker Editor: loading', async ({ page, device, openApp }) => {
  await openApp({ hasDemoData: true });
  await chooseOption(page, 'Stickers');
  await pressButton(page, /Decorate a photo/);
  await page.evaluate(() => {
    window.devEnvironment!.services.imageProcessor.resizeImage = () => new Promise(() => undefined);
  });
  const pickButton = page.getByRole('button', { name: 'Pick from Photos' });
  await device.pickFiles(pickButton, getDemoPhotoPath('four-garments.jpg'));
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'sticker-editor-loading');
});

test('the Sticker Editor: unreadable stickers', async ({ page, device, server }) => {
  await device.launchApp();
  await breakCollection(page, 'stickers', 'reject');
  await device.signIn(await server.createUser());
  await openSnapCamera(page);
  await pressButton(page, 'Take snap');
  await saveSnap(page);
  await chooseOption(page, 'List');
  await pressButton(page, /^Today, /);
  await pressButton(page, 'Add stickers');
  await expect(page.getByText('We couldn’t open your stickers.')).toBeVisible();
  await expect(page.getByText('Saved to your diary')).toBeHidden();
  await captureScreen(page, 'sticker-editor-failed');
});
