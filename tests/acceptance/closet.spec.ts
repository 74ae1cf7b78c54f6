import { editField } from './support/closetSteps';
import { expect, test } from './support/fixtures';

test('check 1: an empty closet shows its empty state and the add button', async ({
  page,
  openApp,
}) => {
  await openApp();

  await expect(page.getByRole('heading', { name: 'Add your first item' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Take a photo' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add item' })).toBeVisible();
  await expect(page.getByRole('button', { name: /worn/i })).toHaveCount(0);
});

test('an edited item is found by its new name after a restart', async ({
  page,
  device,
  openApp,
}) => {
  await openApp({ hasDemoData: true });
  await page.getByRole('button', { name: /^Cherry bomber/ }).click();
  await editField(page, 'Name', 'Blouson préféré');
  await editField(page, 'Price', '1.200,50');
  await expect(page.getByRole('button', { name: 'Edit Price: 1,200.50' })).toBeVisible();

  await device.restartApp();
  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('PREFERE');

  await expect(page.getByRole('button', { name: /worn/i })).toHaveAccessibleName(
    /^Blouson préféré/,
  );
});

test('a deleted item leaves its outfits', async ({ page, openApp }) => {
  await openApp({ hasDemoData: true });
  await page.getByRole('radio', { name: 'Outfits' }).click();
  await page.getByRole('button', { name: /^Gig night/ }).click();
  await page.getByRole('button', { name: 'Cherry bomber', exact: true }).click();

  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByRole('dialog').getByText('Gig night')).toBeVisible();
  await page.getByRole('button', { name: 'Delete item' }).click();

  await expect(page.getByRole('heading', { name: 'Gig night' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'White trainers', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Cherry bomber' })).toHaveCount(0);
});

test('pressing the selected tab scrolls its segment to the top', async ({ page, openApp }) => {
  await openApp({ hasDemoData: true });
  await page.getByRole('radio', { name: 'Outfits' }).click();
  const firstCard = page.getByRole('button', { name: /^Gallery day/ });
  await firstCard.hover();
  await page.mouse.wheel(0, 500);
  await expect(firstCard).not.toBeInViewport();

  await page.getByRole('tab', { name: 'Closet' }).click();

  await expect(firstCard).toBeInViewport({ ratio: 0.9 });
});
