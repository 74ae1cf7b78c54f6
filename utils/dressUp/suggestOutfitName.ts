import dayjs from 'dayjs';
import type { Category } from '../../common/category';
import { MAX_NAME_LENGTH, type Item } from '../../types/records';

/** The categories that name an outfit, in order of preference. */
const NAMING_CATEGORIES: Category[] = ['dress', 'outer', 'top', 'bottom'];
/** Leaves room for " look" and a counter. */
const MAX_SUBJECT_LENGTH = MAX_NAME_LENGTH - ' look 9999'.length;

/** Names an outfit after its main item, or else the weekday, and numbers a name that is taken. */
export function suggestOutfitName(items: Item[], createdAt: number, takenNames: string[]): string {
  const itemName = NAMING_CATEGORIES.flatMap((category) =>
    // Of two tops, the later one is the outer one.
    items
      .filter((item) => item.category === category)
      .map(({ name }) => name)
      .reverse(),
  ).find((name) => name !== '' && name.length <= MAX_SUBJECT_LENGTH);
  const baseName = `${itemName ?? dayjs(createdAt).format('dddd')} look`;
  let name = baseName;
  for (let counter = 2; takenNames.includes(name); counter++) name = `${baseName} ${counter}`;
  return name;
}
