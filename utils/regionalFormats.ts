// Formats in the phone's region. Like the time zone, the region is global to the process.
import dayjs from 'dayjs';
import { convertToAsciiDigits, normalizeDigits } from './normalizeDigits';

/** Its day of the month exceeds 12 in the Gregorian, Persian and Islamic calendars. */
const SAMPLE_DATE = new Date(2000, 11, 20);
const MONTHS_PER_YEAR = 12;
const ARABIC_GROUPING_SEPARATOR_PATTERN = /\u066C/g;

interface RegionalSettings {
  languageTag: string;
  uses24HourClock: boolean;
  currencyCode: string | null;
}

/**
 * On iOS, Hermes ignores a requested numbering system, as a `-u-nu-` extension and as an option.
 * So `Intl` gets a plain locale, and its output is converted to the digits of the app's English.
 */
function createConventions({ languageTag, uses24HourClock, currencyCode }: RegionalSettings) {
  const [locale] = languageTag.split('-u-');
  const dateFormat = new Intl.DateTimeFormat(locale, { month: 'long', day: 'numeric' });
  const leadingNumber = Number.parseInt(normalizeDigits(dateFormat.format(SAMPLE_DATE)), 10);
  return {
    isMonthFirst: Number.isNaN(leadingNumber) || leadingNumber <= MONTHS_PER_YEAR,
    decimalSeparator: new Intl.NumberFormat(locale).format(0.5).includes(',') ? ',' : '.',
    timeTemplate: uses24HourClock ? 'HH:mm' : 'h:mm A',
    moneyFormat: new Intl.NumberFormat(
      locale,
      currencyCode
        ? { style: 'currency', currency: currencyCode }
        : { minimumFractionDigits: 2, maximumFractionDigits: 2 },
    ),
  };
}

let conventions = createConventions({
  languageTag: 'en-GB',
  uses24HourClock: true,
  currencyCode: null,
});

export function setRegionalFormats(settings: RegionalSettings): void {
  conventions = createConventions(settings);
}

export function isMonthFirst(): boolean {
  return conventions.isMonthFirst;
}

/** Turns the dayjs template 'ddd D MMM YYYY' into 'ddd, MMM D, YYYY'. */
function moveMonthFirst(template: string): string {
  return template
    .replace(/d (?=D\sMMM)/, 'd, ')
    .replace(/D(\s)(MMMM?)/, '$2$1D')
    .replace('D YYYY', 'D, YYYY');
}

/** Formats `date` with `dayFirstTemplate`, a dayjs template, in the region's date order. */
export function formatRegionalDate(date: string | number, dayFirstTemplate: string): string {
  return dayjs(date).format(isMonthFirst() ? moveMonthFirst(dayFirstTemplate) : dayFirstTemplate);
}

/** Formats `time` as "19:30" or "7:30 PM". */
export function formatRegionalTime(time: string | number): string {
  return dayjs(time).format(conventions.timeTemplate);
}

/** Formats 1200.5 as "£1,200.50" or "1.200,50 €". */
export function formatMoney(amount: number): string {
  const text = convertToAsciiDigits(conventions.moneyFormat.format(amount));
  return text.replace(ARABIC_GROUPING_SEPARATOR_PATTERN, ',');
}

/**
 * Formats `amount` for a text field: "1200", "1200.50" or "1200,50". It has no grouping separators,
 * because a decimal keypad cannot type them.
 */
export function formatEditableAmount(amount: number): string {
  if (Number.isInteger(amount)) return String(amount);
  return amount.toFixed(2).replace('.', conventions.decimalSeparator);
}
