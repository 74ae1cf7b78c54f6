import { chooseOption, pressButton } from './support/controlSteps';
import { openMyPage, openToday } from './support/diarySteps';
import { expect, test } from './support/fixtures';
import { chooseItems, getDay, selectDays } from './support/plannerSteps';

const DAY_MS = 24 * 60 * 60 * 1000;

test('planner journey: wear a suggestion, plan tomorrow and confirm the plan late', async ({
  page,
  openApp,
  device,
}) => {
  await openApp({ hasDemoData: true });
  await device.setOffline(true);
  await openToday(page);

  await test.step('one tap logs a suggestion and extends the streak', async () => {
    await expect(page.getByRole('button', { name: /^Look \d of 3/ })).toHaveCount(3);
    await pressButton(page, /^Wear this/);
    await expect(page.getByText('15 days in a row')).toBeVisible();
  });

  await test.step('tomorrow is planned from items', async () => {
    await pressButton(page, /^Plan tomorrow/);
    await chooseItems(page, ['Denim shirt', 'Beige shorts']);
    await pressButton(page, /^Plan for/);
    await expect(getDay(page, 1, 'planned Denim shirt look')).toBeVisible();
  });

  await test.step('two days later the plan is still no wear', async () => {
    await page.clock.setSystemTime(Date.now() + 2 * DAY_MS);
    await device.restartApp();
    await chooseOption(page, 'Outfits');
    await expect(page.getByRole('button', { name: /^Denim shirt look.*Not worn/ })).toBeVisible();
  });

  await test.step('"Wore it" makes it one', async () => {
    await openToday(page);
    await getDay(page, 1, 'planned').click();
    await pressButton(page, 'Wore it');
    await expect(page.getByRole('img', { name: 'Streak of 16 days' })).toBeVisible();
    await page.getByRole('tab', { name: 'Closet' }).click();
    await expect(page.getByRole('button', { name: /^Denim shirt look.*Worn/ })).toBeVisible();
  });
});

test('trip journey: two outfits and an extra give one packing list', async ({
  page,
  openApp,
  device,
}) => {
  await openApp({ hasDemoData: true });
  await device.setOffline(true);
  await openMyPage(page);
  const entries = page.getByRole('checkbox');

  await test.step('a trip is created', async () => {
    await pressButton(page, 'Trips');
    await pressButton(page, 'New trip');
    await page.getByLabel('Where to?').fill('  Kyoto ');
    await selectDays(page, 20, 21);
    await pressButton(page, 'Create trip');
  });

  await test.step('jeans that both days need are listed once', async () => {
    for (const topName of ['White shirt', 'Denim shirt']) {
      await pressButton(page, /^Plan \w+day$/);
      await chooseItems(page, [topName, 'Blue jeans']);
      await pressButton(page, /^Plan for/);
      await expect(page.getByRole('dialog')).toBeHidden();
    }
    await expect(entries).toHaveText([/White shirt/, /Denim shirt/, /Blue jeans\w{3}, \w{3}/]);
  });

  await test.step('an extra and a tick survive a restart', async () => {
    await pressButton(page, 'Add extra');
    await page.getByRole('textbox').fill('Rail pass');
    await pressButton(page, 'Add to list');
    await page.getByRole('checkbox', { name: 'Rail pass, Extra' }).click();
    await expect(page.getByText('1 of 4', { exact: true })).toBeVisible();
    await device.restartApp();
    await openMyPage(page);
    await pressButton(page, 'Trips');
    await expect(page.getByRole('button', { name: /^Kyoto.*1 of 4 packed/ })).toBeVisible();
  });
});
