import type { Page } from '@playwright/test';
import { pressButton } from '../acceptance/support/controlSteps';
import { openMyPage, openToday } from '../acceptance/support/diarySteps';
import { expect, test } from '../acceptance/support/fixtures';
import { getDay, selectDays } from '../acceptance/support/plannerSteps';
import { captureScreen } from './support/captureScreen';

async function captureWithText(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, `planner-${name}`);
}

test('planner: Today, the day sheet and the reminder', async ({ page, openApp }) => {
  await openApp({ hasDemoData: true });
  await openToday(page);
  await captureWithText(page, 'Wear this', 'today');

  await getDay(page, 1).click();
  await page.getByRole('radio').first().click();
  await captureWithText(page, 'Nothing planned yet', 'day-empty');
  await pressButton(page, 'Close');
  await getDay(page, 2).click();
  await captureWithText(page, 'Remove', 'day-planned');
  await pressButton(page, 'Close');
  await getDay(page, -1).click();
  await captureWithText(page, 'You wore this', 'day-worn');
  await pressButton(page, 'Close');

  await pressButton(page, /^Wear this/);
  await captureWithText(page, 'Wearing today', 'today-worn');
  await openMyPage(page);
  await captureWithText(page, /^Lisbon/, 'calendar');
  await pressButton(page, 'Settings');
  await page.getByRole('switch', { name: /^Daily reminder/ }).click();
  await captureWithText(page, 'Remind me at', 'reminder');
});

test('planner: trips', async ({ page, openApp }) => {
  await openApp({ hasDemoData: true });
  await openMyPage(page);
  await pressButton(page, 'Trips');
  await captureWithText(page, 'In 7 days', 'trips');
  await pressButton(page, /^Lisbon/);
  await captureWithText(page, 'Packing list', 'trip');
  await pressButton(page, 'Add extra');
  await captureWithText(page, 'Add extras', 'trip-extras');
});

test('planner: a new user', async ({ page, openApp }) => {
  await openApp();
  await openToday(page);
  await captureWithText(page, 'A look for every morning', 'today-empty');
  await openMyPage(page);
  await pressButton(page, 'Trips');
  await captureWithText(page, 'Pack only what you’ll wear', 'trips-empty');
  await pressButton(page, 'New trip');
  await page.getByLabel('Where to?').fill('Kyoto');
  await selectDays(page, 3, 9);
  await captureWithText(page, /7 days/, 'trip-form');
  await pressButton(page, 'Create trip');
  await captureWithText(page, 'Nothing to pack yet', 'trip-empty');
});
