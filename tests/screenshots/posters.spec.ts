import { getButton, pressButton } from '../acceptance/support/controlSteps';
import { expect, test } from '../acceptance/support/fixtures';
import { captureScreen } from './support/captureScreen';
import { saveDownload } from './support/saveDownload';

test('posters: the week and the month', async ({ page, openApp }) => {
  await openApp({ hasDemoData: true });
  await page.getByRole('tab', { name: 'My Page' }).click();
  await pressButton(page, 'My week');
  await pressButton(page, 'Previous week');
  await expect(getButton(page, 'Share')).toBeEnabled();
  await captureScreen(page, 'poster-week');
  await saveDownload(page, 'Share', 'export-poster-week.png');

  await pressButton(page, 'Days');
  await page.getByRole('switch').first().click();
  await captureScreen(page, 'poster-week-days');

  await page.getByRole('dialog').getByLabel('Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressButton(page, 'Close');
  await pressButton(page, 'Make a poster');
  await captureScreen(page, 'poster-month');
  await page.getByRole('switch', { name: /Add private snaps/ }).click();
  await saveDownload(page, 'Share poster', 'export-poster-month.png');
});

test('posters: an empty week', async ({ page, openApp }) => {
  await openApp();
  await page.getByRole('tab', { name: 'My Page' }).click();
  await pressButton(page, 'My week');
  await expect(getButton(page, 'Log a day')).toBeVisible();
  await captureScreen(page, 'poster-week-empty');
});
