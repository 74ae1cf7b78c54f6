// Formats in the phone's region. Like the time zone, the region is global to the process.
import dayjs from 'dayjs';

interface RegionalSettings {
  languageTag: string;
  uses24HourClock: boolean;
  currencyCode: string | null;
}

function createConventions({ languageTag, uses24HourClock, currencyCode }: RegionalSettings) {
  // The app's text is English, so its digits are Latin in every region.
  const locale = `${languageTag.split('-u-')[0]}-u-ca-gregory-nu-latn`;
  const lastDayOfYear = new Intl.DateTimeFormat(locale, {
    month: 'long',
    day: 'numeric',
  }).format(new Date(2000, 11, 31));
  return {
    isMonthFirst: !lastDayOfYear.startsWith('31'),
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
  return conventions.moneyFormat.format(amount);
}
