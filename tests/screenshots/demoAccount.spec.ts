import { MIA_ACCOUNT } from '../../dev/demo/demoAccounts';
import { seedServer } from '../../dev/demo/server/seedServer';
import { chooseOption, pressButton } from '../acceptance/support/controlSteps';
import { openMyPage, openToday } from '../acceptance/support/diarySteps';
import { expect, test } from '../acceptance/support/fixtures';
import { captureScreen } from './support/captureScreen';

test('the demo account, as the README shows it', async ({ page, device, server }) => {
  await seedServer(server.context);
  await device.launchApp();
  await device.signIn(MIA_ACCOUNT);
  await expect(page.getByRole('button', { name: /^Striped tee, Worn/ })).toBeVisible();
  await captureScreen(page, 'demo-items');

  await chooseOption(page, 'Outfits');
  await expect(page.getByRole('button', { name: /^Gallery day/ })).toBeVisible();
  await captureScreen(page, 'demo-outfits');

  await page.getByRole('tab', { name: 'Dress-Up' }).click();
  await pressButton(page, 'Shuffle');
  await captureScreen(page, 'demo-dress-up');

  await openToday(page);
  await expect(page.getByText('New hoodie, first outing')).toBeVisible();
  await captureScreen(page, 'demo-today');

  await openMyPage(page);
  await captureScreen(page, 'demo-calendar');
  await chooseOption(page, 'List');
  await captureScreen(page, 'demo-diary');

  await page
    .getByRole('button', { name: /AI Film, Gallery day/ })
    .first()
    .click();
  await expect(page.getByRole('radiogroup', { name: 'Who can see this?' })).toBeVisible();
  await captureScreen(page, 'demo-film');
});
