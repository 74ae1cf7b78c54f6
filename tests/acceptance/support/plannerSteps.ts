import type { Locator, Page } from '@playwright/test';
import { addDays, getMonth, getTodayDate } from '../../../utils/calendarDates';
import { formatFullDate } from '../../../utils/dateFormats';
import { pressButton } from './controlSteps';

const getDate = (dayOffset: number) => addDays(getTodayDate(), dayOffset);

/** The tile of the day `dayOffset` days from today, whose name ends in `summary`. */
export function getDay(page: Page, dayOffset: number, summary = ''): Locator {
  const name = new RegExp(`^${formatFullDate(getDate(dayOffset))}, .*${summary}`);
  return page.getByRole('button', { name });
}

/** Selects a range in a date picker that shows the current month. */
export async function selectDays(page: Page, startOffset: number, endOffset: number) {
  let month = getMonth(getTodayDate());
  for (const date of [getDate(startOffset), getDate(endOffset)]) {
    if (getMonth(date) !== month) await pressButton(page, 'Next month');
    month = getMonth(date);
    await page.getByRole('checkbox', { name: formatFullDate(date) }).click();
  }
}

export async function chooseItems(page: Page, itemNames: string[]) {
  await pressButton(page, 'Choose items');
  for (const name of itemNames) await page.getByRole('checkbox', { name, exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Done' }).click();
}
