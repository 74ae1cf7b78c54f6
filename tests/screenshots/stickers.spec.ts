import type { Page } from '@playwright/test';
import { expect, test } from '../acceptance/support/fixtures';
import { getDemoPhotoPath } from '../acceptance/support/TestDevice';
import { captureScreen } from './support/captureScreen';

function press(page: Page, name: string | RegExp, role: 'button' | 'radio' = 'button') {
  return page.getByRole(role, { name, exact: true }).click();
}

test('the tray and the Sticker Maker of a new user', async ({ page, openApp }) => {
  await openApp();
  await press(page, 'Stickers', 'radio');
  await captureScreen(page, 'stickers-empty');
  await press(page, 'Add one from a friend');
  await captureScreen(page, 'stickers-import');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await press(page, 'Make a sticker');
  await captureScreen(page, 'sticker-maker-avatar');
  await press(page, 'Face', 'radio');
  await press(page, 'Laugh', 'radio');
  await captureScreen(page, 'sticker-maker-face');
  await press(page, 'Outfit', 'radio');
  await captureScreen(page, 'sticker-maker-no-outfits');
});

test('the tray, the Sticker Maker and the Sticker Editor', async ({ page, device, openApp }) => {
  await openApp({ hasDemoData: true, permissions: { galleryWrite: 'granted' } });
  await press(page, 'Stickers', 'radio');
  await press(page, 'New sticker');
  await press(page, 'Outfit', 'radio');
  await captureScreen(page, 'sticker-maker-outfit');
  await press(page, 'Item', 'radio');
  await expect(page.getByRole('button', { name: 'Save sticker' })).toBeEnabled();
  await captureScreen(page, 'sticker-maker-item');
  await press(page, 'Save sticker');
  await expect(page.getByText('Saved to Stickers')).toBeVisible();
  await expect(page.getByText('Saved to Stickers')).toBeHidden();
  await captureScreen(page, 'stickers-tray');
  await press(page, 'Item sticker 5');
  await captureScreen(page, 'stickers-sheet');
  await press(page, 'Delete');
  await captureScreen(page, 'stickers-delete');
  await press(page, 'Keep it');
  await page.getByRole('dialog', { name: 'Your sticker' }).getByLabel('Close').click();

  await press(page, /Decorate a photo/);
  await captureScreen(page, 'sticker-editor-no-photo');
  await press(page, 'Use one of my snaps');
  await captureScreen(page, 'sticker-editor-snaps');
  await device.pickFiles(
    page.getByRole('dialog').getByRole('button', { name: /Pick from Photos/ }),
    getDemoPhotoPath('four-garments.jpg'),
  );
  await expect(page.getByText('Tap one to add it')).toBeVisible();
  await captureScreen(page, 'sticker-editor-photo');
  await press(page, 'Add Item sticker 5');
  await press(page, 'Add Avatar sticker 3');
  await press(page, 'Add Outfit sticker 4');
  await captureScreen(page, 'sticker-editor');

  await device.setPermissions({ galleryWrite: 'denied' });
  await press(page, 'Export to Photos');
  await expect(page.getByRole('button', { name: 'Export to Photos' })).toBeDisabled();
  await captureScreen(page, 'sticker-editor-denied');
  await press(page, 'Close');
  await captureScreen(page, 'sticker-editor-discard');
});
