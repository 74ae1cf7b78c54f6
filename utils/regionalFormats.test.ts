import { formatDateRange, formatFullDate } from './dateFormats';
import {
  formatEditableAmount,
  formatMoney,
  formatRegionalTime,
  setRegionalFormats,
} from './regionalFormats';

function setRegion(
  languageTag: string,
  currencyCode: string | null = null,
  uses24HourClock = true,
) {
  setRegionalFormats({ languageTag, currencyCode, uses24HourClock });
}

it.each([
  ['en-GB', 'Wednesday 28 April 2027'],
  ['de-DE', 'Wednesday 28 April 2027'],
  ['fa-IR', 'Wednesday 28 April 2027'],
  ['ar-SA', 'Wednesday 28 April 2027'],
  ['bn-BD', 'Wednesday 28 April 2027'],
  ['ja-JP', 'Wednesday, April 28, 2027'],
  ['en-US-u-mu-celsius', 'Wednesday, April 28, 2027'],
  ['en-US', 'Wednesday, April 28, 2027'],
])('orders a date for %s', (languageTag, expectedText) => {
  setRegion(languageTag);

  expect(formatFullDate('2027-04-28')).toBe(expectedText);
});

it('names the month of a range first in the United States', () => {
  setRegion('en-US');

  expect(formatDateRange('2027-01-21', '2027-01-24')).toBe('January 21–24');
});

it.each([
  [true, '19:30'],
  [false, '7:30 PM'],
])('formats a time when uses24HourClock is %s', (uses24HourClock, expectedText) => {
  setRegion('en-GB', null, uses24HourClock);

  expect(formatRegionalTime('2027-01-21T19:30')).toBe(expectedText);
});

it.each([
  ['en-US', 'USD', '$1,200.50'],
  ['de-DE', 'EUR', '1.200,50\u00A0€'],
  ['en-GB', null, '1,200.50'],
  ['fa-IR', null, '1,200.50'],
  ['bn-BD', 'BDT', '1,200.50৳'],
])('formats money for %s and %s', (languageTag, currencyCode, expectedText) => {
  setRegion(languageTag, currencyCode);

  expect(formatMoney(1200.5)).toBe(expectedText);
});

it.each([
  ['en-US', 1200.5, '1200.50'],
  ['de-DE', 1200.5, '1200,50'],
  ['fa-IR', 1200.5, '1200.50'],
  ['ja-JP', 12_800, '12800'],
])('formats an editable amount for %s', (languageTag, amount, expectedText) => {
  setRegion(languageTag);

  expect(formatEditableAmount(amount)).toBe(expectedText);
});
