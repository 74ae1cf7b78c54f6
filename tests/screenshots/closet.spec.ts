import type { Page } from '@playwright/test';
import { getUserKeyPrefix } from '../../services/storage/RecordRepository';
import { MAX_NOTES_LENGTH } from '../../types/records';
import { editField } from '../acceptance/support/closetSteps';
import { chooseOption, pressButton } from '../acceptance/support/controlSteps';
import { expect, test } from '../acceptance/support/fixtures';
import { breakCollection } from './support/breakCollection';
import { captureScreen } from './support/captureScreen';

const LONGEST_NAME = 'Cherry satin bomber from Granny Winifred';
const UNBROKEN_NAME = 'CherrySatinBomberFromGrannyWinifredMoore';

async function openStatistics(page: Page) {
  await page.getByRole('tab', { name: 'My Page' }).click();
  await pressButton(page, 'Stats');
  await expect(page.getByRole('heading', { name: 'Stats', exact: true })).toBeVisible();
}

test('closet: empty', async ({ page, openApp }) => {
  await openApp();
  await expect(page.getByText('Add your first item')).toBeVisible();
  await captureScreen(page, 'closet-empty');

  await chooseOption(page, 'Outfits');
  await captureScreen(page, 'closet-outfits-empty');
});

test('closet: items', async ({ page, openApp }) => {
  await openApp({ hasDemoData: true });
  await expect(page.getByText('Cherry bomber')).toBeVisible();
  await captureScreen(page, 'closet-items');

  await pressButton(page, 'Organise');
  await captureScreen(page, 'closet-organize');

  await pressButton(page, /^Show \d+ item/);
  await pressButton(page, 'Show more at once');
  await pressButton(page, 'Filter');
  await page.getByRole('checkbox', { name: 'Winter' }).click();
  await captureScreen(page, 'closet-filter');

  await pressButton(page, /^Show \d+ item/);
  await captureScreen(page, 'closet-dense');

  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('tuxedo');
  await captureScreen(page, 'closet-no-matches');
});

test('closet: selection and archive', async ({ page, openApp }) => {
  await openApp({ hasDemoData: true });
  await pressButton(page, 'Organise');
  await pressButton(page, 'Select items');
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await captureScreen(page, 'closet-selection');

  await pressButton(page, 'Delete');
  await captureScreen(page, 'closet-selection-delete');

  await pressButton(page, 'Keep them');
  await pressButton(page, 'Archive');
  await pressButton(page, 'Organise');
  await pressButton(page, /^Archive/);
  await captureScreen(page, 'closet-archive');

  await page.getByRole('button', { name: /worn/i }).first().click();
  await captureScreen(page, 'closet-item-archived');
});

test('closet: editing a selection', async ({ page, openApp }) => {
  await openApp({ hasDemoData: true });
  await pressButton(page, 'Organise');
  await pressButton(page, 'Select items');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'closet-selection-edit');
});

test('closet: empty archive', async ({ page, openApp }) => {
  await openApp({ hasDemoData: true });
  await pressButton(page, 'Organise');
  await pressButton(page, /^Archive/);
  await captureScreen(page, 'closet-archive-empty');
});

test('closet: longest names', async ({ page, openApp }) => {
  await openApp({ hasDemoData: true });
  await pressButton(page, /^Striped tee/);
  await editField(page, 'Name', UNBROKEN_NAME);
  await editField(page, 'Price', '99999999');
  await editField(page, 'Notes', 'Cold wash, inside out. '.repeat(9).slice(0, MAX_NOTES_LENGTH));
  await captureScreen(page, 'closet-item-longest');

  await pressButton(page, 'Back');
  await captureScreen(page, 'closet-items-longest');

  await chooseOption(page, 'Outfits');
  await pressButton(page, /^Gallery day/);
  await editField(page, 'Name', LONGEST_NAME);
  await captureScreen(page, 'closet-outfit-longest');

  await pressButton(page, 'Back');
  await openStatistics(page);
  await page.getByText('Worth wearing more').scrollIntoViewIfNeeded();
  await captureScreen(page, 'statistics-longest');
});

test('closet: Item Detail', async ({ page, openApp }) => {
  await openApp({ hasDemoData: true });
  await pressButton(page, /^Cherry bomber/);
  await captureScreen(page, 'closet-item');

  await pressButton(page, /^Colour/);
  await captureScreen(page, 'closet-item-color');
  await chooseOption(page, 'Red');

  await editField(page, 'Name', LONGEST_NAME);
  await editField(page, 'Price', '1.200');
  await captureScreen(page, 'closet-item-editing');

  await page.getByText('Hide it, and keep its history').scrollIntoViewIfNeeded();
  await captureScreen(page, 'closet-item-end');

  await pressButton(page, 'Delete');
  await captureScreen(page, 'closet-item-delete');
});

test('closet: an item deleted on a later screen', async ({ page, openApp }) => {
  await openApp({ hasDemoData: true });
  await pressButton(page, /^Cherry bomber/);
  await pressButton(page, /^Gig night/);
  await pressButton(page, 'Cherry bomber');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete item');
  await expect(page.getByRole('heading', { name: 'Gig night' })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByText('This item is gone')).toBeVisible();
  await captureScreen(page, 'closet-item-missing');
});

test('closet: outfits', async ({ page, openApp }) => {
  await openApp({ hasDemoData: true });
  await chooseOption(page, 'Outfits');
  await captureScreen(page, 'closet-outfits');

  await pressButton(page, /^Gallery day/);
  await captureScreen(page, 'closet-outfit');

  await pressButton(page, 'Delete');
  await captureScreen(page, 'closet-outfit-delete');
});

test('closet: offline, with an unreadable item', async ({ page, device, openApp }) => {
  const { uid } = await openApp({ hasDemoData: true });
  await page.evaluate(
    (key) => window.devEnvironment!.services.keyValueStore.writeValue(key, '{'),
    `${getUserKeyPrefix(uid)}items/corrupt`,
  );
  await device.restartApp();
  await expect(page.getByText('1 item can’t be read.')).toBeVisible();
  await device.setOffline(true);
  await captureScreen(page, 'closet-offline');
});

for (const [name, listKeysBehavior, expectedRole] of [
  ['loading', 'stall', 'progressbar'],
  ['failed', 'reject', 'alert'],
] as const) {
  test(`closet: ${name}`, async ({ page, device, server }) => {
    await device.launchApp();
    await breakCollection(page, 'items', listKeysBehavior);
    await device.signIn(await server.createUser({}));
    await expect(page.getByRole(expectedRole)).toBeVisible();
    await captureScreen(page, `closet-${name}`);

    await openStatistics(page);
    await expect(page.getByRole(expectedRole)).toBeVisible();
    await captureScreen(page, `statistics-${name}`);
  });

  test(`closet: outfits ${name}`, async ({ page, device, server }) => {
    await device.launchApp();
    await breakCollection(page, 'outfits', listKeysBehavior);
    await device.signIn(await server.createUser({}));
    await chooseOption(page, 'Outfits');
    await expect(page.getByRole(expectedRole)).toBeVisible();
    await captureScreen(page, `closet-outfits-${name}`);
  });
}

test('statistics: empty', async ({ page, openApp }) => {
  await openApp();
  await openStatistics(page);
  await captureScreen(page, 'statistics-empty');
});

test('statistics: full', async ({ page, openApp }) => {
  await openApp({ hasDemoData: true });
  await openStatistics(page);
  await captureScreen(page, 'statistics');

  await page
    .getByText(/a wear$/)
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'statistics-end');
});

test('statistics: no snaps', async ({ page, device, openApp }) => {
  const { uid } = await openApp({ hasDemoData: true });
  await page.evaluate(
    async (prefix) => {
      const { keyValueStore } = window.devEnvironment!.services;
      await keyValueStore.deleteKeys(await keyValueStore.listKeys(prefix));
    },
    `${getUserKeyPrefix(uid)}snaps/`,
  );
  await device.restartApp();
  await openStatistics(page);
  await captureScreen(page, 'statistics-no-snaps');

  await pressButton(page, /^See all/);
  await captureScreen(page, 'statistics-never-worn');

  await pressButton(page, 'Select');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Archive');
  await expect(page.getByText('Nothing left waiting')).toBeVisible();
  await captureScreen(page, 'statistics-never-worn-empty');
});
