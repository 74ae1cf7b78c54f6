import type { Item } from '../../../types/records';
import { DAYS_PER_WEEK } from '../../calendarDates';
import { formatMonthName } from '../../dateFormats';
import { suitsSeason } from '../../seasons';
import type { GarmentProfile } from './garmentProfile';
import { countUnwornDays, type SuggestionInput } from './scoreItem';

export interface Reason {
  title: string;
  /** Starts with the item or outfit that `title` is about. */
  detail: string;
}

/** From this many days, the last wear is named by its month. */
const MIN_MONTH_DAY_COUNT = 45;
/** From this many days, a month's name would be ambiguous. */
const MIN_YEAR_DAY_COUNT = 330;

/** Null for a wear within the last week. */
export function describeUnwornPeriod(
  lastWornDate: string | undefined,
  date: string,
): string | null {
  if (!lastWornDate) return 'Not worn yet';
  const dayCount = countUnwornDays(lastWornDate, date);
  if (dayCount < DAYS_PER_WEEK) return null;
  if (dayCount < 2 * DAYS_PER_WEEK) return `Not worn for ${dayCount} days`;
  if (dayCount < MIN_MONTH_DAY_COUNT) {
    return `Not worn for ${Math.floor(dayCount / DAYS_PER_WEEK)} weeks`;
  }
  const year = dayCount < MIN_YEAR_DAY_COUNT ? '' : ` ${lastWornDate.slice(0, 4)}`;
  return `Not worn since ${formatMonthName(lastWornDate)}${year}`;
}

/** Lowers the capital of "Red knit", but keeps "NASA tee" and "Air Max". */
function formatInSentence({ name }: Item): string {
  return name.slice(1) === name.slice(1).toLowerCase() ? name.toLowerCase() : name;
}

function createReason(title: string, subject: GarmentProfile, garments: GarmentProfile[]): Reason {
  const partner = garments.find((garment) => garment !== subject);
  const ending = partner ? `, with the ${formatInSentence(partner.item)}` : '';
  return { title, detail: `Your ${formatInSentence(subject.item)}${ending}` };
}

/** Lists what is true of `garments`, the most telling first. There is always one. */
export function listReasons(garments: GarmentProfile[], input: SuggestionInput): Reason[] {
  const { wearIndex, date, season } = input;
  const getLastWornDate = ({ item }: GarmentProfile): string | undefined =>
    wearIndex.byItemId.get(item.id)?.lastWornDate;
  const [leastRecentGarment] = garments
    .filter(({ item }) => ['top', 'bottom', 'dress', 'outer'].includes(item.category))
    .sort((first, second) =>
      (getLastWornDate(first) ?? '').localeCompare(getLastWornDate(second) ?? ''),
    );
  const unwornText = describeUnwornPeriod(getLastWornDate(leastRecentGarment), date);
  const accents = garments.filter(({ accentColors }) => accentColors.length > 0);
  const patterns = garments.filter(({ pattern }) => pattern !== 'none');
  const [accent] = accents;
  const hasOneAccent = accents.length === 1 && accent.isColorful && accent.item.colour !== null;

  const subjectsByTitle: [string | null | false, GarmentProfile][] = [
    [unwornText, leastRecentGarment],
    [hasOneAccent && `A pop of ${accent.item.colour?.toLowerCase()}`, accent],
    [
      patterns.length === 1 && patterns[0].pattern === 'bold' && 'One pattern, the rest plain',
      patterns[0],
    ],
    [garments.every(({ item }) => suitsSeason(item, season)) && `Right for ${season}`, garments[0]],
    ['From your closet', garments[0]],
  ];
  return subjectsByTitle.flatMap(([title, subject]) =>
    title ? createReason(title, subject, garments) : [],
  );
}
