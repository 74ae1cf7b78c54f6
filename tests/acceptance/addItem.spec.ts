import {
  CORRUPT_PHOTO,
  getClosetCard,
  isCardImageOpaque,
  pickPhotosForAi,
  pickPngWithoutAi,
  readDemoPhoto,
  restartWithJobReplies,
  withholdJobReplies,
} from './support/addItemSteps';
import { chooseOption, pressButton } from './support/controlSteps';
import { DISCONNECTED_MODES, expect, test } from './support/fixtures';

const TWO_GARMENTS = readDemoPhoto('two-garments.jpg');

test('check 2: two kept garments appear without backgrounds and cost 20 tokens', async ({
  page,
  device,
  openApp,
  server,
}) => {
  const user = await openApp({ planTier: 'none', permanentTokens: 40 });
  await pickPhotosForAi(device, [TWO_GARMENTS]);

  await pressButton(page, 'Keep 2 items, 20 tokens');

  expect(await isCardImageOpaque(getClosetCard(page, 'Navy striped tee'))).toBe(false);
  expect(await isCardImageOpaque(getClosetCard(page, 'Blue jeans'))).toBe(false);
  await expect(page.getByRole('button', { name: 'Balance: 20 tokens' })).toBeVisible();
  expect(await server.readBalance(user.uid)).toBe(20);
});

test('two merged candidates become one cut-out for 10 tokens', async ({
  page,
  device,
  openApp,
  server,
}) => {
  const user = await openApp({ planTokens: 100 });
  await pickPhotosForAi(device, [TWO_GARMENTS]);
  await pressButton(page, /^Edit Navy striped tee/);
  await pressButton(page, /^Merge with Blue jeans/);

  await pressButton(page, 'Keep 1 item, 10 tokens');

  expect(await isCardImageOpaque(getClosetCard(page, 'Navy dress'))).toBe(false);
  expect(await server.readBalance(user.uid)).toBe(90);
});

test('a job survives the app being killed', async ({ page, device, openApp, server }) => {
  const user = await openApp({ planTokens: 100 });
  const countWithheldReplies = await withholdJobReplies(page);
  await pickPhotosForAi(device, [TWO_GARMENTS]);
  await expect.poll(countWithheldReplies).toBe(1);

  await restartWithJobReplies(device);

  await pressButton(page, 'View');
  await pressButton(page, 'Keep 2 items, 20 tokens');
  await expect(getClosetCard(page, 'Blue jeans')).toBeVisible();
  expect(await server.readBalance(user.uid)).toBe(80);
});

test('account B sees nothing of account A’s', async ({ page, device, openApp, server }) => {
  await openApp({ planTokens: 100 });
  const userB = await server.createUser({ planTokens: 50 });
  await pickPhotosForAi(device, [TWO_GARMENTS]);
  await pressButton(page, 'Keep 2 items, 20 tokens');
  await pickPhotosForAi(device, [TWO_GARMENTS]);
  await expect(page.getByRole('heading', { name: 'We found 2 pieces' })).toBeVisible();
  await pressButton(page, 'Close');
  await pressButton(page, 'Decide later');
  const unfinishedJobNotice = page.getByText('Your pieces are ready to pick.');
  await expect(unfinishedJobNotice).toBeVisible();

  await device.signOut();
  await device.signIn(userB);

  await expect(page.getByText('Add your first item')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Balance: 50 tokens' })).toBeVisible();
  await expect(unfinishedJobNotice).toHaveCount(0);
});

test('batch journey: 12 photos, one corrupt, with a restart midway', async ({
  page,
  device,
  openApp,
  server,
}) => {
  const user = await openApp({ planTokens: 300 });
  const photos = Array.from({ length: 12 }, (_, index) =>
    index === 2 ? CORRUPT_PHOTO : TWO_GARMENTS,
  );
  const countWithheldReplies = await withholdJobReplies(page, 4);
  await pickPhotosForAi(device, photos);
  await expect(page.getByText('5 of 12 photos done', { exact: true })).toBeVisible();
  await expect.poll(countWithheldReplies).toBe(2);

  await restartWithJobReplies(device);

  await pressButton(page, 'View');
  await expect(page.getByRole('button', { name: 'Photo 3: That photo won’t open' })).toBeVisible();
  await pressButton(page, 'Keep 22 items, 220 tokens');
  await expect(page.getByRole('radio', { name: 'All 22' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'View', exact: true })).toHaveCount(0);
  expect(await server.readBalance(user.uid)).toBe(80);
});

for (const networkMode of DISCONNECTED_MODES) {
  test(`a photo that is added offline without AI keeps its transparency (${networkMode})`, async ({
    page,
    device,
    openApp,
  }) => {
    await openApp({ aiConsentVersion: null });
    await device.setNetworkMode(networkMode);
    await pickPngWithoutAi(device, 'dev/demo/assets/garments/red-beret.webp');

    await chooseOption(page, 'Accessory');
    await pressButton(page, 'Add to closet');

    expect(await isCardImageOpaque(getClosetCard(page, 'Accessory'))).toBe(false);
  });
}

test('a background is removed later for 10 tokens', async ({ page, device, openApp, server }) => {
  const user = await openApp({ planTokens: 100, aiConsentVersion: null });
  await pickPngWithoutAi(device, 'dev/demo/assets/photos/one-garment.jpg');
  await page.getByRole('textbox', { name: 'Name' }).fill('Plain photo');
  await pressButton(page, 'Add to closet');
  expect(await isCardImageOpaque(getClosetCard(page, 'Plain photo'))).toBe(true);

  await getClosetCard(page, 'Plain photo').click();
  await pressButton(page, /^Remove background/);
  await pressButton(page, 'Agree');
  await pressButton(page, 'Use this cut-out, 10 tokens');
  await page.getByText('Background removed').waitFor();
  await pressButton(page, 'Back');

  expect(await isCardImageOpaque(getClosetCard(page, 'Plain photo'))).toBe(false);
  await expect(page.getByRole('radio', { name: 'All 1' })).toBeVisible();
  expect(await server.readBalance(user.uid)).toBe(90);
});
