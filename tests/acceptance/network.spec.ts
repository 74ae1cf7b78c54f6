import { chooseOption, pressButton } from './support/controlSteps';
import { openSnapCamera, saveSnap } from './support/diarySteps';
import { DISCONNECTED_MODES, expect, test } from './support/fixtures';

test('stalled launch: the Closet opens and a snap is saved', async ({ page, device, openApp }) => {
  await openApp();
  await device.setNetworkMode('stalled');

  await device.restartApp();

  await expect(page.getByText('Add your first item')).toBeVisible();
  await openSnapCamera(page);
  await pressButton(page, 'Take snap');
  await saveSnap(page);
  await expect(page.getByRole('button', { name: /, 1 snap$/ })).toBeVisible();
});

test('AI Film on a stalled connection can be left and charges nothing', async ({
  page,
  device,
  server,
  openApp,
}) => {
  const user = await openApp();
  await device.setNetworkMode('stalled');
  await openSnapCamera(page);
  await chooseOption(page, 'AI Film');

  await pressButton(page, 'Take film, 10 tokens');

  await expect(page.getByText('You can leave this screen')).toBeVisible();
  expect(await server.readBalance(user.uid)).toBe(100);
});

for (const networkMode of DISCONNECTED_MODES) {
  test(`listeners resume after the connection was ${networkMode}`, async ({
    page,
    device,
    server,
    openApp,
  }) => {
    const user = await openApp({ planTokens: 100 });
    await device.setNetworkMode(networkMode);
    await server.updateAccount(user.uid, { planTokens: 70 });

    await device.setNetworkMode('online');

    await expect(page.getByRole('button', { name: 'Balance: 70 tokens' })).toBeVisible();
  });
}
